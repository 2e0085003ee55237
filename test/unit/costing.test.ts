import { formatMargin } from '@/domain/arithmetic';
import { computeMaterialCost, computeProductCost, diffUsages } from '@/domain/costing';
import { costedProductQuery, saveProduct } from '@/lib/db/catalog';
import { deleteRecord, saveRecord } from '@/lib/db/localEdits';
import { runQuery } from '@/lib/db/query';
import { createBusinessFixture } from './fixtures';

function createUsage(costCents, packQuantity, quantityPerUnit) {
  const cost = computeMaterialCost({ costCents, quantity: packQuantity });
  return { material: { ...cost, deletedAt: null }, quantityPerUnit };
}

test("costing uses a pack's exact ratio, not its rounded unit cost", () => {
  expect(computeProductCost([createUsage(2999, 4536, 200)])).toBe(132);
});

test('the sum is rounded, not each line', () => {
  expect(computeProductCost(Array(3).fill(createUsage(1, 1, 0.5)))).toBe(2);
});

test('1.005 units at 1.00 round up, which floating point would not', () => {
  expect(computeProductCost([createUsage(100, 1, 1.005)])).toBe(101);
});

test.each([
  [1250, 1800, '69.4%'],
  [-150, 400, '−37.5%'],
  [-1, 2000, '−0.1%'],
  [-1, 10_000, '0.0%'],
  [-60, 0, '—'],
])(
  'a profit of %i on a price of %i is a margin of %s',
  (profitCents, priceCents, expectedMargin) => {
    expect(formatMargin(profitCents, priceCents)).toBe(expectedMargin);
  },
);

describe('a stored product', () => {
  async function createCandle() {
    const { database, addProduct, addMaterial } = await createBusinessFixture();
    const product = await addProduct('Jar candle');
    const wax = await addMaterial('Wax', 2);
    const usages = [
      { material: wax, quantityPerUnit: 200 },
      { material: await addMaterial('Jar', 150), quantityPerUnit: 1 },
    ];
    const changeUsages = (before, after) =>
      saveProduct(database, { id: product.id, fields: product, ...diffUsages(before, after) });
    const readCost = async () =>
      computeProductCost((await runQuery(database, costedProductQuery, product.id)).usages);
    await changeUsages([], usages);
    return { database, wax, usages, changeUsages, readCost };
  }

  test("follows a change of a material's cost", async () => {
    const { database, wax, readCost } = await createCandle();
    await saveRecord(database, 'material', { ...wax, costPerUnitCents: 3 }, wax.id);
    expect(await readCost()).toBe(750);
  });

  test('leaves a deleted material out of its cost', async () => {
    const { database, wax, readCost } = await createCandle();
    await deleteRecord(database, 'material', wax.id);
    expect(await readCost()).toBe(150);
  });

  test('drops a removed link', async () => {
    const { usages, changeUsages, readCost } = await createCandle();
    await changeUsages(usages, usages.slice(0, 1));
    expect(await readCost()).toBe(400);
  });

  test('counts a material once after it is removed and linked again', async () => {
    const { usages, changeUsages, readCost } = await createCandle();
    await changeUsages(usages, []);
    await changeUsages([], usages);
    expect(await readCost()).toBe(550);
  });
});
