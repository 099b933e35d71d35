// The store's pin and hours, and the slots that depend on them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { CENTRE, STORE, assertInvalid, assertRefused, delivery, line, signUp } from '../../support/client.js';
import { LATER_DAY, assertHas, everyDay, slotBetween } from '../../support/deliveries.js';
import { until } from '../../support/until.js';

const { server, outside, newOwner } = await startBackend();

const NOT_SET = { postalCode: null, lat: null, lng: null, hours: null, specialHours: [] };
const NO_SLOT = { slotStart: null, slotEnd: null };
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

async function shopOpen(hours) {
  const owner = await newOwner();
  await owner.patch('/store', { hours });
  const lines = [line(await owner.addProduct({ stock: 100 }))];
  return { owner, lines, path: `/orders/${(await owner.deliver(lines)).id}` };
}

test("a store's postal code, pin and hours are optional, kept as given, and can be cleared", async () => {
  assertHas(await (await newOwner()).get('/store'), NOT_SET);

  const owner = await signUp(server.url);
  const hours = {
    fri: [
      ['11:00', '12:30'],
      ['14:30', '02:00'],
    ],
    sat: [],
  };
  const given = {
    ...CENTRE,
    hours,
    specialHours: [{ name: 'رمضان', from: '2027-02-08', to: '2027-03-09', hours: {} }],
  };
  const store = await owner.post('/store', { ...STORE, ...given, postalCode: '٢٠ ٢٥٠' });
  assertHas(store, { ...given, postalCode: '20250' });
  assert.deepEqual(await owner.patch('/store', { name: 'Autre', seen: given }), {
    ...store,
    name: 'Autre',
    version: 2,
  });

  const socket = await owner.listen();
  const cleared = await owner.patch('/store', { ...NOT_SET, postalCode: ' ' });
  assertHas(cleared, NOT_SET);
  assert.deepEqual(await until(() => socket.ofType('store.updated')[0]), {
    type: 'store.updated',
    store: cleared,
  });
  assertRefused(await owner.send('PATCH', '/store', { hours, seen: { hours } }), 409, 'changed_meanwhile', {
    current: cleared,
  });
});

test("a store's bad pin, code or hours are refused at their field", async () => {
  const owner = await newOwner();
  for (const [change, field, code] of [
    [{ lat: 33 }, 'lng', 'required'],
    [{ lat: null }, 'lng', 'required'],
    [{ postalCode: '2025' }, 'postalCode', 'bad_postal_code'],
    [{ hours: { mon: [['09:00', '25:00']] } }, 'hours.mon[0][1]', 'bad_time'],
    [
      { specialHours: [{ name: 'Aïd', from: '2027-03-10', to: '2027-03-09', hours: {} }] },
      'specialHours[0].to',
      'ends_before_start',
    ],
  ])
    assertInvalid(await owner.send('PATCH', '/store', change), field, code);
});

test('a slot is set, moved and cleared while the order is open', async () => {
  const { owner, lines, path } = await shopOpen(everyDay(['09:00', '18:00']));
  assertHas(await owner.deliver(lines, slotBetween(9, 13)), slotBetween(9, 13));

  const socket = await owner.listen();
  const order = await owner.must('PUT', `${path}/slot`, slotBetween(17.5, 18));
  assertHas(order, { ...slotBetween(17.5, 18), version: 2 });
  assert.deepEqual(await socket.orderEvents(1), [{ type: 'order.updated', order }]);
  assertHas(await owner.must('DELETE', `${path}/slot`), { ...NO_SLOT, version: 3 });
  assertHas(await owner.get(path), NO_SLOT);

  await owner.post(`${path}/hand-over`);
  for (const method of ['PUT', 'DELETE'])
    assertRefused(await owner.send(method, `${path}/slot`, slotBetween(9, 10)), 409, 'invalid_transition', {
      status: 'delivered',
    });
});

test('a slot that cannot be booked is refused with its cause, on a new order and on a stored one', async () => {
  const { owner, lines, path } = await shopOpen(everyDay(['09:00', '18:00']));
  const before = await outside.snapshot();
  for (const [slot, field, code] of [
    [slotBetween(19, 19.5), 'slotStart', 'outside_hours'],
    [slotBetween(17.75, 18.25), 'slotStart', 'outside_hours'],
    [slotBetween(10, 10.25), 'slotEnd', 'too_short'],
    [slotBetween(11, 10), 'slotEnd', 'too_short'],
    [slotBetween(9, 13.25), 'slotEnd', 'too_long'],
    [{ slotStart: inMinutes(29), slotEnd: inMinutes(90) }, 'slotStart', 'too_soon'],
    [{ slotStart: inMinutes(90) }, 'slotEnd', 'required'],
    [{ slotStart: 'demain', slotEnd: inMinutes(90) }, 'slotStart', 'bad_date'],
  ]) {
    assertInvalid(await owner.send('PUT', `${path}/slot`, slot), field, code);
    assertInvalid(await owner.send('POST', '/orders', delivery(lines, slot)), field, code);
  }
  assert.deepEqual(await outside.snapshot(), before);
});

test('special hours decide on their dates, no hours are always open, and a change keeps booked slots', async () => {
  const { owner, path } = await shopOpen(null);
  await owner.must('PUT', `${path}/slot`, slotBetween(3, 4));

  const run = { name: 'Ramadan', from: LATER_DAY, to: LATER_DAY, hours: everyDay(['21:00', '02:00']) };
  await owner.patch('/store', { hours: everyDay(['09:00', '18:00']), specialHours: [run] });
  assertHas(await owner.post(`${path}/prepare`), slotBetween(3, 4));
  assertInvalid(await owner.send('PUT', `${path}/slot`, slotBetween(10, 11)), 'slotStart', 'outside_hours');
  await owner.must('PUT', `${path}/slot`, slotBetween(23.5, 24.5));
});
