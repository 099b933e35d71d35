import { DAYS_OFFERED, closeOfDay, nearestSlot, slotsOn } from '../hours/offer.js';
import { openSpans } from '../hours/opening.js';
import { minutesIn, slotError, slotOf, spanOf } from '../hours/slots.js';
import { parseTime } from '../hours/typedTime.js';
import { minutesOf } from '../hours/week.js';
import { LIMITS } from '../limits.js';
import { DAY_MINUTES, MINUTE_MS, addDays, dayOf, formatTime, instantAt } from '../time.js';

/** @import { Span, Timetable } from '../hours/opening.js' */
/** @import { Slot } from '../types.js' */

/**
 * @typedef {object} SlotValues
 * @property {boolean} asap
 * @property {string} day The day whose slots are shown.
 * @property {number} minutes Their length.
 * @property {string} slotStart As typed.
 * @property {string | null} slotEnd As typed. Null follows the start, at that length.
 * @property {number | null} pickedStart The start of a slot that was tapped: its time alone may fit two dates.
 */

/**
 * Why a slot cannot be booked, and the nearest one that can.
 * @typedef {object} Trouble
 * @property {'slotStart' | 'slotEnd'} field
 * @property {'backwards' | 'short' | 'long' | 'soon' | 'closes' | 'opens' | 'closed'} cause
 * @property {number} [at] The time that the cause names.
 * @property {Span} [mend]
 */

export const SLOT_LENGTHS = /** @type {const} */ ([30, 60, 120]);

/** An end that would make a slot longer than this was meant for the same day, before the start. */
const BACKWARDS_MINUTES = DAY_MINUTES / 2;

/** @param {number} now */
export const daysOffered = (now) =>
  Array.from({ length: DAYS_OFFERED }, (_, index) => addDays(dayOf(now), index));

/** @param {SlotValues} values @param {Span} span @param {Timetable} store @returns {SlotValues} */
export function withSlot(values, span, store) {
  const minutes = minutesIn(slotOf(span));
  const isUsual = SLOT_LENGTHS.some((length) => length === minutes);
  const isShown = dayOf(span.start) >= values.day && span.start < closeOfDay(store, values.day);
  return {
    asap: false,
    day: isShown ? values.day : dayOf(span.start),
    minutes: isUsual ? minutes : values.minutes,
    slotStart: formatTime(span.start),
    slotEnd: isUsual ? null : formatTime(span.end),
    pickedStart: span.start,
  };
}

/** @param {Pick<SlotValues, 'day' | 'minutes'>} values @returns {SlotValues} */
export const withAsap = ({ day, minutes }) => ({
  asap: true,
  day,
  minutes,
  slotStart: '',
  slotEnd: null,
  pickedStart: null,
});

/** @param {SlotValues} values @param {string} day @returns {SlotValues} */
export const withDay = (values, day) =>
  day === values.day ? values : { ...values, asap: false, day, pickedStart: null };

/** @param {SlotValues} values @param {number} minutes @returns {SlotValues} */
export const withLength = (values, minutes) => ({ ...values, minutes, slotEnd: null });

/** @param {SlotValues} values @param {string} slotStart @returns {SlotValues} */
export const withStart = (values, slotStart) => ({ ...values, asap: false, slotStart, pickedStart: null });

/** @param {SlotValues} values @param {string} slotEnd @returns {SlotValues} */
export const withEnd = (values, slotEnd) => ({ ...values, asap: false, slotEnd });

/** Opens on the slot's day, or with none on the first day that has any. @param {Slot | null} slot @param {Timetable} store @param {number} now */
export function slotValues(slot, store, now) {
  const [minutes] = SLOT_LENGTHS;
  if (slot) return withSlot(withAsap({ day: dayOf(slot.slotStart), minutes }), spanOf(slot), store);
  const days = daysOffered(now);
  return withAsap({
    day: days.find((day) => slotsOn(store, day, minutes, now).length > 0) ?? days[0],
    minutes,
  });
}

/**
 * A typed start is on the chosen date. Where the shop is shut then, or that time has passed, and it is open at that
 * time in the night that follows, the night is meant.
 * @param {string} day @param {number} minutes @param {Timetable} store @param {number} now
 */
function startOn(day, minutes, store, now) {
  const [sameDate, inTheNight] = [instantAt(day, minutes), instantAt(day, minutes + DAY_MINUTES)];
  if (inTheNight > closeOfDay(store, day)) return sameDate;
  const isOpen = openSpans(store, day, day).some(({ start, end }) => start <= sameDate && sameDate < end);
  return isOpen && sameDate >= now ? sameDate : inTheNight;
}

/** The ends of the slot, as far as they can be read. @param {SlotValues} values @param {Timetable} store @param {number} now @returns {Partial<Span>} */
export function typedSpan({ day, minutes, slotStart, slotEnd, pickedStart }, store, now) {
  const from = parseTime(slotStart).value;
  if (from === undefined) return {};
  const start = pickedStart ?? startOn(day, from, store, now);
  if (slotEnd === null) return { start, end: start + minutes * MINUTE_MS };
  const to = parseTime(slotEnd).value;
  if (to === undefined) return { start };
  return { start, end: instantAt(dayOf(start), to < minutesOf(formatTime(start)) ? to + DAY_MINUTES : to) };
}

/**
 * Null is as soon as possible.
 * @param {SlotValues} values @param {Timetable} store @param {number} now
 * @returns {import('./readForm.js').FormReading<Slot | null>}
 */
export function readSlot(values, store, now) {
  if (values.asap) return { value: null };
  const { start, end } = typedSpan(values, store, now);
  if (start === undefined || end === undefined) {
    return {
      errors: /** @type {const} */ (['slotStart', 'slotEnd']).flatMap((field) => {
        const code = values[field] === null ? undefined : parseTime(values[field]).code;
        return code ? [{ field, code }] : [];
      }),
    };
  }
  const slot = slotOf({ start, end });
  const error = slotError(slot, store, now);
  return error ? { errors: [error] } : { value: slot };
}

/** @param {Span} span @param {Timetable} store @returns {Trouble} */
function closure({ start, end }, store) {
  const day = dayOf(start);
  const spans = openSpans(store, day, dayOf(end));
  const around = spans.find((open) => open.start <= start && start < open.end);
  if (around) return { field: 'slotEnd', cause: 'closes', at: around.end };
  const next = spans.find((open) => open.start > start && dayOf(open.start) === day);
  if (next) return { field: 'slotStart', cause: 'opens', at: next.start };
  const last = spans.filter((open) => open.end <= start && open.end > instantAt(day, 0)).at(-1);
  return last
    ? { field: 'slotStart', cause: 'closes', at: last.end }
    : { field: 'slotStart', cause: 'closed' };
}

/** @param {Span} span @param {Timetable} store @param {number} now @returns {Trouble | undefined} */
export function troubleWith(span, store, now) {
  const slot = slotOf(span);
  const error = slotError(slot, store, now);
  if (!error) return undefined;
  if (minutesIn(slot) > BACKWARDS_MINUTES) {
    const shortest = { start: span.start, end: span.start + LIMITS.slotMinutesMin * MINUTE_MS };
    return { field: 'slotEnd', cause: 'backwards', mend: nearestSlot(shortest, store, now) };
  }
  const mend = nearestSlot(span, store, now);
  if (error.code === 'outside_hours') return { ...closure(span, store), mend };
  if (error.code === 'too_soon') return { field: 'slotStart', cause: 'soon', mend };
  return { field: 'slotEnd', cause: error.code === 'too_short' ? 'short' : 'long', mend };
}
