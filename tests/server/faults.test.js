// A locked database, a fault of the server's own, and what the log says of them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { PASSWORD, assertRefused, line, pickup } from '../support/client.js';
import { until } from '../support/until.js';

const { server, outside, anyone, newOwner } = await startBackend();

test("another program's long lock makes writes busy, leaves reads alone, and loses nothing", async () => {
  const owner = await newOwner();
  const product = await owner.addProduct();
  const sell = () => owner.send('POST', '/orders', pickup([line(product)]), { 'idempotency-key': 'retried' });

  await outside.whileLocked('products', async () => {
    let reply;
    const selling = sell().then((given) => (reply = given));
    await outside.untilWaiting(1);
    assert.equal(await owner.stockOf(product), 10);
    assert.equal(reply, undefined, 'the read did not wait for the write');

    await selling;
    assertRefused(reply, 503, 'busy');
    assert.equal(reply.headers.get('retry-after'), '2');
  });
  assert.equal((await sell()).body.number, 1);
  assert.equal(await owner.stockOf(product), 9);
});

test('a fault undoes its command, and tells the log alone; no log holds a secret or a phone', async (t) => {
  const owner = await newOwner();
  const product = await owner.addProduct();
  const customer = { name: 'Private Name', phone: '+212600424242' };
  await owner.send('PUT', '/device', { token: 'private-device-token', platform: 'android' });
  await anyone.send('POST', '/auth/sign-in', { email: owner.email, password: 'private wrong password' });
  await anyone.send('POST', '/auth/sign-in', `{"password": "${PASSWORD}" oops}`);
  const setAside = await outside.placeOrder(owner.storeId, [line(product)], {
    customer,
    payment_method: customer.phone,
  });
  await until(() => server.log().includes(setAside));

  // PostgreSQL quotes the refused row in its error.
  await outside.script('CREATE UNIQUE INDEX trap ON customers (name, substr(phone, 1, 11))');
  t.after(() => outside.script('DROP INDEX trap'));
  const before = await outside.snapshot();
  const sale = pickup([line(product)], { customer: { ...customer, phone: '+212600424243' } });
  const reply = await owner.send('POST', `/orders?q=${customer.phone}`, sale, {
    'idempotency-key': 'undone',
  });

  assertRefused(reply, 500, 'internal');
  assert.doesNotMatch(reply.body.message, /trap/);
  assert.deepEqual(await outside.snapshot(), before);

  const { req, err } = JSON.parse(server.log().trim().split('\n').at(-1));
  assert.deepEqual(req, { method: 'POST', route: '/api/orders' });
  assert.match(err.stack, /trap/);
  for (const secret of [PASSWORD, owner.token, 'private', 'Private', '6004242'])
    assert.ok(!server.log().includes(secret), secret);
});
