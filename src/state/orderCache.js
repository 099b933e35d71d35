import { isLaterStatus } from '../../utils/orderStatus.js';
import { ordersApi } from './ordersApi';
import { itemsOf, mapPages } from './pages';

/** @import { Order, OrderStatus } from '../../utils/types.js' */
/** @import { ApiState, Pages, Thunk } from './api' */

/** Every list of orders in the cache, with its filter. @param {ApiState} state */
export const cachedOrderLists = (state) =>
  ordersApi.util.selectCachedArgsForQuery(state, 'orders').flatMap((filter) => {
    const list = ordersApi.endpoints.orders.select(filter)(state).data;
    return list ? [{ filter, list }] : [];
  });

/** @param {Order | undefined} known @param {Order} other */
const later = (known, other) => (!known || isLaterStatus(other.status, known.status) ? other : known);

/** The furthest that any cached copy of this order has come. @param {ApiState} state @param {string} id */
export const cachedOrder = (state, id) =>
  cachedOrderLists(state)
    .flatMap(({ list }) => itemsOf(list).filter((order) => order.id === id))
    .reduce(later, ordersApi.endpoints.order.select(id)(state).data);

/**
 * Puts each changed order where a fresh list would have it, once. One that lies beyond the
 * pages loaded so far is left for its page to bring.
 * @param {Pages<Order>} list
 * @param {OrderStatus | undefined} status The list's filter.
 * @param {Map<string, Order>} changed
 */
export function placeOrders(list, status, changed) {
  let unplaced = [...changed.values()].filter((order) => !status || order.status === status);
  return mapPages(list, ({ items, nextCursor }) => {
    const floor = nextCursor === null ? 0 : (items.at(-1)?.number ?? Infinity);
    const placed = unplaced.filter((order) => order.number >= floor);
    unplaced = unplaced.filter((order) => order.number < floor);
    return [...items.filter((order) => !changed.has(order.id)), ...placed].sort(
      (a, b) => b.number - a.number,
    );
  });
}

/** @param {Order[]} orders @returns {Thunk} */
const writeOrders = (orders) => (dispatch, getState) => {
  const lists = cachedOrderLists(getState());
  /** @type {Map<string, Order>} */
  const changed = new Map();
  for (const order of orders) changed.set(order.id, later(changed.get(order.id), order));
  // A cached copy that is as far along stays, so that its row is not drawn again.
  for (const known of lists.flatMap(({ list }) => itemsOf(list))) {
    const order = changed.get(known.id);
    if (order) changed.set(known.id, later(known, order));
  }

  const { updateQueryData, selectCachedArgsForQuery } = ordersApi.util;
  for (const { filter, list } of lists) {
    dispatch(updateQueryData('orders', filter, () => placeOrders(list, filter.status, changed)));
  }
  for (const id of selectCachedArgsForQuery(getState(), 'order')) {
    const order = changed.get(id);
    if (order) dispatch(updateQueryData('order', id, (known) => later(known, order)));
  }
};

/**
 * Writes orders from events or replies into every list and detail that shows them.
 * @param {Order[]} orders
 * @returns {Thunk}
 */
export const cacheOrders = (orders) => (dispatch) => {
  dispatch(writeOrders(orders));
  // A reply that is on its way may have been read before these changes, and will overwrite them.
  for (const query of dispatch(ordersApi.util.getRunningQueriesThunk())) {
    if (query.queryCacheKey.startsWith('order')) query.then(() => dispatch(writeOrders(orders)));
  }
};
