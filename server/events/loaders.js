// How each type of signal becomes events. An event carries the row as it is now, which may be newer than its signal.
import keyBy from 'lodash/keyBy.js';
import { readOrders } from '../orders/orders.js';
import { readProducts } from '../products/catalogue.js';
import { readStore } from '../stores/stores.js';

/** @import { ChangeEvent, OrderEvent } from '../../utils/types.js' */
/** @typedef {(shop: import('../db/shop.js').ShopReader, ids: string[]) => Promise<ChangeEvent[]>} Loader */

/** One event for each change, so an order that changed twice is sent twice. @param {OrderEvent['type']} type @returns {Loader} */
const orderEvents = (type) => async (shop, ids) => {
  const orders = keyBy(await readOrders(shop, ids), 'id');
  return ids.filter((id) => orders[id]).map((id) => ({ type, order: orders[id] }));
};

/**
 * Signals that wait together are sent in the order of this table.
 * @type {Record<ChangeEvent['type'], Loader>}
 */
export const LOADERS = {
  'store.updated': async (shop) => [{ type: 'store.updated', store: await readStore(shop) }],
  'areas.changed': async () => [{ type: 'areas.changed' }],
  'promotions.changed': async () => [{ type: 'promotions.changed' }],
  'order.created': orderEvents('order.created'),
  'order.updated': orderEvents('order.updated'),
  async 'products.changed'(shop, ids) {
    const changed = new Set(ids);
    const products = await readProducts(shop, [...changed]);
    for (const { id } of products) changed.delete(id);
    return [{ type: 'products.changed', products, deletedIds: [...changed] }];
  },
};
