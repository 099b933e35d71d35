// The slots that the app proposes. Each of them passes `slotError`.
import clamp from 'lodash/clamp.js';
import minBy from 'lodash/minBy.js';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';
import { LIMITS } from '../limits.js';
import { DAY_MINUTES, MINUTE_MS, addDays, dayOf, instantAt } from '../time.js';
import { openSpans, rangesOn } from './opening.js';
import { earliestStart } from './slots.js';
import { minutesOfRange } from './week.js';

/** @import { Span, Timetable } from './opening.js' */

export const DAYS_OFFERED = 14;

const STEP_MS = 30 * MINUTE_MS;
const SHORTEST_MS = LIMITS.slotMinutesMin * MINUTE_MS;
const LONGEST_MS = LIMITS.slotMinutesMax * MINUTE_MS;

/** @param {number} instant @param {number} step */
const roundedUp = (instant, step) => Math.ceil(instant / step) * step;

/** A round time, which leaves at least a minute to save it. @param {number} now */
export const firstStart = (now) => roundedUp(earliestStart(now) + MINUTE_MS, 5 * MINUTE_MS);

/** Midnight, or the close of a range that runs past it. @param {Timetable} store @param {string} day */
export const closeOfDay = (store, day) =>
  instantAt(day, Math.max(DAY_MINUTES, ...rangesOn(store, day).map((times) => minutesOfRange(times)[1])));

/**
 * The slots of one length that start on a day or in its night: each half hour, and at both ends of each range.
 * @param {Timetable} store
 * @param {string} day
 * @param {number} minutes
 * @param {number} now
 * @returns {Span[]}
 */
export function slotsOn(store, day, minutes, now) {
  const length = minutes * MINUTE_MS;
  const from = Math.max(instantAt(day, 0), firstStart(now));
  const until = closeOfDay(store, day);
  return openSpans(store, day, addDays(day, 2)).flatMap((open) => {
    const last = open.end - length;
    return uniq([open.start, ...range(roundedUp(open.start, STEP_MS), last, STEP_MS), last])
      .filter((start) => start >= Math.max(from, open.start) && start <= last && start < until)
      .map((start) => ({ start, end: start + length }));
  });
}

/**
 * The slot closest to one that cannot be booked. It keeps the start if it can, and otherwise the length.
 * @param {Span} wanted
 * @param {Timetable} store
 * @param {number} now
 * @returns {Span | undefined}
 */
export function nearestSlot(wanted, store, now) {
  const length = clamp(wanted.end - wanted.start, SHORTEST_MS, LONGEST_MS);
  const day = dayOf(Math.max(wanted.start, now));
  const candidates = openSpans(store, day, addDays(day, DAYS_OFFERED)).flatMap((open) => {
    const stays =
      wanted.start >= Math.max(open.start, earliestStart(now)) && wanted.start + SHORTEST_MS <= open.end;
    const start = stays
      ? wanted.start
      : Math.max(open.start, firstStart(now), Math.min(wanted.start, open.end - length));
    const end = Math.min(start + length, open.end);
    return end - start >= SHORTEST_MS ? [{ start, end }] : [];
  });
  return minBy(candidates, ({ start }) => Math.abs(start - wanted.start));
}
