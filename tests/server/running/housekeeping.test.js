import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { inDays } from '../../support/client.js';

/** A stop waits for the housekeeping that the start began. */
const startAndStop = async (storage) => (await storage.serve()).stop();

for (const days of [61, 3_650]) {
  test(`a start with the clock ${days} days ahead signs nobody out, and forgets no key`, async (t) => {
    const { storage, server, newOwner } = await startBackend({ t });
    const owner = await newOwner();
    const add = (client) =>
      client.post('/products', { name: 'Sel', price: 1, stock: 1 }, { 'idempotency-key': 'kept' });
    const product = await add(owner);
    await server.stop();

    const ahead = Date.parse(inDays(days));
    const clock = t.mock.method(Date, 'now', () => ahead);
    await startAndStop(storage);
    clock.mock.restore();
    assert.deepEqual(await add(owner.at(await storage.serve())), product);
  });
}

test("a session's row is removed a year after its last use", async (t) => {
  const { storage, outside, newOwner } = await startBackend({ t });
  const ids = [];
  for (const days of [0, -364, -366]) {
    const { id } = await newOwner();
    await outside.query('UPDATE sessions SET last_used_at = ? WHERE profile_id = ?', [inDays(days), id]);
    ids.push({ id });
  }
  await startAndStop(storage);
  assert.deepEqual(
    await outside.query('SELECT profile_id AS id FROM sessions ORDER BY last_used_at DESC'),
    ids.slice(0, 2),
  );
});
