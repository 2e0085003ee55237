import type { SessionRequest } from '@/domain/syncProtocol';
import { createHttpSyncApi } from '@/lib/sync/httpSyncApi';
import type { SyncApi } from '@/lib/sync/syncApi';
import { DAY_MS } from './memoryAccountStore';
import { createCredential } from './serverApi';

/** A server that test devices sync with, and the clock that they share. */
export interface SyncBackend {
  api: SyncApi;
  currentTime: number;
  createCredential(email: string): Promise<SessionRequest>;
  advanceDays(dayCount: number): void;
}

/** The real server at `url`. It has its own clock, so `advanceDays` moves only the devices'. */
export function createHttpBackend(url: string): SyncBackend {
  return {
    api: createHttpSyncApi(url),
    currentTime: Date.now(),
    createCredential: async (email) => (await createCredential(url, email)) as SessionRequest,
    advanceDays(dayCount) {
      this.currentTime += dayCount * DAY_MS;
    },
  };
}
