import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { expect, it, onTestFinished } from 'vitest';

import { describeError } from './importCommand';
import { readSource } from './readSource';
import { collectEntries, readFixture, runWithFiles } from '../testing/fixtures';

const TEXT = '# CC-CEDICT\n書 书 [shu1] /book/\n';

async function serveContent(statusCode: number, content: Uint8Array): Promise<string> {
  const server = createServer((_, response) => response.writeHead(statusCode).end(content));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/cedict`;
}

it.each([
  ['plain text', TEXT],
  ['gzip', gzipSync(TEXT)],
  ['a byte order mark and CRLF', `\ufeff${TEXT.replaceAll('\n', '\r\n')}`],
  ['no final line break', TEXT.trim()],
])('reads a file with %s', async (_, content) => {
  const entries = await readFixture('cc-cedict', content);
  expect(entries.map(({ headword }) => headword)).toEqual(['書', '书']);
});

it('reads a URL', async () => {
  const url = await serveContent(200, gzipSync(TEXT));
  expect(await collectEntries(readSource('cc-cedict', url))).toHaveLength(2);
});

it("reads a directory's matching files", async () => {
  const files = { 'a-cedict.u8': TEXT, 'b-cedict.txt.gz': gzipSync(TEXT), 'README.md': 'Notes' };
  const entries = await runWithFiles(files, (directory) =>
    collectEntries(readSource('cc-cedict', directory)),
  );
  expect(entries).toHaveLength(4);
});

it('names the status of a failed download', async () => {
  const url = await serveContent(404, new Uint8Array());
  const message = await collectEntries(readSource('cc-cedict', url)).catch(describeError);
  expect(message).toBe(`Cannot read ${url} as cc-cedict: The server answered 404`);
});

it.each([
  ['a truncated gzip file', gzipSync(TEXT).subarray(0, 25), 'unexpected end of file'],
  ['a zip archive', Buffer.from(`PK\x05\x06${'\0'.repeat(18)}`), 'is a .zip file'],
  ['UTF-16', Buffer.from(`\ufeff${TEXT}`, 'utf16le'), 'utf-8'],
  ['another format', `${TEXT}<entry>`, 'Line 3 is not'],
])('names the cause for %s', async (_, content, expectedCause) => {
  expect(await readFixture('cc-cedict', content).catch(describeError)).toContain(expectedCause);
});

it('asks for the location of a source that no package ships', async () => {
  await expect(collectEntries(readSource('jmdict'))).rejects.toThrow('jmdict needs a file');
});
