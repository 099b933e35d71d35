import { useCallback, useState } from 'react';
import { Chip, Chips } from '@kit/fields/Chips';
import { Header } from '@kit/frame/Header';
import { Body, Screen } from '@kit/frame/Screen';
import { ORDER_STATUSES } from '../../../utils/orderStatus.js';
import { OrderRow } from '@shop/orders/OrderRow';
import { PagedList } from '@shop/PagedList';
import { useWords } from '../../i18n/useWords';
import { useOrders } from '../../state/views';
import { AddButton } from '../headers';

/** @import { Order, OrderStatus } from '../../../utils/types.js' */

/** Hand over passes through "out for delivery" in one step, so no order rests there. */
const FILTERS = ORDER_STATUSES.filter((status) => status !== 'out_for_delivery');

/** @param {import('../routes').TabProps} props */
export function OrdersScreen({ navigation }) {
  const { t } = useWords();
  const [status, setStatus] = useState(/** @type {OrderStatus | undefined} */ (undefined));
  const orders = useOrders(status);

  const open = useCallback(
    (/** @type {string} */ id) => navigation.navigate('OrderDetail', { id }),
    [navigation],
  );
  const renderItem = useCallback(
    (/** @type {{ item: Order }} */ { item }) => <OrderRow order={item} onOpen={open} />,
    [open],
  );

  /** @type {import('@kit/EmptyState').EmptyStateProps} */
  const empty = status
    ? {
        icon: 'filter',
        tone: 'neutral',
        title: t('orders.noMatch'),
        hint: t('orders.noMatchHint'),
        action: { label: t('orders.showAll'), kind: 'secondary', onPress: () => setStatus(undefined) },
      }
    : { icon: 'shopping-bag', title: t('orders.empty'), hint: t('orders.emptyHint') };

  return (
    <Screen
      inTabs
      header={
        <Header
          title={t('orders.title')}
          actions={<AddButton label={t('orders.add')} onPress={() => navigation.navigate('ManualOrder')} />}
        />
      }
    >
      <Body>
        <Chips>
          <Chip label={t('common.all')} on={!status} onPress={() => setStatus(undefined)} />
          {FILTERS.map((filter) => (
            <Chip
              key={filter}
              label={t(`status.${filter}`)}
              on={filter === status}
              onPress={() => setStatus(filter)}
            />
          ))}
        </Chips>
        <PagedList list={orders} filter={status} renderItem={renderItem} empty={empty} />
      </Body>
    </Screen>
  );
}
