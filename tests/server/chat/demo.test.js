import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedChat } from '../../../scripts/demo/chat.js';
import { sqliteFileIn } from '../../../server/db/database.js';
import { ON_POSTGRES, startBackend } from '../../support/backend.js';
import { intakeDone, unreadCountOf } from '../../support/chat.js';

test(
  "the demo's customers write, and read the owner's replies",
  { skip: ON_POSTGRES && 'the demo runs on SQLite' },
  async (t) => {
    const { storage, server, outside, newOwner } = await startBackend({ t });
    const owner = await newOwner();
    const { writeNext, readReplies } = await seedChat({ ...owner, sqliteFile: sqliteFileIn(storage.folder) });
    await intakeDone(outside);
    const conversations = await owner.all('/conversations');
    assert.deepEqual(
      conversations.map(({ unreadCount }) => unreadCount),
      [1, 0, 1],
    );

    const { customerId } = await owner.received(writeNext());
    assert.equal(await unreadCountOf(owner), 3);
    const reply = await owner.post(`/customers/${customerId}/messages`, { text: 'Oui' });
    readReplies();
    assert.ok((await owner.received(reply)).readAt);
    assert.equal(server.log(), '');
  },
);
