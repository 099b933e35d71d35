import { NAMED_PERIODS, readPeriod } from '../../../utils/periods.js';
import { dayOf } from '../../../utils/time.js';
import { useFilters } from '../useFilters';

/** @import { FieldError } from '../../../utils/errorCodes.js' */
/** @import { NamedPeriod, Period } from '../../../utils/periods.js' */

/** @type {NamedPeriod} */
const USUAL = '7d';

/** Days to come have no sales, and would be held against days that had. @param {Period} period @param {string} today */
const daysToCome = (period, today) =>
  /** @type {const} */ (['from', 'to'])
    .filter((field) => period[field] > today)
    .map((field) => ({ field, code: /** @type {const} */ ('too_large') }));

/**
 * The period in the address. A named one ends today, so it moves on at Morocco's midnight.
 * @param {number} now
 */
export function usePeriod(now) {
  const [{ period: name, from, to }, setFilters] = useFilters();
  const today = dayOf(now);
  const named = NAMED_PERIODS.find((each) => each === name) ?? (from || to ? undefined : USUAL);
  const typed = { from: from ?? today, to: to ?? today };
  const { value, errors } = readPeriod(named ? { period: named } : typed, now);
  /** @type {FieldError[]} */
  const faults = errors ?? daysToCome(value, today);
  const dates = value ?? typed;
  const setDates = (/** @type {Period} */ days) =>
    setFilters({ period: undefined, from: days.from, to: days.to });

  return {
    choice: named ?? /** @type {const} */ ('custom'),
    dates,
    errors: faults,
    period: faults.length === 0 ? value : undefined,
    setDates,
    /** Dates start as those on screen. @param {NamedPeriod | 'custom'} choice */
    choose: (choice) =>
      choice === 'custom' ? setDates(dates) : setFilters({ period: choice, from: undefined, to: undefined }),
  };
}
