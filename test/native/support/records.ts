import type { RecordFields } from '@/domain/records';
import { createGuestAccount } from '@/lib/db/account';
import type { Database } from '@/lib/db/database';
import { saveRecord } from '@/lib/db/localEdits';
import { createPreferenceStorage } from '@/lib/db/preferences';
import { loadPreferences, updatePreferences } from '@/store/preferences';
import { insertSampleRecords } from '../../../dev/sample/sampleRecords';
import { createTestDatabase } from '../../support/nodeSqlite';
import { getConnection } from './sqliteModule';

async function selectBusiness(database: Database, businessId: string) {
  await loadPreferences(createPreferenceStorage(database));
  updatePreferences({ businessId });
  // The preference is written through the queue, so it is stored once a later read has run.
  await database.read(async () => undefined);
}

/** Stores a guest with the business "Candles", its catalog and `entryCount` generated entries. */
export async function seedGuest(entryCount = 0) {
  const database = await createTestDatabase({}, getConnection());
  await createGuestAccount(database);
  const businessId = await insertSampleRecords(database, { entryCount });
  await selectBusiness(database, businessId);
  return { database, businessId };
}

/** Stores a guest whose only entry is today's sale of 81.00, unless `fields` overrides that. */
export async function seedGuestWithSale(fields: Partial<RecordFields<'entry'>> = {}) {
  const { database, businessId } = await seedGuest();
  await saveRecord(database, 'entry', {
    businessId,
    type: 'earning',
    amountCents: 8100,
    date: '2026-06-15',
    category: 'Sales',
    note: null,
    productId: null,
    quantity: null,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}

export function listStoredEntries() {
  return getConnection().selectRows('SELECT * FROM entry WHERE deletedAt IS NULL');
}
