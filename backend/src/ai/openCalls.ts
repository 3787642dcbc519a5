import type { ServerResponse } from 'node:http';

import type { FastifyReply } from 'fastify';

import { HttpError } from '../http/errors';
import type { HttpServer } from '../http/server';

const SHUTDOWN_GRACE_MS = 5_000;
/** The time that an aborted call has to deliver its error before its connection is destroyed. */
const ERROR_DELIVERY_MS = 1_000;

export class ClientDisconnectError extends HttpError {
  constructor() {
    super('invalidRequest', 'The client disconnected before the response ended');
  }
}

interface OpenCall {
  controller: AbortController;
  response: ServerResponse;
  closed: Promise<void>;
}

async function closeCalls(calls: Set<OpenCall>): Promise<void> {
  const abortTimer = setTimeout(() => {
    const reason = new HttpError('serviceUnavailable', 'The server is shutting down');
    for (const { controller } of calls) controller.abort(reason);
  }, SHUTDOWN_GRACE_MS);
  const destroyTimer = setTimeout(() => {
    for (const { response } of calls) response.destroy();
  }, SHUTDOWN_GRACE_MS + ERROR_DELIVERY_MS);

  // Iterating the live set includes calls that were still being authenticated when closing began.
  for (const { closed } of calls) await closed;
  clearTimeout(abortTimer);
  clearTimeout(destroyTimer);
}

/**
 * Returns a function that gives a reply its abort signal. The signal aborts when the client
 * disconnects, and when the server has been closing for SHUTDOWN_GRACE_MS.
 */
export function trackOpenCalls(server: HttpServer): (reply: FastifyReply) => AbortSignal {
  const calls = new Set<OpenCall>();
  server.addHook('preClose', () => closeCalls(calls));

  // Fastify's request.signal follows the request's "close", which Node emits once the body is read.
  return ({ raw: response }) => {
    if (response.destroyed) throw new ClientDisconnectError();
    const controller = new AbortController();
    const closed = new Promise<void>((resolve) => {
      response.once('close', () => {
        calls.delete(call);
        controller.abort(new ClientDisconnectError());
        resolve();
      });
    });
    const call = { controller, response, closed };
    calls.add(call);
    return controller.signal;
  };
}
