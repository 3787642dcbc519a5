import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Starts a loopback proxy to the server of `targetUrl`, to cause an outage without stopping it. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isStalled = false;
  let dropPattern: string | undefined;

  const server = createServer((client) => {
    const upstream = connect(Number(target.port) || defaultPort, target.hostname);
    const destroyPair = () => [client, upstream].forEach((socket) => socket.destroy());
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.on('error', destroyPair).on('close', destroyPair);
      socket.on('close', () => sockets.delete(socket));
    }
    client.on('data', (chunk) => {
      if (dropPattern && chunk.includes(dropPattern)) destroyPair();
      else if (!isStalled) upstream.write(chunk);
    });
    upstream.pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Drops each connection on which the client sends `pattern`, until `resume` is called. */
    dropConnectionsOn: (pattern: string) => {
      dropPattern = pattern;
    },
    /** Forwards nothing more, as a network that loses packets does, until `resume` is called. */
    stall: () => {
      isStalled = true;
    },
    /** Drops every connection and refuses new ones. */
    stop: async () => {
      sockets.forEach((socket) => socket.destroy());
      if (server.listening) await once(server.close(), 'close');
    },
    resume: async () => {
      dropPattern = undefined;
      isStalled = false;
      if (!server.listening) await once(server.listen(port, '127.0.0.1'), 'listening');
    },
  };
}
