import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { productValues, readProduct } from '../../../utils/forms/productForm.js';
import { useForm } from '@shop/forms/useForm';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';

/** @import { ProductValues } from '../../../utils/forms/productForm.js' */

/**
 * The product's form. Fields that the owner has not touched follow the product, as when a sale lowers its
 * stock.
 * @param {import('../../../utils/types.js').Product | undefined} product
 */
export function useProductForm(product) {
  const { locale } = useWords().format;
  const stored = useMemo(() => productValues(product, locale), [product, locale]);
  const form = useForm(stored, (values) => readProduct(values, serverNow()));

  const follow = useEffectEvent((/** @type {ProductValues} */ fresh) => {
    const untouched = pickBy(fresh, (_value, name) => {
      const field = /** @type {keyof ProductValues} */ (name);
      return isEqual(form.values[field], form.seen[field]);
    });
    form.absorb((values) => ({ ...values, ...untouched }));
    form.setSeen((seen) => ({ ...seen, ...untouched }));
  });
  useEffect(() => follow(stored), [stored]);

  return form;
}
