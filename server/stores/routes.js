import { storeChangeSchema, storeSchema } from '../../utils/schemas.js';
import { SIGNED_IN } from '../http/access.js';
import { validBody } from '../http/input.js';
import { changeStore, createStore, readStore } from './stores.js';

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ database: import('../db/database.js').Database }} services
 */
export async function storeRoutes(api, { database }) {
  api.post('/store', SIGNED_IN, async (request, reply) => {
    const input = validBody(storeSchema, request);
    reply.code(201);
    return database.write((tx) => createStore(tx, request.session.profileId, input));
  });

  api.get('/store', ({ shop }) => readStore(shop));

  api.patch('/store', async (request) => {
    const change = validBody(storeChangeSchema, request);
    return request.shop.write((shop) => changeStore(shop, change));
  });
}
