import rateLimit from '@fastify/rate-limit';
import { Refusal } from '../errors.js';
import { createLanes } from '../lanes.js';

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
 * @property {<Result>(request: FastifyRequest, email: string, signIn: () => Promise<Result>) => Promise<Result>} countGuess
 *   Runs a sign-in, and counts it if it is refused.
 */

/** @type {RateLimits} */
const NO_LIMITS = {
  countUser: async () => {},
  countEntry: async () => {},
  countGuess: (_request, _email, signIn) => signIn(),
};

/**
 * The plugin counts every request, so wrong passwords are counted here.
 * Guesses for one email from one address take turns, so that those sent together cannot pass the limit.
 * @returns {RateLimits['countGuess']}
 */
function guessCounter() {
  /** The oldest come first. @type {Map<string, { count: number, endsAt: number }>} */
  const windows = new Map();
  const inTurn = createLanes(1);

  /** @param {string} key */
  function windowOf(key) {
    const now = Date.now();
    for (const [oldest, { endsAt }] of windows) {
      if (endsAt > now) break;
      windows.delete(oldest);
    }
    return windows.get(key) ?? { count: 0, endsAt: now + WRONG_PASSWORD_WINDOW_MS };
  }

  return (request, email, signIn) => {
    const key = `${request.ip} ${email}`;
    return inTurn(key, async () => {
      const { count, endsAt } = windowOf(key);
      if (count >= WRONG_PASSWORDS)
        throw new Refusal('rate_limited', null, Math.ceil((endsAt - Date.now()) / 1000));
      try {
        return await signIn();
      } catch (error) {
        if (error instanceof Refusal) windows.set(key, { count: count + 1, endsAt });
        throw error;
      }
    });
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
