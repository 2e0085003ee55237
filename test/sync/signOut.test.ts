import { RECORD_KINDS } from '@/domain/records';
import type { AccountSwitch } from '@/lib/account/types';
import { accountQuery, createGuestAccount } from '@/lib/db/account';
import {
  countRows,
  createAllKinds,
  createRecord,
  listVisibleRecords,
} from '../support/deviceRecords';
import {
  createSignedInDevice,
  dropReply,
  dropRequest,
  forwardRequest,
  OTHER_EMAIL,
  OWNER_EMAIL,
  syncDevices,
  type TestDevice,
} from '../support/testDevice';
import {
  enableFakeTimers,
  holdNextReply,
  setUpGuest,
  setUpPhone,
  setUpTwoDevices,
} from './fixtures';

async function expectEmptyDevice(device: TestDevice) {
  for (const table of [...RECORD_KINDS, 'dailyTotal', 'account', 'syncCursor', 'archivedRecord']) {
    expect([table, await countRows(device, table)]).toEqual([table, 0]);
  }
  expect(device.storedTokens).toBeNull();
}

/** An offline phone with six synced records and one pending entry. */
async function setUpPendingEntry() {
  const fixture = await setUpPhone();
  fixture.phone.service.setOnline(false);
  await createRecord(fixture.phone, 'entry', { businessId: fixture.businessId });
  return { ...fixture, records: await listVisibleRecords(fixture.phone) };
}

describe('signing out', () => {
  test('with nothing pending removes the records and revokes the tokens', async () => {
    const { server, phone } = await setUpPhone();
    const { refreshToken } = JSON.parse(phone.storedTokens!);
    server.expireAccessTokens();

    expect(await phone.service.signOut()).toEqual({ status: 'signedOut' });

    await expectEmptyDevice(phone);
    await expect(server.api.refreshSession(refreshToken)).rejects.toMatchObject({ status: 401 });
  });

  test('syncs pending changes first', async () => {
    const { server, phone, businessId } = await setUpPhone();
    await createRecord(phone, 'entry', { businessId });

    expect(await phone.service.signOut()).toEqual({ status: 'signedOut' });
    expect(await countRows(await createSignedInDevice(server), 'entry')).toBe(2);
  });

  test('asks for confirmation, with the count, when the sync takes over 5 seconds', async () => {
    enableFakeTimers();
    const { server, phone, businessId } = await setUpPhone();
    await createRecord(phone, 'entry', { businessId });
    server.failureMode = 'timeout';

    const outcome = phone.service.signOut();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(await outcome).toMatchObject({ status: 'needsConfirmation', unsyncedCount: 1 });
    expect(await phone.runQuery(accountQuery)).not.toBeNull();
  });

  test('offline hides the records, and uploads them when the account returns', async () => {
    const { server, phone, records } = await setUpPendingEntry();
    await phone.signOut();
    expect([await phone.runQuery(accountQuery), await listVisibleRecords(phone)]).toEqual([
      null,
      [],
    ]);

    await phone.launchApp();
    await phone.signIn();

    expect(await listVisibleRecords(phone)).toEqual(records);
    expect(await listVisibleRecords(await createSignedInDevice(server))).toEqual(records);
  });

  test("merges the hidden records with a later guest's", async () => {
    const { server, phone } = await setUpPendingEntry();
    await phone.signOut();
    await createGuestAccount(phone.database);
    await createAllKinds(phone);
    phone.service.setOnline(true);

    await phone.signIn();

    expect(await listVisibleRecords(await createSignedInDevice(server))).toHaveLength(13);
  });

  test.each([
    [OTHER_EMAIL, 0],
    [OWNER_EMAIL, 7],
  ])('discards a late pull reply once %s has signed in', async (email, recordCount) => {
    const { phone, tablet, businessId } = await setUpTwoDevices();
    await createRecord(tablet, 'entry', { businessId });
    await syncDevices(tablet);
    const { requestArrival, releaseReply } = holdNextReply(phone, 'pullRows');
    void phone.service.syncNow();
    await requestArrival;
    await phone.signOut();
    phone.interceptNext('pullRows', dropRequest);
    await phone.signIn(email);

    await releaseReply();

    expect(await countRows(phone, 'entry')).toBe(0);
    await syncDevices(phone);
    expect(await listVisibleRecords(phone)).toHaveLength(recordCount);
  });
});

