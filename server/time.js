export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const timeNow = () => new Date().toISOString();

/** @param {number} ms */
export const timeAgo = (ms) => new Date(Date.now() - ms).toISOString();
