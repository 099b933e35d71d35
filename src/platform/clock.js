// Discounts are judged by the server's clock, and a cheap phone's can be hours out.

/** A reply's date is cut to the second and takes time to arrive, so a small gap says nothing. */
const NOISE_MS = 20_000;

let offset = 0;
/** @type {Set<() => void>} */
const watchers = new Set();

export const serverNow = () => Date.now() + offset;

/** @param {string | undefined} dateHeader */
export function correctClock(dateHeader) {
  const gap = Date.parse(dateHeader ?? '') - Date.now();
  if (Number.isNaN(gap) || Math.abs(gap - offset) <= NOISE_MS) return;
  offset = gap;
  for (const onCorrected of watchers) onCorrected();
}

/** Gives the function that stops watching. @param {() => void} onCorrected */
export function watchClock(onCorrected) {
  watchers.add(onCorrected);
  return () => void watchers.delete(onCorrected);
}
