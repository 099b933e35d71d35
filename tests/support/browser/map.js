// Works the open map as a user would: with the mouse, or with a finger on a device opened with `hasTouch`.
import { textsIn } from '../../../src/i18n/texts/index.js';
import { until } from '../until.js';

/** The controls lie along the top and in the bottom corners. */
const CLEAR_OF = { top: 64, side: 64, bottom: 24 };
const TOWN_ZOOM = 12;

const wordsOf = async ({ page }) =>
  textsIn(await page.evaluate(() => document.documentElement.lang.slice(0, 2)));

/** The topmost map that takes touches, once it has come to rest. */
export const mapOf = (app) => app.page.locator('[role="application"]').filter({ visible: true }).last();

export async function viewOf(app) {
  let view;
  await until(async () => (view = await mapOf(app).getAttribute('data-view')));
  const [lat, lng, zoom] = view.split(',').map(Number);
  return { lat, lng, zoom };
}

/** Web Mercator. */
function project({ lat, lng }, zoom) {
  const scale = (256 * 2 ** zoom) / 360;
  return { x: lng * scale, y: (-Math.atanh(Math.sin((lat * Math.PI) / 180)) * 180 * scale) / Math.PI };
}

/** Where a pin is, from the map's own corner. */
async function spotOf(app, pin) {
  const view = await viewOf(app);
  const box = await mapOf(app).boundingBox();
  const [at, middle] = [project(pin, view.zoom), project(view, view.zoom)];
  const [x, y] = [box.width / 2 + at.x - middle.x, box.height / 2 + at.y - middle.y];
  const isClear =
    Math.abs(x - box.width / 2) < box.width / 2 - (y > box.height - 120 ? CLEAR_OF.side : 16) &&
    y > CLEAR_OF.top &&
    y < box.height - CLEAR_OF.bottom;
  return { x, y, box, isClear, zoom: view.zoom };
}

const hasTouch = ({ page }) => page.evaluate(() => navigator.maxTouchPoints > 0);

/** Drags between two points of the window, and rests before letting go, so that the map does not glide on. */
export async function dragAcross(app, from, to) {
  const { page } = app;
  const steps = [1, 2, 3, 4].map((n) => ({
    x: from.x + ((to.x - from.x) * n) / 4,
    y: from.y + ((to.y - from.y) * n) / 4,
  }));
  if (await hasTouch(app)) {
    const session = await app.context.newCDPSession(page);
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', from);
    for (const step of steps) await touch('touchMove', step);
    await page.waitForTimeout(120);
    await touch('touchEnd');
    await session.detach();
  } else {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    for (const { x, y } of steps) await page.mouse.move(x, y);
    await page.waitForTimeout(120);
    await page.mouse.up();
  }
}

async function zoomBy(app, step) {
  const { zoom } = await viewOf(app);
  await app.tap((await wordsOf(app)).map[step > 0 ? 'zoomIn' : 'zoomOut']);
  await until(async () => (await viewOf(app)).zoom !== zoom);
}

/** A point of the window near the map's middle, with no handle or control on it. */
const bareSpot = (app) =>
  until(() =>
    mapOf(app).evaluate((map) => {
      const { x, y, width, height } = map.getBoundingClientRect();
      return [0, 50, -50]
        .flatMap((down) =>
          [0, 50, -50].map((along) => ({ x: x + width / 2 + along, y: y + height / 2 + down })),
        )
        .find((spot) => document.elementFromPoint(spot.x, spot.y) === map);
    }),
  );

/** Drags the map until the pin is clear of the controls. For one that is far away, it zooms out and in again. */
async function bringIntoView(app, pin) {
  await mapOf(app).scrollIntoViewIfNeeded();
  let spot = await spotOf(app, pin);
  const closeEnough = Math.min(spot.zoom, TOWN_ZOOM);
  while (!spot.isClear || spot.zoom < closeEnough) {
    const { box } = spot;
    const away = { x: spot.x - box.width / 2, y: spot.y - box.height / 2 };
    if (spot.isClear) await zoomBy(app, 1);
    else if (Math.hypot(away.x, away.y) > 2 * box.width) await zoomBy(app, -1);
    else {
      const from = await bareSpot(app);
      const within = (length, most) => Math.max(-most, Math.min(most, length));
      await dragAcross(app, from, { x: from.x - within(away.x, 120), y: from.y - within(away.y, 90) });
    }
    spot = await spotOf(app, pin);
  }
  return spot;
}

/** Taps the map at `{ lat, lng }`, to within a pixel: some 30 m. Within 22 pixels of a polygon's corner, it taps that corner. */
export async function tapMap(app, pin) {
  const { x, y } = await bringIntoView(app, pin);
  await mapOf(app)[(await hasTouch(app)) ? 'tap' : 'click']({ position: { x, y } });
}

/** Drags the handle with this name, such as "Pin" or "Point 2", to a place that is in view. */
export async function dragPoint(app, name, pin) {
  const handle = mapOf(app).getByRole('button', { name, exact: true });
  await handle.hover();
  const { x, y, box } = await spotOf(app, pin);
  const grip = await handle.evaluate((node) => {
    const { left, top } = node.getBoundingClientRect();
    // Its margins place the point itself, which for a pin is the tip.
    return { x: left - parseFloat(node.style.marginLeft), y: top - parseFloat(node.style.marginTop) - 2 };
  });
  await dragAcross(app, grip, { x: box.x + x, y: box.y + y - 2 });
}

/** Types a position in the dialog of the line under a map, and presses `use`, or else Enter. */
export async function typePoint(app, text, use) {
  const { map } = await wordsOf(app);
  await app.tap(map.type);
  await app.fill({ [map.search]: text });
  await (use ? app.tap(use) : app.field(map.search).press('Enter'));
}

/** In the editor of a service area. */
export async function drawCircle(app, centre, radiusKm) {
  const { areas } = await wordsOf(app);
  await app.choose(areas.shapes.circle);
  await tapMap(app, centre);
  await app.fill({ [areas.radius]: String(radiusKm) });
}

/** In the editor of a service area. Corners are pins or `[lat, lng]`, a kilometre or more apart. */
export async function drawPolygon(app, corners) {
  await app.choose((await wordsOf(app)).areas.shapes.polygon);
  for (const corner of corners)
    await tapMap(app, Array.isArray(corner) ? { lat: corner[0], lng: corner[1] } : corner);
}
