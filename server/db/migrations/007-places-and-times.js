import { addColumns, runAll } from './steps.js';

/**
 * Adds areas and promotions, the store's pin and hours, an order's place and slot, and where each customer's last
 * delivery went. An order has no foreign key to its area or promotion, since it outlives them.
 * @type {import('../migrate.js').Migration}
 */
export const placesAndTimes = (db, { types: { id, time, whole, real, flag }, tableOptions }) =>
  runAll(db, [
    ...addColumns('stores', [
      'postal_code text',
      `lat ${real}`,
      `lng ${real}`,
      'hours text',
      `special_hours text not null default '[]'`,
      `terms_stamp ${id}`,
    ]),

    `create table areas (
      id ${id} primary key,
      store_id ${id} not null references stores (id),
      version ${whole} not null default 1,
      position ${whole} not null,
      name text not null,
      shape text not null,
      center_lat ${real},
      center_lng ${real},
      radius_km ${real},
      delivery_fee ${whole} not null check (delivery_fee >= 0),
      min_order ${whole} not null,
      active ${flag} not null,
      deleted_at ${time},
      points text
    ) ${tableOptions}`,
    `create index areas_by_store on areas (store_id, position)`,

    `create table promotions (
      id ${id} primary key,
      store_id ${id} not null references stores (id),
      version ${whole} not null default 1,
      title text not null,
      kind text not null,
      value ${whole} not null check (value > 0),
      min_basket ${whole} not null,
      starts_at ${time} not null,
      ends_at ${time} not null,
      active ${flag} not null,
      created_at ${time} not null,
      order_count ${whole} not null default 0,
      saved ${whole} not null default 0,
      area_ids text not null,
      product_ids text,
      unique (store_id, created_at)
    ) ${tableOptions}`,

    ...addColumns('orders', [
      `lat ${real}`,
      `lng ${real}`,
      `area_id ${id}`,
      'area_name text',
      `area_min_order ${whole}`,
      `promotion_id ${id}`,
      'promotion_title text',
      `warnings text not null default '[]'`,
      `slot_start ${time}`,
      `slot_end ${time}`,
    ]),
    `alter table order_items add column promotion_share ${whole} not null default 0`,

    ...addColumns('customers', [
      'last_address text',
      `last_lat ${real}`,
      `last_lng ${real}`,
      `last_area_id ${id}`,
      `last_delivery_id ${id}`,
      `last_delivery_at ${time}`,
    ]),
    `update customers
      set last_address = latest.address, last_delivery_id = latest.id, last_delivery_at = latest.at
      from (
        select id, store_id, customer_id, address, at,
          row_number() over (partition by store_id, customer_id order by at desc, number desc) as age
        from (
          select id, store_id, customer_id, address, number,
            case when created_at < taken_in_at then created_at else taken_in_at end as at
          from orders where fulfilment = 'delivery' and number is not null
        ) as deliveries
      ) as latest
      where latest.age = 1 and latest.customer_id = customers.id and latest.store_id = customers.store_id`,
  ]);
