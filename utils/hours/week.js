import { DAY_MINUTES } from '../time.js';

/** @import { Weekday } from '../types.js' */

export const WEEKDAYS = /** @type {const} */ (['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun']);

/** @param {string} day */
export const weekdayOf = (day) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7];

/** @template Value @param {(weekday: Weekday) => Value} valueOf */
export const eachWeekday = (valueOf) =>
  /** @type {Record<Weekday, Value>} */ (
    Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, valueOf(weekday)]))
  );

/** @param {string} time As HH:MM. */
export const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/**
 * Both ends in minutes since the midnight before it opens. A close at or before its open is on the next day.
 * @param {[open: string, close: string]} range
 */
export function minutesOfRange(range) {
  const [open, close] = range.map(minutesOf);
  return [open, close > open ? close : close + DAY_MINUTES];
}
