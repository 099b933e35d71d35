import keyBy from 'lodash/keyBy.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { STORE, assertRefused, inDays, line, openSocket, pickup, signUp } from '../support/client.js';
import { heardBy, openRawSocket } from '../support/sockets.js';
import { until, untilEqual } from '../support/until.js';

const { storage, server, outside, anyone, newOwner, orderOnline } = await startBackend();

// Opened now, so that its five seconds pass while the other tests run.
const silent = openSocket(server.url);

test("every socket of the owner's gets each order and each action, as the API gave it", async () => {
  const owner = await newOwner();
  const sockets = [await owner.listen(), await (await owner.signInAgain()).listen()];
  const product = await owner.addProduct();

  const expected = [];
  async function expect(type, order) {
    expected.push({ type, order });
    for (const socket of sockets) assert.deepEqual(await socket.orderEvents(expected.length), expected);
    return order;
  }

  const online = await expect('order.created', await orderOnline(owner, [line(product)]));
  for (const action of ['accept', 'prepare', 'ready', 'hand-over'])
    await expect('order.updated', await owner.post(`/orders/${online.id}/${action}`));
  const unwanted = await expect('order.created', await orderOnline(owner, [line(product)]));
  await expect('order.updated', await owner.post(`/orders/${unwanted.id}/reject`, { reason: 'Fermé' }));
  await expect('order.created', await owner.sell([line(product)], { handOver: true }));
});

test('changes in quick succession give an event each, whose versions never go back and end at the last', async () => {
  const owner = await newOwner();
  const socket = await owner.listen();
  const { id } = await owner.sell([line(await owner.addProduct())]);
  const replies = await Promise.all(
    ['prepare', 'ready', 'hand-over'].map((action) => owner.send('POST', `/orders/${id}/${action}`)),
  );
  const events = await socket.orderEvents(1 + replies.filter(({ status }) => status === 200).length);
  const versions = events.map(({ order }) => order.version);
  assert.deepEqual([events[0].type, versions], ['order.created', versions.toSorted()]);
  assert.deepEqual(events.at(-1).order, await owner.get(`/orders/${id}`));
});

test('every change to a product reaches the other device, whatever moved its stock', async () => {
  const owner = await newOwner();
  const socket = await (await owner.signInAgain()).listen();
  const [tea, salt] = [await owner.addProduct(), await owner.addProduct({ name: 'Sel' })];
  const order = await orderOnline(owner, [line(tea), line(salt)]);

  for (const change of [
    () => {},
    () => owner.patch(`/products/${tea.id}`, { price: 1 }),
    () => owner.post(`/products/${tea.id}/stock-movements`, { delta: 5, reason: 'restock' }),
    () => owner.sell([line(tea)], { handOver: true }),
    () => owner.post(`/orders/${order.id}/accept`),
    () => owner.must('DELETE', `/products/${salt.id}`),
    () => owner.post(`/orders/${order.id}/cancel`),
    () => owner.must('DELETE', `/products/${salt.id}`),
  ]) {
    await change();
    const stored = keyBy(await owner.all('/products'), 'id');
    await untilEqual(() => heardBy(socket).products, stored);
  }
  assert.deepEqual(socket.events.at(-1), { type: 'products.changed', products: [], deletedIds: [salt.id] });
});

test('a new store and each change to it reach the other device', async () => {
  const user = await signUp(server.url);
  const socket = await (await user.signInAgain()).listen();
  for (const change of [() => user.post('/store', STORE), () => user.patch('/store', { name: 'Atlas' })]) {
    const store = await change();
    await untilEqual(() => socket.events.at(-1), { type: 'store.updated', store });
  }
});

test('the largest order tells of all its products, and a socket that stops reading is cut off', async () => {
  const owner = await newOwner();
  const description = '😀'.repeat(2_000);
  const products = await Promise.all(
    Array.from({ length: 200 }, () => owner.addProduct({ description, stock: 100 })),
  );
  const [reading, stalled] = [await owner.listen(), await openRawSocket(owner)];
  stalled.socket.pause();

  // Each sale sends 1.6 MB. Twenty are more than the server and the system's buffers hold between them.
  for (let sold = 1; sold <= 20; sold += 1) {
    await owner.sell(products.map((product) => line(product)));
    await until(
      () =>
        Object.values(heardBy(reading).products).filter(({ stock }) => stock === 100 - sold).length === 200,
    );
  }
  stalled.socket.resume();
  await until(
    () =>
      stalled.closeCode || stalled.count('products.changed') === reading.ofType('products.changed').length,
  );
  assert.deepEqual([stalled.closeCode, reading.isOpen()], [1006, true]);
});

