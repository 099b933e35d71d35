import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useProductNews } from '../../state/views/useProductNews';

/** @import { Failure } from '../../../utils/failure.js' */
/** @import { Shortage } from '../../../utils/types.js' */

/**
 * The props of an `OrderFailure` whose short items follow their stock: each stays until there is enough of it.
 * @param {Failure | undefined} failure
 */
export function useShortages(failure) {
  const navigation = /** @type {import('../routes').TabProps['navigation']} */ (useNavigation());
  const [followed, setFollowed] = useState(
    /** @type {{ failure?: Failure, shortages: Shortage[] }} */ ({ shortages: [] }),
  );
  const refused = failure?.code === 'insufficient_stock' ? failure.details : [];
  const shortages = followed.failure === failure ? followed.shortages : refused;

  useProductNews(
    refused.map(({ productId }) => productId),
    ({ products, deletedIds }) =>
      setFollowed((last) => ({
        failure,
        shortages: (last.failure === failure ? last.shortages : refused).map((shortage) => {
          if (deletedIds.includes(shortage.productId)) return { ...shortage, available: 0, deleted: true };
          const product = products.findLast(({ id }) => id === shortage.productId);
          return product ? { ...shortage, available: product.stock } : shortage;
        }),
      })),
  );

  const details = shortages.filter(({ requested, available }) => requested > available);
  /** @type {Failure | undefined} */
  const stillShort = details.length > 0 ? { code: 'insufficient_stock', details } : undefined;

  return {
    failure: refused.length > 0 ? stillShort : failure,
    onAdjust: (/** @type {Shortage} */ { productId, requested }) =>
      navigation.navigate('StockAdjust', { id: productId, needed: String(requested) }),
  };
}
