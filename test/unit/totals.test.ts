import fc from 'fast-check';
import { getYearRange } from '@/domain/calendar';
import { MAX_AMOUNT_CENTS } from '@/domain/limits';
import { businessesQuery } from '@/lib/db/businesses';
import { filteredEntriesQuery } from '@/lib/db/entries';
import { deleteRecord, restoreRecord, revertRecord } from '@/lib/db/localEdits';
import { runQuery } from '@/lib/db/query';
import { categoryTotalsQuery, periodTotalsQuery, rangeTotalsQuery } from '@/lib/db/totals';
import { createBusinessFixture } from './fixtures';

const operationArbitrary = fc.record({
  action: fc.constantFrom('create', 'create', 'edit', 'delete', 'undo'),
  targetIndex: fc.nat(),
  fields: fc.record({
    type: fc.constantFrom('earning', 'expense'),
    amountCents: fc.oneof(fc.integer({ min: 1, max: 50_000 }), fc.constant(MAX_AMOUNT_CENTS)),
    date: fc.constantFrom('2026-01-01', '2026-01-31', '2026-02-01', '2026-12-31'),
    category: fc.constantFrom('Sales', 'Other'),
  }),
});

/** Applies `operations` to the database and to a plain list, and returns the list's live entries. */
async function applyOperations({ database, saveEntry }, operations) {
  let entries = [];
  let lastChange = null;
  for (const { action, targetIndex, fields } of operations) {
    const entriesBefore = entries;
    const target = entries[targetIndex % entries.length];
    const otherEntries = entries.filter((entry) => entry !== target);
    if (action === 'undo' && lastChange) {
      await lastChange.undoChange();
      entries = lastChange.entriesBefore;
      lastChange = null;
    } else if (action === 'delete' && target) {
      await deleteRecord(database, 'entry', target.id);
      entries = otherEntries;
      lastChange = { entriesBefore, undoChange: () => restoreRecord(database, 'entry', target.id) };
    } else if (action === 'edit' && target) {
      entries = [...otherEntries, await saveEntry(fields, target.id)];
      lastChange = {
        entriesBefore,
        undoChange: () => revertRecord(database, 'entry', target.id, target),
      };
    } else {
      const entry = await saveEntry(fields);
      entries = [...entries, entry];
      lastChange = {
        entriesBefore,
        undoChange: () => revertRecord(database, 'entry', entry.id, null),
      };
    }
  }
  return entries;
}

function sumNet(entries, datePrefix = '') {
  return entries
    .filter((entry) => entry.date.startsWith(datePrefix))
    .reduce((sum, entry) => sum + (entry.type === 'earning' ? 1 : -1) * entry.amountCents, 0);
}

function assertAfterAnyOperations(assertTotals) {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { maxLength: 40, size: 'max' }),
    async (operations) => {
      const fixture = await createBusinessFixture();
      const entries = await applyOperations(fixture, operations);
      const scope = { businessId: fixture.businessId, ...getYearRange(2026), limit: 3, offset: 0 };
      await assertTotals(entries, (query, parameters) =>
        runQuery(fixture.database, query, { ...scope, ...parameters }),
      );
    },
  );
  return fc.assert(property, { seed: 2, numRuns: 40 });
}

describe('after any saves, edits, deletes and undos, the plain sum of live entries equals', () => {
  test('the range totals', () =>
    assertAfterAnyOperations(async (entries, readQuery) => {
      const earningsCents = sumNet(entries.filter((entry) => entry.type === 'earning'));
      const netCents = sumNet(entries);
      expect(await readQuery(rangeTotalsQuery)).toEqual({
        earningsCents,
        expensesCents: earningsCents - netCents,
        netCents,
        entryCount: entries.length,
      });
    }));

  test.each([
    ['day', 10],
    ['month', 7],
  ])('the net of each %s', (unit, prefixLength) =>
    assertAfterAnyOperations(async (entries, readQuery) => {
      const periods = [
        ...new Set(entries.map((entry) => entry.date.slice(0, prefixLength))),
      ].sort();
      expect(await readQuery(periodTotalsQuery, { unit })).toMatchObject(
        periods.map((period) => ({ period, netCents: sumNet(entries, period) })),
      );
    }),
  );

  test('the total of each category', () =>
    assertAfterAnyOperations(async (entries, readQuery) => {
      const expectedTotals = {};
      for (const { type, category, amountCents } of entries) {
        expectedTotals[type + category] = (expectedTotals[type + category] ?? 0) + amountCents;
      }
      const rows = await readQuery(categoryTotalsQuery);
      expect(
        Object.fromEntries(rows.map((row) => [row.type + row.category, row.amountCents])),
      ).toEqual(expectedTotals);
    }));

  test("the entry list's month nets", () =>
    assertAfterAnyOperations(async (entries, readQuery) => {
      const newestDates = entries
        .map((entry) => entry.date)
        .sort()
        .reverse()
        .slice(0, 3);
      expect(await readQuery(filteredEntriesQuery)).toMatchObject(
        newestDates.map((date) => ({ date, monthNetCents: sumNet(entries, date.slice(0, 7)) })),
      );
    }));

  test("the business picker's net", () =>
    assertAfterAnyOperations(async (entries, readQuery) => {
      expect(await readQuery(businessesQuery)).toMatchObject([{ netCents: sumNet(entries) }]);
    }));
});
