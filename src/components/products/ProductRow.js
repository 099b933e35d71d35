import { memo } from 'react';
import { RowCard } from '@kit/Card';
import { ProductSummary } from './ProductSummary';

/** @param {{ product: import('../../../utils/types.js').Product, onOpen: (id: string) => void }} props */
function Product({ product, onOpen }) {
  return (
    <RowCard onPress={() => onOpen(product.id)}>
      <ProductSummary product={product} />
    </RowCard>
  );
}

export const ProductRow = memo(Product);
