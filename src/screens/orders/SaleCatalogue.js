import { useEffect, useMemo } from 'react';
import { Body } from '@kit/Screen';
import { Stack } from '@kit/Stack';
import { PagedList } from '@shop/PagedList';
import { ProductSearch, noProducts } from '@shop/products/ProductSearch';
import { SaleRow } from '@shop/sale/SaleRow';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useProducts } from '../../state/views';
import { useSearch } from '../useSearch';

/**
 * The part of a manual order where products are found and added.
 * @param {{ basket: import('./useBasket').Basket, onAddProduct: () => void }} props
 */
export function SaleCatalogue({ basket: { rowOf, freshen }, onAddProduct }) {
  const words = useWords();
  const online = useOnline();
  const search = useSearch();
  const filter = useMemo(() => ({ q: search.query || undefined }), [search.query]);
  const products = useProducts(filter);

  useEffect(() => freshen({ products: products.items }), [freshen, products.items]);

  return (
    <Body>
      <Stack grow gap="md">
        <ProductSearch value={search.text} onChange={search.onChange} />
        <PagedList
          list={products}
          filter={filter}
          renderItem={({ item }) => <SaleRow {...rowOf(item)} />}
          empty={noProducts(words, {
            filtered: search.query !== '',
            online,
            onClear: () => search.onChange(''),
            onAdd: onAddProduct,
          })}
        />
      </Stack>
    </Body>
  );
}
