import { areaChangeSchema, areaOrderSchema, areaSchema } from '../../utils/places/areaSchema.js';
import { writeShopOnce } from '../http/idempotency.js';
import { pathId, valid, validBody } from '../http/input.js';
import { listQuery } from '../http/paging.js';
import { listAreas } from './areas.js';
import { changeArea, createArea, deleteArea, orderAreas } from './commands.js';

const areasQuery = listQuery({});

/** @param {import('fastify').FastifyInstance} api */
export async function areaRoutes(api) {
  api.get('/areas', async ({ shop, query }) => listAreas(shop, valid(areasQuery, query)));

  api.post('/areas', async (request, reply) => {
    const input = validBody(areaSchema, request);
    reply.code(201);
    return writeShopOnce(request, input, (shop) => createArea(shop, input));
  });

  api.put('/areas/order', async (request, reply) => {
    const input = validBody(areaOrderSchema, request);
    await writeShopOnce(request, input, (shop) => orderAreas(shop, input.ids));
    return reply.code(204).send();
  });

  api.patch('/areas/:id', async (request) => {
    const id = pathId(request);
    const change = validBody(areaChangeSchema, request);
    return writeShopOnce(request, change, (shop) => changeArea(shop, id, change));
  });

  api.delete('/areas/:id', async (request, reply) => {
    const id = pathId(request);
    await writeShopOnce(request, {}, (shop) => deleteArea(shop, id));
    return reply.code(204).send();
  });
}
