import isMatch from 'lodash/isMatch.js';
import { randomUUID } from 'node:crypto';
import { discountErrors } from '../../utils/pricing.js';
import { invalid } from '../errors.js';

/** @import { Discount, DiscountTerms } from '../../utils/types.js' */

/**
 * Checks a product's discounts against its price, and gives the column's value.
 * A discount whose terms are unchanged keeps its id.
 * @param {number} price
 * @param {DiscountTerms[]} wanted
 * @param {Discount[]} stored
 */
export function settleDiscounts(price, wanted, stored) {
  const unclaimed = [...stored];
  const discounts = wanted.map(({ kind, value, startsAt, endsAt }) => {
    const terms = { kind, value, startsAt, endsAt };
    const index = unclaimed.findIndex((discount) => isMatch(discount, terms));
    return index === -1 ? { id: randomUUID(), ...terms } : unclaimed.splice(index, 1)[0];
  });

  const errors = discountErrors({ price, discounts }, Date.now()).map((error) => {
    const discount = discounts[Number(/\d+/.exec(error.field))];
    return stored.includes(discount) ? { ...error, discountId: discount.id } : error;
  });
  if (errors.length > 0) throw invalid(errors);
  return JSON.stringify(discounts);
}
