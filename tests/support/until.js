import { setTimeout as sleep } from 'node:timers/promises';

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
