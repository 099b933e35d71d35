// The map itself: its tiles and their failures, its download, the device's position, and the search for a place.
import assert from 'node:assert/strict';
import { afterEach, describe, test } from 'node:test';
import { distanceKm } from '../../../utils/places/geometry.js';
import { SHOP_NETWORK_NAME } from '../../support/browser/device.js';
import { dragPoint, mapOf, tapMap, typePoint, viewOf } from '../../support/browser/map.js';
import { setUpShops } from '../../support/browser/shop.js';
import { CENTRE, delivery, line } from '../../support/client.js';
import { until } from '../../support/until.js';

const UNAVAILABLE = 'Map unavailable';
const SEARCH = 'Town, postal code, coordinates or link';
const FES = { lat: 34.0331, lng: -5.0003 };

const shownTiles = (app) => mapOf(app).locator('img').filter({ visible: true }).count();
const comesTo = (app, pin) => until(async () => distanceKm(await viewOf(app), pin) < 2);

async function openMap({ newShop }, t, options) {
  const { owner, start } = await newShop(t);
  await owner.patch('/store', CENTRE);
  const app = await start({ path: '/more/area', ...options });
  await viewOf(app);
  return { app, owner };
}

describe('with tiles', () => {
  const shops = setUpShops({ withTiles: true });
  afterEach(() => shops.shared.tiles.reset());

  test('they are shown with their credits, and are asked for without our token', async (t) => {
    const { app, owner } = await openMap(shops, t, { deviceScaleFactor: 2 });
    await until(async () => (await shownTiles(app)) >= 4);
    assert.deepEqual(await app.page.getByRole('link').allInnerTexts(), [
      '© Stadia Maps',
      '© OpenMapTiles',
      '© OpenStreetMap',
    ]);
    assert.equal(await app.text(UNAVAILABLE).count(), 0);
    for (const request of shops.shared.tiles.requests) {
      assert.match(request.url, /^\/tiles\/osm_bright\/12\/196\d\/164\d@2x\.png\?api_key=test-key$/);
      assert.equal(request.headers.referer, `${shops.shared.server.url}/`);
      assert.ok(!JSON.stringify(request).includes(owner.token));
    }
  });

  for (const [name, state] of Object.entries({
    'refused with 401': { status: 401 },
    'over their quota': { credits: 0 },
    'failing with 500': { status: 500 },
    'not pictures': { garbled: true },
    silent: { silent: true },
  })) {
    test(`${name}, the map says so and still works, and the app stays online`, async (t) => {
      Object.assign(shops.shared.tiles.state, state);
      const { app, owner } = await openMap(shops, t);
      await app.see(UNAVAILABLE);
      await app.see('Casablanca');
      assert.equal(await shownTiles(app), 0);
      assert.equal(await app.text(/^Offline/).count(), 0);

      await tapMap(app, { lat: 33.56, lng: -7.62 });
      await app.fill({ Name: 'Maârif' });
      await app.tap('Save the area');
      await app.see('Area saved');
      assert.equal((await owner.all('/areas'))[0].centerLng.toFixed(2), '-7.62');
    });
  }

  test('a quota that runs out in use is noticed, and so is its end', async (t) => {
    const { app } = await openMap(shops, t);
    await until(async () => (await shownTiles(app)) >= 4);
    shops.shared.tiles.state.credits = 0;
    await app.tap('Zoom in');
    await app.see(UNAVAILABLE);
    shops.shared.tiles.reset();
    await app.tap('Zoom in');
    await app.lose(UNAVAILABLE);
    await until(async () => (await shownTiles(app)) >= 4);
  });

  test('a map that is left alone tries its tiles again', async (t) => {
    shops.shared.tiles.state.status = 503;
    const { app } = await openMap(shops, t, { prepare: (page) => page.clock.install() });
    await app.see(UNAVAILABLE);
    shops.shared.tiles.reset();
    await app.page.clock.fastForward(31_000);
    await app.lose(UNAVAILABLE);
  });
});

