/** Decides when a signed-in account syncs. One sync runs at a time. */
import { SignInRequiredError } from './authorization';
import type { SyncStatus, SyncStatusState } from './syncStatus';

const SYNC_INTERVAL_MS = 5 * 60_000;
const LOCAL_CHANGE_DELAY_MS = 2_000;
/** The delays after the first failures in a row. Later ones wait `SYNC_INTERVAL_MS`. */
const RETRY_DELAYS_MS = [5_000, 30_000];

interface SchedulerOptions {
  runSync: (signal: AbortSignal) => Promise<void>;
  /** Whether the device holds tokens. Asked before each sync, since a keychain can unlock. */
  hasTokens: () => Promise<boolean>;
  isOnline: () => boolean;
  onStatusChange: (state: SyncStatusState) => void;
}

export interface SyncScheduler {
  /** Syncs, even offline or in back-off. Resolves once a sync that began after the call has ended. */
  syncNow(): Promise<void>;
  /** Syncs if the device is online, even in back-off. */
  requestSync(): void;
  handleLocalChange(): void;
  handleConnectivityChange(): void;
  /** Aborts the running sync and cancels all timers, permanently. */
  stop(): void;
}

export function createSyncScheduler(options: SchedulerOptions): SyncScheduler {
  let isStopped = false;
  let failureCount = 0;
  let controller: AbortController | undefined;
  let lastSync = Promise.resolve();
  let isSyncQueued = false;
  let nextSyncTimer: ReturnType<typeof setTimeout> | undefined;
  let localChangeTimer: ReturnType<typeof setTimeout> | undefined;

  function setStatus(status: SyncStatus, error: unknown = null): void {
    if (!isStopped) options.onStatusChange({ status, error });
  }

  function clearTimers(): void {
    clearTimeout(nextSyncTimer);
    clearTimeout(localChangeTimer);
    localChangeTimer = undefined;
  }

  async function attemptSync(): Promise<void> {
    isSyncQueued = false;
    if (isStopped) return;
    clearTimers();
    controller = new AbortController();
    try {
      if (!(await options.hasTokens())) throw new SignInRequiredError('No tokens are stored');
      setStatus('syncing');
      await options.runSync(controller.signal);
      failureCount = 0;
      setStatus('idle');
    } catch (error) {
      if (error instanceof SignInRequiredError) {
        setStatus('needsSignIn');
      } else if (controller.signal.aborted) {
        setStatus('idle');
      } else {
        setStatus('failed', error);
      }
      if (!controller.signal.aborted) failureCount += 1;
    }
    if (isStopped) return;
    nextSyncTimer = setTimeout(requestSync, RETRY_DELAYS_MS[failureCount - 1] ?? SYNC_INTERVAL_MS);
  }

  function syncNow(): Promise<void> {
    if (!isSyncQueued) {
      isSyncQueued = true;
      lastSync = lastSync.then(attemptSync);
    }
    return lastSync;
  }

  function requestSync(): void {
    if (options.isOnline()) void syncNow();
  }

  async function syncLocalChanges(): Promise<void> {
    localChangeTimer = undefined;
    await lastSync;
    // In back-off, the scheduled retry carries the changes.
    if (failureCount === 0) requestSync();
  }

  return {
    syncNow,
    requestSync,
    handleLocalChange() {
      // Later changes do not restart the timer, so continuous selling cannot postpone the sync.
      localChangeTimer ??= setTimeout(syncLocalChanges, LOCAL_CHANGE_DELAY_MS);
    },
    handleConnectivityChange() {
      failureCount = 0;
      // A request on the lost connection would hold up the next sync until it timed out.
      if (!options.isOnline()) controller?.abort();
      requestSync();
    },
    stop() {
      isStopped = true;
      clearTimers();
      controller?.abort();
    },
  };
}
