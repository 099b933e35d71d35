import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, STORE, newEmail, openStore, signUp } from '../../support/client.js';
import { fillStoreSetup } from '../../support/browser/jobs/store.js';
import { setUpShops } from '../../support/browser/shop.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { until } from '../../support/until.js';

const { shared, open, newShop } = setUpShops();

const CODE = 'Invite code';
const PHONE = 'Your phone';
const ROLE_CHOICE = 'How will you use the app?';
const BAD_CODE = /^This code is wrong or has ended/;

async function newcomer(t, { url = shared.server.url, ...options } = {}) {
  const user = await signUp(url);
  const account = { token: user.token, profile: await user.get('/profile') };
  return { user, app: await open(t, { url, account, ...options }) };
}

async function join(app, code) {
  await app.fill({ [CODE]: code, [PHONE]: '06 11 22 33 44' });
  await app.tap('Join the store');
}

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('a newcomer changes their mind with nothing lost, and joins with the code as they type it', async (t) => {
  const { owner } = await newShop(t);
  const ended = await owner.post('/invite');
  const { code } = await owner.post('/invite');
  const app = await open(t, { path: '/sign-up' });
  await app.fill({ 'Your name': 'Youssef', Email: newEmail(), Password: PASSWORD });
  await app.tap('Create my account');

  await app.tap(/^Owner/);
  await app.fill({ 'Store name': 'Hanout' });
  await app.tap('Back');
  await app.tap(/^Courier/);
  await app.tap('Join the store');
  await app.see('This is required.');
  await join(app, ended.code);
  await app.see(BAD_CODE);
  assert.equal(await app.field(CODE).getAttribute('aria-invalid'), 'true');

  await until(() => app.page.url().endsWith('/join'));
  await app.page.goBack();
  await app.tap(/^Owner/);
  assert.equal(await app.field('Store name').inputValue(), 'Hanout');
  await app.tap('Back');
  await app.tap(/^Courier/);
  assert.equal(await app.field(PHONE).inputValue(), '06 11 22 33 44');

  await app.fill({ [CODE]: inArabicDigits(` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase()) });
  await app.tap('Join the store');
  await app.see('Nothing to deliver');
  const [{ displayName, phone, active }] = await owner.all('/couriers');
  assert.deepEqual([displayName, phone, active], ['Youssef', '+212611223344', true]);
  await app.page.reload();
  await app.see('Nothing to deliver');
});

test('the choice of role can be signed out of', async (t) => {
  const { app, user } = await newcomer(t);
  await app.see(user.email);
  await app.tap('Sign out');
  await app.button('Sign in').waitFor();
});

test('a role taken on another device leads in, whichever was being chosen here', async (t) => {
  const { owner } = await newShop(t);

  const joining = await newcomer(t, { path: '/join' });
  await joining.app.field(CODE).waitFor();
  await joining.app.page.waitForLoadState('networkidle');
  await joining.user.post('/store', STORE);
  await join(joining.app, (await owner.post('/invite')).code);
  await joining.app.see(/^This account has opened a store/);
  await joining.app.tab('Products');

  const opening = await newcomer(t);
  await fillStoreSetup(opening.app);
  await opening.user.join(owner);
  await opening.app.tap('Open my store');
  await opening.app.see('Nothing to deliver');

  const choosing = await newcomer(t);
  await choosing.app.see(ROLE_CHOICE);
  await choosing.user.join(owner);
  await choosing.app.page.reload();
  await choosing.app.see('Nothing to deliver');
});

test('a join that is saved after its form was left leads in', async (t) => {
  const { code } = await (await newShop(t)).owner.post('/invite');
  const { app } = await newcomer(t, { path: '/join' });
  const slow = await app.holdNext('POST /courier/join', () => join(app, code));
  await app.tap('Back');
  await app.see(ROLE_CHOICE);
  await slow.pass();
  await app.see('Nothing to deliver');
});

test('a code does not undo a deactivation, and a pasted message joins another store', async (t) => {
  const [{ owner }, { owner: other }] = [await newShop(t), await newShop(t)];
  await other.patch('/store', { name: 'Snack Atlas' });
  const courier = await owner.hireCourier();
  await owner.patch(`/couriers/${courier.id}`, { active: false });
  const app = await open(t, { account: courier.account });
  await app.see('You are not active in any store');
  await app.tap('Join another store');

  await app.fill({ [CODE]: (await owner.get('/invite')).code });
  await app.tap('Join the store');
  await app.see(/^Épicerie has deactivated you/);
  await app.fill({ [CODE]: `Salam, voici le code : ${(await other.post('/invite')).code}. À demain !` });
  await app.tap('Join the store');
  await app.see('You deliver for Snack Atlas');
  await app.see('Nothing to deliver');
});

test('too many wrong codes say how long to wait, and keep what was typed', async (t) => {
  const server = await startServerProcess({ env: { RATE_LIMIT: '' } });
  t.after(() => server.stop());
  const { code } = await (await openStore(server.url)).post('/invite');
  const { app, user } = await newcomer(t, { url: server.url, path: '/join' });
  const wrong = { code: 'OOOOOO', phone: '0611223344' };
  await until(async () => (await user.send('POST', '/courier/join', wrong)).status === 429);

  await join(app, code);
  await app.see(/^Too many attempts\. Try again in \d+ minutes\.$/);
  assert.equal(await app.field(CODE).inputValue(), code);
});
