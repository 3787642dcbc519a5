import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Session } from '@phrasefinch/contract/auth';
import type { InjectOptions, RouteOptions } from 'fastify';

import { startTcpProxy } from './tcpProxy';
import { createTestDatabase } from './testDatabase';
import { createFakeReceiptVerifier } from '../../../dev/fakeReceipts';
import { startMailServer } from '../../../dev/server/mailServer';
import { createApp, registerApi } from '../app';
import { parseConfig } from '../config';

export const TEST_START_TIME = '2027-01-11T09:00:00Z';

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Builds the whole API as production does, with PostgreSQL and SMTP each behind a TCP proxy. */
export async function createTestApp(environment: Record<string, string> = {}) {
  const testDatabase = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-media-'));
  const mailServer = await startMailServer({
    onEmail: async ({ to }) => {
      if (to.startsWith('bounce')) throw new Error(`The mailbox of <${to}> is full`);
    },
  });
  const databaseProxy = await startTcpProxy(testDatabase.url, 5432);
  const smtpProxy = await startTcpProxy(mailServer.url, mailServer.port);

  const config = parseConfig({
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    MAIL_FROM: 'sign-in@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    HOURLY_CODES_PER_IP: '1000',
    ...environment,
  });
  let now = new Date(TEST_START_TIME);
  const logLines: string[] = [];
  const app = createApp(config, {
    getNow: () => now,
    receiptVerifier: createFakeReceiptVerifier(),
    logStream: { write: (line) => logLines.push(line) },
  });
  const { server } = app;
  const routes: RouteOptions[] = [];
  server.addHook('onRoute', (route) => void routes.push(route));
  registerApi(app);

  const startSignIn = (email: string, options: InjectOptions = {}) =>
    server.inject({ method: 'POST', url: '/auth/start', payload: { email }, ...options });

  const verifyCode = (email: string, code: string, timeZone?: string) =>
    server.inject({ method: 'POST', url: '/auth/verify', payload: { email, code, timeZone } });

  async function requestCode(email: string): Promise<string> {
    const { statusCode } = await startSignIn(email);
    const code = mailServer.findLatestEmail(email)?.code;
    if (statusCode !== 204 || !code) throw new Error(`POST /auth/start answered ${statusCode}`);
    return code;
  }

  return {
    server,
    database: app.dependencies.database,
    routes,
    logLines,
    mailServer,
    mediaDirectory,
    databaseProxy,
    smtpProxy,
    startSignIn,
    verifyCode,
    requestCode,
    signIn: async (email = createUniqueEmail(), timeZone?: string) => {
      const response = await verifyCode(email, await requestCode(email), timeZone);
      const session = response.json<Session>();
      return { ...session, headers: { authorization: `Bearer ${session.token}` } };
    },
    setNow: (isoTime: string) => {
      now = new Date(isoTime);
    },
    close: async () => {
      await server.close();
      await Promise.all([databaseProxy.stop(), smtpProxy.stop()]);
      await Promise.all([mailServer.close(), testDatabase.drop()]);
      await rm(mediaDirectory, { recursive: true });
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
