import { eachWeekday } from './week.js';

/** @import { BusinessType, Hours, Weekday } from '../types.js' */

/** @type {Record<BusinessType, { ranges: string[], closed?: Weekday }>} */
const USUAL = {
  grocery: { ranges: ['08:00-22:00'] },
  restaurant: { ranges: ['12:00-23:00'] },
  handcraft: { ranges: ['09:30-13:00', '15:00-20:00'], closed: 'sun' },
  other: { ranges: ['09:00-19:00'], closed: 'sun' },
};

/** A week for the owner to start from. @param {BusinessType} businessType @returns {Hours} */
export function usualHours(businessType) {
  const { ranges, closed } = USUAL[businessType];
  return eachWeekday((weekday) =>
    weekday === closed ? [] : ranges.map((range) => /** @type {[string, string]} */ (range.split('-'))),
  );
}
