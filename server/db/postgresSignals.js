// Signals between servers, by LISTEN and NOTIFY.
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';

/** @import { Database, Signal } from './database.js' */

const CHANNEL = 'store_owner';
const CHECK_MS = 1_000;

/**
 * PostgreSQL delivers it only if the transaction commits, and in commit order.
 * @param {import('./tables.js').Db} trx
 * @param {Signal} signal
 */
export async function notify(trx, signal) {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(signal)})`.execute(trx);
}

/** Listens until closed, through any number of lost connections. @param {pg.ClientConfig} config */
export async function listen(config) {
  /** @type {Database['signals']} */
  const signals = new EventEmitter();
  const closing = new AbortController();

  async function connect() {
    const client = new pg.Client(config);
    client.on('error', () => {}); // The next check finds it.
    client.on('notification', ({ payload = '' }) => signals.emit('signal', JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** @param {pg.Client} client */
  async function keepListening(client) {
    while (await sleep(CHECK_MS, true, { signal: closing.signal }).catch(() => false)) {
      try {
        await client.query('select 1');
      } catch {
        await client.end();
        const fresh = await connect().catch(() => null);
        if (!fresh) continue;
        client = fresh;
        signals.emit('gap');
      }
    }
    await client.end();
  }

  const listening = keepListening(await connect());
  return {
    signals,
    async close() {
      closing.abort();
      await listening;
    },
  };
}
