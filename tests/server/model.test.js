// Random commands, against a model of the shop that shares no code with the server.
import fc from 'fast-check';
import keyBy from 'lodash/keyBy.js';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../support/backend.js';
import { assertBooksBalance } from '../support/books.js';
import { discount, line, pickup } from '../support/client.js';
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
      ({ status, lines }) =>
        ['new', 'accepted', 'preparing', 'ready'].includes(status) &&
        lines.some((one) => one.product === product),
    );
    return {
      request: ['DELETE', `/products/${product.id}`],
      refusal: product.deleted && 'not_found',
      apply: () => Object.assign(product, { active: false, deleted: !needed }),
    };
  },
  sell(model, { basket, stale, flag }) {
    const lines = resolve(model, basket);
    const total = totalOf(lines);
    return {
      request: [
        'POST',
        '/orders',
        pickup(asItems(lines), { handOver: flag, expectedTotal: total + Number(stale) }),
      ],
      refusal:
        (lines.some(({ product }) => product.deleted) && 'not_found') ||
        (lines.some(({ product }) => !product.active) && 'invalid') ||
        (stale && 'price_changed') ||
        (isShort(lines) && 'insufficient_stock'),
      apply({ id }) {
        model.orders.push({ id, version: 1, lines, total, status: flag ? 'delivered' : 'accepted' });
        move(lines, -1);
      },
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
      ...Array(8).fill('act'),
    ),
    index: fc.nat(99),
    amount: fc.nat(14),
    price: fc.integer({ min: 1, max: 99_999 }),
    percent: fc.nat(90),
    stale: rarely,
    flag: rarely,
    repeated: rarely,
    action: fc.constantFrom('accept', 'accept', ...Object.keys(NEXT)),
    basket: fc.array(fc.tuple(fc.nat(99), fc.integer({ min: 1, max: 5 })), { minLength: 1, maxLength: 3 }),
  }),
  { minLength: 60, maxLength: 60 },
);

async function play(script, seen) {
  const owner = await newOwner();
  const socket = await owner.listen();
  const model = { products: [], orders: [] };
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
      model.orders.push({
        id: (await orderOnline(owner, asItems(lines))).id,
        lines,
        total: totalOf(lines),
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
    not_found invalid insufficient_stock invalid_transition price_changed stock_changed changed_meanwhile`.split(
      /\s+/,
    );
  assert.deepEqual([...seen].sort(), outcomes.sort(), 'the run reaches every outcome');
});
