// A cursor is the sort key of the last row given, so rows added meanwhile shift nothing.
import { choice, id, isId, list, optionalText, record, whole } from '../../utils/fields.js';
import { LIMITS } from '../../utils/limits.js';
import { isStorable } from '../../utils/text.js';
import { invalid } from '../errors.js';

/** @import { Place } from '../db/names.js' */

const CURSOR_CHARACTERS = 8_000;
/** The times that both engines can compare. */
const [FIRST_TIME, LAST_TIME] = ['0001-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z'].map(Date.parse);

/** @typedef {{ limit: number, cursor?: string | null }} PageQuery */

/**
 * A list's query string: its own filters, and paging.
 * @template {import('yup').ObjectShape} Shape
 * @param {Shape} filters
 */
export const listQuery = (filters) =>
  record({
    ...filters,
    cursor: optionalText(CURSOR_CHARACTERS),
    limit: whole(1, LIMITS.pageMax)
      .transform((given) =>
        typeof given === 'string' && /^-?\d+(\.\d+)?$/.test(given) ? Number(given) : given,
      )
      .default(LIMITS.pageDefault),
  });

/** A filter that `true` turns on, and `false` leaves off. */
export const switchFilter = () => choice(['true', 'false']);

/** Ids with commas between them. */
export const idsFilter = () =>
  list(id().defined('required'), LIMITS.idsInQuery).transform((given) =>
    typeof given === 'string' ? given.split(',').filter(Boolean) : given,
  );

const badCursor = () => invalid([{ field: 'cursor', code: 'not_allowed' }]);

/** For lists in the order of one number. @param {string} cursor */
export function readNumberCursor(cursor) {
  if (!/^\d{1,15}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/** For lists in the order of several numbers or times, and then of an id. @param {number[]} numbers @param {string} id */
export const keyCursor = (numbers, id) => [...numbers, id].join('.');

/** @param {string} cursor @param {number} count Of its numbers. */
export function readKeyCursor(cursor, count) {
  const parts = cursor.split('.');
  const id = parts.pop() ?? '';
  if (parts.length !== count || !isId(id) || !parts.every((part) => /^-?\d{1,15}$/.test(part)))
    throw badCursor();
  const numbers = parts.map(Number);
  if (numbers.some((number) => number < FIRST_TIME || number > LAST_TIME)) throw badCursor();
  return { numbers, id };
}

/** For lists by name. @param {Place} place */
export const nameCursor = ({ rank, nameKey, id }) =>
  `${rank}.${id}.${Buffer.from(nameKey ?? '').toString('base64url')}`;

/** @param {string | null} [cursor] @returns {Place | undefined} */
export function readNameCursor(cursor) {
  if (!cursor) return undefined;
  const [, rank, id = '', encoded = ''] = /^(\d{1,9})\.([^.]+)\.([\w-]*)$/.exec(cursor) ?? [];
  const nameKey = Buffer.from(encoded, 'base64url').toString();
  if (!isId(id) || !isStorable(nameKey)) throw badCursor();
  return { rank: Number(rank), nameKey, id };
}

/**
 * Reads one row more than the page holds, to learn whether another page follows.
 * @template Row, Item
 * @param {(count: number) => Promise<Row[]>} read Gives the first rows.
 * @param {{ limit: number, toItem: (row: Row) => Item, toCursor: (row: Row) => string | number }} page
 * @returns {Promise<import('../../utils/types.js').Page<Item>>}
 */
export async function readPage(read, { limit, toItem, toCursor }) {
  const rows = await read(limit + 1);
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: rows.length > limit ? String(toCursor(rows[limit - 1])) : null,
  };
}
