import multipart from '@fastify/multipart';
import { LIMITS } from '../../utils/limits.js';
import { Refusal, found, invalid } from '../errors.js';
import { ANYONE, shopIn } from '../http/access.js';
import { CACHE_FOR_GOOD } from '../http/caching.js';
import { pathId } from '../http/input.js';
import { convertPhoto } from './convert.js';
import { readPhoto, savePhoto } from './photos.js';

/** @param {import('fastify').FastifyRequest} request */
async function readUpload(request) {
  try {
    const part = request.isMultipart() ? await request.file() : undefined;
    const bytes = await part?.toBuffer();
    return part?.fieldname === 'file' ? bytes : undefined;
  } catch (error) {
    const tooLarge = error instanceof Error && 'statusCode' in error && error.statusCode === 413;
    throw new Refusal(tooLarge ? 'too_large' : 'bad_request');
  }
}

/**
 * @param {import('fastify').FastifyInstance} api
 * @param {{ database: import('../db/database.js').Database }} services
 */
export async function photoRoutes(api, { database }) {
  await api.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, fields: 10, fieldSize: 1024, parts: 11 },
  });

  api.post('/images', async (request, reply) => {
    const upload = await readUpload(request);
    if (!upload) throw invalid([{ field: 'file', code: 'required' }]);
    const sizes = await convertPhoto(upload);
    reply.code(201);
    return request.write((tx) => savePhoto(shopIn(tx, request), sizes));
  });

  /** @param {'picture' | 'thumbnail'} size @returns {import('fastify').RouteHandlerMethod} */
  const serve = (size) => async (request, reply) => {
    const bytes = found(await readPhoto(database.db, pathId(request), size));
    reply.type('image/jpeg').header('cache-control', CACHE_FOR_GOOD);
    return bytes;
  };
  api.get('/images/:id', ANYONE, serve('picture'));
  api.get('/images/:id/thumbnail', ANYONE, serve('thumbnail'));
}
