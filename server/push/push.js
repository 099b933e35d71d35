import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { ShopReader } from '../db/shop.js';
import { readOrders } from '../orders/orders.js';
import { HOUR_MS } from '../time.js';
import { devicesOf, forgetDevice } from './devices.js';
import { connectToFcm } from './fcm.js';
import { newOrderMessage } from './message.js';

/** @import { ShopIdentity } from '../db/shop.js' */

const ATTEMPTS = 8;
const FIRST_WAIT_MS = 1_000;

/**
 * Sends new-order pushes. Nothing waits for them, and they do not outlive the process.
 * @param {import('../db/database.js').Database} database
 * @param {{ credentials: string, url: string }} fcm
 * @param {import('../repeat.js').Log} log
 */
export function startPush(database, fcm, log) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const send = connectToFcm(fcm);

  /** @param {string} ownerId @param {string} deviceId @param {import('../../utils/types.js').Order} order */
  async function deliver(ownerId, deviceId, order) {
    for (let attempt = 1; ; attempt += 1) {
      // Read for each attempt: the owner may have signed out since.
      const device = await devicesOf(database.db, ownerId)
        .where('devices.id', '=', deviceId)
        .executeTakeFirst();
      if (!device) return;

      const { outcome, cause, waitMs = 0 } = await send(newOrderMessage(order, device));
      if (outcome === 'sent') return;
      if (outcome === 'unregistered') return void (await database.write((tx) => forgetDevice(tx, deviceId)));
      if (outcome === 'failed' || attempt === ATTEMPTS)
        return log.error({ orderId: order.id, cause }, 'A push was not sent');

      const backoffMs = FIRST_WAIT_MS * 2 ** (attempt - 1) * (1 + Math.random() / 2);
      await sleep(Math.min(Math.max(waitMs, backoffMs), HOUR_MS), null, { signal: stopping.signal });
    }
  }

  /** @param {ShopIdentity} identity @param {string[]} orderIds */
  async function pushAll({ storeId, ownerId }, orderIds) {
    const devices = await devicesOf(database.db, ownerId).execute();
    if (devices.length === 0) return;
    const orders = await readOrders(new ShopReader(database.db, storeId), orderIds);
    // Each phone gets its orders in turn, and no phone waits for another.
    await Promise.all(
      devices.map(async ({ id }) => {
        for (const order of orders) await deliver(ownerId, id, order);
      }),
    );
  }

  return {
    /** @param {ShopIdentity} identity @param {string[]} orderIds */
    notify(identity, orderIds) {
      pushAll(identity, orderIds).catch((err) => {
        if (!stopping.signal.aborted) log.error({ err }, 'Pushes were not sent');
      });
    },
    stop: () => stopping.abort(),
  };
}
