import { Tap } from '@kit/Tap';
import { height, radius, space, themed } from '@kit/theme';

export const useOptionStyles = themed((colors) => ({
  option: {
    minHeight: height.field,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.well,
    backgroundColor: colors.well,
  },
  marked: { borderColor: colors.primary, backgroundColor: colors.card },
  on: { borderColor: colors.chosen, backgroundColor: colors.chosen },
}));

/**
 * One option among days or slots.
 * @param {Parameters<typeof Tap>[0] & { on: boolean, marked?: boolean }} props
 */
export function Option({ on, marked, style, ...tap }) {
  const styles = useOptionStyles();
  return (
    <Tap
      role="radio"
      aria-checked={on}
      {...tap}
      style={[styles.option, marked && styles.marked, on && styles.on, style]}
    />
  );
}
