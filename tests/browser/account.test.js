import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Client, PASSWORD, signInBeside, line } from '../support/client.js';
import { fillStoreSetup } from '../support/browser/jobs/store.js';
import { setUpShops } from '../support/browser/shop.js';
import { startServerProcess } from '../support/serverProcess.js';
import { until, untilEqual } from '../support/until.js';

const { shared, open, newShop } = setUpShops();

const asDevice = ({ account }) => new Client(shared.server.url, account.token);
const localeOf = (owner) => async () => (await owner.get('/profile')).locale;

test('a new owner signs up, adds a product, and takes an order from arrival to hand over', async (t) => {
  const app = await open(t, { locale: 'fr' });
  await app.tap('Créer un compte');
  await app.fill({ 'Votre nom': 'Gérant', 'E-mail': ' Shop@Example.com', 'Mot de passe': PASSWORD });
  await app.tap('Créer mon compte');
  await fillStoreSetup(app, { locale: 'fr', phone: '٠٦ ٠٠ ٠٠ ٠٠ ٠٩' });
  await app.tap('Ouvrir ma boutique');
  await app.tab('Produits');
  await app.see('Aucun produit pour l’instant');
  await app.tap('Ajouter un produit');
  await app.fill({ Nom: 'Thé vert', Prix: '12,50 DH', Stock: '10' });
  await app.tap('Enregistrer');
  await app.see('Stock : 10');

  const owner = await signInBeside(shared.server, 'shop@example.com');
  const [tea] = await owner.all('/products');
  owner.writeOrder([line(tea, 2)]);
  await app.tap(/Nouvelle commande n°\s1/);
  for (const step of ['Accepter', 'Préparer', 'Marquer prête']) await app.tap(step);
  await app.button('Marquer prête').waitFor({ state: 'hidden' });
  await app.tap('Remettre au client');
  await app.page.getByRole('dialog').getByText('25,00 DH').waitFor();
  await app.tap('Confirmer');
  await app.see('Livrée');

  assert.deepEqual([owner.profile.locale, (await owner.get('/store')).phone], ['fr', '+212600000009']);
  assert.deepEqual([(await owner.all('/orders'))[0].status, await owner.stockOf(tea)], ['delivered', 8]);
});

test("a refusal is told in the owner's language, at its field", async (t) => {
  const { owner } = await newShop(t);
  const app = await open(t, { locale: 'ar' });
  await app.fill({ 'البريد الإلكتروني': 'someone@example.com', 'كلمة السر': 'not the password' });
  await app.tap('تسجيل الدخول');
  await app.see('البريد الإلكتروني أو كلمة السر غير صحيحة.');

  await app.tap('إنشاء حساب');
  await app.fill({ اسمك: 'تاجر', 'البريد الإلكتروني': owner.email, 'كلمة السر': PASSWORD });
  await app.tap('أنشئ حسابي');
  await app.see(/يوجد حساب بهذا البريد/);
  assert.equal(await app.text(/يوجد حساب بهذا البريد/).count(), 1);
  assert.equal(await app.field('البريد الإلكتروني').getAttribute('aria-invalid'), 'true');
  assert.equal(await app.page.locator('html').getAttribute('dir'), 'rtl');

  await app.tap('الدخول بهذا البريد');
  await app.see('مرحبًا بك');
  await untilEqual(() => app.field('البريد الإلكتروني').inputValue(), owner.email);
  await untilEqual(() => new URL(app.page.url()).search, '');
});

test('a device in another language gets French', async (t) => {
  const app = await open(t, { locale: 'es-ES' });
  await app.button('Se connecter').waitFor();
});

test('a language chosen offline lasts, and reaches the server later', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more' });
  await app.see('Settings');
  await app.context.setOffline(true);
  await app.tap(/^Language/);
  await app.choose('العربية');
  await app.see('الإعدادات');
  await app.context.setOffline(false);
  await untilEqual(localeOf(owner), 'ar');
  await app.page.reload();
  await app.see('الإعدادات');
});

test('a session that the server ends signs the app out', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start();
  await app.see('No orders yet');
  await asDevice(owner).post('/auth/sign-out');
  await app.see('Your session has ended. Sign in again.');
});

test('signing out offline leaves nothing of the store, and ends the session at a later start', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.orderOnline([line(await owner.addProduct())]);
  const app = await start({ path: '/more' });
  await until(async () => (await app.stored()).includes('Client Essai'));

  await app.cut();
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.button('Sign in').waitFor();
  await untilEqual(app.stored, JSON.stringify({ 'device.endingSessions': owner.account.token }));
  await app.page.reload();
  await app.button('Sign in').waitFor();

  await app.mend();
  await untilEqual(async () => (await asDevice(owner).send('GET', '/profile')).status, 401);
  await untilEqual(app.stored, '{}');

  const next = await newShop(t);
  await app.fill({ Email: next.owner.email, Password: PASSWORD });
  await app.tap('Sign in');
  await app.tab('Orders');
  await app.see('No orders yet');
});

test('the account takes the language chosen on Sign in, also at a later sign-in', async (t) => {
  const [first, second] = [(await newShop(t)).owner, (await newShop(t)).owner];
  const app = await open(t);
  await app.choose('العربية');
  for (const owner of [first, second]) {
    await app.fill({ 'البريد الإلكتروني': owner.email, 'كلمة السر': PASSWORD });
    await app.tap('تسجيل الدخول');
    await untilEqual(localeOf(owner), 'ar');
    await app.tab('المزيد');
    await app.tap('تسجيل الخروج');
    await app.page.getByRole('dialog').getByRole('button', { name: 'تسجيل الخروج' }).click();
  }
});

test('a browser left in its own language does not change that of the pushes', async (t) => {
  const { owner, start } = await newShop(t, { locale: 'ar' });
  const tea = await owner.addProduct();
  const app = await start({ locale: 'fr' });
  await app.see('Aucune commande pour l’instant');
  owner.writeOrder([line(tea)]);
  await app.see('Client Essai');
  assert.equal(await localeOf(owner)(), 'ar');
});

test('a locked-out owner is told how long the lock lasts', async (t) => {
  const server = await startServerProcess({ env: { RATE_LIMIT: '' } });
  t.after(() => server.stop());
  const guess = { email: 'shop@example.com', password: 'a wrong guess' };
  for (let count = 0; count < 10; count += 1)
    await new Client(server.url).send('POST', '/auth/sign-in', guess);

  const app = await open(t, { url: server.url });
  await app.fill({ Email: guess.email, Password: guess.password });
  await app.tap('Sign in');
  await app.see('Too many attempts. Try again in 15 minutes.');
});
