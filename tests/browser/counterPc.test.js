import assert from 'node:assert/strict';
import { test } from 'node:test';
import { line } from '../support/client.js';
import { SHOP_NETWORK_NAME } from '../support/browser/device.js';
import { photoFile, setUpShops } from '../support/browser/shop.js';

const { shared, newShop } = setUpShops();

test("the app works over plain HTTP on a shop's own network", async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({
    url: shared.server.url.replace('127.0.0.1', SHOP_NETWORK_NAME),
    path: '/product',
    serviceWorkers: 'allow',
  });
  assert.equal(await app.page.evaluate(() => window.isSecureContext), false);
  await app.fill({ Name: 'Amlou', Price: '45', Stock: '2' });
  await app.pickFiles('Gallery', [await photoFile('brown')]);
  await app.see('1/5');
  await app.tap('Save');
  await app.see('Product saved');

  const [amlou] = await owner.all('/products');
  assert.equal(amlou.images.length, 1);
  owner.writeOrder([line(amlou)]);
  await app.see('New order #1');
});

test('a long list draws only the rows in view, and keeps its place behind an order', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct({ stock: 500 });
  for (let count = 0; count < 110; count += 1) await owner.sell([line(tea)]);
  const app = await start({ path: '/orders?status=all' });
  await app.see('#110');
  const pagesAsked = [];
  app.page.on('request', (request) => request.url().includes('cursor=') && pagesAsked.push(request.url()));
  assert.ok((await app.text(/^#\d+$/).count()) < 30);

  await app.page.mouse.move(180, 400);
  await app.page.mouse.wheel(0, 1000);
  await app.page.waitForTimeout(500);
  await app.text('#92').scrollIntoViewIfNeeded();
  const { y } = await app.text('#92').boundingBox();
  await app.text('#92').click();
  await app.tap('Start preparing');
  await app.button('Mark ready').waitFor();
  await app.tap('Back');
  await app.button(/^#92 .*Preparing/).waitFor();
  assert.equal((await app.text('#92').boundingBox()).y, y);
  assert.deepEqual(pagesAsked, []);
});

test('Space turns a switch and chooses an option, as it presses a button', async (t) => {
  const app = await (await newShop(t)).start({ path: '/product' });
  const active = app.page.getByRole('switch', { name: 'Active' });
  await active.press('Space');
  assert.equal(await active.isChecked(), false);

  await app.tap('Add a discount');
  const fixed = app.page.getByRole('radio').last();
  await app.page.waitForTimeout(600);
  await fixed.press('Space');
  assert.equal(await fixed.isChecked(), true);
});
