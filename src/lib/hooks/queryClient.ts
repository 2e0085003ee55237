import { notifyManager, QueryClient } from '@tanstack/react-query';
import type { Database, TableName } from '@/lib/db/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly TableName[] };
  }
}

// The default scheduler is a timer, which would delay every figure by up to a frame.
notifyManager.setScheduler(queueMicrotask);

/** Returns a client whose results stay fresh until a commit touches one of their tables. */
export function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        // A form copies its first result into state, so it must never get a cached one.
        gcTime: 0,
        retry: false,
        throwOnError: true,
      },
    },
  });
  database.subscribeToCommits((changedTables) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) => changedTables.some((table) => meta?.tables.includes(table)),
    });
  });
  return queryClient;
}
