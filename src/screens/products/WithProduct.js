import { Screen } from '@kit/Screen';
import { Pending } from '@shop/Pending';
import { useProduct } from '../../state/views';
import { BackHeader } from '../headers';

/**
 * Holds a screen back until its product is at hand.
 * @param {{ id: string, title: string, children: (product: import('../../../utils/types.js').Product) => import('react').ReactNode }} props
 */
export function WithProduct({ id, title, children }) {
  const { product, failure, refetch } = useProduct(id);
  if (product) return children(product);
  return (
    <Screen header={<BackHeader title={title} />}>
      <Pending failure={failure} onRetry={refetch} />
    </Screen>
  );
}
