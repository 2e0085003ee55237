import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { accountQuery, createGuestAccount } from '@/lib/db/account';
import { initializeDatabase } from '@/lib/db/database';
import { createPreferenceStorage } from '@/lib/db/preferences';
import { loadPreferences, updatePreferences } from '@/store/preferences';
import { openBrowserConnection } from '../standIns/browserSqlite';
import { insertSampleRecords } from './sampleRecords';

const countSchema = z.coerce.number().int().min(0).max(1_000_000);

/** On a first visit, `?sample=N` creates a guest with N entries. `businesses` and `products` are optional. */
export async function seedFromQueryString(query: URLSearchParams): Promise<void> {
  const sizes = z
    .object({
      sample: countSchema,
      businesses: countSchema.optional(),
      products: countSchema.optional(),
    })
    .safeParse(Object.fromEntries(query)).data;
  if (sizes === undefined) return;

  const database = await initializeDatabase(await openBrowserConnection(), {
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
  });
  if (await database.read((sql) => accountQuery.read(sql))) return;

  await createGuestAccount(database);
  const businessId = await insertSampleRecords(database, {
    entryCount: sizes.sample,
    businessCount: sizes.businesses,
    productCount: sizes.products,
  });
  await loadPreferences(createPreferenceStorage(database));
  updatePreferences({ businessId });
  // The app opens its own queue on this connection next, so this one must be empty.
  await database.read(async () => undefined);
}
