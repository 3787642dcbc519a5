import type { AddressInfo } from 'node:net';

import cors from '@fastify/cors';
import { createApp, registerApi } from '@phrasefinch/backend/app';
import { refundRateLimits } from '@phrasefinch/backend/auth/rateLimits';
import { createEmailLimits } from '@phrasefinch/backend/auth/signInLimits';
import { parseConfig } from '@phrasefinch/backend/config';
import type { HttpServer } from '@phrasefinch/backend/http/server';

import { createControlServer } from './controlServer';
import { DEMO_EMAIL } from './demoAccount';
import { deleteAllAccounts, savePaidAccount } from './devAccounts';
import { INITIAL_DEV_STATE } from './devState';
import { startMailServer } from './mailServer';
import { importDemoDictionary } from '../dictionary/importDemoDictionary';
import { createFakeReceiptVerifier } from '../fakeReceipts';
import { registerDailyLimitOutcome } from '../modelServer/dailyLimit';
import { startStubModelServer } from '../modelServer/server';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

const DEFAULT_ENVIRONMENT = {
  LOG_LEVEL: 'error',
  MAIL_FROM: 'sign-in@example.com',
  // Every sign-in in development comes from one IP address.
  HOURLY_CODES_PER_IP: '100000',
};

interface DevServerOptions {
  /** A migrated database. */
  databaseUrl: string;
  mediaDirectory: string;
  /** Ephemeral by default. */
  ports?: { api?: number; control?: number };
  /** Where the backend and the control server listen. The other stand-ins stay on loopback. */
  host?: string;
  /** Backend settings that replace the defaults, such as AI_BASE_URL. */
  environment?: Record<string, string | undefined>;
}

/** Lets the browser preview call `server`. Phones need no CORS, so production has none. */
async function listenWithCors(server: HttpServer, host: string, port = 0): Promise<string> {
  await server.register(cors, {
    origin: host === LOOPBACK_HOST ? LOOPBACK_ORIGIN : true,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-range', 'accept-ranges'],
  });
  await server.listen({ host, port });
  return `http://${LOOPBACK_HOST}:${(server.server.address() as AddressInfo).port}`;
}

/** Starts the real backend with its stand-ins, and the control server that steers them. */
export async function startDevServers({
  databaseUrl,
  mediaDirectory,
  ports = {},
  host = LOOPBACK_HOST,
  environment = {},
}: DevServerOptions) {
  const state = { ...INITIAL_DEV_STATE };
  const getNow = () => new Date(Date.now() + state.clockOffsetMs);
  const getOutcome = () => state.aiOutcome;

  const mailServer = await startMailServer({
    // The demo login always works: after its account was deleted, and however often it is used.
    onEmail: async ({ to }) => {
      if (to !== DEMO_EMAIL) return;
      await savePaidAccount(database, DEMO_EMAIL);
      await refundRateLimits(database, createEmailLimits(DEMO_EMAIL));
    },
  });

  const modelServer = environment.AI_BASE_URL
    ? undefined
    : await startStubModelServer({ port: 0, host: LOOPBACK_HOST, getOutcome });

  const config = parseConfig({
    ...DEFAULT_ENVIRONMENT,
    MEDIA_DIRECTORY: environment.MEDIA_S3_ENDPOINT ? undefined : mediaDirectory,
    ...environment,
    ...modelServer?.environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailServer.url,
  });
  const app = createApp(config, { getNow, receiptVerifier: createFakeReceiptVerifier() });
  const { database } = app.dependencies;
  registerApi(app);
  registerDailyLimitOutcome(app.server, { database, getNow, getOutcome });
  await importDemoDictionary(database);
  const controlServer = createControlServer(state, mailServer);

  return {
    apiUrl: await listenWithCors(app.server, host, ports.api),
    controlUrl: await listenWithCors(controlServer, host, ports.control),
    database,
    /** Returns to the state at start, with no account. Dictionaries are kept. */
    reset: async () => {
      Object.assign(state, INITIAL_DEV_STATE);
      mailServer.clear();
      await deleteAllAccounts(database);
    },
    close: async () => {
      await Promise.all([controlServer.close(), app.server.close()]);
      await Promise.all([mailServer.close(), modelServer?.close()]);
    },
  };
}

export type DevServers = Awaited<ReturnType<typeof startDevServers>>;
