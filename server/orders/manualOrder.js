import { randomUUID } from 'node:crypto';
import { orderTotals, priceLine } from '../../utils/pricing.js';
import { findOrAddCustomer, readCustomer } from '../customers/customers.js';
import { Refusal, found, invalid } from '../errors.js';
import { readShelf, takeStock } from '../stock/shelf.js';
import { takeOrderNumbers } from '../stores/stores.js';
import { itemColumns, totalColumns } from './columns.js';

/** @import { OrderInput } from '../../utils/schemas.js' */
/** @import { Order } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @param {ShopWriter} shop @param {OrderInput} input */
function customerOf(shop, { customerId, customer }) {
  if (customerId) return readCustomer(shop, customerId);
  return customer ? findOrAddCustomer(shop, customer) : null;
}

/** @param {OrderInput['items']} lines @param {import('../stock/shelf.js').Shelf} shelf @param {number} now */
function priceItems(lines, shelf, now) {
  /** @type {import('../../utils/errorCodes.js').FieldError[]} */
  const errors = [];
  const items = lines.map(({ productId, qty }, index) => {
    const product = found(shelf.get(productId));
    if (product.deleted) throw new Refusal('not_found');
    if (!product.active) errors.push({ field: `items[${index}].productId`, code: 'inactive_product' });
    return { productId, nameSnapshot: product.name, ...priceLine(product, qty, now) };
  });
  if (errors.length > 0) throw invalid(errors);
  return items;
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
  const items = priceItems(input.items, shelf, now.getTime());
  const totals = orderTotals(items);
  if ((input.expectedTotal ?? totals.total) !== totals.total)
    throw new Refusal('price_changed', { total: totals.total });

  /** @type {Order} */
  const order = {
    id: randomUUID(),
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
  await shop.announce('order.created', order);
  return order;
}
