/** @param {import('fastify').FastifyInstance} _api */
export async function placeRoutes(_api) {}
