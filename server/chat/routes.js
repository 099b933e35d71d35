/** @param {import('fastify').FastifyInstance} _api */
export async function chatRoutes(_api) {}
