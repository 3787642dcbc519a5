import type { Readable } from 'node:stream';

import multipart from '@fastify/multipart';
import {
  MEDIA_FIELD_NAME,
  mediaParamsSchema,
  mediaUploadResponseSchema,
} from '@phrasefinch/contract/media';
import type { FastifyRequest } from 'fastify';

import { deleteMediaFile, scheduleMediaCleanup } from './cleanup';
import { sendMediaFile } from './download';
import { getMediaFile } from './service';
import { storeUpload, type MediaDependencies } from './upload';
import { HttpError } from '../http/errors';
import { NO_CONTENT_RESPONSE, type HttpServer } from '../http/server';

// storeUpload limits the size itself: the parser would truncate the file and go on reading.
const MULTIPART_LIMITS = { fileSize: Infinity, files: 1, fields: 10, fieldSize: 1_024 };

async function openFilePart(request: FastifyRequest): Promise<Readable> {
  if (!request.isMultipart()) {
    throw new HttpError('unsupportedMediaType', 'Content-Type must be multipart/form-data');
  }
  const part = await request.file().catch((error: unknown) => {
    throw new HttpError('invalidRequest', 'The multipart body is malformed', { cause: error });
  });
  if (!part) {
    throw new HttpError('invalidRequest', `The body has no file part named ${MEDIA_FIELD_NAME}`);
  }
  return part.file;
}

function registerUploadRoute(server: HttpServer, dependencies: MediaDependencies): void {
  server.post(
    '/media',
    {
      schema: {
        summary: `Upload a media file as the multipart part "${MEDIA_FIELD_NAME}"`,
        response: { 201: mediaUploadResponseSchema },
      },
    },
    async (request, reply) => {
      const contentLength = request.headers['content-length'];
      try {
        const remoteKey = await storeUpload(dependencies, {
          accountId: request.account.id,
          file: await openFilePart(request),
          contentLength: contentLength === undefined ? undefined : Number(contentLength),
          isClientConnected: () => !reply.raw.destroyed,
          log: request.log,
        });
        reply.status(201);
        return { remoteKey };
      } finally {
        // Discards any unread body: many clients read the response only after sending all of it.
        request.raw.unpipe().resume();
      }
    },
  );
}

export function registerMediaRoutes(server: HttpServer, dependencies: MediaDependencies): void {
  // Its own scope, so that no other route accepts multipart bodies.
  server.register(async (scope) => {
    await scope.register(multipart, { limits: MULTIPART_LIMITS });
    registerUploadRoute(scope, dependencies);
  });

  server.route({
    // Fastify's automatic HEAD route would read the whole file from the store.
    method: ['GET', 'HEAD'],
    url: '/media/:key',
    schema: { summary: 'Download a media file, or one Range of it', params: mediaParamsSchema },
    handler: async (request, reply) => {
      const file = await getMediaFile(dependencies, request.account.id, request.params.key);
      return sendMediaFile(dependencies, file, reply);
    },
  });

  server.delete(
    '/media/:key',
    {
      schema: {
        summary: 'Delete a media file',
        params: mediaParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const file = await getMediaFile(dependencies, request.account.id, request.params.key);
      await deleteMediaFile(dependencies, file.key, request.log);
      return reply.status(204).send();
    },
  );

  scheduleMediaCleanup(server, dependencies);
}
