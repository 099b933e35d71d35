import { memo } from 'react';
import { ListRow } from '@kit/list/ListRow';
import { ProductSummary } from './ProductSummary';

/** @param {{ product: import('../../../utils/types.js').Product, current: boolean, onOpen: (id: string) => void }} props */
function Product({ product, current, onOpen }) {
  return (
    <ListRow current={current} onPress={() => onOpen(product.id)}>
      <ProductSummary product={product} />
    </ListRow>
  );
}

export const ProductRow = memo(Product);
