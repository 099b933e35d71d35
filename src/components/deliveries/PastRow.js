import { Badge } from '@kit/Badge';
import { ListRow } from '@kit/list/ListRow';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { listedStatus } from '../../../utils/orders/orderStatus.js';
import { statusText } from '../../i18n/status';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { STATUS_TONES } from '../orders/StatusBadge';

/** @param {{ delivery: import('../../../utils/types.js').Delivery, onPress: () => void }} props */
export function PastRow({ delivery, onPress }) {
  const words = useWords();
  const { t, format } = words;
  const { number, store, status, total, paymentMethod, closedAt } = delivery;
  const paid = status === 'delivered';
  const facts = [closedAt && format.when(closedAt, serverNow()), paid && t(`order.payment.${paymentMethod}`)];
  return (
    <ListRow onPress={onPress}>
      <Stack gap="xs">
        <Row>
          <Text size="row" color="muted" flex="fixed">
            {t('order.number', { number })}
          </Text>
          <Text size="row" strong typed flex="grow" numberOfLines={1}>
            {store.name}
          </Text>
          <Text size="row" strong={paid} struck={!paid} color={paid ? 'ink' : 'muted'} flex="fixed">
            {format.money(total)}
          </Text>
        </Row>
        <Row spread wrap>
          <Text size="caption" color="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
          <Badge tone={STATUS_TONES[listedStatus(delivery)]} label={statusText(words, delivery)} />
        </Row>
      </Stack>
    </ListRow>
  );
}
