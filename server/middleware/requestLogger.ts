import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs one line a request from an allowlist of values, without headers, query or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: () => randomUUID(),
    wrapSerializers: false,
    serializers: {
      req: ({ id, method, path }: Request) => ({ id, method, path }),
      res: ({ statusCode, locals }: Response) => ({
        statusCode,
        errorCode: locals.errorCode,
        accountId: locals.session?.accountId,
      }),
      // pino-http synthesizes an error for each 5xx. The error handler logs the real one.
      err: () => undefined,
    },
  });
}
