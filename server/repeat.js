// Background work.
import pLimit from 'p-limit';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** @typedef {import('fastify').FastifyBaseLogger} Log */
/** @typedef {{ name: string, pauseMs: number, log: Log }} Schedule */

/** On a busy server a turn of the event loop is long, so a worker with little to do finishes without giving way. */
const HEAD_START_MS = 10;

/**
 * Gives a function that runs a job and never throws. A run of failures under one key is logged once.
 * @param {Schedule} schedule
 */
function loggingFailures({ name, log }) {
  /** @type {Set<string | undefined>} */
  const failing = new Set();
  /** @param {() => Promise<unknown>} job @param {string} [key] */
  return async (job, key) => {
    try {
      await job();
      if (failing.delete(key)) log.warn(`${name} works again`);
    } catch (err) {
      if (!failing.has(key)) log.error({ err }, `${name} failed, and will be tried again`);
      failing.add(key);
    }
  };
}

/**
 * Runs a job now and again after each pause, never two runs at once.
 * @param {Schedule} schedule
 * @param {(stopping: AbortSignal) => Promise<unknown>} job
 * @returns {() => Promise<void>} Stops it, once the current run has ended.
 */
export function repeat(schedule, job) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const attempt = loggingFailures(schedule);

  async function loop() {
    while (!signal.aborted) {
      await attempt(() => job(signal));
      await sleep(schedule.pauseMs, null, { signal }).catch(() => {});
    }
  }

  const running = loop();
  return () => {
    stopping.abort();
    return running;
  };
}

/**
 * Looks again and again for the keys that have work, such as stores, and runs one worker for each.
 * No worker waits for another, so one that is slow, stuck or failing holds up no other key.
 * @param {Schedule} schedule
 * @param {() => Promise<string[]>} findKeys
 * @param {(key: string, mayGoOn: () => Promise<boolean>) => Promise<unknown>} work
 *   Before each step it awaits `mayGoOn`, which lets requests and the other workers have their turn.
 * @returns {() => Promise<void>} Stops them, once their current steps have ended.
 */
export function repeatForEach(schedule, findKeys, work) {
  /** @type {Map<string, Promise<unknown>>} */
  const workers = new Map();
  const attempt = loggingFailures(schedule);
  const oneAtATime = pLimit(1);

  const stopLooking = repeat(schedule, async (stopping) => {
    const keys = await findKeys();
    const giveWayAt = performance.now() + HEAD_START_MS;
    async function mayGoOn() {
      if (performance.now() > giveWayAt) await oneAtATime(() => nextTurn());
      return !stopping.aborted;
    }

    for (const key of keys) {
      if (workers.has(key)) continue;
      const worker = attempt(() => work(key, mayGoOn), key);
      workers.set(
        key,
        worker.finally(() => workers.delete(key)),
      );
    }
  });

  return async () => {
    await stopLooking();
    await Promise.all(workers.values());
  };
}
