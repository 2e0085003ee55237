import { accountQuery } from '@/lib/db/account';
import {
  businessUploadsQuery,
  recordCountsQuery,
  restoreProgressQuery,
  syncSummaryQuery,
  unsyncedCountsQuery,
  uploadProgressQuery,
} from '@/lib/db/syncQueries';
import {
  countRows,
  createAllKinds,
  createRecord,
  insertEntries,
  listVisibleRecords,
} from '../support/deviceRecords';
import { MemorySyncServer } from '../support/memorySyncServer';
import {
  closeAllDevices,
  createSignedInDevice,
  dropRequest,
  OWNER_EMAIL,
  TestDevice,
} from '../support/testDevice';
import { enableFakeTimers, holdNextReply, setUpGuest, setUpPhone } from './fixtures';

async function expectUnchangedGuest(phone: TestDevice) {
  expect(await phone.runQuery(accountQuery)).toMatchObject({ isGuest: true });
  expect(await listVisibleRecords(phone)).toHaveLength(6);
  expect(phone.storedTokens).toBeNull();
}

/** Lets `requestCount` more requests through, and drops all later ones. */
function disconnectAfter(device: TestDevice, requestCount: number) {
  device.interceptor = (sendRequest) => (requestCount-- > 0 ? sendRequest() : dropRequest());
}

