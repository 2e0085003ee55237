import { RECORD_KINDS } from '@/domain/records';
import { deleteBusiness } from '@/lib/db/businesses';
import { deleteRecord } from '@/lib/db/localEdits';
import {
  countRows,
  createGoal,
  createRecord,
  editRecord,
  insertEntries,
  listVisibleRecords,
  readRecord,
} from '../support/deviceRecords';
import { DAY_MS } from '../support/memoryAccountStore';
import type { MemorySyncServer } from '../support/memorySyncServer';
import {
  createSignedInDevice,
  dropReply,
  dropRequest,
  syncDevices,
  type TestDevice,
} from '../support/testDevice';
import { setUpGuest, setUpPhone, setUpTwoDevices } from './fixtures';

/** Asserts that `devices` and a newly signed-in one all show the same `recordCount` records. */
async function expectSameRecords(
  server: MemorySyncServer,
  devices: TestDevice[],
  recordCount: number,
) {
  const serverRecords = await listVisibleRecords(await createSignedInDevice(server));
  expect(serverRecords).toHaveLength(recordCount);
  for (const device of devices) expect(await listVisibleRecords(device)).toEqual(serverRecords);
}

describe('the purge', () => {
  test.each([
    [29, 1],
    [30, 0],
  ])('%i days after an old deletion synced, leaves %i rows', async (dayCount, rowCount) => {
    const { server, phone, entry } = await setUpPhone();
    await deleteRecord(phone.database, 'entry', entry.id);
    server.advanceDays(60);
    await syncDevices(phone);

    server.advanceDays(dayCount);
    await syncDevices(phone);

    expect(await countRows(phone, 'entry')).toBe(rowCount);
  });

  test("drops a guest's deletion at launch, once it is over 30 days old", async () => {
    const { server, phone, entry } = await setUpGuest();
    await deleteRecord(phone.database, 'entry', entry.id);
    server.advanceDays(31);

    await phone.launchApp();

    expect(await countRows(phone, 'entry')).toBe(0);
    expect(await listVisibleRecords(phone)).toHaveLength(5);
  });

  test.each(['product', 'material'] as const)(
    'keeps a deleted %s until no live row names it',
    async (kind) => {
      const { server, phone, ...records } = await setUpPhone();
      await deleteRecord(phone.database, kind, records[kind].id);
      await syncDevices(phone);
      server.advanceDays(31);
      await syncDevices(phone);
      expect(await countRows(phone, kind)).toBe(1);

      await deleteRecord(phone.database, 'entry', records.entry.id);
      await deleteRecord(phone.database, 'productMaterial', records.productMaterial.id);
      server.advanceDays(1);
      await syncDevices(phone);

      expect(await countRows(phone, kind)).toBe(0);
    },
  );

  test('drops all the records of a deleted business', async () => {
    const { server, phone, businessId } = await setUpPhone();
    await deleteBusiness(phone.database, businessId);
    await syncDevices(phone);

    server.advanceDays(31);
    await syncDevices(phone);

    for (const table of [...RECORD_KINDS, 'dailyTotal'])
      expect(await countRows(phone, table)).toBe(0);
  });

  test('does not block a goal that is set again on a clock behind its deletion', async () => {
    const { server, phone, tablet, goal, businessId } = await setUpTwoDevices();
    tablet.clockOffsetMs = 365 * DAY_MS;
    await deleteRecord(tablet.database, 'goal', goal.id);
    await syncDevices(tablet, phone);
    server.advanceDays(31);
    await syncDevices(phone);

    await createGoal(phone, businessId);
    await syncDevices(phone, tablet);

    await expectSameRecords(server, [phone, tablet], 6);
  });
});

test.each([
  {
    name: 'a tombstone deletes the row on a device that was away',
    isEdited: false,
    recordCount: 5,
  },
  { name: 'a newer edit replaces a tombstone', isEdited: true, recordCount: 6 },
])('$name', async ({ isEdited, recordCount }) => {
  const { server, phone, tablet, entry } = await setUpTwoDevices();
  await deleteRecord(phone.database, 'entry', entry.id);
  await syncDevices(phone);
  server.advanceDays(90);
  if (isEdited) await editRecord(tablet, 'entry', entry.id, { amountCents: 1 });

  await syncDevices(phone, tablet, phone);

  await expectSameRecords(server, [phone, tablet], recordCount);
});

