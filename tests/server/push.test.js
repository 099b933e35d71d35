import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { PUSH_CHANNEL } from '../../utils/choices.js';
import { startBackend } from '../support/backend.js';
import { assertInvalid, inDays, line } from '../support/client.js';
import { fcmError, startFcm } from '../support/fcm.js';
import { until } from '../support/until.js';

const fcm = await startFcm();
after(fcm.stop);
const shared = await startBackend({ env: fcm.env });

const register = (client, token) => client.send('PUT', '/device', { token, platform: 'android' });
const sentTo = (token) => fcm.messages.filter((message) => message.token === token);
const triedFor = (token) => fcm.attempts.filter(({ message }) => message.token === token);
const pushes = (token, count) => until(() => sentTo(token).length >= count && sentTo(token));
const orderIds = (messages) => messages.map(({ data }) => data.orderId);

/** An owner with one phone, whose next pushes get these replies. */
async function ownerWithPhone({ replies = [], backend = shared, ...fields } = {}) {
  const owner = await backend.newOwner(fields);
  const product = await owner.addProduct({ price: 125_050 });
  const token = randomUUID();
  assert.equal((await register(owner, token)).status, 204);
  fcm.answer(token, ...replies);
  // A connection of its own, since these tests run side by side.
  const channel = await backend.storage.connect();
  const order = async () => owner.takenIn(await channel.placeOrder(owner.storeId, [line(product)]));
  return { owner, product, token, order, channel };
}

