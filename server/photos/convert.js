// Photos are decoded in a process of their own. Decoders keep hundreds of megabytes that they have freed,
// which only ending the process gives back, and a crash in one must not stop every shop.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { Refusal, invalid, messageOf } from '../errors.js';

/** @import { Answer } from './converter.js' */

const CONVERTER = join(import.meta.dirname, 'converter.js');
/** Starting the process takes longer than an ordinary photo does, so it waits this long for the next. */
const IDLE_MS = 10_000;
/** The largest photos take a few seconds. A file that is made to take longer must not keep the others waiting. */
const TIME_LIMIT_MS = 30_000;
/** It is not kept if a photo has left it larger than this. */
const MOST_KEPT_BYTES = 100 * 1024 * 1024;

function startProcess() {
  const child = fork(CONVERTER, { serialization: 'advanced', execArgv: [] });
  const ended = once(child, 'exit').then(([code, signal]) => `it ended with ${signal ?? code}`, messageOf);
  // A message to a process that has died fails too, and `ended` has told of that.
  child.on('error', () => {});
  return { child, ended };
}

/** It takes one photo at a time. */
export class Converter {
  /** @type {ReturnType<typeof startProcess> | undefined} */
  #process;
  /** @type {NodeJS.Timeout | undefined} */
  #idle;

  /**
   * Makes an upright, bounded JPEG and its thumbnail.
   * @param {Buffer[]} upload
   * @param {AbortSignal} cancelled Ends the work at once.
   */
  async convert(upload, cancelled) {
    cancelled.throwIfAborted();
    clearTimeout(this.#idle);
    const overdue = setTimeout(() => this.stop(), TIME_LIMIT_MS);
    let keep = false;
    try {
      const { result, rss } = await this.#ask(upload, cancelled);
      keep = rss <= MOST_KEPT_BYTES;
      if (result === 'too_large') throw new Refusal('too_large');
      if (result === 'bad_image') throw invalid([{ field: 'file', code: 'bad_image' }]);
      return result;
    } finally {
      clearTimeout(overdue);
      if (keep) this.#idle = setTimeout(() => this.stop(), IDLE_MS);
      else await this.stop();
    }
  }

  async stop() {
    clearTimeout(this.#idle);
    const running = this.#process;
    this.#process = undefined;
    running?.child.kill('SIGKILL');
    await running?.ended;
  }

  /** @param {Buffer[]} upload @param {AbortSignal} signal @returns {Promise<Answer>} */
  async #ask(upload, signal) {
    if (!this.#process?.child.connected) this.#process = startProcess();
    const { child, ended } = this.#process;
    // Sending copies a piece, so each waits for the one before it.
    for (const piece of upload) await new Promise((sent) => child.send(piece, sent));
    child.send('end');
    const reply = await Promise.race([once(child, 'message', { signal }), ended]);
    if (typeof reply === 'string') throw new Error(`The photo converter failed: ${reply}`);
    return reply[0];
  }
}
