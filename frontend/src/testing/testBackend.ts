import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import type { Session } from '@phrasefinch/contract/auth';
import { fetch as undiciFetch } from 'undici';

import { createApiClient, type Fetch } from '@/api/apiClient';
import { startSignIn, verifySignIn } from '@/api/auth';

const DEV_DIRECTORY = path.join(__dirname, '../../../dev');

// jest-expo replaces the global fetch with a stub. undici's stream type differs from the DOM's in name only.
const fetch = undiciFetch as unknown as Fetch;

/** Starts the real backend, with SMTP and the stub model server, in a child process. */
export async function startTestBackend() {
  const child = spawn(process.execPath, ['--import', 'tsx', 'app/serveTestBackend.ts'], {
    cwd: DEV_DIRECTORY,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  const { apiUrl, controlUrl } = JSON.parse(line) as { apiUrl: string; controlUrl: string };

  async function readSignInCode(email: string): Promise<string> {
    const response = await undiciFetch(`${controlUrl}/mail/latest?to=${encodeURIComponent(email)}`);
    return ((await response.json()) as { code: string }).code;
  }

  async function createSession(): Promise<Session> {
    const client = createApiClient({ apiUrl, fetch });
    const email = `${randomUUID()}@example.com`;
    await startSignIn(client, { email });
    return verifySignIn(client, { email, code: await readSignInCode(email) });
  }

  async function stopBackend(): Promise<void> {
    child.stdin.end();
    await once(child, 'exit');
  }

  return { services: { apiUrl, fetch }, controlUrl, readSignInCode, createSession, stopBackend };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
