import { memo } from 'react';
import { ListRow } from '@kit/ListRow';
import { ProductSummary } from './ProductSummary';

/** @param {{ product: import('../../../utils/types.js').Product, onOpen: (id: string) => void }} props */
function Product({ product, onOpen }) {
  return (
    <ListRow onPress={() => onOpen(product.id)}>
      <ProductSummary product={product} />
    </ListRow>
  );
}

export const ProductRow = memo(Product);
