import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  readSlot,
  slotValues,
  troubleWith,
  typedSpan,
  withAsap,
  withEnd,
  withLength,
  withSlot,
  withStart,
} from '../../utils/forms/slotForm.js';
import { nearestSlot, slotsOn } from '../../utils/hours/offer.js';
import { slotError, slotOf } from '../../utils/hours/slots.js';
import { dayOf, formatTime, instantAt } from '../../utils/time.js';
import { forAll } from './property.js';
import { MINUTE, refusalOf, scenes } from './timetable.js';

process.env.TZ = 'Pacific/Auckland';

const FRIDAY = '2027-01-08';
const SATURDAY = '2027-01-09';
const SNACK = {
  hours: {
    fri: [
      ['11:00', '12:30'],
      ['14:30', '02:00'],
    ],
  },
  specialHours: [],
};
const NO_HOURS = { hours: null, specialHours: [] };

const at = (day, time) => Date.parse(`${day}T${time}Z`);
const MORNING = at(FRIDAY, '08:00');
const spanAt = (start, minutes) => ({ start, end: start + minutes * MINUTE });
const times = ({ start, end }) => `${formatTime(start)}-${formatTime(end)}`;
const lengths = fc.oneof(fc.constantFrom(0, 29, 30, 60, 120, 240, 241), fc.integer({ min: 30, max: 240 }));
const notices = fc.oneof(fc.constantFrom(29, 30, 31), fc.integer({ min: -60, max: 900 }));
const typed = (day, start, end) => withEnd(withStart(withAsap({ day, minutes: 30 }), start), end);

test('a slot lies within one joined range', () => {
  const codeOf = (day, time, minutes) =>
    slotError(slotOf(spanAt(at(day, time), minutes)), SNACK, MORNING)?.code;
  assert.equal(codeOf(FRIDAY, '23:45', 30), undefined);
  assert.equal(codeOf(SATURDAY, '01:00', 30), undefined);
  assert.equal(codeOf(FRIDAY, '12:15', 150), 'outside_hours');
  assert.equal(codeOf(SATURDAY, '01:45', 30), 'outside_hours');
});

test('each refusal names its field and its limit', () => {
  const errorOf = (time, minutes) => slotError(slotOf(spanAt(at(FRIDAY, time), minutes)), NO_HOURS, MORNING);
  assert.equal(errorOf('08:30', 240), undefined);
  assert.deepEqual(errorOf('08:29', 30), { field: 'slotStart', code: 'too_soon', limit: 30 });
  assert.deepEqual(errorOf('10:00', -60), { field: 'slotEnd', code: 'too_short', limit: 30 });
  assert.deepEqual(errorOf('10:00', 241), { field: 'slotEnd', code: 'too_long', limit: 240 });
});

test('a slot is refused exactly when the reference refuses it', () => {
  const met = new Set();
  forAll(scenes, lengths, notices, ({ store, instant }, minutes, notice) => {
    const [span, now] = [spanAt(instant, minutes), instant - notice * MINUTE];
    met.add(refusalOf(store, span, now));
    assert.equal(slotError(slotOf(span), store, now)?.code, refusalOf(store, span, now));
  });
  assert.equal(met.size, 5);
});

test("a day's offer is in order, can all be booked, and misses no half hour that can", () => {
  forAll(scenes, fc.constantFrom(30, 60, 120), ({ store, instant: now }, minutes) => {
    const day = dayOf(now);
    const offer = slotsOn(store, day, minutes, now);
    assert.ok(offer.every(({ start }, index) => start > (offer[index - 1]?.start ?? 0)));
    for (const span of offer) assert.equal(refusalOf(store, span, now + MINUTE), undefined);
    for (let start = instantAt(day, 0); start < instantAt(day, 1440); start += 30 * MINUTE) {
      const isOffered = offer.some((span) => span.start === start);
      assert.ok(isOffered || refusalOf(store, spanAt(start, minutes), now + MINUTE));
    }
  });
});

test('a night is offered with its evening, and again with the date on which it ends', () => {
  assert.deepEqual(slotsOn(SNACK, FRIDAY, 60, at(FRIDAY, '22:45')).map(times), [
    '23:30-00:30',
    '00:00-01:00',
    '00:30-01:30',
    '01:00-02:00',
  ]);
  assert.deepEqual(slotsOn(SNACK, SATURDAY, 120, MORNING).map(times), ['00:00-02:00']);
});

