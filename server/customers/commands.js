// Adding a customer by hand, and correcting one.
import { randomUUID } from 'node:crypto';
import { isDuplicate } from '../db/duplicates.js';
import { nameColumns } from '../db/names.js';
import { invalid } from '../errors.js';
import { changeOrder } from '../orders/changeOrder.js';
import { lockOrdersCarriedTo } from '../orders/orders.js';
import { requireSeen } from '../seen.js';
import { readCustomer } from './customers.js';
import { withInsights } from './insights.js';
import { readRecord } from './records.js';

/** @import { CustomerChange, CustomerInput } from '../../utils/customers/schemas.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** The unique index decides, since the channel takes none of the server's locks. @param {unknown} error */
function refuseTakenPhone(error) {
  throw isDuplicate(error) ? invalid([{ field: 'phone', code: 'taken' }]) : error;
}

/** @param {ShopWriter} shop @param {string} id */
const readDetail = async (shop, id) => withInsights(shop, await readRecord(shop, id));

/** @param {ShopWriter} shop @param {CustomerInput} customer */
export async function addCustomer(shop, { name, phone = null }) {
  const id = randomUUID();
  await shop
    .insertInto('customers', [{ id, name, ...nameColumns(name), phone }])
    .execute()
    .catch(refuseTakenPhone);
  shop.announce('customers.changed', [id]);
  return readDetail(shop, id);
}

/**
 * The customer keeps their orders and messages. Their old number is free, so whoever orders with it next is a new one.
 * @param {ShopWriter} shop
 * @param {string} id
 * @param {CustomerChange} change
 */
export async function correctCustomer(shop, id, { seen, ...change }) {
  // Otherwise a courier who is assigned meanwhile would be sent the old number, and not told of the new.
  await shop.lockRoster();
  const carried = await lockOrdersCarriedTo(shop, id);
  const before = await readCustomer(shop, id, { lock: true });
  await requireSeen(seen, () => readDetail(shop, id));

  const { name = before.name, phone = before.phone } = change;
  if (name !== before.name || phone !== before.phone) {
    await shop
      .updateTable('customers')
      .set({ name, ...nameColumns(name), phone })
      .where('id', '=', id)
      .execute()
      .catch(refuseTakenPhone);
    shop.announce('customers.changed', [id]);
    // A courier's phone replaces its copy of a delivery only with a higher version.
    for (const order of carried) await changeOrder(shop, order, {});
  }
  return readDetail(shop, id);
}
