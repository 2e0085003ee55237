import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type QueryMeta,
} from '@tanstack/react-query';
import { createContext, use } from 'react';
import { PAGE_SIZE, runQuery, type Page, type Query } from '@/lib/db/query';
import { useDatabase } from './useRuntime';

/** False inside a hidden tab, whose queries wait to rerun until it is shown. */
export const QueriesEnabledContext = createContext(true);

const queryIds = new Map<object, number>();

function useSharedOptions(
  query: Query<never, unknown>,
  parameters: unknown,
): { queryKey: unknown[]; meta: QueryMeta; enabled: boolean } {
  return {
    queryKey: [getQueryId(query), parameters],
    meta: { tables: query.tables },
    enabled: use(QueriesEnabledContext),
  };
}

function getQueryId(query: object): number {
  const id = queryIds.get(query) ?? queryIds.size;
  queryIds.set(query, id);
  return id;
}

/**
 * Returns the result of `query`, rerun after each commit to its tables. It is undefined until the
 * first result. When `parameters` change, the previous result stays until the next one arrives.
 */
export function useLiveQuery<Result>(query: Query<void, Result>): Result | undefined;
export function useLiveQuery<Parameters, Result>(
  query: Query<Parameters, Result>,
  parameters: Parameters,
): Result | undefined;
export function useLiveQuery<Parameters, Result>(
  query: Query<Parameters | undefined, Result>,
  parameters?: Parameters,
): Result | undefined {
  const database = useDatabase();
  return useQuery({
    ...useSharedOptions(query, parameters),
    queryFn: () => runQuery(database, query, parameters),
    placeholderData: keepPreviousData,
  }).data;
}

export interface PagedRows<Row> {
  rows: Row[] | undefined;
  /** Changes with the query's parameters, when a list should scroll back to its start. */
  parametersKey: string;
  loadNextPage: () => void;
}

/** A live query that reads `PAGE_SIZE` rows at a time. */
export function usePagedQuery<Parameters, Row>(
  query: Query<Parameters & Page, Row[]>,
  parameters: Parameters,
): PagedRows<Row> {
  const database = useDatabase();
  const { data, hasNextPage, fetchNextPage, isPlaceholderData } = useInfiniteQuery({
    ...useSharedOptions(query, parameters),
    queryFn: ({ pageParam }) =>
      runQuery(database, query, { ...parameters, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
  });

  async function fetchOneMorePage(): Promise<void> {
    if (!hasNextPage) return;
    // Cancelling a rerun in progress would leave the loaded pages outdated, so this waits for it.
    const result = await fetchNextPage({ cancelRefetch: false });
    if (result.data?.pages.length === data?.pages.length)
      await fetchNextPage({ cancelRefetch: false });
  }

  const rows = data?.pages.flat();
  return {
    // The previous parameters' empty result must not show the new parameters' empty state.
    rows: isPlaceholderData && rows?.length === 0 ? undefined : rows,
    parametersKey: JSON.stringify(parameters),
    loadNextPage: () => void fetchOneMorePage(),
  };
}
