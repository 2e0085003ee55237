/** Connects the sync cycle and the purge to their triggers, for the account that is on the device. */
import { createStore, type StoreApi } from 'zustand/vanilla';
import { RECORD_KINDS, type Account } from '@/domain/records';
import type { Database, TableName } from '@/lib/db/database';
import { purgeExpiredDeletions } from '@/lib/db/purge';
import { SignInRequiredError, type Authorizer } from './authorization';
import { RequestLimits } from './requestLimits';
import { createSyncScheduler, type SyncScheduler } from './scheduler';
import { hasErrorCode, type SyncApi } from './syncApi';
import { runSyncCycle } from './syncCycle';
import type { SyncStatusState } from './syncStatus';

interface SyncEngineDependencies {
  database: Database;
  api: SyncApi;
  authorizeRequest: Authorizer;
  hasTokens: (accountId: string) => Promise<boolean>;
  /** Called when the server answers a sync with `account_deleted`. */
  onAccountDeleted: (accountId: string) => Promise<void>;
}

export interface SyncEngine {
  statusStore: StoreApi<SyncStatusState>;
  /** Starts syncing `account`. For a guest, only the purge runs. */
  start(account: Account): Promise<void>;
  stop(): void;
  setOnline(isOnline: boolean): void;
  isOnline(): boolean;
  handleForeground(): void;
  syncNow(): Promise<void>;
}

/** Every commit of sync, sign-in and sign-out includes `syncCursor`. The user's edits do not. */
function isLocalChange(tables: readonly TableName[]): boolean {
  return !tables.includes('syncCursor') && RECORD_KINDS.some((kind) => tables.includes(kind));
}

export function createSyncEngine(dependencies: SyncEngineDependencies): SyncEngine {
  const { database, api, authorizeRequest, hasTokens, onAccountDeleted } = dependencies;
  const statusStore = createStore<SyncStatusState>(() => ({ status: 'idle', error: null }));
  const limits = new RequestLimits();
  let isOnline = true;
  let lastPurgeDay: string | undefined;
  let scheduler: SyncScheduler | undefined;
  let unsubscribeFromCommits: (() => void) | undefined;

  async function purgeOncePerDay(): Promise<void> {
    const now = database.getCurrentTime();
    if (lastPurgeDay === now.toDateString()) return;
    // No screen shows the purged rows, so no live query has to rerun.
    await database.write([], (sql) => purgeExpiredDeletions(sql, now));
    lastPurgeDay = now.toDateString();
  }

  async function syncAccount(accountId: string, signal: AbortSignal): Promise<void> {
    try {
      await runSyncCycle({ accountId, database, api, authorizeRequest, limits, signal });
    } catch (error) {
      if (!hasErrorCode(error, 'account_deleted')) throw error;
      await onAccountDeleted(accountId);
      throw new SignInRequiredError(`Account ${accountId} was deleted`);
    }
    // Only a device that has just synced knows that no other device has undone a deletion.
    await purgeOncePerDay();
  }

  function stop(): void {
    scheduler?.stop();
    scheduler = undefined;
    unsubscribeFromCommits?.();
    statusStore.setState(statusStore.getInitialState());
  }

  async function start(account: Account): Promise<void> {
    stop();
    if (account.isGuest) return purgeOncePerDay();

    scheduler = createSyncScheduler({
      runSync: (signal) => syncAccount(account.id, signal),
      hasTokens: () => hasTokens(account.id),
      isOnline: () => isOnline,
      onStatusChange: statusStore.setState,
    });
    unsubscribeFromCommits = database.subscribeToCommits((tables) => {
      if (isLocalChange(tables)) scheduler?.handleLocalChange();
    });
    // Checked here as well, because offline no sync runs to report it.
    if (!(await hasTokens(account.id))) statusStore.setState({ status: 'needsSignIn' });
    scheduler?.requestSync();
  }

  return {
    statusStore,
    start,
    stop,
    setOnline(nextIsOnline) {
      if (nextIsOnline === isOnline) return;
      isOnline = nextIsOnline;
      scheduler?.handleConnectivityChange();
    },
    isOnline: () => isOnline,
    handleForeground: () => scheduler?.requestSync(),
    syncNow: async () => scheduler?.syncNow(),
  };
}
