import { useEditForm } from '@shop/forms/useEditForm';
import { productValues, readProduct } from '../../../utils/forms/productForm.js';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';

/**
 * @param {import('../../../utils/types.js').Product | undefined} product
 * @param {string | undefined} category The one in which a new product starts.
 */
export function useProductForm(product, category) {
  const { locale } = useWords().format;
  return useEditForm(product, {
    toValues: (stored) => productValues(stored, locale, category),
    read: (values) => readProduct(values, serverNow()),
  });
}
