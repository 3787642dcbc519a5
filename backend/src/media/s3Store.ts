import { Readable } from 'node:stream';

import {
  AbortMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  NoSuchKey,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { MediaStore } from './mediaStore';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 60_000;

export interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  forcePathStyle: boolean;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

export function createS3Store({ bucket, ...clientOptions }: S3Options): MediaStore {
  const client = new S3Client({
    ...clientOptions,
    // With explicit credentials, region and defaultsMode, the SDK never asks for instance metadata.
    defaultsMode: 'standard',
    // Several S3-compatible servers reject the SDK's optional checksum headers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
      // A download holds its socket while the phone reads. The default of 50 would block the rest.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async write(key, chunks) {
      const body = Readable.from(chunks, { objectMode: false });
      const params = { Bucket: bucket, Key: key, Body: body };
      // queueSize 1 keeps one 5 MiB part in memory for each upload.
      await new Upload({ client, params, queueSize: 1 }).done();
    },

    async read(key, range) {
      const rangeHeader = range && `bytes=${range.start}-${range.end}`;
      try {
        const response = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key, Range: rangeHeader }),
        );
        return response.Body as Readable;
      } catch (error) {
        if (error instanceof NoSuchKey) return undefined;
        throw error;
      }
    },

    async delete(key) {
      // The parts of an unfinished multipart upload take up space, and DeleteObject leaves them.
      const { Uploads: uploads = [] } = await client.send(
        new ListMultipartUploadsCommand({ Bucket: bucket, Prefix: key }),
      );
      for (const { UploadId } of uploads) {
        await client.send(new AbortMultipartUploadCommand({ Bucket: bucket, Key: key, UploadId }));
      }
      await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
    },
  };
}
