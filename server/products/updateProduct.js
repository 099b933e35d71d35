import { timeNow } from '../time.js';

/**
 * Starts every update of a product's row. It raises the version and tells the owner's devices.
 * @param {import('../db/shop.js').ShopWriter} shop
 * @param {string} id
 */
export function updateProduct(shop, id) {
  shop.announce('products.changed', [id]);
  return shop
    .updateTable('products')
    .set((eb) => ({ version: eb('version', '+', eb.lit(1)), updated_at: timeNow() }))
    .where('id', '=', id);
}
