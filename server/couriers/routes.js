import {
  assignmentSchema,
  courierChangeSchema,
  joinSchema,
  settlementSchema,
} from '../../utils/couriers/schemas.js';
import { SIGNED_IN } from '../http/access.js';
import { writeOnce, writeShopOnce } from '../http/idempotency.js';
import { pathId, valid, validBody } from '../http/input.js';
import { listQuery } from '../http/paging.js';
import { settle } from './cash.js';
import { readInvite, renewInvite } from './invites.js';
import { listCouriers } from './links.js';
import { assign, join, setActive } from './roster.js';

const couriersQuery = listQuery({});

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ limits: import('../http/rateLimits.js').RateLimits }} services
 */
export async function courierRoutes(api, { limits }) {
  api.get('/invite', ({ shop }) => readInvite(shop));

  api.post('/invite', async (request, reply) => {
    reply.code(201);
    return writeShopOnce(request, {}, renewInvite);
  });

  api.post('/courier/join', SIGNED_IN, (request) =>
    limits.countCode(request, async () => {
      const input = validBody(joinSchema, request);
      return writeOnce(request, input, (tx) => join(tx, request.session.profileId, input));
    }),
  );

  api.get('/couriers', async ({ shop, query }) => listCouriers(shop, valid(couriersQuery, query)));

  api.patch('/couriers/:id', async (request) => {
    const id = pathId(request);
    const change = validBody(courierChangeSchema, request);
    return writeShopOnce(request, change, (shop) => setActive(shop, id, change.active));
  });

  api.post('/couriers/:id/settle', async (request) => {
    const id = pathId(request);
    const settlement = validBody(settlementSchema, request);
    return writeShopOnce(request, settlement, (shop) => settle(shop, id, settlement));
  });

  api.put('/orders/:id/courier', async (request) => {
    const id = pathId(request);
    const assignment = validBody(assignmentSchema, request);
    return writeShopOnce(request, assignment, (shop) => assign(shop, id, assignment));
  });
}
