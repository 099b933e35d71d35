import { check } from '../fields.js';
import { formatPhone } from '../phone.js';
import { storeSchema } from '../schemas.js';
import { plainText } from '../text.js';

/** @import { BusinessType, Store } from '../types.js' */

/** @typedef {ReturnType<typeof storeValues>} StoreValues */

export const STORE_LINKS = [['lat', 'lng']];

const SHORTEST_TOWN = 2;

/** What the form shows for a store, or for a new one. @param {Store} [store] */
export const storeValues = (store) => ({
  name: store?.name ?? '',
  /** @type {BusinessType | ''} */
  businessType: store?.businessType ?? '',
  phone: store ? formatPhone(store.phone) : '',
  address: store?.address ?? '',
  postalCode: store?.postalCode ?? '',
  lat: store?.lat ?? null,
  lng: store?.lng ?? null,
});

/**
 * Reads "20250", "٢٠ ٢٥٠", "fes" or "20250 Casablanca". `code` is what runs from its first digit to its last,
 * and `query` what is worth looking up, or empty.
 * @param {string} typed
 */
export function readCodeOrTown(typed) {
  const text = plainText(typed);
  const code = /\d(.*\d)?/.exec(text)?.[0].replace(/[ .-]/g, '');
  if (code) return { code, query: /^\d{5}$/.test(code) ? code : '' };
  return { code: null, query: text.length >= SHORTEST_TOWN ? text : '' };
}

/** @param {StoreValues} values */
export const readStore = (values) =>
  check(storeSchema, {
    ...values,
    businessType: values.businessType || undefined,
    postalCode: readCodeOrTown(values.postalCode).code,
  });
