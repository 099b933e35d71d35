import { useState } from 'react';
import { View } from 'react-native';
import { radius, space, themed } from '@kit/theme';

const NOTCH = 14;

const useStyles = themed((colors) => ({
  ticket: {
    marginHorizontal: space.md,
    marginTop: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  tear: {
    height: NOTCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: -NOTCH / 2,
  },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.round, backgroundColor: colors.well },
  // Phones draw dashes only on a border of four equal sides, so three are cut off.
  line: { flex: 1, height: 1, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, opacity: 0.5 },
}));

/**
 * A paper ticket, for a list on the `well` ground. Once `ended` it says less, but stays as tall, so that the next
 * does not move.
 * @param {{ ended: boolean, children: import('react').ReactNode }} props
 */
export function Ticket({ ended, children }) {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  return (
    <View
      style={[styles.ticket, ended && { minHeight: height }]}
      onLayout={({ nativeEvent }) => !ended && setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

export function TearLine() {
  const styles = useStyles();
  return (
    <View style={styles.tear}>
      <View style={styles.notch} />
      <View style={styles.line}>
        <View style={styles.dashes} />
      </View>
      <View style={styles.notch} />
    </View>
  );
}
