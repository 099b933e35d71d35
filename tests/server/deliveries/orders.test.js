import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { assertBooksBalance } from '../../support/books.js';
import {
  CENTRE,
  assertInvalid,
  assertRefused,
  delivery,
  discount,
  inDays,
  line,
} from '../../support/client.js';
import { FAR, assertHas, shopWithArea } from '../../support/deliveries.js';

const backend = await startBackend();
const { outside, newOwner, orderOnline } = backend;

const PLAIN = { areaId: null, promotionId: null, deliveryFee: 0, discountTotal: 0, warnings: [] };
const lastPlace = async (owner) => {
  const [{ lastAddress, lastLat, lastLng, lastAreaId }] = await owner.all('/customers');
  return [lastAddress, lastLat, lastLng, lastAreaId];
};

test('a delivery keeps the area and promotion that it was placed with', async () => {
  const { owner, area } = await shopWithArea(backend);
  const tea = await owner.addProduct({ discounts: [discount('percent', 25)] });
  const promotion = await owner.addPromotion({ minBasket: 10_000 });
  const socket = await owner.listen();
  const order = await owner.deliver([line(tea, 3), line(tea, 5)], { ...CENTRE, expectedTotal: 12_300 });

  assertHas(order, {
    ...CENTRE,
    areaId: area.id,
    areaName: 'Centre',
    areaMinOrder: 5000,
    promotionId: promotion.id,
    promotionTitle: 'Voisins',
    warnings: [],
    subtotal: 12_000,
    discountTotal: 1200,
    deliveryFee: 1500,
    total: 12_300,
  });
  assert.deepEqual(
    order.items.map(({ lineTotal, promotionShare }) => [lineTotal, promotionShare]),
    [
      [4500, 450],
      [7500, 750],
    ],
  );
  assert.deepEqual(await socket.orderEvents(1), [{ type: 'order.created', order }]);

  await owner.patch(`/areas/${area.id}`, { name: 'Anfa', deliveryFee: 1, minOrder: 99_000 });
  await owner.must('DELETE', `/promotions/${promotion.id}`);
  await owner.must('DELETE', `/areas/${area.id}`);
  const handed = await owner.post(`/orders/${order.id}/hand-over`);
  assert.deepEqual(handed, {
    ...order,
    version: 2,
    status: 'delivered',
    courierId: owner.id,
    updatedAt: handed.updatedAt,
    closedAt: handed.updatedAt,
  });
  assert.deepEqual(await owner.all('/orders'), [handed]);
});

test('a small basket warns, a chosen area stands for a pin, and no place at all is flagged', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  const deliver = (more) => owner.deliver([line(product, 2)], more);
  assertHas(await deliver(CENTRE), { total: 5500, warnings: ['below_minimum'] });
  assertHas(await deliver({ areaId: area.id }), { lat: null, areaId: area.id, total: 5500 });
  assertHas(await deliver({ lat: null, lng: null, areaId: null }), { ...PLAIN, warnings: ['no_location'] });
});

test('a pin outside every area needs the override, and then has no fee or promotion', async () => {
  const { owner, product } = await shopWithArea(backend);
  await owner.addPromotion();
  const before = await outside.snapshot();
  assertRefused(
    await owner.send('POST', '/orders', delivery([line(product)], { ...FAR, expectedTotal: 3300 })),
    409,
    'outside_area',
  );
  assert.deepEqual(await outside.snapshot(), before);

  assertHas(await owner.deliver([line(product)], { ...FAR, allowOutside: true }), {
    ...PLAIN,
    ...FAR,
    warnings: ['outside_area'],
  });
  assertHas(await owner.deliver([line(product)], { ...CENTRE, allowOutside: true }), { total: 3300 });
});

test('a pickup, and any order of a store with no active area, has no fee or warning', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  await owner.addPromotion();
  for (const place of [CENTRE, FAR, { areaId: area.id }])
    assertHas(await owner.sell([line(product)], place), PLAIN);
  await owner.patch(`/areas/${area.id}`, { active: false });
  for (const place of [CENTRE, FAR, {}])
    assertHas(await owner.deliver([line(product)], place), { ...PLAIN, ...place });
});

