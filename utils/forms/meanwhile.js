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
 * Fields that mean nothing apart, such as a latitude and its longitude. A change to one is a change to all.
 * @typedef {string[][]} Linked
 */

/**
 * The fields in which two states of a form differ.
 * @template {Record<string, unknown>} Values
 * @param {Values} values
 * @param {Values} other
 * @param {Linked} [linked]
 */
export const differences = (values, other, linked = []) =>
  Object.keys(values).filter((name) =>
    (linked.find((names) => names.includes(name)) ?? [name]).some(
      (part) => !isEqual(values[part], other[part]),
    ),
  );

/**
 * A field that I left alone follows theirs, and a list is merged. Any other field that both changed keeps what I
 * typed, and is named in `clashes`.
 * @template {Record<string, unknown>} Values
 * @param {Values} base
 * @param {Values} mine
 * @param {Values} theirs
 * @param {Linked} [linked]
 */
export function mergeValues(base, mine, theirs, linked) {
  const byMe = differences(mine, base, linked);
  const byThem = differences(theirs, base, linked);
  const unlike = differences(mine, theirs, linked);
  /** @type {string[]} */
  const clashes = [];
  const values = mapValues(mine, (own, name) => {
    const [before, other] = [base[name], theirs[name]];
    if (!byThem.includes(name) || !unlike.includes(name)) return own;
    if (!byMe.includes(name)) return other;
    const isLinked = linked?.some((names) => names.includes(name));
    if (!isLinked && Array.isArray(before) && Array.isArray(own) && Array.isArray(other))
      return mergeLists(before, own, other);
    clashes.push(name);
    return own;
  });
  return { values: /** @type {Values} */ (values), clashes };
}
