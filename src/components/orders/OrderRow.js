import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '@kit/ListRow';
import { Icon } from '@kit/Icon';
import { Row, Stack } from '@kit/Stack';
import { Text } from '@kit/Text';
import { slotText } from '../../i18n/slots';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { StatusBadge } from './StatusBadge';

const FULFILMENT_ICONS = /** @type {const} */ ({ pickup: 'shopping-bag', delivery: 'truck' });

// In large text the total drops to a line of its own, rather than squeeze the name.
const styles = StyleSheet.create({ who: { flexGrow: 1, flexBasis: '55%' } });

/** @param {{ order: import('../../../utils/types.js').Order, onOpen: (id: string) => void }} props */
function Order({ order, onOpen }) {
  const words = useWords();
  const { t, format } = words;
  const hasSlot = order.slotStart !== null;
  return (
    <ListRow onPress={() => onOpen(order.id)}>
      <Stack gap="xs">
        <Row spread wrap>
          <Row style={styles.who}>
            <Text size="row" flex="fixed" color="muted">
              {t('order.number', { number: order.number })}
            </Text>
            <Text size="row" strong typed flex="grow">
              {order.customer?.name ?? t('order.walkIn')}
            </Text>
          </Row>
          <Text size="row" strong flex="fixed">
            {format.money(order.total)}
          </Text>
        </Row>
        <Row spread wrap>
          <Row>
            <Icon name={FULFILMENT_ICONS[order.fulfilment]} size={14} color="muted" />
            <Text size="caption" strong={hasSlot} color={hasSlot ? 'ink' : 'muted'}>
              {hasSlot ? slotText(words, order, serverNow()) : format.when(order.createdAt, serverNow())}
            </Text>
          </Row>
          <StatusBadge status={order.status} />
        </Row>
      </Stack>
    </ListRow>
  );
}

export const OrderRow = memo(Order);
