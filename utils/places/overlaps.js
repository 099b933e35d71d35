// Which areas come before another where they overlap. It is judged on a spread of spots, since it only advises the
// owner: a sliver can go unnoticed. Orders are matched exactly, by `areaAt`.
import range from 'lodash/range.js';
import { rememberedFor } from '../rememberedFor.js';
import { holds } from './geometry.js';

/** @import { Pin } from '../types.js' */
/** @import { Outline } from './geometry.js' */

const KM_A_DEGREE = 111.195;
const SPOTS_A_SIDE = 16;
const SPOTS_ON_A_CIRCLE = 32;
/** Keeps a circle's rim inside its twin, whatever the Earth's curve. */
const JUST_INSIDE = 0.995;

/** @param {Outline} outline @returns {Pin[]} */
function rimOf({ shape, centerLat, centerLng, radiusKm, points }) {
  if (shape === 'polygon') return (points ?? []).map(([lat, lng]) => ({ lat, lng }));
  if (typeof centerLat !== 'number' || typeof centerLng !== 'number' || !radiusKm) return [];
  const reach = (JUST_INSIDE * radiusKm) / KM_A_DEGREE;
  return range(SPOTS_ON_A_CIRCLE).map((step) => {
    const angle = (2 * Math.PI * step) / SPOTS_ON_A_CIRCLE;
    return {
      lat: centerLat + reach * Math.sin(angle),
      lng: centerLng + (reach * Math.cos(angle)) / Math.cos((centerLat * Math.PI) / 180),
    };
  });
}

/** @param {number[]} degrees */
const spanOf = (degrees) => ({ from: Math.min(...degrees), to: Math.max(...degrees) });

/**
 * @param {ReturnType<typeof spanOf>} span
 * @param {number} offset An odd fraction of a step keeps spots off the edges that neighbours share.
 */
const stepsAlong = ({ from, to }, offset) =>
  range(SPOTS_A_SIDE).map((step) => from + ((to - from) * (step + offset)) / SPOTS_A_SIDE);

const surveyOf = rememberedFor((/** @type {Outline} */ outline) => {
  const rim = rimOf(outline);
  const spans = [spanOf(rim.map(({ lat }) => lat)), spanOf(rim.map(({ lng }) => lng))];
  const grid = stepsAlong(spans[0], Math.SQRT1_2).flatMap((lat) =>
    stepsAlong(spans[1], Math.LOG10E).map((lng) => ({ lat, lng })),
  );
  return { rim, spans, inside: rim.length < 3 ? [] : grid.filter((spot) => holds(outline, spot)) };
});

/** @param {Outline} one @param {Outline} other */
function overlap(one, other) {
  const [mine, theirs] = [surveyOf(one), surveyOf(other)];
  const areNear = mine.spans.every(
    ({ from, to }, axis) => from < theirs.spans[axis].to && theirs.spans[axis].from < to,
  );
  return (
    areNear &&
    (mine.inside.some((spot) => holds(other, spot)) || theirs.inside.some((spot) => holds(one, spot)))
  );
}

/**
 * The first active area of `earlier` that takes deliveries from this one, and whether they take them all.
 * @template {Outline & { active: boolean }} Area
 * @param {Outline} outline
 * @param {readonly Area[]} earlier
 * @returns {{ by: Area, wholly: boolean } | undefined}
 */
export function hiddenBy(outline, earlier) {
  const active = earlier.filter((area) => area.active);
  const first = active.find((area) => overlap(outline, area));
  if (!first) return undefined;

  const { rim, inside } = surveyOf(outline);
  const spots = [...rim, ...inside];
  const cover = active.find((area) => spots.every((spot) => holds(area, spot)));
  const wholly = cover !== undefined || spots.every((spot) => active.some((area) => holds(area, spot)));
  return { by: cover ?? first, wholly };
}
