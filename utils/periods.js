// The runs of Morocco's days that reports cover.
import { check, choice, parsed, record } from './fields.js';
import { LIMITS } from './limits.js';
import { DAY_MINUTES, addDays, clockAt, daysBetween, instantAt, parseDay } from './time.js';

/** @import { FieldError } from './errorCodes.js' */
/** @import { Report, Sales } from './types.js' */

/** Both days count. @typedef {{ from: string, to: string }} Period */
/** Times in UTC, from `start` until just before `end`. @typedef {{ start: string, end: string }} Bounds */
/** @typedef {(typeof NAMED_PERIODS)[number]} NamedPeriod */
/** @typedef {'hour' | 'day' | 'week' | 'month' | 'quarter'} BarUnit */
/** @typedef {Period & Sales & { hour?: number }} Bar */

export const NAMED_PERIODS = /** @type {const} */ (['today', '7d', '30d']);
const DAYS_IN = { today: 1, '7d': 7, '30d': 30 };
const MOST_BARS = 31;

/** A year outside 1900 to 2999 is a slip of the finger. */
const day = () =>
  parsed((text) => (/^(19|2)/.test(text) ? parseDay(text) : null), 'bad_date').when('period', {
    is: undefined,
    otherwise: (given) =>
      given.optional().test({ message: 'not_allowed', test: (text) => text === undefined }),
  });

const periodSchema = record({ period: choice(NAMED_PERIODS), from: day(), to: day() });

/** How many days it has. @param {Period} period */
export const lengthOf = ({ from, to }) => daysBetween(from, to) + 1;

/**
 * Reads a named `period`, which ends today, or the dates `from` and `to`.
 * @param {unknown} query
 * @param {number} now
 * @returns {{ value: Period, errors?: never } | { value?: never, errors: FieldError[] }}
 */
export function readPeriod(query, now) {
  const { value, errors } = check(periodSchema, query);
  if (errors) return { errors };
  const { period, from, to } = value;
  if (period) {
    const today = clockAt(now).day;
    return { value: { from: addDays(today, 1 - DAYS_IN[period]), to: today } };
  }
  if (to < from) return { errors: [{ field: 'to', code: 'ends_before_start' }] };
  if (lengthOf({ from, to }) > LIMITS.reportDays)
    return { errors: [{ field: 'to', code: 'too_long', limit: LIMITS.reportDays }] };
  return { value: { from, to } };
}

/** The one of the same length that ends on its eve. @param {Period} period @returns {Period} */
export const periodBefore = (period) => ({
  from: addDays(period.from, -lengthOf(period)),
  to: addDays(period.from, -1),
});

/** @param {Period} period @param {number} until Minutes into its last day. @returns {Bounds} */
export const boundsOf = ({ from, to }, until = DAY_MINUTES) => ({
  start: new Date(instantAt(from, 0)).toISOString(),
  end: new Date(Math.round(instantAt(to, until))).toISOString(),
});

/** What a period is compared with. Today is not over, so it is not held against a whole day. @param {Period} period @param {number} now */
export function boundsBefore(period, now) {
  const { day: today, minutes } = clockAt(now);
  return boundsOf(periodBefore(period), period.to === today ? minutes : DAY_MINUTES);
}

/** @param {Period} period */
export const daysOf = (period) =>
  Array.from({ length: lengthOf(period) }, (_, index) => {
    const date = new Date(period.from);
    date.setUTCDate(date.getUTCDate() + index);
    return date.toISOString().slice(0, period.from.length);
  });

/** @param {string} date */
const startsMonth = (date) => date.endsWith('-01');

/** Whether a day starts a new bar, from the finest unit up. @type {[BarUnit, (date: string) => boolean][]} */
const BAR_STARTS = [
  ['day', () => true],
  ['week', (date) => new Date(date).getUTCDay() === 1],
  ['month', startsMonth],
  ['quarter', (date) => startsMonth(date) && new Date(date).getUTCMonth() % 3 === 0],
];

/**
 * A report's sales in at most 31 bars: a day's hours, or else the finest unit that fits. Weeks start on Monday, and the
 * first and last bars are cut to the period.
 * @param {Pick<Report, 'from' | 'to' | 'days' | 'hours' | 'revenueByHour'>} report
 * @returns {{ unit: BarUnit, bars: Bar[] }}
 */
export function barsOf({ from, to, days, hours, revenueByHour }) {
  if (from === to) {
    const bars = hours.map((orderCount, hour) => ({
      from,
      to,
      hour,
      revenue: revenueByHour[hour],
      orderCount,
    }));
    return { unit: 'hour', bars };
  }
  const [unit, startsBar] =
    BAR_STARTS.find(([, starts]) => days.slice(1).filter((one) => starts(one.day)).length < MOST_BARS) ??
    BAR_STARTS[BAR_STARTS.length - 1];

  /** @type {Bar[]} */
  const bars = [];
  for (const { day: date, revenue, orderCount } of days) {
    if (bars.length === 0 || startsBar(date)) bars.push({ from: date, to: date, revenue: 0, orderCount: 0 });
    const bar = bars[bars.length - 1];
    bar.to = date;
    bar.revenue += revenue;
    bar.orderCount += orderCount;
  }
  return { unit, bars };
}
