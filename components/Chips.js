import { ScrollView, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, themed } from './theme';

const useStyles = themed((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  chip: {
    maxWidth: 240,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
}));

/** A line of filters that scrolls sideways. @param {{ children: import('react').ReactNode }} props */
export function Chips({ children }) {
  const styles = useStyles();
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

/** @param {{ label: string, on: boolean, onPress: () => void, role?: 'radio' | 'checkbox' }} props */
export function Chip({ label, on, onPress, role = 'radio' }) {
  const styles = useStyles();
  return (
    <Tap role={role} aria-checked={on} onPress={onPress}>
      <View style={[styles.chip, on && styles.on]}>
        <Text size="small" strong typed center numberOfLines={1} color={on ? 'onPrimary' : 'ink'}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}
