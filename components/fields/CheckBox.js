import { View } from 'react-native';
import Box from 'react-native-check-box';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';

const useStyles = themed((colors) => ({
  row: { paddingHorizontal: space.md, paddingVertical: space.xs },
  ruled: { minHeight: 52, borderBottomWidth: 1, borderColor: colors.line },
  box: { pointerEvents: 'none' },
  // Drawn, since the library's pictures would be missing offline.
  square: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.small,
    borderColor: colors.outline,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));

/**
 * The whole row is the check box. The library holds the box alone, since its control has no role or state.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.hint]
 * @param {boolean} props.checked
 * @param {() => void} props.onToggle
 * @param {boolean} [props.ruled] A row of a long list, over a hairline.
 * @param {import('react').ReactNode} [props.children] Stands at the far end.
 */
export function CheckBox({ label, hint, checked, onToggle, ruled, children }) {
  const styles = useStyles();
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={onToggle}
      style={[styles.row, ruled && styles.ruled]}
    >
      <Row gap="md">
        <View style={styles.box} aria-hidden>
          <Box
            disabled
            isChecked={checked}
            onClick={onToggle}
            checkedImage={
              <View style={[styles.square, styles.ticked]}>
                <Icon name="check" size={16} color="onPrimary" />
              </View>
            }
            unCheckedImage={<View style={styles.square} />}
          />
        </View>
        <Stack grow>
          <Text size="row" typed>
            {label}
          </Text>
          {hint !== undefined && (
            <Text size="caption" color="muted">
              {hint}
            </Text>
          )}
        </Stack>
        {children}
      </Row>
    </Tap>
  );
}
