import { storeChangeSchema, storeSchema } from '../../utils/schemas.js';
import { SIGNED_IN } from '../http/access.js';
import { writeOnce, writeShopOnce } from '../http/idempotency.js';
import { validBody } from '../http/input.js';
import { changeStore, createStore, readStore } from './stores.js';

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ settings: import('../settings.js').Settings }} services
 */
export async function storeRoutes(api, { settings: { maxStores } }) {
  api.post('/store', SIGNED_IN, async (request, reply) => {
    const input = validBody(storeSchema, request);
    reply.code(201);
    const ownerId = request.session.profileId;
    return writeOnce(request, input, (tx) => createStore(tx, { ownerId, maxStores }, input));
  });

  api.get('/store', ({ shop }) => readStore(shop));

  api.patch('/store', async (request) => {
    const change = validBody(storeChangeSchema, request);
    return writeShopOnce(request, change, (shop) => changeStore(shop, change));
  });
}
