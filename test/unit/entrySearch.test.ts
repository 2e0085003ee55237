import { parseSearchTerms } from '@/domain/entrySearch';
import { filteredEntriesQuery } from '@/lib/db/entries';
import { deleteRecord } from '@/lib/db/localEdits';
import { runQuery } from '@/lib/db/query';
import { createBusinessFixture, createMoney } from './fixtures';

async function createSearchFixture() {
  const { database, businessId, saveEntry, addProduct } = await createBusinessFixture();
  const product = await addProduct('Jar candle');
  await saveEntry({ amountCents: 100, note: 'Crème brûlée' });
  await saveEntry({ amountCents: 200, note: '50% off' });
  await saveEntry({
    amountCents: 4550,
    type: 'expense',
    category: 'Booth fees',
    note: 'Farmers’ market',
  });
  await saveEntry({ amountCents: 4500, productId: product.id, quantity: 1, note: 'Night market' });
  const listEntries = (searchText, filter = {}) =>
    runQuery(database, filteredEntriesQuery, {
      businessId,
      searchTerms: parseSearchTerms(searchText, createMoney()),
      limit: 50,
      offset: 0,
      ...filter,
    });
  return { database, product, listEntries };
}

test.each([
  ['creme', [100]],
  ['%', [200]],
  ['_', []],
  ['45.5', [4550]],
  ['-$45.50', [4550]],
  ['45', [4500, 4550]],
  ['BOOTH', [4550]],
  ["farmers'", [4550]],
  ['jar', [4500]],
  ['  market   candle ', [4500]],
  ["'; DROP TABLE entry; --", []],
  ['null', []],
])('the search %j finds the amounts %j', async (searchText, expectedAmounts) => {
  const { listEntries } = await createSearchFixture();
  expect((await listEntries(searchText)).map((entry) => entry.amountCents)).toEqual(
    expectedAmounts,
  );
});

test.each([
  ['', { type: 'earning' }, 4800],
  ['', { category: 'Booth fees' }, -4550],
  ['market', {}, -50],
])(
  "with search %j and filter %j, a month's net covers matches beyond the page",
  async (searchText, filter, monthNetCents) => {
    const { listEntries } = await createSearchFixture();
    expect(await listEntries(searchText, { ...filter, limit: 1 })).toMatchObject([
      { monthNetCents },
    ]);
  },
);

test("an entry keeps its deleted product's name", async () => {
  const { database, product, listEntries } = await createSearchFixture();
  await deleteRecord(database, 'product', product.id);
  expect(await listEntries('jar')).toMatchObject([
    { productName: 'Jar candle', amountCents: 4500 },
  ]);
});
