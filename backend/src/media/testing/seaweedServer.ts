import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  CreateBucketCommand,
  ListMultipartUploadsCommand,
  ListObjectsV2Command,
  S3Client,
} from '@aws-sdk/client-s3';

import { mediaConfigSchema } from '../config';

const HOST = '127.0.0.1';
const BUCKET = 'media';
const STARTUP_TIMEOUT_MS = 90_000;
const STARTUP_POLL_INTERVAL_MS = 250;
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap((service) => [
  `${service}.port`,
  `${service}.port.grpc`,
]);

async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () => createServer().listen(0, HOST));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

async function createBucketWhenReady(client: S3Client): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  for (;;) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: BUCKET }));
      return;
    } catch (error) {
      if (Date.now() > deadlineMs) throw error;
      await sleep(STARTUP_POLL_INTERVAL_MS);
    }
  }
}

/** Starts SeaweedFS from PATH on loopback ports, with one empty bucket that needs a signature. */
export async function startSeaweedServer() {
  const directory = await mkdtemp(path.join(tmpdir(), 'phrasefinch-s3-'));
  const credentials = { accessKeyId: 'test', secretAccessKey: randomUUID() };
  const identity = {
    name: 'test',
    credentials: [{ accessKey: credentials.accessKeyId, secretKey: credentials.secretAccessKey }],
    actions: ['Admin', 'Read', 'Write', 'List'],
  };
  await writeFile(path.join(directory, 's3.json'), JSON.stringify({ identities: [identity] }));

  const ports = await findFreePorts(PORT_FLAGS.length);
  const weed = spawn(
    'weed',
    [
      'server',
      '-dir=.',
      `-ip=${HOST}`,
      `-ip.bind=${HOST}`,
      '-master.peers=none',
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-volume.max=32',
      '-filer.localSocket=filer.sock',
      '-s3',
      '-s3.config=s3.json',
      '-s3.localSocket=s3.sock',
      '-s3.port.iceberg=0',
      ...PORT_FLAGS.map((flag, index) => `-${flag}=${ports[index]}`),
    ],
    { cwd: directory, stdio: 'ignore' },
  );
  await once(weed, 'spawn').catch((error: unknown) => {
    throw new Error("SeaweedFS's `weed` must be on PATH", { cause: error });
  });
  const exitPromise = once(weed, 'exit');

  const endpoint = `http://${HOST}:${ports[0]}`;
  const client = new S3Client({
    endpoint,
    credentials,
    region: 'us-east-1',
    defaultsMode: 'standard',
    forcePathStyle: true,
  });

  async function stopServer(): Promise<void> {
    client.destroy();
    weed.kill('SIGKILL');
    await exitPromise;
    await rm(directory, { recursive: true });
  }

  await createBucketWhenReady(client).catch(async (error: unknown) => {
    await stopServer();
    throw error;
  });

  return {
    config: mediaConfigSchema.parse({
      MEDIA_S3_ENDPOINT: endpoint,
      MEDIA_S3_BUCKET: BUCKET,
      MEDIA_S3_ACCESS_KEY_ID: credentials.accessKeyId,
      MEDIA_S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
    }),
    /** Lists objects and unfinished multipart uploads. */
    listKeys: async () => {
      const objects = await client.send(new ListObjectsV2Command({ Bucket: BUCKET }));
      const uploads = await client.send(new ListMultipartUploadsCommand({ Bucket: BUCKET }));
      return [...(objects.Contents ?? []), ...(uploads.Uploads ?? [])].map(({ Key }) => `${Key}`);
    },
    stop: stopServer,
  };
}
