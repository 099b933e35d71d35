import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import once from 'lodash/once.js';
import { EventEmitter } from 'node:events';
import { DatabaseBusy, DatabaseLocked, patiently } from './busy.js';
import { migrate } from './migrate.js';
import { gatherSignals } from './signals.js';
import { takingTurns } from './snapshots.js';
import { Dialect } from './sqliteDialect.js';
import { isNearlyFull, keepPrivate } from './sqliteFiles.js';
import { createReaders } from './sqliteReaders.js';

/** @import { Database, Tell } from './database.js' */

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  // What is deleted is overwritten, so that it cannot be read from the file.
  'secure_delete = ON',
  // The log grows while another program reads. Without a limit it never shrinks again.
  `journal_size_limit = ${8 * 1024 * 1024}`,
];

/** The `user_version` of a file that has been rewritten since `secure_delete` was turned on. */
const SCRUBBED = 1;

const CANNOT_WRITE = /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN)/;

/** @type {import('./migrate.js').Engine} */
const ENGINE = {
  types: {
    id: 'text',
    time: 'text',
    whole: 'integer',
    real: 'real',
    flag: 'integer',
    sortKey: 'text',
    bytes: 'blob',
  },
  serialKey: 'integer primary key',
  now: `(strftime('%Y-%m-%dT%H:%M:%fZ', 'now'))`,
  checkedId: `text check (id glob '????????-????-????-????-????????????'
    and replace(id, '-', '') not glob '*[^0-9a-f]*' and length(replace(id, '-', '')) = 32)`,
  tableOptions: 'strict',
  countBrokenKeys: async (db) => (await sql`pragma foreign_key_check`.execute(db)).rows.length,
};

/**
 * SQLite's own wait for a lock is off, since it would stall every request.
 * @template Result
 * @param {() => Promise<Result>} attempt
 * @param {number} [deadline]
 */
const whenUnlocked = (attempt, deadline) =>
  patiently(async () => {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof Sqlite.SqliteError)) throw error;
      if (error.code.startsWith('SQLITE_BUSY')) throw new DatabaseLocked(error);
      throw CANNOT_WRITE.test(error.code) ? new DatabaseBusy(error) : error;
    }
  }, deadline);

/**
 * Rewrites the file once, to clear the deleted rows that an earlier release left readable in it.
 * This cannot be part of a transaction, so the file is marked only afterwards.
 * @param {Sqlite.Database} file
 * @param {Tell} tell
 */
async function scrub(file, tell) {
  if (file.pragma('user_version', { simple: true }) === SCRUBBED) return;
  try {
    await whenUnlocked(async () => {
      file.exec('vacuum');
      file.pragma(`user_version = ${SCRUBBED}`);
    });
    file.pragma('wal_checkpoint(TRUNCATE)');
  } catch (error) {
    if (!(error instanceof DatabaseBusy)) throw error;
    tell(`The database could not be compacted (${error.message}). The next start tries again.`);
  }
}

/** @param {string} path @param {Tell} tell @returns {Promise<Database>} */
export async function openSqlite(path, tell) {
  keepPrivate(path, tell);
  const file = new Sqlite(path, { timeout: 0 });
  /** @type {import('./tables.js').Db} */
  const db = new Kysely({ dialect: new Dialect(file) });
  try {
    // A migration that rebuilds a table needs foreign keys off. It checks them before it commits.
    file.pragma('foreign_keys = OFF');
    const tellOnce = once(tell);
    await whenUnlocked(async () => {
      for (const pragma of PRAGMAS) file.pragma(pragma);
      await migrate(db, ENGINE, tellOnce);
    }, Infinity);
    file.pragma('foreign_keys = ON');
    await scrub(file, tell);
  } catch (error) {
    file.close();
    throw error;
  }

  /** @type {Database['signals']} */
  const signals = new EventEmitter();
  // A transaction holds the whole file, so it needs no lane and no other lock.
  const lock = async () => {};
  const readers = createReaders(path);

  return {
    db,
    write: (work) =>
      whenUnlocked(async () => {
        const { announce, announced } = gatherSignals();
        const result = await db.transaction().execute((trx) => work({ db: trx, announce, lock }));
        for (const signal of announced()) signals.emit('signal', signal);
        return result;
      }),
    snapshot: takingTurns((work) => whenUnlocked(() => readers.snapshot(work))),
    signals,
    isNearlyFull: () => isNearlyFull(path),
    // The last connection to close empties the log, which only one that can write does.
    close: () => readers.close().then(() => db.destroy()),
  };
}
