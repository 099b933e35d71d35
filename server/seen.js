import isEqual from 'lodash/isEqual.js';
import { Refusal } from './errors.js';

/**
 * Refuses a change that would overwrite what its caller has not seen. Call it under the row's lock.
 * @param {Record<string, unknown> | null | undefined} seen Fields of the reply, as the caller last read them.
 * @param {() => Promise<Record<string, unknown>>} readCurrent
 */
export async function requireSeen(seen, readCurrent) {
  if (!seen) return;
  const current = await readCurrent();
  const changed = Object.entries(current).some(
    ([field, value]) => Object.hasOwn(seen, field) && !isEqual(value, seen[field]),
  );
  if (changed) throw new Refusal('changed_meanwhile', { current });
}
