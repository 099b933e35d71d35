import { Kysely, PostgresDialect } from 'kysely';
import { migrate } from './migrate.js';
import { clientConfig, createPool } from './postgresPool.js';
import { listen, notify } from './postgresSignals.js';

/** @import { Connection, Database } from './database.js' */

const REQUEST_CONNECTIONS = 10;
const BACKGROUND_CONNECTIONS = 3;

/** @type {import('./migrate.js').Engine} */
const ENGINE = {
  types: {
    id: 'uuid',
    time: 'timestamptz',
    whole: 'bigint',
    flag: 'boolean',
    sortKey: 'text collate "C"',
    bytes: 'bytea',
  },
  serialKey: 'bigint generated always as identity primary key',
  now: 'now()',
  checkedId: 'uuid',
  tableOptions: '',
};

/** @param {import('pg').PoolConfig} config @returns {Connection} */
function connect(config) {
  /** @type {import('./tables.js').Db} */
  const db = new Kysely({ dialect: new PostgresDialect({ pool: createPool(config) }) });
  return {
    db,
    write: (work) =>
      db.transaction().execute((trx) => work({ db: trx, announce: (signal) => notify(trx, signal) })),
  };
}

/** @param {string} url @returns {Promise<Database>} */
export async function openPostgres(url) {
  const config = clientConfig(url);

  // A migration may take long, and so may the wait for another server's.
  const migrating = connect({ ...config, lock_timeout: 0, query_timeout: 0 }).db;
  await migrate(migrating, ENGINE).finally(() => migrating.destroy());

  const listener = await listen(config);
  const requests = connect({ ...config, max: REQUEST_CONNECTIONS });
  const background = connect({ ...config, max: BACKGROUND_CONNECTIONS });
  return {
    ...requests,
    background,
    signals: listener.signals,
    close: async () =>
      void (await Promise.all([listener.close(), requests.db.destroy(), background.db.destroy()])),
  };
}
