import { itemsOf, mapPages } from './pages';
import { productsApi } from './productsApi';

/** @import { Product } from '../../utils/types.js' */
/** @import { ApiState, Thunk } from './api' */

/** Every list of products in the cache, with its filter, the last fetched first. @param {ApiState} state */
const cachedProductLists = (state) =>
  productsApi.util
    .selectCachedArgsForQuery(state, 'products')
    .flatMap((filter) => {
      const { data: list, fulfilledTimeStamp = 0 } = productsApi.endpoints.products.select(filter)(state);
      return list ? [{ filter, list, fulfilledTimeStamp }] : [];
    })
    .sort((a, b) => b.fulfilledTimeStamp - a.fulfilledTimeStamp);

/** @param {ApiState} state @param {string} id */
export const cachedProduct = (state, id) =>
  cachedProductLists(state)
    .flatMap(({ list }) => itemsOf(list))
    .find((product) => product.id === id);

/**
 * Shows a saved change at once, ahead of the refetch that may be slow or fail.
 * @param {string} id
 * @param {Partial<Product> | null} change Null for a deleted product.
 * @returns {Thunk}
 */
export const cacheProductChange = (id, change) => (dispatch, getState) => {
  const { updateQueryData } = productsApi.util;
  /** @param {Product} product */
  const changed = (product) => (product.id !== id ? [product] : change ? [{ ...product, ...change }] : []);

  for (const { filter, list } of cachedProductLists(getState())) {
    dispatch(
      updateQueryData('products', filter, () => mapPages(list, ({ items }) => items.flatMap(changed))),
    );
  }
  dispatch(updateQueryData('product', id, (product) => void Object.assign(product, change)));
};
