import { pino, type DestinationStream, type Logger } from 'pino';

/**
 * Copies an allowlist of properties. pino's default serializer copies all of them, and PostgreSQL
 * and JWT errors carry row values and token claims in theirs.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Creates a JSON logger. Pass errors under the `error` key. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
