import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventually } from '../support/app/owner.js';
import { setUpShops } from '../support/browser/shop.js';

const { newShop } = setUpShops();

test('the last lists and their orders open after a restart with no connection', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.addProduct({ name: 'Crème' });
  await owner.orderOnline([[await owner.addProduct(), 3]]);
  const app = await start({ serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  await eventually(async () =>
    assert.match(await app.page.evaluate(() => JSON.stringify({ ...localStorage })), /Client Essai.*Crème/),
  );

  await app.context.setOffline(true);
  await app.page.reload();
  await app.see(/^Last synced/);
  assert.ok(await app.button('New order').isDisabled());
  await app.choose('New');
  await app.tap(/Client Essai/);
  await app.see('3 × 20.00 DH');
  await app.tap('Back');
  await app.tab('Products');
  await app.fill({ 'Search products': 'creme' });
  await app.lose('Thé vert');
  await app.tap(/Crème/);
  for (const name of ['Save', 'Delete product', 'Gallery'])
    assert.ok(await app.button(name).isDisabled(), name);
});

test('the app recovers by itself, and orders that came meanwhile appear once each', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const app = await start({ path: '/product' });
  await app.fill({ Name: 'Amlou', Price: '45', Stock: '2' });
  await app.context.setOffline(true);
  await app.see(/^Offline/);
  await owner.orderOnline([[tea, 1]]);
  await owner.orderOnline([[tea, 2]]);

  await app.context.setOffline(false);
  await app.lose(/^Offline/);
  await app.see('New order #2');
  assert.equal((await owner.list('/products')).length, 1, 'nothing was queued');
  await app.tap('Save');
  await app.page.getByRole('tab', { name: 'Orders 2 new' }).waitFor();
  await eventually(async () =>
    assert.deepEqual((await app.text(/^#\d+$/).allTextContents()).sort(), ['#1', '#2']),
  );
  assert.equal((await owner.list('/products'))[0].name, 'Amlou');
});

test("a timeout, or a proxy's error page, turns offline mode on until the server answers", async (t) => {
  const { owner, start } = await newShop(t);
  const { id } = await owner.orderOnline([[await owner.addProduct(), 1]]);
  const app = await start({ path: `/orders/${id}` });
  await app.see('Client Essai');

  await app.page.route('**/api/**', () => {});
  await app.tap('Accept');
  await app.see(/^Offline/);
  await app.page.route('**/api/**', (route) => route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }));
  await app.page.waitForResponse((response) => response.status() === 502);
  assert.ok(await app.button('Accept').isDisabled());

  await app.page.route('**/api/**', (route) => route.continue());
  await app.tap('Accept');
  await app.button('Hand over').waitFor();
});

test('where a network allows no socket, new orders still arrive', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const app = await start();
  await app.page.routeWebSocket('**/api/events', (socket) => socket.close());
  await app.page.reload();
  await app.see('No orders yet');
  owner.writeOrder([[tea, 1]]);
  await app.button(/^#1 Client Essai/).waitFor();
  assert.equal(await app.text(/^Offline/).count(), 0);
});

test('the offline copy of very large orders is cut to fit, and the list says that there is more', async (t) => {
  const { owner, start } = await newShop(t);
  const { id: productId } = await owner.addProduct({ name: 'ز'.repeat(120), stock: 1_000_000 });
  const items = Array(200).fill({ productId, qty: 1 });
  for (let count = 0; count < 20; count += 1) await owner.sell({}, 1, { items });
  const app = await start();
  const copy = await eventually(async () => {
    const saved = await app.page.evaluate(() => localStorage['account.offlineCopy.1']);
    assert.match(saved, /"number":20/);
    return saved;
  });
  assert.ok(copy.length < 610_000);

  await app.page.route('**/api/**', (route) => route.abort());
  await app.page.reload();
  await app.see('#20');
  await app.see('The rest will load when the connection is back.');
});
