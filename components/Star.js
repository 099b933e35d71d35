import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { useColors } from './theme';

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  layer: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  square: { position: 'absolute', borderRadius: 2 },
  turned: { transform: [{ rotate: '45deg' }] },
});

/**
 * The eight-pointed star of zellige tiles: two squares, one turned.
 * @param {{ size: number, color: import('./theme').Color, opacity?: number, children?: import('react').ReactNode }} props
 */
export function StarShape({ size, color, opacity, children }) {
  const side = size / Math.SQRT2;
  const square = { width: side, height: side, backgroundColor: useColors()[color] };
  return (
    <View style={[styles.frame, { width: size, height: size }]} aria-hidden>
      <View style={[styles.layer, { opacity }]} needsOffscreenAlphaCompositing={opacity !== undefined}>
        <View style={[styles.square, square]} />
        <View style={[styles.square, styles.turned, square]} />
      </View>
      <View>{children}</View>
    </View>
  );
}

/** An icon in that star. @param {{ icon: import('./Icon').IconName, size: number, tone: import('./theme').Tone }} props */
export function Star({ icon, size, tone }) {
  return (
    <StarShape size={size} color={`${tone}Ground`}>
      <Icon name={icon} size={Math.round(size * 0.38)} color={tone} />
    </StarShape>
  );
}
