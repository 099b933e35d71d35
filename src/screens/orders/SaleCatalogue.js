import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Chip, Chips } from '@kit/fields/Chips';
import { Body } from '@kit/frame/Screen';
import { column, space, themed } from '@kit/theme';
import { TILE_MARGIN } from '@kit/Tile';
import { PagedList } from '@shop/PagedList';
import { CategoryChips } from '@shop/products/CategoryChips';
import { ProductSearch, noProducts } from '@shop/products/ProductSearch';
import { ProductTile } from '@shop/sale/ProductTile';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useCategories } from '../../state/views';
import { useSearch } from '../useSearch';
import { useTiles } from './useTiles';

const NARROWEST_TILE = 105;

const useStyles = themed((colors) => ({
  grid: {
    flex: 1,
    paddingHorizontal: space.xs + TILE_MARGIN,
    paddingTop: TILE_MARGIN,
    backgroundColor: colors.well,
  },
}));

/**
 * The tiles from which a sale's products are picked.
 * @param {{ basket: import('./useBasket').Basket, onAddProduct: () => void }} props
 */
export function SaleCatalogue({ basket: { rowOf, freshen }, onAddProduct }) {
  const words = useWords();
  const styles = useStyles();
  const online = useOnline();
  const { width, fontScale } = useWindowDimensions();
  const search = useSearch();
  const categories = useCategories();
  const [chosen, setChosen] = useState('');
  const category = categories.find((name) => name === chosen);
  const { list, filter } = useTiles(search.query, category);

  useEffect(() => freshen({ products: list.items }), [freshen, list.items]);

  /** A search looks in every category, so choosing one ends it. @param {string} name */
  function show(name) {
    search.onChange('');
    setChosen(name);
  }

  return (
    <Body>
      <ProductSearch value={search.text} onChange={search.onChange} />
      <Chips>
        <Chip label={words.t('sale.bestSellers')} on={!search.query && !category} onPress={() => show('')} />
        <CategoryChips
          role="radio"
          categories={categories}
          chosen={search.query ? undefined : category}
          onChoose={show}
        />
      </Chips>
      <View style={styles.grid}>
        <PagedList
          list={list}
          filter={filter}
          columns={Math.max(2, Math.floor(Math.min(width, column.maxWidth) / (NARROWEST_TILE * fontScale)))}
          renderItem={({ item }) => {
            const { product, qty, onStep } = rowOf(item);
            return <ProductTile product={product} qty={qty} onStep={onStep} />;
          }}
          empty={noProducts(words, {
            filtered: search.query !== '' || category !== undefined,
            online,
            onClear: () => show(''),
            onAdd: onAddProduct,
          })}
        />
      </View>
    </Body>
  );
}
