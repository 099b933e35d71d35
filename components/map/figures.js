import L from 'leaflet';

/** @import { Figure, Point } from './scene' */

/** A point's mark is as large as a thumb needs, whatever is drawn in it. */
const TARGET = 44;
/** How far below its middle a pin's tip is. */
const PIN_TIP = 17;

/** @param {'home' | 'position' | 'pin' | 'corner'} kind */
export const markIcon = (kind) =>
  L.divIcon({
    className: `mark ${kind}`,
    iconSize: [TARGET, TARGET],
    iconAnchor: [TARGET / 2, TARGET / 2 + (kind === 'pin' ? PIN_TIP : 0)],
  });

export const DECORATION = { interactive: false, keyboard: false };

/** @param {Figure} figure @param {L.PathOptions} look */
export const pathOf = ({ points, radiusKm }, look) =>
  radiusKm
    ? L.circle(points[0], { ...look, radius: radiusKm * 1000, interactive: false })
    : L.polygon(points, { ...look, interactive: false });

/** @param {Figure[]} figures */
export const boundsOf = (figures) =>
  figures.reduce(
    (bounds, { points, radiusKm }) =>
      bounds.extend(radiusKm ? L.latLng(points[0]).toBounds(radiusKm * 2000) : L.latLngBounds(points)),
    L.latLngBounds([]),
  );

/** Five decimals are about a metre, which is finer than a finger. @param {L.LatLng} at @returns {Point} */
export function pointAt(at) {
  const { lat, lng } = at.wrap();
  return { lat: L.Util.formatNum(lat, 5), lng: L.Util.formatNum(lng, 5) };
}
