// Couriers, as the owner manages them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readInviteCode } from '../../../utils/couriers/inviteCode.js';
import { STORE, line } from '../../support/client.js';
import { SHOP_NETWORK_NAME } from '../../support/browser/device.js';
import { switchOf, withCourier } from '../../support/browser/jobs/couriers.js';
import { setUpShops } from '../../support/browser/shop.js';
import { until, untilEqual } from '../../support/until.js';

const { shared, newShop } = setUpShops();

const path = '/more/couriers';
const RECEIVED = 'Amount received';
const HOUR_MS = 3_600_000;

/** Keeps the links that the page would open, and opens none. */
const catchLinks = (page) =>
  page.addInitScript(() => {
    window.opened = [];
    window.open = (url) => void window.opened.push(url);
  });

const heldBy = async (owner) => (await owner.all('/couriers'))[0].cashHeld;

test('over plain HTTP the code goes by WhatsApp, in Arabic, and whoever joins with it appears', async (t) => {
  const { owner, start } = await newShop(t, { locale: 'ar' });
  await owner.patch('/store', { name: 'Ali & Fils #1' });
  const url = shared.server.url.replace('127.0.0.1', SHOP_NETWORK_NAME);
  const app = await start({ url, path, locale: 'ar', prepare: catchLinks });
  await app.tap('أنشئ رمزًا');
  await app.tap('أرسله بواتساب');
  const { code } = await owner.get('/invite');
  const link = new URL(await until(() => app.page.evaluate(() => window.opened[0])));
  const message = link.searchParams.get('text');
  assert.equal(link.origin, 'https://wa.me');
  assert.match(message, /^يدعوك.*Ali & Fils #1/);
  assert.deepEqual([readInviteCode(message), message.split('\n').at(-1)], [code, url]);

  await app.text(code).dblclick();
  assert.equal(await app.page.evaluate(() => getSelection().toString().trim()), code);
  assert.equal(await app.text(code).evaluate((node) => getComputedStyle(node).direction), 'ltr');
  await owner.hireCourier();
  await switchOf(app, /Youssef/).waitFor();
});

test("the code's time is the server's, and a browser with a share sheet uses it", async (t) => {
  const { owner, start } = await newShop(t);
  const { code } = await owner.post('/invite');
  const app = await start({
    path,
    async prepare(page) {
      await page.clock.install({ time: Date.now() + 72 * HOUR_MS });
      await catchLinks(page);
      await page.addInitScript(() => {
        navigator.share = async ({ text }) => {
          window.offered = text;
          throw new DOMException('Share canceled', 'AbortError');
        };
      });
    },
  });
  await app.see(/^Ends in (48 h|47 h 5\d min)$/);
  await app.tap('Share');
  const message = await until(() => app.page.evaluate(() => window.offered));
  assert.ok(message.startsWith(`${STORE.name} invites you`) && message.includes(`\n${code}\n`));
  assert.doesNotMatch(message, /http/, "this machine's own address is of no use to a courier");
  assert.deepEqual(await app.page.evaluate(() => window.opened), []);

  // A reply would set the clock right again.
  await app.cut();
  await app.page.clock.fastForward(47.5 * HOUR_MS);
  await app.see(/^Ends in (30|2\d) min$/);
  await app.page.clock.fastForward(HOUR_MS);
  await app.button('Make a code').waitFor();
  assert.equal(await app.text(code).count(), 0);
});

test('deactivating says what becomes of the deliveries, moves no row, and is undone by the switch', async (t) => {
  const { owner, start } = await newShop(t);
  const { courier, tea } = await withCourier(owner);
  await owner.hireCourier({ displayName: 'Salma' });
  const app = await start({ path: '/more' });
  await app.tap(/^Couriers 2 active/);
  await app.see('No delivery in progress');
  for (const upTo of ['accepted', 'ready', 'out_for_delivery'])
    await owner.dispatch([line(tea)], courier, { upTo });
  await app.see('3 deliveries in progress');

  await switchOf(app, 'Youssef').click();
  await app.see('2 deliveries still in the shop');
  await app.see('1 delivery on the road');
  await app.see(/^They still owe you 20.00.DH/);
  await app.tap('Deactivate');
  await app.see('Deactivated · 1 delivery in progress');
  const topOf = async (name) => (await switchOf(app, name).boundingBox()).y;
  assert.ok((await topOf('Youssef')) < (await topOf('Salma')));

  await app.dropNext('PATCH /couriers/:id', () => switchOf(app, 'Youssef').click());
  await app.see(/^Not saved/);
  assert.equal(await switchOf(app, 'Youssef').isChecked(), false);
  await switchOf(app, 'Youssef').click();
  await app.see('Youssef is active again');
  assert.equal(await switchOf(app, 'Youssef').isChecked(), true);
  assert.equal((await owner.all('/couriers'))[0].active, true);
});

test('cash is received in part, written off, or whole, as people type it', async (t) => {
  const { owner, start } = await newShop(t);
  const { courier, tea } = await withCourier(owner);
  const app = await start({ path });
  await app.tap('Receive');
  for (const [typed, reason] of [
    ['25', /^The maximum is 20.00.DH/],
    ['0', /^The minimum is 0.01.DH/],
    ['', 'This is required.'],
  ]) {
    await app.fill({ [RECEIVED]: typed });
    await app.tap('Record the receipt');
    await app.see(reason);
  }
  await app.fill({ [RECEIVED]: '٧,٥ dh' });
  await app.see(/^12.50.DH short$/);
  await app.tap('Record the receipt');
  await untilEqual(() => heldBy(owner), 1250);

  await app.tap('Receive');
  await app.fill({ [RECEIVED]: '0' });
  await app.choose('Written off');
  await app.tap('Record, and write off the rest');
  await app.lose('Cash held');
  assert.equal(await heldBy(owner), 0);

  await owner.dispatch([line(tea, 2)], courier, { upTo: 'delivered' });
  await app.tap('Receive');
  await app.tap('Record the receipt');
  await app.see(/^40.00.DH received from Youssef$/);
  assert.equal(await heldBy(owner), 0);
});

test('a delivery made while cash is counted is neither received nor written off unseen', async (t) => {
  const { owner, start } = await newShop(t);
  const { courier, tea } = await withCourier(owner);
  const app = await start({ path, deaf: true });
  await app.tap('Receive');
  await app.fill({ [RECEIVED]: '18' });
  await app.choose('Written off');
  await app.page.waitForLoadState('networkidle');
  await owner.dispatch([line(tea, 2)], courier, { upTo: 'delivered' });
  await app.tap('Record, and write off the rest');
  await app.see(/^The cash held is now 60.00.DH/);
  await app.see(/^42.00.DH short$/);
  assert.deepEqual([await app.field(RECEIVED).inputValue(), await heldBy(owner)], ['18', 6000]);
  await app.tap('Record the receipt');
  await untilEqual(() => heldBy(owner), 4200);
});

test('every page of couriers is shown, those who left last, and all of it opens offline', async (t) => {
  const { owner, start } = await newShop(t);
  for (const displayName of ['Amine', 'Badr']) {
    const { id } = await owner.hireCourier({ displayName });
    await owner.patch(`/couriers/${id}`, { active: false });
  }
  await withCourier(owner);
  const { code } = await owner.get('/invite');
  const app = await start({
    path,
    prepare: (page) =>
      page.route('**/api/couriers?*', (route) =>
        route.fallback({
          url: route
            .request()
            .url()
            .replace(/limit=\d+/, 'limit=1'),
        }),
      ),
  });
  await until(async () => (await app.kept('couriers')) && (await app.kept('invite')));
  await app.cut();
  await app.page.reload();
  await app.see(/^Offline/);
  await app.see(code);

  const tops = [];
  for (const name of ['Youssef', 'Amine', 'Badr']) tops.push((await switchOf(app, name).boundingBox()).y);
  assert.deepEqual(
    tops,
    tops.toSorted((a, b) => a - b),
  );
  const controls = [
    switchOf(app, 'Amine'),
    app.button('Receive'),
    app.button('New code'),
    app.button('Call Youssef'),
  ];
  assert.deepEqual(await Promise.all(controls.map((control) => control.isDisabled())), [
    true,
    true,
    true,
    false,
  ]);
});
