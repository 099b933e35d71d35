import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isRamadan, nextRamadan } from '../../src/components/hours/ramadan.js';
import { BUSINESS_TYPES } from '../../utils/choices.js';
import { check } from '../../utils/fields.js';
import {
  hoursValues,
  mergeHours,
  readHours,
  readWeek,
  weekValues,
  withBreak,
  withFirstDay,
} from '../../utils/forms/hoursForm.js';
import { openSpans, openingAt, runOn } from '../../utils/hours/opening.js';
import { hoursSchema, specialHoursSchema } from '../../utils/hours/schema.js';
import { parseTime } from '../../utils/hours/typedTime.js';
import { ramadanHours, usualHours } from '../../utils/hours/usual.js';
import { eachWeekday, timeOf, weekdaysIn } from '../../utils/hours/week.js';
import { addDays, dayOf, daysBetween, instantAt } from '../../utils/time.js';
import { forAll } from './property.js';
import { MINUTE, isOpenAt, scenes, weeks } from './timetable.js';

process.env.TZ = 'Pacific/Auckland';

const daily = (...ranges) => eachWeekday(() => ranges);
const storeOf = (hours, ...specialHours) => ({ hours, specialHours });
const run = (name, from, to, hours = {}) => ({ name, from, to, hours });
const utc = (instant) => new Date(instant).toISOString().slice(0, 16);
const spansOn = (store, day) =>
  openSpans(store, day, day).map(({ start, end }) => `${utc(start)} ${utc(end)}`);
const codesOf = ({ errors }) => errors?.map(({ field, code }) => `${field}: ${code}`);

test('joined ranges hold exactly the minutes in which the store is open, and never touch', () => {
  forAll(scenes, ({ store, instant }) => {
    const day = dayOf(instant);
    const spans = openSpans(store, day, day);
    for (let at = instantAt(day, 0), end = instantAt(day, 1440); at < end; at += MINUTE) {
      const held = spans.some((span) => span.start <= at && at < span.end);
      if (held !== isOpenAt(store, at)) assert.fail(`${utc(at)} counts as ${held ? 'open' : 'closed'}`);
    }
    assert.ok(spans.every(({ start, end }, index) => start < end && start > (spans[index - 1]?.end ?? 0)));
  });
});

test('a night joins the next morning, and 00:00 to 00:00 is all day', () => {
  const hours = {
    fri: [['18:00', '02:00']],
    sat: [
      ['02:00', '05:00'],
      ['04:00', '06:00'],
    ],
    mon: [['00:00', '00:00']],
  };
  assert.deepEqual(spansOn(storeOf(hours), '2027-01-09'), ['2027-01-08T18:00 2027-01-09T06:00']);
  assert.deepEqual(spansOn(storeOf(hours), '2027-01-11'), ['2027-01-11T00:00 2027-01-12T00:00']);
});

test('hours are read on the clock: in summer, in Ramadan, and on the days of 23 and 25 hours', () => {
  const store = storeOf({ sun: [['00:00', '00:00']] });
  assert.deepEqual(spansOn(store, '2026-07-12'), ['2026-07-11T23:00 2026-07-12T23:00']);
  assert.deepEqual(spansOn(store, '2026-03-01'), ['2026-03-01T00:00 2026-03-02T00:00']);
  assert.deepEqual(spansOn(store, '2026-03-22'), ['2026-03-22T00:00 2026-03-22T23:00']);
  assert.deepEqual(spansOn(store, '2026-09-20'), ['2026-09-19T23:00 2026-09-21T00:00']);
});

test('of overlapping runs the shorter holds, then the later in the list', () => {
  const runs = [run('Eid', '2027-03-09', '2027-03-10'), run('Ramadan', '2027-02-08', '2027-03-09')];
  assert.equal(runOn(runs, '2027-03-08').name, 'Ramadan');
  assert.equal(runOn(runs, '2027-03-09').name, 'Eid');
  assert.equal(runOn([...runs, run('Works', '2027-03-10', '2027-03-11')], '2027-03-10').name, 'Works');
  assert.equal(runOn(runs, '2027-03-11'), undefined);
});

test('a night runs on into a closed holiday, and a holiday closes a store that has set no hours', () => {
  const holiday = run('Holiday', '2027-01-11', '2027-01-11');
  assert.deepEqual(spansOn(storeOf(daily(['18:00', '02:00']), holiday), '2027-01-11'), [
    '2027-01-10T18:00 2027-01-11T02:00',
  ]);
  assert.deepEqual(spansOn(storeOf(null, holiday), '2027-01-11'), ['2027-01-10T00:00 2027-01-11T00:00']);
});

