// A store's list of orders: its filters, its search and its counts.
import { OPEN_STATUSES, isOpenStatus } from '../../utils/orders/orderStatus.js';
import { IS_OPEN, isListedAs } from '../db/orderStates.js';
import { ShopReader } from '../db/shop.js';
import { readNumberCursor, readPage } from '../http/paging.js';
import { ORDER_COLUMNS, takenIn, toOrder } from './orders.js';
import { foundBy } from './search.js';

/** @import { OrderPage, OrderStatus } from '../../utils/types.js' */

/** @typedef {{ status?: OrderStatus, open?: string, customerId?: string, q?: string | null }} Filters */

/** @param {import('./search.js').Listed} listed @param {number} count */
const newest = (listed, count) => listed.select(ORDER_COLUMNS).orderBy('number', 'desc').limit(count);

const readNewest = ShopReader.builtOnce((shop, /** @type {number} */ count) => newest(takenIn(shop), count));

const readOpenCounts = ShopReader.builtOnce((shop) =>
  takenIn(shop)
    .select((eb) => ['status', eb.fn.countAll().as('count')])
    .where(IS_OPEN)
    .groupBy('status'),
);

/** @param {ShopReader} shop */
async function countOpen(shop) {
  const rows = await readOpenCounts(shop, null);
  const counts = Object.fromEntries(OPEN_STATUSES.map((status) => [status, 0]));
  for (const { status, count } of rows) counts[status] = Number(count);
  return /** @type {OrderPage['openCounts']} */ (counts);
}

/**
 * @param {ShopReader} shop
 * @param {import('../http/paging.js').PageQuery & Filters} filters
 * @returns {Promise<OrderPage>}
 */
export async function listOrders(shop, { status, open, customerId, q, cursor, limit }) {
  const all = takenIn(shop);
  let listed = all;
  if (status) listed = listed.where(isListedAs(status));
  if (open === 'true') listed = listed.where(IS_OPEN);
  if (customerId) listed = listed.where('customer_id', '=', customerId);
  if (cursor) listed = listed.where('number', '<', readNumberCursor(cursor));
  const isShort = open === 'true' || Boolean(customerId) || (status !== undefined && isOpenStatus(status));

  /** @param {number} count */
  async function read(count) {
    const rows = q ? listed.where(await foundBy(shop, q, { listed, isShort, count })) : listed;
    return rows === all ? readNewest(shop, count) : newest(rows, count).execute();
  }

  const [page, openCounts] = await Promise.all([
    readPage(read, { limit, toItem: toOrder, toCursor: (row) => Number(row.number) }),
    countOpen(shop),
  ]);
  return { ...page, newCount: openCounts.new, openCounts };
}
