import { Icon } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

/**
 * One fact under its label.
 * @param {{ icon: import('../../components/Icon').IconName, label: string, value: string }} props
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
