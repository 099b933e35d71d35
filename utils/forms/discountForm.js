// The kind, value and dates that a product's discount and a promotion have in common.
import { formatAmount, parseAmount } from '../money.js';
import { parsePercent } from '../numbers.js';
import { addDays, dayOf, endOfDay, startOfDay } from '../time.js';

/** @import { DiscountKind, DiscountTerms, Locale } from '../types.js' */

/** @typedef {{ kind: DiscountKind, value: string, startsAt: string, endsAt: string }} DiscountValues */

const DEFAULT_DAYS = 7;

/** @param {DiscountTerms} terms @param {Locale} locale @returns {DiscountValues} */
export const discountValues = ({ kind, value, startsAt, endsAt }, locale) => ({
  kind,
  value: kind === 'percent' ? String(value) : formatAmount(value, locale),
  startsAt,
  endsAt,
});

/** @param {number} now @returns {DiscountValues} */
export const newDiscount = (now) => ({
  kind: 'percent',
  value: '',
  startsAt: startOfDay(dayOf(now)),
  endsAt: endOfDay(addDays(dayOf(now), DEFAULT_DAYS - 1)),
});

/** @param {Pick<DiscountValues, 'kind' | 'value'>} discount */
export const parseSaving = ({ kind, value }) =>
  kind === 'percent' ? parsePercent(value) : parseAmount(value);
