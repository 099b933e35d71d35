import { LIMITS } from '../limits.js';
import { formatAmount, parseAmount } from '../money.js';
import { areaSchema } from '../places/areaSchema.js';
import { outlineFault } from '../places/geometry.js';
import { isBlank, plainText } from '../text.js';
import { readForm } from './readForm.js';

/** @import { Area, Locale, Pin } from '../types.js' */

/**
 * It holds a circle and a polygon at once, so that trying the other shape loses nothing.
 * @typedef {Pick<Area, 'name' | 'shape' | 'centerLat' | 'centerLng' | 'active'> & {
 *   radiusKm: string, points: NonNullable<Area['points']>, deliveryFee: string, minOrder: string
 * }} AreaValues
 */

const USUAL_RADIUS_KM = 3;
const RADIUS = /^(\d*)(?:[.,٫،](\d*))? ?(?:(km|كم|كلم)|(m|م|متر))?$/i;

/** Half of one outline and half of another is no outline, so these change together. */
export const OUTLINE_FIELDS = ['shape', 'centerLat', 'centerLng', 'radiusKm', 'points'];

/** @param {number} km @param {Locale} locale */
export const formatRadius = (km, locale) => String(km).replace('.', locale === 'fr' ? ',' : '.');

/** Reads kilometres, or metres where the text says so. @param {string} typed @returns {import('../numbers.js').Reading} */
export function parseRadius(typed) {
  if (isBlank(typed)) return { code: 'required' };
  const [, whole = '', fraction = '', , metres] = RADIUS.exec(plainText(typed)) ?? [];
  if (whole + fraction === '') return { code: 'bad_number' };
  const value = Number(`0${whole}.${fraction}`) / (metres ? 1000 : 1);
  if (value < LIMITS.radiusKmMin) return { code: 'too_small' };
  return value > LIMITS.radiusKmMax ? { code: 'too_large' } : { value };
}

/**
 * @param {Area | undefined} area
 * @param {Locale} locale
 * @param {Pin | null} storePin A new area starts as a circle around it.
 * @returns {AreaValues}
 */
export function areaValues(area, locale, storePin) {
  const amount = (/** @type {number | undefined} */ centimes) =>
    centimes ? formatAmount(centimes, locale) : '';
  return {
    name: area?.name ?? '',
    shape: area?.shape ?? 'circle',
    centerLat: area?.centerLat ?? storePin?.lat ?? null,
    centerLng: area?.centerLng ?? storePin?.lng ?? null,
    radiusKm: formatRadius(area?.radiusKm ?? USUAL_RADIUS_KM, locale),
    points: area?.points ?? [],
    deliveryFee: amount(area?.deliveryFee),
    minOrder: amount(area?.minOrder),
    active: area?.active ?? true,
  };
}

/** A blank fee or minimum is none. @param {string} typed */
const amountOrNone = (typed) => (isBlank(typed) ? { value: 0 } : parseAmount(typed));

/** @param {AreaValues} values */
export const readAreaForm = (values) =>
  readForm(areaSchema, (number) => ({
    ...values,
    radiusKm: values.shape === 'circle' ? number('radiusKm', parseRadius(values.radiusKm)) : null,
    deliveryFee: number('deliveryFee', amountOrNone(values.deliveryFee)),
    minOrder: number('minOrder', amountOrNone(values.minOrder)),
  }));

/** Why what is drawn is no area yet. @param {AreaValues} values */
export function drawingFault({ shape, centerLat, points }) {
  if (shape === 'circle') return centerLat === null ? 'no_centre' : undefined;
  return points.length < LIMITS.pointsMin ? 'few_points' : outlineFault(points);
}

/** The outline that is drawn so far. @param {AreaValues} values @returns {import('../places/geometry.js').Outline} */
export const drawnOutline = ({ shape, centerLat, centerLng, radiusKm, points }) =>
  shape === 'circle'
    ? { shape, centerLat, centerLng, radiusKm: parseRadius(radiusKm).value }
    : { shape, points };
