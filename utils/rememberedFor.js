/**
 * Runs `make` once for each object, and keeps the result as long as that object lives. The object must not change.
 * @template {object} Given, Made
 * @param {(given: Given) => Made} make
 * @returns {(given: Given) => Made}
 */
export function rememberedFor(make) {
  /** @type {WeakMap<Given, Made>} */
  const made = new WeakMap();
  return (given) => {
    if (!made.has(given)) made.set(given, make(given));
    return /** @type {Made} */ (made.get(given));
  };
}
