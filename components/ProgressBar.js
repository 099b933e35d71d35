import { View } from 'react-native';
import { radius, themed } from './theme';

const useStyles = themed((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.line, overflow: 'hidden' },
  done: { height: '100%', backgroundColor: colors.primary },
}));

/** @param {{ label: string, fraction: number }} props */
export function ProgressBar({ label, fraction }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}
