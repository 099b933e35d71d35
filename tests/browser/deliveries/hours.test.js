import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nextRamadan } from '../../../src/components/hours/ramadan.js';
import { usualHours } from '../../../utils/hours/usual.js';
import { weekdayOf } from '../../../utils/hours/week.js';
import { addDays, dayOf, formatDay } from '../../../utils/time.js';
import { DAY, daily } from '../../support/browser/jobs/hours.js';
import { setUpShops } from '../../support/browser/shop.js';

const { newShop } = setUpShops();

const NINE_TO_SIX = daily(['09:00', '18:00']);

async function openHours(t, timetable, options) {
  const { owner, start } = await newShop(t);
  if (timetable) await owner.patch('/store', timetable);
  const app = await start({ path: '/more/hours', ...options });
  async function save() {
    await app.tap('Save');
    await app.see('Hours saved');
    return owner.get('/store');
  }
  return { owner, app, save };
}

test("a store with no hours starts from its type's usual ones", async (t) => {
  const { app, save } = await openHours(t);
  await app.see('No hours are set');
  await app.tap('Set the hours');
  assert.deepEqual((await save()).hours, usualHours('grocery'));
});

test('the hours can be removed, and until that is saved they can be had back', async (t) => {
  const { app, save } = await openHours(t, { hours: NINE_TO_SIX });
  async function remove() {
    for (const step of ['More actions', 'Remove the weekly hours']) await app.tap(step);
  }
  await remove();
  await app.tap('Set the hours');
  assert.equal(await app.text('09:00–18:00').count(), 7);
  await remove();
  assert.equal((await save()).hours, null);
});

test('a break and a night, typed as people type them, are copied to the open days in a tap', async (t) => {
  const { app, save } = await openHours(t, { hours: NINE_TO_SIX });
  await app.tap(/^Sunday/);
  await app.choose('Closed');
  await app.tap(/^Monday/);
  await app.tap('Add a break');
  await app.fill({
    'Opens, Monday, range 1': '١١',
    'Closes, Monday, range 1': '12h30',
    'Reopens, Monday, range 2': '14.30',
    'Closes, Monday, range 2': '2',
  });
  await app.see('Closes the next day, at 02:00');
  await app.tap('Copy to the open days');
  assert.deepEqual((await save()).hours, { ...daily(['11:00', '12:30'], ['14:30', '02:00']), sun: [] });
});

test('a day that is closed and opened again has its own times, and takes up to four ranges', async (t) => {
  const { app, save } = await openHours(t, { hours: { ...NINE_TO_SIX, fri: [['06:00', '23:00']] } });
  await app.tap(/^Friday/);
  await app.choose('Closed');
  await app.choose('Open');
  for (let added = 0; added < 3; added++) await app.tap('Add a break');
  assert.equal(await app.button('Add a break').count(), 0);
  await app.tap('Remove range 3');
  assert.deepEqual((await save()).hours.fri, [
    ['06:00', '13:00'],
    ['15:00', '19:00'],
    ['22:00', '23:00'],
  ]);
});

test('a bad hour is refused at its field, which stays open and keeps what was typed', async (t) => {
  const { owner, app, save } = await openHours(t, { hours: NINE_TO_SIX });
  await app.tap(/^Tuesday/);
  await app.fill({ 'Closes, Tuesday, range 1': '25h', 'Opens, Tuesday, range 1': '' });
  await app.see('Enter a time, such as 9:30.');
  assert.ok(await app.button('Copy to every day').isDisabled());
  await app.tap(/^Sunday/);
  await app.tap('Save');
  await app.seeInView('This is required.');
  assert.equal(await app.field('Closes, Tuesday, range 1').inputValue(), '25h');
  assert.deepEqual((await owner.get('/store')).hours, NINE_TO_SIX);

  await app.fill({ 'Closes, Tuesday, range 1': '24:00', 'Opens, Tuesday, range 1': '930' });
  assert.deepEqual((await save()).hours.tue, [['09:30', '00:00']]);
});

