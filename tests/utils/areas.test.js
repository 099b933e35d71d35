import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { check } from '../../utils/fields.js';
import { areaChangeSchema, areaSchema } from '../../utils/places/areaSchema.js';
import { areaAt } from '../../utils/places/areas.js';
import { distanceKm, holds, outlineFault } from '../../utils/places/geometry.js';
import { quoteOrder } from '../../utils/quote.js';
import { forAll } from './property.js';

const CENTRE = { lat: 33.5731, lng: -7.5898 };
const EARTH_KM = 6371.0088;
const north = (km) => ({ lat: CENTRE.lat + (km / EARTH_KM) * (180 / Math.PI), lng: CENTRE.lng });
const circle = (radiusKm, more) => ({
  id: `${radiusKm} km`,
  name: 'Centre',
  shape: 'circle',
  centerLat: CENTRE.lat,
  centerLng: CENTRE.lng,
  radiusKm,
  deliveryFee: 1500,
  minOrder: 5000,
  active: true,
  ...more,
});

// The references work on a small grid of whole numbers, where arithmetic is exact and edges are often hit.
const toPoint = ([x, y]) => [Number((33.5 + y * 0.013).toFixed(3)), Number((-7.7 + x * 0.017).toFixed(3))];
const toPin = (cell) => ({ lat: toPoint(cell)[0], lng: toPoint(cell)[1] });
const polygon = (cells) => ({ shape: 'polygon', points: cells.map(toPoint), active: true });
const cells = (text) => text.split(' ').map((cell) => [...cell].map(Number));

const SIDE = 7;
const EVERY_CELL = Array.from({ length: SIDE ** 2 }, (_, index) => [index % SIDE, Math.floor(index / SIDE)]);
const anyCells = fc.array(fc.constantFrom(...EVERY_CELL), { minLength: 3, maxLength: 7 });

const turn = (a, b, c) => Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
const liesOn = (p, [a, b]) => turn(a, b, p) === 0 && [0, 1].every((i) => (p[i] - a[i]) * (p[i] - b[i]) <= 0);
const edgesOf = (ring) =>
  ring.map((a, i) => [a, ring[(i + 1) % ring.length]]).filter(([a, b]) => `${a}` !== `${b}`);

/** By the angle that the outline sweeps around the point, where the product casts a ray. */
function isInside(p, ring) {
  const angle = ([a, b]) => {
    const [u, v] = [a, b].map(([x, y]) => [x - p[0], y - p[1]]);
    return Math.atan2(u[0] * v[1] - u[1] * v[0], u[0] * v[0] + u[1] * v[1]);
  };
  const edges = edgesOf(ring);
  return (
    edges.some((edge) => liesOn(p, edge)) || Math.abs(edges.reduce((sum, edge) => sum + angle(edge), 0)) > 1
  );
}

function faultOf(ring) {
  if (ring.every((a) => ring.every((b) => ring.every((c) => turn(a, b, c) === 0)))) return 'flat';
  const edges = edgesOf(ring);
  const crosses = edges.some(([a, b], i) =>
    edges.some(([c, d], k) => {
      if (k === (i + 1) % edges.length) return liesOn(d, [a, b]) || liesOn(a, [c, d]);
      if (k === i || i === (k + 1) % edges.length) return false;
      const straddle = turn(a, b, c) * turn(a, b, d) < 0 && turn(c, d, a) * turn(c, d, b) < 0;
      return straddle || liesOn(c, [a, b]) || liesOn(d, [a, b]);
    }),
  );
  return crosses ? 'crosses' : undefined;
}

test('a distance agrees with the chord through the earth', () => {
  const anyPin = fc.record({
    lat: fc.integer({ min: 210_000, max: 360_000 }).map((n) => n / 1e4),
    lng: fc.integer({ min: -170_000, max: -10_000 }).map((n) => n / 1e4),
  });
  const inSpace = (pin) => {
    const [lat, lng] = [pin.lat, pin.lng].map((degrees) => (degrees * Math.PI) / 180);
    return [Math.cos(lat) * Math.cos(lng), Math.cos(lat) * Math.sin(lng), Math.sin(lat)];
  };
  forAll(anyPin, anyPin, (from, to) => {
    const chord = Math.hypot(...inSpace(from).map((value, axis) => value - inSpace(to)[axis]));
    assert.ok(Math.abs(distanceKm(from, to) - 2 * EARTH_KM * Math.asin(chord / 2)) < 1e-6);
  });
});

test('a circle holds its edge, and nothing a metre past it', () => {
  forAll(fc.integer({ min: 5, max: 300 }), (tenths) => {
    const km = tenths / 10;
    assert.deepEqual(
      [0, km, -km, km + 0.001].map((away) => holds(circle(km), north(away))),
      [true, true, true, false],
    );
  });
});

test('a circle is round on the ground, and not in degrees', () => {
  assert.equal(holds(circle(5), { ...CENTRE, lng: CENTRE.lng + 0.05 }), true);
  assert.equal(holds(circle(5), { ...CENTRE, lat: CENTRE.lat + 0.05 }), false);
});

test('a polygon holds what a plain reference says, edges included, whichever way it runs', () => {
  forAll(
    anyCells.filter((ring) => !faultOf(ring)),
    (ring) => {
      const expected = EVERY_CELL.map((cell) => isInside(cell, ring));
      for (const area of [polygon(ring), polygon(ring.toReversed()), polygon([...ring, ring[0]])])
        assert.deepEqual(
          EVERY_CELL.map((cell) => holds(area, toPin(cell))),
          expected,
        );
    },
  );
});

