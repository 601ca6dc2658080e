import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import multipart from '@fastify/multipart';
import {
  getMediaUrl,
  idSchema,
  MAX_FILE_BYTES,
  mediaMetadataSchema,
  uploadResponseSchema,
} from '@primed/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies, Server } from '../dependencies';
import { ApiError } from '../errors';
import { getReadableMedia } from './mediaAccess';
import { storeMedia } from './storeMedia';

const MAX_BODY_BYTES = MAX_FILE_BYTES + 64 * 1024;

// A phone chooses `id`, so that it can refer to a file before the upload and repeat an upload safely.
const uploadQuerySchema = z.object({ id: idSchema.optional() });
const mediaParamsSchema = z.object({ id: idSchema });

export async function registerMediaRoutes(server: Server, dependencies: Dependencies): Promise<void> {
  // The parser truncates a file at `fileSize`. The extra byte lets storeMedia detect an oversized one.
  await server.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES + 1, parts: 10 },
    throwFileSizeLimit: false,
  });

  server.post(
    '/media',
    {
      schema: {
        consumes: ['multipart/form-data'],
        querystring: uploadQuerySchema,
        response: { 201: uploadResponseSchema },
      },
    },
    async (request, reply) => {
      if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
        throw new ApiError(413, 'payload_too_large', `Content-Length exceeds ${MAX_BODY_BYTES} bytes`);
      }
      const id = request.query.id ?? randomUUID();
      const content = Readable.from(readFilePart(request), { objectMode: false });
      await storeMedia(dependencies, { id, ownerId: request.userId, content });
      return reply.code(201).send({ url: getMediaUrl(id) });
    },
  );

  server.get(
    '/media/:id/metadata',
    { schema: { params: mediaParamsSchema, response: { 200: mediaMetadataSchema } } },
    ({ userId, params }) => getReadableMedia(dependencies.database, userId, getMediaUrl(params.id)),
  );

  server.get('/media/:id', { schema: { params: mediaParamsSchema } }, async ({ userId, params }, reply) => {
    const media = await getReadableMedia(dependencies.database, userId, getMediaUrl(params.id));
    const content = await dependencies.mediaStorage.readFile(media.storageKey);
    return reply.type(media.mimeType).header('content-length', media.sizeBytes).send(content);
  });
}

/** Yields the bytes of the multipart field `file`. Throws a 400 ApiError if it is missing, malformed or cut off. */
async function* readFilePart(request: FastifyRequest): AsyncGenerator<Buffer> {
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw new Error('the first file field is not named "file"');
    yield* part.file;
  } catch (error) {
    throw new ApiError(400, 'invalid_request', `Invalid multipart body: ${(error as Error).message}`);
  }
}
