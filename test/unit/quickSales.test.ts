import fc from 'fast-check';
import { deleteRecord, saveRecord } from '@/lib/db/localEdits';
import { runQuery } from '@/lib/db/query';
import { quickSalesQuery } from '@/lib/db/quickSales';
import { createBusinessFixture, TODAY } from './fixtures';

const YESTERDAY = '2026-05-14';

async function createTileFixture() {
  const fixture = await createBusinessFixture();
  const { database, businessId, saveEntry } = fixture;
  return {
    ...fixture,
    readTiles: async () =>
      (await runQuery(database, quickSalesQuery, { businessId, today: TODAY })).tiles,
    sellProduct: (product, fields = {}) =>
      saveEntry({ productId: product.id, quantity: 1, amountCents: product.priceCents, ...fields }),
  };
}

test('products are ordered by their earlier sales, then by name', async () => {
  const { addProduct, sellProduct, readTiles } = await createTileFixture();
  await addProduct('Melts');
  await addProduct('Gift set');
  await sellProduct(await addProduct('Tea lights'), { date: YESTERDAY });
  expect((await readTiles()).map((tile) => tile.productName)).toEqual([
    'Tea lights',
    'Gift set',
    'Melts',
  ]);
});

test("a product's tile counts the units sold today", async () => {
  const { addProduct, sellProduct, readTiles } = await createTileFixture();
  const product = await addProduct('Melts', 600);
  await sellProduct(product, { date: YESTERDAY });
  await sellProduct(product);
  await sellProduct(product, { quantity: 3, amountCents: 1500 });
  expect((await readTiles())[0]).toMatchObject({ amountCents: 600, todayCount: 4 });
});

test('the latest sale has a tile even when products fill the grid', async () => {
  const { addProduct, saveEntry, readTiles } = await createTileFixture();
  for (let index = 0; index < 12; index += 1) await addProduct(`Product ${index}`);
  await saveEntry({ amountCents: 725 });
  expect((await readTiles()).at(-1)).toMatchObject({ amountCents: 725, productId: null });
});

test('no tile offers a price from before today’s price change', async () => {
  const { database, addProduct, sellProduct, readTiles } = await createTileFixture();
  const product = await addProduct('Melts', 600);
  await sellProduct(product, { date: YESTERDAY });
  await saveRecord(database, 'product', { ...product, priceCents: 700 }, product.id);
  expect(await readTiles()).toMatchObject([{ amountCents: 700 }]);
});

test('a deleted product has no tile', async () => {
  const { database, addProduct, sellProduct, readTiles } = await createTileFixture();
  const product = await addProduct('Melts');
  await sellProduct(product);
  await deleteRecord(database, 'product', product.id);
  expect(await readTiles()).toEqual([]);
});

test('a free product has no tile, since an entry cannot be 0', async () => {
  const { addProduct, readTiles } = await createTileFixture();
  await addProduct('Tester', 0);
  expect(await readTiles()).toEqual([]);
});

test("logging a tile's sale never moves a tile", async () => {
  const saleArbitrary = fc.record({
    productIndex: fc.nat(14),
    amountCents: fc.constantFrom(500, 600, 900, 1800),
    category: fc.constantFrom('Sales', 'Tips'),
    date: fc.constantFrom('2026-05-01', YESTERDAY, TODAY),
  });
  const property = fc.asyncProperty(
    fc.nat(12),
    fc.array(saleArbitrary, { maxLength: 25, size: 'max' }),
    fc.array(fc.nat(), { minLength: 6 }),
    async (productCount, sales, tapIndexes) => {
      const { addProduct, saveEntry, readTiles } = await createTileFixture();
      const products = [];
      for (let index = 0; index < productCount; index += 1)
        products.push(await addProduct(`Product ${index}`));
      for (const { productIndex, ...fields } of sales) {
        const product = products[productIndex];
        await saveEntry({ ...fields, ...(product && { productId: product.id, quantity: 1 }) });
      }
      const tiles = await readTiles();
      fc.pre(tiles.length > 0);

      for (const tapIndex of tapIndexes) {
        await saveEntry(tiles[tapIndex % tiles.length]);
        expect((await readTiles()).slice(0, tiles.length).map((tile) => tile.key)).toEqual(
          tiles.map((tile) => tile.key),
        );
      }
    },
  );
  await fc.assert(property, { seed: 3, numRuns: 100 });
});

test('of the one-off sales before today, only the latest has a tile', async () => {
  const { saveEntry, readTiles } = await createTileFixture();
  for (const amountCents of [100, 200, 300]) await saveEntry({ amountCents, date: YESTERDAY });
  expect(await readTiles()).toMatchObject([{ amountCents: 300 }]);
});
