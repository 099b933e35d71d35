// What migrations are made of.
import { sql } from 'kysely';
import chunk from 'lodash/chunk.js';

/** @import { Untyped } from '../tables.js' */

const ROWS_A_STATEMENT = 500;

/** @param {Untyped} db @param {string[]} statements */
export async function runAll(db, statements) {
  for (const statement of statements) await sql.raw(statement).execute(db);
}

/** @param {string} table @param {string[]} columns */
export const addColumns = (table, columns) =>
  columns.map((column) => `alter table ${table} add column ${column}`);

/**
 * Stores text that was worked out in JavaScript, many rows to a statement.
 * @param {Untyped} db
 * @param {object} target
 * @param {string} target.table
 * @param {Record<string, string>} target.keys The columns that find a row, each with its type.
 * @param {Record<string, unknown>[]} rows Each holds those columns, and the ones to set.
 */
export async function backfill(db, { table, keys }, rows) {
  const columns = Object.keys(rows[0] ?? {});
  const changes = columns.filter((column) => !keys[column]).map((column) => `${column} = given.${column}`);
  const found = Object.entries(keys).map(([key, type]) => `${table}.${key} = cast(given.${key} as ${type})`);
  const update = `update ${table} set ${changes.join(', ')} from given where ${found.join(' and ')}`;

  for (const some of chunk(rows, ROWS_A_STATEMENT)) {
    const values = some.map((row) => sql`(${sql.join(columns.map((column) => row[column]))})`);
    const given = sql`with given (${sql.raw(columns.join(', '))}) as (values ${sql.join(values)})`;
    await sql`${given} ${sql.raw(update)}`.execute(db);
  }
}
