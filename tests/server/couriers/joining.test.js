import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { COURIER_PHONE, STORE, assertInvalid, assertRefused, inDays, signUp } from '../../support/client.js';
import { addCourier, idsOf, shopWithCourier } from '../../support/couriers.js';
import { assertHas } from '../../support/deliveries.js';
import { outcomes, times } from '../../support/races.js';

const backend = await startBackend();
const { storage, server, outside, newOwner } = backend;

const join = (user, code, phone = '0600000009', headers) =>
  user.send('POST', '/courier/join', { code, phone }, headers);
/** No code holds a 0. */
const WRONG = '000000';

test('a code lasts 48 hours, serves several couriers, and makes each a courier', async () => {
  const owner = await newOwner();
  assertRefused(await owner.send('GET', '/invite'), 404, 'not_found');
  const { status, body: invite } = await owner.send('POST', '/invite');
  assert.equal(status, 201);
  assert.match(invite.code, /^[^01ILOQ]{6}$/);
  assert.equal(Math.round((Date.parse(invite.expiresAt) - Date.now()) / 3_600_000), 48);
  assert.deepEqual(await owner.get('/invite'), invite);

  const couriers = [await signUp(server.url), await signUp(server.url)];
  for (const courier of couriers) {
    assertHas(await courier.get('/profile'), { role: null, phone: null });
    const { status, body } = await join(courier, invite.code);
    assert.deepEqual(
      [status, body],
      [200, { profile: await courier.get('/profile'), store: (await courier.all('/courier/stores'))[0] }],
    );
    assertHas(body.profile, { role: 'courier', phone: COURIER_PHONE, storeId: null });
  }
  const listed = { displayName: 'Owner', phone: COURIER_PHONE, active: true, openCount: 0, cashHeld: 0 };
  assert.deepEqual(
    await owner.all('/couriers', { limit: 1 }),
    couriers.map(({ id }) => ({ id, ...listed })),
  );
});

test('a code is read as people type it', async () => {
  const owner = await newOwner();
  await owner.post('/invite');
  await outside.query(`UPDATE invites SET code = 'K7M4X9' WHERE store_id = ?`, [owner.storeId]);
  const user = await signUp(server.url);
  for (const typed of ['k7m4x9', ' K7M 4X9\n', 'k٧m-٤x٩', '\u200fK7M4X9', 'Votre code : K7M4X9.'])
    assert.equal((await join(user, typed)).status, 200, typed);
  assertInvalid(await join(user, 'K7M4X'), 'code', 'bad_code');
  assertInvalid(await join(user, ' '), 'code', 'required');
  assertInvalid(await join(user, 'K7M4X9', '12'), 'phone', 'bad_phone');
});

test('a wrong, replaced or expired code is refused, and leaves the role open', async () => {
  const [owner, user] = [await newOwner(), await signUp(server.url)];
  const [replaced, expired] = [await owner.post('/invite'), await owner.post('/invite')];
  assertInvalid(await join(user, replaced.code), 'code', 'bad_code');
  await outside.query('UPDATE invites SET expires_at = ? WHERE code = ?', [inDays(0), expired.code]);
  for (const code of [expired.code, WRONG]) assertInvalid(await join(user, code), 'code', 'bad_code');
  assertRefused(await owner.send('GET', '/invite'), 404, 'not_found');
  await user.post('/store', STORE);
});

test('joining again changes the phone, and never undoes a deactivation', async () => {
  const { owner, courier, setActive, listed } = await shopWithCourier(backend);
  await setActive(false);
  const { body } = await join(courier, (await owner.post('/invite')).code, '06 11 22 33 44');
  assertHas(body.store, { id: owner.storeId, active: false });
  assertHas(await listed(), { active: false, phone: '+212611223344' });
  assert.equal((await owner.all('/couriers')).length, 1);
  assert.equal((await courier.get('/profile')).role, 'courier');
});

