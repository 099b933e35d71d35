import assert from 'node:assert/strict';
import { test } from 'node:test';
import { weekdayOf } from '../../../utils/hours/week.js';
import { addDays, formatDay } from '../../../utils/time.js';
import { DAY, chooseDay, daily, scheduling, slotAt } from '../../support/browser/jobs/hours.js';
import { setUpShops } from '../../support/browser/shop.js';
import { assertInvalid } from '../../support/client.js';
import { untilEqual } from '../../support/until.js';

const { newShop } = setUpShops();

const NINE_TO_SIX = daily(['09:00', '18:00']);
const NEXT_DAY = addDays(DAY, 1);
const nameOf = (day) => formatDay(day, 'en', 'dddd');

async function openSchedule(t, timetable, { slot, ...options } = {}) {
  const { owner, start } = await newShop(t);
  await owner.patch('/store', timetable);
  const order = await scheduling(owner, slot);
  const app = await start({ path: order.path, ...options });
  const chips = app.page.getByRole('radiogroup', { name: 'Slots' }).getByText(/^\d\d:\d\d–/);
  async function save() {
    await app.tap('Save the slot');
    await app.see(/^Slot saved/);
    return order.state();
  }
  return { owner, app, order, save, offered: () => chips.allTextContents() };
}

/** Dates every reply by a server's clock that starts at `instant`, on a device whose own clock is a day out. */
function serverClockAt(instant) {
  let ahead = Date.parse(instant) - Date.now();
  return {
    async prepare(page) {
      await page.clock.install({ time: Date.now() - 86_400_000 });
      await page.route('**/api/**', async (route) => {
        const response = await route.fetch().catch(() => null);
        if (!response) return;
        const date = new Date(Date.now() + ahead).toUTCString();
        await route.fulfill({ response, headers: { ...response.headers(), date } }).catch(() => {});
      });
    },
    pass({ page }, minutes) {
      ahead += minutes * 60_000;
      return page.clock.fastForward(minutes * 60_000);
    },
  };
}

test('check 11: a slot outside the opening hours is refused', async (t) => {
  const { owner, app, order } = await openSchedule(t, { hours: NINE_TO_SIX });
  await chooseDay(app);
  await app.fill({ Start: '19:00', End: '19:30' });
  await app.seeInView('The store closes at 18:00.');
  assert.equal(await app.field('Start').getAttribute('aria-invalid'), 'true');
  assert.ok(await app.button('Save the slot').isDisabled());
  assertInvalid(
    await owner.send('PUT', `/orders/${order.id}/slot`, slotAt('19:00', '19:30')),
    'slotStart',
    'outside_hours',
  );
  assert.equal(await order.state(), null);
});

test("the chips are the day's slots at the chosen length, around its break", async (t) => {
  const { app, offered, save } = await openSchedule(t, {
    hours: daily(['11:00', '12:30'], ['15:00', '17:00']),
  });
  await app.see('Client Essai');
  await chooseDay(app);
  await app.see('Open from 11:00 to 12:30 and from 15:00 to 17:00');
  await app.choose('1 h');
  await untilEqual(offered, ['11:00–12:00', '11:30–12:30', '15:00–16:00', '15:30–16:30', '16:00–17:00']);
  await app.choose(/15:00–16:00/);
  await app.choose('2 h');
  await untilEqual(offered, ['15:00–17:00']);
  assert.deepEqual(await save(), slotAt('15:00', '17:00'));
});

test('a slot that runs past closing is mended in a tap, with its fields still in view', async (t) => {
  const { app, save } = await openSchedule(t, { hours: daily(['08:00', '21:00']) });
  await chooseDay(app);
  await app.fill({ Start: '20h15' });
  assert.equal(await app.field('End').inputValue(), '20:45');
  await app.fill({ End: '٢١:٣٠' });
  await app.see('The store closes at 21:00.');
  const isUncovered = (input) => {
    const { x, bottom } = input.getBoundingClientRect();
    return document.elementFromPoint(x + 9, bottom - 9) === input;
  };
  await untilEqual(() => app.field('End').evaluate(isUncovered), true);
  await app.tap('End at 21:00');
  assert.deepEqual(await save(), slotAt('20:15', '21:00'));
});

test('a time that cannot be read is refused at its field', async (t) => {
  const { app, order } = await openSchedule(t, { hours: null });
  await chooseDay(app);
  await app.fill({ Start: '25h' });
  await app.tap('Save the slot');
  await app.seeInView('Enter a time, such as 9:30.');
  assert.deepEqual([await app.field('Start').inputValue(), await order.state()], ['25h', null]);
});

