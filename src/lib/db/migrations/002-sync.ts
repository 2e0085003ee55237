// Spelled out, because a migration must not change when a later version adds a kind of record.
const PARENT_COLUMNS = {
  business: 'id',
  material: 'businessId',
  product: 'businessId',
  productMaterial: 'productId',
  goal: 'businessId',
  entry: 'businessId',
};

// A synced, live row is in none of these indexes, so they stay small as a table grows.
const PARTIAL_INDEXES = Object.entries(PARENT_COLUMNS).flatMap(([table, parentColumn]) => [
  `CREATE INDEX ${table}Pending ON ${table} (${parentColumn}) WHERE syncState = 'pending'`,
  `CREATE INDEX ${table}Rejected ON ${table} (${parentColumn}) WHERE syncState = 'conflict'`,
  `CREATE INDEX ${table}Deleted ON ${table} (deletedAt) WHERE deletedAt IS NOT NULL`,
]);

export const CREATE_SYNC_TABLES = `
  -- One row for the signed-in account, and one for each account in archivedRecord.
  CREATE TABLE syncCursor (
    accountId TEXT PRIMARY KEY NOT NULL,
    lastPulledAt TEXT,
    lastSyncedAt TEXT,
    -- The remaining columns describe the latest sign-in.
    isFirstPullComplete INTEGER NOT NULL DEFAULT 0,
    isFirstUploadComplete INTEGER NOT NULL DEFAULT 0,
    uploadRowCount INTEGER NOT NULL DEFAULT 0,
    receivedRowCount INTEGER NOT NULL DEFAULT 0,
    serverRowCount INTEGER,
    hasGuestRecords INTEGER NOT NULL DEFAULT 0,
    hasAccountRecords INTEGER NOT NULL DEFAULT 0,
    isDeletionRequested INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  -- The records, as JSON, of accounts that signed out with unsynced changes.
  CREATE TABLE archivedRecord (
    accountId TEXT NOT NULL,
    kind TEXT NOT NULL,
    record TEXT NOT NULL
  ) STRICT;
  CREATE INDEX archivedRecordByAccount ON archivedRecord (accountId, kind);

  -- Businesses that were deleted on the server. These rows outlast the purge.
  CREATE TABLE deletedBusiness (
    accountId TEXT NOT NULL,
    id TEXT NOT NULL,
    isPurged INTEGER NOT NULL,
    PRIMARY KEY (accountId, id)
  ) STRICT, WITHOUT ROWID;

  ${PARTIAL_INDEXES.join(';\n')}
`;
