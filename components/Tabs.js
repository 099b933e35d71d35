import { View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { space, themed } from './theme';

const useStyles = themed((colors) => ({
  tabs: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.line,
  },
  tab: { flex: 1, paddingHorizontal: space.sm, borderBottomWidth: 3, borderColor: 'transparent' },
  shown: { borderColor: colors.primary },
}));

/**
 * Switches between the parts of one screen.
 * @template {string} Value
 * @param {{ value: Value, options: { value: Value, label: string }[], onChange: (value: Value) => void }} props
 */
export function Tabs({ value, options, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const shown = option.value === value;
        return (
          <Tap
            key={option.value}
            role="tab"
            aria-selected={shown}
            onPress={() => onChange(option.value)}
            style={[styles.tab, shown && styles.shown]}
          >
            <Text center strong color={shown ? 'primary' : 'muted'}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
