import { markReadSchema, messageSchema } from '../../utils/schemas.js';
import { writeShopOnce } from '../http/idempotency.js';
import { pathId, valid, validBody } from '../http/input.js';
import { listQuery } from '../http/paging.js';
import { markRead, sendMessage } from './commands.js';
import { listConversations, listMessages } from './messages.js';

const pageQuery = listQuery({});

/** @param {import('fastify').FastifyInstance} api */
export async function chatRoutes(api) {
  api.get('/conversations', async ({ shop, query }) => listConversations(shop, valid(pageQuery, query)));

  api.get('/customers/:id/messages', async (request) =>
    listMessages(request.shop, pathId(request), valid(pageQuery, request.query)),
  );

  api.post('/customers/:id/messages', async (request, reply) => {
    const message = { customerId: pathId(request), ...validBody(messageSchema, request) };
    reply.code(201);
    return writeShopOnce(request, message, (shop) => sendMessage(shop, message));
  });

  api.post('/customers/:id/messages/read', async (request, reply) => {
    const read = { customerId: pathId(request), ...validBody(markReadSchema, request) };
    await writeShopOnce(request, read, (shop) => markRead(shop, read));
    return reply.code(204).send();
  });
}
