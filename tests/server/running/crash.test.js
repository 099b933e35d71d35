import { sql } from 'kysely';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openDatabase } from '../../../server/db/database.js';
import { readSettings } from '../../../server/settings.js';
import { ON_POSTGRES, createStorage } from '../../support/backend.js';
import { assertBooksBalance } from '../../support/books.js';
import { line, openStore, pickup } from '../../support/client.js';
import { until } from '../../support/until.js';

const ROUNDS = 6;
const WRITERS = 8;

test('after kill -9 in mid-write, again and again, every acknowledged order is there, whole and once', async (t) => {
  const storage = await createStorage({ t });
  let server = await storage.spawn();
  const outside = await storage.connect();
  const owner = await openStore(server.url);
  const products = await Promise.all([1, 2, 3].map((price) => owner.addProduct({ price, stock: 1_000_000 })));
  const sale = pickup(products.map((product) => line(product, 2)));
  const sell = (key) => owner.at(server).post('/orders', sale, { 'idempotency-key': key });
  const acknowledged = [];
  const online = [];

  /** Sells until the server dies under it, and gives the key whose reply was lost. */
  async function keepSelling() {
    for (;;) {
      const key = randomUUID();
      try {
        acknowledged.push(await sell(key));
      } catch (error) {
        if (error instanceof assert.AssertionError) throw error;
        return key;
      }
    }
  }

  for (let round = 0; round < ROUNDS; round += 1) {
    await outside.transaction(async () => {
      for (let count = 0; count < 30; count += 1)
        online.push(await outside.writeOrder(owner.storeId, sale.items));
    });
    const enough = acknowledged.length + 10 + 7 * round;
    const writers = Promise.all(Array.from({ length: WRITERS }, keepSelling));
    await until(() => acknowledged.length >= enough);
    await server.stop('SIGKILL');
    const lostKeys = await writers;

    server = await storage.spawn();
    for (const key of lostKeys) acknowledged.push(await sell(key));
  }

  for (const id of online) await owner.at(server).takenIn(id);
  const stored = await owner.at(server).all('/orders');
  assert.deepEqual(
    stored.filter(({ source }) => source === 'manual'),
    acknowledged.sort((a, b) => b.number - a.number),
  );
  assert.deepEqual(
    stored.filter(({ source }) => source === 'online').map(({ total }) => total),
    Array(online.length).fill(12),
  );
  await assertBooksBalance(outside);
  if (!ON_POSTGRES)
    assert.deepEqual(await outside.query('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
});

test('a commit waits for the disk', async (t) => {
  const database = await openDatabase(readSettings((await createStorage({ t })).env));
  const { rows } = await sql
    .raw(ON_POSTGRES ? 'show synchronous_commit' : 'pragma synchronous')
    .execute(database.db);
  await database.close();
  assert.deepEqual(rows, [ON_POSTGRES ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});
