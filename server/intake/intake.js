// Watches for what the customer channel writes straight into the database.
import groupBy from 'lodash/groupBy.js';
import { nameColumns } from '../db/names.js';
import { repeat } from '../repeat.js';
import { takeIn, waitingOrders } from './takeIn.js';

/** @import { Database as Connection } from '../db/database.js' */

const POLL_MS = 100;
const BATCH = 100;

/** Oldest first. An order with no lines yet is passed over. @param {Connection} connection */
const findWaiting = ({ db }) =>
  waitingOrders(db)
    .select(['orders.id', 'store_id as storeId'])
    .select((eb) => [
      eb.selectFrom('stores').select('owner_id').whereRef('stores.id', '=', 'orders.store_id').as('ownerId'),
      eb
        .selectFrom('order_items')
        .select('seq')
        .whereRef('order_id', '=', 'orders.id')
        .orderBy('seq')
        .limit(1)
        .as('firstLine'),
    ])
    .where((eb) =>
      eb.exists(eb.selectFrom('order_items').select('seq').whereRef('order_id', '=', 'orders.id')),
    )
    .orderBy('created_at')
    .orderBy('firstLine')
    .limit(BATCH)
    .execute();

/**
 * The channel's customers come with no key to search and sort them by. Gives how many got one.
 * @param {Connection} connection
 */
async function indexCustomers(connection) {
  /** @param {import('../db/tables.js').Db} db */
  const waiting = (db) =>
    db
      .selectFrom('customers')
      .select(['id', 'store_id', 'name'])
      .where('name_key', 'is', null)
      .orderBy('created_at')
      .limit(BATCH);
  if (!(await waiting(connection.db).executeTakeFirst())) return 0;

  return connection.write(async ({ db }) => {
    const customers = await waiting(db).forNoKeyUpdate().skipLocked().execute();
    for (const { id, store_id, name } of customers) {
      await db
        .updateTable('customers')
        .set(nameColumns(name))
        .where('id', '=', id)
        .where('store_id', '=', store_id)
        .execute();
    }
    return customers.length;
  });
}

/**
 * @param {Connection} connection
 * @param {import('../repeat.js').Log} log
 * @param {(identity: import('../db/shop.js').ShopIdentity, orderIds: string[]) => void} onTakenIn Called after the commit, on this server alone.
 */
export const startIntake = (connection, log, onTakenIn) =>
  repeat({ name: 'Intake', pauseMs: POLL_MS, log }, async () => {
    const waiting = await findWaiting(connection);
    // After the look, so that an order's customer can be found by the time the order shows.
    const indexed = await indexCustomers(connection);

    let handled = 0;
    // One transaction a store, and one store's failure holds up no other.
    const batches = Object.values(groupBy(waiting, 'storeId')).map(async (orders) => {
      const [{ storeId, ownerId }] = orders;
      const orderIds = orders.map(({ id }) => id);
      const { takenIn, setAside } = await connection.write((tx) =>
        takeIn(tx, { storeId, ownerId, orderIds }),
      );
      for (const bad of setAside) log.warn({ storeId, ...bad }, 'An online order was set aside');
      if (ownerId !== null && takenIn.length > 0) onTakenIn({ storeId, ownerId }, takenIn);
      handled += takenIn.length + setAside.length;
    });
    // A failure is reported only once every batch has ended, so that two rounds never overlap.
    await Promise.allSettled(batches);
    await Promise.all(batches);
    return handled === BATCH || indexed === BATCH;
  });