test('hours that are not round are offered from their first minute to their last', () => {
  const store = { hours: { fri: [['09:15', '10:20']] }, specialHours: [] };
  assert.deepEqual(slotsOn(store, FRIDAY, 30, MORNING).map(times), [
    '09:15-09:45',
    '09:30-10:00',
    '09:50-10:20',
  ]);
});

test('a mend can always be booked, and a slot that can is left alone', () => {
  forAll(scenes, lengths, notices, ({ store, instant }, minutes, notice) => {
    const [span, now] = [spanAt(instant, minutes), instant - notice * MINUTE];
    const mend = nearestSlot(span, store, now);
    if (!refusalOf(store, span, now)) assert.deepEqual(mend, span);
    if (mend) assert.equal(refusalOf(store, mend, now), undefined);
    else assert.deepEqual(slotsOn(store, dayOf(Math.max(instant, now)), 30, now), []);
  });
});

test('a slot that does not fit has its cause, and the nearest that does', () => {
  const store = {
    hours: {
      fri: [
        ['08:00', '13:00'],
        ['15:00', '21:00'],
      ],
    },
    specialHours: [],
  };
  const now = at(FRIDAY, '09:08');
  for (const [day, start, end, expected] of [
    [FRIDAY, '20:30', '21:30', 'slotEnd closes 21:00, 20:30-21:00'],
    [FRIDAY, '20:45', '21:15', 'slotEnd closes 21:00, 20:30-21:00'],
    [FRIDAY, '22', '23', 'slotStart closes 21:00, 20:00-21:00'],
    [FRIDAY, '14h30', '15h30', 'slotStart opens 15:00, 15:00-16:00'],
    [FRIDAY, '9:15', '9:45', 'slotStart soon, 09:40-10:10'],
    [FRIDAY, '16', '16:10', 'slotEnd short, 16:00-16:30'],
    [FRIDAY, '15', '21', 'slotEnd long, 15:00-19:00'],
    [FRIDAY, '17', '16', 'slotEnd backwards, 17:00-17:30'],
    [SATURDAY, '10', '11', 'slotStart closed, 20:00-21:00'],
  ]) {
    const trouble = troubleWith(typedSpan(typed(day, start, end), store, now), store, now);
    const named = trouble.at ? ` ${formatTime(trouble.at)}` : '';
    assert.equal(`${trouble.field} ${trouble.cause}${named}, ${times(trouble.mend)}`, expected);
  }
});

test('typed times run past midnight, and the small hours of a Friday evening are Saturday', () => {
  const startOf = (...values) => readSlot(typed(...values), SNACK, MORNING).value?.slotStart;
  assert.deepEqual(
    readSlot(typed(FRIDAY, '23h45', '0h15'), SNACK, MORNING).value,
    slotOf(spanAt(at(FRIDAY, '23:45'), 30)),
  );
  assert.equal(startOf(FRIDAY, '1', '1:30'), '2027-01-09T01:00:00.000Z');
  assert.equal(startOf(SATURDAY, '1', '1:30'), '2027-01-09T01:00:00.000Z');
  assert.equal(startOf(FRIDAY, '24:00', '1'), '2027-01-09T00:00:00.000Z');
});

test('a time that cannot be read is named, and the end follows the start until it is typed', () => {
  assert.deepEqual(readSlot(typed(FRIDAY, '', '25'), SNACK, MORNING).errors, [
    { field: 'slotStart', code: 'required' },
    { field: 'slotEnd', code: 'bad_time' },
  ]);
  assert.equal(
    times(typedSpan(withLength(typed(FRIDAY, '15h10', '16'), 120), SNACK, MORNING)),
    '15:10-17:10',
  );
});

test('a slot that is tapped is the slot that is sent', () => {
  forAll(scenes, fc.constantFrom(30, 60, 120), ({ store, instant: now }, minutes) => {
    const values = withAsap({ day: dayOf(now), minutes });
    for (const span of slotsOn(store, values.day, minutes, now).slice(0, 8)) {
      const chosen = withSlot(values, span, store);
      assert.deepEqual([chosen.day, readSlot(chosen, store, now).value], [values.day, slotOf(span)]);
    }
  });
});

test('the picker opens on the first day that has a slot', () => {
  assert.equal(slotValues(null, SNACK, at('2027-01-05', '10:00')).day, FRIDAY);
  assert.equal(slotValues(null, SNACK, at(SATURDAY, '01:45')).day, '2027-01-15');
});
