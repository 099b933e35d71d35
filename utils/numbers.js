import { plainText } from './text.js';

/**
 * @typedef {{ value: number, code?: never } | { value?: never, code: import('./errorCodes.js').FieldCode }} Reading
 */

const UNGROUPED = /^(\d*)(?:[.,٫](\d*))?$/;
// The mark between thousands is the same throughout, and is not the decimal mark.
const GROUPED = /^([1-9]\d{0,2}([ .,'’٬])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/;
const THOUSANDS_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Reads a number as people type it, in hundredths, without passing through a binary fraction.
 * @param {string} typed
 * @returns {Reading}
 */
export function parseHundredths(typed) {
  const text = plainText(typed).replaceAll('،', ',');
  if (text === '') return { code: 'required' };

  const digits = text.replace(/^[-+−–] ?/, '');
  if (THOUSANDS_OR_DECIMALS.test(digits)) return { code: 'unclear_number' };

  const grouped = GROUPED.exec(digits);
  const parts = grouped ? [grouped[1].replace(/\D/g, ''), grouped[3]] : UNGROUPED.exec(digits)?.slice(1);
  const [whole = '', fraction = ''] = parts ?? [];
  if (whole === '' && fraction === '') return { code: 'bad_number' };
  if (/[1-9]/.test(fraction.slice(2))) return { code: 'too_many_decimals' };

  const size = Number(whole + fraction.slice(0, 2).padEnd(2, '0'));
  return { value: /^[-−–]/.test(text) && size > 0 ? -size : size };
}

/** Reads a quantity or a stock figure. @param {string} typed @returns {Reading} */
export function parseWhole(typed) {
  const { value, code } = parseHundredths(typed);
  if (code) return { code: code === 'too_many_decimals' ? 'not_whole' : code };
  return value % 100 === 0 ? { value: value / 100 } : { code: 'not_whole' };
}

/** @param {string} typed */
export const parsePercent = (typed) => parseWhole(plainText(typed).replace(/^[%٪]|[%٪]$/, ''));

/** Groups thousands with U+00A0: the app's font has no narrower space. @param {number} whole */
export const formatWhole = (whole) => String(whole).replace(/\B(?=(\d{3})+$)/g, '\u00a0');
