import { plainText } from './text.js';

/** What keyboards spell differently, and the spelling that search uses. */
const SPELLINGS = {
  oe: 'œ',
  ae: 'æ',
  ss: 'ß',
  "'": '’‘ʼ`′',
  '"': '“”«»',
  '-': '‐‑‒–—−',
  '.': ',٫،',
  '%': '٪',
  '': 'ـ',
  ا: 'ٱ',
  ي: 'ىی',
  ه: 'ة',
  ك: 'کگڭݣ',
  ف: 'ڤڥ',
  ب: 'پ',
};

const PLAIN = new Map(
  Object.entries(SPELLINGS).flatMap(([plain, variants]) => [...variants].map((variant) => [variant, plain])),
);
const VARIANT = new RegExp(`[${[...PLAIN.keys()].join('')}]`, 'g');

// Latin accents, and Arabic vowels and hamzas, once NFD has parted them from their letters.
const MARKS = /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/**
 * The form in which names are searched and sorted. The server stores it, so a change here needs a migration.
 * @param {string} text
 */
export const fold = (text) =>
  plainText(text.replaceAll('´', "'"))
    .toLowerCase()
    .normalize('NFD')
    .replace(MARKS, '')
    .replace(VARIANT, (variant) => PLAIN.get(variant) ?? variant);

/**
 * The words that a folded name must all hold. A hyphen parts words, as in "coca-cola".
 * @param {string} query
 */
export const searchWords = (query) => [
  ...new Set(
    fold(query)
      .replace(/(\S)-(?=\S)/g, '$1 ')
      .split(' ')
      .filter(Boolean),
  ),
];

/** Gives the test that a name must pass to be found. @param {string} query */
export function nameMatcher(query) {
  const words = searchWords(query);
  return (/** @type {string} */ name) => {
    const folded = fold(name);
    return words.every((word) => folded.includes(word));
  };
}

/**
 * Two spellings with one key are one category. Accents count: pâtes are not pâtés.
 * @param {string} category
 */
export const categoryKey = (category) => plainText(category).toLowerCase().replace(/[’ʼ]/g, "'");
