import { setTimeout as sleep } from 'node:timers/promises';

/** How long a command waits for another program's lock, or for a connection. */
export const PATIENCE_MS = 5_000;

const RETRY_MS = 10;

/** The database is locked, out of reach or cannot be written. The same request may succeed later. */
export class DatabaseBusy extends Error {
  /** @param {Error} cause */
  constructor(cause) {
    super(cause.message || 'The database cannot be reached', { cause });
  }
}

/** Another transaction holds a lock. Nothing was stored, so it is safe to start again. */
export class DatabaseLocked extends DatabaseBusy {}

/**
 * Waits out a lock by trying again. Between two tries it holds no connection, so other requests go on.
 * @template Result
 * @param {() => Promise<Result>} attempt
 * @param {number} deadline On the clock of `performance.now`.
 */
export async function patiently(attempt, deadline = performance.now() + PATIENCE_MS) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!(error instanceof DatabaseLocked) || performance.now() > deadline) throw error;
      await sleep(RETRY_MS);
    }
  }
}
