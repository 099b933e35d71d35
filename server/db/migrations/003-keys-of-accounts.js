import { backfill, runAll } from './steps.js';

/** Three routes took a key, and the reply shows which it was. @param {string} reply */
function targetOf(reply) {
  const { productId, items } = JSON.parse(reply);
  if (productId) return `POST /api/products/:id/stock-movements ${productId}`;
  return items ? 'POST /api/orders' : 'POST /api/products';
}

/**
 * Moves each idempotency key from its store to the store's owner, and notes what its request was aimed at.
 * @type {import('../migrate.js').Migration}
 */
export async function keysOfAccounts(db, { types: { id, time }, now, tableOptions }) {
  await runAll(db, [
    `create table requests (
      profile_id ${id} not null references profiles (id),
      key text not null,
      target text not null,
      fingerprint text not null,
      created_at ${time} not null default ${now},
      reply text,
      primary key (profile_id, key)
    ) ${tableOptions}`,
    `insert into requests (profile_id, key, target, fingerprint, created_at, reply)
      select owner_id, key, '', fingerprint, idempotency_keys.created_at, reply
      from idempotency_keys join stores on stores.id = store_id`,
    `create index requests_by_age on requests (created_at)`,
    `drop table idempotency_keys`,
  ]);

  const requests = await db.selectFrom('requests').select(['profile_id', 'key', 'reply']).execute();
  await backfill(
    db,
    { table: 'requests', keys: { profile_id: id, key: 'text' } },
    requests.map(({ reply, ...keys }) => ({ ...keys, target: targetOf(String(reply)) })),
  );
}
