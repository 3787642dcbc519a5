import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import { HttpError, sendError } from './errors';
import { LOG_SERIALIZERS } from './logSerializers';

/** Beyond Node's default of 511 waiting connections, the rest of a burst retries a second later. */
export const LISTEN_BACKLOG = 4_096;

/** Long enough to receive the largest upload on a slow connection. Fastify's default is no limit. */
const REQUEST_TIMEOUT_MS = 6 * 60 * 60_000;

export const NO_CONTENT_RESPONSE = { 204: z.undefined().describe('No content') };

export interface HttpOptions {
  logLevel: string;
  /** Defaults to standard output. */
  logStream?: { write: (line: string) => void };
  /** The addresses or ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string[];
}

/** Node closes only the connections that are idle when closing starts, and waits for the others. */
function closeConnectionsAfterLastResponse(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onResponse', async () => {
    if (isClosing) server.server.closeIdleConnections();
  });
}

export function createHttpServer({ logLevel, logStream, trustedProxies }: HttpOptions) {
  const server = Fastify({
    logger: { level: logLevel, stream: logStream, serializers: LOG_SERIALIZERS },
    trustProxy: trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Fastify's own 503 is not in the contract's error format.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new HttpError('notFound', `No ${request.method} route matches the URL`);
  });
  closeConnectionsAfterLastResponse(server);
  return server;
}

export type HttpServer = ReturnType<typeof createHttpServer>;
