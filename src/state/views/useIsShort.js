import { shallowEqual } from 'react-redux';
import { quantitiesByProduct } from '../../../utils/stock.js';
import { productCache } from '../cache/productCache';
import { useAppSelector } from '../hooks';
import { AS_KEPT } from '../requests/api';
import { useProductsByIdQuery } from '../requests/productsApi';

/**
 * Whether a New order asks for more than is in stock. Products that are in no cached list are fetched.
 * @param {import('../../../utils/types.js').Order} order
 */
export function useIsShort({ status, items }) {
  const wanted = status === 'new' ? [...quantitiesByProduct(items)] : [];
  const ids = wanted.map(([id]) => id);
  const missing = useAppSelector(
    (state) => ids.filter((id) => !productCache.newest(state).has(id)),
    shallowEqual,
  );
  const fetched = useProductsByIdQuery(
    { ids: missing },
    { ...AS_KEPT, skip: missing.length === 0 },
  ).currentData;

  return useAppSelector((state) =>
    wanted.some(([id, qty]) => {
      const product = productCache.newest(state).get(id) ?? fetched?.find((found) => found.id === id);
      // One that the server did not send has been deleted.
      return product ? qty > product.stock : fetched !== undefined;
    }),
  );
}