test('a ping is answered on its own socket alone, and anything else is ignored', async () => {
  const owner = await newOwner();
  const [asking, other] = [await openRawSocket(owner), await owner.listen()];
  for (const message of ['not json', 'null', '{"type":"auth"}', '{"type":"ping"}'])
    asking.socket.send(message);
  await until(() => asking.count('ping') > 0);
  await owner.addProduct();
  await until(() => asking.count('products.changed') === 1 && other.ofType('products.changed').length === 1);
  assert.deepEqual([asking.count('ping') - other.ofType('ping').length, asking.closeCode], [1, undefined]);
});

test('a refused or repeated request sends nothing', async () => {
  const owner = await newOwner();
  const socket = await owner.listen();
  const product = await owner.addProduct();
  const sellOnce = () => owner.post('/orders', pickup([line(product)]), { 'idempotency-key': 'once' });

  const first = await sellOnce();
  await sellOnce();
  await owner.send('POST', '/orders', pickup([line(product, 99)]));
  await owner.send('POST', `/orders/${first.id}/accept`);
  const last = await owner.sell([line(product)]);
  assert.deepEqual(
    (await socket.orderEvents(2)).map(({ order }) => order),
    [first, last],
  );
});

test('a burst of orders arrives whole and in order', async () => {
  const owner = await newOwner();
  const socket = await owner.listen();
  const product = await owner.addProduct({ stock: 60 });
  await Promise.all(Array.from({ length: 60 }, () => owner.sell([line(product)])));
  assert.deepEqual(
    (await socket.orderEvents(60)).map(({ order }) => order.number),
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
});

test('a socket opened before the store was set up gets its orders', async () => {
  const user = await signUp(server.url);
  const socket = await user.listen();
  await user.post('/store', STORE);
  const order = await user.sell([line(await user.addProduct())]);
  assert.deepEqual(await socket.orderEvents(1), [{ type: 'order.created', order }]);
});

test('anything but a good token closes the socket with 4401', async () => {
  const { token } = await newOwner();
  for (const hello of [
    { type: 'auth', token: 'wrong' },
    { type: 'auth', token: 7 },
    { type: 'auth' },
    { token },
    'not json',
    'null',
  ]) {
    const socket = openSocket(server.url, hello);
    assert.deepEqual([await socket.closed(), socket.events], [4401, []]);
  }
});

test('an oversized message ends the socket, and a plain GET finds nothing', async () => {
  assert.ok([1006, 1009].includes(await openSocket(server.url, 'x'.repeat(5_000)).closed()));
  assertRefused(await anyone.send('GET', '/events'), 404, 'not_found');
});

test("sign-out closes that session's sockets before the next order, and no other", async () => {
  const phone = await newOwner();
  const counter = await phone.signInAgain();
  const [leaving, staying] = [await phone.listen(), await counter.listen()];
  const product = await phone.addProduct();

  await phone.post('/auth/sign-out');
  await counter.sell([line(product)]);
  await staying.orderEvents(1);
  assert.deepEqual([await leaving.closed(), leaving.ofType('order.created')], [4401, []]);
});

test('a socket closes when its session runs out', async () => {
  const owner = await newOwner();
  const socket = await owner.listen();
  await outside.query('UPDATE sessions SET last_used_at = ? WHERE profile_id = ?', [inDays(-61), owner.id]);
  assert.equal(await socket.closed(), 4401);
});

test('a socket that says nothing is closed with 4401', async () => {
  assert.deepEqual([await silent.closed(), silent.events], [4401, []]);
});

test('a ping comes every 20 seconds, and a stopping server signs nobody out', async (t) => {
  const owner = await newOwner();
  const intervals = t.mock.method(globalThis, 'setInterval');
  const second = await storage.serve();
  const socket = await owner.at(second).listen();

  const [ping] = intervals.mock.calls.find((call) => call.arguments[1] === 20_000).arguments;
  ping();
  await until(() => socket.events.length === 2);
  assert.deepEqual(socket.events, [{ type: 'ready' }, { type: 'ping' }]);

  await second.stop();
  assert.equal(await socket.closed(), 1006);
});
