import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { spawnExpoCli } from '../../dev/runner/expoCli';

async function exportApp(outputDirectory: string): Promise<void> {
  const expo = spawnExpoCli(['export', '--platform', 'web', '--output-dir', outputDirectory]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}`);
}

/**
 * Exports the dev app and serves it at E2E_APP_URL, unless that variable already names a running
 * app. Returns the teardown.
 */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_APP_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-app-'));
  await exportApp(outputDirectory);
  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  process.env.E2E_APP_URL = await server.listen({ host: '127.0.0.1', port: 0 });

  return async () => {
    await server.close();
    await rm(outputDirectory, { recursive: true });
  };
}
