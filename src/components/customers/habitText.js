import { dayOf, formatDay } from '../../../utils/time.js';
import { serverNow } from '../../platform/clock';

/** @import { Words } from '../../i18n/useWords' */

/** "9 May", with the year where it is not this one. @param {Words} words @param {string} instant */
export function shortDayText({ format }, instant) {
  const day = dayOf(instant);
  const isThisYear = day.slice(0, 4) === dayOf(serverNow()).slice(0, 4);
  return formatDay(day, format.locale, isThisYear ? 'D MMM' : 'D MMM YYYY');
}

/** "18 h" in French, and otherwise "18:00". @param {Words} words @param {number} hour */
export const hourText = ({ format }, hour) =>
  format.locale === 'fr' ? `${hour}\u00a0h` : `${String(hour).padStart(2, '0')}:00`;
