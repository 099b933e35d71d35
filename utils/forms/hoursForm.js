import compact from 'lodash/compact.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { record } from '../fields.js';
import { hoursSchema, specialHoursSchema } from '../hours/schema.js';
import { parseTime } from '../hours/typedTime.js';
import { WEEKDAYS, eachWeekday, minutesOfRange, timeOf } from '../hours/week.js';
import { DAY_MINUTES } from '../time.js';
import { mergeValues } from './meanwhile.js';
import { readForm } from './readForm.js';

/** @import { Range } from '../hours/week.js' */
/** @import { Hours, SpecialHours, Store, Weekday } from '../types.js' */
/** @import { FormReading, TakeNumber } from './readForm.js' */

/** @typedef {Record<Weekday, Range[]>} WeekValues Every day, with its times as they were typed. */
/** @typedef {Omit<SpecialHours, 'hours'> & { hours: WeekValues }} RunValues */
/** @typedef {{ hours: WeekValues | null, specialHours: RunValues[] }} HoursValues */

const timetableSchema = record({ hours: hoursSchema, specialHours: specialHoursSchema });

/** @type {Range[]} */
const PLAIN_DAY = [['09:00', '19:00']];
const LUNCH = { from: 13 * 60, to: 15 * 60 };

/** @param {Hours} hours @returns {WeekValues} */
export const weekValues = (hours) => eachWeekday((weekday) => hours[weekday] ?? []);

/** @param {Pick<Store, 'hours' | 'specialHours'> | undefined} store @returns {HoursValues} */
export const hoursValues = (store) => ({
  hours: store?.hours ? weekValues(store.hours) : null,
  specialHours: (store?.specialHours ?? []).map((run) => ({ ...run, hours: weekValues(run.hours) })),
});

/** @param {WeekValues} week @param {string} name @param {TakeNumber} number */
const weekRequest = (week, name, number) =>
  mapValues(week, (ranges, weekday) =>
    ranges.map((range, index) =>
      range.map((typed, end) =>
        timeOf(number(`${name}.${weekday}[${index}][${end}]`, parseTime(typed)) ?? 0),
      ),
    ),
  );

/** @param {HoursValues} values */
export const readHours = ({ hours, specialHours }) =>
  readForm(timetableSchema, (number) => ({
    hours: hours && weekRequest(hours, 'hours', number),
    specialHours: specialHours.map((run, index) => ({
      ...run,
      hours: weekRequest(run.hours, `specialHours[${index}].hours`, number),
    })),
  }));

/** A week alone, as a form's field `hours`. @param {WeekValues} week @returns {FormReading<Hours>} */
export function readWeek(week) {
  const { value, errors } = readHours({ hours: week, specialHours: [] });
  return errors ? { errors } : { value: value.hours ?? {} };
}

/** A typed range as it would be stored, if both its times can be read. @param {Range} range @returns {Range | undefined} */
export function readRange(range) {
  const [open, close] = range.map((typed) => parseTime(typed).value);
  return open === undefined || close === undefined ? undefined : [timeOf(open), timeOf(close)];
}

/** @param {Range[]} ranges */
export const isReadable = (ranges) => ranges.every(readRange);

/** What a day that was closed opens with: the times of the week's first open day. @param {WeekValues} week */
export const rangesToOpen = (week) =>
  WEEKDAYS.map((weekday) => week[weekday]).find((ranges) => ranges.length > 0 && isReadable(ranges)) ??
  PLAIN_DAY;

/**
 * Splits the day's last range around a break, and keeps its closing time. Lunch is the break wherever it fits.
 * @param {Range[]} ranges
 * @returns {Range[]}
 */
export function withBreak(ranges) {
  const last = ranges[ranges.length - 1];
  const read = readRange(last);
  const [open, close] = read ? minutesOfRange(read) : [0, 0];
  const middle = Math.floor((open + close) / 120) * 60;
  const pause = [LUNCH, { from: middle, to: middle + 60 }].find(
    // A range that opened after midnight would fall at the start of this day, not at its end.
    ({ from, to }) => open < from && to < Math.min(close, DAY_MINUTES),
  );
  if (!pause) return [...ranges, ['', '']];
  return [...ranges.slice(0, -1), [last[0], timeOf(pause.from)], [timeOf(pause.to), last[1]]];
}

/** Changes to different days of the week are both kept. @param {HoursValues} base @param {HoursValues} mine @param {HoursValues} theirs */
export function mergeHours(base, mine, theirs) {
  const whole = mergeValues(base, mine, theirs);
  const [before, own, other] = [base.hours, mine.hours, theirs.hours];
  if (!before || !own || !other) return whole;

  const hours = eachWeekday((day) => (isEqual(own[day], before[day]) ? other[day] : own[day]));
  const clash = WEEKDAYS.some((day) => !isEqual(other[day], before[day]) && !isEqual(other[day], hours[day]));
  return { values: { ...whole.values, hours }, clashes: clash ? ['hours'] : [] };
}

/** The week as it would be stored, without the ranges that cannot be read. @param {WeekValues} week */
export const readableWeek = (week) => eachWeekday((weekday) => compact(week[weekday].map(readRange)));

/** @param {WeekValues} week */
export const isClosedAllWeek = (week) => WEEKDAYS.every((weekday) => week[weekday].length === 0);

/** The usual times, on every day: a run may fall on a day that is usually closed. @param {WeekValues} usual */
export const openAllWeek = (usual) =>
  eachWeekday((weekday) => (usual[weekday].length > 0 ? usual[weekday] : rangesToOpen(usual)));

/** A run of one day stays so when it is moved, and no run ends before it starts. @param {RunValues} run @param {string} from */
export const withFirstDay = (run, from) => ({
  ...run,
  from,
  to: run.to === run.from || run.to < from ? from : run.to,
});
