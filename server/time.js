export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

export const timeNow = () => new Date().toISOString();

/** @param {number} ms */
export const timeIn = (ms) => new Date(Date.now() + ms).toISOString();

/** @param {number} ms @param {number} now */
export const timeAgo = (ms, now = Date.now()) => new Date(now - ms).toISOString();