describe('a business that the tablet deleted', () => {
  /** The phone's clock is behind, so only its sync state can show that a sale was unseen. */
  async function setUpDeletion() {
    const fixture = await setUpTwoDevices();
    fixture.phone.clockOffsetMs = -365 * DAY_MS;
    await deleteBusiness(fixture.tablet.database, fixture.businessId);
    return fixture;
  }

  test('stays deleted when the phone has no new entry', async () => {
    const { server, phone, tablet } = await setUpDeletion();

    await syncDevices(tablet, phone, tablet);

    await expectSameRecords(server, [phone, tablet], 0);
  });

  test.each([0, 90])('is restored by an unsynced sale after %i days', async (dayCount) => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    await createRecord(phone, 'entry', { businessId });
    await syncDevices(tablet);
    server.advanceDays(dayCount);

    await syncDevices(tablet, phone, tablet);

    await expectSameRecords(server, [phone, tablet], 7);
  });

  test('is restored by a newer sale, even if the phone never syncs again', async () => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    phone.clockOffsetMs = 1000;
    await createRecord(phone, 'entry', { businessId });

    await syncDevices(phone, tablet);

    await expectSameRecords(server, [tablet], 7);
  });

  test("is restored when the deletion arrives between the phone's pull and push", async () => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    await createRecord(phone, 'entry', { businessId });
    phone.interceptNext('pushRows', (sendRequest) => syncDevices(tablet).then(sendRequest));

    await syncDevices(phone, tablet);

    await expectSameRecords(server, [phone, tablet], 7);
  });

  test('is restored by a sale from a form that was open when the deletion arrived', async () => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    await syncDevices(tablet, phone);
    await createRecord(phone, 'entry', { businessId });

    await syncDevices(phone, tablet);

    await expectSameRecords(server, [phone, tablet], 7);
  });

  test('is restored whole when the server purges it before the restoration is pushed', async () => {
    const { server, phone, tablet, businessId, product } = await setUpDeletion();
    await editRecord(tablet, 'product', product.id, { priceCents: 1 });
    await syncDevices(tablet);
    await createRecord(phone, 'entry', { businessId });
    phone.interceptNext('pushRows', dropRequest);
    await phone.service.syncNow();
    server.advanceDays(90);

    await syncDevices(phone);

    await expectSameRecords(server, [phone], 7);
  });

  test('is restored with the names of its deleted products', async () => {
    const { server, phone, tablet, businessId, product } = await setUpDeletion();
    await deleteRecord(tablet.database, 'product', product.id);
    await syncDevices(tablet);
    await createRecord(phone, 'entry', { businessId });
    server.advanceDays(90);

    await syncDevices(phone);

    expect(
      await readRecord(await createSignedInDevice(server), 'product', product.id),
    ).toMatchObject({ name: product.name, deletedAt: expect.any(String) });
  });

  test('returns whole to a device that purged it before the server did', async () => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    await syncDevices(tablet);
    tablet.clockOffsetMs = 31 * DAY_MS;
    await createRecord(phone, 'entry', { businessId });

    await syncDevices(tablet, phone, tablet);

    await expectSameRecords(server, [phone, tablet], 7);
  });

  test('gets back the records that only a third device, also away, still has', async () => {
    const { server, phone, tablet, businessId } = await setUpDeletion();
    const thirdDevice = await createSignedInDevice(server);
    await createRecord(thirdDevice, 'entry', { businessId });
    await createRecord(phone, 'entry', { businessId });
    await syncDevices(thirdDevice, tablet);
    server.advanceDays(90);

    await syncDevices(phone, thirdDevice, phone);

    await expectSameRecords(server, [phone, thirdDevice], 8);
  });
});

test('a business deleted with unsynced entries stays deleted after a lost reply', async () => {
  const { server, phone, businessId } = await setUpPhone();
  await insertEntries(phone, 1500, () => ({ businessId }));
  await deleteBusiness(phone.database, businessId);
  phone.interceptNext('pushRows', dropReply);
  await phone.service.syncNow();

  await syncDevices(phone);

  await expectSameRecords(server, [phone], 0);
});