test('a store is said to open or close at the first minute at which it does', () => {
  forAll(scenes, ({ store, instant }) => {
    const { open, until = Infinity } = openingAt(store, instant);
    for (let at = instant; at < Math.min(until, instant + 600 * MINUTE); at += MINUTE)
      assert.equal(isOpenAt(store, at), open);
    if (until < Infinity)
      assert.deepEqual([isOpenAt(store, until - MINUTE), isOpenAt(store, until)], [open, !open]);
  });
});

test('the next opening is found past a long holiday, and none is made up', () => {
  const now = Date.parse('2027-01-05T10:00Z');
  const away = storeOf(daily(['09:00', '18:00']), run('Away', '2027-01-01', '2027-02-28'));
  assert.deepEqual(openingAt(away, now), { open: false, until: Date.parse('2027-03-01T09:00Z') });
  assert.deepEqual(openingAt(storeOf({}), now), { open: false, until: undefined });
  assert.deepEqual(openingAt(storeOf(daily(['06:00', '06:00'])), now), { open: true, until: undefined });
});

test('a time is read as people type it', () => {
  const spellings = {
    '09:00': ['9', '09', '9h', '9 H', '900', '9:', '9 heures', '9am', '٩ ص'],
    '09:30': [
      '9h30',
      '09.30',
      '9,30',
      '9 30',
      '930',
      '0930',
      ' 9 h 30 ',
      '9h30min',
      '09:30:00',
      '٩٫٣٠',
      '９：３０',
    ],
    '21:00': ['٢١:٠٠', '21', '2100', '9 p.m.', '9 مساءً', '\u200f21:00\u200e'],
    '00:00': ['24:00', '24', '0', '12am'],
    '12:15': ['1215', '12:15 pm'],
    '01:20': ['120'],
  };
  for (const [time, texts] of Object.entries(spellings))
    for (const text of texts) assert.equal(timeOf(parseTime(text).value), time, text);

  for (const text of ['25', '24:01', '9:60', '9.5', '9h5', '-9', '12345', 'soir', '13pm', '9-12', ':30', 'h'])
    assert.deepEqual(parseTime(text), { code: 'bad_time' }, text);
  assert.deepEqual(parseTime(' \u200f'), { code: 'required' });
});

test('every time reads back, with any mark in place of its colon', () => {
  forAll(fc.nat(1439), fc.constantFrom(':', 'h', '.', ',', ' ', ''), (minutes, mark) => {
    const typed = timeOf(minutes).replace(':', mark);
    for (const text of [typed, typed.replace(/^0/, '')])
      assert.deepEqual(parseTime(text), { value: minutes });
  });
});

test('the API takes HH:MM on known days, and names the field of anything else', () => {
  assert.deepEqual(check(hoursSchema, { mon: [['09:00', '24:00']] }).value, { mon: [['09:00', '00:00']] });
  assert.equal(check(hoursSchema, null).value, null);
  for (const [hours, refusal] of [
    [{ mon: [['9h', '18:00']] }, 'mon[0][0]: bad_time'],
    [{ mon: [['09:00', 18]] }, 'mon[0][1]: wrong_type'],
    [{ mon: [['09:00']] }, 'mon[0]: wrong_type'],
    [{ mon: Array(5).fill(['09:00', '10:00']) }, 'mon: too_many'],
    [{ monday: [['09:00', '18:00']] }, ': not_allowed'],
  ])
    assert.deepEqual(codesOf(check(hoursSchema, hours)), [refusal]);

  for (const [runs, refusal] of [
    [[run(' ', '2027-02-08', '2027-02-08')], '[0].name: required'],
    [[run('Eid', '2027-02-30', '2027-03-09')], '[0].from: bad_date'],
    [[run('Eid', '2027-03-10', '2027-03-09')], '[0].to: ends_before_start'],
    [[run('Eid', '2027-03-09', '2027-03-09', null)], '[0].hours: required'],
    [Array(31).fill(run('Eid', '2027-03-09', '2027-03-09')), ': too_many'],
  ])
    assert.deepEqual(codesOf(check(specialHoursSchema, runs)), [refusal]);
});

