// No store holds up another.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ON_POSTGRES, startBackend } from '../support/backend.js';
import { assertBooksBalance } from '../support/books.js';
import { line, pickup } from '../support/client.js';

test("an order is taken in ahead of another store's older backlog", async (t) => {
  const { storage, server, outside, newOwner } = await startBackend({ t });
  const [busy, quiet] = [await newOwner(), await newOwner()];
  const [theirs, own] = [await busy.addProduct(), await quiet.addProduct()];
  await server.stop();
  await outside.transaction(async () => {
    for (let count = 0; count < 1_000; count += 1) await outside.writeOrder(busy.storeId, [line(theirs)]);
  });
  const id = await outside.placeOrder(quiet.storeId, [line(own)]);

  const back = await storage.serve();
  await quiet.at(back).takenIn(id);
  const [{ ahead }] = await outside.query(
    'SELECT count(*) AS ahead FROM orders WHERE taken_in_at < (SELECT taken_in_at FROM orders WHERE id = ?)',
    [id],
  );
  assert.ok(ahead < 500, `${ahead} orders went ahead of it`);
  await back.stop();
  await assertBooksBalance(outside);
});

test(
  "while several stores' rows are locked, another store reads, sells and gets its orders",
  { skip: !ON_POSTGRES && 'SQLite locks the whole file' },
  async (t) => {
    const { storage, outside, newOwner, orderOnline } = await startBackend({ t });
    const stores = [];
    while (stores.length < 4) {
      const owner = await newOwner();
      stores.push({ owner, items: [line(await owner.addProduct({ stock: 100 }))] });
    }
    const [free, ...locked] = stores;
    const socket = await free.owner.listen();
    const blocker = await storage.connect();

    const answered = [];
    const [sales, online] = await blocker.transaction(async () => {
      for (const { owner } of locked)
        await blocker.query('SELECT 1 FROM stores WHERE id = ? FOR NO KEY UPDATE', [owner.storeId]);
      const written = [];
      for (const { owner, items } of locked) written.push(await outside.placeOrder(owner.storeId, items));
      const pending = locked.flatMap(({ owner, items }) =>
        Array.from({ length: 8 }, () =>
          owner.send('POST', '/orders', pickup(items)).then(({ status }) => answered.push(status)),
        ),
      );
      await blocker.untilWaiting(8);

      await free.owner.sell(free.items);
      await orderOnline(free.owner, free.items);
      await socket.orderEvents(2);
      await locked[0].owner.get('/orders');
      assert.deepEqual(answered, [], 'all that was done before any locked request gave up');
      return [pending, written];
    });

    await Promise.all(sales);
    assert.deepEqual(answered, Array(24).fill(201));
    for (const [index, id] of online.entries()) await locked[index].owner.takenIn(id);
    await assertBooksBalance(outside);
  },
);
