// Service areas, drawn on a map that has no tiles.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { distanceKm } from '../../../utils/places/geometry.js';
import {
  dragAcross,
  dragPoint,
  drawPolygon,
  mapOf,
  tapMap,
  typePoint,
  viewOf,
} from '../../support/browser/map.js';
import { setUpShops } from '../../support/browser/shop.js';
import { CENTRE } from '../../support/client.js';
import { until, untilEqual } from '../../support/until.js';

const { newShop } = setUpShops();

const [NW, NE, SE, SW] = [
  [33.595, -7.62],
  [33.595, -7.565],
  [33.555, -7.565],
  [33.555, -7.62],
];
const pin = ([lat, lng]) => ({ lat, lng });

/** A tap is good to a pixel or two. */
function assertNear(points, expected) {
  assert.equal(points.length, expected.length);
  for (const [index, point] of points.entries())
    assert.ok(distanceKm(pin(point), pin(expected[index])) < 0.1, `${point} is not ${expected[index]}`);
}

async function openEditor(t, { area, ...options } = {}) {
  const { owner, start } = await newShop(t, { locale: options.locale });
  await owner.patch('/store', CENTRE);
  const id = area ? (await owner.addArea(area)).id : '';
  const app = await start({ path: `/more/area/${id}`, ...options });
  await viewOf(app);
  async function save() {
    await app.tap('Save the area');
    await app.see('Area saved');
    return (await owner.all('/areas')).at(-1);
  }
  return { owner, app, id, save };
}

for (const [hand, options] of Object.entries({ mouse: {}, touch: { hasTouch: true, isMobile: true } })) {
  describe(`by ${hand}`, () => {
    test('a circle is placed, dragged and sized with the slider', async (t) => {
      const { app, save } = await openEditor(t, options);
      await tapMap(app, pin(NW));
      await app.see(/^33\.59\d+, -7\.6[12]/);
      await dragPoint(app, 'Centre point', pin(SE));
      await app.see(/^33\.55\d+, -7\.56/);

      const slider = app.page.getByRole('slider');
      await slider.hover();
      const { x, y, width, height } = await slider.boundingBox();
      await dragAcross(app, { x: x + 20, y: y + height / 2 }, { x: x + width + 10, y: y + height / 2 });
      await untilEqual(() => app.field('Radius').inputValue(), '30');
      await until(async () => (await viewOf(app)).zoom < 10);

      await app.fill({ Name: 'Grand Casa', Fee: '١٥ درهم', Minimum: '50,5' });
      const { centerLat, centerLng, shape, radiusKm, deliveryFee, minOrder, active } = await save();
      assertNear([[centerLat, centerLng]], [SE]);
      assert.deepEqual([shape, radiusKm, deliveryFee, minOrder, active], ['circle', 30, 1500, 5050, true]);
    });

    test('a polygon is drawn, and its points dragged, added on an edge, removed and undone', async (t) => {
      const { app, save } = await openEditor(t, options);
      const [onTop, further] = [
        [33.595, -7.592],
        [33.545, -7.63],
      ];
      await drawPolygon(app, [NW, NE, SE, SW]);
      await dragPoint(app, 'Point 4', pin(further));
      await app.see(/^33\.54\d+, -7\.6[23]/);
      await tapMap(app, pin(onTop));
      await app.see('Point 2 of 5');
      await tapMap(app, pin(NE));
      await app.see('Point 3 of 5');
      await app.tap('Remove the point');
      await app.see('Point 2 of 4');
      await app.tap('Undo');
      await app.see('Point 3 of 5');

      await app.fill({ Name: 'Périphérie' });
      assertNear((await save()).points, [NW, onTop, NE, SE, further]);
    });
  });
}

test('a bad outline is refused with its cause, and stays to be mended', async (t) => {
  const { app, owner, save } = await openEditor(t);
  await app.fill({ Name: 'Nœud' });
  await drawPolygon(app, [NW, SE]);
  await app.tap('Save the area');
  await app.seeInView(/^An outline needs at least three points/);

  await drawPolygon(app, [NE, SW]);
  await app.tap('Save the area');
  await app.seeInView(/^The outline crosses itself/);
  assert.deepEqual(await owner.all('/areas'), []);

  await app.choose('Circle');
  await app.choose('Polygon');
  await app.see('Point 4 of 4');
  await app.tap('Remove the point');
  await app.lose(/^The outline crosses itself/);
  assertNear((await save()).points, [NW, SE, NE]);
});

test('an outline can be typed, and chosen among, with the keyboard alone', async (t) => {
  const { app, save } = await openEditor(t);
  await app.fill({ Name: 'Dakhla' });
  await app.choose('Polygon');
  for (const text of ['23,68 -15,96', 'geo:23.69,-15.95', '23.7, -15.94']) await typePoint(app, text);
  assert.ok((await viewOf(app)).lat < 24, 'the map follows');
  await app.tap('Save the area');
  await app.see(/^The points are in one line/);

  await app.button('Point 2').press('Enter');
  await app.see('Point 2 of 3');
  await typePoint(app, '-15.93, 23.68', 'Swap them');
  await app.tap('Move the point here');
  assert.deepEqual((await save()).points, [
    [23.68, -15.96],
    [23.68, -15.93],
    [23.7, -15.94],
  ]);
});

