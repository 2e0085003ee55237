import { RECORD_KINDS } from '@/domain/records';
import { deleteRecord, restoreRecord } from '@/lib/db/localEdits';
import { recordCountsQuery, rejectedRowsQuery, unsyncedCountsQuery } from '@/lib/db/syncQueries';
import {
  countRows,
  createGoal,
  createLink,
  createRecord,
  editRecord,
  insertEntries,
  listVisibleRecords,
  readRecord,
} from '../support/deviceRecords';
import { DAY_MS } from '../support/memoryAccountStore';
import { createSignedInDevice, dropReply, dropRequest, syncDevices } from '../support/testDevice';
import { setUpPhone, setUpTwoDevices } from './fixtures';

test('all six kinds of record reach a second device', async () => {
  const { phone, tablet } = await setUpTwoDevices();

  const records = await listVisibleRecords(tablet);

  expect(records.map(({ kind }) => kind)).toEqual(RECORD_KINDS);
  expect(records).toEqual(await listVisibleRecords(phone));
});

test('deleting two entries and undoing one reaches another device', async () => {
  const { phone, tablet, entry, businessId } = await setUpTwoDevices();
  const undoneEntry = await createRecord(phone, 'entry', { businessId });
  await deleteRecord(phone.database, 'entry', entry.id);
  await deleteRecord(phone.database, 'entry', undoneEntry.id);
  await syncDevices(phone, tablet);

  await restoreRecord(phone.database, 'entry', undoneEntry.id);
  await syncDevices(phone, tablet);

  expect(await readRecord(tablet, 'entry', undoneEntry.id)).toMatchObject({ deletedAt: null });
  expect(await tablet.runQuery(recordCountsQuery)).toMatchObject({ entryCount: 1 });
});

describe('push results', () => {
  test('a row that is edited during its push stays pending', async () => {
    const { phone, entry } = await setUpPhone();
    await editRecord(phone, 'entry', entry.id, { amountCents: 1 });
    phone.interceptNext('pushRows', async (sendRequest) => {
      await editRecord(phone, 'entry', entry.id, { amountCents: 2 });
      phone.interceptor = dropRequest;
      return sendRequest();
    });

    await phone.service.syncNow();

    expect(await readRecord(phone, 'entry', entry.id)).toMatchObject({
      amountCents: 2,
      syncState: 'pending',
    });
  });

  test.each([
    { name: "a stale row takes the server's copy", hasNewerEdit: false, amountCents: 2 },
    { name: 'a stale row keeps a newer local edit', hasNewerEdit: true, amountCents: 3 },
  ])('$name', async ({ hasNewerEdit, amountCents }) => {
    const { server, phone, tablet, entry } = await setUpTwoDevices();
    await editRecord(phone, 'entry', entry.id, { amountCents: 1 });
    phone.interceptNext('pushRows', async (sendRequest) => {
      server.currentTime += 1000;
      await editRecord(tablet, 'entry', entry.id, { amountCents: 2 });
      await syncDevices(tablet);
      server.currentTime += 1000;
      if (hasNewerEdit) await editRecord(phone, 'entry', entry.id, { amountCents: 3 });
      return sendRequest();
    });

    await syncDevices(phone);

    expect(await readRecord(phone, 'entry', entry.id)).toMatchObject({
      amountCents,
      syncState: 'synced',
    });
  });

  test('a rejected row is kept and listed, and the other rows go through', async () => {
    const { phone, tablet, businessId } = await setUpTwoDevices();
    await insertEntries(phone, 3, (index) => ({ businessId, amountCents: index }));

    await syncDevices(phone, phone, tablet);

    expect(phone.pushedRowCounts).toEqual([3]);
    expect(await countRows(tablet, 'entry')).toBe(3);
    expect(await phone.runQuery(unsyncedCountsQuery)).toEqual({
      unsyncedCount: 1,
      rejectedCount: 1,
    });
    expect(await phone.runQuery(rejectedRowsQuery, { limit: 50, offset: 0 })).toMatchObject([
      {
        kind: 'entry',
        name: 'Sales, 2026-03-01',
        businessId,
        reason: expect.stringContaining('amountCents'),
      },
    ]);
  });

  test('a rejected row syncs once it is corrected', async () => {
    const { phone, businessId } = await setUpPhone();
    const id = phone.generateId();
    await insertEntries(phone, 1, () => ({ id, businessId, amountCents: 0 }));
    await syncDevices(phone);

    await editRecord(phone, 'entry', id, { amountCents: 500 });
    await syncDevices(phone);

    expect(await readRecord(phone, 'entry', id)).toMatchObject({ syncState: 'synced' });
  });
});

