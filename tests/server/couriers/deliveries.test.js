import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { bySoonest } from '../../../utils/couriers/deliveries.js';
import { startBackend } from '../../support/backend.js';
import { assertBooksBalance } from '../../support/books.js';
import { CENTRE, CUSTOMER, assertInvalid, assertRefused, inDays, line } from '../../support/client.js';
import { addCourier, idsOf, shopWithCourier } from '../../support/couriers.js';
import { assertHas, slotBetween } from '../../support/deliveries.js';

const backend = await startBackend();
const { outside, orderOnline } = backend;
afterEach(() => assertBooksBalance(outside));

const NOTHING_OF_THE_CUSTOMER = {
  customer: null,
  address: null,
  areaName: null,
  lat: null,
  lng: null,
  notes: null,
};
const assigning = ({ id }, courierId, more) => ['PUT', `/orders/${id}/courier`, { courierId, ...more }];

test('a courier takes a delivery through, and sees the customer only until it closes', async () => {
  const { owner, courier, product } = await shopWithCourier(backend);
  await owner.addArea();
  const promotion = await owner.addPromotion();
  const fields = { ...CENTRE, notes: '2e étage', ...slotBetween(10, 11) };
  const order = await owner.dispatch([line(product, 3)], courier, { upTo: 'ready', ...fields });
  assertHas(order, { courierId: courier.id, courierName: 'Youssef', closedAt: null, broughtBack: false });

  const path = `/deliveries/${order.id}`;
  const delivery = await courier.get(path);
  assertHas(delivery, {
    ...fields,
    number: 1,
    version: order.version,
    customer: CUSTOMER,
    areaName: 'Centre',
    total: 6900,
    items: [{ nameSnapshot: 'Thé vert', qty: 3, unit: 'piece' }],
  });
  assert.deepEqual(await courier.all('/deliveries'), [delivery]);
  assert.deepEqual(await courier.post(`${path}/pick-up`), {
    ...delivery,
    status: 'out_for_delivery',
    version: order.version + 1,
  });

  const closed = await courier.post(`${path}/deliver`);
  const stored = await owner.get(`/orders/${order.id}`);
  assertHas(closed, { ...NOTHING_OF_THE_CUSTOMER, status: 'delivered', closedAt: stored.updatedAt });
  assert.deepEqual(
    [
      await courier.get(path),
      await courier.all('/deliveries'),
      await courier.all('/deliveries', { closed: true }),
    ],
    [closed, [], [closed]],
  );
  assertHas((await owner.all('/promotions'))[0], { id: promotion.id, orderCount: 1, saved: 600 });
});

/** Written out, so that it checks the table of actions and does not echo it. */
const ALLOWED = {
  accepted: ['prepare', 'cancel', 'assign'],
  preparing: ['ready', 'cancel', 'assign'],
  ready: ['cancel', 'assign', 'their pick-up'],
  out_for_delivery: ['deliver', 'bring-back', 'their deliver', 'their fail'],
  delivered: [],
  cancelled: [],
  broughtBack: [],
};
const CLOSED_BY = { cancelled: ['ready', 'cancel'], broughtBack: ['out_for_delivery', 'bring-back'] };

test('at each stage of an order with a courier, each side can take its own actions and no other', async () => {
  const { owner, courier, send } = await shopWithCourier(backend);
  async function orderAt(stage) {
    const [upTo, closing] = CLOSED_BY[stage] ?? [stage];
    const order = await send(upTo);
    return closing ? owner.post(`/orders/${order.id}/${closing}`) : order;
  }
  function attempt(order, action) {
    if (action === 'assign') return owner.send(...assigning(order, null));
    const [who, list] = action.startsWith('their') ? [courier, 'deliveries'] : [owner, 'orders'];
    return who.send('POST', `/${list}/${order.id}/${action.split(' ').at(-1)}`, { reason: 'Absent' });
  }

  const actions = ['accept', 'reject', 'hand-over', ...new Set(Object.values(ALLOWED).flat())];
  for (const [stage, allowed] of Object.entries(ALLOWED)) {
    const order = await orderAt(stage);
    const state = { status: order.status, ...(stage === 'broughtBack' && { broughtBack: true }) };
    for (const action of actions) {
      if (allowed.includes(action)) assert.equal((await attempt(await orderAt(stage), action)).status, 200);
      else assertRefused(await attempt(order, action), 409, 'invalid_transition', state);
    }
    assert.deepEqual(await owner.get(`/orders/${order.id}`), order);
  }
});