test('a circle needs its centre, and a radius within the limits', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more/area' });
  await app.fill({ Name: 'Centre', Radius: '45' });
  await app.tap('Save the area');
  await app.see(/^The circle has no centre yet/);
  await app.see('Enter a radius from 0.5 to 30 km.');

  await typePoint(app, '33.5731, -7.5898');
  await app.fill({ Radius: '2,5' });
  await app.page.getByRole('slider').press('ArrowRight');
  await app.tap('Save the area');
  await app.see('Area saved');
  assert.equal((await owner.all('/areas'))[0].radiusKm, 3);
});

test('in Arabic the slider runs from the right', async (t) => {
  const { app } = await openEditor(t, { locale: 'ar' });
  const slider = app.page.getByRole('slider');
  await slider.click({ position: { x: 2, y: 20 } });
  await untilEqual(() => slider.getAttribute('aria-valuenow'), '30');
  await slider.press('ArrowRight');
  await untilEqual(() => slider.getAttribute('aria-valuenow'), '29.5');
});

test('the fiftieth point is the last', async (t) => {
  const points = Array.from({ length: 50 }, (_, step) => [
    CENTRE.lat + Math.sin(step / 8) / 20,
    CENTRE.lng + Math.cos(step / 8) / 20,
  ]);
  const { app, save } = await openEditor(t, { area: { shape: 'polygon', points } });
  await tapMap(app, CENTRE);
  await app.see(/^An outline has at most 50 points/);
  assert.deepEqual((await save()).points, points);
});

test('a circle becomes a polygon, and an outline changed elsewhere is not mixed with it', async (t) => {
  const { app, owner, id, save } = await openEditor(t, { area: { radiusKm: 4 } });
  await drawPolygon(app, [NW, NE, SE]);
  await owner.patch(`/areas/${id}`, { radiusKm: 7, deliveryFee: 900 });
  await app.see('Changed meanwhile to: a circle of 7 km');
  await app.tap('Save the area');
  await app.see(/^This was changed meanwhile/);
  const { shape, radiusKm, points, deliveryFee } = await save();
  assert.deepEqual([shape, radiusKm, points.length, deliveryFee], ['polygon', null, 3, 900]);
});

test('a drawing is not lost without a question', async (t) => {
  const { app } = await openEditor(t);
  await drawPolygon(app, [NW]);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.see('Point 1 of 1');
});

test('the list leads from empty to its areas, and mends one that is hidden', async (t) => {
  const { owner, start } = await newShop(t);
  const app = await start({ path: '/more/areas' });
  await app.see('No service area yet');
  await owner.addArea({ name: 'Ville' });
  await app.tap('Area');
  await tapMap(app, CENTRE);
  await app.fill({ Name: 'Quartier', Radius: '1' });
  await app.see(/^Hidden by Ville/);
  await app.tap('Save the area');

  await app.see('Fee 15.00 DH · from 50.00 DH');
  await app.see('No fee · no minimum');
  await app.tap('Put it before');
  await app.see('Quartier comes before this one');
  await app.lose(/^Hidden by/);
  assert.deepEqual(await owner.names('/areas'), ['Quartier', 'Ville']);
});

test('a move on a list that has changed meanwhile is refused, and the list catches up', async (t) => {
  const { owner, start } = await newShop(t);
  for (const name of ['Anfa', 'Belvédère']) await owner.addArea({ name });
  const app = await start({ path: '/more/areas', deaf: true });
  await viewOf(app);
  await app.page.waitForLoadState('networkidle');
  const request = await app.holdNext('PUT /areas/order', () => app.tap('Move Anfa down'));
  await owner.addArea({ name: 'Californie', active: false });
  await request.pass();
  await app.see(/^The areas were changed meanwhile/);
  await app.see('Inactive');
});

test('a name on the map stays text', async (t) => {
  const { owner, start } = await newShop(t);
  await owner.addArea({ name: '<b>Anfa</b>' });
  const app = await start({ path: '/more/areas' });
  await mapOf(app).getByText('<b>Anfa</b>').waitFor();
  assert.equal(await mapOf(app).locator('b').count(), 0);
});

test('deleting an area says which promotions target it', async (t) => {
  const { owner, start } = await newShop(t);
  const [area, other] = [await owner.addArea({ name: 'Anfa' }), await owner.addArea()];
  await owner.addPromotion({ title: 'Voisins', areaIds: [area.id] });
  await owner.addPromotion({ title: 'Partout' });
  await owner.addPromotion({ title: 'Ailleurs', areaIds: [other.id] });
  const app = await start({ path: `/more/area/${area.id}` });
  await viewOf(app);
  for (const name of ['More actions', 'Delete the area']) await app.tap(name);
  const lines = (await app.text(/It will leave these promotions/).innerText()).split('\n');
  assert.deepEqual(lines.filter((line) => line.startsWith('•')).sort(), [
    '• Partout',
    '• Voisins, which will then apply nowhere',
  ]);
});

test('offline, the areas can be looked at and not changed', async (t) => {
  const { owner, start } = await newShop(t);
  for (const name of ['Anfa', 'Belvédère']) await owner.addArea({ name });
  const app = await start({ path: '/more/areas' });
  await viewOf(app);
  await app.page.waitForLoadState('networkidle');
  await app.context.setOffline(true);
  await app.see(/^Offline/);
  for (const name of ['Area', 'Move Anfa down']) assert.equal(await app.button(name).isDisabled(), true);
  await app.tap(/Anfa Fee/);
  await app.button('Centre point').waitFor();
  assert.equal(await app.button('Save the area').isDisabled(), true);
});
