// What the tests of chat share.
import assert from 'node:assert/strict';
import { until } from './until.js';

const UNREAD = `FROM messages m WHERE seq IS NOT NULL AND sender = 'customer' AND known_read_at IS NULL`;

const BROKEN_RULES = {
  "a conversation whose counts are not its messages'": `SELECT customer_id FROM conversations c
    WHERE unread_count <> (SELECT count(*) ${UNREAD} AND m.store_id = c.store_id AND m.customer_id = c.customer_id)
    OR last_seq <> (SELECT seq FROM messages WHERE id = c.last_message_id)
    OR last_seq <> (SELECT coalesce(max(seq), 0) FROM messages WHERE store_id = c.store_id AND customer_id = c.customer_id)`,
  "an inbox whose count is not its messages'": `SELECT store_id FROM inboxes i
    WHERE unread_count <> (SELECT count(*) ${UNREAD} AND m.store_id = i.store_id)`,
  'a seq that is skipped or past the last': `SELECT store_id FROM inboxes i WHERE (last_seq, last_seq) <>
    (SELECT count(seq), coalesce(max(seq), 0) FROM messages WHERE store_id = i.store_id)`,
  'a message in no conversation': `SELECT id FROM messages m WHERE seq IS NOT NULL
    AND NOT EXISTS (SELECT 1 FROM conversations WHERE store_id = m.store_id AND customer_id = m.customer_id)`,
  'an unread message before a read one': `SELECT id ${UNREAD}
    AND seq <= (SELECT read_seq FROM conversations WHERE store_id = m.store_id AND customer_id = m.customer_id)`,
};

/** Checks what must hold of every store's chat at any moment. */
export async function assertChatAddsUp(outside) {
  for (const [what, query] of Object.entries(BROKEN_RULES))
    assert.deepEqual(await outside.query(query), [], what);
}

/** Waits until the server has dealt with all that the channel wrote. */
export const intakeDone = (outside) =>
  until(async () => {
    const waiting =
      await outside.query(`SELECT 1 FROM messages WHERE (seq IS NULL AND set_aside_reason IS NULL)
      OR (seq IS NOT NULL AND sender = 'store' AND read_at IS NOT NULL AND known_read_at IS NULL)`);
    return waiting.length === 0;
  });

/** A new customer of the channel's, with both ends of their thread. It works on either engine. */
export async function openThread(outside, owner, number = 1) {
  const contact = { name: `Client ${number}`, phone: `+212655${String(number).padStart(6, '0')}` };
  const id = await outside.writeCustomer(owner.storeId, contact);
  const path = `/customers/${id}/messages`;
  const insert = (text, columns) => outside.writeMessage(owner.storeId, id, text, columns);
  return {
    customer: { id, ...contact },
    path,
    insert,
    /** The customer writes, and the message is taken in. */
    write: async (text, columns) => owner.received(await insert(text, columns)),
    reply: (text) => owner.post(path, { text }),
    read: (message) => owner.post(`${path}/read`, { upTo: message.id }),
    /** The customer reads the replies. */
    readReplies: () =>
      outside.query(
        `UPDATE messages SET read_at = CURRENT_TIMESTAMP WHERE customer_id = ? AND sender = 'store' AND read_at IS NULL`,
        [id],
      ),
    /** Oldest first. */
    messages: async () => (await owner.all(path)).toReversed(),
  };
}

export const textsOf = (messages) => messages.map(({ text }) => text);

export const unreadCountOf = async (owner) => (await owner.get('/conversations', { limit: 1 })).unreadCount;