test('a place that cannot be used is refused at its field', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  const [inactive, deleted] = [await owner.addArea({ active: false }), await owner.addArea()];
  await owner.must('DELETE', `/areas/${deleted.id}`);
  const { id } = await owner.deliver([line(product)]);

  const before = await outside.snapshot();
  for (const [place, field, code] of [
    [{ ...CENTRE, areaId: area.id }, 'areaId', 'not_allowed'],
    [{ areaId: inactive.id }, 'areaId', 'not_allowed'],
    [{ areaId: deleted.id }, 'areaId', 'not_allowed'],
    [{ lat: 33 }, 'lng', 'required'],
    [{ lat: null, lng: -7 }, 'lat', 'required'],
    [{ lat: 91, lng: -7 }, 'lat', 'too_large'],
    [{ lat: 33, lng: '-7' }, 'lng', 'wrong_type'],
  ]) {
    assertInvalid(await owner.send('POST', '/orders', delivery([line(product)], place)), field, code);
    assertInvalid(await owner.send('PATCH', `/orders/${id}`, place), field, code);
  }
  assert.deepEqual(await outside.snapshot(), before);
});

test('the total shown is the total stored, after any change to an area or a promotion', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  let shown = 3500;
  async function totalIsNow(total) {
    const sale = (expectedTotal) => delivery([line(product)], { ...CENTRE, expectedTotal });
    assertRefused(await owner.send('POST', '/orders', sale(shown)), 409, 'price_changed', { total });
    shown = (await owner.post('/orders', sale(total))).total;
  }
  await owner.patch(`/areas/${area.id}`, { deliveryFee: 1000 });
  await totalIsNow(3000);
  const { id } = await owner.addPromotion();
  await totalIsNow(2800);
  await owner.patch(`/promotions/${id}`, { value: 20 });
  await totalIsNow(2600);
  await owner.patch(`/promotions/${id}`, { active: false });
  await totalIsNow(3000);
  await owner.patch(`/promotions/${id}`, { active: true });
  await totalIsNow(2600);
  await owner.must('DELETE', `/promotions/${id}`);
  await totalIsNow(3000);
  await owner.must('DELETE', `/areas/${area.id}`);
  await totalIsNow(2000);
});

test('a delivery with no area is given one later, with the promotion of the time when it was placed', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  const then = await owner.addPromotion({ ...discount('fixed', 100, -3, -1), productIds: [product.id] });
  await owner.addPromotion(discount('fixed', 900, -1, 1));
  const other = await owner.addProduct();
  const lines = [line(product), line(other), line(product, 2)];
  const { id } = await orderOnline(owner, lines, { created_at: inDays(-2) });
  await outside.addLines(id, [line(product, 9)]);
  await owner.patch(`/products/${product.id}`, { price: 1 });
  const path = `/orders/${id}`;

  assertHas(await owner.patch(path, FAR), { ...PLAIN, ...FAR, version: 2, warnings: ['outside_area'] });
  assertRefused(await owner.send('PATCH', path, { ...CENTRE, expectedTotal: 8000 }), 409, 'price_changed', {
    total: 9400,
  });
  const order = await owner.patch(path, {
    ...CENTRE,
    expectedTotal: 9400,
    paymentMethod: 'card_on_delivery',
  });
  assertHas(order, {
    ...CENTRE,
    version: 3,
    areaId: area.id,
    promotionId: then.id,
    warnings: [],
    total: 9400,
    paymentMethod: 'card_on_delivery',
  });
  assert.deepEqual(
    order.items.map(({ promotionShare }) => promotionShare),
    [33, 0, 67],
  );
  assert.deepEqual(await owner.get(path), order);
  assertRefused(await owner.send('PATCH', path, FAR), 409, 'invalid_transition', { status: 'new' });
  await outside.query('DELETE FROM order_items WHERE order_id = ? AND store_id IS NULL', [id]);
});

