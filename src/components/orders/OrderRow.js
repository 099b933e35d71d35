import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@kit/ListRow';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { useWords } from '../../i18n/useWords';
import { StatusBadge } from './StatusBadge';

export const FULFILMENT_ICONS = /** @type {const} */ ({ pickup: 'shopping-bag', delivery: 'truck' });

// In large text the total drops to a line of its own, rather than squeeze the name.
const styles = StyleSheet.create({ who: { flexGrow: 1, flexBasis: '55%' } });

/** @param {{ order: import('../../../utils/types.js').Order, onOpen: (id: string) => void }} props */
function Order({ order, onOpen }) {
  const { t, format } = useWords();
  return (
    <ListRow onPress={() => onOpen(order.id)}>
      <Stack gap="xs">
        <Row spread wrap>
          <Row style={styles.who}>
            <Text strong flex="fixed" color="primary">
              {t('order.number', { number: order.number })}
            </Text>
            <Text typed flex="grow">
              {order.customer?.name ?? t('order.walkIn')}
            </Text>
          </Row>
          <Text strong flex="fixed">
            {format.money(order.total)}
          </Text>
        </Row>
        <Row spread wrap>
          <Row>
            <Icon name={FULFILMENT_ICONS[order.fulfilment]} size={16} color="muted" />
            <Text size="small" color="muted">
              {format.dateTime(order.createdAt)}
            </Text>
          </Row>
          <StatusBadge status={order.status} />
        </Row>
      </Stack>
    </ListRow>
  );
}

export const OrderRow = memo(Order);