describe('new-order push', { concurrency: true }, () => {
  test("it goes to each of the owner's phones, for online orders alone", async () => {
    const { owner, product, token, order } = await ownerWithPhone();
    const neighbour = await ownerWithPhone();
    const tablet = 't'.repeat(4096);
    await register(await owner.signInAgain(), tablet);
    await owner.sell([line(product)]);
    const { id } = await order();

    assert.deepEqual(await pushes(token, 1), [
      {
        token,
        notification: { title: 'Nouvelle commande n°\u00a02', body: 'Livraison · 1\u00a0250,50\u00a0DH' },
        data: { type: 'new_order', orderId: id },
        android: { priority: 'high', notification: { channel_id: PUSH_CHANNEL, tag: id } },
      },
    ]);
    assert.deepEqual(orderIds(await pushes(tablet, 1)), [id]);
    assert.deepEqual(sentTo(neighbour.token), []);
  });

  test("it follows the owner's language", async () => {
    const { owner, token, order } = await ownerWithPhone({ locale: 'en' });
    await order();
    await pushes(token, 1);
    await owner.patch('/profile', { locale: 'ar' });
    await order();
    assert.deepEqual(
      (await pushes(token, 2)).map(({ notification }) => notification),
      [
        { title: 'New order #1', body: 'Delivery · 1\u00a0250.50\u00a0DH' },
        { title: 'طلب جديد رقم 2', body: 'توصيل · \u20661\u00a0250.50\u2069\u00a0د.م.' },
      ],
    );
  });

  test('a token that was replaced, signed out, left idle or taken by another account gets none', async () => {
    const { owner, token: replaced, order, channel } = await ownerWithPhone();
    const [current, signedOut, idle, moved] = Array.from({ length: 4 }, () => randomUUID());
    await register(owner, current);
    const leaving = await owner.signInAgain();
    await register(leaving, signedOut);
    await leaving.post('/auth/sign-out');
    await register(await owner.signInAgain(), idle);
    await channel.query(
      'UPDATE sessions SET last_used_at = ? WHERE id = (SELECT session_id FROM devices WHERE token = ?)',
      [inDays(-61), idle],
    );
    await register(await owner.signInAgain(), moved);
    await register(await shared.newOwner(), moved);

    await order();
    await order();
    await pushes(current, 2);
    assert.deepEqual([replaced, signedOut, idle, moved].flatMap(triedFor), []);
  });

  test('only an Android token is taken', async () => {
    const { owner } = await ownerWithPhone();
    assertInvalid(
      await owner.send('PUT', '/device', { token: 'x', platform: 'ios' }),
      'platform',
      'not_allowed',
    );
  });

  test('UNREGISTERED drops the token', async () => {
    const { token, order, channel } = await ownerWithPhone({ replies: [fcmError('UNREGISTERED')] });
    await order();
    await until(
      async () => (await channel.query('SELECT 1 FROM devices WHERE token = ?', [token])).length === 0,
    );
    assert.equal(triedFor(token).length, 1);
  });

  for (const code of ['INVALID_ARGUMENT', 'SENDER_ID_MISMATCH', 'THIRD_PARTY_AUTH_ERROR']) {
    test(`${code} is logged and not retried, and the token stays`, async () => {
      const { token, order } = await ownerWithPhone({ replies: [fcmError(code)] });
      const failed = await order();
      await until(() => shared.server.log().includes(failed.id));
      const next = await order();
      assert.deepEqual(orderIds(await pushes(token, 1)), [next.id]);
      assert.equal(triedFor(token).length, 2);
      assert.ok(shared.server.log().includes(code) && !shared.server.log().includes(token));
    });
  }

  test('a 429 is retried, no sooner than Retry-After', async () => {
    const { token, order } = await ownerWithPhone({
      replies: [fcmError('QUOTA_EXCEEDED', { 'retry-after': '3' })],
    });
    await order();
    await pushes(token, 1);
    const [first, second] = triedFor(token);
    assert.ok(second.at - first.at >= 2_900);
  });

  for (const [name, replies] of [
    ['a 5xx', [fcmError('UNAVAILABLE'), fcmError('INTERNAL')]],
    ['a lost connection', ['hang up']],
    [
      "a gateway's error page",
      [{ status: 502, headers: { 'content-type': 'text/html' }, body: '<!DOCTYPE html>' }],
    ],
  ]) {
    test(`${name} is retried until the push is sent, once`, async () => {
      const { token, order } = await ownerWithPhone({ replies });
      const { id } = await order();
      assert.deepEqual(orderIds(await pushes(token, 1)), [id]);
      assert.equal(triedFor(token).length, replies.length + 1);
    });
  }

  test('a slow FCM delays no order, no live event and no other phone', async () => {
    let release;
    const { owner, token, order } = await ownerWithPhone({
      replies: [new Promise((resolve) => (release = resolve))],
    });
    const other = randomUUID();
    await register(await owner.signInAgain(), other);
    const socket = await owner.listen();

    const first = await order();
    await until(() => triedFor(token).length === 1);
    await order();
    await socket.orderEvents(2);
    await pushes(other, 2);
    assert.ok(!orderIds(sentTo(token)).includes(first.id));
    release();
    await pushes(token, 2);
  });

  test('a sign-out stops the retries', async () => {
    let refuse;
    const { owner, token, order } = await ownerWithPhone({
      replies: [new Promise((resolve) => (refuse = resolve))],
    });
    await order();
    await until(() => triedFor(token).length === 1);
    await owner.post('/auth/sign-out');
    refuse(fcmError('UNAVAILABLE'));

    // This phone's third attempt comes after the signed-out phone's second would have.
    const witness = await ownerWithPhone({ replies: [fcmError('UNAVAILABLE'), fcmError('UNAVAILABLE')] });
    await witness.order();
    await pushes(witness.token, 1);
    assert.equal(triedFor(token).length, 1);
  });

  test('revoked credentials are logged and not retried', async (t) => {
    const revoked = await startFcm();
    t.after(revoked.stop);
    revoked.account.revoked = true;
    const backend = await startBackend({ t, env: revoked.env });
    await (await ownerWithPhone({ backend })).order();
    await until(() => backend.server.log().includes('400 invalid_grant'));
    assert.deepEqual([revoked.account.tokenRequests, revoked.attempts], [1, []]);
  });
});
