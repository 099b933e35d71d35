import { LIMITS } from '../limits.js';
import { MINUTE_MS, dayOf } from '../time.js';
import { openSpans } from './opening.js';

/** @import { FieldError } from '../errorCodes.js' */
/** @import { Slot } from '../types.js' */
/** @import { Span, Timetable } from './opening.js' */

/** @param {Slot} slot @returns {Span} */
export const spanOf = ({ slotStart, slotEnd }) => ({
  start: Date.parse(slotStart),
  end: Date.parse(slotEnd),
});

/** @param {Span} span @returns {Slot} */
export const slotOf = ({ start, end }) => ({
  slotStart: new Date(start).toISOString(),
  slotEnd: new Date(end).toISOString(),
});

/** @param {Slot} slot */
export const minutesIn = ({ slotStart, slotEnd }) =>
  (Date.parse(slotEnd) - Date.parse(slotStart)) / MINUTE_MS;

/** @param {number} now */
export const earliestStart = (now) => now + LIMITS.slotNoticeMinutes * MINUTE_MS;

/** Whether a slot lies within one joined range. @param {Slot} slot @param {Timetable} store */
export function fitsHours(slot, store) {
  const { start, end } = spanOf(slot);
  return openSpans(store, dayOf(start), dayOf(end)).some((open) => open.start <= start && end <= open.end);
}

/**
 * Why a slot cannot be booked, if it cannot.
 * @param {Slot} slot
 * @param {Timetable} store
 * @param {number} now By the server's clock.
 * @returns {FieldError | undefined}
 */
export function slotError(slot, store, now) {
  const { slotMinutesMin: least, slotMinutesMax: most, slotNoticeMinutes: notice } = LIMITS;
  if (minutesIn(slot) < least) return { field: 'slotEnd', code: 'too_short', limit: least };
  if (minutesIn(slot) > most) return { field: 'slotEnd', code: 'too_long', limit: most };
  if (spanOf(slot).start < earliestStart(now)) return { field: 'slotStart', code: 'too_soon', limit: notice };
  return fitsHours(slot, store) ? undefined : { field: 'slotStart', code: 'outside_hours' };
}
