// Random commands, against a model of the shop that shares no code with the server.
import fc from 'fast-check';
import keyBy from 'lodash/keyBy.js';
import sumBy from 'lodash/sumBy.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { assertBooksBalance } from '../support/books.js';
import { CENTRE, delivery, discount, line, pickup } from '../support/client.js';
import { heardBy } from '../support/sockets.js';
import { untilEqual } from '../support/until.js';

const { outside, newOwner, orderOnline } = await startBackend();

const NEXT = {
  accept: [['new'], 'accepted'],
  reject: [['new'], 'rejected'],
  prepare: [['accepted'], 'preparing'],
  ready: [['preparing'], 'ready'],
  'hand-over': [['accepted', 'preparing', 'ready'], 'delivered'],
  cancel: [['accepted', 'preparing', 'ready'], 'cancelled'],
};

const pick = (list, index) => list[index % list.length];
const unitPrice = ({ price, percent }) => Math.max(1, price - Math.round((price * percent) / 100));
const totalOf = (lines) => lines.reduce((sum, { product, qty }) => sum + unitPrice(product) * qty, 0);
const asItems = (lines) => lines.map(({ product, qty }) => line(product, qty));
const resolve = (model, lines) =>
  lines.map(([index, qty]) => ({ product: pick(model.products, index), qty }));
const move = (lines, sign) => lines.forEach(({ product, qty }) => (product.stock += sign * qty));
const isShort = (lines) =>
  lines.some(
    ({ product }) =>
      product.deleted ||
      product.stock < lines.reduce((sum, other) => sum + (other.product === product ? other.qty : 0), 0),
  );

const isOpen = ({ status }) => ['new', 'accepted', 'preparing', 'ready'].includes(status);

// Every area is a circle around one centre, and every pin lies north of it, between two radii.
const kmOf = ({ index }) => (index % 8) + 0.5;
const pinAt = (km) => ({ lat: CENTRE.lat + km / 111.195, lng: CENTRE.lng });

/** What a delivery of these line totals comes to. `km` is undefined where it has no pin. */
function priceDelivery({ areas, promotions }, values, km) {
  const active = areas.filter((one) => one.active);
  const area = active.find(({ radiusKm }) => km < radiusKm);
  const subtotal = sumBy(values, 'value');
  const savings = promotions
    .filter((one) => one.area === area && subtotal >= one.minBasket)
    .map(({ product, value: percent }) => {
      const covered = values.filter((one) => !product || (one.product === product && !product.deleted));
      return Math.round((sumBy(covered, 'value') * percent) / 100);
    });
  const saving = Math.max(0, ...savings);
  return {
    values,
    area,
    saving,
    total: subtotal - saving + (area?.deliveryFee ?? 0),
    isOutside: !area && active.length > 0,
  };
}

const valuesOf = (lines) => lines.map((one) => ({ product: one.product, value: totalOf([one]) }));

