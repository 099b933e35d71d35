import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CUSTOMER, line } from '../support/client.js';
import { setUpShops } from '../support/browser/shop.js';

const { newShop } = setUpShops();

async function startSale(t, options) {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const app = await start(options);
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
  const [{ fulfilment, paymentMethod, customer }] = await owner.all('/orders');
  assert.deepEqual(
    [fulfilment, paymentMethod, customer, await owner.stockOf(tea)],
    ['pickup', 'cash', null, 9],
  );
  assert.deepEqual(writes, ['/api/orders']);
});

test('a delivery asks for its customer and address, and a known phone is the known customer', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await owner.sell([line(tea)], { customer: CUSTOMER });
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
  await app.see(/^This number belongs to Client Essai/);
  await app.tap('Save');
  await app.tap('Correct the number');
  assert.equal((await owner.all('/orders')).length, 1);
  await app.tap('Save');
  await app.tap('Save under that name');
  await app.button(/^#2 Client Essai 60\.00\sDH.*Accepted$/).waitFor();
  const [{ address, paymentMethod }] = await owner.all('/orders');
  assert.deepEqual(
    [address, paymentMethod, (await owner.all('/customers')).length],
    ['Rue 3', 'card_on_delivery', 1],
  );
});

test('an existing customer is found by phone', async (t) => {
  const { owner, tea, app } = await startSale(t);
  await owner.sell([line(tea)], { customer: CUSTOMER });
  await owner.sell([line(tea)], { customer: { name: 'Autre Client', phone: '0611111111' } });
  await app.tab(/Basket/);
  await app.choose('Existing');
  await app.see('Autre Client');
  await app.fill({ 'Name or phone': '06 00 00' });
  await app.lose('Autre Client');
  await app.tap(/^Client Essai/);
  await app.tap('Save');
  await app.button(/^#3 Client Essai/).waitFor();
});

test('the total stored is the total shown, when a price changes unheard', async (t) => {
  const { owner, tea, app } = await startSale(t, { deaf: true });
  await app.tab(/Basket/);
  await owner.patch(`/products/${tea.id}`, { price: 2500 });
  const sent = app.page.waitForRequest((request) => request.method() === 'POST');
  await app.tap('Save');
  assert.equal((await sent).postDataJSON().expectedTotal, 2000);
  await app.see(/^Prices have changed: the total is now 25\.00/);
  assert.deepEqual(await owner.all('/orders'), []);
  await app.lose('20.00 DH');
  await app.tap('Save');
  await app.see('Order #1 saved: 25.00 DH');
});

test('a product deleted unheard is pointed out in the basket', async (t) => {
  const { owner, tea, app } = await startSale(t, { deaf: true });
  await app.tab(/Basket/);
  await owner.must('DELETE', `/products/${tea.id}`);
  await app.tap('Save');
  await app.see(/Remove it from the basket/);
});

test('a sale that arrives after it was changed and saved again is the only one, and is opened', async (t) => {
  const { owner, tea, app } = await startSale(t);
  const dropped = await app.dropNext('POST /orders', () => app.tap('Save'));
  await app.see(/^Not saved/);
  await app.tap('One more of Thé vert');
  // It lands between the app's last look and the second attempt.
  await app.page.route('**/api/requests/*', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await dropped.deliver();
  await app.tap('Save');

  await app.see(/^An earlier attempt was saved after all/);
  await app.see('1 × 20.00 DH');
  assert.deepEqual([(await owner.all('/orders')).length, await owner.stockOf(tea)], [1, 9]);
});

test('a changed sale whose reply is lost, after one that never arrived, is told as saved', async (t) => {
  const { owner, app } = await startSale(t);
  await app.dropNext('POST /orders', () => app.tap('Save'));
  await app.see(/^Not saved/);
  await app.tap('One more of Thé vert');
  const request = await app.holdNext('POST /orders', () => app.tap('Save'));
  await request.loseReply();
  await app.see('Order #1 saved: 40.00 DH');
  assert.equal((await owner.all('/orders')).length, 1);
});

test('a missing customer is brought into view, below a long basket', async (t) => {
  const { owner, app } = await startSale(t);
  for (const name of ['Amlou', 'Beurre']) {
    await owner.addProduct({ name });
    await app.tap(new RegExp(`^${name}`));
  }
  await app.tab(/Basket/);
  await app.choose('Delivery');
  await app.fill({ 'Delivery address': 'Rue 3' });
  await app.tab('Products');
  await app.tap('Save');
  await app.seeInView('Choose a customer, or add a new one.');
});

test('a note keeps its lines', async (t) => {
  const { owner, app } = await startSale(t);
  await app.tab(/Basket/);
  await app.field('Notes').pressSequentially('Sonner\nPorte 4');
  await app.tap('Save');
  await app.see(/^Order #1 saved/);
  assert.equal((await owner.all('/orders'))[0].notes, 'Sonner\nPorte 4');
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
