// The one door to the database. Nothing outside this folder knows which engine is behind it.
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError, messageOf } from '../errors.js';

/** @import { Order, OrderEvent } from '../../utils/types.js' */
/** @import { Db } from './tables.js' */

/**
 * What one server tells all servers, itself included, once a transaction has committed.
 * An order's signal holds the state in which that transaction left it, and no customer's data.
 * @typedef {Pick<Order, 'id' | 'status' | 'courierId' | 'updatedAt'>} OrderState
 * @typedef {{ type: OrderEvent['type'], storeId: string, ownerId: string, order: OrderState }} OrderSignal
 * @typedef {OrderSignal | { type: 'sessions.ended', profileId: string }} Signal
 */

/** @typedef {{ db: Db, announce(signal: Signal): Promise<void> }} Transaction */

/**
 * @typedef {object} Connection
 * @property {Db} db For reads. Inside `write`, use the transaction's own.
 * @property {<Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>} write
 *   Runs `work` as one transaction. `work` waits for nothing but its queries.
 */

/**
 * @typedef {object} Shared
 * @property {Connection} background For work that must not queue behind requests.
 * @property {import('node:events').EventEmitter<{ signal: [Signal], gap: [] }>} signals
 *   `gap` says that signals may have been missed.
 * @property {() => Promise<void>} close
 */

/** @typedef {Connection & Shared} Database */

/** @param {string} dataDir */
export const sqliteFileIn = (dataDir) => join(dataDir, 'store.db');

/**
 * Opens the database and brings its tables up to date.
 * @param {{ databaseUrl?: string, dataDir: string }} settings
 * @returns {Promise<Database>}
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  try {
    if (databaseUrl) return await (await import('./postgres.js')).openPostgres(databaseUrl);
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    return await (await import('./sqlite.js')).openSqlite(sqliteFileIn(dataDir));
  } catch (error) {
    const where = databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${dataDir})`;
    throw new OperatorError(`Cannot open the database ${where}: ${messageOf(error)}`, { cause: error });
  }
}
