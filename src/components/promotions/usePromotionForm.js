import { useEffect, useState } from 'react';
import {
  PROMOTION_LINKS,
  promotionValues,
  readPromotion,
  withoutProducts,
} from '../../../utils/forms/promotionForm.js';
import { dayOf, lastDayBefore } from '../../../utils/time.js';
import { useWords } from '../../i18n/useWords';
import { serverNow } from '../../platform/clock';
import { useEditForm } from '../forms/useEditForm';
import { productsText } from './promotionText';

/** @import { PromotionValues } from '../../../utils/forms/promotionForm.js' */
/** @import { Area, Promotion } from '../../../utils/types.js' */

/** @param {import('../../i18n/useWords').Words} words @param {string} name @param {PromotionValues} values */
function fieldText(words, name, values) {
  const { t, format } = words;
  if (name === 'value')
    return `${values.value}\u00a0${values.kind === 'percent' ? '%' : t('common.currency')}`;
  if (name === 'startsAt') return format.day(dayOf(values.startsAt));
  if (name === 'endsAt') return format.day(lastDayBefore(values.endsAt));
  if (name === 'productIds') return productsText(words, values.productIds);
  return name === 'title' ? values.title : values.minBasket;
}

/**
 * @param {Promotion | undefined} promotion
 * @param {{ areas: Area[], deletedProducts: Record<string, true> }} shop
 */
export function usePromotionForm(promotion, { areas, deletedProducts }) {
  const words = useWords();
  const [opened] = useState(() => ({ now: serverNow(), areas }));
  const form = useEditForm(promotion, {
    toValues: (stored) => promotionValues(stored, words.format.locale, opened),
    read: readPromotion,
    linked: PROMOTION_LINKS,
    show: (name, values) => fieldText(words, name, values),
  });
  const { absorb } = form;
  useEffect(() => absorb((values) => withoutProducts(values, deletedProducts)), [absorb, deletedProducts]);
  return form;
}

/** @typedef {ReturnType<typeof usePromotionForm>} PromotionForm */
