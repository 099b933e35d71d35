import { existsSync } from 'node:fs';
import { sqliteFileIn } from '../db/database.js';
import { OperatorError } from '../errors.js';

/**
 * Run from the wrong folder, a command would otherwise make an empty store.
 * @param {import('../settings.js').Settings} settings
 */
export function requireStore({ databaseUrl, dataDir }) {
  if (databaseUrl || existsSync(sqliteFileIn(dataDir))) return;
  throw new OperatorError(
    `There is no store in ${dataDir}. Set DATA_DIR or DATABASE_URL as the server has it.`,
  );
}
