// Lists that are sorted and searched by name: products and customers.
import { expressionBuilder, sql } from 'kysely';
import { nameKeys } from '../../utils/search/nameKeys.js';
import { searchPlan } from '../../utils/search/searchPlan.js';

/** @import { Expression, SelectQueryBuilder, SqlBool } from 'kysely' */

/** Where a row stands in a list by name. @typedef {{ rank: number, nameKey: string | null, id: string }} Place */

const eb = expressionBuilder();

/** The columns that are stored beside a name. @param {string} name */
export function nameColumns(name) {
  const { order, words, joined } = nameKeys(name);
  return { name_key: order, name_words: words, name_joined: joined };
}

/** Unlike LIKE, this has no wildcards to escape. @param {string} column @param {string} text */
export const holds = (column, text) => eb(eb.fn('strpos', [sql.ref(column), eb.val(text)]), '>', eb.lit(0));

/** @param {import('../../utils/search/searchPlan.js').NameTest} test */
const passes = (test) =>
  eb.and(test.map((needles) => eb.or(needles.map(({ key, text }) => holds(`name_${key}`, text)))));

/** What a search finds, in no order. @param {string} q */
export const isFoundBy = (q) => passes(searchPlan(q).match);

/** @param {import('../../utils/search/searchPlan.js').NameTest[]} ranks */
function rankOf(ranks) {
  const cases = ranks.map((test, rank) => sql`when ${passes(test)} then ${sql.lit(rank)}`);
  return sql`case ${sql.join(cases, sql` `)} else ${sql.lit(ranks.length)} end`;
}

/** The keys hold no character as high as this. */
const LAST_CHARACTER = '\u{10ffff}';

/** A range, so that an index can find it. @param {string} start */
const startsWith = (start) => eb.between(sql.ref('name_joined'), start, `${start}${LAST_CHARACTER}`);

/**
 * Narrows a list to what a search finds, and orders it as `listOrder` does on the device.
 * @template Tables, Row
 * @template {keyof Tables} Table
 * @param {SelectQueryBuilder<Tables, Table, Row>} rows They have an `id`.
 * @param {object} search
 * @param {string} search.q
 * @param {Place} [search.after] Where the page before ended.
 * @param {Expression<SqlBool>[]} [search.alsoFound] Rows that are found whatever their name.
 * @param {boolean} [search.startsAreIndexed] The table has an index on `name_joined`.
 * @returns {(count: number) => Promise<(Row & Place)[]>} Reads the first rows.
 */
export function byName(rows, { q, after, alsoFound = [], startsAreIndexed = false }) {
  const { match, ranks, starts } = searchPlan(q);
  const isSearch = match.length > 0;
  const rank = isSearch ? rankOf(ranks) : sql.lit(0);

  let query = rows.select([rank.as('rank'), sql.ref('name_key').as('nameKey')]);
  if (isSearch) query = query.where(eb.or([passes(match), ...alsoFound])).orderBy(sql.ref('rank'));
  if (after) {
    // Without a search the rank is left out, so that the index can go straight to the page.
    const later = isSearch
      ? sql`(${rank}, name_key, id) > (${after.rank}, ${after.nameKey}, ${after.id})`
      : sql`(name_key, id) > (${after.nameKey}, ${after.id})`;
    query = query.where(later.$castTo());
  }
  query = query.orderBy(sql.ref('name_key')).orderBy(sql.ref('id'));

  /** @param {typeof query} some @param {number} count */
  const read = (some, count) => /** @type {Promise<(Row & Place)[]>} */ (some.limit(count).execute());
  if (!isSearch || !startsAreIndexed) return (count) => read(query, count);

  // Names that start with the query come first, and the index finds them. The rest are read only if there is room.
  const isStart = eb.or(starts.map(startsWith));
  return async (count) => {
    const first = await read(query.where(isStart), count);
    return first.length === count
      ? first
      : [...first, ...(await read(query.where(eb.not(isStart)), count - first.length))];
  };
}
