import { useCallback } from 'react';
import { withProducts, withQuantity, withStep } from '../../../utils/forms/saleForm.js';
import { useAppDispatch } from '../../state/hooks';
import { productsApi } from '../../state/productsApi';

/** @import { BasketLine } from '../../../utils/forms/saleForm.js' */
/** @import { Product } from '../../../utils/types.js' */

/**
 * The changes that a sale's basket takes. They stay the same functions, so that one tap redraws one row.
 * @param {import('@shop/sale/CustomerCard').SaleForm} form
 */
export function useBasket({ values: { items }, absorb, update, errorAt }) {
  const dispatch = useAppDispatch();
  const onStep = useCallback(
    (/** @type {Product} */ product, /** @type {1 | -1} */ step) =>
      update((sale) => ({ ...sale, items: withStep(sale.items, product, step) })),
    [update],
  );
  const onType = useCallback(
    (/** @type {Product} */ product, /** @type {string} */ qty) =>
      update((sale) => ({ ...sale, items: withQuantity(sale.items, product, qty) })),
    [update],
  );
  const freshen = useCallback(
    (/** @type {Product[]} */ products) =>
      absorb((sale) => ({ ...sale, items: withProducts(sale.items, products) })),
    [absorb],
  );

  /** A deleted product comes back as inactive, which the form points out. @param {BasketLine} line */
  async function fetchProduct({ product }) {
    const { data, error } = await dispatch(
      productsApi.endpoints.product.initiate(product.id, { subscribe: false, forceRefetch: true }),
    );
    return error?.code === 'not_found' ? { ...product, active: false } : (data ?? product);
  }

  return {
    freshen,
    refetch: async () => freshen(await Promise.all(items.map(fetchProduct))),

    /** The props of a product's `SaleRow`. @param {Product} product */
    rowOf(product) {
      const index = items.findIndex((line) => line.product.id === product.id);
      const error = errorAt(`items[${index}].qty`) ?? errorAt(`items[${index}].productId`);
      return { product: items[index]?.product ?? product, qty: items[index]?.qty, error, onStep, onType };
    },
  };
}

/** @typedef {ReturnType<typeof useBasket>} Basket */
