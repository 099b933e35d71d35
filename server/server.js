// Puts the running server together: the database, the routes and the background work.
import { addRoutes, createApp } from './app.js';
import { openDatabase } from './db/database.js';
import { OperatorError, messageOf } from './errors.js';
import { startHousekeeping } from './housekeeping.js';
import { startIntake } from './intake/intake.js';

/** @import { Settings } from './settings.js' */

/** How long requests under way get to finish, before their connections are cut. */
const CLOSE_GRACE_MS = 8_000;

/** @param {import('fastify').FastifyInstance} app @param {Settings} settings */
async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({ host, port });
  } catch (error) {
    const taken = /** @type {NodeJS.ErrnoException} */ (error).code === 'EADDRINUSE';
    throw new OperatorError(
      taken
        ? `Port ${port} is already in use. Stop the program that has it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${messageOf(error)}`,
    );
  }
  const address = /** @type {import('node:net').AddressInfo} */ (app.server.address());
  return `http://${host.includes(':') ? `[${host}]` : host}:${address.port}`;
}

/** @param {Settings} settings @param {{ write(line: string): unknown }} logStream */
export async function startServer(settings, logStream = process.stderr) {
  const app = createApp(settings, logStream);
  const database = await openDatabase(settings, (news) => app.log.warn(news));
  addRoutes(app, database, settings);
  /** @type {(() => unknown)[]} */
  const stops = [];

  async function close() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
    await Promise.all([app.close(), ...stops.map((stop) => stop())]);
    clearTimeout(impatience);
    await database.close();
  }

  try {
    const { fcmCredentials: credentials, fcmUrl } = settings;
    const push = credentials
      ? (await import('./push/push.js')).startPush(database, { credentials, url: fcmUrl }, app.log)
      : { notify() {}, stop() {} };
    const url = await listen(app, settings);
    stops.push(push.stop, startIntake(database, app.log, push.notify), startHousekeeping(database, app.log));
    return { url, app, close };
  } catch (error) {
    await close();
    throw error;
  }
}
