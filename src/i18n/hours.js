import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { openingAt, rangesOn, runOn } from '../../utils/hours/opening.js';
import { WEEKDAYS, weekdaysIn } from '../../utils/hours/week.js';
import { addDays, dayOf, daysBetween, formatDay, formatTime, instantAt } from '../../utils/time.js';
import { isolate } from './index';

/** @import { Timetable } from '../../utils/hours/opening.js' */
/** @import { Range } from '../../utils/hours/week.js' */
/** @import { Hours, SpecialHours, Weekday } from '../../utils/types.js' */
/** @import { Words } from './useWords' */

/** Until this hour, a close still belongs to the evening before. */
export const DAWN_MINUTES = 6 * 60;

/** "Closes at 21:00", "Opens tomorrow at 09:00". @param {Words} words @param {Timetable} store @param {number} now */
export function openingText({ t, format }, store, now) {
  const today = dayOf(now);
  if (!store.hours && !runOn(store.specialHours, today)) return t('hours.notSet');
  const { open, until } = openingAt(store, now);
  if (until === undefined) return t(open ? 'hours.allDay' : 'hours.closed');

  const change = open ? 'closes' : 'opens';
  const time = formatTime(until);
  const days = daysBetween(today, dayOf(until));
  const isTonight = open && until < instantAt(addDays(today, 1), DAWN_MINUTES);
  if (days === 0 || isTonight) return t(`hours.today.${change}`, { time });
  if (days === 1) return t(`hours.tomorrow.${change}`, { time });
  const day = formatDay(dayOf(until), format.locale, days < WEEKDAYS.length ? 'dddd' : 'dddd D MMMM');
  return t(`hours.later.${change}`, { day, time });
}

/** @param {Range} range */
const isAllDay = (range) => range.every((time) => time === '00:00');

/** @param {Words} words @param {Range} range */
export const rangeText = ({ t }, range) => (isAllDay(range) ? t('hours.allDay') : isolate(range.join('–')));

/** "Open from 08:00 to 13:00 and from 15:00 to 21:00", after the name of any special hours. @param {Words} words @param {Timetable} store @param {string} day */
export function dayHoursText({ t }, store, day) {
  const run = runOn(store.specialHours, day);
  if (!run && !store.hours) return t('slots.noHours');
  const ranges = rangesOn(store, day);
  const times = sortBy(ranges, 0).map(([open, close]) => t('slots.range', { open, close }));
  const open = ranges.some(isAllDay)
    ? t('hours.allDay')
    : t('slots.open', { ranges: times.join(t('hours.and')) });
  const text = ranges.length > 0 ? open : t('hours.closed');
  return run ? `${isolate(run.name)} · ${text}` : text;
}

/** @param {Words} words @param {Range[]} ranges */
const rangesText = (words, ranges) =>
  ranges.map((range) => rangeText(words, range)).join(words.t('hours.and')) || words.t('hours.closed');

/**
 * "Mon–Sat 09:00–19:00", "Sun Closed". Days that are all alike go unnamed.
 * @param {Words} words
 * @param {Hours} hours
 * @param {readonly Weekday[]} weekdays
 */
export function weekLines(words, hours, weekdays = WEEKDAYS) {
  /** @type {{ first: Weekday, last: Weekday, ranges: Range[] }[]} */
  const alike = [];
  for (const weekday of weekdays) {
    const ranges = hours[weekday] ?? [];
    const previous = alike.at(-1);
    if (previous && isEqual(previous.ranges, ranges)) previous.last = weekday;
    else alike.push({ first: weekday, last: weekday, ranges });
  }
  if (alike.length === 1) return [rangesText(words, alike[0].ranges)];
  return alike.map(({ first, last, ranges }) => {
    const names = [...new Set([first, last])].map((weekday) => words.t(`hours.shortDays.${weekday}`));
    return `${names.join('–')} ${rangesText(words, ranges)}`;
  });
}

/** A run's dates, then its week. @param {Words} words @param {SpecialHours} run */
export function runLines(words, run) {
  const [from, to] = [run.from, run.to].map(words.format.day);
  const dates = from === to ? from : words.t('hours.special.dates', { from, to });
  return [dates, ...weekLines(words, run.hours, weekdaysIn(run))];
}
