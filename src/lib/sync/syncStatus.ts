/** `failed` means that a retry is scheduled. `needsSignIn` means that no request can succeed. */
export type SyncStatus = 'idle' | 'syncing' | 'failed' | 'needsSignIn';

export interface SyncStatusState {
  status: SyncStatus;
  /** The cause of `failed`, for diagnostics. Null in every other status. */
  error: unknown;
}
