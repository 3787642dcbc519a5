import { fileTypeFromBuffer } from 'file-type';

/** The sample size that file-type recommends. */
export const CONTENT_SAMPLE_BYTES = 4_100;

const GENERIC_CONTENT_TYPE = 'application/octet-stream';
// file-type reports binary formats only, so `image/` never includes SVG, which can hold scripts.
const PASSIVE_CONTENT_TYPE = /^(?:audio|video|image)\//;

/**
 * Detects the type from the file's first bytes; the type that the client declares is never used.
 * An unrecognized file is still stored, since phones play formats that have no signature.
 */
export async function detectContentType(sample: Uint8Array): Promise<string> {
  // file-type throws on some truncated archives, which are not media either.
  const fileType = await fileTypeFromBuffer(sample).catch(() => undefined);
  return fileType && PASSIVE_CONTENT_TYPE.test(fileType.mime)
    ? fileType.mime
    : GENERIC_CONTENT_TYPE;
}
