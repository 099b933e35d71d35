import { setTimeout as sleep } from 'node:timers/promises';

/** @typedef {import('fastify').FastifyBaseLogger} Log */

/**
 * Runs a job now and again after each pause, never two runs at once. A job that gives `true` has more to do,
 * and goes on without the pause. A run of failures is logged once.
 * @param {{ name: string, pauseMs: number, log: Log }} options
 * @param {() => Promise<boolean | void>} job
 * @returns {() => Promise<void>} Stops it, once the current run has ended.
 */
export function repeat({ name, pauseMs, log }, job) {
  const stopping = new AbortController();

  async function loop() {
    let failing = false;
    while (!stopping.signal.aborted) {
      let more = false;
      try {
        more = (await job()) === true;
        if (failing) log.warn(`${name} works again`);
        failing = false;
      } catch (err) {
        if (!failing) log.error({ err }, `${name} failed, and will be tried again`);
        failing = true;
      }
      await sleep(more ? 0 : pauseMs, null, { signal: stopping.signal }).catch(() => {});
    }
  }

  const running = loop();
  return () => {
    stopping.abort();
    return running;
  };
}