test('Ramadan is offered in a tap, with dates and a week to adjust', async (t) => {
  const { app, save } = await openHours(t, { hours: { ...NINE_TO_SIX, sun: [] } });
  await app.tap(/^Add Ramadan/);
  const from = await app.field('First day').inputValue();
  const { to } = nextRamadan(from);
  assert.equal(from, nextRamadan(from).from);
  assert.ok(to >= addDays(dayOf(Date.now()), -1));
  await app.fill({ 'First day': addDays(from, 1), 'Last day': addDays(to, 1) });
  await app.tap(/^Monday/);
  await app.fill({ 'Opens, Monday, range 1': '11' });
  await app.tap('Copy to the open days');
  assert.equal(await app.button(/^Add Ramadan/).count(), 0);

  const { hours, specialHours } = await save();
  assert.deepEqual(hours.mon, NINE_TO_SIX.mon);
  assert.deepEqual(specialHours, [
    {
      name: `Ramadan ${from.slice(0, 4)}`,
      from: addDays(from, 1),
      to: addDays(to, 1),
      hours: { ...daily(['11:00', '18:00'], ['20:00', '00:00']), sun: [] },
    },
  ]);
});

test('a closed day takes a tap and a date', async (t) => {
  const { app, save } = await openHours(t);
  await app.tap('Close for a day or more');
  await app.fill({ 'First day': DAY });
  const { hours, specialHours } = await save();
  assert.deepEqual([hours, specialHours], [null, [{ name: 'Holiday', from: DAY, to: DAY, hours: daily() }]]);
});

test('special hours need a name and dates in order, and show only their own days', async (t) => {
  const { app, save } = await openHours(t, { hours: NINE_TO_SIX });
  const weekday = formatDay(DAY, 'en', 'dddd');
  await app.tap('Add other special hours');
  await app.fill({ 'First day': DAY, 'Last day': addDays(DAY, -1) });
  await app.see('The last day is before the first.');
  await app.tap('Save');
  await app.seeInView('This is required.');

  await app.fill({ Name: '<b>عيد</b>', 'Last day': DAY });
  assert.equal(await app.button(/day ?09:00–18:00/).count(), 8);
  await app.tap(new RegExp(`^${weekday}`));
  await app.fill({ [`Closes, ${weekday}, range 1`]: '13' });
  await app.see('<b>عيد</b>');
  const [run] = (await save()).specialHours;
  assert.deepEqual([run.name, run.hours[weekdayOf(DAY)]], ['<b>عيد</b>', [['09:00', '13:00']]]);
});

test('a full list says so, and an ended run makes room', async (t) => {
  const ended = (_, index) => ({ name: `Works ${index}`, from: '2026-01-01', to: '2026-01-02', hours: {} });
  const { app, save } = await openHours(t, { specialHours: Array.from({ length: 30 }, ended) });
  await app.see(/^A store keeps up to 30/);
  await app.tap(/^Works 0 ?Ended/);
  await app.tap('Remove these dates');
  await app.tap('Close for a day or more');
  const names = (await save()).specialHours.map(({ name }) => name);
  assert.deepEqual([names.length, names[0], names.at(-1)], [30, 'Works 1', 'Holiday']);
});

for (const deaf of [false, true]) {
  test(`another device's day and special hours are kept beside mine, heard of ${deaf ? 'on saving' : 'live'}`, async (t) => {
    const { owner, app, save } = await openHours(t, { hours: NINE_TO_SIX }, { deaf });
    await app.tap(/^Monday/);
    await app.fill({ 'Closes, Monday, range 1': '21' });
    await app.tap('Close for a day or more');
    await app.page.waitForLoadState('networkidle');
    await owner.patch('/store', {
      hours: { ...NINE_TO_SIX, sun: [] },
      specialHours: [{ name: 'Works', from: DAY, to: DAY, hours: {} }],
    });
    if (deaf) {
      await app.tap('Save');
      await app.see(/^This was changed meanwhile/);
    }
    await app.see('Works');
    await app.fill({ Name: 'Wedding' });

    const { hours, specialHours } = await save();
    assert.deepEqual(hours, { ...NINE_TO_SIX, mon: [['09:00', '21:00']], sun: [] });
    assert.deepEqual(
      specialHours.map(({ name }) => name),
      ['Works', 'Wedding'],
    );
  });
}

test('a run that another device changed too is replaced only by a second Save', async (t) => {
  const works = { name: 'Works', from: DAY, to: DAY, hours: daily() };
  const { owner, app, save } = await openHours(t, { specialHours: [works] });
  await app.tap(/^Works/);
  await app.fill({ 'Last day': addDays(DAY, 2) });
  await owner.patch('/store', { specialHours: [{ ...works, hours: daily(['10:00', '12:00']) }] });
  await app.tap('Save');
  await app.see(/^This was changed meanwhile/);
  await app.seeInView(/^Changed meanwhile to: Works · .* · 10:00–12:00$/);
  assert.deepEqual((await save()).specialHours, [{ ...works, to: addDays(DAY, 2) }]);
});
