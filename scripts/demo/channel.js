import Sqlite from 'better-sqlite3';
import { randomUUID } from 'node:crypto';

/**
 * @typedef {object} OnlineOrder
 * @property {string} storeId
 * @property {{ name: string, phone: string }} customer The phone is in E.164.
 * @property {string} address
 * @property {string | null} [notes]
 * @property {{ productId: string, qty: number }[]} items
 */

/**
 * Writes an order as the customer channel does, and gives its id.
 * @param {string} sqliteFile
 * @param {OnlineOrder} order
 */
export function placeOnlineOrder(sqliteFile, { storeId, customer, address, notes = null, items }) {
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
      `INSERT INTO orders (id, store_id, customer_id, status, source, fulfilment, address, payment_method, notes)
       VALUES (?, ?, ?, 'new', 'online', 'delivery', ?, 'cash', ?)`,
    ).run(orderId, storeId, customerId, address, notes);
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
