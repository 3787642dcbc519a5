import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createUniqueEmail } from './testing/testApp';
import { createEmptyTestDatabase, type TestDatabase } from './testing/testDatabase';
import { type MailServer, startMailServer } from '../../dev/server/mailServer';

const BACKEND_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const MAIN_PATH = path.join(BACKEND_DIRECTORY, 'dist/main.js');
const START_TIMEOUT_MS = 25_000;

const children: ChildProcess[] = [];
let testDatabase: TestDatabase;
let mailServer: MailServer;
let mediaDirectory: string;

beforeAll(async () => {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], {
    cwd: BACKEND_DIRECTORY,
    stdio: 'pipe',
  });
  testDatabase = await createEmptyTestDatabase();
  mailServer = await startMailServer();
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-media-'));
});
afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await Promise.all([mailServer.close(), testDatabase.drop()]);
  await rm(mediaDirectory, { recursive: true });
});

function spawnBackend(environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: {
      PGPASSWORD: process.env.PGPASSWORD,
      PORT: '0',
      DATABASE_URL: testDatabase.url,
      SMTP_URL: mailServer.url,
      MAIL_FROM: 'sign-in@example.com',
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    },
  });
  children.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => (output += chunk));
  }

  function readUrl(): string {
    const url = /listening at (http:[^"]+)/.exec(output)?.[1];
    if (!url) throw new Error(`The backend is not listening. Its output: ${output}`);
    return url;
  }

  return {
    child,
    exit: once(child, 'close').then(([exitCode]) => ({ exitCode, output })),
    waitForUrl: () => vi.waitFor(readUrl, START_TIMEOUT_MS),
  };
}

function postJson(url: string, body: object, headers = {}): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

describe('two production processes that start together on an empty database', () => {
  let firstUrl: string;
  let secondUrl: string;

  beforeAll(async () => {
    [firstUrl, secondUrl] = await Promise.all([
      spawnBackend().waitForUrl(),
      spawnBackend().waitForUrl(),
    ]);
  });

  async function signInAcrossProcesses() {
    const email = createUniqueEmail();
    await postJson(`${firstUrl}/auth/start`, { email });
    const code = mailServer.findLatestEmail(email)?.code;
    const response = await postJson(`${secondUrl}/auth/verify`, { email, code });
    const { token } = (await response.json()) as { token: string };
    return { authorization: `Bearer ${token}` };
  }

  it('share codes and sessions', async () => {
    const headers = await signInAcrossProcesses();
    expect((await fetch(`${firstUrl}/account`, { headers })).status).toBe(200);
  });

  it('share sign-in limits', async () => {
    const email = createUniqueEmail();
    const responses = await Promise.all(
      [firstUrl, secondUrl, firstUrl, secondUrl, firstUrl, secondUrl].map((url) =>
        postJson(`${url}/auth/start`, { email }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });

  it('accept no receipt', async () => {
    const headers = await signInAcrossProcesses();
    const response = await postJson(`${firstUrl}/billing/receipt`, { receipt: 'any' }, headers);
    expect(response.status).toBe(501);
  });
});

describe('the production process', () => {
  it('exits with 0 on SIGTERM', async () => {
    const { child, exit, waitForUrl } = spawnBackend();
    await fetch(`${await waitForUrl()}/health`);
    child.kill('SIGTERM');
    expect((await exit).exitCode).toBe(0);
  });

  it.each(['SMTP_URL', 'MEDIA_DIRECTORY'])('exits with 1 and names a missing %s', async (name) => {
    expect(await spawnBackend({ [name]: '' }).exit).toEqual({
      exitCode: 1,
      output: expect.stringContaining(name),
    });
  });

  it('exits with 1 and names DATABASE_URL when it cannot connect', async () => {
    const url = new URL(testDatabase.url);
    url.pathname += '_missing';
    expect(await spawnBackend({ DATABASE_URL: url.href }).exit).toEqual({
      exitCode: 1,
      output: expect.stringContaining('DATABASE_URL'),
    });
  });

  it('is built from backend/ and contract/ only', async () => {
    const { sources } = JSON.parse(await readFile(`${MAIN_PATH}.map`, 'utf8'));
    const otherSources = sources.filter(
      (source: string) => !/^\.\.\/(src|\.\.\/contract\/src)\/(?!.*testing\/)/.test(source),
    );
    expect(otherSources).toEqual([]);
  });
});
