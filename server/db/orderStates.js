// The conditions of the partial indexes on orders. Their values are written into the SQL, or no index would be used.
import { sql } from 'kysely';
import { OPEN_STATUSES } from '../../utils/orders/orderStatus.js';

/** @typedef {import('kysely').RawBuilder<import('kysely').SqlBool>} Condition */

/** @type {Condition} */
export const IS_OPEN = sql.raw(
  `orders.brought_back = false and orders.status in (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`,
);

/** An order that a courier can have. @type {Condition} */
export const IS_CARRIED = sql`orders.fulfilment = 'delivery' and orders.number is not null`;

/** As `listedStatus` has it. @param {import('../../utils/types.js').OrderStatus} status @returns {Condition} */
export const isListedAs = (status) =>
  status === 'cancelled'
    ? sql`(orders.status = 'cancelled' or orders.brought_back = true)`
    : sql`orders.brought_back = false and orders.status = ${sql.lit(status)}`;
