import compress from '@fastify/compress';
import Fastify, { LogController } from 'fastify';
import { LIMITS } from '../utils/limits.js';
import { accountRoutes } from './accounts/routes.js';
import { customerRoutes } from './customers/routes.js';
import { Refusal } from './errors.js';
import { eventRoutes } from './events/routes.js';
import { ANYONE, guardRoutes } from './http/access.js';
import { replyWithError } from './http/errorReplies.js';
import { acceptJson } from './http/input.js';
import { createRateLimits } from './http/rateLimits.js';
import { logOptions } from './log.js';
import { orderRoutes } from './orders/routes.js';
import { photoRoutes } from './photos/routes.js';
import { productRoutes } from './products/routes.js';
import { stockRoutes } from './stock/routes.js';
import { storeRoutes } from './stores/routes.js';
import { webRoutes } from './web/routes.js';

/** @import { Database } from './db/database.js' */
/** @import { Settings } from './settings.js' */

const SUBJECTS = [
  accountRoutes,
  storeRoutes,
  photoRoutes,
  productRoutes,
  stockRoutes,
  customerRoutes,
  orderRoutes,
  eventRoutes,
];

/** Long enough for the largest photo on a weak connection. */
const REQUEST_TIMEOUT_MS = 10 * 60_000;
const API_HEADERS = { 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' };

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ database: Database, settings: Settings }} services
 */
async function apiRoutes(api, { database, settings }) {
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    // A usual page is zipped in one short call. A stream for each reply holds far more memory.
    syncThreshold: 64 * 1024,
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  const limits = await createRateLimits(api, settings.rateLimit);
  guardRoutes(api, database, limits);

  api.get('/health', ANYONE, () =>
    database.db.selectNoFrom((eb) => eb.val('ok').as('status')).executeTakeFirst(),
  );
  for (const routes of SUBJECTS) api.register(routes, { database, limits });
}

/**
 * @param {Database} database
 * @param {Settings} settings
 * @param {Parameters<typeof logOptions>[0]} logStream
 */
export function buildApp(database, settings, logStream) {
  const app = Fastify({
    logger: logOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy ?? false,
    bodyLimit: LIMITS.jsonBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  acceptJson(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) => replyWithError(new Refusal('not_found'), request, reply));
  app.register(apiRoutes, { prefix: '/api', database, settings });
  app.register(webRoutes, { webDir: settings.webDir });
  return app;
}
