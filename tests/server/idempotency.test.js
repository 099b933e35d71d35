import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { assertInvalid, assertRefused, inDays, line, pickup } from '../support/client.js';
import { until } from '../support/until.js';

const { storage, outside, newOwner } = await startBackend();
const owner = await newOwner();

const keyed = (key = randomUUID()) => ({ 'idempotency-key': key });
const NEW_PRODUCT = { name: 'Sel', price: 300, stock: 4 };
const RESTOCK = { delta: 5, reason: 'restock' };

test('a repeat has no effect and gets the first reply, also once things have moved on', async () => {
  const product = await owner.addProduct();
  for (const [path, body] of [
    ['/products', NEW_PRODUCT],
    ['/orders', pickup([line(product, 10)])],
    [`/products/${product.id}/stock-movements`, RESTOCK],
  ]) {
    const headers = keyed();
    const first = await owner.send('POST', path, body, headers);
    await owner.patch(`/products/${product.id}`, { price: 1 + path.length });
    const before = await outside.snapshot();
    const reordered = Object.fromEntries(Object.entries(body).reverse());
    const repeat = await owner.send('POST', path, reordered, headers);
    assert.deepEqual([first.status, repeat.status, repeat.body], [201, 201, first.body]);
    assert.deepEqual(await outside.snapshot(), before);
  }
});

test('the same key on another request is refused, and names what it created', async () => {
  const [product, other] = [await owner.addProduct(), await owner.addProduct()];
  const headers = keyed();
  const { id } = await owner.post(`/products/${product.id}/stock-movements`, RESTOCK, headers);
  for (const [path, body] of [
    [`/products/${product.id}/stock-movements`, { ...RESTOCK, delta: 6 }],
    [`/products/${other.id}/stock-movements`, RESTOCK],
    ['/products', NEW_PRODUCT],
  ]) {
    assertRefused(await owner.send('POST', path, body, headers), 422, 'idempotency_mismatch', { id });
  }
});

test('a refused request does not use up its key', async () => {
  const product = await owner.addProduct();
  const headers = keyed();
  assert.equal((await owner.send('POST', '/orders', pickup([line(product, 11)]), headers)).status, 409);
  assert.equal((await owner.send('POST', '/orders', pickup([line(product, 0)]), headers)).status, 422);
  assert.equal((await owner.send('POST', '/orders', pickup([line(product, 2)]), headers)).status, 201);
});

test('a key is private to its store', async () => {
  const headers = keyed();
  const mine = await owner.post('/products', NEW_PRODUCT, headers);
  const theirs = await (await newOwner()).post('/products', NEW_PRODUCT, headers);
  assert.notEqual(theirs.id, mine.id);
});

test('a key has 1 to 255 characters', async () => {
  const send = (key) => owner.send('POST', '/products', NEW_PRODUCT, keyed(key));
  assertInvalid(await send(''), 'Idempotency-Key', 'required');
  assertInvalid(await send('k'.repeat(256)), 'Idempotency-Key', 'too_long');
  assert.equal((await send('k'.repeat(255))).status, 201);
});

test('a key outlives a restart and six days, and is removed after a week', async () => {
  const kept = await owner.post('/products', NEW_PRODUCT, keyed('kept'));
  await owner.post('/products', NEW_PRODUCT, keyed('old'));
  await outside.query(`UPDATE idempotency_keys SET created_at = ? WHERE key = 'kept'`, [inDays(-6)]);
  await outside.query(`UPDATE idempotency_keys SET created_at = ? WHERE key = 'old'`, [inDays(-8)]);

  const restarted = owner.at(await storage.serve());
  await until(
    async () => (await outside.query(`SELECT 1 FROM idempotency_keys WHERE key = 'old'`)).length === 0,
  );
  assert.deepEqual(await restarted.post('/products', NEW_PRODUCT, keyed('kept')), kept);
});
