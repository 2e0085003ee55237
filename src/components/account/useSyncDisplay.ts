import { useStore } from 'zustand';
import type { IconName } from '@/components/ui/Icon';
import { syncSummaryQuery, unsyncedCountsQuery } from '@/lib/db/syncQueries';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useRuntime } from '@/lib/hooks/useRuntime';
import type { SyncStatus } from '@/lib/sync/syncStatus';
import { useIsOnline } from '@/store/deviceStatus';

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().accountService.syncStatusStore, (state) => state.status);
}

/** The signed-in account's state in a word or two. Undefined while it loads. */
export function useSyncLabel(): { label: string; icon: IconName } | undefined {
  const status = useSyncStatus();
  const counts = useLiveQuery(unsyncedCountsQuery);
  const summary = useLiveQuery(syncSummaryQuery);
  if (!counts || !summary) return undefined;
  if (status === 'needsSignIn') return { label: 'Sign in again', icon: 'cloud-alert-outline' };
  if (status === 'syncing') return { label: 'Syncing', icon: 'cloud-sync-outline' };
  if (counts.unsyncedCount > 0) {
    return {
      label: `${counts.unsyncedCount.toLocaleString('en-US')} pending`,
      icon: counts.rejectedCount > 0 ? 'cloud-alert-outline' : 'cloud-upload-outline',
    };
  }
  if (!summary.isFirstPullComplete) return { label: 'Restoring', icon: 'cloud-download-outline' };
  return { label: 'Backed up', icon: 'cloud-check-outline' };
}

/** Explains why sync cannot make progress. Undefined when it can. */
export function useSyncProblem(): string | undefined {
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  if (status === 'needsSignIn')
    return 'Syncing is paused until you sign in again. You can keep selling.';
  if (!isOnline) return 'No connection. Syncing carries on when the signal returns.';
  if (status === 'failed') return 'Couldn’t reach the server. Tallytent will keep trying.';
  return undefined;
}
