import { isOpen } from '../../../utils/orders/orderStatus.js';
import { failuresHeard } from '../arrivals';
import { couriersChanged, ordersChanged } from '../news';
import { api } from '../requests/api';
import { couriersApi } from '../requests/couriersApi';
import { ordersApi } from '../requests/ordersApi';
import { orderCache } from './orderCache';
import { itemsOf } from './pages';

/** @import { Courier, Order } from '../../../utils/types.js' */

/**
 * Picks out the deliveries that have failed since this device last saw them, and the announced ones that have closed.
 * @param {Order[]} orders
 * @param {{ dispatch: import('../store').AppDispatch, getOriginalState: () => import('../store').RootState }} store
 */
function hearFailures(orders, { dispatch, getOriginalState }) {
  const before = getOriginalState();
  const news = orders.filter((order) => {
    if (!isOpen(order)) return before.arrivals.undelivered.some(({ id }) => id === order.id);
    const known = order.failureReason && orderCache.newest(before).get(order.id);
    return known && known.version < order.version && known.failureReason !== order.failureReason;
  });
  if (news.length > 0) dispatch(failuresHeard(news));
}

/** @param {string} id @param {Partial<Courier>} change */
const amend = (id, change) =>
  couriersApi.util.updateQueryData('couriers', undefined, ({ items }) => {
    Object.assign(items.find((courier) => courier.id === id) ?? {}, change);
  });

/** A reply shows at once, ahead of the list that is read again behind it. @param {import('../effects').On} on */
function showReplies(on) {
  const { changeCourier, settleCourier, renewInvite } = couriersApi.endpoints;
  for (const { matchFulfilled } of [changeCourier, settleCourier]) {
    on({
      matcher: matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(amend(payload.id, payload)),
    });
  }
  on({
    matcher: settleCourier.matchRejected,
    effect({ payload: failure, meta }, { dispatch }) {
      if (failure?.code === 'amount_changed')
        dispatch(amend(meta.arg.originalArgs.id, { cashHeld: failure.details.amount }));
    },
  });
  on({
    matcher: renewInvite.matchFulfilled,
    effect: ({ payload: live }, { dispatch }) =>
      void dispatch(couriersApi.util.updateQueryData('invite', undefined, () => ({ live }))),
  });
}

/** @param {import('../effects').On} on */
export function courierEffects(on) {
  showReplies(on);
  on({
    actionCreator: couriersChanged,
    effect: (_action, { dispatch }) => void dispatch(api.util.invalidateTags(['Couriers', 'Invite'])),
  });
  on({ actionCreator: ordersChanged, effect: ({ payload }, store) => hearFailures(payload, store) });
  on({
    matcher: ordersApi.endpoints.orders.matchFulfilled,
    effect: ({ payload }, store) => hearFailures(itemsOf(payload), store),
  });
}
