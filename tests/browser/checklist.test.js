import assert from 'node:assert/strict';
import { test } from 'node:test';
import { WEEKDAYS } from '../../utils/hours/week.js';
import { CENTRE, PASSWORD, line } from '../support/client.js';
import { setUpShops } from '../support/browser/shop.js';
import { until } from '../support/until.js';

const { newShop } = setUpShops();

const TITLE = 'Getting started';
const hours = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [['08:00', '20:00']]]));

/** Notes if the checklist is ever in the page, however briefly. */
const watchForIt = (page) =>
  page.addInitScript((title) => {
    const look = () => (window.sawIt ||= document.body?.textContent.includes(title));
    new MutationObserver(look).observe(document, { childList: true, subtree: true });
  }, TITLE);

async function assertNeverShown({ page }) {
  await page.waitForLoadState('networkidle');
  assert.equal(await page.evaluate(() => window.sawIt), false);
}

test('each step leads to its screen and ticks itself, and a store with everything never sees it', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start();
  const steps = [
    ['Add your first product', /\/product$/, () => owner.addProduct()],
    ['Put the store on the map', /\/store$/, () => owner.patch('/store', CENTRE)],
    ['Set your opening hours', /\/hours$/, () => owner.patch('/store', { hours })],
    ['Draw a delivery area', /\/area$/, () => owner.addArea()],
    ['Invite a courier', /\/couriers$/, () => owner.hireCourier()],
  ];
  for (const [done, [step, address, doIt]] of steps.entries()) {
    await app.see(`${done} of 5`);
    await app.tap(step);
    await app.page.waitForURL(address);
    await app.tap('Back');
    await app.button(step).waitFor();
    await doIt();
    await app.lose(step);
  }
  await app.lose(TITLE);
  await app.see('No orders yet');

  const another = await start({ prepare: watchForIt });
  await another.see('No orders yet');
  await assertNeverShown(another);
});

test('above orders it is one line, and neither comes nor goes while they are in view', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.patch('/store', { ...CENTRE, hours });
  await owner.addArea();
  await owner.orderOnline([line(await owner.addProduct())]);
  let release;
  const late = new Promise((resolve) => (release = resolve));
  const app = await start({
    prepare: (page) => page.route('**/api/couriers*', (route) => late.then(() => route.continue())),
  });
  const rowTop = async () => (await app.button(/^#1/).boundingBox()).y;
  const alone = await rowTop();
  await app.page.waitForTimeout(600);
  release();
  await until(() => app.kept('couriers'));
  assert.equal(await rowTop(), alone);

  await app.tab('More');
  await app.tab('Orders');
  await app.see('4 of 5');
  const under = await rowTop();
  assert.ok(under - alone <= 52);
  await app.page.waitForTimeout(600);
  await owner.hireCourier();
  await app.see('5 of 5');
  assert.equal(await rowTop(), under);
  await app.tab('More');
  await app.tab('Orders');
  await app.lose(TITLE);
});

test('once dismissed it stays away, also after signing in again', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ prepare: watchForIt });
  await app.tap('Do not show this again');
  await app.lose(TITLE);
  await app.tab('More');
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.fill({ Email: owner.email, Password: PASSWORD });
  await app.tap('Sign in');
  await app.tab('Orders');
  await app.page.reload();
  await app.see('No orders yet');
  await assertNeverShown(app);
});
