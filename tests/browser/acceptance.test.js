import assert from 'node:assert/strict';
import { test } from 'node:test';
import { line } from '../support/client.js';
import { photoFile, setUpShops } from '../support/browser/shop.js';
import { untilEqual } from '../support/until.js';

const { shared, newShop } = setUpShops();

test('check 1: an empty store shows "no products yet" with an Add button', async (t) => {
  const app = await (await newShop(t)).start();
  await app.tab('Products');
  await app.see('No products yet');
  await app.tap('Add a product');
  await app.see('New product');
});

test('check 2: a product with two images and stock appears in the list', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/products' });
  await app.see('No products yet');
  await app.tap('Add a product');
  await app.fill({ Name: 'Thé vert', Price: '20.00', Stock: '10' });
  await app.pickFiles('Gallery', [await photoFile('green'), await photoFile('red')]);
  await app.see('2/5');
  await app.tap('Save');

  const row = app.button(/Thé vert.*20\.00\sDH.*Stock: 10/);
  await row.waitFor();
  const [{ images, price }] = await owner.all('/products');
  assert.deepEqual([price, images.length], [2000, 2]);
  const shown = () =>
    row.locator('img').evaluate((image) => image.naturalWidth > 0 && new URL(image.src).pathname);
  await untilEqual(shown, images[0].thumbnailUrl);
});

test('check 3: a running discount of 25% shows a price of 15.00', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.addProduct();
  const app = await start({ path: '/products' });
  await app.tap(/Thé vert/);
  await app.tap('Add a discount');
  await app.fill({ 'Percent off': '25' });
  await app.see('Price with this discount: 15.00 DH');
  await app.tap('Save');

  await app.button(/Thé vert.*15\.00\sDH.*Was 20\.00/).waitFor();
  assert.equal((await owner.all('/products'))[0].effectivePrice, 1500);
});

test('check 4: an order written to the database appears as New, and is pushed', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  await owner.must('PUT', '/device', { token: 'the-owners-phone', platform: 'android' });
  const app = await start();
  await app.see('No orders yet');
  await app.page.evaluate(() => {
    HTMLMediaElement.prototype.play = async function play() {
      window.played = this.src;
    };
  });

  // How fast it comes is the benchmark's to say.
  const orderId = owner.writeOrder([line(tea, 2)]);
  await app.button(/#1.*Client Essai.*40\.00\sDH.*New$/).waitFor();
  await app.see('New order #1');
  await app.page.getByRole('tab', { name: 'Orders 1 new' }).waitFor();
  assert.match(await app.page.evaluate(() => window.played), /new-order.*\.wav$/);
  await untilEqual(
    () => shared.fcm.messages.map(({ token, data }) => [token, data]),
    [['the-owners-phone', { type: 'new_order', orderId }]],
  );
});

test('check 5: Accept is blocked on short stock, and lists the short item', async (t) => {
  const { owner, start } = await newShop(t);
  const [tea, sugar] = [await owner.addProduct(), await owner.addProduct({ name: 'Sucre' })];
  const order = await owner.orderOnline([line(tea, 12), line(sugar)]);
  const app = await start();
  await app.tap(/Client Essai/);
  await app.tap('Accept');

  await app.button('Thé vert Needed: 12 · Left: 10').waitFor();
  assert.equal(await app.button(/Needed/).count(), 1);
  assert.equal((await owner.get(`/orders/${order.id}`)).status, 'new');
  assert.deepEqual([await owner.stockOf(tea), await owner.stockOf(sugar)], [10, 10]);
});

test('check 6: Accept and Cancel move stock, with two movements', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const order = await owner.orderOnline([line(tea, 3)]);
  const app = await start();

  async function seeStockAfter(taps, status, stock) {
    await app.tab('Orders');
    await app.tap(/Client Essai/);
    for (const name of taps) await app.tap(name);
    await app.page.getByRole('heading', { name: 'Order #1' }).waitFor();
    await app.see(status);
    await app.tap('Back');
    await app.tab('Products');
    await app.see(`Stock: ${stock}`);
  }
  await seeStockAfter(['Accept'], 'Accepted', 7);
  await seeStockAfter(['More actions', 'Cancel order', 'Yes, cancel it'], 'Cancelled', 10);

  const movements = await owner.all(`/products/${tea.id}/stock-movements`);
  assert.deepEqual(
    movements.filter(({ orderId }) => orderId === order.id).map(({ reason, delta }) => [reason, delta]),
    [
      ['cancel', 3],
      ['order', -3],
    ],
  );
});

test('check 12: offline, an order opens under the banner with its actions disabled', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.orderOnline([line(await owner.addProduct(), 3)]);
  const app = await start();
  await app.see('Client Essai');

  await app.context.setOffline(true);
  await app.tap(/Client Essai/);
  await app.see(/^Offline/);
  await app.see(/^Last synced \d+ \w+ \d\d:\d\d$/);
  await app.see('3 ×');
  assert.deepEqual(
    [await app.button('Accept').isDisabled(), await app.button('Reject').isDisabled()],
    [true, true],
  );
});
