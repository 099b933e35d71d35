import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  barsOf,
  boundsBefore,
  boundsOf,
  daysOf,
  lengthOf,
  periodBefore,
  readPeriod,
} from '../../utils/periods.js';
import { addDays, clockAt, dayOf, formatTime } from '../../utils/time.js';
import { forAll } from './property.js';

process.env.TZ = 'Pacific/Auckland';

const HOUR_MS = 3_600_000;
const CHANGES = ['2026-02-15', '2026-03-22', '2026-09-20'];

const day = fc.oneof(
  fc.nat(1_200).map((days) => addDays('2024-06-01', days)),
  fc
    .tuple(fc.constantFrom(...CHANGES), fc.integer({ min: -1, max: 1 }))
    .map(([date, days]) => addDays(date, days)),
);
const instant = fc
  .tuple(day, fc.integer({ min: -2 * HOUR_MS, max: 24 * HOUR_MS }))
  .map(([date, ms]) => Date.parse(date) + ms);
const period = fc
  .tuple(day, fc.oneof(fc.nat(40), fc.nat(1_099)))
  .map(([to, more]) => ({ from: addDays(to, -more), to }));
const oneDay = (date) => ({ from: date, to: date });

function reportOn({ from, to }) {
  const days = daysOf({ from, to }).map((date, index) => ({
    day: date,
    revenue: 7 * index + 1,
    orderCount: index % 3,
  }));
  const inOneHour = (count) => Array(24).fill(0).fill(count, 9, 10);
  return { from, to, days, hours: inOneHour(days[0].orderCount), revenueByHour: inOneHour(days[0].revenue) };
}

test("a named period ends on Morocco's today, and includes it", () => {
  const now = Date.parse('2026-06-30T23:30Z');
  assert.deepEqual(
    ['today', '7d', '30d'].map((name) => readPeriod({ period: name }, now).value),
    ['2026-07-01', '2026-06-25', '2026-06-02'].map((from) => ({ from, to: '2026-07-01' })),
  );
});

test('two dates in order are a period of up to 1,100 days', () => {
  forAll(period, (dates) => assert.deepEqual(readPeriod(dates, 0), { value: dates }));
  assert.deepEqual(readPeriod({ from: '2024-01-01', to: '2027-01-05' }, 0).errors, [
    { field: 'to', code: 'too_long', limit: 1_100 },
  ]);
  assert.deepEqual(
    readPeriod({ from: '', to: '05/01/2027' }, 0)
      .errors.map(({ field, code }) => `${field}: ${code}`)
      .sort(),
    ['from: required', 'to: bad_date'],
  );
});

test('the days on which the clocks changed have 25, 23 and 25 hours', () => {
  const hours = CHANGES.map(oneDay)
    .map((one) => boundsOf(one))
    .map(({ start, end }) => (Date.parse(end) - Date.parse(start)) / HOUR_MS);
  assert.deepEqual(hours, [25, 23, 25]);
});

test('the quick clock agrees with the formats', () => {
  forAll(instant, (time) => {
    const { day: date, hour, minutes } = clockAt(time);
    const [hh, mm] = formatTime(time).split(':').map(Number);
    assert.deepEqual([date, hour, Math.floor(minutes)], [dayOf(time), hh, 60 * hh + mm]);
  });
});

test("a period's bounds hold its days, and not a millisecond more", () => {
  forAll(period, ({ from, to }) => {
    const [start, end] = Object.values(boundsOf({ from, to })).map(Date.parse);
    assert.deepEqual([start - 1, start, end - 1, end].map(dayOf), [
      addDays(from, -1),
      from,
      to,
      addDays(to, 1),
    ]);
  });
});

test('the period before is as long, and ends where this one starts', () => {
  forAll(period, (dates) => {
    assert.equal(lengthOf(periodBefore(dates)), daysOf(dates).length);
    assert.equal(boundsBefore(dates, Date.parse('2030-01-01')).end, boundsOf(dates).start);
  });
});

test('when a period ends today, the one before stops at the same time on the clock', () => {
  forAll(instant, fc.constantFrom('today', '7d', '30d'), (now, name) => {
    const dates = readPeriod({ period: name }, now).value;
    const { end } = boundsBefore(dates, now);
    const wasSkipped = dayOf(end) === '2026-03-22' && formatTime(now).startsWith('02');
    assert.deepEqual(
      [dayOf(end), formatTime(end)],
      [addDays(dates.from, -1), wasSkipped ? '03:00' : formatTime(now)],
    );
  });
});

test('at most 31 bars cover a period with no gap, and add up to it', () => {
  forAll(period, (dates) => {
    const report = reportOn(dates);
    const { unit, bars } = barsOf(report);
    assert.ok(bars.length <= 31);
    for (const figure of ['revenue', 'orderCount'])
      assert.equal(sumBy(bars, figure), sumBy(report.days, figure));
    if (unit !== 'hour') assert.deepEqual(bars.flatMap(daysOf), daysOf(dates));
  });
});

test('bars are of the finest unit that fits', () => {
  const summary = (to) => {
    const { unit, bars } = barsOf(reportOn({ from: '2026-01-01', to }));
    return [unit, bars.length, bars[1].from];
  };
  assert.deepEqual(
    ['2026-01-01', '2026-01-31', '2026-02-01', '2026-08-02', '2026-08-03', '2028-07-31', '2028-08-01'].map(
      summary,
    ),
    [
      ['hour', 24, '2026-01-01'],
      ['day', 31, '2026-01-02'],
      ['week', 5, '2026-01-05'],
      ['week', 31, '2026-01-05'],
      ['month', 8, '2026-02-01'],
      ['month', 31, '2026-02-01'],
      ['quarter', 11, '2026-04-01'],
    ],
  );
});