test('a courier works for several stores, each of which sees only its own link', async () => {
  const { owner, courier, send, setActive } = await shopWithCourier(backend);
  const other = await newOwner();
  await courier.join(other);
  await send('delivered');
  await send('ready');
  await setActive(false);

  const { businessType: _businessType, ...card } = { ...STORE, lat: null, lng: null };
  assert.deepEqual(await courier.all('/courier/stores', { limit: 1 }), [
    { id: owner.storeId, ...card, active: false, cashHeld: 2000 },
    { id: other.storeId, ...card, active: true, cashHeld: 0 },
  ]);
  assertHas((await other.all('/couriers'))[0], { active: true, openCount: 0, cashHeld: 0 });
});

test('a store has 100 active couriers at most, whether they join or are switched on', async () => {
  const { owner, courier, setActive } = await shopWithCourier(backend);
  await outside.transaction(async () => {
    for (const id of times(98, () => randomUUID())) {
      await outside.query(
        `INSERT INTO profiles (id, email, password_hash, display_name, locale) VALUES (?, ?, '', 'Livreur', 'fr')`,
        [id, id],
      );
      await outside.query('INSERT INTO courier_links (store_id, courier_id, active) VALUES (?, ?, true)', [
        owner.storeId,
        id,
      ]);
    }
  });
  const hundredth = await addCourier(owner);
  const [late, { code }] = [await signUp(server.url), await owner.get('/invite')];
  assertRefused(await join(late, code), 422, 'invalid', [{ field: 'code', code: 'too_many', limit: 100 }]);
  assert.equal((await late.get('/profile')).role, null);
  await hundredth.join(owner);
  await setActive(true);

  await setActive(false);
  await late.join(owner);
  assertInvalid(await owner.send('PATCH', `/couriers/${courier.id}`, { active: true }), 'active', 'too_many');
  assert.equal(new Set(idsOf(await owner.all('/couriers', { limit: 30 }))).size, 101);
});

/** A server with its limits on, which believes the address that each request claims. */
async function limitedServer() {
  const { url } = await storage.serve({ RATE_LIMIT: '6000', TRUST_PROXY: '127.0.0.1' });
  const guess = (user, code, host) =>
    join(user.at({ url }), code, undefined, { 'x-forwarded-for': `192.0.2.${host}` });
  return { guess, code: (await (await newOwner()).post('/invite')).code };
}

test('an account gets 10 wrong codes, from any address and sent together, and then not even a right one', async () => {
  const { guess, code } = await limitedServer();
  const user = await signUp(server.url);
  for (let count = 0; count < 11; count += 1) assert.equal((await guess(user, code, 1)).status, 200);

  const replies = await Promise.all(times(25, (host) => guess(user, host % 2 ? WRONG : 'short', host)));
  assert.deepEqual(outcomes(replies), { invalid: 10, rate_limited: 15 });
  const refused = await guess(user, code, 99);
  assertRefused(refused, 429, 'rate_limited');
  assert.ok(Number(refused.headers.get('retry-after')) > 14 * 60);
  assert.equal((await guess(await signUp(server.url), code, 1)).status, 200);
});

test('an address gets 30 wrong codes, whatever the accounts', async () => {
  const { guess, code } = await limitedServer();
  const users = await Promise.all(times(5, () => signUp(server.url)));
  const replies = await Promise.all(times(40, (index) => guess(users[index % 5], WRONG, 1)));
  assert.deepEqual(outcomes(replies), { invalid: 30, rate_limited: 10 });

  const newcomer = await signUp(server.url);
  assertRefused(await guess(newcomer, code, 1), 429, 'rate_limited');
  assert.equal((await guess(newcomer, code, 2)).status, 200);
});

test('wrong codes are forgotten after 15 minutes', async (t) => {
  const { guess, code } = await limitedServer();
  const user = await signUp(server.url);
  await Promise.all(times(10, () => guess(user, WRONG, 1)));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 14 * 60_000 });
  assert.equal((await guess(user, code, 1)).status, 429);
  t.mock.timers.tick(60_000);
  assert.equal((await guess(user, code, 1)).status, 200);
});

test('RATE_LIMIT=0 lifts both limits', async () => {
  const user = await signUp(server.url);
  assert.deepEqual(outcomes(await Promise.all(times(35, () => join(user, WRONG)))), { invalid: 35 });
});
