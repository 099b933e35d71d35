// A customer remembers where the delivery last placed went.
/** @import { Order, Pin } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @typedef {{ pin: Pin | null, areaId?: string | null }} Place */

/** An order takes a pin or an area, never both, so an area is kept only where there is no pin. @param {Place} place */
const placeColumns = ({ pin, areaId }) => ({
  last_lat: pin?.lat ?? null,
  last_lng: pin?.lng ?? null,
  last_area_id: pin ? null : (areaId ?? null),
});

/**
 * @param {ShopWriter} shop
 * @param {string} customerId
 * @param {Place & { orderId: string, address: string | null, at: string }} delivery
 * @param {{ unlessOlder: boolean }} options The channel's orders can be taken in after later ones.
 */
export function rememberLastPlace(shop, customerId, { orderId, address, at, ...place }, { unlessOlder }) {
  return shop
    .updateTable('customers')
    .set({ last_address: address, last_delivery_id: orderId, last_delivery_at: at, ...placeColumns(place) })
    .where('id', '=', customerId)
    .$if(unlessOlder, (query) =>
      query.where((eb) => eb('last_delivery_at', 'is', null).or('last_delivery_at', '<=', at)),
    )
    .execute();
}

/** For an order that is given its place later, if it is still the last. @param {ShopWriter} shop @param {Order} order @param {Place} place */
export const correctLastPlace = (shop, { id, customer }, place) =>
  customer &&
  shop
    .updateTable('customers')
    .set(placeColumns(place))
    .where('id', '=', customer.id)
    .where('last_delivery_id', '=', id)
    .execute();
