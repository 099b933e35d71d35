// Reads threads and the inbox. A message that has no `seq` has not been taken in, and is never shown.
import { ShopReader } from '../db/shop.js';
import { found } from '../errors.js';
import { readNumberCursor, readPage } from '../http/paging.js';
import { pastChannelTime } from '../intake/times.js';
import { timeNow } from '../time.js';

/** @import { Conversation, Customer, Message, Page } from '../../utils/types.js' */
/** @import { PageQuery } from '../http/paging.js' */

const MESSAGE_COLUMNS = /** @type {const} */ ([
  'messages.id',
  'messages.seq',
  'messages.customer_id',
  'sender',
  'text',
  'sent_at',
  'read_at',
  'known_read_at',
]);

/** @typedef {Pick<import('kysely').Selectable<import('../db/tables.js').Messages>, 'id' | 'seq' | 'customer_id' | 'sender' | 'text' | 'sent_at' | 'read_at' | 'known_read_at'>} Row */

/**
 * Whatever the channel wrote in `read_at`, it means that the message was read, between its sending and now.
 * @param {Pick<Row, 'sent_at' | 'read_at'>} message
 */
export function channelReadAt({ sent_at, read_at }) {
  const readAt = pastChannelTime(String(read_at)) ?? timeNow();
  return readAt < sent_at ? sent_at : readAt;
}

/** The channel's mark counts on the store's messages alone, and shows before intake has noticed it. @param {Row} row */
const readAtOf = (row) =>
  row.known_read_at ?? (row.sender === 'store' && row.read_at !== null ? channelReadAt(row) : null);

/** @param {Row} row */
const toMessage = (row) =>
  /** @type {Message} */ ({
    id: row.id,
    seq: row.seq,
    customerId: row.customer_id,
    sender: row.sender,
    text: row.text,
    sentAt: row.sent_at,
    readAt: readAtOf(row),
  });

/** @param {Row & Omit<Customer, 'id'>} row @returns {Customer} */
const toCustomer = ({ customer_id, name, phone }) => ({ id: String(customer_id), name, phone });

/** @param {string | null} [cursor] */
const seqBefore = (cursor) => (cursor ? readNumberCursor(cursor) : Number.MAX_SAFE_INTEGER);

const findCustomer = ShopReader.readById((shop, id) =>
  shop.selectFrom('customers').select('id').where('id', '=', id),
);

/** @param {ShopReader} shop @param {string} id */
export const requireCustomer = async (shop, id) => void found(await findCustomer(shop, id));

/** @param {ShopReader} shop @param {string} customerId @param {PageQuery} page */
export async function listMessages(shop, customerId, { cursor, limit }) {
  const thread = shop
    .selectFrom('messages')
    .select(MESSAGE_COLUMNS)
    .where('customer_id', '=', customerId)
    .where('seq', '<', seqBefore(cursor))
    .orderBy('seq', 'desc');
  const page = await readPage((count) => thread.limit(count).execute(), {
    limit,
    toItem: toMessage,
    toCursor: ({ seq }) => Number(seq),
  });
  if (page.items.length === 0) await requireCustomer(shop, customerId);
  return page;
}

/** Oldest first. @param {ShopReader} shop @param {string[]} ids */
export async function readMessagesWithCustomers(shop, ids) {
  const rows = await shop
    .selectFrom('messages')
    .innerJoin('customers', (join) =>
      join.onRef('customers.id', '=', 'customer_id').onRef('customers.store_id', '=', 'messages.store_id'),
    )
    .select([...MESSAGE_COLUMNS, 'name', 'phone'])
    .where('messages.id', 'in', ids)
    .execute();
  return rows
    .map((row) => ({ message: toMessage(row), customer: toCustomer(row) }))
    .sort((a, b) => a.message.seq - b.message.seq);
}

/** @param {ShopReader} shop */
const storeUnread = (shop) => shop.selectFrom('inboxes').select('inboxes.unread_count');

/** @param {ShopReader} shop @param {PageQuery} page @returns {Promise<Page<Conversation> & { unreadCount: number }>} */
export async function listConversations(shop, { cursor, limit }) {
  // The total is read by the page's own statement, so the two always agree.
  const rows = await shop
    .selectFrom('conversations')
    // Joined by `seq`, PostgreSQL would walk through every later message on its way to a deep page.
    .innerJoin('messages', 'messages.id', 'last_message_id')
    .innerJoin('customers', (join) =>
      join
        .onRef('customers.id', '=', 'conversations.customer_id')
        .onRef('customers.store_id', '=', 'conversations.store_id'),
    )
    .select([...MESSAGE_COLUMNS, 'name', 'phone', 'unread_count', storeUnread(shop).as('total')])
    .where('last_seq', '<', seqBefore(cursor))
    .orderBy('last_seq', 'desc')
    .limit(limit + 1)
    .execute();
  const page = await readPage(async () => rows, {
    limit,
    toItem: (row) => ({
      customer: toCustomer(row),
      lastMessage: toMessage(row),
      unreadCount: row.unread_count,
    }),
    toCursor: ({ seq }) => Number(seq),
  });
  const unreadCount = rows[0]?.total ?? (await storeUnread(shop).executeTakeFirst())?.unread_count ?? 0;
  return { ...page, unreadCount };
}
