import { createHash, scrypt } from 'node:crypto';
import { promisify } from 'node:util';

const CODE_HASH_BYTES = 32;

const deriveKey = promisify<string, string, number, Buffer>(scrypt);

export function calculateSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Uses scrypt: a fast hash of one of a million codes could be reversed within the code's lifetime. */
export async function hashSignInCode(code: string, salt: string): Promise<string> {
  const key = await deriveKey(code, salt, CODE_HASH_BYTES);
  return key.toString('hex');
}
