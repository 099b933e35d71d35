import { holds } from './geometry.js';

/**
 * The first active area that holds the pin.
 * @template {import('./geometry.js').Outline & { active: boolean }} Area
 * @param {readonly Area[]} areas In the owner's order.
 * @param {import('../types.js').Pin} pin
 */
export const areaAt = (areas, pin) => areas.find((area) => area.active && holds(area, pin));
