// Each race is forced: its requests are held at a lock, and let go together. On PostgreSQL they go to two servers.
import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { ON_POSTGRES, startBackend } from '../../support/backend.js';
import { assertBooksBalance } from '../../support/books.js';
import { COURIER_PHONE, STORE, line, signUp } from '../../support/client.js';
import { addCourier, shopWithCourier } from '../../support/couriers.js';
import { assertHas } from '../../support/deliveries.js';
import { outcomes, times } from '../../support/races.js';

const backend = await startBackend();
const { storage, server, outside, newOwner } = backend;
const servers = ON_POSTGRES ? [server, await storage.serve()] : [server];

afterEach(async () => {
  assert.equal(servers.map(({ log }) => log()).join(''), '');
  await assertBooksBalance(outside);
});

const sendTo = (index, [client, ...request]) => client.at(servers[index % servers.length]).send(...request);
const codesOf = (replies) => replies.map(({ status, body }) => body.code ?? status);

const stampede = (table, requests) =>
  outside.stampede(
    table,
    requests.map((request, index) => () => sendTo(index, request)),
  );

/**
 * Runs a race of two with each of them first at the lock.
 * `start` gives the requests, and a check for each pair of outcomes that is allowed.
 */
async function bothWays(table, start) {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const { requests, ...checks } = await start();
    const pending = [];
    await outside.whileLocked(table, async () => {
      for (const [waiting, index] of order.entries()) {
        pending[index] = sendTo(index, requests[index]);
        await outside.untilWaiting(waiting + 1);
      }
    });
    const outcome = codesOf(await Promise.all(pending)).join(' ');
    assert.ok(checks[outcome], `${outcome} is not one of ${Object.keys(checks)}`);
    await checks[outcome]();
  }
}

/** A shop with one order at this stage, and the requests that can be made about it. */
async function shopWith(upTo) {
  const shop = await shopWithCourier(backend);
  const { owner, courier } = shop;
  const { id } = await shop.send(upTo);
  return {
    ...shop,
    id,
    byCourier: (action) => [courier, 'POST', `/deliveries/${id}/${action}`],
    byOwner: (action) => [owner, 'POST', `/orders/${id}/${action}`],
    assignTo: ({ id: courierId }) => [owner, 'PUT', `/orders/${id}/courier`, { courierId }],
    deactivate: (who = courier) => [owner, 'PATCH', `/couriers/${who.id}`, { active: false }],
    settle: (amount) => [owner, 'POST', `/couriers/${courier.id}/settle`, { amount }],
    orderHas: (fields) => async () => assertHas(await owner.get(`/orders/${id}`), fields),
    holds: (cashHeld) => async () => assertHas(await shop.listed(), { cashHeld }),
  };
}

test('a pick-up against a cancellation: one wins', () =>
  bothWays('orders', async () => {
    const { byCourier, byOwner, orderHas } = await shopWith('ready');
    return {
      requests: [byCourier('pick-up'), byOwner('cancel')],
      '200 invalid_transition': orderHas({ status: 'out_for_delivery' }),
      'invalid_transition 200': orderHas({ status: 'cancelled' }),
    };
  }));

test('a pick-up against a reassignment: nobody carries an order that names another', () =>
  bothWays('orders', async () => {
    const { owner, courier, byCourier, assignTo, orderHas } = await shopWith('ready');
    const other = await addCourier(owner);
    return {
      requests: [byCourier('pick-up'), assignTo(other)],
      '200 invalid_transition': orderHas({ status: 'out_for_delivery', courierId: courier.id }),
      'not_found 200': orderHas({ status: 'ready', courierId: other.id }),
    };
  }));

test('a pick-up against a deactivation: the order is on the road with its courier, or in the shop without', () =>
  bothWays('orders', async () => {
    const { courier, byCourier, deactivate, orderHas } = await shopWith('ready');
    return {
      requests: [byCourier('pick-up'), deactivate()],
      '200 200': orderHas({ status: 'out_for_delivery', courierId: courier.id }),
      'not_found 200': orderHas({ status: 'ready', courierId: null }),
    };
  }));

test('an assignment against a deactivation: an inactive courier is left with nothing in the shop', () =>
  bothWays('orders', async () => {
    const { owner, courier, assignTo, deactivate, orderHas } = await shopWith('ready');
    const other = await addCourier(owner);
    return {
      requests: [assignTo(other), deactivate(other)],
      '200 200': orderHas({ courierId: null }),
      'invalid 200': orderHas({ courierId: courier.id }),
    };
  }));

