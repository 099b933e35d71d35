import fc from 'fast-check';
import sum from 'lodash/sum.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '../../utils/limits.js';
import { quoteDelivery, quoteOrder } from '../../utils/quote.js';
import { endOfDay, startOfDay } from '../../utils/time.js';
import { forAll } from './property.js';

const iso = (ms) => new Date(ms).toISOString();
const areas = ['A', 'B'].map((id) => ({ id, active: true, deliveryFee: 1500, minOrder: 0 }));
const promotion = (kind, value, more) => ({
  id: `${value} ${kind}`,
  kind,
  value,
  minBasket: 0,
  startsAt: iso(0),
  endsAt: iso(100),
  areaIds: ['A'],
  productIds: null,
  active: true,
  createdAt: iso(0),
  ...more,
});
const linesOf = (totals) =>
  Object.entries(totals).map(([productId, lineTotal]) => ({ productId, lineTotal }));
const quote = (totals, promotions, more) =>
  quoteDelivery({ lines: linesOf(totals), at: 50, delivery: { areaId: 'A' }, areas, promotions, ...more });
const sharesOf = ({ lines }) => lines.map(({ promotionShare }) => promotionShare);

test('the minimum basket tests the subtotal after product discounts', () => {
  const product = { id: 'tea', price: 2000, discounts: [promotion('percent', 25)] };
  const promotions = [promotion('percent', 10, { minBasket: 10_000 })];
  const totals = (qty) => {
    const found = quoteOrder({
      lines: [{ product, qty }],
      at: 50,
      delivery: { areaId: 'A' },
      areas,
      promotions,
    });
    return [found.subtotal, found.discountTotal, found.total];
  };
  assert.deepEqual(totals(6), [9000, 0, 10_500]);
  assert.deepEqual(totals(8), [12_000, 1200, 12_300]);
  assert.equal(quote({ tea: 10_000 }, promotions).discountTotal, 1000);
  assert.equal(quote({ tea: 9999 }, promotions).promotion, null);
});

test('a promotion holds in its own areas, and never on a pickup', () => {
  const promotions = [promotion('percent', 10)];
  assert.deepEqual(
    [{ areaId: 'A' }, { areaId: 'B' }, {}, undefined].map(
      (delivery) => quote({ tea: 12_000 }, promotions, { delivery }).discountTotal,
    ),
    [1200, 0, 0, 0],
  );
});

test('a fixed amount takes at most the lines that it covers, and leaves the fee', () => {
  assert.equal(quote({ tea: 3000 }, [promotion('fixed', 5000)]).total, 1500);
  const onTea = promotion('fixed', 5000, { productIds: ['tea'], minBasket: 10_000 });
  assert.deepEqual(sharesOf(quote({ oil: 7000, tea: 3000 }, [onTea])), [0, 3000]);
});

test('a percent is worked out once, on the sum, and the shares add up to it', () => {
  const quoted = quote({ tea: 105, oil: 105, salt: 105 }, [promotion('percent', 10)]);
  assert.deepEqual([quoted.discountTotal, sharesOf(quoted)], [32, [11, 10, 11]]);
});

test('the largest saving wins, then the oldest promotion, in whatever order they come', () => {
  const promotions = [
    promotion('percent', 10, { createdAt: iso(2) }),
    promotion('fixed', 1000, { createdAt: iso(1) }),
    promotion('percent', 90, { createdAt: iso(0), active: false }),
  ];
  for (const list of [promotions, promotions.toReversed()]) {
    assert.equal(quote({ tea: 10_000 }, list).promotion.id, '1000 fixed');
    assert.equal(quote({ tea: 10_005 }, list).promotion.id, '10 percent');
  }
});

test('the last day counts whole', () => {
  const dates = { startsAt: startOfDay('2027-03-01'), endsAt: endOfDay('2027-03-07') };
  const [start, end] = Object.values(dates).map(Date.parse);
  assert.deepEqual(
    [start - 1, start, end - 1, end].map(
      (at) => quote({ tea: 900 }, [promotion('fixed', 5, dates)], { at }).discountTotal,
    ),
    [0, 5, 5, 0],
  );
});

