import { HttpError } from '../http/errors';

/** Aborts `controller` after `timeoutMs`, unless the returned timer is cleared first. */
export function setDeadline(
  controller: AbortController,
  timeoutMs: number,
  awaitedOutput: string,
): NodeJS.Timeout {
  return setTimeout(() => {
    const message = `The model server sent no ${awaitedOutput} within ${timeoutMs} ms`;
    controller.abort(new HttpError('modelFailed', message));
  }, timeoutMs).unref();
}
