import type { Readable } from 'node:stream';

import {
  AbortMultipartUploadCommand,
  CompleteMultipartUploadCommand,
  CreateMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  ListMultipartUploadsCommand,
  NoSuchKey,
  S3Client,
  UploadPartCommand,
  type CompletedPart,
} from '@aws-sdk/client-s3';

import type { MediaStore } from './mediaStore';

const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 60_000;
/** The smallest size that S3 accepts for any part but the last. */
const PART_BYTES = 5 * 1024 * 1024;

interface S3Options {
  endpoint: string;
  region: string;
  bucket: string;
  forcePathStyle: boolean;
  credentials: { accessKeyId: string; secretAccessKey: string };
}

/**
 * Yields every part in the same buffer, valid until the next part is requested. The SDK's Upload
 * class allocates a buffer for each part, which raises the peak memory of an upload over 50 MB.
 */
async function* readParts(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const part = Buffer.alloc(PART_BYTES);
  let partLength = 0;
  for await (const chunk of chunks) {
    let chunkOffset = 0;
    while (chunkOffset < chunk.length) {
      const copiedBytes = chunk.copy(part, partLength, chunkOffset);
      chunkOffset += copiedBytes;
      partLength += copiedBytes;
      if (partLength === PART_BYTES) {
        yield part;
        partLength = 0;
      }
    }
  }
  if (partLength > 0) yield part.subarray(0, partLength);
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
      const target = { Bucket: bucket, Key: key };
      const { UploadId } = await client.send(new CreateMultipartUploadCommand(target));
      const parts: CompletedPart[] = [];
      for await (const part of readParts(chunks)) {
        const PartNumber = parts.length + 1;
        const { ETag } = await client.send(
          new UploadPartCommand({ ...target, UploadId, PartNumber, Body: part }),
        );
        parts.push({ PartNumber, ETag });
      }
      await client.send(
        new CompleteMultipartUploadCommand({
          ...target,
          UploadId,
          MultipartUpload: { Parts: parts },
        }),
      );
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
