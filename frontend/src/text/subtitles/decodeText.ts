import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { detect } from 'chardet';

/**
 * Decodes a text file in any encoding of the WHATWG Encoding Standard. Hermes's own TextDecoder
 * reads UTF-8 only. The library loads each East Asian table when a file first needs it.
 */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, normalizeEncoding(detect(bytes) ?? '') ?? 'utf-8');
}
