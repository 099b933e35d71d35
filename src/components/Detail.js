import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';

/**
 * One fact under its label.
 * @param {{ icon: import('@kit/Icon').IconName, label: string, value: string }} props
 */
export function Detail({ icon, label, value }) {
  return (
    <Row gap="md">
      <Icon name={icon} color="muted" />
      <Stack grow>
        <Text size="small" color="muted">
          {label}
        </Text>
        <Text typed selectable>
          {value}
        </Text>
      </Stack>
    </Row>
  );
}
