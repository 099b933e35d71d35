// Turns what was typed into pieces of text to look for in a name's keys.
// The device looks with `includes` and the server with `strpos`, so both find the same names, in the same order.
import { EDGE, runTogether, spacedOut } from './nameKeys.js';
import { fold } from './spelling.js';

/** @typedef {{ key: 'words' | 'joined', text: string }} Needle */
/** @typedef {Needle[][]} NameTest A name passes if it holds at least one needle of each list. */

/**
 * @typedef {object} SearchPlan
 * @property {NameTest} match Which names are found.
 * @property {NameTest[]} ranks A name's rank is the first of these that it passes. The lowest comes first.
 * @property {string[]} starts A name whose joined key starts with one of these ranks before all that do not.
 */

const ARABIC_WORD = /^[\u0621-\u064a]/;
const ARABIC_ARTICLE = 'ال';
/** Arabic's article, alone or after a preposition, and French's before a vowel. */
const ARTICLE = /^(?:[وبف]?ال|لل|[ld]')(?=..)/;

/** The endings of plurals in French, English and Arabic, and what each may be in the singular. */
const PLURALS = /** @type {const} */ ([
  [/(...)[sx]$/, '$1'],
  [/(..)aux$/, '$1al'],
  [/(..)ies$/, '$1y'],
  [/(..(?:o|x|ch|sh|ss))es$/, '$1'],
  [/(...)ات$/, '$1'],
  [/(...)ات$/, '$1ه'],
]);

/** Fewer letters turn up across words by chance, as "eau" does in "crème au lait". */
const LEAST_LETTERS_ACROSS_WORDS = 4;
const DIGIT_BESIDE_LETTER = /\d[^\d./%]|[^\d./]\d/;

/** @param {string} text @returns {Needle} */
const inWords = (text) => ({ key: 'words', text });
/** @param {string} text @returns {Needle} */
const inJoined = (text) => ({ key: 'joined', text });

/** @param {string[]} texts */
const distinct = (texts) => [...new Set(texts)];

/** @param {string} typed */
function readWord(typed) {
  const bare = typed.replace(ARTICLE, '');
  const singulars = PLURALS.filter(([ending]) => ending.test(bare)).map(([ending, singular]) =>
    bare.replace(ending, singular),
  );
  return { spellings: distinct([typed, bare]), singulars, simplest: singulars[0] ?? bare };
}

/** @typedef {ReturnType<typeof readWord>} Word */

/** @param {string} spelling */
function anywhere(spelling) {
  const joined = runTogether(spelling);
  const mayCrossWords = joined.length >= LEAST_LETTERS_ACROSS_WORDS || DIGIT_BESIDE_LETTER.test(joined);
  return mayCrossWords ? inJoined(joined) : inWords(spacedOut(spelling));
}

/** A singular has to end a word, or "noix" would find "thé noir". @param {Word} word */
const found = ({ spellings, singulars }) => [
  ...spellings.map(anywhere),
  ...singulars.map((singular) => inWords(`${spacedOut(singular)} `)),
];

/** @param {string} text */
const withArticle = (text) => (ARABIC_WORD.test(text) ? [`${ARABIC_ARTICLE}${text}`] : []);

/** @param {Word} word */
const startsAWord = ({ spellings, simplest }) =>
  [...distinct([spellings[0], simplest]).map((text) => ` ${spacedOut(text)}`), ...withArticle(simplest)].map(
    inWords,
  );

/**
 * The whole name comes first, then names that start with the query, then those in which it starts words,
 * then the rest. What was typed goes before the same with another article or in the singular.
 * @param {string} query
 * @returns {SearchPlan}
 */
export function searchPlan(query) {
  // A hyphen parts words, so that "cola-coca" is "cola coca".
  const typedWords = fold(query)
    .replace(/(\S)-(?=\S)/g, '$1 ')
    .split(' ')
    .filter(Boolean);
  if (typedWords.length === 0) return { match: [], ranks: [], starts: [] };

  const words = typedWords.map(readWord);
  const typed = runTogether(typedWords.join(' '));
  const simplest = runTogether(words.map((word) => word.simplest).join(' '));
  const others = [simplest, ...withArticle(simplest)].filter((text) => text !== typed);
  const readings = others.length > 0 ? [[typed], others] : [[typed]];

  return {
    match: words.map(found),
    ranks: [
      ...readings.map((texts) => [texts.map((text) => inJoined(`${EDGE}${text}${EDGE}`))]),
      ...readings.map((texts) => [texts.map((text) => inJoined(`${EDGE}${text}`))]),
      words.map(startsAWord),
    ],
    starts: readings.flat().map((text) => `${EDGE}${text}`),
  };
}