test('a concave polygon leaves out its notch', () => {
  const letterU = polygon(cells('00 60 66 46 42 22 26 06'));
  assert.deepEqual(
    cells('15 35 55 32 36').map((cell) => holds(letterU, toPin(cell))),
    [true, false, true, true, false],
  );
});

test('an outline that is not yet whole holds nothing', () => {
  for (const outline of [
    { shape: 'polygon' },
    polygon([]),
    polygon(cells('00 11')),
    { shape: 'circle', radiusKm: 5 },
  ])
    assert.equal(holds(outline, toPin([0, 0])), false);
});

test("an outline's fault is the one that a plain reference finds", () => {
  const seen = new Set();
  forAll(fc.array(anyCells, { minLength: 10 }), (rings) => {
    for (const ring of rings) {
      assert.equal(outlineFault(ring.map(toPoint)), faultOf(ring), ring.join(' '));
      seen.add(faultOf(ring));
    }
  });
  assert.equal(seen.size, 3);
});

test('an outline may repeat a point or close itself, but not cross, touch or retrace itself', () => {
  for (const [ring, fault] of Object.entries({
    '00 40 40 44 04 00': undefined,
    '00 20 40 44': undefined,
    '00 44 40 04': 'crosses',
    '00 40 44 20 04': 'crosses',
    '00 20 10 30 33': 'crosses',
    '00 11 33': 'flat',
    '11 11 11': 'flat',
    '00 11': 'flat',
  }))
    assert.equal(outlineFault(cells(ring).map(toPoint)), fault, ring);
});

test('a pin falls in the first active area that holds it', () => {
  const anyArea = fc.record({ km: fc.integer({ min: 1, max: 9 }), active: fc.boolean() });
  forAll(fc.array(anyArea), fc.nat(10), (drawn, away) => {
    const areas = drawn.map(({ km, active }) => circle(km, { active }));
    assert.equal(
      areaAt(areas, north(away)),
      areas[drawn.findIndex(({ km, active }) => active && away <= km)],
    );
  });
});

function quote(subtotal, delivery, areas = [circle(5)]) {
  const lines = [{ product: { id: 'tea', price: subtotal, discounts: [] }, qty: 1 }];
  const { area, deliveryFee, total, warnings } = quoteOrder({ lines, at: 0, delivery, areas });
  return [area?.id, deliveryFee, total, warnings];
}

test("a subtotal below the area's minimum warns, and reaching it exactly is enough", () => {
  assert.deepEqual(quote(4000, { pin: CENTRE }), ['5 km', 1500, 5500, ['below_minimum']]);
  assert.deepEqual(quote(5000, { pin: CENTRE }), ['5 km', 1500, 6500, []]);
});

test('outside every area, or with no place, a delivery is flagged and has no fee', () => {
  assert.deepEqual(quote(4000, { pin: north(10) }), [undefined, 0, 4000, ['outside_area']]);
  assert.deepEqual(quote(4000, {}), [undefined, 0, 4000, ['no_location']]);
});

test('the owner may choose an active area instead of a pin', () => {
  const areas = [circle(5), circle(8, { deliveryFee: 2500 }), circle(9, { active: false })];
  assert.deepEqual(quote(5000, { areaId: '8 km' }, areas), ['8 km', 2500, 7500, []]);
  assert.deepEqual(quote(5000, { areaId: '9 km' }, areas), [undefined, 0, 5000, ['no_location']]);
});

test('a pickup has no area, fee or warning, and nor has any order while no area is active', () => {
  const plain = [undefined, 0, 4000, []];
  assert.deepEqual(quote(4000, undefined), plain);
  for (const delivery of [{}, { pin: CENTRE }, { pin: north(10) }])
    for (const areas of [[], [circle(5, { active: false })]])
      assert.deepEqual(quote(4000, delivery, areas), plain);
});

test("an area needs its own shape's fields, and ignores the other's", () => {
  const errorsOf = (fields, schema = areaSchema) =>
    check(schema, circle(5, fields)).errors?.map(({ field, code }) => `${field}: ${code}`);
  const star = (count) =>
    Array.from({ length: count }, (_, i) => [
      Math.sin((i * 2 * Math.PI) / count),
      Math.cos((i * 2 * Math.PI) / count),
    ]);

  for (const [fields, errors] of [
    [{ radiusKm: 0.5, points: 'anything' }, undefined],
    [{ radiusKm: 30, deliveryFee: 0, minOrder: 0 }, undefined],
    [{ radiusKm: 0.49 }, ['radiusKm: too_small']],
    [{ radiusKm: 30.01 }, ['radiusKm: too_large']],
    [{ centerLat: null }, ['centerLat: required']],
    [{ centerLng: 181 }, ['centerLng: too_large']],
    [{ deliveryFee: -1 }, ['deliveryFee: too_small']],
    [{ shape: 'polygon', points: star(50), radiusKm: 99 }, undefined],
    [{ shape: 'polygon', points: star(51) }, ['points: too_many']],
    [{ shape: 'polygon' }, ['points: required']],
    [polygon(cells('00 11')), ['points: bad_shape']],
    [polygon(cells('00 44 40 04')), ['points: bad_shape']],
    [
      {
        shape: 'polygon',
        points: [
          [0, 0],
          [91, 0],
          [0, 1],
        ],
      },
      ['points[1][0]: too_large'],
    ],
    [{ shape: 'polygon', points: [[0, 0], [1], [0, 1]] }, ['points[1]: wrong_type']],
  ])
    assert.deepEqual(errorsOf(fields), errors, JSON.stringify(fields));
  assert.deepEqual(errorsOf(polygon(cells('00 44 40 04')), areaChangeSchema), ['points: bad_shape']);
});
