/**
 * One sync: pull every change, push every pending row, then record the time. Each response is
 * stored in its own transaction, so a cycle can stop anywhere and the next one continues from there.
 */
import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import type { PullResponse, PushResponse, SyncRow } from '@/domain/syncProtocol';
import type { SqlConnection } from '@/lib/db/connection';
import type { Database } from '@/lib/db/database';
import { applyPushResults, listPendingRows } from '@/lib/db/pendingRows';
import { applyPulledPage } from '@/lib/db/serverRows';
import { findSyncCursor, updateSyncCursor, type SyncCursor } from '@/lib/db/syncCursor';
import type { Authorizer } from './authorization';
import { truncateToByteLimit, type RequestLimits } from './requestLimits';
import type { SyncApi } from './syncApi';
import { runWithTimeout } from './timeout';

export interface SyncContext {
  accountId: string;
  database: Database;
  api: SyncApi;
  authorizeRequest: Authorizer;
  limits: RequestLimits;
  signal: AbortSignal;
}

interface CompletedPush extends Required<PushResponse> {
  rows: SyncRow[];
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
    [page] = await runDuringRequest(fetchPage(context, page.cursor), () =>
      commitPage(context, page),
    );
  }
  return (await commitPage(context, page)) ?? pullChanges(context, null);
}

/** While a batch is in flight, the previous one's results are committed and the next one is read. */
async function pushPendingRows(context: SyncContext, initialCursor: string): Promise<void> {
  let cursor = initialCursor;
  let batch = await readBatch(context, []);
  let uncommittedPush: CompletedPush | null = null;

  while (batch.length > 0) {
    const [response, nextBatch] = await runDuringRequest(
      sendBatch(context, batch, cursor),
      async () => {
        if (uncommittedPush) await commitPush(context, uncommittedPush);
        return readBatch(context, batch);
      },
    );
    // Without a cursor, another device has pushed since the pull. Its changes are pulled while this
    // batch is still unsynced, so that the deletion of a business cannot hide the batch's entries.
    cursor = response.cursor ?? (await pullChanges(context, cursor));
    uncommittedPush = { rows: batch, results: response.results, cursor };
    batch = nextBatch;

    // That pull may have outdated `nextBatch`, and the last results may make more rows pending.
    if (response.cursor === undefined || nextBatch.length === 0) {
      await commitPush(context, uncommittedPush);
      uncommittedPush = null;
      batch = await readBatch(context, []);
    }
  }
}

/**
 * Runs `operation` while `request` is in flight, after yielding so that the request can leave and
 * user input can run. It waits for both even if one fails, so no commit outlives its cycle.
 */
async function runDuringRequest<Response, Result>(
  request: Promise<Response>,
  operation: () => Promise<Result>,
): Promise<[Response, Result]> {
  // The reply also ends the yield, because Android suspends timers while the app is in the background.
  const result = runWithTimeout(0, () => request).then(operation, operation);
  await Promise.allSettled([request, result]);
  return Promise.all([request, result]);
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

function commitPush(context: SyncContext, { rows, results, cursor }: CompletedPush): Promise<void> {
  return writeForAccount(context, RECORD_KINDS, async (sql, _cursor, now) => {
    await applyPushResults(sql, rows, results, now);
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
