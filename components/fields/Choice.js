import { View } from 'react-native';
import { Icon } from '../Icon';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';

const useStyles = themed((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card, backgroundColor: colors.well },
  trackOnHeader: { flexWrap: 'nowrap', backgroundColor: colors.headerWell },
  option: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', padding: 3 },
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  chosen: { backgroundColor: colors.chosen },
  chosenOnHeader: { backgroundColor: colors.onHeader },
}));

/**
 * A switch between a few options, one of them chosen.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {{ value: Value, label: string, icon?: import('../Icon').IconName }[]} props.options
 * @param {(value: Value) => void} props.onChange
 * @param {boolean} [props.onHeader]
 */
export function Choice({ label, value, options, onChange, onHeader }) {
  const styles = useStyles();
  const look = onHeader
    ? /** @type {const} */ ({ ink: 'onHeader', chosenInk: 'header', chosen: styles.chosenOnHeader })
    : /** @type {const} */ ({ ink: 'muted', chosenInk: 'onChosen', chosen: styles.chosen });
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, onHeader && styles.trackOnHeader]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? look.chosenInk : look.ink;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.face, chosen && look.chosen]}>
              {option.icon && <Icon name={option.icon} size={16} color={color} />}
              <Text size="row" center strong={chosen} color={color}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}
