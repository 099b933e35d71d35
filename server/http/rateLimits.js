import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../errors.js';

/** @import { FastifyInstance, FastifyRequest } from 'fastify' */

const MINUTE_MS = 60_000;
const ENTRIES_A_MINUTE = 60;
const WRONG_PASSWORDS = 10;
const WRONG_PASSWORD_WINDOW_MS = 15 * MINUTE_MS;

/**
 * Each throws `rate_limited` once its limit is passed.
 * @typedef {object} RateLimits
 * @property {(request: FastifyRequest) => Promise<void>} countUser
 * @property {(request: FastifyRequest) => Promise<void>} countEntry A sign-up or a sign-in.
 * @property {(request: FastifyRequest, email: string) => () => void} countGuess
 *   Counts a password as wrong before it is checked, so that guesses sent together count too.
 *   Gives a function that takes the count back.
 */

/** @type {RateLimits} */
const NO_LIMITS = { countUser: async () => {}, countEntry: async () => {}, countGuess: () => () => {} };

/**
 * The plugin cannot take a count back, so wrong passwords are counted here.
 * @returns {RateLimits['countGuess']}
 */
function guessCounter() {
  /** @type {Map<string, { count: number, endsAt: number }>} */
  const windows = new Map();

  return (request, email) => {
    const now = Date.now();
    // The oldest windows come first.
    for (const [key, { endsAt }] of windows) {
      if (endsAt > now) break;
      windows.delete(key);
    }

    const key = `${request.ip} ${email}`;
    const window = windows.get(key) ?? { count: 0, endsAt: now + WRONG_PASSWORD_WINDOW_MS };
    if (window.count >= WRONG_PASSWORDS) {
      throw new Refusal('rate_limited', null, Math.ceil((window.endsAt - now) / 1000));
    }
    window.count += 1;
    windows.set(key, window);
    return () => {
      window.count -= 1;
      if (window.count === 0 && windows.get(key) === window) windows.delete(key);
    };
  };
}

/**
 * @param {FastifyInstance} api
 * @param {number} requestsAMinute For one user; 0 turns every limit off.
 * @returns {Promise<RateLimits>}
 */
export async function createRateLimits(api, requestsAMinute) {
  if (requestsAMinute === 0) return NO_LIMITS;
  await api.register(rateLimit, { global: false });

  /** @param {number} max @param {(request: FastifyRequest) => string} keyGenerator */
  function limiter(max, keyGenerator) {
    const count = api.createRateLimit({ max, keyGenerator, timeWindow: MINUTE_MS });
    return async (/** @type {FastifyRequest} */ request) => {
      const counted = await count(request);
      if (!counted.isAllowed && counted.isExceeded)
        throw new Refusal('rate_limited', null, counted.ttlInSeconds);
    };
  }

  return {
    countUser: limiter(requestsAMinute, (request) => request.session.profileId),
    countEntry: limiter(ENTRIES_A_MINUTE, (request) => request.ip),
    countGuess: guessCounter(),
  };
}
