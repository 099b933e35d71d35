// Distances and outlines. Turf takes the longitude first.
import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import distance from '@turf/distance';
import kinks from '@turf/kinks';
import { rememberedFor } from '../rememberedFor.js';

/** @import { Area, Pin } from '../types.js' */

/** @typedef {NonNullable<Area['points']>} Points */
/** @typedef {Pick<Area, 'shape'> & Partial<Pick<Area, 'centerLat' | 'centerLng' | 'radiusKm' | 'points'>>} Outline */

/** Outlines are judged in whole steps of about a centimetre. In decimals, a point on a slanting edge falls just off it. */
const STEPS_A_DEGREE = 1e7;
const CENTIMETRE_KM = 1e-5;

/** @param {number[]} point Latitude first. */
const onGrid = ([lat, lng]) => [Math.round(lng * STEPS_A_DEGREE), Math.round(lat * STEPS_A_DEGREE)];

/** Along the great circle. @param {Pin} from @param {Pin} to */
export const distanceKm = (from, to) => distance([from.lng, from.lat], [to.lng, to.lat]);

/** A point that repeats the one before it, or closes the ring, is no corner. @param {Points} points */
const cornersOf = (points) =>
  points.map(onGrid).filter(([x, y], index, all) => {
    const next = all[(index + 1) % all.length];
    return x !== next[0] || y !== next[1];
  });

/** @param {number[][]} corners @returns {import('geojson').Polygon} */
function polygonOf(corners) {
  const [xs, ys] = [corners.map(([x]) => x), corners.map(([, y]) => y)];
  return {
    type: 'Polygon',
    coordinates: [[...corners, corners[0]]],
    bbox: [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)],
  };
}

const polygonThrough = rememberedFor((/** @type {Points} */ points) => polygonOf(points.map(onGrid)));

/** An edge is inside. An outline that is not yet whole holds nothing. @param {Outline} area @param {Pin} pin */
export function holds({ shape, centerLat, centerLng, radiusKm, points }, pin) {
  if (shape === 'polygon') {
    if (!points || points.length < 3) return false;
    return booleanPointInPolygon(onGrid([pin.lat, pin.lng]), polygonThrough(points));
  }
  if (typeof centerLat !== 'number' || typeof centerLng !== 'number' || !radiusKm) return false;
  return distanceKm({ lat: centerLat, lng: centerLng }, pin) <= radiusKm + CENTIMETRE_KM;
}

/** What the outline does at each corner. @param {number[][]} corners */
const bendsOf = (corners) =>
  corners.map(([x, y], index) => {
    const [before, after] = [corners[(index || corners.length) - 1], corners[(index + 1) % corners.length]];
    const [inX, inY, outX, outY] = [x - before[0], y - before[1], after[0] - x, after[1] - y];
    if (inX * outY !== inY * outX) return 'turns';
    return inX * outX + inY * outY < 0 ? 'doubles back' : 'goes on';
  });

/**
 * Why these points make no area. An outline that touches itself counts as crossing.
 * @param {Points} points
 * @returns {'crosses' | 'flat' | undefined}
 */
export function outlineFault(points) {
  const corners = cornersOf(points);
  const bends = bendsOf(corners);
  if (!bends.includes('turns')) return 'flat';
  // Turf does not see one edge lying along another.
  if (bends.includes('doubles back')) return 'crosses';
  return kinks(polygonOf(corners)).features.length > 0 ? 'crosses' : undefined;
}
