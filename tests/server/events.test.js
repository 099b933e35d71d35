import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { STORE, assertRefused, inDays, line, openSocket, pickup, signUp } from '../support/client.js';
import { until } from '../support/until.js';

const { storage, server, outside, anyone, newOwner, orderOnline } = await startBackend();

// Opened now, so that its five seconds pass while the other tests run.
const silent = openSocket(server.url);

test("every socket of the owner's gets each order and each action, as the API gave it", async () => {
  const owner = await newOwner();
  const sockets = [await owner.listen(), await (await owner.signInAgain()).listen()];
  const product = await owner.addProduct();

  const online = await orderOnline(owner, [line(product)]);
  const expected = [{ type: 'order.created', order: online }];
  for (const action of ['accept', 'prepare', 'ready', 'hand-over']) {
    expected.push({ type: 'order.updated', order: await owner.post(`/orders/${online.id}/${action}`) });
  }
  const unwanted = await orderOnline(owner, [line(product)]);
  expected.push({ type: 'order.created', order: unwanted });
  expected.push({
    type: 'order.updated',
    order: await owner.post(`/orders/${unwanted.id}/reject`, { reason: 'Fermé' }),
  });
  expected.push({ type: 'order.created', order: await owner.sell([line(product)], { handOver: true }) });

  for (const socket of sockets) assert.deepEqual(await socket.orderEvents(expected.length), expected);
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
