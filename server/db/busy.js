/** How long a command waits for another program's lock, or for a connection. */
export const PATIENCE_MS = 5_000;

/** The database is locked or out of reach. The same request may succeed later. */
export class DatabaseBusy extends Error {
  /** @param {Error} cause */
  constructor(cause) {
    super(cause.message || 'The database cannot be reached', { cause });
  }
}