test('the form gives back any stored week, and names each time that it cannot read', () => {
  forAll(weeks, (hours) => assert.deepEqual(readWeek(weekValues(hours)), { value: weekValues(hours) }));
  const typed = storeOf(
    { tue: [['9h', '25']] },
    run('Eid', '2027-03-09', '2027-03-09', { wed: [['', '12']] }),
  );
  assert.deepEqual(codesOf(readHours(hoursValues(typed))), [
    'hours.tue[0][1]: bad_time',
    'specialHours[0].hours.wed[0][0]: required',
  ]);
});

test('a break is lunch where that fits, and never moves a night to the morning', () => {
  assert.deepEqual(withBreak([['9h', '21']]), [
    ['9h', '13:00'],
    ['15:00', '21'],
  ]);
  assert.deepEqual(withBreak([['15:00', '21:00']]), [
    ['15:00', '18:00'],
    ['19:00', '21:00'],
  ]);
  assert.deepEqual(withBreak([['22:00', '04:00']]), [
    ['22:00', '04:00'],
    ['', ''],
  ]);
});

test("two devices' changes to different days are both kept, and to one day clash", () => {
  const week = (changes) => hoursValues(storeOf({ ...daily(['09:00', '18:00']), ...changes }));
  const late = [['09:00', '22:00']];
  assert.deepEqual(mergeHours(week(), week({ mon: late }), week({ sun: [] })), {
    values: week({ mon: late, sun: [] }),
    clashes: [],
  });
  assert.deepEqual(mergeHours(week(), week({ mon: late }), week({ mon: [], sun: [] })), {
    values: week({ mon: late, sun: [] }),
    clashes: ['hours'],
  });
  assert.deepEqual(mergeHours(week(), week({ mon: late }), week({ mon: late })).clashes, []);
  assert.deepEqual(mergeHours(week(), week({ mon: late }), hoursValues(storeOf(null))).clashes, ['hours']);
});

test('a run that both devices wrote clashes, and any other is kept', () => {
  const runs = (...list) => hoursValues(storeOf(null, ...list));
  const [eid, longer, later] = ['09', '10', '11'].map((last) => run('Eid', '2027-03-09', `2027-03-${last}`));
  const works = run('Works', '2027-03-09', '2027-03-09');
  assert.deepEqual(mergeHours(runs(eid), runs(longer), runs(later, works)), {
    values: runs(works, longer),
    clashes: ['specialHours'],
  });
  assert.deepEqual(mergeHours(runs(eid), runs(eid, works), runs(later)), {
    values: runs(later, works),
    clashes: [],
  });
});

test('a short run has only its own weekdays, and one of a single day moves whole', () => {
  assert.deepEqual(weekdaysIn({ from: '2027-01-09', to: '2027-01-11' }), ['sat', 'sun', 'mon']);
  assert.equal(weekdaysIn({ from: '2027-01-09', to: '2027-02-09' })[0], 'mon');
  assert.equal(withFirstDay({ from: '2027-01-09', to: '2027-01-09' }, '2027-01-07').to, '2027-01-07');
  assert.equal(withFirstDay({ from: '2027-01-09', to: '2027-01-12' }, '2027-01-10').to, '2027-01-12');
  assert.equal(withFirstDay({ from: '2027-01-09', to: '2027-01-12' }, '2027-02-01').to, '2027-02-01');
});

test('each business type has weeks that can be stored, and Ramadan keeps the closed days', () => {
  for (const type of BUSINESS_TYPES)
    for (const hours of [usualHours(type), ramadanHours(type, null)])
      assert.deepEqual(check(hoursSchema, hours).value, hours);
  assert.deepEqual(ramadanHours('grocery', usualHours('other')).sun, []);
});

test('the Ramadan on offer is the one under way, or the next', () => {
  assert.deepEqual(nextRamadan('2026-01-10'), { from: '2026-02-18', to: '2026-03-19' });
  assert.deepEqual(nextRamadan('2026-03-19'), { from: '2026-02-18', to: '2026-03-19' });
  assert.deepEqual(nextRamadan('2026-03-20'), { from: '2027-02-08', to: '2027-03-08' });
  assert.ok(isRamadan({ from: '2027-02-09', to: '2027-03-09' }, nextRamadan('2027-01-05')));

  const hijri = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', { timeZone: 'UTC', month: 'numeric' });
  const monthOf = (day) => parseInt(hijri.format(new Date(day)));
  forAll(fc.nat(7_000), (days) => {
    const today = addDays('2026-01-01', days);
    const { from, to } = nextRamadan(today);
    assert.deepEqual([addDays(from, -1), from, to, addDays(to, 1)].map(monthOf), [8, 9, 9, 10]);
    assert.ok(today <= to && daysBetween(today, to) < 356);
  });
});
