import { ScrollView, StyleSheet, View } from 'react-native';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, useColors } from '../theme';

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: space.md },
  chip: {
    maxWidth: 240,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
});

/** A line of filters that scrolls sideways. @param {{ children: import('react').ReactNode }} props */
export function Chips({ children }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

/**
 * @param {object} props
 * @param {string} props.label
 * @param {number} [props.count] How many it would show.
 * @param {boolean} props.on
 * @param {() => void} props.onPress
 * @param {'radio' | 'checkbox'} [props.role]
 * @param {import('../theme').Tone} [props.tone]
 */
export function Chip({ label, count, on, onPress, role = 'radio', tone }) {
  const colors = useColors();
  const ground = tone ? colors[`${tone}Ground`] : colors.well;
  return (
    <Tap role={role} aria-checked={on} onPress={onPress}>
      <View style={[styles.chip, { backgroundColor: on ? colors.chosen : ground }]}>
        <Text size="small" strong={on} typed center numberOfLines={1} color={on ? 'onChosen' : tone}>
          {label}
        </Text>
        {count !== undefined && (
          <Text size="small" strong flex="fixed" color={on ? 'onChosen' : tone}>
            {count}
          </Text>
        )}
      </View>
    </Tap>
  );
}
