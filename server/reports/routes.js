/** @param {import('fastify').FastifyInstance} _api */
export async function reportRoutes(_api) {}
