import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

/**
 * chardet's score for valid UTF-8 with up to three non-ASCII characters. Its letter statistics can
 * rank ISO-8859-1 higher, which would read a file's only "café" as "cafÃ©".
 */
const VALID_UTF8_CONFIDENCE = 80;
const BLOCK_BYTES = 16 * 1024;
const MAX_ASCII_BYTE = 0x7f;

/**
 * chardet reads its input once for each encoding, so it gets two blocks of the file. They begin
 * with the block of the first non-ASCII byte, since ASCII reads the same in most encodings.
 */
function selectSample(bytes: Uint8Array): Uint8Array {
  const firstIndex = Math.max(
    bytes.findIndex((byte) => byte > MAX_ASCII_BYTE),
    0,
  );
  const start = firstIndex - (firstIndex % BLOCK_BYTES);
  return bytes.subarray(start, start + 2 * BLOCK_BYTES);
}

/**
 * Decodes a text file in its detected encoding. Hermes's own TextDecoder reads UTF-8 only.
 * The library loads its East Asian tables when a file first needs them.
 */
export function decodeText(bytes: Uint8Array): string {
  const matches = analyse(selectSample(bytes));
  const match =
    matches.find(
      ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
    ) ?? matches[0];
  return legacyHookDecode(bytes, normalizeEncoding(match?.name ?? '') ?? 'utf-8');
}
