import axios from 'axios';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, eventually, signInElsewhere } from '../support/app/owner.js';
import { setUpShops } from '../support/browser/shop.js';

const { shared, open, newShop } = setUpShops();

const asDevice = ({ token }) => ({ headers: { authorization: `Bearer ${token}` }, validateStatus: null });

test('a new owner signs up, adds a product, and takes an order from arrival to hand over', async (t) => {
  const app = await open(t, { locale: 'fr' });
  await app.tap('Créer un compte');
  await app.fill({ 'Votre nom': 'Gérant', 'E-mail': ' Shop@Example.com', 'Mot de passe': PASSWORD });
  await app.tap('Créer mon compte');
  await app.fill({ 'Nom de la boutique': 'Hanout', Téléphone: '٠٦ ٠٠ ٠٠ ٠٠ ٠٩', Adresse: 'Fès' });
  await app.field('Type de commerce').selectOption('Épicerie');
  await app.tap('Ouvrir ma boutique');
  await app.tab('Produits');
  await app.see('Aucun produit pour l’instant');
  await app.tap('Ajouter un produit');
  await app.fill({ Nom: 'Thé vert', Prix: '12,50 DH', Stock: '10' });
  await app.tap('Enregistrer');
  await app.see('Stock : 10');

  const owner = await signInElsewhere(shared.server, 'shop@example.com');
  const [tea] = await owner.list('/products');
  owner.writeOrder([[tea, 2]]);
  await app.tap(/Nouvelle commande n°\s1/);
  for (const step of ['Accepter', 'Préparer', 'Marquer prête']) await app.tap(step);
  await app.button('Marquer prête').waitFor({ state: 'hidden' });
  await app.tap('Remettre au client');
  await app.page.getByRole('dialog').getByText('25,00 DH').waitFor();
  await app.tap('Confirmer');
  await app.see('Livrée');

  assert.deepEqual([owner.profile.locale, (await owner.api('GET', '/store')).phone], ['fr', '+212600000009']);
  assert.deepEqual([(await owner.list('/orders'))[0].status, await owner.stockOf(tea)], ['delivered', 8]);
});

test("a refusal is told in the owner's language, at its field", async (t) => {
  const { owner } = await newShop(t);
  const app = await open(t, { locale: 'ar' });
  await app.fill({ 'البريد الإلكتروني': owner.email, 'كلمة السر': 'not the password' });
  await app.tap('تسجيل الدخول');
  await app.see('البريد الإلكتروني أو كلمة السر غير صحيحة.');

  await app.tap('إنشاء حساب');
  await app.fill({ اسمك: 'تاجر', 'البريد الإلكتروني': owner.email, 'كلمة السر': PASSWORD });
  await app.tap('أنشئ حسابي');
  await app.see(/يوجد حساب بهذا البريد/);
  assert.equal(await app.field('البريد الإلكتروني').getAttribute('aria-invalid'), 'true');
  assert.equal(await app.page.locator('html').getAttribute('dir'), 'rtl');
});

test('a device in another language gets French', async (t) => {
  const app = await open(t, { locale: 'es-ES' });
  await app.button('Se connecter').waitFor();
});

test('a language chosen offline lasts, and reaches the server later', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more' });
  await app.see('Edit details');
  await app.context.setOffline(true);
  await app.choose('العربية');
  await app.see('متجري');
  await app.context.setOffline(false);
  await eventually(async () => assert.equal((await owner.api('GET', '/profile')).locale, 'ar'));
  await app.page.reload();
  await app.see('متجري');
});

test("the store's details are changed from More", async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more' });
  await app.tap('Edit details');
  await app.fill({ 'Store name': 'Dar Atay', Phone: '0600' });
  await app.tap('Save');
  await app.see(/^Enter a full phone number/);
  await app.fill({ Phone: '00212 600000002' });
  await app.tap('Save');
  await app.see('Store details saved');
  await app.see('Dar Atay');
  assert.equal((await owner.api('GET', '/store')).phone, '+212600000002');
});

test('a session that the server ends signs the app out', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start();
  await app.see('No orders yet');
  await axios.post(`${shared.server.url}/api/auth/sign-out`, {}, asDevice(owner.account));
  await app.see('Your session has ended. Sign in again.');
});

test('signing out offline leaves nothing on the device, and ends the session later', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.orderOnline([[await owner.addProduct(), 1]]);
  const app = await start({ path: '/more' });
  const stored = () => app.page.evaluate(() => JSON.stringify({ ...localStorage }));
  await eventually(async () => assert.match(await stored(), /Client Essai/));

  await app.context.setOffline(true);
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.button('Sign in').waitFor();
  assert.equal(await stored(), '{}');

  await app.context.setOffline(false);
  await eventually(async () =>
    assert.equal((await axios.get(`${shared.server.url}/api/profile`, asDevice(owner.account))).status, 401),
  );
  assert.equal(await stored(), '{}');

  const next = await newShop(t);
  await app.fill({ Email: next.owner.email, Password: PASSWORD });
  await app.tap('Sign in');
  await app.tab('Orders');
  await app.see('No orders yet');
});
