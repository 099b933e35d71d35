// A store's list of orders: its filters, its search and its counts.
import { OPEN_STATUSES } from '../../utils/orderStatus.js';
import { readOrderSearch } from '../../utils/orderSearch.js';
import { holds, isFoundBy } from '../db/names.js';
import { IS_OPEN, isListedAs } from '../db/orderStates.js';
import { readNumberCursor, readPage } from '../http/paging.js';
import { orderRows, takenIn, toOrder } from './orders.js';

/** @import { OrderPage, OrderStatus } from '../../utils/types.js' */
/** @import { ShopReader } from '../db/shop.js' */

/** @typedef {{ status?: OrderStatus, open?: string, customerId?: string, q?: string | null }} Filters */

/** @param {ShopReader} shop */
async function countOpen(shop) {
  const rows = await takenIn(shop)
    .select((eb) => ['status', eb.fn.countAll().as('count')])
    .where(IS_OPEN)
    .groupBy('status')
    .execute();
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
  let query = orderRows(shop).orderBy('number', 'desc');
  if (status) query = query.where(isListedAs(status));
  if (open === 'true') query = query.where(IS_OPEN);
  if (customerId) query = query.where('customer_id', '=', customerId);
  if (cursor) query = query.where('number', '<', readNumberCursor(cursor));
  if (q) {
    const { number, customer } = readOrderSearch(q);
    query = query.where((eb) =>
      eb.or([
        ...(number === undefined ? [] : [eb('number', '=', number)]),
        ...(customer
          ? [
              eb(
                'customer_id',
                'in',
                shop
                  .selectFrom('customers')
                  .select('id')
                  .where(
                    eb.or([
                      isFoundBy(customer.name),
                      ...customer.phoneDigits.map((digits) => holds('phone', digits)),
                    ]),
                  ),
              ),
            ]
          : []),
      ]),
    );
  }

  const [page, openCounts] = await Promise.all([
    readPage((count) => query.limit(count).execute(), {
      limit,
      toItem: toOrder,
      toCursor: (row) => Number(row.number),
    }),
    countOpen(shop),
  ]);
  return { ...page, newCount: openCounts.new, openCounts };
}
