import { ActivityIndicator } from 'react-native';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { height, radius, space, themed, useColors } from './theme';

const INK = /** @type {const} */ ({
  primary: 'onPrimary',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'error',
});

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary, minHeight: height.field, paddingHorizontal: space.lg },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.outline },
  quiet: {},
  danger: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.error },
  grow: { flexGrow: 1, flexShrink: 1 },
  icon: { alignItems: 'center', borderRadius: radius.round },
}));

/**
 * @typedef {object} ButtonProps
 * @property {string} label
 * @property {() => void} onPress
 * @property {keyof typeof INK} [kind]
 * @property {import('./Icon').IconName} [icon]
 * @property {boolean} [disabled]
 * @property {boolean} [busy] Shows a spinner and ignores taps.
 * @property {boolean} [grow]
 */

/** @param {ButtonProps} props */
export function Button({ label, onPress, kind = 'primary', icon, disabled, busy, grow }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Tap
      onPress={() => !busy && onPress()}
      disabled={disabled}
      aria-busy={busy}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={colors[INK[kind]]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={INK[kind]} />
      )}
      <Text strong center color={INK[kind]}>
        {label}
      </Text>
    </Tap>
  );
}

/**
 * @param {object} props
 * @param {import('./Icon').IconName} props.icon
 * @param {string} props.label Read by screen readers.
 * @param {() => void} props.onPress
 * @param {import('./theme').Color} [props.color]
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.counts]
 */
export function IconButton({ icon, label, color = 'muted', ...tap }) {
  return (
    <Tap aria-label={label} {...tap} style={useStyles().icon}>
      <Icon name={icon} size={22} color={color} />
    </Tap>
  );
}