/** Each gives its request, the refusal that the model expects, if any, and what success does to the model. */
const COMMANDS = {
  adjust(model, { index, amount }) {
    const product = pick(model.products, index);
    const delta = amount - 6 || 7;
    return {
      request: ['POST', `/products/${product.id}/stock-movements`, { delta, reason: 'correction' }],
      refusal: (product.deleted && 'not_found') || (product.stock + delta < 0 && 'insufficient_stock'),
      apply: () => (product.stock += delta),
    };
  },
  edit(model, { index, amount, price, percent, stale, flag }) {
    const product = pick(model.products, index);
    const stockSeen = product.stock + Number(stale);
    const discounts = percent ? [discount('percent', percent)] : [];
    return {
      request: [
        'PATCH',
        `/products/${product.id}`,
        { price, discounts, active: !flag, stock: amount, stockSeen },
      ],
      refusal: (product.deleted && 'not_found') || (stale && amount !== stockSeen && 'stock_changed'),
      apply: () =>
        Object.assign(product, { price, percent, active: !flag }, amount !== stockSeen && { stock: amount }),
    };
  },
  rename(model, { index, price }) {
    const stale = price % 2 === 0;
    const product = pick(model.products, index);
    const seen = { price: product.price, stock: product.stock + Number(stale), active: product.active };
    return {
      request: ['PATCH', `/products/${product.id}`, { name: `Name ${price}`, seen }],
      refusal: (product.deleted && 'not_found') || (stale && 'changed_meanwhile'),
      apply() {},
    };
  },
  remove(model, { index }) {
    const product = pick(model.products, index);
    const needed = model.orders.some(
      (order) => isOpen(order) && order.lines.some((one) => one.product === product),
    );
    return {
      request: ['DELETE', `/products/${product.id}`],
      refusal: product.deleted && 'not_found',
      apply: () => Object.assign(product, { active: false, deleted: !needed }),
    };
  },
  sell(model, step) {
    const { basket, stale, flag, delivered, amount } = step;
    const lines = resolve(model, basket);
    const priced = delivered ? priceDelivery(model, valuesOf(lines), kmOf(step)) : { total: totalOf(lines) };
    const allowOutside = amount % 2 === 0;
    const more = {
      handOver: flag,
      expectedTotal: priced.total + Number(stale),
      allowOutside,
      ...pinAt(kmOf(step)),
    };
    return {
      request: ['POST', '/orders', (delivered ? delivery : pickup)(asItems(lines), more)],
      refusal:
        (lines.some(({ product }) => product.deleted) && 'not_found') ||
        (lines.some(({ product }) => !product.active) && 'invalid') ||
        (priced.isOutside && !allowOutside && 'outside_area') ||
        (stale && 'price_changed') ||
        (isShort(lines) && 'insufficient_stock'),
      apply({ id }) {
        model.orders.push({ id, version: 1, lines, ...priced, status: flag ? 'delivered' : 'accepted' });
        move(lines, -1);
      },
    };
  },
  place(model, step) {
    const order = pick(model.orders.slice(-3), step.amount);
    return {
      request: ['PATCH', `/orders/${order.id}`, pinAt(kmOf(step))],
      refusal: (!order.values || order.area || !isOpen(order)) && 'invalid_transition',
      apply: () =>
        Object.assign(order, priceDelivery(model, order.values, kmOf(step)), { version: order.version + 1 }),
    };
  },
  redraw(model, { index, amount, price, flag }) {
    const area = pick(model.areas, index);
    const change = { radiusKm: (amount % 7) + 1, deliveryFee: price, active: !flag };
    return {
      request: ['PATCH', `/areas/${area.id}`, change],
      apply: () => Object.assign(area, change),
    };
  },
  reorder: (model) => ({
    request: ['PUT', '/areas/order', { ids: model.areas.map(({ id }) => id).reverse() }],
    apply: () => model.areas.reverse(),
  }),
  promote(model, { index, amount, price, percent, delivered }) {
    const [area, product] = [pick(model.areas, index), delivered && pick(model.products, amount)];
    const terms = { title: 'Promo', ...discount('percent', percent || 1), minBasket: price % 3000 };
    return {
      request: [
        'POST',
        '/promotions',
        { ...terms, areaIds: [area.id], productIds: product ? [product.id] : null },
      ],
      refusal: product?.deleted && 'invalid',
      apply: () => model.promotions.push({ ...terms, area, product }),
    };
  },
  act(model, { index, action }) {
    const order = pick(model.orders.slice(-3), index);
    const [from, status] = NEXT[action];
    return {
      request: ['POST', `/orders/${order.id}/${action}`, { reason: 'Non' }],
      refusal:
        (!from.includes(order.status) && 'invalid_transition') ||
        (action === 'accept' && isShort(order.lines) && 'insufficient_stock'),
      apply() {
        order.status = status;
        order.version += 1;
        move(order.lines, { accept: -1, cancel: 1 }[action] ?? 0);
      },
    };
  },
};