test('one with no area or no product left covers nothing, and one that saves nothing does not apply', () => {
  for (const more of [{ areaIds: [] }, { productIds: [] }, { productIds: ['oil'] }, { value: 1 }]) {
    const { promotion: applied, discountTotal } = quote({ tea: 49 }, [promotion('percent', 50, more)]);
    assert.deepEqual([applied, discountTotal], [null, 0]);
  }
});

const halfUp = (top, bottom) => Number(top / bottom + (2n * (top % bottom) >= bottom ? 1n : 0n));

function reference(lines, promotions, areaId, at) {
  const subtotal = sum(lines.map(({ lineTotal }) => lineTotal));
  const [best] = promotions
    .filter((one) => one.active && one.areaIds.includes(areaId) && one.minBasket <= subtotal)
    .filter(({ startsAt, endsAt }) => startsAt <= iso(at) && iso(at) < endsAt)
    .map((one) => {
      const values = lines.map((line) =>
        (one.productIds?.includes(line.productId) ?? true) ? line.lineTotal : 0,
      );
      const saving =
        one.kind === 'fixed'
          ? Math.min(one.value, sum(values))
          : halfUp(BigInt(sum(values)) * BigInt(one.value), 100n);
      return { ...one, values, saving };
    })
    .filter(({ saving }) => saving > 0)
    .sort((a, b) => b.saving - a.saving || Date.parse(a.createdAt) - Date.parse(b.createdAt));
  const upTo = (count) =>
    best
      ? halfUp(BigInt(best.saving) * BigInt(sum(best.values.slice(0, count))), BigInt(sum(best.values)))
      : 0;
  return {
    id: best?.id,
    shares: lines.map((_, index) => upTo(index + 1) - upTo(index)),
    total: subtotal - (best?.saving ?? 0) + 1500,
  };
}

for (const [size, anyTotal, anyAmount] of [
  ['small', fc.nat(40), fc.integer({ min: 1, max: 30 })],
  [
    'the largest',
    fc.nat(99).map((less) => LIMITS.price * LIMITS.quantity - less),
    fc.integer({ min: 1, max: LIMITS.price }),
  ],
]) {
  test(`with ${size} amounts, the promotion, the total and each share agree with a plain reference`, () => {
    const products = ['tea', 'oil', 'salt'];
    const anyLines = fc.array(fc.record({ productId: fc.constantFrom(...products), lineTotal: anyTotal }), {
      minLength: 1,
      maxLength: LIMITS.orderLines,
      size: size === 'small' ? 'small' : 'max',
    });
    const anyPromotion = fc
      .tuple(
        fc.oneof(
          fc.tuple(fc.constant('percent'), fc.integer({ min: 1, max: 90 })),
          fc.tuple(fc.constant('fixed'), anyAmount),
        ),
        fc.record({
          id: fc.uuid(),
          minBasket: anyAmount,
          startsAt: fc.nat(5).map(iso),
          endsAt: fc.integer({ min: 6, max: 12 }).map(iso),
          areaIds: fc.subarray(['A', 'B']),
          productIds: fc.option(fc.subarray(products), { freq: 2 }),
          active: fc.constantFrom(true, true, true, false),
          createdAt: fc.nat(1000).map(iso),
        }),
      )
      .map(([terms, more]) => promotion(...terms, more));
    const anyPromotions = fc.uniqueArray(anyPromotion, { selector: ({ createdAt }) => createdAt });

    forAll(
      anyLines,
      anyPromotions,
      fc.constantFrom('A', 'B'),
      fc.nat(12),
      (lines, promotions, areaId, at) => {
        const quoted = quoteDelivery({ lines, at, delivery: { areaId }, areas, promotions });
        assert.deepEqual(
          { id: quoted.promotion?.id, shares: sharesOf(quoted), total: quoted.total },
          reference(lines, promotions, areaId, at),
        );
        assert.equal(sum(sharesOf(quoted)), quoted.discountTotal);
        assert.ok(
          quoted.lines.every(
            ({ promotionShare, lineTotal }) => promotionShare >= 0 && promotionShare <= lineTotal,
          ),
        );
      },
    );
  });
}
