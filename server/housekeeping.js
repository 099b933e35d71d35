import { removeIdleSessions } from './accounts/sessions.js';
import { removeOldKeys } from './http/idempotency.js';
import { removeUnusedPhotos } from './photos/photos.js';
import { repeat } from './repeat.js';
import { HOUR_MS } from './time.js';

/**
 * Removes what has had its day, at start-up and then hourly.
 * @param {import('./db/database.js').Database} connection
 * @param {import('./repeat.js').Log} log
 */
export const startHousekeeping = (connection, log) =>
  repeat({ name: 'Housekeeping', pauseMs: HOUR_MS, log }, async () => {
    for (const remove of [removeUnusedPhotos, removeOldKeys, removeIdleSessions]) {
      await connection.write(async ({ db }) => void (await remove(db)));
    }
  });
