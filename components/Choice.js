import { View } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, themed } from './theme';

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.successGround },
}));

/**
 * A few options side by side, one of them chosen.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {string} props.value
 * @param {{ value: Value, label: string, icon?: import('./Icon').IconName }[]} props.options
 * @param {(value: Value) => void} props.onChange
 */
export function Choice({ label, value, options, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'success' : 'ink';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <Text center strong={chosen} color={color}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
