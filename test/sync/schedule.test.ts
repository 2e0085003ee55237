import { unsyncedCountsQuery } from '@/lib/db/syncQueries';
import { createRecord, insertEntries } from '../support/deviceRecords';
import type { TestDevice } from '../support/testDevice';
import { enableFakeTimers, holdNextReply, setUpPhone } from './fixtures';

beforeEach(enableFakeTimers);

const advanceSeconds = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** Returns an array that collects the time of each sync, in seconds from now. */
function recordSyncTimes(phone: TestDevice) {
  const startTime = Date.now();
  const syncTimes: number[] = [];
  phone.interceptor = (sendRequest, method) => {
    if (method === 'pullRows') syncTimes.push((Date.now() - startTime) / 1000);
    return sendRequest();
  };
  return syncTimes;
}

test.each<[string, (phone: TestDevice) => unknown]>([
  ['launch', (phone) => phone.launchApp()],
  ['return to the foreground', (phone) => phone.service.handleForeground()],
  ['reconnection', (phone) => [false, true].forEach((value) => phone.service.setOnline(value))],
  ['"Sync now"', (phone) => phone.service.syncNow()],
])('syncs at once on %s', async (_name, triggerSync) => {
  const { phone } = await setUpPhone();

  await triggerSync(phone);
  await phone.waitForSync();

  expect(phone.requestLog).toEqual(['pullRows']);
});

test('syncs every 5 minutes while online', async () => {
  const syncTimes = recordSyncTimes((await setUpPhone()).phone);

  await advanceSeconds(900);

  expect(syncTimes).toEqual([300, 600, 900]);
});

test('sends nothing while offline', async () => {
  const { phone, businessId } = await setUpPhone();
  phone.service.setOnline(false);

  await createRecord(phone, 'entry', { businessId });
  phone.service.handleForeground();
  await advanceSeconds(900);

  expect(phone.requestLog).toEqual([]);
});

test('syncs 2 seconds after a change, however many sales follow it', async () => {
  const { phone, businessId } = await setUpPhone();
  const syncTimes = recordSyncTimes(phone);

  for (let second = 0; second < 6; second++) {
    await createRecord(phone, 'entry', { businessId });
    await advanceSeconds(1);
  }
  await advanceSeconds(60);

  expect(syncTimes).toEqual([2, 4, 6]);
});

test('backs off for 5 seconds, 30 seconds and then 5 minutes, despite local changes', async () => {
  const { server, phone, businessId } = await setUpPhone();
  const syncTimes = recordSyncTimes(phone);
  server.failureMode = 500;

  await phone.service.syncNow();
  await createRecord(phone, 'entry', { businessId });
  await advanceSeconds(700);

  expect(syncTimes).toEqual([0, 5, 35, 335, 635]);
  expect(phone.syncStatus).toBe('failed');
});

test('a successful sync resets the back-off', async () => {
  const { server, phone } = await setUpPhone();
  for (const failureMode of [500, 500, null, 500] as const) {
    server.failureMode = failureMode;
    await phone.service.syncNow();
  }
  const syncTimes = recordSyncTimes(phone);

  await advanceSeconds(10);

  expect(syncTimes).toEqual([5]);
});

test('triggers during a sync add one more sync after it', async () => {
  const { phone } = await setUpPhone();
  const { requestArrival, releaseReply } = holdNextReply(phone, 'pullRows');
  void phone.service.syncNow();
  await requestArrival;

  void phone.service.syncNow();
  phone.service.handleForeground();
  await advanceSeconds(1);
  expect([phone.syncStatus, phone.requestLog]).toEqual(['syncing', ['pullRows']]);
  await releaseReply();

  expect([phone.syncStatus, phone.requestLog]).toEqual(['idle', ['pullRows', 'pullRows']]);
});

test('a reconnection does not wait for a request on the lost connection', async () => {
  const { phone, businessId } = await setUpPhone();
  await createRecord(phone, 'entry', { businessId });
  holdNextReply(phone, 'pullRows');
  await advanceSeconds(2);

  phone.service.setOnline(false);
  phone.service.setOnline(true);
  await advanceSeconds(1);

  expect(await phone.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
});

test('an upload completes on a signal that needs 40 seconds plus half a second a row', async () => {
  const { phone, businessId } = await setUpPhone();
  phone.interceptor = (sendRequest, method) => {
    const rowCount = method === 'pushRows' ? phone.pushedRowCounts.at(-1)! : 0;
    const requestCount = phone.requestLog.length;
    return new Promise((resolve) => {
      // A request that the engine has abandoned for a later one never completes.
      const completeRequest = () =>
        phone.requestLog.length === requestCount && resolve(sendRequest());
      setTimeout(completeRequest, 40_000 + rowCount * 500);
    });
  };
  await insertEntries(phone, 2000, () => ({ businessId }));

  await advanceSeconds(2 * 3600);

  expect(await phone.runQuery(unsyncedCountsQuery)).toMatchObject({ unsyncedCount: 0 });
});
