import throttle from 'lodash/throttle';
import { readOrderSearch } from '../../../utils/orderSearch.js';
import { isOpen, listedStatus } from '../../../utils/orderStatus.js';
import { nameMatcher } from '../../../utils/search.js';
import { api } from '../requests/api';
import { startedOffline } from '../arrivals';
import { fetchWholeList, listCache } from './listCache';
import { ordersChanged } from '../news';
import { OPEN_ORDERS, ordersApi } from '../requests/ordersApi';

/** @import { Order } from '../../../utils/types.js' */

/** In a rush of orders, the badge's count is fetched at this pace. */
const RECOUNT_MS = 500;

/** @param {string} query @returns {(order: Order) => boolean} */
function orderMatcher(query) {
  const { number, customer: wanted } = readOrderSearch(query);
  const isNamed = nameMatcher(wanted?.name ?? '');
  /** @param {Order['customer']} customer */
  const isTheirs = (customer) =>
    Boolean(
      wanted &&
      customer &&
      (isNamed(customer.name) || wanted.phoneDigits.some((digits) => customer.phone.includes(digits))),
    );
  return (order) => order.number === number || isTheirs(order.customer);
}

/** @param {import('../requests/ordersApi').OrderFilter} filter @returns {import('./listCache').ListRules<Order>} */
export function orderRules({ status, open, q }) {
  const isFound = q ? orderMatcher(q) : () => true;
  return {
    passes: (order) =>
      (!status || listedStatus(order) === status) && (!open || isOpen(order)) && isFound(order),
    compare: (a, b) => b.number - a.number,
  };
}

const { orders, newOrders, order, createOrder, actOnOrder, assignCourier, changeOrder, setSlot } =
  ordersApi.endpoints;

export const orderCache = listCache({ list: orders, detail: order, rulesOf: orderRules });

/** The stages are then counted by the server. @param {import('../requests/api').ApiState} state */
const isOpenListPartial = (state) => orders.select(OPEN_ORDERS)(state).hasNextPage;

/** @param {import('../effects').On} on */
export function orderEffects(on) {
  const recount = throttle((dispatch) => dispatch(api.util.invalidateTags(['NewOrders'])), RECOUNT_MS);

  on({
    actionCreator: ordersChanged,
    effect({ payload: changed }, { dispatch, getState }) {
      dispatch(orderCache.write(changed));
      if (changed.some(({ source }) => source === 'online') || isOpenListPartial(getState()))
        recount(dispatch);
      // An order may have brought a new customer.
      if (changed.some(({ customer }) => customer)) dispatch(api.util.invalidateTags(['Customers']));
    },
  });

  for (const { matchFulfilled } of [createOrder, actOnOrder, assignCourier, changeOrder, setSlot]) {
    on({
      matcher: matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(ordersChanged([payload])),
    });
  }

  on({
    matcher: newOrders.matchRejected,
    effect({ payload: failure }, { dispatch, getState }) {
      if (failure) dispatch(startedOffline(newOrders.select()(getState()).data?.items[0]?.number ?? 0));
    },
  });

  // The queue sorts all open orders, and all of them must open offline.
  fetchWholeList(on, orders, ({ open }) => open);
}
