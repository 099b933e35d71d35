import websocket from '@fastify/websocket';
import { SOCKET_PING_MS, SOCKET_UNAUTHORIZED } from '../../utils/errorCodes.js';
import { sessionFinder } from '../accounts/sessionFinder.js';
import { keepAlive } from '../accounts/sessions.js';
import { Refusal } from '../errors.js';
import { ANYONE } from '../http/access.js';
import { repeat } from '../repeat.js';
import { Audience } from './audience.js';

const AUTH_WAIT_MS = 5_000;
const MESSAGE_BYTES = 4_096;
/**
 * A sign-out is signalled at once. This catches the rest: idle sessions, and a reset from the command line.
 */
const SESSION_CHECK_MS = 1_000;
const TRY_AGAIN_LATER = 1013;

/** @param {import('ws').RawData} message @returns {{ type?: unknown, token?: unknown }} */
function readMessage(message) {
  try {
    return JSON.parse(String(message)) ?? {};
  } catch {
    return {};
  }
}

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ database: import('../db/database.js').Database }} services
 */
export async function eventRoutes(api, { database }) {
  const { log } = api;
  await api.register(websocket, {
    options: { maxPayload: MESSAGE_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
    // A polite close would wait for phones that are out of reach.
    async preClose() {
      for (const socket of api.websocketServer.clients) socket.terminate();
      api.websocketServer.close();
    },
  });

  const findSession = sessionFinder(database.db);
  const audience = new Audience(database, log);
  const pings = setInterval(() => audience.tellEveryone({ type: 'ping' }), SOCKET_PING_MS);
  const stopChecks = repeat({ name: 'Checking sessions', pauseMs: SESSION_CHECK_MS, log }, () =>
    audience.dropEnded(),
  );
  api.addHook('onClose', async () => {
    clearInterval(pings);
    await stopChecks();
  });

  /** @param {import('ws').WebSocket} socket @param {ReturnType<typeof readMessage>} hello */
  async function admit(socket, { type, token }) {
    try {
      const session = type === 'auth' && typeof token === 'string' && (await findSession(token));
      if (!session) return void socket.close(SOCKET_UNAUTHORIZED);
      keepAlive(database, session, log);
      return socket.readyState === socket.OPEN ? audience.admit(socket, session) : undefined;
    } catch (err) {
      // Not 4401: an outage must sign nobody out.
      log.error({ err }, "A socket's session could not be read");
      socket.close(TRY_AGAIN_LATER);
    }
  }

  // The token comes in the first message: browsers cannot set a header here, and addresses end up in logs.
  api.route({
    ...ANYONE,
    method: 'GET',
    url: '/events',
    handler: async () => Promise.reject(new Refusal('not_found')),
    wsHandler(socket) {
      const silence = setTimeout(() => socket.close(SOCKET_UNAUTHORIZED), AUTH_WAIT_MS);
      socket.once('close', () => clearTimeout(silence));
      socket.once('message', (hello) => {
        clearTimeout(silence);
        const admitted = admit(socket, readMessage(hello));
        socket.on('message', async (message) => {
          if (readMessage(message).type === 'ping') (await admitted)?.tell({ type: 'ping' });
        });
      });
    },
  });
}
