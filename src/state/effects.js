import { createListenerMiddleware } from '@reduxjs/toolkit';
import throttle from 'lodash/throttle';
import { accountApi } from './accountApi';
import { api } from './api';
import { ordersChanged } from './arrivals';
import { cacheOrders } from './orderCache';
import { ordersApi } from './ordersApi';
import { cacheProductChange } from './productCache';
import { productsApi } from './productsApi';
import { signedIn } from './session';

/** @import { Order } from '../../utils/types.js' */
/** @import { ApiState } from './api' */

/** In a rush of orders, the lists that depend on them are fetched at this pace. */
const REFETCH_MS = 1_000;

/** @param {Order} order */
const mayHaveMovedStock = ({ status, source }) =>
  status === 'accepted' || status === 'cancelled' || (status === 'delivered' && source === 'manual');

/** What each change, made here or heard from the server, does to the rest of the state. */
export function effects() {
  /** @type {import('@reduxjs/toolkit').ListenerMiddlewareInstance<ApiState>} */
  const { startListening: on, middleware } = createListenerMiddleware();
  const { signUp, signIn, changeStore } = accountApi.endpoints;
  const { createOrder, actOnOrder } = ordersApi.endpoints;
  const { changeProduct, deleteProduct, adjustStock } = productsApi.endpoints;

  const [refetchNewOrders, refetchProducts] = /** @type {const} */ (['NewOrders', 'Products']).map((tag) =>
    throttle((dispatch) => dispatch(api.util.invalidateTags([tag])), REFETCH_MS),
  );

  on({
    actionCreator: ordersChanged,
    effect({ payload: orders }, { dispatch }) {
      dispatch(cacheOrders(orders));
      if (orders.some((order) => order.source === 'online')) refetchNewOrders(dispatch);
      if (orders.some(mayHaveMovedStock)) refetchProducts(dispatch);
    },
  });
  for (const { matchFulfilled } of [createOrder, actOnOrder]) {
    on({
      matcher: matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(ordersChanged([payload])),
    });
  }
  on({
    matcher: changeProduct.matchFulfilled,
    effect: ({ payload }, { dispatch }) => dispatch(cacheProductChange(payload.id, payload)),
  });
  on({
    matcher: adjustStock.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(cacheProductChange(payload.productId, { stock: payload.stock })),
  });
  on({
    matcher: deleteProduct.matchFulfilled,
    effect: ({ payload, meta }, { dispatch }) =>
      dispatch(
        cacheProductChange(meta.arg.originalArgs, payload.outcome === 'deleted' ? null : { active: false }),
      ),
  });
  on({
    matcher: changeStore.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      void dispatch(accountApi.util.updateQueryData('store', undefined, () => payload)),
  });

  for (const { matchFulfilled } of [signUp, signIn]) {
    on({ matcher: matchFulfilled, effect: ({ payload }, { dispatch }) => void dispatch(signedIn(payload)) });
  }

  return middleware;
}
