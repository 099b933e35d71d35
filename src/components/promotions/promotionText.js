import { dayOf, lastDayBefore } from '../../../utils/time.js';
import { isolate } from '../../i18n';

/** @import { Promotion } from '../../../utils/types.js' */
/** @import { Words } from '../../i18n/useWords' */

/**
 * Names as people typed them, in one line. A text takes it as `{{- list}}`, since each name is already isolated.
 * @param {Words} words
 * @param {string[]} names
 */
export const listText = ({ format }, names) => names.map(isolate).join(format.locale === 'ar' ? '، ' : ', ');

/** "−10% from 100.00 DH". @param {Words} words @param {Promotion} promotion */
export function termsText({ t, format }, { kind, value, minBasket }) {
  const saving =
    kind === 'percent'
      ? t('promotions.percentOff', { percent: value })
      : t('promotions.amountOff', { amount: format.money(value) });
  return minBasket > 0 ? t('promotions.from', { saving, minimum: format.money(minBasket) }) : saving;
}

/** @param {Words} words @param {string[] | null} productIds */
export const productsText = ({ t, format }, productIds) =>
  productIds
    ? t('promotions.products', { count: productIds.length, total: format.whole(productIds.length) })
    : t('promotions.allProducts');

/** @param {Words} words @param {Promotion} promotion */
export function periodText({ t, format }, { startsAt, endsAt }) {
  const [first, last] = [dayOf(startsAt), lastDayBefore(endsAt)].map(format.day);
  return first === last ? first : t('promotions.period', { first, last });
}

/** What it has taken off delivered orders. @param {Words} words @param {Promotion} promotion */
export const givenText = ({ t, format }, { orderCount, saved }) =>
  orderCount === 0
    ? t('promotions.noneGiven')
    : t('promotions.given', {
        count: orderCount,
        total: format.whole(orderCount),
        amount: format.money(saved),
      });
