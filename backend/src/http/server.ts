import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { HttpError, sendError } from './errors';

export interface HttpOptions {
  logLevel: string;
}

export function createHttpServer({ logLevel }: HttpOptions) {
  const server = Fastify({ logger: { level: logLevel } }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new HttpError('notFound', `No ${request.method} route matches the URL`);
  });
  return server;
}

export type HttpServer = ReturnType<typeof createHttpServer>;
