/** Resolves after `durationMs`, or as soon as `signal` is aborted. */
export function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishDelay, durationMs);
    signal.addEventListener('abort', finishDelay);

    function finishDelay() {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    }
  });
}
