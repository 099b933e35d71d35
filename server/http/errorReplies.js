import { DatabaseBusy } from '../db/busy.js';
import { Refusal } from '../errors.js';

/** @import { FastifyReply, FastifyRequest } from 'fastify' */

/** @param {Error & { statusCode?: number }} error */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseBusy) return new Refusal('busy');
  // The caller hung up, which is no fault of the server's.
  if (error.name === 'AbortError') return new Refusal('bad_request');
  const { statusCode = 500 } = error;
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 403 || statusCode === 414) return new Refusal('not_found');
  return new Refusal(statusCode < 500 ? 'bad_request' : 'internal');
}

/**
 * The one way in which an error reaches a caller.
 * @param {Error} error
 * @param {FastifyRequest} request
 * @param {FastifyReply} reply
 */
export function replyWithError(error, request, reply) {
  const { code, message, details, statusCode, retryAfter } = asRefusal(error);
  if (statusCode >= 500) request.log.error({ req: request, err: error }, message);
  if (retryAfter !== undefined) reply.header('retry-after', retryAfter);
  return reply.code(statusCode).header('cache-control', 'no-store').send({ code, message, details });
}
