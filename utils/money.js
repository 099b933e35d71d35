import { formatWhole, parseHundredths } from './numbers.js';
import { plainText } from './text.js';

const CURRENCY = '(?:dirhams?|dhs?\\.?|mad|درهما?|دراهم|د\\.? ?م\\.?|ده)';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'i');
const CURRENCY_AS_DECIMAL_MARK = new RegExp(`^(\\d+) ?${CURRENCY} ?(\\d\\d)$`, 'i');

/**
 * Reads dirhams as people type them ("12,50 DH", "12dh50", "١٢٫٥٠"), giving centimes.
 * @param {string} typed
 */
export const parseAmount = (typed) =>
  parseHundredths(
    plainText(typed).replace(CURRENCY_AS_DECIMAL_MARK, '$1.$2').replace(CURRENCY_AT_AN_END, ''),
  );

/**
 * Centimes as dirhams, without the currency. `parseAmount` reads the result back.
 * @param {number} centimes
 * @param {import('./types.js').Locale} locale
 */
export function formatAmount(centimes, locale) {
  const size = Math.abs(centimes);
  const dirhams = formatWhole(Math.floor(size / 100));
  const rest = String(size % 100).padStart(2, '0');
  return `${centimes < 0 ? '-' : ''}${dirhams}${locale === 'fr' ? ',' : '.'}${rest}`;
}
