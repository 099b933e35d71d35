// Writes the names of shapes and places, as many as fit without touching.
import L from 'leaflet';
import { DECORATION, boundsOf } from './figures';

/** @import { Scene, Shape } from './scene' */

/** In ems. The style sheet cuts a longer name short. */
const LETTER = 0.56;
const WIDEST = 10;
const MARK = 12;
/** One place for each square of this side, so that the map stays calm. */
const ROOM_FOR_A_PLACE = 100;

/** Leaflet takes a string as HTML, so a name is given as an element. @param {string} name @param {number} below */
function textOf(name, below) {
  const text = Object.assign(document.createElement('span'), { textContent: name });
  text.style.top = `${below}px`;
  return text;
}

/** Where a shape's name may go, the best first. Circles often share their centre. @param {Shape} shape */
function spotsIn(shape) {
  const bounds = boundsOf([shape]);
  const middle = shape.radiusKm ? bounds.getCenter() : L.PolyUtil.polygonCenter(shape.points, L.CRS.EPSG3857);
  const rim = shape.radiusKm
    ? [bounds.getNorth(), bounds.getSouth()].map((lat) => ({ lat, lng: middle.lng }))
    : shape.points;
  const inward = rim.map(({ lat, lng }) => L.latLng((2 * lat + middle.lat) / 3, (2 * lng + middle.lng) / 3));
  return shape.radiusKm ? inward : [middle, ...inward];
}

/** What the controls cover: the top, the scale bar's corner and the zoom buttons'. @param {L.Point} size */
const controlsIn = ({ x, y }) => [
  L.bounds([0, 0], [x, 52]),
  L.bounds([0, y - 30], [124, y]),
  L.bounds([x - 56, y - 106], [x, y]),
];

/** @param {L.Map} map @param {Scene} scene */
export function namesLayer(map, { shapes, places, home, drawing, still }) {
  const layer = L.layerGroup();
  const em = parseFloat(getComputedStyle(map.getContainer()).fontSize);
  const size = map.getSize();
  const view = L.bounds([0, 0], size);
  const marks = [home ?? [], drawing?.points ?? []].flat().map((point) => {
    const { x, y } = map.latLngToContainerPoint(point);
    return L.bounds([x - MARK, y - MARK], [x + MARK, y + MARK]);
  });
  const taken = [...marks, ...(still ? [] : controlsIn(size))];

  /** @param {string} name @param {L.LatLngExpression} spot @param {string} className @param {number} below */
  function write(name, spot, className, below) {
    const { x, y } = map.latLngToContainerPoint(spot);
    const half = (Math.min(name.length * LETTER, WIDEST) * em) / 2 + 2;
    const box = L.bounds([x - half, y + below - 0.6 * em], [x + half, y + below + 0.6 * em]);
    if (!view.contains(box) || taken.some((other) => other.overlaps(box))) return false;
    taken.push(box.extend([x, y - 4]).extend([x, y + 4]));
    const icon = L.divIcon({ className: `name ${className}`, html: textOf(name, below), iconSize: [0, 0] });
    L.marker(spot, { ...DECORATION, icon, zIndexOffset: -1000 }).addTo(layer);
    return true;
  }

  for (const shape of shapes)
    spotsIn(shape).some((spot) => write(shape.name, spot, shape.faint ? '' : 'major', 0));

  let room = Math.max(2, (size.x * size.y) / ROOM_FOR_A_PLACE ** 2);
  for (const place of places) {
    if (room < 1) break;
    const className = place.major ? 'town major' : 'town';
    // Only a major town is worth setting off from its dot, to clear a mark that stands on it.
    const offsets = place.major ? [em, -em, em + MARK, -em - MARK] : [em, -em];
    if (offsets.some((below) => write(place.name, place, className, below))) room -= 1;
  }
  return layer;
}
