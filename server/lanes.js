import pLimit from 'p-limit';

/**
 * A queue for each key, so that one key's work never waits behind another's.
 * @param {number} width How many jobs of one key run at once.
 */
export function createLanes(width) {
  /** @type {Map<string, { limit: import('p-limit').LimitFunction, jobs: number }>} */
  const lanes = new Map();

  /** @template Result @param {string} key @param {() => Promise<Result>} job */
  return async function inLane(key, job) {
    const lane = lanes.get(key) ?? { limit: pLimit(width), jobs: 0 };
    lanes.set(key, lane);
    lane.jobs += 1;
    try {
      return await lane.limit(job);
    } finally {
      lane.jobs -= 1;
      if (lane.jobs === 0) lanes.delete(key);
    }
  };
}
