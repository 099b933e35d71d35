import { dayOf, daysBetween, formatDay, formatTime } from '../../../utils/time.js';

/** @import { Words } from '../../i18n/useWords' */

/** "Today", "Yesterday", a weekday, or else the date in `pattern`. @param {Words} words @param {string} day @param {string} today @param {string} pattern */
function named({ t, format }, day, today, pattern) {
  const ago = daysBetween(day, today);
  if (ago === 0) return t('chat.today');
  if (ago === 1) return t('chat.yesterday');
  return formatDay(day, format.locale, ago > 1 && ago < 7 ? 'dddd' : pattern);
}

/** @param {Words} words @param {string} day @param {string} today */
export const dayMark = (words, day, today) =>
  named(words, day, today, day.slice(0, 4) === today.slice(0, 4) ? 'dddd D MMMM' : 'D MMMM YYYY');

/** As short as a row needs it. @param {Words} words @param {string} instant @param {string} today */
export const rowTime = (words, instant, today) =>
  dayOf(instant) === today ? formatTime(instant) : named(words, dayOf(instant), today, 'DD/MM/YY');
