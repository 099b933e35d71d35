// The SQLite store as files on a disk.
import assert from 'node:assert/strict';
import { chmodSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { ON_POSTGRES, createStorage, startBackend } from '../../support/backend.js';
import { openStore } from '../../support/client.js';

const FILES = ['store.db', 'store.db-wal', 'store.db-shm'];
const modesIn = ({ folder }) => FILES.map((name) => (statSync(join(folder, name)).mode & 0o777).toString(8));

describe("the store's files", { skip: ON_POSTGRES && 'needs SQLite' }, () => {
  test('they are closed to other users, in a folder that is open to all', async (t) => {
    const storage = await createStorage({ t });
    chmodSync(storage.folder, 0o755);
    await openStore((await storage.serve()).url);
    assert.deepEqual(modesIn(storage), ['600', '600', '600']);
  });

  test('those left open are closed at the next start, but to a group that was let in', async (t) => {
    const { storage } = await startBackend({ t });
    for (const [before, after] of [
      ['644', '600'],
      ['664', '660'],
      ['640', '640'],
    ]) {
      for (const name of FILES) chmodSync(join(storage.folder, name), parseInt(before, 8));
      await storage.serve();
      assert.deepEqual(modesIn(storage), [after, after, after]);
    }
  });

  test('the write-ahead log shrinks again after a long read by another program', async (t) => {
    const { storage, outside, newOwner } = await startBackend({ t });
    const owner = await newOwner();
    const megabytes = () => statSync(join(storage.folder, 'store.db-wal')).size / 2 ** 20;

    await outside.script('BEGIN; SELECT count(*) FROM products');
    while (megabytes() < 12) await owner.addProduct({ description: '😀'.repeat(2_000) });
    await outside.script('COMMIT');
    for (let count = 0; count < 3; count += 1) await owner.addProduct();
    assert.ok(megabytes() <= 8, `${megabytes()} MB`);
  });
});
