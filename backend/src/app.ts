import { registerAccountRoutes } from './accounts/routes';
import { registerAuthentication } from './auth/authentication';
import type { CoreDependencies } from './coreDependencies';
import { createHttpServer, type HttpOptions, type HttpServer } from './http/server';

export type AppDependencies = CoreDependencies & HttpOptions;

/** Builds the API without listening. The entry point supplies every outside dependency. */
export function buildApp(dependencies: AppDependencies): HttpServer {
  const server = createHttpServer(dependencies);
  registerAuthentication(server, dependencies);
  registerAccountRoutes(server);
  return server;
}
