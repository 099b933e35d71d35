// A store's running counts: the last `seq` that it gave, and what is unread, in all and in each conversation.
import { sql } from 'kysely';
import countBy from 'lodash/countBy.js';
import keyBy from 'lodash/keyBy.js';

/** @import { ShopWriter } from '../db/shop.js' */

/**
 * Every change to a store's chat starts here. Messages therefore commit in the order of their `seq`, and whoever has
 * seen one can see all that come before it.
 * @param {ShopWriter} shop
 * @returns {Promise<number>} The next `seq`.
 */
export async function lockInbox(shop) {
  const { last_seq } = await shop
    .insertInto('inboxes', [{}])
    .onConflict((conflict) => conflict.column('store_id').doUpdateSet({ store_id: shop.id }))
    .returning('last_seq')
    .executeTakeFirstOrThrow();
  return last_seq + 1;
}

/**
 * Counts new messages, and tells the owner of them.
 * @param {ShopWriter} shop With its inbox locked.
 * @param {Pick<import('../../utils/types.js').Message, 'id' | 'seq' | 'customerId' | 'sender'>[]} messages In order.
 */
export async function countNew(shop, messages) {
  const unread = messages.filter(({ sender }) => sender === 'customer');
  const unreadCounts = countBy(unread, 'customerId');
  const conversations = Object.values(keyBy(messages, 'customerId')).map(({ id, customerId, seq }) => ({
    customer_id: customerId,
    last_message_id: id,
    last_seq: seq,
    unread_count: unreadCounts[customerId] ?? 0,
  }));
  await shop
    .insertInto('conversations', conversations)
    .onConflict((conflict) =>
      conflict.columns(['customer_id', 'store_id']).doUpdateSet({
        last_message_id: sql`excluded.last_message_id`,
        last_seq: sql`excluded.last_seq`,
        unread_count: sql`conversations.unread_count + excluded.unread_count`,
      }),
    )
    .execute();
  await shop
    .updateTable('inboxes')
    .set((eb) => ({
      last_seq: eb('last_seq', '+', messages.length),
      unread_count: eb('unread_count', '+', unread.length),
    }))
    .execute();

  const ids = messages.map(({ id }) => id);
  shop.announce('message.created', ids);
  await shop.notify({ to: shop.ownerId, kind: 'new_message', about: Object.keys(unreadCounts) });
}

/**
 * Counts the messages that the owner has just read, and tells their other devices.
 * @param {ShopWriter} shop With its inbox locked.
 * @param {{ customerId: string, upToSeq: number, count: number }} read
 */
export async function countRead(shop, { customerId, upToSeq, count }) {
  await shop
    .updateTable('conversations')
    .set((eb) => ({ read_seq: upToSeq, unread_count: eb('unread_count', '-', count) }))
    .where('customer_id', '=', customerId)
    .execute();
  await shop
    .updateTable('inboxes')
    .set((eb) => ({ unread_count: eb('unread_count', '-', count) }))
    .execute();
  shop.announce('message.read', [customerId]);
}
