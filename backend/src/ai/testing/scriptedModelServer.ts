import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type ModelScript = (response: ServerResponse) => unknown;

interface ModelRequest {
  headers: IncomingHttpHeaders;
  body: string;
  isClosed: boolean;
}

export function formatChunk(delta: object, finishReason: string | null = null): string {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  return `data: ${JSON.stringify({ choices })}\n\n`;
}

export function formatEnd(finishReason = 'stop'): string {
  return `${formatChunk({}, finishReason)}data: [DONE]\n\n`;
}

export function sendTokens(tokens: string[], finishReason?: string): ModelScript {
  const chunks = tokens.map((content) => formatChunk({ content }));
  return (response) => response.end(chunks.join('') + formatEnd(finishReason));
}

export function sendJson(statusCode: number, body: object): ModelScript {
  return (response) =>
    response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
}

/** Starts a model server whose every byte a test chooses, and which records its requests. */
export async function startScriptedModelServer() {
  const requests: ModelRequest[] = [];
  let script = sendTokens(['Hello']);

  const server = createServer((request, response) => {
    const record = { headers: request.headers, body: '', isClosed: false };
    requests.push(record);
    response.on('close', () => (record.isClosed = true));
    request.setEncoding('utf8').on('data', (text: string) => (record.body += text));
    request.on('end', () => script(response.setHeader('content-type', 'text/event-stream')));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    /** Also forgets the recorded requests. */
    setScript: (nextScript: ModelScript) => {
      script = nextScript;
      requests.length = 0;
    },
    close: async () => {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}

export type ScriptedModelServer = Awaited<ReturnType<typeof startScriptedModelServer>>;
