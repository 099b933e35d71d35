import compact from 'lodash/compact.js';
import differenceWith from 'lodash/differenceWith.js';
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

/** Changes to different days are both kept. @param {WeekValues} base @param {WeekValues} mine @param {WeekValues} theirs */
function mergeWeeks(base, mine, theirs) {
  const hours = eachWeekday((day) => (isEqual(mine[day], base[day]) ? theirs[day] : mine[day]));
  const clash = WEEKDAYS.some((day) => !isEqual(theirs[day], base[day]) && !isEqual(theirs[day], hours[day]));
  return { hours, clash };
}

/** @param {RunValues[]} runs @param {RunValues[]} others */
export const runsNotIn = (runs, others) => differenceWith(runs, others, isEqual);

/**
 * Their versions of a run that I wrote too: it has the same name, on dates that meet. Kept beside mine, it could
 * hold in its place.
 * @param {RunValues[]} base
 * @param {RunValues[]} mine
 * @param {RunValues[]} theirs
 */
const rivalRuns = (base, mine, theirs) =>
  runsNotIn(theirs, [...base, ...mine]).filter(({ name, from, to }) =>
    runsNotIn(mine, base).some((own) => own.name === name && own.from <= to && from <= own.to),
  );

/** As `mergeValues`, but by the day and by the run. @param {HoursValues} base @param {HoursValues} mine @param {HoursValues} theirs */
export function mergeHours(base, mine, theirs) {
  const { values, clashes } = mergeValues(base, mine, theirs);
  const { hours, clash } =
    base.hours && mine.hours && theirs.hours
      ? mergeWeeks(base.hours, mine.hours, theirs.hours)
      : { hours: values.hours, clash: clashes.includes('hours') };
  const rivals = rivalRuns(base.specialHours, mine.specialHours, theirs.specialHours);
  return {
    values: { hours, specialHours: runsNotIn(values.specialHours, rivals) },
    clashes: compact([clash && 'hours', rivals.length > 0 && 'specialHours']),
  };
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