const rarely = fc.constantFrom(false, false, false, false, true);
const steps = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'remove',
      'place',
      'place',
      'redraw',
      'reorder',
      'promote',
      'promote',
      'rename',
      'adjust',
      'adjust',
      'edit',
      'edit',
      'online',
      'online',
      'sell',
      'sell',
      'sell',
      ...Array(13).fill('act'),
    ),
    index: fc.nat(99),
    amount: fc.nat(14),
    price: fc.integer({ min: 1, max: 99_999 }),
    percent: fc.nat(90),
    stale: rarely,
    flag: rarely,
    repeated: rarely,
    delivered: fc.boolean(),
    action: fc.constantFrom('accept', 'accept', ...Object.keys(NEXT)),
    basket: fc.array(fc.tuple(fc.nat(99), fc.integer({ min: 1, max: 5 })), { minLength: 1, maxLength: 3 }),
  }),
  { minLength: 80, maxLength: 80 },
);

async function play(script, seen) {
  const owner = await newOwner();
  const socket = await owner.listen();
  const areas = [
    await owner.addArea({ radiusKm: 3 }),
    await owner.addArea({ radiusKm: 6, deliveryFee: 2500 }),
  ];
  const model = { products: [], orders: [], areas, promotions: [] };
  for (const price of [1999, 435, 1, 2000, 705]) {
    model.products.push({
      id: (await owner.addProduct({ price })).id,
      price,
      percent: 0,
      stock: 10,
      active: true,
    });
  }

  for (const step of [{ kind: 'online', basket: [[0, 1]] }, ...script]) {
    if (step.kind === 'online') {
      const lines = resolve(model, step.basket);
      const km = step.delivered ? kmOf(step) : undefined;
      model.orders.push({
        id: (await orderOnline(owner, asItems(lines), km && pinAt(km))).id,
        lines,
        ...priceDelivery(model, valuesOf(lines), km),
        status: 'new',
        version: 1,
      });
      continue;
    }
    const { request, refusal, apply } = COMMANDS[step.kind](model, step);
    const before = refusal && (await outside.snapshot());
    const [method, path, input] = request;
    const key = randomUUID();
    const send = () => owner.send(method, path, input, { 'idempotency-key': key });
    const { status, body } = await send();
    if (step.repeated) assert.deepEqual((await send()).body, body);
    assert.equal(status >= 400 && body.code, refusal || false);
    if (refusal) assert.deepEqual(await outside.snapshot(), before);
    else apply(body);
    seen.add(refusal || body.status || body.outcome || step.kind);

    const stocks = (products) => Object.fromEntries(products.map(({ id, stock }) => [id, stock]));
    assert.deepEqual(
      stocks(await owner.all('/products')),
      stocks(model.products.filter(({ deleted }) => !deleted)),
    );
  }

  const summary = ({ id, version, status, total }) => [id, version, status, total];
  assert.deepEqual((await owner.all('/orders')).map(summary), model.orders.map(summary).reverse());
  await assertBooksBalance(outside);
  if (model.orders.some(({ saving }) => saving > 0)) seen.add('saving');

  // A device that had nothing but the events ends up with the same shop.
  const stored = {
    products: keyBy(await owner.all('/products'), 'id'),
    orders: keyBy(await owner.all('/orders'), 'id'),
  };
  await untilEqual(() => heardBy(socket), stored);
}

test('stock, totals and statuses follow the model, and a refused or repeated command changes nothing', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(steps, (script) => play(script, seen)),
    { seed: 20270105, numRuns: 6, unbiased: true, endOnFailure: true },
  );

  const outcomes =
    `accepted preparing ready delivered rejected cancelled adjust edit rename deleted deactivated
    new redraw reorder promote saving outside_area
    not_found invalid insufficient_stock invalid_transition price_changed stock_changed changed_meanwhile`.split(
      /\s+/,
    );
  assert.deepEqual([...seen].sort(), outcomes.sort(), 'the run reaches every outcome');
});
