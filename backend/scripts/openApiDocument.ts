import { tmpdir } from 'node:os';

import swagger, { type SwaggerTransform } from '@fastify/swagger';
import { aiStreamEventSchema } from '@phrasefinch/contract/ai';
import { errorResponseSchema } from '@phrasefinch/contract/errors';
import { MEDIA_FIELD_NAME } from '@phrasefinch/contract/media';
import type { FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { createApp, registerApi } from '../src/app';
import { parseConfig } from '../src/config';

export const OPENAPI_FILE_URL = new URL('../../docs/openapi.json', import.meta.url);

/** Satisfies validation only: reading the route table connects to nothing. */
const PLACEHOLDER_ENVIRONMENT = {
  LOG_LEVEL: 'silent',
  DATABASE_URL: 'postgres://localhost/unused',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'unused@example.com',
  // The store creates a missing directory, and this one exists.
  MEDIA_DIRECTORY: tmpdir(),
};

const ERROR_RESPONSE = errorResponseSchema.meta({ id: 'Error', description: 'A failure' });
const FILE_CONTENT = { '*/*': { schema: z.file() } };

/** Bodies that are streamed, so that their routes have no schema for them. */
const STREAM_SCHEMAS: Record<string, FastifySchema> = {
  'POST /media': {
    consumes: ['multipart/form-data'],
    body: z.object({ [MEDIA_FIELD_NAME]: z.file() }),
  },
  'GET /media/:key': {
    response: {
      200: { description: 'The file', content: FILE_CONTENT },
      206: { description: 'The requested range', content: FILE_CONTENT },
    },
  },
  'POST /ai/stream': {
    response: {
      200: {
        description: 'Server-sent events. The schema describes one event.',
        content: { 'text/event-stream': { schema: aiStreamEventSchema } },
      },
    },
  },
};

const transformRoute: SwaggerTransform = (document) => {
  const { route, url } = document;
  const [method] = [route.method].flat();
  const schema = { ...document.schema, ...STREAM_SCHEMAS[`${method} ${url}`] };
  return jsonSchemaTransform({
    ...document,
    schema: {
      ...schema,
      tags: url.split('/').slice(1, 2),
      security: route.config?.isPublic ? [] : undefined,
      response: { ...(schema.response as object | undefined), default: ERROR_RESPONSE },
    },
  });
};

/** Describes the routes that production registers, from the contract's schemas. */
export async function createOpenApiDocument(): Promise<object> {
  const app = createApp(parseConfig(PLACEHOLDER_ENVIRONMENT), { getNow: () => new Date() });
  await app.server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Phrasefinch API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: transformRoute,
    transformObject: jsonSchemaTransformObject,
  });
  registerApi(app);
  await app.server.ready();
  const document = app.server.swagger();
  await app.server.close();
  return document;
}
