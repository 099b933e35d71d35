import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useColors } from './theme';

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', borderRadius: 3 },
  turned: { transform: [{ rotate: '45deg' }] },
});

/**
 * An icon in the eight-pointed star of zellige tiles: two squares, one turned.
 * @param {{ icon: import('./Icon').IconName, size: number, tone: import('./theme').Tone }} props
 */
export function Star({ icon, size, tone }) {
  const side = size / Math.SQRT2;
  const square = { width: side, height: side, backgroundColor: useColors()[`${tone}Ground`] };
  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      <View style={[styles.square, square]} />
      <View style={[styles.square, styles.turned, square]} />
      <View>
        <Icon name={icon} size={Math.round(size * 0.38)} color={tone} />
      </View>
    </View>
  );
}