test('a delivery against a deactivation: the cash is held only if it was delivered', () =>
  bothWays('courier_links', async () => {
    const { byCourier, deactivate, holds } = await shopWith('out_for_delivery');
    return {
      requests: [byCourier('deliver'), deactivate()],
      '200 200': holds(2000),
      'not_found 200': holds(0),
    };
  }));

test('a delivery against bringing back: the shop gets the cash or the stock, never both', () =>
  bothWays('orders', async () => {
    const { byCourier, byOwner, holds } = await shopWith('out_for_delivery');
    return {
      requests: [byCourier('deliver'), byOwner('bring-back')],
      '200 invalid_transition': holds(2000),
      'invalid_transition 200': holds(0),
    };
  }));

test('both sides mark it delivered: the cash counts once', () =>
  bothWays('orders', async () => {
    const { byCourier, byOwner, holds } = await shopWith('out_for_delivery');
    return {
      requests: [byCourier('deliver'), byOwner('deliver')],
      '200 invalid_transition': holds(2000),
      'invalid_transition 200': holds(2000),
    };
  }));

test("settling against a delivery: the new order's cash is never taken as received", () =>
  bothWays('courier_links', async () => {
    const { send, byCourier, settle, holds } = await shopWith('out_for_delivery');
    await send('delivered');
    return {
      requests: [settle(2000), byCourier('deliver')],
      '200 200': holds(2000),
      'amount_changed 200': holds(4000),
    };
  }));

test('settling against itself: the cash is received once', async () => {
  const { settle, holds } = await shopWith('delivered');
  const replies = await stampede('courier_links', Array(6).fill(settle(2000)));
  assert.deepEqual(outcomes(replies), { 200: 1, amount_changed: 5 });
  await holds(0)();
});

test('opening a store against joining one: the account gets one role', () =>
  bothWays('profiles', async () => {
    const [user, { code }] = [await signUp(server.url), await (await newOwner()).post('/invite')];
    const is = (role) => async () => assertHas(await user.get('/profile'), { role });
    return {
      requests: [
        [user, 'POST', '/store', STORE],
        [user, 'POST', '/courier/join', { code, phone: COURIER_PHONE }],
      ],
      '201 role_taken': is('owner'),
      'role_taken 200': is('courier'),
    };
  }));

test('simultaneous joins make one link, and simultaneous new codes leave one', async () => {
  const [owner, user] = [await newOwner(), await signUp(server.url)];
  const invites = await stampede('invites', Array(4).fill([owner, 'POST', '/invite']));
  const { code } = await owner.get('/invite');
  assert.equal(invites.filter(({ status, body }) => status === 201 && body.code === code).length, 1);

  const joins = await stampede(
    'courier_links',
    Array(4).fill([user, 'POST', '/courier/join', { code, phone: COURIER_PHONE }]),
  );
  assert.deepEqual([outcomes(joins), (await owner.all('/couriers')).length], [{ 200: 4 }, 1]);
});

test('every command at once, round after round, ends with no error and balanced books', async () => {
  const { owner, courier, product, setActive, listed } = await shopWithCourier(backend);
  const couriers = [courier, await addCourier(owner)];
  const { id: areaId } = await owner.addArea();
  await owner.addPromotion();
  const send = (upTo, index) => owner.dispatch([line(product)], couriers[index % 2], { upTo, areaId });

  for (let round = 0; round < 5; round += 1) {
    for (const one of couriers) await setActive(true, one);
    const ready = await Promise.all(times(4, (index) => send('ready', index)));
    const onTheRoad = await Promise.all(times(4, (index) => send('out_for_delivery', index)));
    const requests = [
      ...ready.flatMap(({ id }, index) => [
        [couriers[index % 2], 'POST', `/deliveries/${id}/pick-up`],
        [owner, 'PUT', `/orders/${id}/courier`, { courierId: couriers[(index + 1) % 2].id }],
        [owner, 'POST', `/orders/${id}/cancel`],
      ]),
      ...onTheRoad.flatMap(({ id }, index) => [
        [couriers[index % 2], 'POST', `/deliveries/${id}/deliver`],
        [owner, 'POST', `/orders/${id}/${index < 2 ? 'deliver' : 'bring-back'}`],
      ]),
      ...couriers.map(({ id }) => [owner, 'PATCH', `/couriers/${id}`, { active: false }]),
      [owner, 'POST', `/couriers/${courier.id}/settle`, { amount: (await listed()).cashHeld }],
      [owner, 'PATCH', '/store', { name: `Round ${round}` }],
    ];
    // Each round starts at another place in the list.
    const turned = [...requests.splice(round * 5), ...requests];
    const replies = await Promise.all(turned.map((request, index) => sendTo(index, request)));
    assert.ok(replies.every(({ status }) => status < 500));
    await assertBooksBalance(outside);
  }
});
