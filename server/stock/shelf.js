// The products that an order names: reading them, and taking or returning their stock.
import sortBy from 'lodash/sortBy.js';
import { quantitiesByProduct } from '../../utils/stock.js';
import { Refusal, found } from '../errors.js';
import { parseDiscounts } from '../products/catalogue.js';
import { moveStockForOrder } from './movements.js';

/** @import { Discount, Order, Shortage } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/**
 * @typedef {{ id: string, name: string, price: number, discounts: Discount[], stock: number, active: boolean, deleted: boolean }} ShelfProduct
 */
/** @typedef {Map<string, ShelfProduct>} Shelf */
/** @typedef {Pick<Order, 'id' | 'items'>} OrderLines */

/**
 * Reads the products on these lines, deleted ones too. Locks are taken in id order, so that two orders never deadlock.
 * @param {ShopWriter} shop
 * @param {{ productId: string }[]} lines
 * @param {{ lock: boolean }} options
 * @returns {Promise<Shelf>}
 */
export async function readShelf(shop, lines, { lock }) {
  const query = shop
    .selectFrom('products')
    .select(['id', 'name', 'price', 'discounts', 'stock', 'active', 'deleted_at'])
    .where('id', 'in', [...new Set(lines.map((line) => line.productId))]);
  const rows = await (lock ? query.orderBy('id').forNoKeyUpdate() : query).execute();
  return new Map(
    rows.map(({ id, name, price, discounts, stock, active, deleted_at }) => [
      id,
      {
        id,
        name,
        price,
        discounts: parseDiscounts(discounts),
        stock,
        active: Boolean(active),
        deleted: deleted_at !== null,
      },
    ]),
  );
}

/**
 * Takes all of an order's stock, or refuses and names each short product.
 * @param {ShopWriter} shop
 * @param {OrderLines} order
 * @param {Shelf} shelf Locked.
 */
export async function takeStock(shop, order, shelf) {
  const quantities = [...quantitiesByProduct(order.items)];
  /** @type {Shortage[]} */
  const shortages = [];
  for (const [productId, requested] of quantities) {
    const { name, stock, deleted } = found(shelf.get(productId));
    if (deleted) shortages.push({ productId, name, requested, available: 0, deleted });
    else if (requested > stock) shortages.push({ productId, name, requested, available: stock });
  }
  if (shortages.length > 0) throw new Refusal('insufficient_stock', shortages);
  await moveStockForOrder(
    shop,
    sortBy(quantities, 0).map(([productId, qty]) => ({
      productId,
      delta: -qty,
      reason: 'order',
      orderId: order.id,
    })),
  );
}

/**
 * Gives back what the order's movements show it still holds, whatever its lines say.
 * @param {ShopWriter} shop
 * @param {string} orderId
 */
export async function returnStock(shop, orderId) {
  const movements = await shop
    .selectFrom('stock_movements')
    .select(['product_id as productId', 'delta as qty'])
    .where('order_id', '=', orderId)
    .execute();
  const held = [...quantitiesByProduct(movements)].filter(([, moved]) => moved < 0);
  await moveStockForOrder(
    shop,
    sortBy(held, 0).map(([productId, moved]) => ({ productId, delta: -moved, reason: 'cancel', orderId })),
  );
}
