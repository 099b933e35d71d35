import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

/**
 * @typedef {object} OnlineOrder
 * @property {string} storeId
 * @property {{ name: string, phone: string }} customer The phone is in E.164.
 * @property {string} address
 * @property {number | null} [lat]
 * @property {number | null} [lng]
 * @property {string | null} [slotStart] ISO 8601, like `slotEnd`.
 * @property {string | null} [slotEnd]
 * @property {string | null} [notes]
 * @property {{ productId: string, qty: number }[]} items
 */

/**
 * Writes an order as the customer channel does, and gives its id.
 * @param {string} sqliteFile
 * @param {OnlineOrder} order
 */
export function placeOnlineOrder(sqliteFile, order) {
  const { storeId, customer, address, items } = order;
  const { notes = null, lat = null, lng = null, slotStart = null, slotEnd = null } = order;
  const db = new Sqlite(sqliteFile, { fileMustExist: true, timeout: 5_000 });
  const orderId = randomUUID();
  const write = db.transaction(() => {
    db.prepare(
      `INSERT INTO customers (id, store_id, name, phone) VALUES (?, ?, ?, ?) ON CONFLICT (store_id, phone) DO NOTHING`,
    ).run(randomUUID(), storeId, customer.name, customer.phone);
    const customerId = db
      .prepare(`SELECT id FROM customers WHERE store_id = ? AND phone = ?`)
      .pluck()
      .get(storeId, customer.phone);
    db.prepare(
      `INSERT INTO orders (id, store_id, customer_id, status, source, fulfilment, address, payment_method, notes,
         lat, lng, slot_start, slot_end)
       VALUES (?, ?, ?, 'new', 'online', 'delivery', ?, 'cash', ?, ?, ?, ?, ?)`,
    ).run(orderId, storeId, customerId, address, notes, lat, lng, slotStart, slotEnd);
    const addLine = db.prepare(`INSERT INTO order_items (id, order_id, product_id, qty) VALUES (?, ?, ?, ?)`);
    for (const { productId, qty } of items) addLine.run(randomUUID(), orderId, productId, qty);
  });
  try {
    write.immediate();
  } finally {
    db.close();
  }
  return orderId;
}
