import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process`. Only the original's TZ makes Node reset Date and Intl.
const { env }: typeof process = runInThisContext('process');
const originalTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTestTimeZone(originalTimeZone));

/** Changes the phone's time zone until the current test ends. */
export function setTestTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}
