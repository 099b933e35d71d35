import pLimit from 'p-limit';
import { createLanes } from '../lanes.js';
import { ShopReader } from './shop.js';

/** Each takes a connection, and can keep a core busy. */
export const SNAPSHOTS_AT_ONCE = 3;

/**
 * Gives each lane one snapshot at a time, so that a store which asks for many reports delays only its own.
 * @param {<Result>(work: (db: import('./tables.js').Db) => Promise<Result>) => Promise<Result>} takeSnapshot
 * @returns {import('./database.js').Snapshot}
 */
export function takingTurns(takeSnapshot) {
  const withRoom = pLimit(SNAPSHOTS_AT_ONCE);
  const inLane = createLanes(1);
  return (work, lane) => inLane(lane, () => withRoom(() => takeSnapshot(work)));
}

/**
 * Runs long reads on a view of the store that stands still.
 * @template Result
 * @param {import('./database.js').Database} database
 * @param {ShopReader} shop
 * @param {(still: ShopReader) => Promise<Result>} work
 */
export const inSnapshot = (database, { id }, work) =>
  database.snapshot((db) => work(new ShopReader(db, id)), id);
