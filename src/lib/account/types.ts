/** The public API of accounts and sync. Its live queries are in `lib/db/syncQueries.ts`. */
import type { StoreApi } from 'zustand/vanilla';
import type { SessionRequest } from '@/domain/syncProtocol';
import type { Database } from '@/lib/db/database';
import type { SyncApi } from '@/lib/sync/syncApi';
import type { SyncStatusState } from '@/lib/sync/syncStatus';
import type { TokenStore } from './tokenCache';

export interface AccountServiceDependencies {
  database: Database;
  api: SyncApi;
  tokenStore: TokenStore;
  /** Runs the platform's sign-in. Resolves to null if the user cancels. */
  requestCredential: () => Promise<SessionRequest | null>;
}

/** `unreachable` covers no connection, a server error and a failure of the platform's sign-in. */
export interface SignInFailure {
  status: 'cancelled' | 'timeout' | 'unreachable' | 'refused';
}

/** Another account is signed in. Nothing changes until `confirmSwitch` is called. */
export interface AccountSwitch {
  status: 'differentAccount';
  /** The address of the account that has just been chosen. */
  contactEmail: string | null;
  /** The current account's unsynced rows. They stay hidden on the device until it returns. */
  unsyncedCount: number;
  confirmSwitch(): Promise<void>;
  abandonSwitch(): void;
}

export type SignInOutcome = { status: 'signedIn' } | SignInFailure | AccountSwitch;

export type SignOutOutcome =
  | { status: 'signedOut' }
  | { status: 'needsConfirmation'; unsyncedCount: number; confirmSignOut(): Promise<void> };

/**
 * Only `deleted` changes the device. After `unreachable` the server may have deleted the account
 * all the same. The next sync or attempt finds that out, and then erases the device's records.
 */
export interface DeleteAccountOutcome {
  status: 'deleted' | 'offline' | 'unreachable' | 'needsSignIn';
}

/** Network failures are outcomes. A method rejects only if the local database fails. */
export interface AccountService {
  syncStatusStore: StoreApi<SyncStatusState>;
  /** Reconciles the tokens with the database and starts syncing. Rendering need not wait for it. */
  start(): Promise<void>;
  stop(): void;
  /** Reports connectivity, which is assumed until the first call. */
  setOnline(isOnline: boolean): void;
  handleForeground(): void;
  /** Resolves when the sync has ended. Its result is in `syncStatusStore`. */
  syncNow(): Promise<void>;
  /** Serves "Sign in", a guest's "Create account" and "Sign in again". */
  signIn(): Promise<SignInOutcome>;
  /** Tries to sync for up to 5 seconds, then signs out unless rows are still unsynced. */
  signOut(): Promise<SignOutOutcome>;
  deleteAccount(): Promise<DeleteAccountOutcome>;
  /** Does nothing unless the device's account is a guest. */
  eraseGuestRecords(): Promise<void>;
}
