// Morocco time comes from moment-timezone's data alone: the zone data in Node and on older phones is an hour out.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range.js';
import 'moment/locale/ar-ma.js';
import 'moment/locale/fr.js';

/** @import { Locale } from './types.js' */

// Importing a locale makes it the global one.
moment.locale('en');

const ZONE = 'Africa/Casablanca';
const DAY = 'YYYY-MM-DD';
const MOMENT_LOCALES = { fr: 'fr', ar: 'ar-ma', en: 'en' };
const ZONED_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;

/** @param {string | number} instant @param {Locale} locale */
const inMorocco = (instant, locale) => moment.tz(instant, ZONE).locale(MOMENT_LOCALES[locale]);

/**
 * An ISO 8601 time with its zone, in the one UTC spelling that sorts as text; or null.
 * @param {string} text
 */
export function parseInstant(text) {
  const instant = ZONED_TIME.test(text) ? moment.utc(text, moment.ISO_8601, true).toISOString() : null;
  return instant && /^[1-9]/.test(instant) ? instant : null;
}

/** The date in Morocco, as YYYY-MM-DD. @param {string | number} instant */
export const dayOf = (instant) => moment.tz(instant, ZONE).format(DAY);

/** @param {string} day @param {number} count */
export const addDays = (day, count) => moment.utc(day, DAY).add(count, 'days').format(DAY);

/** @param {string} day */
export const startOfDay = (day) => moment.tz(day, DAY, ZONE).toISOString();

/** The first instant after `day`, so that a period ending there holds the whole day. @param {string} day */
export const endOfDay = (day) => startOfDay(addDays(day, 1));

/** The last day of a period that runs up to, not including, `end`. @param {string} end */
export const lastDayBefore = (end) => dayOf(Date.parse(end) - 1);

/** @param {string} day @param {Locale} locale */
export const formatDay = (day, locale) => inMorocco(startOfDay(day), locale).format('D MMMM YYYY');

/**
 * "5 January 23:30", with the year where it is not this one.
 * @param {string | number} instant @param {Locale} locale @param {number} now
 */
export function formatDateTime(instant, locale, now) {
  const time = inMorocco(instant, locale);
  return time.format(time.year() === inMorocco(now, locale).year() ? 'D MMMM HH:mm' : 'D MMMM YYYY HH:mm');
}
