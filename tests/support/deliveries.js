// What the tests of deliveries share.
import pick from 'lodash/pick.js';
import assert from 'node:assert/strict';
import { addDays, dayOf, startOfDay } from '../../utils/time.js';
import { CENTRE } from './client.js';

/** 10 km north of the centre, and so outside the area that `addArea` draws. */
export const FAR = { lat: CENTRE.lat + 0.09, lng: CENTRE.lng };

/** An order's fields in a store that has no areas. */
export const NO_PLACE_OR_SLOT = {
  lat: null,
  lng: null,
  areaId: null,
  areaName: null,
  areaMinOrder: null,
  promotionId: null,
  promotionTitle: null,
  warnings: [],
  slotStart: null,
  slotEnd: null,
};

/** An owner with a product at 20.00, and the area of `addArea`. */
export async function shopWithArea({ newOwner }) {
  const owner = await newOwner();
  return { owner, product: await owner.addProduct({ stock: 1000 }), area: await owner.addArea() };
}

export const everyDay = (...ranges) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, ranges]));

/** Far enough ahead that no hour of it is too soon. */
export const LATER_DAY = addDays(dayOf(Date.now()), 3);

/** A slot on `LATER_DAY`, from and to these hours in Morocco. */
export function slotBetween(...hours) {
  const [slotStart, slotEnd] = hours.map((hour) =>
    new Date(Date.parse(startOfDay(LATER_DAY)) + hour * 3_600_000).toISOString(),
  );
  return { slotStart, slotEnd };
}

/** Compares the fields that `expected` names. */
export const assertHas = (record, expected) =>
  assert.deepEqual(pick(record, Object.keys(expected)), expected);
