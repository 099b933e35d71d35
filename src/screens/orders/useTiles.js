import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';
import { BEST_SELLERS } from '../../state/requests/productsApi';
import { useProducts } from '../../state/views/products';

/** @import { Product } from '../../../utils/types.js' */

/** Gives the sort that leaves each product where it was first shown. */
function asFirstShown() {
  /** @type {Map<string, number>} */
  const places = new Map();
  return (/** @type {Product[]} */ products) => {
    for (const { id } of products) if (!places.has(id)) places.set(id, places.size);
    // A sale between two pages can put a product on both.
    return sortBy(uniqBy(products, 'id'), ({ id }) => places.get(id));
  };
}

/**
 * The products on sale: best sellers first, or what a search finds. A new ranking waits for the next sale, so that
 * no tile moves under the thumb.
 * @param {string} search
 * @param {string | undefined} category
 */
export function useTiles(search, category) {
  const { filter, arrange } = useMemo(
    () =>
      search === ''
        ? { filter: { ...BEST_SELLERS, category }, arrange: asFirstShown() }
        : { filter: /** @type {const} */ ({ q: search, active: true }), arrange: undefined },
    [search, category],
  );
  const list = useProducts(filter);
  const { items: found, outdated } = list;
  const items = useMemo(() => (arrange && !outdated ? arrange(found) : found), [arrange, found, outdated]);
  return { filter, list: { ...list, items } };
}
