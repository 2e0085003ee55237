export class TimeoutError extends Error {
  override readonly name = 'TimeoutError';
}

/**
 * Runs `operation` until it settles, `timeoutMs` elapse or `parentSignal` aborts. In the last two
 * cases it aborts the operation's signal and rejects at once, so a late result is discarded.
 */
export function runWithTimeout<Result>(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<Result>,
  parentSignal?: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(
      () => abortOperation(new TimeoutError(`No result after ${timeoutMs} ms`)),
      timeoutMs,
    );

    function releaseResources(): void {
      clearTimeout(timer);
      parentSignal?.removeEventListener('abort', handleParentAbort);
    }

    function abortOperation(error: Error): void {
      releaseResources();
      reject(error);
      controller.abort();
    }

    function handleParentAbort(): void {
      abortOperation(new Error('The operation was aborted by parentSignal'));
    }

    if (parentSignal?.aborted) return handleParentAbort();
    parentSignal?.addEventListener('abort', handleParentAbort);
    operation(controller.signal).finally(releaseResources).then(resolve, reject);
  });
}
