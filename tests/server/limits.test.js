// Each stated limit, at its edge and one step past it.
import set from 'lodash/set.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import {
  Client,
  PASSWORD,
  assertRefused,
  discount,
  line,
  newEmail,
  pickup,
  signUp,
} from '../support/client.js';
import { uploadPhoto } from '../support/photos.js';

const backend = await startBackend();
const { storage, newOwner, orderOnline } = backend;
const owner = await newOwner();
const product = await owner.addProduct({ stock: 1_000_000 });
const photo = await uploadPhoto(owner);

const REQUESTS = {
  account: async () => [
    'POST',
    '/auth/sign-up',
    { email: newEmail(), password: PASSWORD, displayName: 'Nom' },
  ],
  store: async () => ['PATCH', '/store', {}],
  product: async () => [
    'POST',
    '/products',
    { name: 'Thé', price: 100, stock: 1, discounts: [discount('percent', 1)] },
  ],
  order: async () => [
    'POST',
    '/orders',
    pickup([line(product)], { customer: { name: 'Client', phone: '0600000001' } }),
  ],
  rejection: async () => ['POST', `/orders/${(await orderOnline(owner, [line(product)])).id}/reject`, {}],
};

// Two UTF-16 units, and one character.
const text = (length) => '😀'.repeat(length);
const number = (value) => value;
const listOf = (item) => (length) => Array(length).fill(item);

const LIMITS = [
  ['account', 'displayName', text, 120, 'too_long'],
  ['account', 'password', text, 8, 'too_short'],
  ['account', 'password', text, 200, 'too_long'],
  ['store', 'name', text, 120, 'too_long'],
  ['store', 'address', text, 500, 'too_long'],
  ['product', 'name', text, 120, 'too_long'],
  ['product', 'category', text, 60, 'too_long'],
  ['product', 'description', text, 2_000, 'too_long'],
  ['product', 'price', number, 1, 'too_small'],
  ['product', 'price', number, 100_000_000, 'too_large'],
  ['product', 'stock', number, 0, 'too_small'],
  ['product', 'stock', number, 1_000_000, 'too_large'],
  ['product', 'lowStockThreshold', number, 1_000_000, 'too_large'],
  ['product', 'imageIds', listOf(photo.id), 5, 'too_many'],
  ['product', 'discounts', listOf(discount('percent', 5)), 20, 'too_many'],
  ['product', 'discounts[0].value', number, 1, 'too_small'],
  ['product', 'discounts[0].value', number, 90, 'too_large'],
  ['order', 'items', listOf(line(product)), 200, 'too_many'],
  ['order', 'items[0].qty', number, 1, 'too_small'],
  ['order', 'items[0].qty', number, 10_000, 'too_large'],
  ['order', 'customer.name', text, 120, 'too_long'],
  ['order', 'address', text, 500, 'too_long'],
  ['order', 'notes', text, 500, 'too_long'],
  ['rejection', 'reason', text, 500, 'too_long'],
];

for (const [subject, field, make, limit, code] of LIMITS) {
  test(`${subject} ${field}: ${limit} is taken, and one step further is ${code}`, async () => {
    const [method, path, body] = await REQUESTS[subject]();
    const past = ['too_small', 'too_short'].includes(code) ? limit - 1 : limit + 1;
    assertRefused(await owner.send(method, path, set(body, field, make(past))), 422, 'invalid', [
      { field, code, limit },
    ]);
    await owner.must(method, path, set(body, field, make(limit)));
  });
}

test('a JSON body has at most 256 KB', async () => {
  const padded = (size) => '{"name":"Thé","price":1,"stock":1}'.padEnd(size - 1);
  await owner.post('/products', padded(256 * 1024));
  assertRefused(await owner.send('POST', '/products', padded(256 * 1024 + 1)), 413, 'too_large');
});

function assertLimited(reply, mostSeconds) {
  assertRefused(reply, 429, 'rate_limited');
  const seconds = Number(reply.headers.get('retry-after'));
  assert.ok(seconds >= 1 && seconds <= mostSeconds, `Retry-After: ${seconds}`);
}
const from = (address) => ({ 'x-forwarded-for': address });
const statuses = async (count, request) =>
  (await Promise.all(Array.from({ length: count }, request))).map(({ status }) => status).sort();

test("RATE_LIMIT counts one user's requests, over all their sessions", async () => {
  const limited = await storage.serve({ RATE_LIMIT: '5' });
  const [user, other] = [await signUp(limited.url), await signUp(limited.url)];
  assert.deepEqual(await statuses(5, () => user.send('GET', '/profile')), Array(5).fill(200));
  assertLimited(await (await user.signInAgain()).send('GET', '/profile'), 60);
  await other.get('/profile');
  await user.get('/health');
});

test('one address has 60 sign-ups and sign-ins a minute, and only a trusted proxy can name it', async () => {
  for (const [TRUST_PROXY, otherAddressGets] of [
    ['127.0.0.1', 422],
    ['', 429],
  ]) {
    const guest = new Client((await storage.serve({ RATE_LIMIT: '6000', TRUST_PROXY })).url);
    const enter = (path, address) => guest.send('POST', `/auth/${path}`, {}, from(address));
    assert.deepEqual(
      await statuses(60, (_, index) => enter(index % 2 ? 'sign-up' : 'sign-in', '192.0.2.1')),
      Array(60).fill(422),
    );
    assertLimited(await enter('sign-in', '192.0.2.1'), 60);
    assert.equal((await enter('sign-up', '192.0.2.2')).status, otherAddressGets);
  }
});

test('ten wrong passwords lock one email out from one address, for 15 minutes', async (t) => {
  const guest = new Client((await storage.serve({ RATE_LIMIT: '6000', TRUST_PROXY: '127.0.0.0/8' })).url);
  const signIn = (email, password, address = '192.0.2.1') =>
    guest.send('POST', '/auth/sign-in', { email, password }, from(address));

  for (let count = 0; count < 11; count += 1) assert.equal((await signIn(owner.email, PASSWORD)).status, 200);
  assert.deepEqual(await statuses(12, () => signIn(owner.email.toUpperCase(), 'wrong')), [
    ...Array(10).fill(401),
    429,
    429,
  ]);
  assertLimited(await signIn(owner.email, PASSWORD), 900);
  assert.equal((await signIn(owner.email, PASSWORD, '192.0.2.2')).status, 200);
  assert.equal((await signIn(newEmail(), 'wrong')).status, 401);

  const later = Date.now() + 15 * 60_000;
  t.mock.method(Date, 'now', () => later);
  assert.equal((await signIn(owner.email, PASSWORD)).status, 200);
});

test('right passwords sent at once are all let in', async () => {
  const guest = new Client((await storage.serve({ RATE_LIMIT: '6000' })).url);
  const signIn = () => guest.send('POST', '/auth/sign-in', { email: owner.email, password: PASSWORD });
  assert.deepEqual(await statuses(20, signIn), Array(20).fill(200));
});

test('RATE_LIMIT=0 turns the sign-in limits off too', async () => {
  const guess = () => backend.anyone.send('POST', '/auth/sign-in', { email: owner.email, password: 'wrong' });
  assert.deepEqual(await statuses(61, guess), Array(61).fill(401));
});