describe('with no tiles set up', () => {
  const shops = setUpShops();

  test('nothing is asked of another host, and the map names towns and has a scale', async (t) => {
    const origins = new Set();
    const prepare = (page) => page.on('request', (request) => origins.add(new URL(request.url()).origin));
    const { app } = await openMap(shops, t, { prepare });
    await app.see(UNAVAILABLE);
    await app.see('3 km');
    await app.button('Zoom out').dblclick();
    await app.see('Bouskoura');
    await app.see('10 km');
    assert.deepEqual([...origins], [shops.shared.server.url]);
  });

  test('its code and its towns are downloaded only when a map is shown', async (t) => {
    const { owner, start } = await shops.newShop(t);
    const scripts = [];
    const prepare = (page) =>
      page.on('response', (reply) => /\.(js|css)$/.test(reply.url()) && scripts.push(reply.text()));
    const app = await start({ path: '/more/areas', prepare });
    const hasMap = async () => /leaflet-pane|Bouskoura/.test((await Promise.all(scripts)).join());
    await app.see('No service area yet');
    await app.page.waitForLoadState('networkidle');
    assert.equal(await hasMap(), false);
    await owner.addArea();
    await viewOf(app);
    assert.equal(await hasMap(), true);
  });

  test('if that download fails, a position can be typed, and the next map tries again', async (t) => {
    const { owner, start } = await shops.newShop(t);
    const prepare = (page) => page.route('**/LoadedShopMap-*', (route) => route.abort(), { times: 1 });
    const app = await start({ path: '/more/areas', prepare });
    await app.tap('Draw an area');
    await app.see(UNAVAILABLE);
    assert.equal(await mapOf(app).count(), 0);
    await typePoint(app, '33.5731, -7.5898');
    await app.fill({ Name: 'Centre' });
    await app.tap('Save the area');
    await app.see('Area saved');
    assert.equal((await owner.all('/areas'))[0].centerLat, 33.5731);
    await app.tap(/Centre No fee/);
    await app.button('Centre point').waitFor();
  });

  test('"My position" only centres the map, and is not asked before that tap', async (t) => {
    const prepare = (page) =>
      page.addInitScript(() => {
        const ask = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
        navigator.geolocation.getCurrentPosition = (...given) => ((window.asked = true), ask(...given));
      });
    const geolocation = { latitude: FES.lat, longitude: FES.lng };
    const { app } = await openMap(shops, t, { prepare, geolocation, permissions: ['geolocation'] });
    assert.equal(await app.page.evaluate(() => window.asked), undefined);
    await app.tap('My position');
    await comesTo(app, FES);
    await app.see('33.5731, -7.5898');
  });

  for (const [name, host] of Object.entries({
    refused: '127.0.0.1',
    'withheld over plain HTTP': SHOP_NETWORK_NAME,
  })) {
    test(`a position that is ${name} is said to be, and the map goes to the store`, async (t) => {
      const url = shops.shared.server.url.replace('127.0.0.1', host);
      const { app } = await openMap(shops, t, { url, permissions: [] });
      await typePoint(app, '34.0331, -5.0003');
      await comesTo(app, FES);
      await app.tap('My position');
      await app.see(/^Access to your position was refused/);
      await comesTo(app, CENTRE);
    });
  }

  test('a town or a postal code moves the map, and no point', async (t) => {
    const { app } = await openMap(shops, t);
    for (const [text, town, pin] of [
      ['فاس', /Fès Fes-Meknes/, FES],
      ['٢٠ ٢٥٠', /Casablanca 20250/, { lat: 33.5883, lng: -7.6114 }],
    ]) {
      await typePoint(app, text, town);
      await comesTo(app, pin);
    }
    await app.see('33.5731, -7.5898');
  });

  test('text that holds no position says why, and stays', async (t) => {
    const { app } = await openMap(shops, t);
    await typePoint(app, 'https://maps.app.goo.gl/AbC123');
    await app.see(/^This link is shortened/);
    await app.fill({ [SEARCH]: 'Zzyzx' });
    await app.see(/^No town was found/);
    await app.tap('Place the centre');
    await app.see(/^No position was found/);
    assert.equal(await app.field(SEARCH).inputValue(), 'Zzyzx');

    await app.fill({ [SEARCH]: '34.0331 5.0003' });
    for (const name of ['Add it', 'Place the centre']) await app.tap(name);
    await app.see('34.0331, -5.0003');
  });

  test("the store's pin is dragged by a finger, without scrolling its form", async (t) => {
    const { app, owner } = await openMap(shops, t, { path: '/more/store', hasTouch: true, isMobile: true });
    const moved = { lat: 33.566, lng: -7.6 };
    await mapOf(app).scrollIntoViewIfNeeded();
    const { y } = await mapOf(app).boundingBox();
    await dragPoint(app, 'Pin', moved);
    await app.see(/^33\.56\d+, /);
    assert.equal((await mapOf(app).boundingBox()).y, y);
    await app.tap('Save');
    await until(async () => distanceKm(await owner.get('/store'), moved) < 0.05);
  });

  test("a delivery's pin comes from a pasted message, and a link that gave none is not passed over", async (t) => {
    const { owner, start } = await shops.newShop(t);
    await owner.addArea();
    const { id } = await owner.post('/orders', delivery([line(await owner.addProduct())]));
    // As above a keyboard.
    const app = await start({ path: `/orders/${id}/place`, viewport: { width: 360, height: 440 } });
    await app.tap(/Place on the map/);
    await app.fill({ [SEARCH]: 'sidi' });
    await app.seeInView('Sidi Kacem');
    await app.fill({ [SEARCH]: 'https://maps.app.goo.gl/AbC123' });
    await app.tap('Done');
    await app.see(/^This link is shortened/);

    await app.fill({ [SEARCH]: 'Ma position : https://maps.google.com/?q=33.58%2C-7.6' });
    await comesTo(app, { lat: 33.58, lng: -7.6 });
    await app.tap('Done');
    await app.page.getByRole('img', { name: 'The place on the map' }).waitFor();
    await app.tap('Save');
    await until(async () => (await owner.get(`/orders/${id}`)).lat === 33.58);
  });

  test('a store with no pin opens the map on the town of its address', async (t) => {
    const { owner, start } = await shops.newShop(t);
    await owner.patch('/store', { address: '3 rue de Rabat, Fès' });
    await comesTo(await start({ path: '/more/area' }), FES);
  });
});
