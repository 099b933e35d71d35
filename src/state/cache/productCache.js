import { createSlice } from '@reduxjs/toolkit';
import throttle from 'lodash/throttle';
import { categoryKey, listOrder, nameMatcher } from '../../../utils/search/search.js';
import { isLowStock } from '../../../utils/stock.js';
import { api } from '../requests/api';
import { listCache, newer, overReplies } from './listCache';
import { productsChanged } from '../news';
import { productsApi } from '../requests/productsApi';
import { signedOut } from '../session';

/** @import { Product } from '../../../utils/types.js' */

const REFETCH_MS = 500;

/** @param {import('../requests/productsApi').ProductFilter} filter @returns {import('./listCache').ListRules<Product>} */
export function productRules({ q = '', category, lowStock, active, sort }) {
  const isFound = nameMatcher(q);
  return {
    passes: (product) =>
      (!lowStock || isLowStock(product)) &&
      (!active || product.active) &&
      (category === undefined || categoryKey(product.category ?? '') === categoryKey(category)) &&
      isFound(product.name),
    compare: sort ? undefined : listOrder(q),
  };
}

const { products, product, createProduct, changeProduct, deleteProduct, adjustStock } = productsApi.endpoints;

export const productCache = listCache({ list: products, detail: product, rulesOf: productRules });

/** A deleted product has no version to outrank a copy that comes late, so its id is remembered. */
export const deletedProducts = createSlice({
  name: 'deletedProducts',
  initialState: /** @type {Record<string, true>} */ ({}),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => ({}))
      .addCase(productsChanged, (state, { payload }) => {
        for (const id of payload.deletedIds) state[id] = true;
      }),
});

/** Reads a product again. What comes back is news, like an event. @param {string} id */
export const refetchProduct = (id) => product.initiate(id, { subscribe: false, forceRefetch: true });

/**
 * Keeps current the products that were fetched by their ids.
 * @param {Product[]} changed
 * @param {string[]} deletedIds
 * @returns {import('../requests/api').Thunk}
 */
const writeById = (changed, deletedIds) => (dispatch, getState) => {
  const { selectCachedArgsForQuery, updateQueryData } = productsApi.util;
  const copies = new Map(changed.map((copy) => [copy.id, copy]));
  /** @param {Product[]} known */
  const updated = (known) =>
    known.filter(({ id }) => !deletedIds.includes(id)).map((one) => newer(one, copies.get(one.id) ?? one));

  for (const wanted of selectCachedArgsForQuery(getState(), 'productsById')) {
    if (wanted.ids.some((id) => copies.has(id) || deletedIds.includes(id)))
      dispatch(updateQueryData('productsById', wanted, updated));
  }
};

/** @param {Product} changed */
const oneChanged = (changed) => productsChanged({ products: [changed], deletedIds: [] });

/** @param {string} id */
const oneDeleted = (id) => productsChanged({ products: [], deletedIds: [id] });

/** @param {import('../effects').On} on */
export function productEffects(on) {
  const refetchCategories = throttle(
    (dispatch) => dispatch(api.util.invalidateTags(['Categories'])),
    REFETCH_MS,
  );

  on({
    actionCreator: productsChanged,
    effect({ payload }, { dispatch, getState }) {
      const state = getState();
      const living = payload.products.filter(({ id }) => !state.deletedProducts[id]);
      const known = productCache.newest(state);
      const isRegrouped = living.some(({ id, category }) => known.get(id)?.category !== category);
      const moved = living.filter(({ id, version }) => known.get(id)?.version !== version);

      dispatch(productCache.write(living, payload.deletedIds));
      dispatch(overReplies(['productsById'], writeById(living, payload.deletedIds)));
      if (isRegrouped || payload.deletedIds.length > 0) refetchCategories(dispatch);
      dispatch(api.util.invalidateTags(moved.map(({ id }) => ({ type: 'Movements', id }))));
    },
  });

  for (const { matchFulfilled } of [product, createProduct, changeProduct]) {
    on({
      matcher: matchFulfilled,
      effect: ({ payload }, { dispatch }) => void dispatch(oneChanged(payload)),
    });
  }
  on({
    matcher: product.matchRejected,
    effect({ payload: failure, meta }, { dispatch }) {
      if (failure?.code === 'not_found') dispatch(oneDeleted(meta.arg.originalArgs));
    },
  });
  on({
    matcher: deleteProduct.matchFulfilled,
    effect({ payload, meta }, { dispatch }) {
      const { id } = meta.arg.originalArgs;
      if (payload.outcome === 'deleted') dispatch(oneDeleted(id));
      else dispatch(refetchProduct(id));
    },
  });
  on({
    matcher: adjustStock.matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(refetchProduct(payload.productId)),
  });
}
