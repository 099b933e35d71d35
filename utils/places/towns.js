// The towns that ship with the app: they name the map when it has no tiles, and answer searches without GeoNames.
import { fold } from '../search/spelling.js';
import { singleSpaced } from '../text.js';
import { TOWN_TABLE } from './townTable.js';
import { postalDigits } from './typedPlace.js';

/** @typedef {import('../types.js').Town & { arabicName: string | null }} NamedTown */

const MOST_FOUND = 8;

/** A name's words, without accents, punctuation or the Arabic article. @param {string} name */
const wordsOf = (name) =>
  singleSpaced(
    fold(name)
      .replaceAll("'", '')
      .replace(/[-.,;:()/]/g, ' '),
  ).replace(/(^| )ال(?=\S\S)/g, '$1');

/** @param {string} words */
const joined = (words) => words.replaceAll(' ', '');

const ENTRIES = TOWN_TABLE.trim()
  .split('\n')
  .map((row) => {
    const [placeName, adminName1, lat, lng, prefix, arabicName, others = ''] = row.split('|');
    return {
      /** @type {NamedTown} */
      town: { placeName, arabicName: arabicName || null, adminName1, postalCode: null, lat: +lat, lng: +lng },
      prefix,
      spellings: [placeName, arabicName, ...others.split(',')].filter(Boolean).map(wordsOf),
    };
  });

/** The larger ones first. */
export const TOWNS = ENTRIES.map(({ town }) => town);

/** @param {(spelling: string) => boolean} fits */
const townsSpelled = (fits) =>
  ENTRIES.filter(({ spellings }) => spellings.some(fits)).map(({ town }) => town);

/** The towns with just this name. @param {string} name */
export function townsNamed(name) {
  const wanted = joined(wordsOf(name));
  return townsSpelled((spelling) => joined(spelling) === wanted);
}

/**
 * The towns for a postal code or a name, or for the start of either. The best come first.
 * @param {string} query
 * @returns {NamedTown[]}
 */
export function findTowns(query) {
  const digits = postalDigits(query);
  if (digits) {
    const postalCode = digits.length === 5 ? digits : null;
    const around = ENTRIES.filter(({ prefix }) => prefix === digits.slice(0, 2));
    return around.map(({ town }) => ({ ...town, postalCode }));
  }

  const wanted = wordsOf(query);
  if (wanted === '') return [];
  const found = new Set([
    ...townsNamed(query),
    ...townsSpelled((spelling) => joined(spelling).startsWith(joined(wanted))),
    ...townsSpelled((spelling) => spelling.includes(` ${wanted}`)),
  ]);
  return found.size > 0 ? [...found].slice(0, MOST_FOUND) : [townOfAddress(query) ?? []].flat();
}

/**
 * The main town that an address names. Streets are named after towns too, so the last one counts.
 * @param {string} address
 */
export function townOfAddress(address) {
  const words = ` ${wordsOf(address)} `;
  const mentions = ENTRIES.filter(({ town }) => town.arabicName).flatMap(({ town, spellings }) =>
    spellings.map((spelling) => ({ town, at: words.lastIndexOf(` ${spelling} `) })),
  );
  return mentions.filter(({ at }) => at >= 0).sort((a, b) => b.at - a.at)[0]?.town;
}
