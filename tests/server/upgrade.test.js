import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { ON_POSTGRES, createStorage, startBackend } from '../support/backend.js';
import { assertBooksBalance } from '../support/books.js';
import { Client, PASSWORD, line } from '../support/client.js';
import { until } from '../support/until.js';

test('a store from release 0.1 opens with everything in it, and goes on working', async (t) => {
  const storage = await createStorage({ t });
  if (!ON_POSTGRES) writeFileSync(join(storage.folder, 'store.db'), '');
  const outside = await storage.connect();
  const fixture = `../fixtures/store-0.1.${ON_POSTGRES ? 'postgres' : 'sqlite'}.sql`;
  await outside.script(readFileSync(join(import.meta.dirname, fixture), 'utf8'));

  const { url } = await storage.serve();
  const { token, profile } = await new Client(url).post('/auth/sign-in', {
    email: 'shop@example.com',
    password: PASSWORD,
  });
  const owner = new Client(url, token);
  assert.deepEqual(
    [profile.role, profile.locale, (await owner.get('/store')).name],
    ['owner', 'ar', 'Épicerie'],
  );

  const products = await owner.all('/products');
  const [tea] = products;
  assert.deepEqual(
    products.map(({ name, category, price, effectivePrice, stock }) => [
      name,
      category,
      price,
      effectivePrice,
      stock,
    ]),
    [
      ['Thé vert', 'Boissons', 1999, 1499, 16],
      ['زَيْت', null, 8500, 8500, 2],
    ],
  );
  assert.deepEqual(await owner.names('/products', { q: 'زيت', lowStock: true }), ['زَيْت']);
  assert.deepEqual(await owner.names('/products', { q: 'the', category: 'boissons' }), ['Thé vert']);
  assert.equal((await sharp(await owner.get(`/images/${tea.images[0].id}`)).metadata()).width, 4);
  assert.deepEqual(
    (await owner.movementsOf(tea)).map(({ delta, reason, orderNumber }) => [delta, reason, orderNumber]),
    [
      [-1, 'damage', null],
      [-3, 'order', 2],
      [20, 'restock', null],
    ],
  );

  // The fifth order was still waiting to be taken in.
  await until(async () => (await owner.all('/orders')).length === 5);
  const orders = await owner.all('/orders');
  assert.deepEqual(
    orders.map(({ number, status, total, customer, items }) => [
      number,
      status,
      total,
      customer?.name,
      items[0].nameSnapshot,
    ]),
    [
      [5, 'new', 1499, 'Zoé démo', 'Thé vert'],
      [4, 'new', 2998, 'Client', 'Thé vert'],
      [3, 'rejected', 8500, 'Client', 'زَيْت'],
      [2, 'accepted', 12_997, 'Cliente démo', 'Thé vert'],
      [1, 'delivered', 300, undefined, 'Sel'],
    ],
  );
  assert.deepEqual(await owner.names('/customers', { q: 'demo' }), ['Cliente démo', 'Zoé démo']);

  await owner.post(`/orders/${orders[1].id}/accept`);
  assert.equal((await owner.sell([line(tea)])).number, 6);
  await assertBooksBalance(outside);
});

test('a database that a later release has migrated is refused', async (t) => {
  const { storage, outside } = await startBackend({ t });
  await outside.query(
    `INSERT INTO kysely_migration VALUES ('999-from-the-future', '2100-01-01T00:00:00.000Z')`,
  );
  await assert.rejects(storage.serve(), /newer release/);
});
