// When a store is open, as instants in milliseconds.
import { addDays, dayOf, daysBetween, endOfDay, instantAt } from '../time.js';
import { minutesOfRange, weekdayOf } from './week.js';

/** @import { SpecialHours, Store } from '../types.js' */

/** @typedef {Pick<Store, 'hours' | 'specialHours'>} Timetable */
/** @typedef {{ start: number, end: number }} Span Its end is not part of it. */

const WEEK_DAYS = 7;
const YEAR_DAYS = 366;

/** @type {import('./week.js').Range[]} */
const ALL_DAY = [['00:00', '00:00']];

/**
 * The run of special hours that holds on a date: the shortest, then the last in the list.
 * @param {SpecialHours[]} runs
 * @param {string} day
 * @returns {SpecialHours | undefined}
 */
export const runOn = (runs, day) =>
  runs
    .filter(({ from, to }) => from <= day && day <= to)
    .reverse()
    .sort((a, b) => daysBetween(a.from, a.to) - daysBetween(b.from, b.to))[0];

/** The ranges that open on a date. @param {Timetable} store @param {string} day */
export function rangesOn({ hours, specialHours }, day) {
  const week = runOn(specialHours, day)?.hours ?? hours;
  return week ? (week[weekdayOf(day)] ?? []) : ALL_DAY;
}

/** @param {Span[]} spans */
function joined(spans) {
  /** @type {Span[]} */
  const result = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    const last = result.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else if (start < end) result.push({ start, end });
  }
  return result;
}

/**
 * The joined ranges of a run of dates, in order. They include the day before it, whose night may reach into it.
 * @param {Timetable} store
 * @param {string} firstDay
 * @param {string} lastDay
 */
export function openSpans(store, firstDay, lastDay) {
  const days = Array.from({ length: daysBetween(firstDay, lastDay) + 2 }, (_, index) =>
    addDays(firstDay, index - 1),
  );
  return joined(
    days.flatMap((day) =>
      rangesOn(store, day)
        .map(minutesOfRange)
        .map(([open, close]) => ({ start: instantAt(day, open), end: instantAt(day, close) })),
    ),
  );
}

/**
 * Whether a store is open, and when that changes. `until` is missing where no change is in sight.
 * @param {Timetable} store
 * @param {number} now
 * @returns {{ open: boolean, until?: number }}
 */
export function openingAt(store, now) {
  const today = dayOf(now);
  const nextWithin = (/** @type {number} */ days) =>
    openSpans(store, today, addDays(today, days)).find(({ end }) => end > now);
  const span = nextWithin(WEEK_DAYS) ?? nextWithin(YEAR_DAYS);
  if (!span || span.start > now) return { open: false, until: span?.start };
  return {
    open: true,
    until: span.end < Date.parse(endOfDay(addDays(today, WEEK_DAYS))) ? span.end : undefined,
  };
}
