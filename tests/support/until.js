import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';

const PATIENCE_MS = 30_000;

/** Gives the first truthy answer of `look`. The deadline is there to end a broken test, not to time a working one. */
export async function until(look) {
  const deadline = performance.now() + PATIENCE_MS;
  for (;;) {
    const seen = await look();
    if (seen) return seen;
    if (performance.now() > deadline) throw new Error(`Never came true: ${look}`);
    await sleep(15);
  }
}

/** Waits for `look` to give this value, and shows the difference if it never does. */
export async function untilEqual(look, expected) {
  let seen;
  await until(async () => isDeepStrictEqual((seen = await look()), expected)).catch((error) => {
    assert.deepEqual(seen, expected);
    throw error;
  });
}
