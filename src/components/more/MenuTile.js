import { useWindowDimensions } from 'react-native';
import { Emblem } from '@kit/Emblem';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Tap } from '@kit/Tap';
import { Text } from '@kit/Text';
import { textUnit } from '@kit/textUnit';
import { radius, space, themed } from '@kit/theme';

const HALF_WIDTH = 156;

const useStyles = themed((colors) => ({
  tile: {
    minHeight: 56,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.group,
  },
  current: { backgroundColor: colors.secondGround },
  words: { flexGrow: 1, flexShrink: 1 },
  half: { flexGrow: 1, flexShrink: 1 },
}));

/**
 * A way to a part of the store, and how that part stands.
 * @param {object} props
 * @param {import('@kit/Icon').IconName} props.icon
 * @param {import('@kit/theme').Tone} props.tone
 * @param {string} props.label
 * @param {string | undefined} props.state Nothing, until it has loaded.
 * @param {boolean} [props.half] It shares its line.
 * @param {boolean} [props.current] Its screen lies beside the menu.
 * @param {() => void} props.onPress
 */
export function MenuTile({ icon, tone, label, state = '\u00a0', half, current, onPress }) {
  const styles = useStyles();
  // Larger text gives each tile a line of its own.
  const flexBasis = textUnit(HALF_WIDTH * useWindowDimensions().fontScale);
  return (
    <Tap
      onPress={onPress}
      aria-current={current || undefined}
      style={[styles.tile, current && styles.current, half && [styles.half, { flexBasis }]]}
    >
      <Row>
        <Emblem icon={icon} tone={tone} />
        <Stack style={styles.words}>
          <Text size="row" strong>
            {label}
          </Text>
          <Text size="caption" color="muted" numberOfLines={2}>
            {state}
          </Text>
        </Stack>
        {!half && <Icon name="chevron-right" size={18} color="muted" />}
      </Row>
    </Tap>
  );
}
