import { Card, Divider } from '@kit/Card';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';

/** @param {{ item: import('../../../utils/types.js').OrderItem }} props */
function Line({ item }) {
  const { t, format } = useWords();
  return (
    <Stack>
      <Text typed strong>
        {item.nameSnapshot}
      </Text>
      <Row spread wrap>
        <Text color="muted">
          {t('order.times', { qty: format.whole(item.qty), price: format.money(item.unitPrice) })}
        </Text>
        <Text>{format.money(item.lineTotal + item.lineDiscount)}</Text>
      </Row>
      {item.lineDiscount > 0 && (
        <Row spread wrap>
          <Text color="primary">{t('order.discount')}</Text>
          <Text color="primary">{format.money(-item.lineDiscount)}</Text>
        </Row>
      )}
    </Stack>
  );
}

/**
 * The order as a till receipt: its column of amounts adds up to the total.
 * @param {{ order: import('../../../utils/types.js').Order }} props
 */
export function OrderTicket({ order }) {
  const { t, format } = useWords();
  return (
    <Card title={t('order.items')}>
      {order.items.map((item, index) => (
        <Line key={index} item={item} />
      ))}
      <Divider />
      <Row spread wrap>
        <Text strong>
          {t('common.total')} · {t(`order.payment.${order.paymentMethod}`)}
        </Text>
        <Text strong size="title">
          {format.money(order.total)}
        </Text>
      </Row>
    </Card>
  );
}
