import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';

import type { ByteRange } from './mediaStore';
import type { MediaFileRow } from './schema';
import { readMediaFile, type MediaStoreDependencies } from './service';
import { HttpError } from '../http/errors';

const UNSATISFIABLE_RANGE = -1;
const SUFFIX_RANGE = /^bytes=-(\d+)$/;

/** These keep a browser from running a stored file as a page or a script, whatever it holds. */
const PASSIVE_CONTENT_HEADERS = {
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
};

/** A key's bytes never change, so the key is a strong validator. */
function createEntityTag(file: MediaFileRow): string {
  return `"${file.key}"`;
}

/** Returns undefined for the whole file: RFC 9110 lets a server ignore any Range header. */
function selectRange(
  { method, headers }: FastifyRequest,
  file: MediaFileRow,
): ByteRange | 'unsatisfiable' | undefined {
  const ifRange = headers['if-range'];
  if (method !== 'GET' || !headers.range?.startsWith('bytes=')) return undefined;
  if (ifRange !== undefined && ifRange !== createEntityTag(file)) return undefined;

  // A suffix longer than the file means the whole file, but range-parser rejects it.
  if (Number(SUFFIX_RANGE.exec(headers.range)?.[1]) > file.sizeBytes) return undefined;

  const ranges = parseRange(file.sizeBytes, headers.range, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) return 'unsatisfiable';
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendMediaFile(
  dependencies: MediaStoreDependencies,
  file: MediaFileRow,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { request } = reply;
  const range = selectRange(request, file);
  if (range === 'unsatisfiable') {
    reply.header('content-range', `bytes */${file.sizeBytes}`);
    throw new HttpError('rangeNotSatisfiable', `Range is outside the ${file.sizeBytes} bytes`);
  }

  // Opened before any header is set, so that a failure is answered as plain JSON.
  const body =
    request.method === 'HEAD' ? undefined : await readMediaFile(dependencies, file, range);
  if (range) {
    reply
      .status(206)
      .header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  }
  return reply
    .headers({
      ...PASSIVE_CONTENT_HEADERS,
      'accept-ranges': 'bytes',
      // A copy in the phone's HTTP cache would survive "Delete cached media".
      'cache-control': 'no-store',
      'content-length': range ? range.end - range.start + 1 : file.sizeBytes,
      'content-type': file.contentType,
      etag: createEntityTag(file),
    })
    .send(body);
}
