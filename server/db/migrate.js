import { Migrator, sql } from 'kysely';
import { firstTables } from './migrations/001-first-tables.js';

/**
 * The few words in which the engines' tables differ.
 * @typedef {object} Engine
 * @property {Record<'id' | 'time' | 'whole' | 'flag' | 'sortKey' | 'bytes', string>} types
 * @property {string} serialKey A primary key that counts up.
 * @property {string} now
 * @property {string} checkedId The type of a column `id` that another program fills.
 * @property {string} tableOptions
 */

/**
 * A released migration is never edited: add the next one.
 * @type {Record<string, (engine: Engine) => string[]>}
 */
const MIGRATIONS = { '001-first-tables': firstTables };

/** Safe when several servers start together. @param {import('./tables.js').Db} db @param {Engine} engine */
export async function migrate(db, engine) {
  /** @type {Record<string, import('kysely').Migration>} */
  const migrations = {};
  for (const [name, statements] of Object.entries(MIGRATIONS)) {
    migrations[name] = {
      async up(trx) {
        for (const statement of statements(engine)) await sql.raw(statement).execute(trx);
      },
    };
  }

  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new Error('It was written by a newer release. Upgrade store-owner.', { cause: error });
  }
  if (error) throw error;
}
