import { memo } from 'react';
import { Chip, Chips } from '@kit/fields/Chips';
import { useWords } from '../../i18n/useWords';
import { hueOf } from './ProductPicture';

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
      {categories.map((name) => (
        <Chip
          key={name}
          role="checkbox"
          label={name}
          tone={hueOf(name)}
          on={name === category}
          onPress={() => onCategory(name === category ? '' : name)}
        />
      ))}
    </Chips>
  );
}

export const ProductFilters = memo(Filters);
