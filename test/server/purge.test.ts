import { runMaintenanceLoop } from '../../server/maintenance';
import { purgeDeletedRecords } from '../../server/sync/purge';
import { pullPage, pushRows, signInDevice } from '../support/serverApi';
import { buildDeletion, buildEdit, buildRow } from '../support/serverRows';
import { pushAndListStatuses, waitUntil } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const RESTORED_AT = '2026-06-01T00:00:00.000Z';

const business = buildRow('business');
const businessId = business.id;
const material = buildRow('material', { businessId });
const product = buildRow('product', { businessId });
const link = buildRow('productMaterial', { productId: product.id, materialId: material.id });
const goal = buildRow('goal', { businessId });
const sale = buildRow('entry', { businessId, productId: product.id });
const expense = buildRow('entry', { businessId, type: 'expense' });

const server = setUpServer();
let device;

beforeEach(async () => {
  device = await signInDevice(server.url);
});

const buildTombstone = (row) => ({ ...buildDeletion(row), fields: null });
const pullRows = async (since?) => (await pullPage(device, since)).rows;
const waitForTombstone = () => waitUntil(async () => (await pullRows()).at(-1).fields === null);

function backdateRecords(dayCount) {
  return server.database.runQuery(
    'UPDATE records SET changed_at = changed_at - make_interval(days => $2) WHERE account_id = $1',
    [device.account.id, dayCount],
  );
}

async function purgeAfterDays(dayCount) {
  await backdateRecords(dayCount);
  await purgeDeletedRecords(server);
}

describe('a deleted record', () => {
  beforeEach(() => pushRows(device, [sale, buildDeletion(expense)]));

  test('keeps its fields for 30 days after it syncs, however old deletedAt is', async () => {
    await purgeAfterDays(29);
    expect(await pullRows()).toEqual([sale, buildDeletion(expense)]);
  });

  test('then becomes a tombstone', async () => {
    await purgeAfterDays(31);
    expect(await pullRows()).toEqual([sale, buildTombstone(expense)]);
  });

  test('reaches a device that last pulled before the deletion', async () => {
    await backdateRecords(60);
    await pushRows(device, [buildDeletion(sale)]);
    await purgeAfterDays(31);

    const ninetyDaysAgo = new Date(Date.now() - 90 * 86_400_000).toISOString();
    expect(await pullRows(ninetyDaysAgo)).toEqual([buildTombstone(sale)]);
  });

  test.each([
    ['an older row', expense],
    ['the deletion sent again', buildDeletion(expense)],
  ])('stays a tombstone after %s', async (_description, row) => {
    await purgeAfterDays(31);
    const { results } = await pushRows(device, [row]);
    expect(results).toMatchObject([{ status: 'stale', row: buildTombstone(expense) }]);
  });

  test('is replaced by a newer row', async () => {
    await purgeAfterDays(31);
    const edit = buildEdit(expense, {}, RESTORED_AT);
    await pushRows(device, [edit]);
    expect(await pullRows()).toEqual([sale, edit]);
  });

  test('is purged without errors by concurrent runs', async () => {
    await backdateRecords(31);
    await Promise.all(Array.from({ length: 4 }, () => purgeDeletedRecords(server)));

    expect(await pullRows()).toEqual([sale, buildTombstone(expense)]);
    expect(server.logLines.join('')).not.toContain('purge failed');
  });

  test('is purged by a server when it starts', async () => {
    await backdateRecords(31);
    await server.startInstance();
    await waitForTombstone();
    expect(await pullRows()).toEqual([sale, buildTombstone(expense)]);
  });

  test('is purged by the next maintenance run after one fails', async () => {
    await backdateRecords(31);
    const runQuery = jest.fn(server.database.runQuery).mockRejectedValueOnce(new Error('Outage'));
    const context = { database: { ...server.database, runQuery }, logger: server.logger };
    const controller = new AbortController();

    const loop = runMaintenanceLoop(context, controller.signal, 10);
    await waitForTombstone().finally(() => controller.abort());
    await loop;

    expect(server.logLines.join('')).toContain('Maintenance failed');
  });
});

describe.each([
  ['product', product, sale],
  ['material', material, link],
])('a deleted %s', (_kind, row, referringRow) => {
  beforeEach(async () => {
    await pushRows(device, [buildDeletion(row), referringRow]);
    await purgeAfterDays(31);
  });

  test('keeps its fields while a live record names it', async () => {
    expect(await pullRows()).toEqual([buildDeletion(row), referringRow]);
  });

  test('is purged once that record is deleted', async () => {
    await pushRows(device, [buildDeletion(referringRow)]);
    await purgeAfterDays(1);
    expect(await pullRows()).toEqual([buildTombstone(row), buildDeletion(referringRow)]);
  });
});

describe('a deleted business', () => {
  const liveRows = [material, product, link, goal, sale];
  const restoredBusiness = buildEdit(business, {}, RESTORED_AT);
  const tombstones = [buildTombstone(expense), buildTombstone(business)];

  beforeEach(() =>
    pushRows(device, [...liveRows, buildDeletion(expense), buildDeletion(business)]),
  );

  test('keeps its records for 30 days', async () => {
    await purgeAfterDays(29);
    expect(await pullRows()).toEqual(expect.arrayContaining(liveRows));
  });

  test('then loses its records, while another business keeps its own', async () => {
    const otherRows = ['business', 'product', 'productMaterial', 'entry'].map((kind) =>
      buildRow(kind),
    );
    await pushRows(device, otherRows);
    await purgeAfterDays(31);
    expect(await pullRows()).toEqual([...tombstones, ...otherRows]);
  });

  test('does not affect the same ids in another account', async () => {
    await backdateRecords(31);
    device = await signInDevice(server.url);
    await pushRows(device, [business, ...liveRows]);
    await purgeAfterDays(31);
    expect(await pullRows()).toEqual([business, ...liveRows]);
  });

  test('is restored after its purge with its old records, except the deleted ones', async () => {
    await purgeAfterDays(31);
    const statuses = await pushAndListStatuses(device, [expense, restoredBusiness, ...liveRows]);
    await purgeAfterDays(31);

    expect(statuses).toEqual(['stale', 'applied', ...liveRows.map(() => 'applied')]);
    expect(await pullRows()).toEqual([buildTombstone(expense), restoredBusiness, ...liveRows]);
  });

  test('is restored with the name of a deleted product that a sale shows', async () => {
    await pushRows(device, [buildDeletion(product)]);
    await purgeAfterDays(31);
    expect(await pullRows()).toContainEqual(buildTombstone(product));

    await pushRows(device, [restoredBusiness, buildDeletion(product), sale]);
    expect(await pullRows()).toContainEqual(buildDeletion(product));
  });

  test('keeps a record that arrives after the purge for 30 days of its own', async () => {
    await purgeAfterDays(31);
    await pushRows(device, [sale]);

    await purgeAfterDays(29);
    expect(await pullRows()).toEqual([...tombstones, sale]);
    await purgeAfterDays(2);
    expect(await pullRows()).toEqual(tombstones);
  });
});
