import { View } from 'react-native';
import { Row, Stack } from '../Stack';
import { Tap } from '../Tap';
import { Text } from '../Text';
import { radius, space, themed } from '../theme';

const useStyles = themed((colors) => ({
  track: {
    width: 52,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.outline,
    alignItems: 'flex-start',
  },
  on: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));

/**
 * The whole row is the switch.
 * @param {{ label: string, hint: string, value: boolean, onChange: (on: boolean) => void }} props
 */
export function Toggle({ label, hint, value, onChange }) {
  const styles = useStyles();
  return (
    <Tap role="switch" aria-label={label} aria-checked={value} onPress={() => onChange(!value)}>
      <Row gap="md">
        <Stack grow>
          <Text size="row" strong>
            {label}
          </Text>
          <Text size="caption" color="muted">
            {hint}
          </Text>
        </Stack>
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Tap>
  );
}
