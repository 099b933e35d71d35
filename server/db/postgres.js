import { Kysely, PostgresDialect, sql } from 'kysely';
import once from 'lodash/once.js';
import { createLanes } from '../lanes.js';
import { PATIENCE_MS, patiently } from './busy.js';
import { migrate } from './migrate.js';
import { clientConfig, createPool } from './postgresPool.js';
import { listen, notify } from './postgresSignals.js';
import { gatherSignals } from './signals.js';

/** @import { Database, Transaction } from './database.js' */
/** @import { Db } from './tables.js' */

// Reads have connections of their own, since a write can wait for a lock and a read does not.
const READ_CONNECTIONS = 5;
const WRITE_CONNECTIONS = 8;
const WRITES_IN_A_LANE = 4;
/** After this a write gives its connection to the next in line, and then tries again. */
const LOCK_WAIT_MS = 250;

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
  // PostgreSQL checks each foreign key as it is written, in a migration too.
  countBrokenKeys: async () => 0,
};

/** @param {import('pg').PoolConfig} config @returns {Db} */
const connect = (config) => new Kysely({ dialect: new PostgresDialect({ pool: createPool(config) }) });

/** @template Result @param {Db} pool @param {(tx: Transaction) => Promise<Result>} work */
const transact = (pool, work) =>
  pool.transaction().execute(async (db) => {
    const { announce, announced } = gatherSignals();
    /** @param {string} name */
    const lock = async (name) =>
      void (await sql`select pg_advisory_xact_lock(hashtext(${name}))`.execute(db));
    const result = await work({ db, announce, lock });
    await notify(db, announced());
    return result;
  });

/** @param {string} url @param {import('./database.js').Tell} tell @returns {Promise<Database>} */
export async function openPostgres(url, tell) {
  const config = clientConfig(url);

  // A migration may take long, and so may the wait for another server's. It can also deadlock with the channel.
  const migrating = connect({ ...config, lock_timeout: 0, query_timeout: 0 });
  const tellOnce = once(tell);
  await patiently(() => migrate(migrating, ENGINE, tellOnce), Infinity).finally(() => migrating.destroy());

  const listener = await listen(config);
  const reads = connect({ ...config, max: READ_CONNECTIONS });
  const writes = connect({ ...config, max: WRITE_CONNECTIONS, lock_timeout: LOCK_WAIT_MS });
  const inLane = createLanes(WRITES_IN_A_LANE);
  return {
    db: reads,
    write(work, lane = '') {
      const deadline = performance.now() + PATIENCE_MS;
      return patiently(() => inLane(lane, () => transact(writes, work)), deadline);
    },
    signals: listener.signals,
    isNearlyFull: async () => false,
    close: async () => void (await Promise.all([listener.close(), reads.destroy(), writes.destroy()])),
  };
}
