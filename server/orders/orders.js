// Reading orders.
import { expressionBuilder, sql } from 'kysely';
import { OPEN_STATUSES } from '../../utils/orderStatus.js';
import { withLineTotal } from '../../utils/quote.js';
import { ShopReader } from '../db/shop.js';
import { found } from '../errors.js';
import { readNumberCursor, readPage } from '../http/paging.js';

/** @import { Order, OrderStatus } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @type {import('kysely').ExpressionBuilder<import('../db/tables.js').Tables, 'orders'>} */
const eb = expressionBuilder();

/** @param {Record<string, string>} columns By key. */
const jsonObject = (columns) =>
  eb.fn(
    'json_build_object',
    Object.entries(columns).flatMap(([key, column]) => [sql.lit(key), sql.ref(column)]),
  );

/** A line that the channel adds after its order was taken in has no store, and is never part of it. */
const LINES = eb
  .selectFrom('order_items')
  .whereRef('order_id', '=', 'orders.id')
  .where('order_items.store_id', 'is not', null);

/** The statuses are written into the SQL, or the index of open orders would not be used. */
const IS_OPEN = eb(
  'status',
  'in',
  OPEN_STATUSES.map((status) => sql.lit(status)),
);

const ITEM = jsonObject({
  productId: 'product_id',
  nameSnapshot: 'name_snapshot',
  unitPrice: 'unit_price',
  qty: 'qty',
  lineDiscount: 'line_discount',
  promotionShare: 'promotion_share',
});

const COLUMNS = /** @type {const} */ ([
  'orders.id',
  'version',
  'number',
  'status',
  'source',
  'fulfilment',
  eb
    .selectFrom('customers')
    .select(jsonObject({ id: 'customers.id', name: 'name', phone: 'phone' }).as('json'))
    .whereRef('customers.id', '=', 'customer_id')
    .whereRef('customers.store_id', '=', 'orders.store_id')
    .as('customer'),
  'address',
  'lat',
  'lng',
  'area_id as areaId',
  'area_name as areaName',
  'area_min_order as areaMinOrder',
  'promotion_id as promotionId',
  'promotion_title as promotionTitle',
  'warnings',
  'slot_start as slotStart',
  'slot_end as slotEnd',
  'notes',
  'payment_method as paymentMethod',
  'reject_reason as rejectReason',
  'courier_id as courierId',
  'subtotal',
  'discount_total as discountTotal',
  'delivery_fee as deliveryFee',
  'total',
  'created_at as createdAt',
  'updated_at as updatedAt',
  LINES.select(({ fn }) => fn.agg('json_agg', [ITEM]).orderBy('seq').as('json')).as('items'),
]);

/** An order is seen only once it has been taken in and numbered. @param {ShopReader} shop */
const takenIn = (shop) => shop.selectFrom('orders').where('number', 'is not', null);

/** @param {ShopReader} shop */
const orderRows = (shop) => takenIn(shop).select(COLUMNS);

/** @param {import('kysely').InferResult<ReturnType<typeof orderRows>>[number]} row @returns {Order} */
const toOrder = (row) => ({
  ...row,
  number: Number(row.number),
  customer: JSON.parse(String(row.customer)),
  warnings: JSON.parse(row.warnings),
  items: JSON.parse(String(row.items ?? '[]')).map(withLineTotal),
});

const findOrderRow = ShopReader.readById((shop, id) => orderRows(shop).where('orders.id', '=', id));

/** @param {ShopReader} shop @param {string} id */
export const readOrder = async (shop, id) => toOrder(found(await findOrderRow(shop, id)));

/** @param {ShopWriter} shop @param {string} id */
export const lockOrder = async (shop, id) =>
  toOrder(found(await orderRows(shop).where('orders.id', '=', id).forNoKeyUpdate().executeTakeFirst()));

/** @param {ShopReader} shop @param {string[]} ids */
export const readOrders = async (shop, ids) =>
  (await orderRows(shop).where('orders.id', 'in', ids).orderBy('number').execute()).map(toOrder);

/**
 * @param {ShopReader} shop
 * @param {import('../http/paging.js').PageQuery & { status?: OrderStatus, open?: string }} filters
 */
export async function listOrders(shop, { status, open, cursor, limit }) {
  let query = orderRows(shop).orderBy('number', 'desc');
  if (status) query = query.where('status', '=', status);
  if (open === 'true') query = query.where(IS_OPEN);
  if (cursor) query = query.where('number', '<', readNumberCursor(cursor));

  const [page, { count }] = await Promise.all([
    readPage((count) => query.limit(count).execute(), {
      limit,
      toItem: toOrder,
      toCursor: (row) => Number(row.number),
    }),
    takenIn(shop).select(eb.fn.countAll().as('count')).where('status', '=', 'new').executeTakeFirstOrThrow(),
  ]);
  return { ...page, newCount: Number(count) };
}

/** @param {ShopReader} shop @param {string} productId */
export async function hasOpenOrders(shop, productId) {
  const open = await takenIn(shop)
    .select('orders.id')
    .where(IS_OPEN)
    .where(eb.exists(LINES.select('seq').where('product_id', '=', productId)))
    .limit(1)
    .executeTakeFirst();
  return open !== undefined;
}
