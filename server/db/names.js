// Lists that are sorted and searched by name: products and customers.
import { expressionBuilder, sql } from 'kysely';
import { fold, searchWords } from '../../utils/search.js';

/** Folding can make one character 18, and PostgreSQL indexes at most 2,704 bytes. */
const KEY_CHARACTERS = 600;

const eb = expressionBuilder();

/** The value of a `name_key` column. @param {string} name */
export const nameKey = (name) => [...fold(name)].slice(0, KEY_CHARACTERS).join('');

/** Unlike LIKE, this has no wildcards to escape. @param {string} column @param {string} text */
export const holds = (column, text) => eb(eb.fn('strpos', [sql.ref(column), eb.val(text)]), '>', eb.lit(0));

/** @param {'products' | 'customers'} table @param {string} query */
export const nameMatches = (table, query) =>
  eb.and(searchWords(query).map((word) => holds(`${table}.name_key`, word)));

/** @param {'products' | 'customers'} table @param {[nameKey: string, id: string]} position */
export const nameAfter = (table, [key, id]) =>
  sql`(${sql.ref(`${table}.name_key`)}, ${sql.ref(`${table}.id`)}) > (${key}, ${id})`.$castTo();
