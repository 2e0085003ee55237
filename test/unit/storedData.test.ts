import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountQuery } from '@/lib/db/account';
import { activateAccount, deactivateAccount } from '@/lib/db/ownership';
import { createPreferenceStorage } from '@/lib/db/preferences';
import { runQuery } from '@/lib/db/query';
import { countUnsyncedRows } from '@/lib/db/rowCounts';
import { findSyncCursor } from '@/lib/db/syncCursor';
import { rangeTotalsQuery } from '@/lib/db/totals';
import { loadPreferences, usePreferences } from '@/store/preferences';
import expectedRecords from '../fixtures/phone-v2.json';
import { createTestDatabase, openNodeConnection } from '../support/nodeSqlite';

const SIGNED_IN_ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
const SIGNED_OUT_ACCOUNT_ID = '00000000-0000-4000-8000-000000000002';
const businessId = expectedRecords.business[0].id;

describe('a phone database of schema version 2', () => {
  let directory, connection, database;

  beforeEach(async () => {
    directory = mkdtempSync(path.join(tmpdir(), 'tallytent-fixture-'));
    const filePath = path.join(directory, 'tallytent.db');
    copyFileSync(path.join(__dirname, '../fixtures/phone-v2.db'), filePath);
    connection = openNodeConnection(filePath);
    database = await createTestDatabase({}, connection);
  });

  afterEach(() => {
    connection.close();
    rmSync(directory, { recursive: true });
  });

  test.each(Object.keys(expectedRecords))('keeps every %s record', async (kind) => {
    const records = await database.read((sql) =>
      sql.selectRows(`SELECT * FROM ${kind} ORDER BY id`),
    );
    expect(records).toMatchObject(expectedRecords[kind]);
  });

  test('keeps totals that equal the sum of its live entries', async () => {
    const expectedNetCents = expectedRecords.entry
      .filter((entry) => entry.deletedAt === null)
      .reduce((sum, entry) => sum + (entry.type === 'earning' ? 1 : -1) * entry.amountCents, 0);
    const range = { businessId, startDate: '2024-01-01', endDate: '2027-12-31' };
    expect((await runQuery(database, rangeTotalsQuery, range)).netCents).toBe(expectedNetCents);
  });

  test('keeps its account', async () => {
    expect(await runQuery(database, accountQuery)).toMatchObject({
      id: SIGNED_IN_ACCOUNT_ID,
      isGuest: false,
    });
  });

  test('keeps its sync cursor', async () => {
    expect((await database.read(findSyncCursor)).lastPulledAt).toBe('2027-01-08T12:00:00.000001Z');
  });

  test('keeps its preferences', async () => {
    await loadPreferences(createPreferenceStorage(database));
    expect(usePreferences.getState()).toMatchObject({
      appearance: 'dark',
      businessId,
      areTotalsHidden: true,
    });
  });

  test("keeps a signed-out account's pending records", async () => {
    await deactivateAccount(database, SIGNED_IN_ACCOUNT_ID);
    await activateAccount(database, { id: SIGNED_OUT_ACCOUNT_ID, contactEmail: null });
    expect((await database.read(countUnsyncedRows)).unsyncedCount).toBe(9);
  });
});
