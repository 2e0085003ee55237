import type {
  ApiErrorCode,
  PullResponse,
  PushRequest,
  PushResponse,
  SessionRequest,
  SessionResponse,
} from '@/domain/syncProtocol';

/**
 * The sync server. A call rejects with `ApiError` when the server itself answered with an error.
 * After any other rejection, it is unknown whether the server processed the request.
 */
export interface SyncApi {
  createSession(request: SessionRequest, signal?: AbortSignal): Promise<SessionResponse>;
  refreshSession(refreshToken: string, signal?: AbortSignal): Promise<SessionResponse>;
  deleteSession(accessToken: string, signal?: AbortSignal): Promise<void>;
  deleteAccount(accessToken: string, signal?: AbortSignal): Promise<void>;
  pushRows(accessToken: string, request: PushRequest, signal?: AbortSignal): Promise<PushResponse>;
  pullRows(accessToken: string, since: string | null, signal?: AbortSignal): Promise<PullResponse>;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number;
  /** An `ApiErrorCode`, or a code that a newer server has added. */
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function hasErrorStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether the server refused the credential, so that sending it again cannot succeed. */
export function isRefusal(error: unknown): boolean {
  return hasErrorStatus(error, 400, 401, 403);
}
