// Store setup: one form, shown a step at a time.
import { usualHours } from '../hours/usual.js';
import { readWeek, weekValues } from './hoursForm.js';
import { readStore, storeValues } from './storeForm.js';

/** @import { FieldError } from '../errorCodes.js' */
/** @import { WeekValues } from './hoursForm.js' */

/** @typedef {(typeof STEPS)[number]} Step */
/** @typedef {ReturnType<typeof setupValues>} SetupValues */

export const STEPS = /** @type {const} */ (['identity', 'place', 'hours']);

/** @type {Record<string, Step | undefined>} */
const STEP_OF_FIELD = {
  name: 'identity',
  businessType: 'identity',
  phone: 'identity',
  address: 'place',
  postalCode: 'place',
  lat: 'place',
  lng: 'place',
};

export const setupValues = () => ({ ...storeValues(), hours: /** @type {WeekValues | null} */ (null) });

/** The week follows the type of business until the owner changes it. @param {SetupValues} values */
export const weekOf = ({ hours, businessType }) => hours ?? weekValues(usualHours(businessType || 'other'));

/** @param {FieldError} error */
const stepOf = ({ field }) => STEP_OF_FIELD[field] ?? 'hours';

/** The earliest step that holds one of these errors. @param {FieldError[]} errors */
export const firstStepWith = (errors) => STEPS.find((step) => errors.some((error) => stepOf(error) === step));

/**
 * The errors of the steps up to this one. The request is there once every step is right.
 * @param {SetupValues} values
 * @param {Step} step
 * @returns {import('./readForm.js').FormReading<import('../schemas.js').StoreInput | undefined>}
 */
export function readSetup(values, step) {
  const { hours: _typed, ...details } = values;
  const store = readStore(details);
  const week = readWeek(weekOf(values));
  const errors = [...(store.errors ?? []), ...(week.errors ?? [])].filter(
    (error) => STEPS.indexOf(stepOf(error)) <= STEPS.indexOf(step),
  );
  if (errors.length > 0) return { errors };
  return { value: store.value && week.value && { ...store.value, hours: week.value } };
}
