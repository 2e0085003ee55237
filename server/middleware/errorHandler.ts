import type { ErrorRequestHandler } from 'express';
import * as z from 'zod';
import { ApiError } from '../apiError';

// Express and its body parser report a bad request as an error with a 4xx `status`.
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  const { data: clientError } = clientErrorSchema.safeParse(error);
  if (clientError === undefined) return new ApiError('internal_error', 'Internal server error.');
  // The parser's own message quotes the body, so it is neither sent nor logged.
  return clientError.status === 413
    ? new ApiError('payload_too_large', 'The request body is too large.')
    : new ApiError('invalid_request', 'The request body is not valid JSON.');
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  const { httpStatus, code, message } = convertToApiError(error);
  if (httpStatus >= 500) request.log.error({ error }, 'Request failed');
  if (httpStatus === 401) response.set('WWW-Authenticate', 'Bearer');
  response.locals.errorCode = code;
  response.status(httpStatus).json({ error: { code, message } });
};
