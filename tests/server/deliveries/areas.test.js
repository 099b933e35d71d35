import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startBackend } from '../../support/backend.js';
import { AREA, CENTRE, assertInvalid, assertRefused, line } from '../../support/client.js';
import { until } from '../../support/until.js';

const { outside, newOwner } = await startBackend();

const TRIANGLE = [
  [33.123456789, -7.7],
  [33.7, -7.7],
  [33.6, -7.4],
];
const BOW_TIE = [
  [33.5, -7.6],
  [33.6, -7.5],
  [33.5, -7.5],
  [33.6, -7.6],
];
const NO_CIRCLE = { centerLat: null, centerLng: null, radiusKm: null };

test('circles and polygons are stored as drawn, a new one last', async () => {
  const owner = await newOwner();
  const { status, body: circle } = await owner.send('POST', '/areas', {
    ...AREA,
    name: ' Maârif ',
    radiusKm: 0.7,
  });
  const polygon = await owner.addArea({ name: 'الحبوس', shape: 'polygon', points: TRIANGLE, active: false });

  assert.equal(status, 201);
  assert.deepEqual(await owner.get('/areas'), {
    items: [
      { ...AREA, id: circle.id, version: 1, name: 'Maârif', radiusKm: 0.7, points: null, active: true },
      {
        ...AREA,
        ...NO_CIRCLE,
        id: polygon.id,
        version: 1,
        name: 'الحبوس',
        shape: 'polygon',
        points: TRIANGLE,
        active: false,
      },
    ],
    nextCursor: null,
  });
  assert.deepEqual(await owner.all('/areas', { limit: 1 }), [circle, polygon]);
});

test('a change leaves the rest alone, and a new shape needs its own fields', async () => {
  const owner = await newOwner();
  const area = await owner.addArea({ active: false });
  const path = `/areas/${area.id}`;
  assert.deepEqual(await owner.patch(path, { deliveryFee: 0 }), { ...area, version: 2, deliveryFee: 0 });

  assertInvalid(await owner.send('PATCH', path, { shape: 'polygon' }), 'points', 'required');
  assertInvalid(await owner.send('PATCH', path, { radiusKm: null }), 'radiusKm', 'required');
  assertInvalid(
    await owner.send('PATCH', path, { shape: 'polygon', points: BOW_TIE }),
    'points',
    'bad_shape',
  );
  const polygon = await owner.patch(path, { shape: 'polygon', points: TRIANGLE });
  assert.deepEqual(polygon, {
    ...area,
    ...NO_CIRCLE,
    version: 3,
    deliveryFee: 0,
    shape: 'polygon',
    points: TRIANGLE,
  });

  assert.deepEqual(await owner.patch(path, polygon), { ...polygon, version: 4 });
  assert.equal((await owner.patch(path, AREA)).points, null);
});

test('a change is refused over a field that its sender has not seen', async () => {
  const owner = await newOwner();
  const { id, minOrder, points } = await owner.addArea({ shape: 'polygon', points: TRIANGLE });
  const current = await owner.patch(`/areas/${id}`, { minOrder: 1, seen: { minOrder, points } });
  assertRefused(
    await owner.send('PATCH', `/areas/${id}`, { minOrder: 2, seen: { minOrder } }),
    409,
    'changed_meanwhile',
    { current },
  );
});

test("the owner's order decides between areas that overlap, and must name them all", async () => {
  const owner = await newOwner();
  const product = await owner.addProduct();
  const [a, b, c] = [
    await owner.addArea({ name: 'A' }),
    await owner.addArea({ name: 'B' }),
    await owner.addArea({ name: 'C' }),
  ];
  const matched = async () => (await owner.deliver([line(product)], CENTRE)).areaName;
  const order = (...areas) => owner.send('PUT', '/areas/order', { ids: areas.map(({ id }) => id) });

  assert.equal(await matched(), 'A');
  assert.equal((await order(c, a, b)).status, 204);
  assert.deepEqual([await owner.names('/areas'), await matched()], [['C', 'A', 'B'], 'C']);
  await owner.patch(`/areas/${c.id}`, { active: false });
  assert.equal(await matched(), 'A');
  assert.equal((await owner.send('DELETE', `/areas/${a.id}`)).status, 204);
  assert.equal(await matched(), 'B');

  const before = await outside.snapshot();
  for (const wrong of [[], [b], [b, b], [b, c, b], [b, c, a], [b, a]])
    assertInvalid(await order(...wrong), 'ids', 'not_allowed');
  assertRefused(await order(b, { id: randomUUID() }), 404, 'not_found');
  for (const method of ['PATCH', 'DELETE'])
    assertRefused(await owner.send(method, `/areas/${a.id}`, {}), 404, 'not_found');
  assert.deepEqual(await outside.snapshot(), before);

  await owner.addArea({ name: 'D' });
  assert.deepEqual(await owner.names('/areas'), ['C', 'B', 'D']);
});

test('a store has 50 areas at most, and a deleted one makes room', async () => {
  const owner = await newOwner();
  const [first] = await Promise.all(Array.from({ length: 50 }, () => owner.addArea()));
  assertRefused(await owner.send('POST', '/areas', AREA), 422, 'invalid', [
    { field: 'areas', code: 'too_many', limit: 50 },
  ]);
  await owner.must('DELETE', `/areas/${first.id}`);
  await owner.addArea();
  assert.equal((await owner.get('/areas')).nextCursor, null);
});

test("every change to the areas reaches the owner's other devices", async () => {
  const owner = await newOwner();
  const socket = await owner.listen();
  const heard = (count) => until(() => socket.ofType('areas.changed').length === count);
  const { id } = await owner.addArea();
  await heard(1);
  await owner.patch(`/areas/${id}`, { name: 'Anfa' });
  await heard(2);
  await owner.must('PUT', '/areas/order', { ids: [id] });
  await heard(3);
  await owner.must('DELETE', `/areas/${id}`);
  await heard(4);
  assert.deepEqual(socket.events.at(-1), { type: 'areas.changed' });
});
