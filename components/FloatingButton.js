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
}));

/** The "+" over a list. @param {{ label: string, onPress: () => void, disabled: boolean }} props */
export function FloatingButton({ label, onPress, disabled }) {
  return (
    <Tap onPress={onPress} disabled={disabled} style={useStyles().button}>
      <Icon name="plus" size={24} color="onPrimary" />
      <Text strong color="onPrimary">
        {label}
      </Text>
    </Tap>
  );
}
