// Adding up rows, with the same results from both engines.
import { expressionBuilder, sql } from 'kysely';

/** @import { Expression, RawBuilder, SqlBool } from 'kysely' */

/** @param {Expression<SqlBool>} [condition] */
const where = (condition) => (condition ? sql`filter (where ${condition})` : sql``);

/**
 * 0 for no rows. Without the cast, PostgreSQL's sum would come back as text.
 * @param {string} amount SQL.
 * @param {Expression<SqlBool>} [condition]
 * @returns {RawBuilder<number>}
 */
export const sumOf = (amount, condition) =>
  sql`cast(coalesce(sum(${sql.raw(amount)}) ${where(condition)}, 0) as bigint)`;

/** @param {Expression<SqlBool>} [condition] @returns {RawBuilder<number>} */
export const countOf = (condition) => sql`count(*) ${where(condition)}`;

/**
 * Groups times by their hour in UTC. Morocco is whole hours from UTC, so each group lies within one of its hours.
 * @param {string} column
 */
export const hourOf = (column) =>
  expressionBuilder().fn('date_bin', [sql.lit('1 hour'), sql.ref(column), sql.lit('2000-01-01T00:00:00Z')]);
