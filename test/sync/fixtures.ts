import { createAllKinds } from '../support/deviceRecords';
import { MemorySyncServer } from '../support/memorySyncServer';
import {
  closeAllDevices,
  createGuestDevice,
  createSignedInDevice,
  type ApiMethod,
  type TestDevice,
} from '../support/testDevice';

afterEach(() => {
  closeAllDevices();
  jest.useRealTimers();
});

/** `TestDevice` waits with `setImmediate`, which therefore stays real. */
export function enableFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
}

/** A guest with one record of each kind. */
export async function setUpGuest(server = new MemorySyncServer()) {
  const phone = await createGuestDevice(server);
  const records = await createAllKinds(phone);
  return { server, phone, businessId: records.business.id, ...records };
}

/** A signed-in phone with one synced record of each kind, and an empty request log. */
export async function setUpPhone() {
  const fixture = await setUpGuest();
  await fixture.phone.signIn();
  fixture.phone.requestLog = [];
  fixture.phone.pushedRowCounts = [];
  return fixture;
}

/** A phone and a tablet of one account, with the same records. */
export async function setUpTwoDevices() {
  const fixture = await setUpPhone();
  const tablet = await createSignedInDevice(fixture.server);
  return { ...fixture, tablet };
}

/** Delivers the next call of `method`, and withholds its reply until `releaseReply` is called. */
export function holdNextReply(device: TestDevice, method: ApiMethod) {
  let resolveRelease = () => {};
  const release = new Promise<void>((resolve) => (resolveRelease = resolve));
  const requestArrival = new Promise<void>((resolve) => {
    device.interceptNext(method, (sendRequest) =>
      sendRequest()
        .finally(resolve)
        .finally(() => release),
    );
  });
  async function releaseReply() {
    resolveRelease();
    await device.waitForSync();
  }
  return { requestArrival, releaseReply };
}
