import { formatWhole } from '../../../utils/numbers.js';
import { daysBetween, formatDay } from '../../../utils/time.js';
import { isolate } from '../../i18n/index';

/** @import { Words } from '../../i18n/useWords' */

/** Stands for a figure with nothing to divide by. */
export const DASH = '–';

/** A date this recent goes without its year. */
const RECENT_DAYS = 300;

/**
 * "6–12 May", with the months and the years as far as they are needed.
 * @param {Words} words @param {{ from: string, to: string }} days @param {string} today
 */
export function datesText({ format: { locale } }, { from, to }, today) {
  const month = 'D\u00a0MMM';
  const whole = daysBetween(from, today) <= RECENT_DAYS ? month : `${month}\u00a0YYYY`;
  const last = formatDay(to, locale, whole);
  if (from === to) return last;
  if (from.startsWith(to.slice(0, 7))) return `${formatDay(from, locale, 'D')}–${last}`;
  return `${formatDay(from, locale, from.startsWith(to.slice(0, 4)) ? month : whole)} – ${last}`;
}

/** To a tenth of a percent, with no sign. @param {Words} words @param {number} fraction */
function percent({ format: { locale } }, fraction) {
  const tenths = Math.round(Math.abs(fraction) * 1_000);
  const digits = `${formatWhole(Math.floor(tenths / 10))}${locale === 'fr' ? ',' : '.'}${tenths % 10}`;
  return locale === 'fr' ? `${digits}\u00a0%` : `${digits}%`;
}

/** @param {Words} words @param {number | null} rate */
export const rateText = (words, rate) => (rate === null ? DASH : isolate(percent(words, rate)));

/**
 * How a figure stands to the one before. There is no percentage of nothing.
 * @param {Words} words @param {number} now @param {number} before
 */
export function changeOf(words, now, before) {
  if (before === 0) return undefined;
  const trend = now === before ? 'level' : now > before ? 'up' : 'down';
  const sign = { up: '+', down: '−', level: '' }[trend];
  return /** @type {const} */ ({ trend, text: isolate(sign + percent(words, (now - before) / before)) });
}

/** For a chart's axis: "18h". @param {Words} words @param {number} hour */
export const hourTick = ({ format: { locale } }, hour) => (locale === 'fr' ? `${hour}\u00a0h` : `${hour}:00`);

/** "18:00–19:00". @param {number} hour */
export const hourName = (hour) =>
  isolate([hour, hour + 1].map((each) => `${String(each).padStart(2, '0')}:00`).join('–'));
