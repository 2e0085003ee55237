/**
 * One sync: pull every change, push every pending row, then record the time. Each response is
 * stored in its own transaction, so a cycle can stop anywhere and the next one continues from there.
 */
import type { Authorizer } from './authorization';
import { truncateToByteLimit, type RequestLimits } from './requestLimits';
import type { SyncApi } from './syncApi';
import { runWithTimeout } from './timeout';
import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import type { PullResponse, PushResponse, SyncRow } from '@/domain/syncProtocol';
import type { SqlConnection } from '@/lib/db/connection';
import type { Database } from '@/lib/db/database';
import { applyPushResults, listPendingRows } from '@/lib/db/pendingRows';
import { applyPulledPage } from '@/lib/db/serverRows';
import { findSyncCursor, updateSyncCursor, type SyncCursor } from '@/lib/db/syncCursor';

export interface SyncContext {
  accountId: string;
  database: Database;
  api: SyncApi;
  authorizeRequest: Authorizer;
  limits: RequestLimits;
  signal: AbortSignal;
}

type SyncOperation<Result> = (sql: SqlConnection, cursor: SyncCursor, now: Date) => Promise<Result>;

export async function runSyncCycle(context: SyncContext): Promise<void> {
  try {
    const { lastPulledAt } = await readForAccount(context, async (_sql, cursor) => cursor);
    await pushPendingRows(context, await pullChanges(context, lastPulledAt));
    await writeForAccount(context, [], (sql, _cursor, now) =>
      updateSyncCursor(sql, {
        lastSyncedAt: now.toISOString(),
        isFirstUploadComplete: 1,
        // The account still exists, so an earlier request to delete it did not arrive.
        isDeletionRequested: 0,
      }),
    );
    context.limits.recordSuccessfulSync();
  } catch (error) {
    if (!context.signal.aborted) context.limits.recordFailedSync(error);
    throw error;
  }
}

/** Pulls every change after `since`, and returns the latest cursor. */
async function pullChanges(context: SyncContext, since: string | null): Promise<string> {
  let page = await fetchPage(context, since);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(context, page.cursor), commitPage(context, page)]);
  }
  return (await commitPage(context, page)) ?? pullChanges(context, null);
}

/** While a batch is in flight, the previous one's results are committed and the next one is read. */
async function pushPendingRows(context: SyncContext, initialCursor: string): Promise<void> {
  let cursor = initialCursor;
  let batch = await readBatch(context, []);
  let previousCommit = Promise.resolve();

  while (batch.length > 0) {
    const [response, nextBatch] = await Promise.all([
      sendBatch(context, batch, cursor),
      readBatch(context, batch),
      previousCommit,
    ]);
    // Without a cursor, another device has pushed since the pull. Its changes are pulled while this
    // batch is still unsynced, so that the deletion of a business cannot hide the batch's entries.
    cursor = response.cursor ?? (await pullChanges(context, cursor));
    previousCommit = commitResults(context, batch, { ...response, cursor });

    if (response.cursor !== undefined && nextBatch.length > 0) {
      batch = nextBatch;
    } else {
      await previousCommit;
      batch = await readBatch(context, []);
    }
  }
}

function fetchPage(context: SyncContext, since: string | null): Promise<PullResponse> {
  return sendRequest(context, (token, signal) => context.api.pullRows(token, since, signal));
}

function commitPage(context: SyncContext, page: PullResponse): Promise<string | null> {
  return writeForAccount(context, page.rows.length > 0 ? RECORD_KINDS : [], (sql, cursor, now) =>
    applyPulledPage(sql, cursor, page, now),
  );
}

async function readBatch(context: SyncContext, rowsInFlight: SyncRow[]): Promise<SyncRow[]> {
  const rows = await readForAccount(context, (sql) =>
    listPendingRows(sql, context.limits.batchRowCount, rowsInFlight),
  );
  return truncateToByteLimit(rows);
}

async function sendBatch(
  context: SyncContext,
  rows: SyncRow[],
  since: string,
): Promise<PushResponse> {
  const response = await sendRequest(context, (token, signal) =>
    context.api.pushRows(token, { rows, since }, signal),
  );
  context.limits.recordSuccessfulPush();
  return response;
}

function commitResults(
  context: SyncContext,
  batch: SyncRow[],
  { results, cursor }: Required<PushResponse>,
): Promise<void> {
  return writeForAccount(context, RECORD_KINDS, async (sql, _cursor, now) => {
    await applyPushResults(sql, batch, results, now);
    await updateSyncCursor(sql, { lastPulledAt: cursor });
  });
}

function sendRequest<Result>(
  context: SyncContext,
  request: (accessToken: string, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  return context.authorizeRequest(context.accountId, (accessToken) =>
    runWithTimeout(
      context.limits.timeoutMs,
      (signal) => request(accessToken, signal),
      context.signal,
    ),
  );
}

function readForAccount<Result>(
  context: SyncContext,
  operation: SyncOperation<Result>,
): Promise<Result> {
  return context.database.read((sql) => runForAccount(context, sql, operation));
}

function writeForAccount<Result>(
  context: SyncContext,
  changedKinds: readonly RecordKind[],
  operation: SyncOperation<Result>,
): Promise<Result> {
  return context.database.write(['syncCursor', ...changedKinds], (sql) =>
    runForAccount(context, sql, operation),
  );
}

/** Checks ownership inside the database queue, where no sign-out can come between check and use. */
async function runForAccount<Result>(
  { accountId, database, signal }: SyncContext,
  sql: SqlConnection,
  operation: SyncOperation<Result>,
): Promise<Result> {
  const cursor = await findSyncCursor(sql);
  if (signal.aborted || cursor?.accountId !== accountId) {
    throw new Error(`The sync of account ${accountId} was aborted`);
  }
  return operation(sql, cursor, database.getCurrentTime());
}
