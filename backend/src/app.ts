import { registerAccountRoutes } from './accounts/routes';
import { createModelClient } from './ai/modelClient';
import { type AiDependencies, registerAiRoutes } from './ai/routes';
import { registerAuthentication } from './auth/authentication';
import { scheduleExpiredRowCleanup } from './auth/expiredRows';
import { registerAuthRoutes } from './auth/routes';
import type { AuthDependencies } from './auth/signIn';
import { type BillingDependencies, registerBillingRoutes } from './billing/routes';
import type { Config } from './config';
import { connectDatabase } from './database/connection';
import { registerDictionaryRoutes } from './dictionary/routes';
import { registerHealthRoutes } from './health/routes';
import { createHttpServer, type HttpOptions, type HttpServer } from './http/server';
import { createEmailSender } from './mail/mailer';
import { createMediaStore } from './media/createMediaStore';
import { registerMediaRoutes } from './media/routes';
import type { MediaDependencies } from './media/upload';

const QUERY_TIMEOUT_MS = 10_000;

type AppDependencies = AuthDependencies & MediaDependencies & AiDependencies & BillingDependencies;

/** What no setting describes, and so each entry point supplies. */
type EntryDependencies = Pick<AppDependencies, 'getNow' | 'receiptVerifier'> &
  Pick<HttpOptions, 'logStream'>;

interface App {
  server: HttpServer;
  dependencies: AppDependencies;
}

/** Builds the server and its clients, without routes and without connecting to anything. */
export function createApp(config: Config, { logStream, ...supplied }: EntryDependencies): App {
  const server = createHttpServer({
    logLevel: config.LOG_LEVEL,
    logStream,
    trustedProxies: config.TRUST_PROXY,
  });
  const database = connectDatabase(
    config.DATABASE_URL,
    (error) => server.log.warn({ err: error }, 'A PostgreSQL connection was lost'),
    { queryTimeoutMs: QUERY_TIMEOUT_MS },
  );
  server.addHook('onClose', () => database.$client.end());

  const dependencies: AppDependencies = {
    ...supplied,
    database,
    sendEmail: createEmailSender(config),
    hourlyCodesPerIp: config.HOURLY_CODES_PER_IP,
    mediaStore: createMediaStore(config),
    mediaQuotaBytes: config.MEDIA_QUOTA_BYTES,
    modelClient: createModelClient(config),
  };
  return { server, dependencies };
}

/** Separate from createApp, because a plugin that reads the route table must be registered first. */
export function registerApi({ server, dependencies }: App): void {
  registerAuthentication(server, dependencies);
  registerHealthRoutes(server, dependencies);
  registerAuthRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerMediaRoutes(server, dependencies);
  registerAiRoutes(server, dependencies);
  registerBillingRoutes(server, dependencies);
  registerDictionaryRoutes(server, dependencies);
  scheduleExpiredRowCleanup(server, dependencies);
}