describe('pulled rows', () => {
  test.each([
    { localAge: 'older', clockOffsetMs: -1, amountCents: 200 },
    { localAge: 'as old', clockOffsetMs: 0, amountCents: 200 },
    { localAge: 'newer', clockOffsetMs: 1, amountCents: 100 },
  ])(
    'against an unsynced row that is $localAge, both devices end at $amountCents',
    async ({ clockOffsetMs, amountCents }) => {
      const { server, phone, tablet, entry } = await setUpTwoDevices();
      server.advanceDays(1);
      phone.clockOffsetMs = clockOffsetMs;
      await editRecord(phone, 'entry', entry.id, { amountCents: 100 });
      await editRecord(tablet, 'entry', entry.id, { amountCents: 200 });

      await syncDevices(tablet, phone, tablet);

      expect(await readRecord(phone, 'entry', entry.id)).toMatchObject({ amountCents });
      expect(await readRecord(tablet, 'entry', entry.id)).toMatchObject({ amountCents });
    },
  );

  test('a device does not download what it has just uploaded', async () => {
    const { server, phone } = await setUpPhone();
    const pullRows = jest.spyOn(server.api, 'pullRows');

    await syncDevices(phone);

    expect(await pullRows.mock.results[0]?.value).toMatchObject({ rows: [] });
  });

  test("another device's push between the pull and the push is not skipped", async () => {
    const { phone, tablet, businessId } = await setUpTwoDevices();
    await createRecord(phone, 'entry', { businessId });
    const { id } = await createRecord(tablet, 'entry', { businessId });
    phone.interceptNext('pushRows', (sendRequest) => syncDevices(tablet).then(sendRequest));

    await syncDevices(phone);

    expect(await readRecord(phone, 'entry', id)).not.toBeNull();
  });

  test('a page that fails to commit is pulled again', async () => {
    const { server, phone, tablet, businessId } = await setUpTwoDevices();
    await insertEntries(tablet, 6, (index) => ({ businessId, amountCents: index + 1 }));
    await syncDevices(tablet);
    server.pageSize = 2;
    await phone.connection.runScript(`
      CREATE TRIGGER failInsert BEFORE INSERT ON entry WHEN NEW.amountCents = 4
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`);
    await phone.service.syncNow();
    expect([phone.syncStatus, await countRows(phone, 'entry')]).toEqual(['failed', 3]);

    await phone.connection.runScript('DROP TRIGGER failInsert');
    await syncDevices(phone);

    expect(await countRows(phone, 'entry')).toBe(7);
  });

  test('records that arrive in pages before their parents are kept', async () => {
    const { server, phone, businessId, product } = await setUpPhone();
    await editRecord(phone, 'product', product.id, { name: 'Tin candle' });
    await editRecord(phone, 'business', businessId, { name: 'Wicks' });
    await syncDevices(phone);
    server.pageSize = 1;

    const tablet = await createSignedInDevice(server);

    expect(await listVisibleRecords(tablet)).toEqual(await listVisibleRecords(phone));
  });
});

test.each([
  ['request', dropRequest],
  ['reply', dropReply],
])('an entry arrives exactly once after a lost %s', async (_name, interceptor) => {
  const { phone, tablet, businessId } = await setUpTwoDevices();
  const { id } = await createRecord(phone, 'entry', { businessId });
  phone.interceptNext('pushRows', interceptor);
  await phone.service.syncNow();
  expect(await readRecord(phone, 'entry', id)).toMatchObject({ syncState: 'pending' });

  await syncDevices(phone, tablet);

  expect(await readRecord(phone, 'entry', id)).toMatchObject({ syncState: 'synced' });
  expect(await countRows(tablet, 'entry')).toBe(2);
});

test('an edit on a clock a year behind replaces one from a clock a year ahead', async () => {
  const { phone, tablet, entry } = await setUpTwoDevices();
  phone.clockOffsetMs = 365 * DAY_MS;
  tablet.clockOffsetMs = -365 * DAY_MS;
  await editRecord(phone, 'entry', entry.id, { amountCents: 1 });
  await syncDevices(phone, tablet);

  await editRecord(tablet, 'entry', entry.id, { amountCents: 2 });
  await syncDevices(tablet, phone);

  expect(await readRecord(phone, 'entry', entry.id)).toMatchObject({ amountCents: 2 });
});

test('two offline devices that create the same goal and link end with one of each', async () => {
  const { phone, tablet, product, businessId } = await setUpTwoDevices();
  const business = await createRecord(phone, 'business');
  const material = await createRecord(phone, 'material', { businessId });
  await syncDevices(phone, tablet);
  for (const [index, device] of [phone, tablet].entries()) {
    await createGoal(device, business.id, index + 1);
    await createLink(device, product.id, material.id, index + 1);
  }

  await syncDevices(phone, tablet, phone);

  expect([await countRows(phone, 'goal'), await countRows(phone, 'productMaterial')]).toEqual([
    2, 2,
  ]);
  expect(await listVisibleRecords(tablet)).toEqual(await listVisibleRecords(phone));
});

describe('batches', () => {
  test('hold at most 500 rows', async () => {
    const { phone, businessId } = await setUpPhone();
    await insertEntries(phone, 1200, () => ({ businessId }));

    await syncDevices(phone);

    expect(phone.pushedRowCounts).toEqual([500, 500, 200]);
  });

  test('stay under 5 MB when every character of each note is escaped', async () => {
    const { phone, businessId } = await setUpPhone();
    await insertEntries(phone, 1000, () => ({ businessId, note: '\u0001'.repeat(1000) }));

    await syncDevices(phone);

    expect(await phone.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
  });
});
