import { randomUUID } from 'node:crypto';
import { findOrAddCustomer, readCustomer } from '../customers/customers.js';
import { Refusal, found, invalid } from '../errors.js';
import { readShelf, takeStock } from '../stock/shelf.js';
import { takeOrderNumbers } from '../stores/stores.js';
import { itemColumns, priceOrder, totalColumns } from './placing.js';

/** @import { OrderInput } from '../../utils/schemas.js' */
/** @import { Order } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @param {ShopWriter} shop @param {OrderInput} input */
function customerOf(shop, { customerId, customer }) {
  if (customerId) return readCustomer(shop, customerId);
  return customer ? findOrAddCustomer(shop, customer) : null;
}

/**
 * Gives each line its product, which has to be on sale.
 * @param {OrderInput['items']} items
 * @param {import('../stock/shelf.js').Shelf} shelf
 */
function linesOnSale(items, shelf) {
  /** @type {import('../../utils/errorCodes.js').FieldError[]} */
  const errors = [];
  const lines = items.map(({ productId, qty }, index) => {
    const product = found(shelf.get(productId));
    if (product.deleted) throw new Refusal('not_found');
    if (!product.active) errors.push({ field: `items[${index}].productId`, code: 'inactive_product' });
    return { product, qty };
  });
  if (errors.length > 0) throw invalid(errors);
  return lines;
}

/** @param {ShopWriter} shop @param {Order} order */
async function insertOrder(shop, order) {
  const row = {
    id: order.id,
    number: order.number,
    customer_id: order.customer?.id ?? null,
    status: order.status,
    source: order.source,
    fulfilment: order.fulfilment,
    address: order.address,
    notes: order.notes,
    payment_method: order.paymentMethod,
    courier_id: order.courierId,
    ...totalColumns(order),
    created_at: order.createdAt,
    updated_at: order.updatedAt,
    taken_in_at: order.createdAt,
  };
  await shop.insertInto('orders', [row]).execute();
  const lines = order.items.map((item) => ({ id: randomUUID(), order_id: order.id, ...itemColumns(item) }));
  await shop.insertInto('order_items', lines).execute();
}

/**
 * An order that the owner enters: accepted from the start, or already handed over.
 * @param {ShopWriter} shop
 * @param {OrderInput} input
 */
export async function createManualOrder(shop, input) {
  const customer = await customerOf(shop, input);
  const shelf = await readShelf(shop, input.items, { lock: true });
  const now = new Date();
  const { items, totals } = priceOrder(linesOnSale(input.items, shelf), now.getTime());
  if ((input.expectedTotal ?? totals.total) !== totals.total)
    throw new Refusal('price_changed', { total: totals.total });

  /** @type {Order} */
  const order = {
    id: randomUUID(),
    version: 1,
    number: await takeOrderNumbers(shop, 1),
    status: input.handOver ? 'delivered' : 'accepted',
    source: 'manual',
    fulfilment: input.fulfilment,
    customer,
    address: input.address ?? null,
    notes: input.notes ?? null,
    paymentMethod: input.paymentMethod,
    rejectReason: null,
    courierId: input.handOver ? shop.ownerId : null,
    ...totals,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
    items,
  };
  await insertOrder(shop, order);
  await takeStock(shop, order, shelf);
  shop.announce('order.created', [order.id]);
  return order;
}
