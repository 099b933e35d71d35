// What a form does when its record changes elsewhere while it is open.
import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';

/** @template Item @param {Item[]} list @param {Item[]} others */
const without = (list, others) => differenceWith(list, others, isEqual);

/**
 * Makes in `list` the removals and additions that led from `base` to `changed`.
 * @template Item
 * @param {Item[]} list
 * @param {Item[]} base
 * @param {Item[]} changed
 */
const withChanges = (list, base, changed) => [
  ...without(list, without(base, changed)),
  ...without(without(changed, base), list),
];

/**
 * Keeps what either side added, and drops what either removed. Their order stands unless I moved or edited something.
 * @template Item
 * @param {Item[]} base
 * @param {Item[]} mine
 * @param {Item[]} theirs
 */
export const mergeLists = (base, mine, theirs) =>
  isEqual(withChanges(base, base, mine), mine)
    ? withChanges(theirs, base, mine)
    : withChanges(mine, base, theirs);

/**
 * The fields in which two states of a form differ.
 * @template {Record<string, unknown>} Values
 * @param {Values} values
 * @param {Values} other
 */
export const differences = (values, other) =>
  Object.keys(values).filter((name) => !isEqual(values[name], other[name]));

/**
 * A field that I left alone follows theirs, and a list is merged. Any other field that both changed keeps what I
 * typed, and is named in `clashes`.
 * @template {Record<string, unknown>} Values
 * @param {Values} base
 * @param {Values} mine
 * @param {Values} theirs
 */
export function mergeValues(base, mine, theirs) {
  /** @type {string[]} */
  const clashes = [];
  const values = mapValues(mine, (own, name) => {
    const [before, other] = [base[name], theirs[name]];
    if (isEqual(other, before) || isEqual(other, own)) return own;
    if (isEqual(own, before)) return other;
    if (Array.isArray(own))
      return mergeLists(/** @type {unknown[]} */ (before), own, /** @type {unknown[]} */ (other));
    clashes.push(name);
    return own;
  });
  return { values: /** @type {Values} */ (values), clashes };
}
