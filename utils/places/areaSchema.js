import { tuple } from 'yup';
import { AREA_SHAPES } from '../choices.js';
import {
  anyRecord,
  choice,
  decimal,
  flag,
  id,
  latitude,
  list,
  longitude,
  record,
  requiredText,
  whole,
} from '../fields.js';
import { LIMITS } from '../limits.js';
import { outlineFault } from './geometry.js';

const point = tuple([latitude().defined('required'), longitude().defined('required')])
  .typeError('wrong_type')
  .required('required');

/** @param {unknown} given */
const isPoint = (given) => Array.isArray(given) && given.length === 2 && given.every(Number.isFinite);

const outline = {
  centerLat: latitude().nullable(),
  centerLng: longitude().nullable(),
  radiusKm: decimal(LIMITS.radiusKmMin, LIMITS.radiusKmMax).nullable(),
  points: list(point, LIMITS.pointsMax)
    .nullable()
    .test({
      message: 'bad_shape',
      // A point that is none has an error of its own.
      test: (points) => !points?.every(isPoint) || !outlineFault(points),
    }),
};

/**
 * Needed for this shape, and ignored for the other.
 * @template {import('yup').Schema} Field
 * @param {(typeof AREA_SHAPES)[number]} shape
 * @param {Field} field
 * @returns {Field}
 */
const onlyFor = (shape, field) =>
  field.when('shape', ([chosen], schema) =>
    chosen === shape ? schema.required('required') : schema.transform(() => null),
  );

const details = {
  name: requiredText(LIMITS.name),
  shape: choice(AREA_SHAPES).defined('required'),
  deliveryFee: whole(0, LIMITS.price).defined('required'),
  minOrder: whole(0, LIMITS.price).defined('required'),
  active: flag(),
};

export const areaSchema = record({
  ...details,
  centerLat: onlyFor('circle', outline.centerLat),
  centerLng: onlyFor('circle', outline.centerLng),
  radiusKm: onlyFor('circle', outline.radiusKm),
  points: onlyFor('polygon', outline.points),
});

/** The area that a change leads to has to pass `areaSchema` too. */
export const areaChangeSchema = record({ ...details, ...outline })
  .partial()
  .shape({ seen: anyRecord() });

export const areaOrderSchema = record({
  ids: list(id().defined('required'), LIMITS.areas).defined('required'),
});

/** @typedef {import('yup').InferType<typeof areaSchema>} AreaInput */
/** @typedef {import('yup').InferType<typeof areaChangeSchema>} AreaChange */
