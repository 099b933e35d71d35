// The owner's side of chat.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { assertChatAddsUp, intakeDone, openThread, textsOf, unreadCountOf } from '../../support/chat.js';
import { assertInvalid, assertRefused, inDays, line } from '../../support/client.js';
import { until, untilEqual } from '../../support/until.js';

const { server, outside, newOwner, orderOnline } = await startBackend();

async function storeWithThread() {
  const owner = await newOwner();
  const thread = await openThread(outside, owner);
  return { owner, thread, first: await thread.write('Salam') };
}

const unreadIn = async (thread) => textsOf((await thread.messages()).filter(({ readAt }) => !readAt));

test('a conversation goes both ways, and each of its steps reaches every device', async () => {
  const owner = await newOwner();
  const socket = await (await owner.signInAgain()).listen();
  const chatEvents = () => socket.events.filter(({ type }) => type.startsWith('message.'));
  const { customer, path, ...thread } = await openThread(outside, owner);
  assert.deepEqual(await owner.get('/conversations'), { items: [], nextCursor: null, unreadCount: 0 });
  assert.deepEqual(await owner.get(path), { items: [], nextCursor: null });

  const question = await thread.write('Vous avez du khobz ?');
  const { status, body: answer } = await owner.send('POST', path, { text: 'Oui' });
  const sent = { customerId: customer.id, readAt: null };
  assert.deepEqual(
    [status, ...[question, answer].map(({ id: _id, sentAt: _sentAt, ...rest }) => rest)],
    [
      201,
      { ...sent, seq: 1, sender: 'customer', text: 'Vous avez du khobz ?' },
      { ...sent, seq: 2, sender: 'store', text: 'Oui' },
    ],
  );
  assert.deepEqual((await owner.get(path)).items, [answer, question]);
  assert.deepEqual(await owner.get('/conversations'), {
    items: [{ customer, lastMessage: answer, unreadCount: 1 }],
    nextCursor: null,
    unreadCount: 1,
  });
  const created = [question, answer].map((message) => ({ type: 'message.created', message, customer }));
  await untilEqual(chatEvents, created);

  const read = { type: 'message.read', customerId: customer.id };
  assert.equal((await owner.send('POST', `${path}/read`, { upTo: question.id })).status, 204);
  await untilEqual(chatEvents, [...created, read]);
  assert.deepEqual([await unreadIn(thread), await unreadCountOf(owner)], [['Oui'], 0]);

  await thread.readReplies();
  await untilEqual(chatEvents, [...created, read, read]);
  assert.deepEqual(await unreadIn(thread), []);
});

test('reading marks the messages up to the one named, and none that came later, whatever their dates', async () => {
  const { owner, thread, first } = await storeWithThread();
  const other = await openThread(outside, owner, 2);
  await other.write('Another thread');
  const onScreen = await thread.write('On screen');
  await thread.write('Dated early', { sent_at: inDays(-3) });

  await thread.read(onScreen);
  assert.deepEqual(textsOf(await thread.messages()), ['Salam', 'On screen', 'Dated early']);
  assert.deepEqual([await unreadIn(thread), await unreadIn(other)], [['Dated early'], ['Another thread']]);

  const before = await outside.snapshot();
  for (const message of [onScreen, first]) await thread.read(message);
  assert.deepEqual(await outside.snapshot(), before, 'reading again, or less, changes nothing');

  await thread.read(await thread.reply('The last on screen'));
  assert.deepEqual([await unreadIn(thread), await unreadCountOf(owner)], [['The last on screen'], 1]);
});

test('`upTo` has to be a message that the thread shows', async () => {
  const { owner, thread, first } = await storeWithThread();
  const elsewhere = await (await openThread(outside, owner, 2)).write('Another thread');
  const setAside = await thread.insert('');
  await intakeDone(outside);
  const read = (upTo, path = thread.path) => owner.send('POST', `${path}/read`, { upTo });

  for (const id of [elsewhere.id, setAside.id, randomUUID(), (await storeWithThread()).first.id])
    assertRefused(await read(id), 404, 'not_found');
  assertRefused(await read(first.id, `/customers/${randomUUID()}/messages`), 404, 'not_found');
  assertInvalid(await read(undefined), 'upTo', 'required');
  assert.equal(await unreadCountOf(owner), 2);
});

