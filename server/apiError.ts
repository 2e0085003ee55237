import type * as z from 'zod';
import type { ApiErrorCode } from '../src/domain/syncProtocol';

const HTTP_STATUS_BY_CODE: Record<ApiErrorCode, number> = {
  invalid_request: 400,
  invalid_row: 400,
  invalid_credential: 401,
  invalid_token: 401,
  account_deleted: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

/** An error whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly httpStatus: number;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.httpStatus = HTTP_STATUS_BY_CODE[code];
  }
}

export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Returns `input` parsed by `schema`, or throws `invalid_request`. */
export function parseRequestInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError('invalid_request', formatValidationError(result.error));
  return result.data;
}