describe('signing in again as a different account', () => {
  test('asks first, and changes nothing when abandoned', async () => {
    const { phone, records } = await setUpPendingEntry();
    const { storedTokens } = phone;

    const outcome = (await phone.signIn(OTHER_EMAIL)) as AccountSwitch;
    outcome.abandonSwitch();

    expect(outcome).toMatchObject({
      status: 'differentAccount',
      contactEmail: OTHER_EMAIL,
      unsyncedCount: 1,
    });
    expect([phone.storedTokens, await listVisibleRecords(phone)]).toEqual([storedTokens, records]);
  });

  test('when confirmed, moves no record between the accounts and loses none', async () => {
    const { phone, records } = await setUpPendingEntry();

    await ((await phone.signIn(OTHER_EMAIL)) as AccountSwitch).confirmSwitch();
    await syncDevices(phone);

    expect(await phone.runQuery(accountQuery)).toMatchObject({ contactEmail: OTHER_EMAIL });
    expect([await listVisibleRecords(phone), phone.pushedRowCounts]).toEqual([[], []]);
    await ((await phone.signIn(OWNER_EMAIL)) as AccountSwitch).confirmSwitch();
    expect(await listVisibleRecords(phone)).toEqual(records);
  });

  test("another account's stored tokens are never used", async () => {
    const { server, phone } = await setUpPendingEntry();
    phone.storedTokens = (await createSignedInDevice(server, OTHER_EMAIL)).storedTokens;

    await phone.launchApp();

    expect([phone.syncStatus, phone.requestLog]).toEqual(['needsSignIn', []]);
  });
});

describe('deleting the account', () => {
  test('erases the server and then the device', async () => {
    const { server, phone } = await setUpPhone();

    expect(await phone.service.deleteAccount()).toEqual({ status: 'deleted' });

    await expectEmptyDevice(phone);
    expect(await listVisibleRecords(await createSignedInDevice(server))).toEqual([]);
  });

  test.each([
    ['offline', false, null],
    ['unreachable', true, 500],
    ['needsSignIn', true, 401],
  ] as const)('keeps the records when the outcome is %s', async (status, isOnline, failureMode) => {
    const { server, phone } = await setUpPhone();
    phone.service.setOnline(isOnline);
    server.failureMode = failureMode;

    expect(await phone.service.deleteAccount()).toEqual({ status });
    expect(await listVisibleRecords(phone)).toHaveLength(6);
  });

  test.each([
    ['a second attempt', (phone: TestDevice) => phone.service.deleteAccount()],
    ['the next launch', (phone: TestDevice) => phone.launchApp()],
  ])('after a lost reply, is confirmed by %s', async (_name, reachServer) => {
    const { phone } = await setUpPhone();
    phone.interceptor = dropReply;
    expect(await phone.service.deleteAccount()).toEqual({ status: 'unreachable' });
    await phone.waitForSync();
    phone.interceptor = forwardRequest;

    await reachServer(phone);

    await expectEmptyDevice(phone);
  });

  test('leaves another device its records, even one whose own attempt once failed', async () => {
    const { phone, tablet } = await setUpTwoDevices();
    tablet.interceptNext('deleteAccount', dropRequest);
    await tablet.service.deleteAccount();
    await tablet.waitForSync();

    await phone.service.deleteAccount();
    await tablet.service.syncNow();

    expect(tablet.syncStatus).toBe('needsSignIn');
    expect(await listVisibleRecords(tablet)).toHaveLength(6);
  });
});

describe("erasing a guest's records", () => {
  test('empties the device', async () => {
    const { phone } = await setUpGuest();

    await phone.service.eraseGuestRecords();

    await expectEmptyDevice(phone);
  });

  test("keeps a signed-out account's hidden records", async () => {
    const { phone, records } = await setUpPendingEntry();
    await phone.signOut();
    await createGuestAccount(phone.database);

    await phone.service.eraseGuestRecords();

    await phone.signIn();
    expect(await listVisibleRecords(phone)).toEqual(records);
  });
});
