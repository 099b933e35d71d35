import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseBusy, PATIENCE_MS } from './busy.js';
import { migrate } from './migrate.js';
import { Dialect } from './sqliteDialect.js';

/** @import { Connection, Database, Signal } from './database.js' */

const RETRY_MS = 10;

/** @type {import('./migrate.js').Engine} */
const ENGINE = {
  types: { id: 'text', time: 'text', whole: 'integer', flag: 'integer', sortKey: 'text', bytes: 'blob' },
  serialKey: 'integer primary key',
  now: `(strftime('%Y-%m-%dT%H:%M:%fZ', 'now'))`,
  checkedId: `text check (id glob '????????-????-????-????-????????????'
    and replace(id, '-', '') not glob '*[^0-9a-f]*' and length(replace(id, '-', '')) = 32)`,
  tableOptions: 'strict',
};

/**
 * Waits out another program's lock between turns of the event loop, where SQLite's own wait would stall every request.
 * @template Result
 * @param {() => Promise<Result>} attempt
 */
async function patiently(attempt) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY'))) throw error;
      if (performance.now() > deadline) throw new DatabaseBusy(error);
      await sleep(RETRY_MS);
    }
  }
}

/** @param {string} path @returns {Promise<Database>} */
export async function openSqlite(path) {
  const file = new Sqlite(path, { timeout: PATIENCE_MS });
  /** @type {import('./tables.js').Db} */
  const db = new Kysely({ dialect: new Dialect(file) });
  try {
    for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'])
      file.pragma(pragma);
    await migrate(db, ENGINE);
    file.pragma('busy_timeout = 0');
  } catch (error) {
    file.close();
    throw error;
  }

  /** @type {Database['signals']} */
  const signals = new EventEmitter();

  /** @type {Connection['write']} */
  const write = (work) =>
    patiently(async () => {
      /** @type {Signal[]} */
      const announced = [];
      const result = await db
        .transaction()
        .execute((trx) => work({ db: trx, announce: async (signal) => void announced.push(signal) }));
      for (const signal of announced) signals.emit('signal', signal);
      return result;
    });

  return { db, write, background: { db, write }, signals, close: () => db.destroy() };
}

/**
 * Writes one consistent snapshot of a database that may be in use.
 * @param {string} path
 * @param {string} copy
 */
export function copySqlite(path, copy) {
  const file = new Sqlite(path, { fileMustExist: true, timeout: PATIENCE_MS });
  try {
    file.pragma('synchronous = FULL');
    file.prepare('vacuum into ?').run(copy);
  } finally {
    file.close();
  }
}
