import { useCallback } from 'react';
import { withNews, withQuantity, withStep } from '../../../utils/forms/basket.js';
import { useProductNews } from '../../state/views/useProductNews';

/** @import { Product } from '../../../utils/types.js' */

/**
 * The changes that a sale's basket takes. They stay the same functions, so that one tap redraws one row.
 * @param {import('@shop/sale/CustomerField').SaleForm} form
 */
export function useBasket({ values: { items }, absorb, update, errorAt }) {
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
    (/** @type {Parameters<typeof withNews>[1]} */ news) =>
      absorb((sale) => ({ ...sale, items: withNews(sale.items, news) })),
    [absorb],
  );
  const refetch = useProductNews(
    items.map(({ product }) => product.id),
    freshen,
  );

  return {
    freshen,
    refetch,

    /** The props of a product's `SaleRow`. @param {Product} product */
    rowOf(product) {
      const index = items.findIndex((line) => line.product.id === product.id);
      const error = errorAt(`items[${index}].qty`) ?? errorAt(`items[${index}].productId`);
      return { product: items[index]?.product ?? product, qty: items[index]?.qty, error, onStep, onType };
    },
  };
}

/** @typedef {ReturnType<typeof useBasket>} Basket */
