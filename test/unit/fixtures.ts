import { createNumberLocale } from '@/domain/decimalParser';
import { createMoneyFormat } from '@/domain/money';
import { createGuestAccount } from '@/lib/db/account';
import { saveRecord } from '@/lib/db/localEdits';
import { createTestDatabase } from '../support/nodeSqlite';

export const TODAY = '2026-05-15';

export function createLocale(languageTag = 'en-US') {
  const parts = new Intl.NumberFormat(languageTag).formatToParts(12_345.6);
  const findPart = (type) => parts.find((part) => part.type === type).value;
  return createNumberLocale({
    languageTag,
    decimalSeparator: findPart('decimal'),
    groupingSeparator: findPart('group'),
  });
}

export function createMoney(languageTag = 'en-US', currency = 'USD') {
  return createMoneyFormat(currency, createLocale(languageTag));
}

/** Returns a guest's database with one business, and functions that add records to it. */
export async function createBusinessFixture(businessFields = {}) {
  let time = Date.parse(`${TODAY}T12:00:00Z`);
  const database = await createTestDatabase({ getCurrentTime: () => new Date((time += 1)) });
  const getCreatedAt = () => database.getCurrentTime().toISOString();
  await createGuestAccount(database);
  const business = await saveRecord(database, 'business', {
    name: 'Candles',
    currency: 'USD',
    state: null,
    createdAt: getCreatedAt(),
    ...businessFields,
  });
  const businessId = business.id;
  const entryDefaults = {
    businessId,
    type: 'earning',
    amountCents: 1800,
    date: TODAY,
    category: 'Sales',
  };

  return {
    database,
    business,
    businessId,
    saveEntry: (fields = {}, id = undefined) =>
      saveRecord(database, 'entry', { ...entryDefaults, createdAt: getCreatedAt(), ...fields }, id),
    addProduct: (name, priceCents = 1800) =>
      saveRecord(database, 'product', { businessId, name, priceCents }),
    addMaterial: (name, costPerUnitCents) =>
      saveRecord(database, 'material', { businessId, name, unit: 'g', costPerUnitCents }),
  };
}
