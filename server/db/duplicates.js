/** PostgreSQL's, and SQLite's. */
const DUPLICATE_CODES = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

/** A write broke a unique index. Its transaction cannot go on. @param {unknown} error */
export const isDuplicate = (error) =>
  error instanceof Error && 'code' in error && DUPLICATE_CODES.includes(String(error.code));
