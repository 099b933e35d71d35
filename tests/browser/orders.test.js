import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runningNow } from '../support/app/owner.js';
import { setUpShops } from '../support/browser/shop.js';

const { newShop } = setUpShops();

test('an order shows its lines, discount, address and notes as plain text', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct({
    name: '<b>Thé</b> {{number}}',
    price: 1999,
    discounts: [runningNow('percent', 25)],
  });
  const { id } = await owner.orderOnline([[tea, 3]], { notes: 'Sonner <i>deux</i> fois' });
  const app = await start({ path: `/orders/${id}` });
  for (const text of [
    '<b>Thé</b> {{number}}',
    '3 × 19.99 DH',
    '59.97 DH',
    '-15.00 DH',
    '44.97 DH',
    'Rue 2, Casablanca',
    'Sonner <i>deux</i> fois',
  ]) {
    await app.see(text);
  }
  await app.button(/^Call \+212\s6\s00\s00\s00\s01$/).waitFor();
});

test('a rejection needs a reason, and leaves no action', async (t) => {
  const { owner, start } = await newShop(t);
  const { id } = await owner.orderOnline([[await owner.addProduct(), 1]]);
  const app = await start({ path: `/orders/${id}` });
  await app.tap('Reject');
  await app.tap('Reject the order');
  await app.see('This is required.');
  await app.choose('Store closed');
  await app.tap('Reject the order');
  await app.see('Rejected');
  assert.equal((await owner.api('GET', `/orders/${id}`)).rejectReason, 'Store closed');
  assert.equal(await app.button(/Accept|Hand over|Cancel/).count(), 0);
});

test('a short item leads to its stock, and then the order can be accepted', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const { id } = await owner.orderOnline([[tea, 12]]);
  const app = await start({ path: `/orders/${id}` });
  await app.tap('Accept');
  await app.tap(/Needed: 12/);
  await app.fill({ Quantity: '٥' });
  await app.tap('Save');
  await app.see('Stock is now 15');
  await app.tap('Back');
  await app.tap('Accept');
  await app.button('Hand over').waitFor();
  assert.equal(await owner.stockOf(tea), 3);
});

test('a change made elsewhere moves the order between filters, and the badge follows', async (t) => {
  const { owner, start } = await newShop(t);
  const { id } = await owner.orderOnline([[await owner.addProduct(), 1]]);
  const app = await start();
  await app.choose('New');
  await app.see('Client Essai');
  await app.page.getByRole('tab', { name: 'Orders 1 new' }).waitFor();

  await owner.api('POST', `/orders/${id}/accept`);
  await app.see('No order has this status');
  await app.page.getByRole('tab', { name: 'Orders', exact: true }).waitFor();
  await app.choose('Accepted');
  await app.see('Client Essai');
});

test('an order that arrives while the list is on its way is not lost under it', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct();
  const app = await start();
  await app.see('No orders yet');
  await app.page.route(
    '**/api/orders?status=new',
    async (route) => {
      const stale = await route.fetch();
      owner.writeOrder([[tea, 1]]);
      await app.see('New order #1');
      await route.fulfill({ response: stale });
    },
    { times: 1 },
  );

  const answered = app.page.waitForResponse('**/api/orders?status=new');
  await app.choose('New');
  await answered;
  await app.page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await app.button(/^#1 Client Essai/).waitFor();
});

test('the list scrolls without end, and a new order comes into view at its top', async (t) => {
  const { owner, start } = await newShop(t);
  const tea = await owner.addProduct({ stock: 500 });
  for (let count = 0; count < 120; count += 1) await owner.sell(tea);
  const app = await start();
  await app.see('#120');

  owner.writeOrder([[tea, 1]]);
  const [top, next] = [app.button(/^#121 /), app.button(/^#120 /)];
  await top.waitFor();
  const chips = await app.page.getByRole('radio', { name: 'All' }).boundingBox();
  await app.page.waitForTimeout(500);
  assert.ok((await top.boundingBox()).y >= chips.y + chips.height);
  assert.ok((await top.boundingBox()).y < (await next.boundingBox()).y);

  await app.page.mouse.move(180, 400);
  for (let turn = 0; turn < 300 && !(await app.text('#1').count()); turn += 1) {
    await app.page.mouse.wheel(0, 600);
    await app.page.waitForTimeout(30);
  }
  await app.see('#1');
});