test('the slots after midnight follow their evening, under the name of their night', async (t) => {
  const { app, offered, save } = await openSchedule(t, { hours: { [weekdayOf(DAY)]: [['23:00', '01:00']] } });
  await chooseDay(app);
  await app.see(`Night of ${nameOf(DAY)} to ${nameOf(NEXT_DAY)}`);
  await untilEqual(offered, ['23:00–23:30', '23:30–00:00', '00:00–00:30', '00:30–01:00']);
  await app.choose(/00:30–01:00/);
  await app.seeInView(new RegExp(`^${formatDay(NEXT_DAY, 'en', 'ddd D MMM')}.* 00:30–01:00$`));
  assert.deepEqual(await save(), slotAt('00:30', '01:00', NEXT_DAY));
});

test('a holiday has no slots, and a later date is chosen from the calendar', async (t) => {
  const specialHours = [{ name: 'Eid', from: DAY, to: DAY, hours: {} }];
  const { app, offered, save } = await openSchedule(t, { hours: NINE_TO_SIX, specialHours });
  await chooseDay(app);
  await app.see('Eid · Closed');
  assert.deepEqual(await offered(), []);

  const later = addDays(DAY, 40);
  await app.fill({ 'Another date': later });
  await app.choose(/09:00–09:30/);
  assert.deepEqual(await save(), slotAt('09:00', '09:30', later));
});

test('the current slot is marked, its day is in view, and it is kept when the hours leave it outside', async (t) => {
  const day = addDays(DAY, 8);
  const slot = slotAt('17:10', '17:55', day);
  const { owner, app, order } = await openSchedule(t, { hours: NINE_TO_SIX }, { slot });
  assert.ok(await app.page.getByRole('radio', { name: /17:10–17:55 \(current\)/ }).isChecked());
  await app.seeInView(formatDay(day, 'en', 'D'));

  await owner.patch('/store', { hours: daily(['09:00', '13:00']) });
  await app.see('The current slot is outside the opening hours.');
  await app.tap('Save the slot');
  await app.lose('Schedule delivery');
  assert.deepEqual(await order.state(), slot);
});

test("the offer goes by the server's clock, and moves on as time passes", async (t) => {
  const clock = serverClockAt(slotAt('16:10', '16:10').slotStart);
  const { app, offered, save } = await openSchedule(t, { hours: NINE_TO_SIX }, { prepare: clock.prepare });
  await untilEqual(offered, ['17:00–17:30', '17:30–18:00']);
  await app.choose('Today 17:00–17:30');

  await clock.pass(app, 26);
  await untilEqual(offered, ['17:30–18:00']);
  await app.seeInView('A slot starts at least 30 minutes from now.');

  await clock.pass(app, 8 * 60);
  await untilEqual(async () => (await offered())[0], '09:00–09:30');
  await app.tap('Today 09:00–09:30');
  assert.deepEqual(await save(), slotAt('09:00', '09:30', NEXT_DAY));
});

test('hours that this device has not heard of are enforced by the server, and then explained', async (t) => {
  const { owner, app, order } = await openSchedule(t, { hours: NINE_TO_SIX }, { deaf: true });
  await chooseDay(app);
  await app.choose(/17:00–17:30/);
  await app.page.waitForLoadState('networkidle');
  await owner.patch('/store', { hours: daily(['09:00', '13:00']) });
  await app.tap('Save the slot');
  await app.seeInView('The store closes at 13:00.');
  assert.equal(await order.state(), null);
});

test('an untouched screen follows a new slot, and a closed order has none to choose', async (t) => {
  const { owner, app, order } = await openSchedule(t, { hours: NINE_TO_SIX });
  await app.see('As soon as possible');
  await app.page.waitForLoadState('networkidle');
  await owner.must('PUT', `/orders/${order.id}/slot`, slotAt('10:00', '11:00'));
  await app.page.getByRole('radio', { name: /10:00–11:00 \(current\)/, checked: true }).waitFor();
  await owner.post(`/orders/${order.id}/cancel`);
  await app.see('This order is closed');
  assert.equal(await app.button('Save the slot').count(), 0);
});

test('offline, the slots can be seen and not saved', async (t) => {
  const { app } = await openSchedule(t, { hours: NINE_TO_SIX });
  await chooseDay(app);
  await app.context.setOffline(true);
  await app.see(/^Offline/);
  await app.choose(/10:00–10:30/);
  assert.ok(await app.button('Save the slot').isDisabled());
});
