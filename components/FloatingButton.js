import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { height, radius, space, themed } from './theme';

const useStyles = themed((colors) => ({
  button: {
    position: 'absolute',
    bottom: space.lg,
    end: space.lg,
    minHeight: height.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
  // Faded, it would let the rows behind it show through.
  disabled: { backgroundColor: colors.neutralGround },
}));

/** The "+" over a list. @param {{ label: string, onPress: () => void, disabled: boolean }} props */
export function FloatingButton({ label, onPress, disabled }) {
  const styles = useStyles();
  const ink = disabled ? 'muted' : 'onPrimary';
  return (
    <Tap onPress={onPress} disabled={disabled} style={styles.button} disabledStyle={styles.disabled}>
      <Icon name="plus" size={24} color={ink} />
      <Text strong color={ink}>
        {label}
      </Text>
    </Tap>
  );
}
