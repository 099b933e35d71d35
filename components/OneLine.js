import { StyleSheet, View } from 'react-native';
import { useDirection } from './Direction';
import { useWidth } from './useWidth';

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', overflow: 'hidden', alignItems: 'flex-start' },
  // Wider than any figure, so that nothing in it wraps.
  room: { width: 2_000, alignItems: 'flex-start' },
  centred: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
});

/**
 * Texts side by side, shrunk where they would not fit: a figure that is cut or broken reads as another.
 * @param {{ center?: boolean, children: import('react').ReactNode }} props
 */
export function OneLine({ center, children }) {
  const [room, measureRoom] = useWidth();
  const [needed, measureNeeded] = useWidth();
  const start = useDirection() === 'rtl' ? 'right' : 'left';
  const shrunk = { transform: [{ scale: room / needed }], transformOrigin: center ? 'center' : start };
  return (
    <View style={[styles.frame, center && styles.centred]} onLayout={measureRoom}>
      <View style={[styles.room, center && styles.centred]}>
        <View style={[styles.line, room > 0 && needed > room && shrunk]} onLayout={measureNeeded}>
          {children}
        </View>
      </View>
    </View>
  );
}
