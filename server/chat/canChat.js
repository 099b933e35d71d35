import { sql } from 'kysely';
import { ShopReader } from '../db/shop.js';

/** A conversation begins only once its customer has used the channel, so it is proof of that. */
const findOnChannel = ShopReader.readById((shop, id) =>
  shop
    .selectFrom('customers')
    .select('id')
    .where('id', '=', id)
    .where(
      sql`(exists (select 1 from conversations where customer_id = customers.id and store_id = customers.store_id)
        or exists (select 1 from orders where customer_id = customers.id and store_id = customers.store_id
          and source = 'online' and number is not null))`.$castTo(),
    ),
);

/**
 * Whether the channel can reach a customer: they have ordered or written through it.
 * @param {ShopReader} shop
 * @param {string} customerId
 */
export const canChat = async (shop, customerId) => (await findOnChannel(shop, customerId)) !== undefined;
