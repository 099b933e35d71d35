import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CUSTOMER } from '../support/app/owner.js';
import { setUpShops } from '../support/browser/shop.js';

const { newShop } = setUpShops();

async function startSale(t) {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const app = await start();
  const writes = [];
  app.page.on(
    'request',
    (request) => request.method() !== 'GET' && writes.push(new URL(request.url()).pathname),
  );
  await app.tap('New order');
  await app.tap(/^Thé vert/);
  return { owner, tea, app, writes };
}

test('a walk-in sale takes four taps and one write', async (t) => {
  const { owner, tea, app, writes } = await startSale(t);
  await app.tap('Save and hand over');
  await app.page.getByRole('dialog').getByText('20.00 DH').waitFor();
  await app.tap('Confirm');

  await app.button(/^#1 Walk-in customer 20\.00\sDH.*Delivered$/).waitFor();
  const [{ fulfilment, paymentMethod, customer }] = await owner.list('/orders');
  assert.deepEqual(
    [fulfilment, paymentMethod, customer, await owner.stockOf(tea)],
    ['pickup', 'cash', null, 9],
  );
  assert.deepEqual(writes, ['/api/orders']);
});

test('a delivery asks for its customer and address, and a known phone is the known customer', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await owner.sell(tea, 1, { customer: CUSTOMER });
  await app.fill({ 'Quantity of Thé vert': '٣' });
  await app.see('60.00 DH');
  await app.tab(/Basket/);
  await app.choose('Delivery');
  await app.choose('Card');
  await app.tap('Save');
  await app.see('Choose a customer, or add a new one.');

  await app.choose('New');
  await app.fill({
    'Customer’s name': 'Another name',
    'Customer’s phone': '06 00 00 00 01',
    'Delivery address': 'Rue 3',
  });
  await app.tap('Save');
  await app.button(/^#2 Client Essai 60\.00\sDH.*Accepted$/).waitFor();
  const [{ address, paymentMethod }] = await owner.list('/orders');
  assert.deepEqual(
    [address, paymentMethod, (await owner.list('/customers')).length],
    ['Rue 3', 'card_on_delivery', 1],
  );
});

test('an existing customer is found by phone', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await owner.sell(tea, 1, { customer: CUSTOMER });
  await owner.sell(tea, 1, { customer: { name: 'Autre Client', phone: '0611111111' } });
  await app.tab(/Basket/);
  await app.choose('Existing');
  await app.see('Autre Client');
  await app.fill({ 'Name or phone': '06 00 00' });
  await app.lose('Autre Client');
  await app.tap(/^Client Essai/);
  await app.tap('Save');
  await app.button(/^#3 Client Essai/).waitFor();
});

test('the total stored is the total shown, when a price changes meanwhile', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await app.tab(/Basket/);
  await owner.api('PATCH', `/products/${tea.id}`, { price: 2500 });
  const sent = app.page.waitForRequest((request) => request.method() === 'POST');
  await app.tap('Save');
  assert.equal((await sent).postDataJSON().expectedTotal, 2000);
  await app.see(/^Prices have changed: the total is now 25\.00/);
  assert.deepEqual(await owner.list('/orders'), []);
  await app.lose('20.00 DH');
  await app.tap('Save');
  await app.see('Order #1 saved: 25.00 DH');
});

test('a product deleted meanwhile is pointed out in the basket', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await app.tab(/Basket/);
  await owner.api('DELETE', `/products/${tea.id}`);
  await app.tap('Save');
  await app.see(/Remove it from the basket/);
});

test('a double tap makes one order', async (t) => {
  const { owner, app } = await startSale(t);
  await app.button('Save').evaluate((button) => [button.click(), button.click()]);
  await app.see('Order #1 saved: 20.00 DH');
  assert.equal((await owner.list('/orders')).length, 1);
});

test('a retry after a lost reply makes one order', async (t) => {
  const { owner, tea, app, writes } = await startSale(t);
  await app.loseReply('POST', '/orders');
  await app.tap('Save');
  await app.see(/^The server cannot be reached/);
  await app.tap('Save');
  await app.see('Order #1 saved: 20.00 DH');
  assert.deepEqual(
    [writes.length, (await owner.list('/orders')).length, await owner.stockOf(tea)],
    [2, 1, 9],
  );
});

test('a form changed after a lost reply says that it was saved, and opens what was saved', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await app.loseReply('POST', '/orders');
  await app.tap('Save');
  await app.see(/^The server cannot be reached/);
  await app.tap('One more of Thé vert');
  await app.tap('Save');
  await app.tap('See what was saved');
  await app.see('Order #1');
  await app.see('1 × 20.00 DH');
  assert.deepEqual([(await owner.list('/orders')).length, await owner.stockOf(tea)], [1, 9]);
});

test('a sale past the stock lists the short item, until the quantity is put right', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await app.fill({ 'Quantity of Thé vert': '11' });
  await app.tap('Save');
  await app.see('Needed: 11 · Left: 10');
  await app.tap('One less of Thé vert');
  await app.lose('Needed: 11 · Left: 10');
  await app.tap('Save');
  await app.see('Order #1 saved: 200.00 DH');
  assert.equal(await owner.stockOf(tea), 0);
});