test('only an accepted delivery can be assigned, and only to an active courier of the store', async () => {
  const { owner, courier, product, setActive } = await shopWithCourier(backend);
  for (const order of [await owner.sell([line(product)]), await orderOnline(owner, [line(product)])])
    assertRefused(await owner.send(...assigning(order, courier.id)), 409, 'invalid_transition', {
      status: order.status,
    });

  const order = await owner.deliver([line(product)]);
  const stranger = (await shopWithCourier(backend)).courier;
  await setActive(false);
  for (const id of [courier.id, stranger.id, owner.id, randomUUID()])
    assertInvalid(await owner.send(...assigning(order, id)), 'courierId', 'inactive_courier');
  assertInvalid(await owner.send(...assigning(order, undefined)), 'courierId', 'required');
});

test('a reassignment moves the delivery at once, and with no courier it can be handed over', async () => {
  const { owner, courier, send, listed } = await shopWithCourier(backend);
  const [other, order] = [await addCourier(owner, { displayName: 'Amine' }), await send('ready')];
  assert.deepEqual(await owner.assign(order, courier), order);

  const moved = await owner.assign(order, other);
  assertHas(moved, { courierName: 'Amine', version: order.version + 1 });
  assertRefused(await courier.send('GET', `/deliveries/${order.id}`), 404, 'not_found');
  assertRefused(await courier.send('POST', `/deliveries/${order.id}/pick-up`), 404, 'not_found');
  assert.deepEqual([(await listed()).openCount, (await listed(other)).openCount], [0, 1]);
  const stale = await owner.send(...assigning(order, null, { seen: { courierId: courier.id } }));
  assertRefused(stale, 409, 'changed_meanwhile', { current: moved });

  await owner.assign(order, null);
  const handed = await owner.post(`/orders/${order.id}/hand-over`);
  assertHas(handed, { courierId: owner.id, courierName: null, closedAt: handed.updatedAt });
  assert.deepEqual(await owner.get(`/orders/${order.id}`), handed);
});

test('deactivation takes back what is in the shop, and leaves the owner to finish what is on the road', async () => {
  const { owner, courier, send, setActive, listed } = await shopWithCourier(backend);
  const orders = [];
  for (const upTo of ['accepted', 'preparing', 'ready', 'out_for_delivery', 'out_for_delivery', 'delivered'])
    orders.push(await send(upTo));
  assertHas(await setActive(false), { active: false, openCount: 2, cashHeld: 2000 });
  assert.deepEqual(
    (await owner.all('/orders')).reverse().map(({ courierName }) => courierName),
    [null, null, null, 'Youssef', 'Youssef', 'Youssef'],
  );

  await owner.post(`/orders/${orders[3].id}/deliver`);
  assertHas(await listed(), { openCount: 1, cashHeld: 4000 });
  await setActive(true);
  assert.deepEqual(idsOf(await courier.all('/deliveries')), [orders[4].id]);
});

test('a courier who could not deliver says why, and may still deliver', async () => {
  const { owner, courier, send } = await shopWithCourier(backend);
  const { id } = await send('out_for_delivery');
  assertInvalid(await courier.send('POST', `/deliveries/${id}/fail`, { reason: ' ' }), 'reason', 'required');
  const failed = { status: 'out_for_delivery', failureReason: 'Absent', closedAt: null };
  assertHas(await courier.post(`/deliveries/${id}/fail`, { reason: ' Absent ' }), {
    ...failed,
    customer: CUSTOMER,
  });
  assertHas(await owner.get(`/orders/${id}`), failed);
  assert.equal((await courier.post(`/deliveries/${id}/deliver`)).status, 'delivered');
});

