/** The request and response bodies of the sync API, shared by the app and the server. */
import type { RecordFields, RecordKind, RecordVersion } from './records';

export const MAX_PUSH_ROW_COUNT = 1000;
export const MAX_PUSH_BYTE_COUNT = 5 * 1024 * 1024;
export const DELETION_RETENTION_DAYS = 30;

/**
 * A record on the wire. `fields` is null in a tombstone, which the server keeps after a purge.
 * Responses give `updatedAt` and `deletedAt` in `toISOString` format, so they compare as strings.
 */
export type SyncRow = {
  [Kind in RecordKind]: RecordVersion & { kind: Kind; fields: RecordFields<Kind> | null };
}[RecordKind];

export interface ApiErrorDetail {
  code: ApiErrorCode;
  message: string;
}

export type ApiErrorCode =
  | 'invalid_request'
  | 'invalid_row'
  | 'invalid_credential'
  | 'invalid_token'
  | 'account_deleted'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';

export type IdentityProvider = 'apple' | 'google';

export interface SessionRequest {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
  authorizationCode?: string;
}

export interface SessionResponse {
  accessToken: string;
  refreshToken: string;
  account: { id: string; contactEmail: string | null };
}

export interface PushRequest {
  rows: SyncRow[];
  /** The device's pull cursor. Absent before its first pull, which matches an empty account. */
  since?: string;
}

export type PushResult = { kind: RecordKind; id: string } & (
  | { status: 'applied' }
  | { status: 'stale'; row: SyncRow }
  | { status: 'rejected'; error: ApiErrorDetail }
);

export interface PushResponse {
  results: PushResult[];
  /** Present only when `since` was the account's latest cursor. */
  cursor?: string;
}

export interface PullResponse {
  rows: SyncRow[];
  cursor: string;
  hasMore: boolean;
  /** The account's row count, for restore progress. Present only in a pull without `since`. */
  totalRowCount?: number;
}
