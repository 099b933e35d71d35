import { memo } from 'react';
import { Chip, Chips } from '@kit/fields/Chips';
import { useWords } from '../../i18n/useWords';
import { CategoryChips } from './CategoryChips';

/**
 * @param {object} props
 * @param {string[]} props.categories
 * @param {string | undefined} props.category
 * @param {boolean} props.lowStock
 * @param {(category: string) => void} props.onCategory Given '' for every category.
 * @param {(lowStock: boolean) => void} props.onLowStock
 */
function Filters({ categories, category, lowStock, onCategory, onLowStock }) {
  const { t } = useWords();
  return (
    <Chips>
      <Chip
        role="checkbox"
        label={t('products.lowStock')}
        on={lowStock}
        onPress={() => onLowStock(!lowStock)}
      />
      <CategoryChips categories={categories} chosen={category} onChoose={onCategory} />
    </Chips>
  );
}

export const ProductFilters = memo(Filters);