test('an order that is brought back returns its stock, keeps its status, and is open nowhere', async () => {
  const { owner, courier, product, send, listed } = await shopWithCourier(backend);
  const { id } = await send('out_for_delivery');
  const order = await owner.post(`/orders/${id}/bring-back`);
  assertHas(order, { status: 'out_for_delivery', broughtBack: true, closedAt: order.updatedAt });
  assertHas((await owner.movementsOf(product))[0], { delta: 1, reason: 'cancel', orderId: id });

  assert.deepEqual(await owner.all('/orders', { status: 'cancelled' }), [order]);
  for (const query of [{ open: true }, { status: 'out_for_delivery' }, { status: 'cancelled', open: true }])
    assert.deepEqual(await owner.all('/orders', query), []);
  assert.equal((await owner.get('/orders')).openCounts.out_for_delivery, 0);
  assertHas(await listed(), { openCount: 0, cashHeld: 0 });
  assert.deepEqual(await courier.all('/deliveries'), []);
  assertHas((await courier.all('/deliveries', { closed: true }))[0], {
    ...NOTHING_OF_THE_CUSTOMER,
    broughtBack: true,
  });

  const state = { status: 'out_for_delivery', broughtBack: true };
  for (const request of [
    ['PATCH', `/orders/${id}`, { paymentMethod: 'card_on_delivery' }],
    ['PUT', `/orders/${id}/slot`, slotBetween(10, 11)],
    ['DELETE', `/orders/${id}/slot`],
  ]) {
    assertRefused(await owner.send(...request), 409, 'invalid_transition', state);
  }
  assert.deepEqual(await owner.must('DELETE', `/products/${product.id}`), { outcome: 'deleted' });
  assert.deepEqual(
    await outside.query('SELECT id FROM orders WHERE id = ? AND brought_back AND closed_at IS NOT NULL', [
      id,
    ]),
    [{ id }],
  );
});

test("the channel cannot put an order in a courier's list, nor close it", async () => {
  const { owner, courier, product } = await shopWithCourier(backend);
  const claims = { courier_id: courier.id, failure_reason: 'x', brought_back: 1, closed_at: inDays(0) };
  await outside.placeOrder(owner.storeId, [], { courier_id: courier.id });
  await outside.placeOrder(owner.storeId, [], claims);
  const order = await orderOnline(owner, [line(product)], claims);
  assertHas(order, { courierId: null, failureReason: null, broughtBack: false, closedAt: null });
  for (const closed of [false, true]) assert.deepEqual(await courier.all('/deliveries', { closed }), []);
});

test('open deliveries of all stores come soonest first, and closed ones newest first, in pages of any size', async () => {
  const { owner, courier, product, send } = await shopWithCourier(backend);
  const other = await shopWithCourier(backend);
  await courier.join(other.owner);
  const late = await send('accepted', slotBetween(15, 16));
  const [first, second] = [await other.send('ready', { to: courier }), await send('out_for_delivery')];
  const early = await other.send('accepted', { to: courier, ...slotBetween(9, 10) });
  const overdue = await orderOnline(owner, [line(product)], {
    slot_start: inDays(-0.1),
    slot_end: inDays(-0.05),
  });
  await owner.assign(await owner.post(`/orders/${overdue.id}/accept`), courier);
  await other.send('ready');

  for (const limit of [1, 2, 50]) {
    const listed = await courier.all('/deliveries', { limit });
    assert.deepEqual(idsOf(listed), idsOf([overdue, first, second, early, late]));
    assert.deepEqual(listed.toReversed().sort(bySoonest(Date.now())), listed);
  }

  await owner.post(`/orders/${late.id}/cancel`);
  await other.owner.post(`/orders/${first.id}/cancel`);
  await courier.post(`/deliveries/${second.id}/deliver`);
  for (const limit of [1, 50])
    assert.deepEqual(
      idsOf(await courier.all('/deliveries', { closed: true, limit })),
      idsOf([second, first, late]),
    );
  for (const cursor of [`999999999999999.${late.id}`, `1.2.${late.id}`, '1.x'])
    assertInvalid(
      await courier.send('GET', `/deliveries?closed=true&cursor=${cursor}`),
      'cursor',
      'not_allowed',
    );
});

