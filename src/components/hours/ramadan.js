// Only the Hours screen imports this, which keeps the calendar library out of the first load.
import {
  CalendarDate,
  GregorianCalendar,
  IslamicUmalquraCalendar,
  endOfMonth,
  parseDate,
  toCalendar,
} from '@internationalized/date';
import { daysBetween } from '../../../utils/time.js';

/** @typedef {{ from: string, to: string }} Dates */

const RAMADAN = 9;
const LEEWAY_DAYS = 3;

/** @param {CalendarDate} date */
const asDay = (date) => toCalendar(date, new GregorianCalendar()).toString();

/**
 * The Ramadan that is under way or comes next, by the Umm al-Qura calendar. Morocco goes by the sighting of the
 * moon, which is often a day later.
 * @param {string} today
 */
export function nextRamadan(today) {
  const { calendar, year, month } = toCalendar(parseDate(today), new IslamicUmalquraCalendar());
  const first = new CalendarDate(calendar, month > RAMADAN ? year + 1 : year, RAMADAN, 1);
  return { from: asDay(first), to: asDay(endOfMonth(first)) };
}

/** Whether a run has these dates, give or take the moon. @param {Dates} run @param {Dates} ramadan */
export const isRamadan = (run, ramadan) =>
  Math.abs(daysBetween(run.from, ramadan.from)) <= LEEWAY_DAYS &&
  Math.abs(daysBetween(run.to, ramadan.to)) <= LEEWAY_DAYS;
