import { MAX_PUSH_BYTE_COUNT, MAX_PUSH_ROW_COUNT, type SyncRow } from '@/domain/syncProtocol';
import { TimeoutError } from './timeout';

export const REQUEST_TIMEOUT_MS = 30_000;
const MAX_REQUEST_TIMEOUT_MS = 240_000;
const MIN_BATCH_ROW_COUNT = 10;
// Half of what the server accepts: a sale waits in the database queue behind one batch's results.
const MAX_BATCH_ROW_COUNT = MAX_PUSH_ROW_COUNT / 2;

// A UTF-16 code unit takes at most 3 bytes in UTF-8. Each row's keys take only 1, and that margin
// covers the separators and the rest of the request body.
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BYTE_COUNT / 3;

/** Adapts requests to the connection, so that a weak signal makes slow progress instead of none. */
export class RequestLimits {
  timeoutMs = REQUEST_TIMEOUT_MS;
  batchRowCount = MAX_BATCH_ROW_COUNT;

  recordFailedSync(error: unknown): void {
    this.batchRowCount = Math.max(MIN_BATCH_ROW_COUNT, Math.floor(this.batchRowCount / 4));
    // The server sets the size of a pulled page, so only more time helps a slow download.
    if (error instanceof TimeoutError) {
      this.timeoutMs = Math.min(MAX_REQUEST_TIMEOUT_MS, this.timeoutMs * 2);
    }
  }

  recordSuccessfulPush(): void {
    this.batchRowCount = Math.min(MAX_BATCH_ROW_COUNT, this.batchRowCount * 2);
  }

  recordSuccessfulSync(): void {
    this.timeoutMs = REQUEST_TIMEOUT_MS;
  }
}

/** Returns the leading rows of `rows` that are certain to fit in the body of one push. */
export function truncateToByteLimit(rows: SyncRow[]): SyncRow[] {
  let jsonLength = 0;
  for (const [index, row] of rows.entries()) {
    jsonLength += JSON.stringify(row).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH) return rows.slice(0, Math.max(index, 1));
  }
  return rows;
}