test('only a customer who has ordered or written through the channel can be written to', async () => {
  const owner = await newOwner();
  const items = [line(await owner.addProduct())];
  const threads = [];
  while (threads.length < 3) threads.push(await openThread(outside, owner, threads.length));
  const [ordering, writing, setAside] = threads;
  const contactOf = ({ customer: { name, phone } }) => ({ customer: { name, phone } });
  const canChat = async ({ customer }) => (await owner.get(`/customers/${customer.id}`)).canChat;

  await owner.sell(items, { customerId: ordering.customer.id, handOver: true });
  await setAside.insert(' ');
  const badOrder = await outside.placeOrder(
    owner.storeId,
    [{ ...items[0], qty: 99_999 }],
    contactOf(setAside),
  );
  const isSetAside = 'SELECT 1 FROM orders WHERE id = ? AND set_aside_reason IS NOT NULL';
  await until(async () => (await outside.query(isSetAside, [badOrder])).length > 0);
  await intakeDone(outside);
  for (const thread of threads) {
    assertRefused(await owner.send('POST', thread.path, { text: 'Bonjour' }), 409, 'cannot_chat');
    assert.equal(await canChat(thread), false);
  }
  assert.deepEqual(await owner.all('/conversations'), []);

  const order = await orderOnline(owner, items, contactOf(ordering));
  await owner.post(`/orders/${order.id}/reject`, { reason: 'Fermé' });
  await writing.write('Salam');
  for (const thread of [ordering, writing]) {
    await thread.reply('Bonjour');
    assert.equal(await canChat(thread), true);
  }
  const nobody = `/customers/${randomUUID()}/messages`;
  assertRefused(await owner.send('POST', nobody, { text: 'Bonjour' }), 404, 'not_found');
  assertRefused(await owner.send('GET', nobody), 404, 'not_found');
});

test('text is kept as it was typed, from either side', async () => {
  const { owner, thread } = await storeWithThread();
  for (const [typed, kept = typed] of [
    ['Ligne 1\n\n  Ligne 3'],
    ['  Merci \n', 'Merci'],
    ['👍🏽'],
    ['❤️'],
    ['👨‍👩‍👧'],
    ['\u200f2 kg ديال \u2066Coca-Cola\u2069 عافاك\u200e'],
    ['٠٦١٢'],
    ["<b>'; DROP TABLE messages; -- $1 ? \\"],
    ['😀'.repeat(1_000)],
  ]) {
    assert.deepEqual(textsOf([await thread.reply(typed), await thread.write(typed)]), [kept, kept]);
    assert.deepEqual(textsOf((await owner.get(thread.path, { limit: 2 })).items), [kept, kept]);
  }
  for (const [text, code] of [
    [undefined, 'required'],
    [' \n\u00a0', 'required'],
    ['\u200f\u200b', 'required'],
    ['😀'.repeat(1_001), 'too_long'],
    ['a\0b', 'bad_character'],
    ['\ud83d', 'bad_character'],
    [12, 'wrong_type'],
  ])
    assertInvalid(await owner.send('POST', thread.path, { text }), 'text', code);
});

test("a thread's older pages have no gap and no repeat, though messages come between them", async () => {
  const { owner, thread } = await storeWithThread();
  for (let count = 0; count < 6; count += 1) await thread.reply(`Reply ${count}`);
  const expected = await thread.messages();
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(thread.path, { limit: 3, cursor });
    paged.unshift(...page.items.toReversed());
    await thread.write('Meanwhile', { sent_at: inDays(-1) });
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, expected);
  assertInvalid(await owner.send('GET', `${thread.path}?cursor=x`), 'cursor', 'not_allowed');
});

test("the inbox is latest first, and each of its pages has the whole store's count", async () => {
  const owner = await newOwner();
  const threads = [];
  for (const number of [1, 2, 3]) {
    threads.push(await openThread(outside, owner, number));
    for (let count = 0; count < number; count += 1) await threads.at(-1).write('Salam');
  }
  await threads[0].reply('Bonjour');
  const summary = ({ items, unreadCount }) => [
    ...items.map((item) => `${item.customer.name}: ${item.unreadCount}`),
    unreadCount,
  ];

  const firstPage = await owner.get('/conversations', { limit: 2 });
  const secondPage = () => owner.get('/conversations', { cursor: firstPage.nextCursor });
  assert.deepEqual(summary(firstPage), ['Client 1: 1', 'Client 3: 3', 6]);
  assert.deepEqual(summary(await secondPage()), ['Client 2: 2', 6]);
  await threads[1].write('Back to the top');
  assert.deepEqual(summary(await secondPage()), [7]);
});

test('a corrected name and number show in the inbox, and the thread goes on', async () => {
  const { owner, thread } = await storeWithThread();
  const { id } = thread.customer;
  await owner.patch(`/customers/${id}`, { name: 'Fatima', phone: null });
  await thread.reply('Bonjour');
  assert.deepEqual((await owner.all('/conversations'))[0].customer, { id, name: 'Fatima', phone: null });
});

test('after all that, the counts add up and the log holds no text or phone', async () => {
  await assertChatAddsUp(outside);
  assert.doesNotMatch(server.log(), /Salam|Bonjour|\+212|"level":50/);
});