test('an area that is chosen for a pin outside leaves the pin', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  const { id } = await owner.deliver([line(product)], { ...FAR, allowOutside: true });
  assertHas(await owner.patch(`/orders/${id}`, { areaId: area.id }), {
    ...FAR,
    areaName: 'Centre',
    total: 3500,
    warnings: ['below_minimum'],
  });
});

test('the way of paying changes while an order is open, and a place only on an open delivery', async () => {
  const { owner, product } = await shopWithArea(backend);
  const socket = await owner.listen();
  const { id } = await owner.sell([line(product)]);
  const change = (body) => owner.send('PATCH', `/orders/${id}`, body);

  assertRefused(await change(CENTRE), 409, 'invalid_transition', { status: 'accepted' });
  assertRefused(await change({ paymentMethod: 'cash', expectedTotal: 1 }), 409, 'price_changed', {
    total: 2000,
  });
  const { body: current } = await change({
    paymentMethod: 'card_on_delivery',
    seen: { paymentMethod: 'cash' },
  });
  assertHas(current, { version: 2, paymentMethod: 'card_on_delivery', total: 2000 });
  assert.deepEqual((await socket.orderEvents(2))[1], { type: 'order.updated', order: current });
  assertRefused(await change({ paymentMethod: 'cash', seen: { version: 1 } }), 409, 'changed_meanwhile', {
    current,
  });

  await owner.post(`/orders/${id}/cancel`);
  assertRefused(await change({ paymentMethod: 'cash' }), 409, 'invalid_transition', { status: 'cancelled' });
  const handed = await owner.deliver([line(product)], { handOver: true });
  assertRefused(await owner.send('PATCH', `/orders/${handed.id}`, CENTRE), 409, 'invalid_transition', {
    status: 'delivered',
  });
});

test('a customer remembers where the delivery last placed went', async () => {
  const { owner, product, area } = await shopWithArea(backend);
  const deliver = (address, place) => owner.deliver([line(product)], { address, ...place });

  const { customer } = await deliver('Un', CENTRE);
  await owner.sell([line(product)], { customerId: customer.id, address: 'Au comptoir' });
  assert.deepEqual(await lastPlace(owner), ['Un', CENTRE.lat, CENTRE.lng, null]);
  const earlier = await deliver('Deux');
  assert.deepEqual(await lastPlace(owner), ['Deux', null, null, null]);

  const last = await deliver('Trois');
  await owner.patch(`/orders/${earlier.id}`, CENTRE);
  assert.deepEqual(await lastPlace(owner), ['Trois', null, null, null]);
  await owner.patch(`/orders/${last.id}`, CENTRE);
  assert.deepEqual(await lastPlace(owner), ['Trois', CENTRE.lat, CENTRE.lng, null]);

  await deliver('Quatre', { areaId: area.id });
  assert.deepEqual(await lastPlace(owner), ['Quatre', null, null, area.id]);
  await owner.must('DELETE', `/areas/${area.id}`);
  assert.deepEqual(await lastPlace(owner), ['Quatre', null, null, null]);
});

test("the channel's deliveries are remembered in the order in which they were placed", async () => {
  const owner = await newOwner();
  const lines = [line(await owner.addProduct())];
  await orderOnline(owner, lines, { address: 'Un', ...CENTRE });
  await orderOnline(owner, lines, { address: 'Hier', created_at: inDays(-1) });
  await orderOnline(owner, lines, { address: 'Au comptoir', fulfilment: 'pickup' });
  assert.deepEqual(await lastPlace(owner), ['Un', CENTRE.lat, CENTRE.lng, null]);

  await orderOnline(owner, lines, { address: 'Demain', created_at: inDays(1) });
  await orderOnline(owner, lines, { address: 'Deux' });
  assert.deepEqual(await lastPlace(owner), ['Deux', null, null, null]);
});

test('after all that, the books balance', () => assertBooksBalance(outside));
