import throttle from 'lodash/throttle.js';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from './errors.js';
import { ANYONE } from './http/access.js';

/** Anyone can ask, so asking causes one write a second at most. */
const PROBE_EVERY_MS = 1_000;
/** A probe that waits for a lock is not waited for. The answer is then that of the one before. */
const PROBE_WAIT_MS = 250;
/** More than an order writes, so that a disk with no room for orders has none for this. */
const PROBE_TEXT = ' '.repeat(128 * 1024);

/** @param {import('./db/database.js').Transaction} tx */
async function writeAndErase({ db }) {
  await db.insertInto('write_probe').values({ filler: PROBE_TEXT }).execute();
  await db.deleteFrom('write_probe').execute();
}

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ database: import('./db/database.js').Database }} services
 */
export async function healthRoutes(api, { database }) {
  let canWrite = true;
  const probe = throttle(
    () =>
      database.write(writeAndErase, 'health').then(
        () => (canWrite = true),
        (err) => {
          if (canWrite) api.log.error({ err }, 'The database cannot be written');
          canWrite = false;
        },
      ),
    PROBE_EVERY_MS,
    { trailing: false },
  );

  api.get('/health', ANYONE, async () => {
    const [reply] = await Promise.all([
      database.db.selectNoFrom((eb) => eb.val('ok').as('status')).executeTakeFirst(),
      Promise.race([probe(), sleep(PROBE_WAIT_MS, null, { ref: false })]),
    ]);
    if (!canWrite) throw new Refusal('busy');
    return reply;
  });
}
