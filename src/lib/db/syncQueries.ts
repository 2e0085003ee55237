/** The live queries behind the account and sync screens. None scans the entry table. */
import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { selectSingleRow } from './connection';
import type { TableName } from './database';
import { defineQuery, type Page } from './query';
import { buildBusinessCondition } from './recordTable';
import { countLiveBusinesses, countUnsyncedRows, type UnsyncedCounts } from './rowCounts';
import { findSyncCursor } from './syncCursor';

const SYNC_TABLES: readonly TableName[] = ['syncCursor', ...RECORD_KINDS];

/** Both counts are 0 for a guest, whose rows are not waiting for anything. */
export const unsyncedCountsQuery = defineQuery(
  SYNC_TABLES,
  async (sql): Promise<UnsyncedCounts> => {
    const isSignedIn = (await findSyncCursor(sql)) !== null;
    return isSignedIn ? countUnsyncedRows(sql) : { unsyncedCount: 0, rejectedCount: 0 };
  },
);

export interface SyncSummary {
  lastSyncedAt: string | null;
  /** False from sign-in until every row that the account had has arrived. */
  isFirstPullComplete: boolean;
  /** False from sign-in until every row that the device had has been sent. */
  isFirstUploadComplete: boolean;
  /** Whether a guest's businesses joined an account that already had businesses. */
  hasMergedGuestRecords: boolean;
}

/** Null unless an account is signed in. */
export const syncSummaryQuery = defineQuery(
  ['syncCursor'],
  async (sql): Promise<SyncSummary | null> => {
    const cursor = await findSyncCursor(sql);
    if (cursor === null) return null;
    return {
      lastSyncedAt: cursor.lastSyncedAt,
      isFirstPullComplete: cursor.isFirstPullComplete === 1,
      isFirstUploadComplete: cursor.isFirstUploadComplete === 1,
      hasMergedGuestRecords: cursor.hasGuestRecords === 1 && cursor.hasAccountRecords === 1,
    };
  },
);

export interface RestoreProgress {
  receivedRowCount: number;
  /** Null until the server has reported it. */
  totalRowCount: number | null;
}

export const restoreProgressQuery = defineQuery(
  ['syncCursor'],
  async (sql): Promise<RestoreProgress> => {
    const { receivedRowCount = 0, serverRowCount = null } = (await findSyncCursor(sql)) ?? {};
    // Another device can add rows while the restore runs.
    const totalRowCount =
      serverRowCount === null ? null : Math.max(serverRowCount, receivedRowCount);
    return { receivedRowCount, totalRowCount };
  },
);

export interface UploadProgress {
  uploadedRowCount: number;
  totalRowCount: number;
}

/** The progress of the first upload after sign-in. Rejected rows do not count as uploaded. */
export const uploadProgressQuery = defineQuery(
  SYNC_TABLES,
  async (sql): Promise<UploadProgress> => {
    const cursor = await findSyncCursor(sql);
    if (cursor === null) return { uploadedRowCount: 0, totalRowCount: 0 };
    const { unsyncedCount, rejectedCount } = await countUnsyncedRows(sql);
    const remainingCount = cursor.isFirstUploadComplete ? rejectedCount : unsyncedCount;
    const totalRowCount = Math.max(cursor.uploadRowCount, remainingCount);
    return { uploadedRowCount: totalRowCount - remainingCount, totalRowCount };
  },
);

export interface BusinessUpload {
  id: string;
  name: string;
  entryCount: number;
  isUploaded: boolean;
}

const HAS_UNSYNCED_ROWS = RECORD_KINDS.flatMap((kind) =>
  ['pending', 'conflict'].map(
    (syncState) => `EXISTS (SELECT 1 FROM ${kind}
      WHERE syncState = '${syncState}' AND ${buildBusinessCondition(kind, 'page.id')})`,
  ),
).join(' OR ');

/** One page of the live businesses, by name, with the upload state of each. */
export const businessUploadsQuery = defineQuery(
  RECORD_KINDS,
  async (sql, { limit, offset }: Page): Promise<BusinessUpload[]> => {
    const rows = await sql.selectRows<Omit<BusinessUpload, 'isUploaded'> & { isUploaded: number }>(
      `SELECT id, name, NOT (${HAS_UNSYNCED_ROWS}) AS isUploaded,
         (SELECT coalesce(sum(entryCount), 0) FROM dailyTotal WHERE businessId = page.id)
           AS entryCount
       FROM (SELECT id, name, searchText FROM business WHERE deletedAt IS NULL
             ORDER BY searchText, id LIMIT ? OFFSET ?) AS page
       ORDER BY searchText, id`,
      [limit, offset],
    );
    return rows.map((row) => ({ ...row, isUploaded: row.isUploaded === 1 }));
  },
);

export interface RecordCounts {
  businessCount: number;
  entryCount: number;
}

/** The number of live businesses on the device, and of their live entries. */
export const recordCountsQuery = defineQuery(
  ['business', 'entry'],
  async (sql): Promise<RecordCounts> => {
    const { entryCount } = await selectSingleRow<{ entryCount: number }>(
      sql,
      `SELECT coalesce(sum(entryCount), 0) AS entryCount FROM dailyTotal
     WHERE businessId IN (SELECT id FROM business WHERE deletedAt IS NULL)`,
    );
    return { businessCount: await countLiveBusinesses(sql), entryCount };
  },
);

export interface RejectedRow {
  kind: RecordKind;
  id: string;
  /** The record's name: for an entry its category and date, for a link its product's name. */
  name: string;
  businessId: string | null;
  /** The server's reason for the rejection. */
  reason: string;
}

function buildProductLookup(column: string): string {
  return `(SELECT ${column} FROM product WHERE product.id = productId)`;
}

const REJECTED_ROW_COLUMNS: Record<RecordKind, string> = {
  business: 'name, id AS businessId',
  material: 'name, businessId',
  product: 'name, businessId',
  productMaterial: `coalesce(${buildProductLookup('name')}, ''), ${buildProductLookup('businessId')}`,
  goal: 'month, businessId',
  entry: "category || ', ' || date, businessId",
};

const REJECTED_ROWS = RECORD_KINDS.map(
  (kind) => `SELECT '${kind}' AS kind, id, syncError AS reason, ${REJECTED_ROW_COLUMNS[kind]}
             FROM ${kind} WHERE syncState = 'conflict'`,
).join(' UNION ALL ');

/** One page of the rows that the server rejected. Saving such a record again retries it. */
export const rejectedRowsQuery = defineQuery(RECORD_KINDS, (sql, { limit, offset }: Page) =>
  sql.selectRows<RejectedRow>(`${REJECTED_ROWS} ORDER BY name, id LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]),
);