describe('a guest', () => {
  test('sends no request on any trigger', async () => {
    enableFakeTimers();
    const { phone, businessId } = await setUpGuest();
    await phone.launchApp({ isOnline: false });

    phone.service.setOnline(true);
    phone.service.handleForeground();
    await createRecord(phone, 'entry', { businessId });
    await phone.service.syncNow();
    await jest.advanceTimersByTimeAsync(3_600_000);
    await phone.service.eraseGuestRecords();

    expect(phone.requestLog).toEqual([]);
  });

  test('has records that are counted, but not as pending', async () => {
    const { phone } = await setUpGuest();

    expect(await phone.runQuery(recordCountsQuery)).toEqual({ businessCount: 1, entryCount: 1 });
    expect(await phone.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
  });

  test.each([
    ['cancelled', null, null],
    ['refused', OWNER_EMAIL, 401],
    ['unreachable', OWNER_EMAIL, 500],
  ] as const)('is unchanged by a sign-in that ends as %s', async (status, email, failureMode) => {
    const { server, phone } = await setUpGuest();
    server.failureMode = failureMode;

    expect(await phone.signIn(email)).toEqual({ status });
    await expectUnchangedGuest(phone);
  });

  test('is unchanged by a reply that comes after 10 seconds', async () => {
    enableFakeTimers();
    const { phone } = await setUpGuest();
    const { releaseReply } = holdNextReply(phone, 'createSession');

    const outcome = phone.signIn();
    await jest.advanceTimersByTimeAsync(10_000);
    await releaseReply();

    expect(await outcome).toEqual({ status: 'timeout' });
    await expectUnchangedGuest(phone);
  });
});

describe('an upgrade', () => {
  test('gives both businesses to the account and uploads them', async () => {
    const { server, phone } = await setUpGuest();
    await createAllKinds(phone, 'Vintage finds');
    const guestRecords = await listVisibleRecords(phone);

    expect(await phone.signIn()).toEqual({ status: 'signedIn' });

    const account = await phone.runQuery(accountQuery);
    expect(account).toMatchObject({ isGuest: false, contactEmail: OWNER_EMAIL });
    expect(await phone.connection.selectRows('SELECT DISTINCT accountId FROM business')).toEqual([
      { accountId: account?.id },
    ]);
    expect(await listVisibleRecords(await createSignedInDevice(server))).toEqual(guestRecords);
  });

  test('into an account with a business of the same name keeps both, and reports it', async () => {
    const { phone } = await setUpGuest((await setUpPhone()).server);

    await phone.signIn();

    expect(await phone.runQuery(recordCountsQuery)).toEqual({ businessCount: 2, entryCount: 2 });
    expect(await phone.runQuery(syncSummaryQuery)).toMatchObject({ hasMergedGuestRecords: true });
  });

  test('loses and doubles nothing when the app is killed at any step', async () => {
    let stepIndex = 0;
    for (let wasKilled = true; wasKilled; stepIndex++) {
      const { server, phone, businessId } = await setUpGuest();
      await insertEntries(phone, 1000, () => ({ businessId }));
      const guestRecords = await listVisibleRecords(phone);
      phone.killAtStep(stepIndex);
      await phone.signIn().catch(() => undefined);
      wasKilled = !phone.isRunning;

      await phone.launchApp();
      if ((await phone.runQuery(accountQuery))?.isGuest) {
        expect(phone.storedTokens).toBeNull();
        await phone.signIn();
      }

      expect(await phone.runQuery(syncSummaryQuery)).toMatchObject({
        isFirstUploadComplete: true,
        hasMergedGuestRecords: false,
      });
      expect(await listVisibleRecords(phone)).toEqual(guestRecords);
      expect(await listVisibleRecords(await createSignedInDevice(server))).toEqual(guestRecords);
      closeAllDevices();
    }
    // Each request, commit and keychain write is two steps.
    expect(stepIndex).toBeGreaterThan(20);
  });

  test('reports its progress in total and by business, also after a restart', async () => {
    const { phone } = await setUpGuest();
    const { id: businessId } = await createRecord(
      phone,
      'business',
      { name: 'Vintage finds' },
      'ffffffff-ffff-4fff-8fff-ffffffffffff',
    );
    await insertEntries(phone, 1493, () => ({ businessId }));
    disconnectAfter(phone, 3);
    await phone.signIn();

    await phone.launchApp();

    expect(await phone.runQuery(syncSummaryQuery)).toMatchObject({
      isFirstUploadComplete: false,
      lastSyncedAt: null,
    });
    expect(await phone.runQuery(uploadProgressQuery)).toEqual({
      uploadedRowCount: 500,
      totalRowCount: 1500,
    });
    expect(await phone.runQuery(businessUploadsQuery, { limit: 50, offset: 0 })).toMatchObject([
      { name: 'Candles', entryCount: 1, isUploaded: true },
      { name: 'Vintage finds', entryCount: 1493, isUploaded: false },
    ]);
  });
});

describe('a restore on a new device', () => {
  test('is still incomplete, with its progress, after an interruption and a restart', async () => {
    const { server } = await setUpPhone();
    server.pageSize = 2;
    const tablet = await new TestDevice(server).launchApp();
    disconnectAfter(tablet, 3);
    await tablet.signIn();

    await tablet.launchApp();

    expect(await tablet.runQuery(syncSummaryQuery)).toMatchObject({ isFirstPullComplete: false });
    expect(await tablet.runQuery(restoreProgressQuery)).toEqual({
      receivedRowCount: 4,
      totalRowCount: 6,
    });
  });

  test('completes for an account without records', async () => {
    const server = new MemorySyncServer();

    const phone = await createSignedInDevice(server);

    expect(await phone.runQuery(syncSummaryQuery)).toMatchObject({
      isFirstPullComplete: true,
      lastSyncedAt: new Date(server.currentTime).toISOString(),
    });
  });
});

describe('at launch', () => {
  test('tokens without a database are discarded, and nothing is sent', async () => {
    const { server, phone } = await setUpPhone();
    const reinstalled = new TestDevice(server);
    reinstalled.storedTokens = phone.storedTokens;

    await reinstalled.launchApp();

    expect(await reinstalled.runQuery(accountQuery)).toBeNull();
    expect([reinstalled.storedTokens, reinstalled.requestLog]).toEqual([null, []]);
  });

  test.each([null, 'not JSON'])(
    'a database with the stored tokens %p needs sign-in, even offline',
    async (storedTokens) => {
      const { phone } = await setUpPhone();
      phone.storedTokens = storedTokens;

      await phone.launchApp({ isOnline: false });

      expect(phone.syncStatus).toBe('needsSignIn');
      expect(await listVisibleRecords(phone)).toHaveLength(6);
    },
  );

  test('entries saved without tokens upload after signing in again', async () => {
    const { server, phone, businessId } = await setUpPhone();
    phone.storedTokens = null;
    await phone.launchApp();
    await createRecord(phone, 'entry', { businessId });

    await phone.signIn();

    expect(await countRows(await createSignedInDevice(server), 'entry')).toBe(2);
  });

  test('a locked keychain delays sync only until it unlocks', async () => {
    const { phone, businessId } = await setUpPhone();
    phone.isKeychainLocked = true;
    await phone.launchApp();
    await createRecord(phone, 'entry', { businessId });

    phone.isKeychainLocked = false;
    phone.service.handleForeground();
    await phone.waitForSync();

    expect(await phone.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
  });
});
