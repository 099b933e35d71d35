import { useEffect, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Chip, Chips } from '@kit/fields/Chips';
import { useWide } from '@kit/frame/wide';
import { column, space, themed, width } from '@kit/theme';
import { TILE_MARGIN } from '@kit/Tile';
import { PagedList } from '@shop/PagedList';
import { CategoryChips } from '@shop/products/CategoryChips';
import { ProductSearch, noProducts } from '@shop/products/ProductSearch';
import { ProductTile } from '@shop/sale/ProductTile';
import { useWords } from '../../i18n/useWords';
import { useOnline } from '../../state/hooks';
import { useCategories } from '../../state/views/products';
import { useSearch } from '../useSearch';
import { useTiles } from './useTiles';

const NARROWEST_TILE = { narrow: 105, wide: 124 };

const useStyles = themed((colors) => ({
  catalogue: { flex: 1 },
  roomy: { flex: 1, minHeight: 126, padding: 1 },
  grid: {
    flex: 1,
    paddingHorizontal: space.xs + TILE_MARGIN,
    paddingTop: TILE_MARGIN,
    backgroundColor: colors.well,
  },
}));

/** What the catalogue is showing. The screen holds it, since the catalogue moves when the window changes width. */
export function useBrowsing() {
  const search = useSearch();
  const [chosen, setChosen] = useState('');
  return {
    search,
    chosen,
    /** A search looks in every category, so choosing one ends it. @param {string} category */
    show(category) {
      search.onChange('');
      setChosen(category);
    },
  };
}

/**
 * The tiles from which a sale's products are picked.
 * @param {{ basket: import('./useBasket').Basket, browsing: ReturnType<typeof useBrowsing>, onAddProduct: () => void }} props
 */
export function SaleCatalogue({
  basket: { rowOf, freshen },
  browsing: { search, chosen, show },
  onAddProduct,
}) {
  const words = useWords();
  const styles = useStyles();
  const online = useOnline();
  const wide = useWide();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const across = wide
    ? (windowWidth - width.rail - width.basket) / NARROWEST_TILE.wide
    : Math.min(windowWidth, column.maxWidth) / NARROWEST_TILE.narrow;
  const categories = useCategories();
  const category = categories.find((name) => name === chosen);
  const { list, filter } = useTiles(search.query, category);

  useEffect(() => freshen({ products: list.items }), [freshen, list.items]);

  return (
    <View style={[styles.catalogue, !wide && column]}>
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
          columns={Math.max(2, Math.floor(across / fontScale))}
          renderItem={({ item }) => {
            const { product, qty, onStep } = rowOf(item);
            const tile = <ProductTile product={product} qty={qty} onStep={onStep} />;
            return wide ? <View style={styles.roomy}>{tile}</View> : tile;
          }}
          empty={noProducts(words, {
            filtered: search.query !== '' || category !== undefined,
            online,
            onClear: () => show(''),
            onAdd: onAddProduct,
          })}
        />
      </View>
    </View>
  );
}
