import type { QueryClient } from '@tanstack/react-query';
import { loadPreferences } from '@/store/preferences';
import { createAccountService } from './account/accountService';
import type { AccountService } from './account/types';
import { initializeDatabase, type Database } from './db/database';
import { createPreferenceStorage } from './db/preferences';
import { createQueryClient } from './hooks/queryClient';
import { requestCredential } from './services/credential';
import type { Services } from './services/services';
import { createHttpSyncApi } from './sync/httpSyncApi';

/** The long-lived objects that screens use. */
export interface Runtime {
  services: Services;
  database: Database;
  queryClient: QueryClient;
  accountService: AccountService;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  const database = await initializeDatabase(await services.openConnection(), {
    getCurrentTime: () => new Date(),
    generateId: services.generateId,
  });
  await loadPreferences(createPreferenceStorage(database));
  const accountService = createAccountService({
    database,
    api: createHttpSyncApi(services.serverUrl),
    tokenStore: services.tokenStore,
    requestCredential: () => requestCredential(services),
  });
  return { services, database, queryClient: createQueryClient(database), accountService };
}
