import { ListRow } from '@kit/list/ListRow';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';

/** @param {{ movement: import('../../../utils/types.js').Movement }} props */
export function MovementRow({ movement: { delta, reason, orderNumber, at } }) {
  const { t, format } = useWords();
  return (
    <ListRow>
      <Row gap="md">
        <Stack grow>
          <Text size="row" strong>
            {t(`stock.reasons.${reason}`)}
            {orderNumber !== null && ` · ${t('order.number', { number: orderNumber })}`}
          </Text>
          <Text size="small" color="muted">
            {format.when(at, serverNow())}
          </Text>
        </Stack>
        <Text size="title" strong flex="fixed" color={delta > 0 ? 'primary' : 'error'}>
          {format.signed(delta)}
        </Text>
      </Row>
    </ListRow>
  );
}
