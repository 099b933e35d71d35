import { bySoonest } from '../../../utils/couriers/deliveries.js';
import { isOpen } from '../../../utils/orders/orderStatus.js';
import { serverNow } from '../../platform/clock';
import { deliveriesChanged } from '../news';
import { api } from '../requests/api';
import { LISTS_TAG, deliveriesApi } from '../requests/deliveriesApi';
import { fetchWholeList, listCache, overReplies } from './listCache';

/** @import { Delivery } from '../../../utils/types.js' */
/** @import { Thunk } from '../requests/api' */
/** @import { DeliveryFilter } from '../requests/deliveriesApi' */

const { deliveries, delivery, actOnDelivery } = deliveriesApi.endpoints;

/** @param {Delivery} a @param {Delivery} b */
const lastClosedFirst = (a, b) => Date.parse(b.closedAt ?? '') - Date.parse(a.closedAt ?? '');

export const deliveryCache = listCache({
  list: deliveries,
  detail: delivery,
  rulesOf: (/** @type {DeliveryFilter} */ { closed }) =>
    closed
      ? { passes: (/** @type {Delivery} */ row) => !isOpen(row), compare: lastClosedFirst }
      : { passes: isOpen, compare: bySoonest(serverNow()) },
});

/** RTK Query keeps a query's last answer beside its error. @param {string} id */
const forgetDetail = (id) => deliveriesApi.util.updateQueryData('delivery', id, () => null);

/** @param {Delivery[]} changed @param {string[]} removedIds @returns {Thunk} */
const writeChanges = (changed, removedIds) => (dispatch) => {
  for (const id of removedIds) dispatch(forgetDetail(id));
  dispatch(deliveryCache.writeNow(changed, removedIds));
};

/**
 * A removal has no version to beat a slower reply with, so the reply to a step only replaces what is still here.
 * @param {Delivery} reply
 * @returns {Thunk}
 */
const writeReply = (reply) => (dispatch, getState) => {
  if (deliveryCache.newest(getState()).has(reply.id)) dispatch(deliveryCache.writeNow([reply]));
};

/** @param {import('../effects').On} on */
export function deliveryEffects(on) {
  const queries = [deliveries.name, delivery.name];
  const recountCash = api.util.invalidateTags(['CourierStores']);

  on({
    actionCreator: deliveriesChanged,
    effect({ payload: { changed, removedIds } }, { dispatch }) {
      dispatch(overReplies(queries, writeChanges(changed, removedIds)));
      if (changed.some(({ status }) => status === 'delivered')) dispatch(recountCash);
    },
  });

  on({
    matcher: actOnDelivery.matchFulfilled,
    effect({ payload: reply }, { dispatch }) {
      dispatch(overReplies(queries, writeReply(reply)));
      if (reply.status === 'delivered') dispatch(recountCash);
    },
  });

  // A detail that is ahead of the list shows that an event was missed.
  on({
    matcher: delivery.matchFulfilled,
    effect({ payload: found }, { dispatch }) {
      if (found) dispatch(overReplies(queries, writeReply(found)));
    },
  });

  on({
    matcher: delivery.matchRejected,
    effect({ payload: failure, meta }, { dispatch, getState }) {
      if (failure?.code !== 'not_found') return;
      const id = meta.arg.originalArgs;
      dispatch(forgetDetail(id));
      // Only the list can say whether it has been assigned again since.
      if (deliveryCache.newest(getState()).has(id)) dispatch(api.util.invalidateTags([LISTS_TAG]));
    },
  });

  fetchWholeList(on, deliveries, ({ closed }) => !closed);
}
