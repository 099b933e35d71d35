import { DAY_MINUTES, addDays, daysBetween } from '../time.js';

/** @import { Weekday } from '../types.js' */

/** @typedef {[open: string, close: string]} Range */

export const WEEKDAYS = /** @type {const} */ (['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);

/** @param {string} day */
export const weekdayOf = (day) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7];

/** The weekdays that a run of dates holds, in the week's order or, for a short run, in its own. @param {{ from: string, to: string }} run */
export function weekdaysIn({ from, to }) {
  const length = daysBetween(from, to) + 1;
  if (length >= WEEKDAYS.length || length < 1) return [...WEEKDAYS];
  return Array.from({ length }, (_, index) => weekdayOf(addDays(from, index)));
}

/** @template Value @param {(weekday: Weekday) => Value} valueOf */
export const eachWeekday = (valueOf) =>
  /** @type {Record<Weekday, Value>} */ (
    Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, valueOf(weekday)]))
  );

/** @param {string} time As HH:MM. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** HH:MM on the clock. @param {number} minutes Since a midnight. */
export const timeOf = (minutes) =>
  [Math.floor((minutes % DAY_MINUTES) / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');

/**
 * Both ends in minutes since the midnight before it opens. A close at or before its open is on the next day.
 * @param {Range} range
 */
export function minutesOfRange(range) {
  const [open, close] = range.map(minutesOf);
  return [open, close > open ? close : close + DAY_MINUTES];
}
