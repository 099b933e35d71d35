// Versions, and changes that must not overwrite what their caller has not seen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { assertInvalid, assertRefused, discount, line } from '../support/client.js';
import { uploadPhoto } from '../support/photos.js';

const { outside, newOwner, orderOnline } = await startBackend();

test("a product's version rises with every change, stock included", async () => {
  const owner = await newOwner();
  const product = await owner.addProduct();
  const path = `/products/${product.id}`;
  const order = await orderOnline(owner, [line(product)]);
  let { version } = product;
  for (const change of [
    () => owner.patch(path, { price: 1 }),
    async () => owner.patch(path, { imageIds: [(await uploadPhoto(owner)).id] }),
    () => owner.post(`${path}/stock-movements`, { delta: 1, reason: 'restock' }),
    () => owner.sell([line(product)]),
    () => owner.post(`/orders/${order.id}/accept`),
    () => owner.post(`/orders/${order.id}/cancel`),
    () => owner.must('DELETE', path),
  ]) {
    await change();
    const before = version;
    ({ version } = await owner.get(path));
    assert.ok(version > before, `${change}`);
  }
});

test("the store's version rises with its details, and not with its order numbers", async () => {
  const owner = await newOwner();
  await owner.sell([line(await owner.addProduct())]);
  assert.equal((await owner.get('/store')).version, 1);
  assert.equal((await owner.patch('/store', { name: 'Atlas' })).version, 2);
});

test('a product is not changed if a field that the caller saw has changed since', async () => {
  const owner = await newOwner();
  const photo = await uploadPhoto(owner);
  for (const [field, meanwhile] of [
    ['price', { price: 2500 }],
    ['category', { category: 'Frais' }],
    ['images', { imageIds: [photo.id] }],
    ['discounts', { discounts: [discount('percent', 10)] }],
    ['stock', { stock: 7, stockSeen: 10 }],
  ]) {
    const product = await owner.addProduct();
    const path = `/products/${product.id}`;
    const current = await owner.patch(path, meanwhile);
    const save = (seen) => owner.send('PATCH', path, { name: 'Mine', seen: { name: product.name, ...seen } });

    const before = await outside.snapshot();
    assertRefused(await save({ [field]: product[field] }), 409, 'changed_meanwhile', { current });
    assert.deepEqual(await outside.snapshot(), before);
    const { body } = await save({ [field]: current[field], colour: 'green', toString: 1 });
    assert.deepEqual([body.name, body[field]], ['Mine', current[field]]);
  }
});

test('what was seen is checked before the stock figure and the discounts are', async () => {
  const owner = await newOwner();
  const { id } = await owner.addProduct();
  const current = await owner.patch(`/products/${id}`, {
    stock: 7,
    stockSeen: 10,
    discounts: [discount('fixed', 500)],
  });
  const stale = { price: 400, stock: 12, stockSeen: 10, seen: { stock: 10 } };
  assertRefused(await owner.send('PATCH', `/products/${id}`, stale), 409, 'changed_meanwhile', { current });
});

test('the store is not changed if a field that the caller saw has changed since', async () => {
  const owner = await newOwner();
  const { phone, address } = await owner.get('/store');
  const current = await owner.patch('/store', { phone: '0600000009' });
  const save = (seen) => owner.send('PATCH', '/store', { address: 'Fès', seen });

  assertRefused(await save({ address, phone }), 409, 'changed_meanwhile', { current });
  for (const seen of [[], 'phone', 1]) assertInvalid(await save(seen), 'seen', 'wrong_type');
  assert.deepEqual((await save({ address })).body, { ...current, address: 'Fès', version: 3 });
  assert.equal((await save(null)).status, 200);
});
