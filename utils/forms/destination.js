// Where a delivery being entered goes: its address, and the pin or the area that prices it.
import { pinIn } from '../pairs.js';
import { LINK, readPlace } from '../places/typedPlace.js';

/** @import { Area, CustomerRecord, Pin } from '../types.js' */

/** A pin, an area, or neither. @typedef {{ pin?: Pin, areaId?: string }} Place */

/**
 * @typedef {object} Destination
 * @property {CustomerRecord | null} chosenCustomer
 * @property {string} address
 * @property {Place | null} place Null until the owner sets one: it then follows the customer.
 */

/** @param {CustomerRecord | null} customer @returns {Place | undefined} */
function lastPlaceOf(customer) {
  const pin = customer && pinIn({ lat: customer.lastLat, lng: customer.lastLng });
  if (pin) return { pin };
  return customer?.lastAreaId ? { areaId: customer.lastAreaId } : undefined;
}

/**
 * A floor or a door added to the address leaves it the same place; "Rue 31" is not "Rue 3".
 * @param {Destination} destination
 */
function goesToLastAddress({ chosenCustomer, address }) {
  const spaced = (/** @type {string} */ text) =>
    ` ${text
      .toLowerCase()
      .split(/[^\p{L}\p{N}]+/u)
      .join(' ')
      .trim()} `;
  return spaced(address).includes(spaced(chosenCustomer?.lastAddress ?? address));
}

/** The customer's last place, where another address has just set it aside. @param {Destination} destination */
export const placeSetAside = (destination) =>
  destination.place || goesToLastAddress(destination) ? undefined : lastPlaceOf(destination.chosenCustomer);

/** An area that has since been deleted or switched off is no place. @param {Place} place @param {Area[]} areas */
export const stillServed = (place, areas) =>
  place.pin || areas.some(({ id, active }) => active && id === place.areaId) ? place : {};

/** @param {Destination} destination @param {Area[]} areas @returns {Place} */
export function placeOf(destination, areas) {
  const remembered = goesToLastAddress(destination) ? lastPlaceOf(destination.chosenCustomer) : undefined;
  return stillServed(destination.place ?? remembered ?? {}, areas);
}

/** As a request gives it. @param {Place} place */
export const placeFields = ({ pin, areaId }) => pin ?? (areaId ? { areaId } : {});

/**
 * A customer brings their last address, unless the owner has typed another.
 * @template {Destination} Values
 * @param {Values} values
 * @param {CustomerRecord | null} customer
 * @returns {Values}
 */
export function withCustomer(values, customer) {
  const wasFilledIn = values.address === values.chosenCustomer?.lastAddress;
  const isTyped = values.address.trim() !== '' && !wasFilledIn;
  return {
    ...values,
    chosenCustomer: customer,
    address: isTyped ? values.address : (customer?.lastAddress ?? ''),
    place: wasFilledIn ? null : values.place,
  };
}

/**
 * What an address holds of a shared location: a link, or nothing but coordinates.
 * @param {string} address
 */
export function locationIn(address) {
  const text = address.match(LINK)?.[0] ?? (/\p{L}{2}/u.test(address) ? undefined : address);
  return text === undefined ? undefined : { text, ...readPlace(text) };
}

/**
 * The location written as `text` leaves the address, and becomes the pin.
 * @template {Destination} Values
 * @param {Values} values
 * @param {string} text
 * @param {Pin} pin
 * @returns {Values}
 */
export const withLocation = (values, text, pin) => ({
  ...values,
  address: values.address.replace(text, '').trim(),
  place: { pin },
});

/**
 * @template {Destination} Values
 * @param {Values} values
 * @param {string} address As it stands after a paste.
 * @returns {Values}
 */
export function withPastedLocation(values, address) {
  const pasted = { ...values, address };
  const location = locationIn(address);
  return location?.value ? withLocation(pasted, location.text, location.value) : pasted;
}
