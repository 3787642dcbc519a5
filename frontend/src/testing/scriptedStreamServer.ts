import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { createApiClient } from '@/api/apiClient';

export const DONE_DATA = {
  usage: { used: 1, limit: 20, resetAt: '2027-01-12T00:00:00.000Z' },
  isTruncated: false,
};

export function formatEvent(event: string, data: unknown): string {
  return `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;
}

/** Starts an HTTP server whose responses the test writes byte by byte, as the backend cannot be made to. */
export async function startScriptedStreamServer() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;

  /** Call it before the request can arrive. */
  async function receiveRequest(): Promise<{ body: unknown; response: ServerResponse }> {
    const [request, response] = await once(server, 'request');
    return { body: await json(request), response };
  }

  function stopServer(): void {
    server.close();
    server.closeAllConnections();
  }

  return {
    client: createApiClient({ apiUrl: `http://127.0.0.1:${port}`, fetch }),
    receiveRequest,
    stopServer,
  };
}

export type ScriptedStreamServer = Awaited<ReturnType<typeof startScriptedStreamServer>>;
