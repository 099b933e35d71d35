// Empties the outbox: one phone's pushes go in turn, and no phone waits for another.
import pLimit from 'p-limit';
import { repeatForEach } from '../repeat.js';
import { findDevice, forgetDevice } from './devices.js';
import { KINDS } from './kinds.js';
import { FRESH_MS, claimNext, findDueSessions, finish, putOff } from './outbox.js';

/** @import { Claim } from './outbox.js' */

/**
 * A push as every platform sees it.
 * @typedef {object} Notice
 * @property {string} token
 * @property {{ title: string, body: string }} text
 * @property {Record<string, string>} data
 * @property {string} tag A push that is sent twice with one tag shows once.
 * @property {number} ttlSeconds How long the platform may keep it for a phone that is out of reach.
 */

/**
 * `again` may succeed later; `failed` will not.
 * @typedef {{ outcome: 'sent' | 'unregistered' | 'again' | 'failed', cause?: string, waitMs?: number }} Attempt
 * @typedef {(notice: Notice) => Promise<Attempt>} Send
 */

const POLL_MS = 200;
const MOST_SENDS_AT_ONCE = 50;
/** FCM asks for ten seconds before any retry. */
const [FIRST_WAIT_MS, LONGEST_WAIT_MS] = [10_000, 300_000];

/** Doubles with each attempt, and is spread so that phones do not all retry together. @param {number} attempts */
const backoffMs = (attempts) =>
  Math.min(FIRST_WAIT_MS * 2 ** (attempts - 1) * (1 + Math.random() / 4), LONGEST_WAIT_MS);

/**
 * @param {import('../db/database.js').Database} database
 * @param {Record<string, Send>} senders By platform.
 * @param {import('../repeat.js').Log} log
 */
export function startSending(database, senders, log) {
  /** @param {Claim} claim @returns {Promise<Attempt>} */
  async function send({ sessionId, kind, count, newest: { subjectId, createdAt } }) {
    // Read for each attempt: the user may have signed out, or changed language.
    const device = await findDevice(database.db, sessionId);
    if (!device) return { outcome: 'unregistered' };

    const { type = kind, idField, word } = KINDS[kind];
    const attempt = await senders[device.platform]({
      token: device.token,
      text: await word(database.db, { sessionId, subjectId, count, locale: device.locale }),
      data: { type, [idField]: subjectId, ...(count > 1 && { count: String(count) }) },
      tag: subjectId,
      ttlSeconds: Math.max(0, Math.ceil((Date.parse(createdAt) + FRESH_MS - Date.now()) / 1000)),
    });
    if (attempt.outcome === 'unregistered') await database.write((tx) => forgetDevice(tx, device.id));
    return attempt;
  }

  /** @param {string} sessionId */
  async function sendNext(sessionId) {
    const claim = await database.write((tx) => claimNext(tx, sessionId));
    if (!claim) return;
    const { outcome, cause, waitMs = 0 } = await send(claim);
    await database.write(async (tx) => {
      if (outcome === 'again')
        await putOff(tx, claim, Math.min(Math.max(waitMs, backoffMs(claim.attempts)), FRESH_MS));
      else await finish(tx, claim);
    });

    const about = { kind: claim.kind, id: claim.newest.subjectId, cause };
    if (outcome === 'failed') log.error(about, 'A push was not sent');
    if (outcome === 'again' && claim.attempts === 1)
      log.warn(about, 'A push failed, and will be tried again');
  }

  const withRoom = pLimit(MOST_SENDS_AT_ONCE);
  return repeatForEach(
    { name: 'Sending pushes', pauseMs: POLL_MS, log },
    () => findDueSessions(database.db, Object.keys(senders)),
    (sessionId, mayGoOn) => withRoom(async () => (await mayGoOn()) && sendNext(sessionId)),
  );
}
