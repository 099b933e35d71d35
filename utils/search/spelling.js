// The forms in which names are compared, so that the keyboard makes no difference.
// The server stores them, so a change here needs a migration.
import { plainText } from '../text.js';

/** What keyboards spell differently, and the one spelling that is kept. */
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

// NFD parts these from their letters.
const ARABIC_VOWELS_AND_HAMZAS = /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;
const LATIN_ACCENTS = /[\u0300-\u036f]/g;

const SURROGATE = /[\ud800-\udfff]/g;
const FROM_SURROGATE_TO_PRIVATE_USE = 0x800;

/** @param {string} text */
const respell = (text) =>
  plainText(text.replaceAll('´', "'"))
    .toLowerCase()
    .normalize('NFD')
    .replace(ARABIC_VOWELS_AND_HAMZAS, '')
    .replace(VARIANT, (variant) => PLAIN.get(variant) ?? variant);

/**
 * Two spellings with one key are one category. Latin accents count: pâtes are not pâtés.
 * @param {string} category
 */
export const categoryKey = (category) => respell(category).normalize('NFC');

/**
 * The form in which names are searched and sorted. Each half of an emoji becomes a character of its own,
 * since JavaScript and the databases would put whole emoji in different orders.
 * @param {string} text
 */
export const fold = (text) =>
  respell(text)
    .replace(LATIN_ACCENTS, '')
    .replace(SURROGATE, (half) => String.fromCharCode(half.charCodeAt(0) + FROM_SURROGATE_TO_PRIVATE_USE));
