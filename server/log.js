/**
 * JSON lines. What users send never reaches the log: a request is its route's pattern, without the query,
 * and an error loses the rows and parameters that drivers attach to it.
 * @param {{ write(line: string): unknown }} stream
 */
export const logOptions = (stream) => ({
  stream,
  level: 'warn',
  serializers: {
    req: (/** @type {import('fastify').FastifyRequest} */ { method, routeOptions }) => ({
      method,
      route: routeOptions?.url,
    }),
    err: (/** @type {Error & { code?: string }} */ { name, message, code, stack = '' }) => ({
      type: name,
      message,
      code,
      stack,
    }),
  },
});
