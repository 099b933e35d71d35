/** @import { DiscountTerms } from './types.js' */
/** @typedef {{ price: number, discounts: DiscountTerms[] }} Priced */

/**
 * `amount` x `part` / `whole`, half up. The product of two large amounts is past what a number holds exactly.
 * @param {number} amount @param {number} part @param {number} whole
 */
export const proportion = (amount, part, whole) =>
  Number((BigInt(2 * amount) * BigInt(part) + BigInt(whole)) / BigInt(2 * whole));

/**
 * A discount holds from its start up to, not including, its end.
 * @param {Pick<DiscountTerms, 'startsAt' | 'endsAt'>} discount
 * @param {number} now
 */
export function discountPhase({ startsAt, endsAt }, now) {
  if (now >= Date.parse(endsAt)) return 'ended';
  return now >= Date.parse(startsAt) ? 'active' : 'upcoming';
}

/**
 * One unit's price under one discount. A percent's saving is rounded half up, and a centime always remains.
 * @param {number} price
 * @param {Pick<DiscountTerms, 'kind' | 'value'>} discount
 */
export function discountedPrice(price, { kind, value }) {
  const saving = kind === 'percent' ? Math.floor((price * value + 50) / 100) : value;
  return Math.max(1, price - saving);
}

/** One unit's price under the best active discount. @param {Priced} product @param {number} now */
export const effectivePrice = ({ price, discounts }, now) =>
  discounts
    .filter((discount) => discountPhase(discount, now) === 'active')
    .reduce((best, discount) => Math.min(best, discountedPrice(price, discount)), price);

/**
 * When one of these discounts next starts or ends; Infinity if never.
 * @param {DiscountTerms[]} discounts
 * @param {number} now
 */
export const nextPriceChange = (discounts, now) =>
  discounts
    .flatMap(({ startsAt, endsAt }) => [Date.parse(startsAt), Date.parse(endsAt)])
    .reduce((next, time) => (time > now ? Math.min(next, time) : next), Infinity);

/**
 * Names each fixed discount that has not ended and would take the whole price.
 * @param {Priced} product
 * @param {number} now
 * @returns {import('./errorCodes.js').FieldError[]}
 */
export const discountErrors = ({ price, discounts }, now) =>
  discounts.flatMap((discount, index) =>
    discount.kind === 'fixed' && discount.value >= price && discountPhase(discount, now) !== 'ended'
      ? [{ field: `discounts[${index}].value`, code: 'not_below_price' }]
      : [],
  );