test('a repeated request tells no more than the courier may see by then', async () => {
  const { owner, courier, send, setActive } = await shopWithCourier(backend);
  const { id } = await send('ready');
  const pickUp = () => courier.send('POST', `/deliveries/${id}/pick-up`, {}, { 'idempotency-key': 'picked' });
  assert.deepEqual((await pickUp()).body.customer, CUSTOMER);
  assert.doesNotMatch(JSON.stringify(await outside.query('SELECT * FROM requests')), /Client Essai/);

  await owner.post(`/orders/${id}/deliver`);
  const closed = await courier.get(`/deliveries/${id}`);
  assert.deepEqual(
    [(await pickUp()).body, await courier.get('/requests/picked')],
    [closed, { reply: closed }],
  );

  await setActive(false);
  assertRefused(await pickUp(), 404, 'not_found');
  assert.deepEqual(await courier.get('/requests/picked'), { reply: { id } });
});

test('a courier holds each delivered cash order, whoever marked it, and however it was to be paid', async () => {
  const { owner, courier, send, listed } = await shopWithCourier(backend);
  const [CASH, CARD] = [{ paymentMethod: 'cash' }, { paymentMethod: 'card_on_delivery' }];
  let held = 0;
  for (const [who, list] of [
    [courier, 'deliveries'],
    [owner, 'orders'],
  ]) {
    for (const [planned, atTheDoor, paid] of [
      [CASH, {}, CASH],
      [CARD, {}, CARD],
      [CASH, CARD, CARD],
      [CARD, CASH, CASH],
    ]) {
      const { id } = await send('out_for_delivery', planned);
      assertHas(await who.post(`/${list}/${id}/deliver`, atTheDoor), paid);
      if (paid === CASH) held += 2000;
      assert.equal((await listed()).cashHeld, held);
    }
  }
  assert.equal((await courier.all('/courier/stores'))[0].cashHeld, 8000);
});

test('what is short stays held or is written off, and each receipt is recorded', async () => {
  const { owner, courier, send, setActive } = await shopWithCourier(backend);
  const settle = (body) => owner.send('POST', `/couriers/${courier.id}/settle`, body);
  const heldAfter = async (body) => (await settle(body)).body.cashHeld;
  await send('delivered');
  assertRefused(await settle({ amount: 1999 }), 409, 'amount_changed', { amount: 2000 });
  assertInvalid(await settle({ amount: 2000, received: 2001 }), 'received', 'too_large');
  assertInvalid(await settle({ amount: 2000, received: -1 }), 'received', 'too_small');
  assert.equal(await heldAfter({ amount: 2000, received: 0 }), 2000);
  assert.equal(await heldAfter({ amount: 2000, received: 1500 }), 500);
  assert.equal(await heldAfter({ amount: 500, received: 200, writeOff: true }), 0);
  assert.equal(await heldAfter({ amount: 0 }), 0);
  await send('delivered');
  await setActive(false);
  assert.equal(await heldAfter({ amount: 2000, writeOff: true }), 0);

  const rows = await outside.query(
    'SELECT received, written_off FROM settlements WHERE courier_id = ? ORDER BY seq',
    [courier.id],
  );
  assert.deepEqual(rows.map(Object.values), [
    [1500, 0],
    [200, 300],
    [2000, 0],
  ]);
});
