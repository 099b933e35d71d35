// The products that an order names: reading them, and taking or returning their stock.
import sortBy from 'lodash/sortBy.js';
import { quantitiesByProduct } from '../../utils/stock.js';
import { Refusal, found } from '../errors.js';
import { parseDiscounts } from '../products/catalogue.js';
import { moveStockForOrder } from './movements.js';

/** @import { Discount, Order, Shortage } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/**
 * @typedef {{ name: string, price: number, discounts: Discount[], stock: number, active: boolean, deleted: boolean }} ShelfProduct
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

/** @param {OrderLines} order @param {'order' | 'cancel'} reason */
const movesOf = ({ id, items }, reason) =>
  sortBy([...quantitiesByProduct(items)], 0).map(([productId, qty]) => ({
    productId,
    delta: reason === 'order' ? -qty : qty,
    reason,
    orderId: id,
  }));

/**
 * Takes all of an order's stock, or refuses and names each short product.
 * @param {ShopWriter} shop
 * @param {OrderLines} order
 * @param {Shelf} shelf Locked.
 */
export async function takeStock(shop, order, shelf) {
  /** @type {Shortage[]} */
  const shortages = [];
  for (const [productId, requested] of quantitiesByProduct(order.items)) {
    const { name, stock, deleted } = found(shelf.get(productId));
    const available = deleted ? 0 : stock;
    if (requested > available) shortages.push({ productId, name, requested, available });
  }
  if (shortages.length > 0) throw new Refusal('insufficient_stock', shortages);
  await moveStockForOrder(shop, movesOf(order, 'order'));
}

/** @param {ShopWriter} shop @param {OrderLines} order */
export const returnStock = (shop, order) => moveStockForOrder(shop, movesOf(order, 'cancel'));
