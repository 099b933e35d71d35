import { randomUUID } from 'node:crypto';
import { Refusal } from '../errors.js';
import { timeNow } from '../time.js';
import { canChat } from './canChat.js';
import { countNew, countRead, lockInbox } from './inbox.js';
import { requireCustomer } from './messages.js';

/** @import { Message } from '../../utils/types.js' */
/** @import { ShopWriter } from '../db/shop.js' */

/** @param {ShopWriter} shop @param {{ customerId: string, text: string }} message @returns {Promise<Message>} */
export async function sendMessage(shop, { customerId, text }) {
  if (!(await canChat(shop, customerId))) {
    await requireCustomer(shop, customerId);
    throw new Refusal('cannot_chat');
  }
  const seq = await lockInbox(shop);
  const [id, sender, sentAt] = [randomUUID(), /** @type {const} */ ('store'), timeNow()];
  await shop
    .insertInto('messages', [
      { id, seq, customer_id: customerId, sender, text, sent_at: sentAt, taken_in_at: sentAt },
    ])
    .execute();
  const message = { id, seq, customerId, sender, text, sentAt, readAt: null };
  await countNew(shop, [message]);
  return message;
}

/**
 * Marks a customer's messages as read, as far as one message of the thread. It goes by `seq`, and not by time, so a
 * message that was committed late or dated early stays unread.
 * @param {ShopWriter} shop
 * @param {{ customerId: string, upTo: string }} read
 */
export async function markRead(shop, { customerId, upTo }) {
  const last = await shop
    .selectFrom('messages')
    .select('seq')
    .where('id', '=', upTo)
    .where('customer_id', '=', customerId)
    .executeTakeFirst();
  if (!last?.seq) throw new Refusal('not_found');

  await lockInbox(shop);
  const { read_seq } = await shop
    .selectFrom('conversations')
    .select('read_seq')
    .where('customer_id', '=', customerId)
    .executeTakeFirstOrThrow();
  const now = timeNow();
  const { numUpdatedRows } = await shop
    .updateTable('messages')
    .set({ read_at: now, known_read_at: now })
    .where('customer_id', '=', customerId)
    .where('sender', '=', 'customer')
    .where('seq', '>', read_seq)
    .where('seq', '<=', last.seq)
    .executeTakeFirstOrThrow();
  const count = Number(numUpdatedRows);
  if (count > 0) await countRead(shop, { customerId, upToSeq: last.seq, count });
  return {};
}
