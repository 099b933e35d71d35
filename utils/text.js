// Direction marks, zero-width characters and emoji modifiers ride along when text is pasted from a chat.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Format}\u20e3]/gu;
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g;

/** @param {string} text */
export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

/** Both Eastern digit blocks start at a multiple of 16. @param {string} text */
const latinDigits = (text) => text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

/** @param {string} text */
export const singleSpaced = (text) => text.replace(/\s+/g, ' ').trim();

/**
 * Undoes what a keyboard or a paste adds: wide forms, marks, Eastern digits, stray spaces.
 * @param {string} text
 */
export const plainText = (text) => singleSpaced(latinDigits(withoutInvisibles(text).normalize('NFKC')));

/** @param {string} text */
export const isBlank = (text) => withoutInvisibles(text).trim() === '';

/** Counts code points, where `length` counts UTF-16 units. @param {string} text */
export const characterCount = (text) => text.replace(SURROGATE_PAIR, ' ').length;

/** A NUL or half of a surrogate pair does not survive every database. @param {string} text */
export const isStorable = (text) => !/[\0\ud800-\udfff]/.test(text.replace(SURROGATE_PAIR, ''));

/** The order of sort keys, which no language changes. @param {string} a @param {string} b */
export const compareKeys = (a, b) => (a < b ? -1 : Number(a > b));
