import { useProduct } from '../../state/views/products';
import { useLastCopy } from '../useEditor';
import { Waiting } from '../Waiting';

/** @import { Product } from '../../../utils/types.js' */

/**
 * Holds a screen back until its product is at hand. If that is deleted later, the screen stays, and is told.
 * @param {{ id: string, title: string, children: (product: Product, deleted: boolean) => import('react').ReactNode }} props
 */
export function WithProduct({ id, title, children }) {
  const { product, deleted, failure, refetch } = useProduct(id);
  const last = useLastCopy(product);
  if (last) return children(last, deleted);
  return <Waiting title={title} failure={failure} onRetry={refetch} />;
}
