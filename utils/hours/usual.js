// Weeks for the owner to start from.
import { eachWeekday } from './week.js';

/** @import { BusinessType, Hours, Weekday } from '../types.js' */
/** @import { Range } from './week.js' */

/** @type {Record<BusinessType, { usual: string[], ramadan: string[], closed?: Weekday }>} */
const BY_TYPE = {
  grocery: { usual: ['08:00-22:00'], ramadan: ['10:00-18:00', '20:00-00:00'] },
  restaurant: { usual: ['12:00-23:00'], ramadan: ['17:00-02:00'] },
  handcraft: { usual: ['09:30-13:00', '15:00-20:00'], ramadan: ['10:00-17:00'], closed: 'sun' },
  other: { usual: ['09:00-19:00'], ramadan: ['10:00-17:00'], closed: 'sun' },
};

/** @param {string[]} ranges @param {(weekday: Weekday) => boolean} isClosed */
const weekOf = (ranges, isClosed) =>
  eachWeekday((weekday) =>
    isClosed(weekday) ? [] : ranges.map((range) => /** @type {Range} */ (range.split('-'))),
  );

/** @param {BusinessType} businessType @returns {Hours} */
export const usualHours = (businessType) =>
  weekOf(BY_TYPE[businessType].usual, (weekday) => weekday === BY_TYPE[businessType].closed);

/** The store's closed days stay closed. @param {BusinessType} businessType @param {Hours | null} hours @returns {Hours} */
export const ramadanHours = (businessType, hours) =>
  weekOf(BY_TYPE[businessType].ramadan, (weekday) => hours !== null && !hours[weekday]?.length);
