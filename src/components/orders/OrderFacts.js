import { Linking } from 'react-native';
import { Button } from '@kit/Button';
import { Card } from '@kit/Card';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { Detail } from '../Detail';
import { FULFILMENT_ICONS } from './OrderRow';
import { StatusBadge } from './StatusBadge';

/** @typedef {{ order: import('../../../utils/types.js').Order }} Props */

/** Where the order stands, and what the owner must read before the items. @param {Props} props */
export function OrderSummary({ order }) {
  const { t, format } = useWords();
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap>
          <StatusBadge status={order.status} />
          <Text size="title" strong>
            {format.money(order.total)}
          </Text>
        </Row>
        <Text size="small" color="muted">
          {t(`order.source.${order.source}`)} · {format.dateTime(order.createdAt)}
        </Text>
      </Stack>
      {order.rejectReason !== null && (
        <Detail icon="slash" label={t('order.rejectReason')} value={order.rejectReason} />
      )}
      {order.notes !== null && <Detail icon="message-square" label={t('order.notes')} value={order.notes} />}
    </Card>
  );
}

/** @param {Props} props */
export function OrderCustomer({ order: { customer, fulfilment, address } }) {
  const { t, format } = useWords();
  return (
    <Card>
      <Detail icon="user" label={t('order.customer')} value={customer?.name ?? t('order.walkIn')} />
      <Detail
        icon={FULFILMENT_ICONS[fulfilment]}
        label={t(`order.fulfilment.${fulfilment}`)}
        value={address ?? t('order.atTheStore')}
      />
      {customer && (
        <Button
          kind="secondary"
          icon="phone"
          label={t('order.call', { phone: format.phone(customer.phone) })}
          // A tablet with no dialler refuses; the number is on the button.
          onPress={() => Linking.openURL(`tel:${customer.phone}`).catch(() => {})}
        />
      )}
    </Card>
  );
}
