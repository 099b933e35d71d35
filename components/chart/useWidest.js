import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { useWidth } from '../useWidth';

const styles = StyleSheet.create({
  unseen: { position: 'absolute', start: 0, end: 0, height: 0, overflow: 'hidden', alignItems: 'flex-start' },
  ruler: { opacity: 0 },
});

/**
 * The width of the widest of some texts in bold, at the owner's text size, and the unseen element that measures it.
 * @param {string[]} texts
 * @param {keyof typeof import('../theme').type} size
 */
export function useWidest(texts, size) {
  const [width, measure] = useWidth();
  const ruler = (
    <View aria-hidden style={styles.unseen}>
      <Text size={size} strong flex="fixed" style={styles.ruler} onLayout={measure}>
        {texts.join('\n')}
      </Text>
    </View>
  );
  // A browser rounds the width, perhaps down.
  return /** @type {const} */ ([width && Math.ceil(width) + 1, ruler]);
}
