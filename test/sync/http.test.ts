/** The engine and its HTTP client against the real server. */
import {
  createAllKinds,
  createRecord,
  listVisibleRecords,
  readRecord,
} from '../support/deviceRecords';
import { generateEmail } from '../support/serverApi';
import { buildRow } from '../support/serverRows';
import { createHttpBackend } from '../support/syncBackend';
import {
  closeAllDevices,
  createSignedInDevice,
  syncDevices,
  type ApiMethod,
  type TestDevice,
} from '../support/testDevice';
import { startTestServer, type TestServer } from '../support/testServer';

const PORTAL_PAGE = '<html><body>Accept the terms to use the market Wi-Fi</body></html>';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  closeAllDevices();
  jest.restoreAllMocks();
});
afterAll(() => server.stop());

async function setUpPendingRecords() {
  const backend = createHttpBackend(server.url);
  const email = generateEmail();
  const signInDevice = () => createSignedInDevice(backend, email);
  const phone = await signInDevice();
  return { phone, signInDevice, ...(await createAllKinds(phone)) };
}

function replaceNextResponse(device: TestDevice, method: ApiMethod, status: number, body: string) {
  device.interceptNext(method, (sendRequest) => {
    jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(body, { status }));
    return sendRequest();
  });
}

test('all kinds, 99,999,999.99 and any text reach a second device exactly', async () => {
  const { phone, signInDevice, business } = await setUpPendingRecords();
  const fields = { businessId: business.id, amountCents: 9_999_999_999, note: '8" Crème 🕯️\n\\ ' };
  const { id } = await createRecord(phone, 'entry', fields);
  await createRecord(phone, 'material', {
    businessId: business.id,
    name: '[1]',
    packQuantity: 999_999.9999,
  });
  await syncDevices(phone);

  const tablet = await signInDevice();

  expect(await readRecord(tablet, 'entry', id)).toMatchObject(fields);
  expect(await listVisibleRecords(tablet)).toEqual(await listVisibleRecords(phone));
});

test('the stored tokens fit in one secure store value', async () => {
  const { phone } = await setUpPendingRecords();

  expect(Buffer.byteLength(phone.storedTokens!)).toBeLessThan(2048);
});

test.each<[string, ApiMethod, number, string]>([
  ["a portal's page", 'pullRows', 200, PORTAL_PAGE],
  ["a portal's page", 'pullRows', 401, PORTAL_PAGE],
  ["a portal's page", 'pushRows', 200, PORTAL_PAGE],
  ["a proxy's JSON", 'pushRows', 401, '{"error":"unauthorized"}'],
  ['too few results', 'pushRows', 200, '{"results":[]}'],
  [
    'an invalid row',
    'pullRows',
    200,
    JSON.stringify({
      rows: [buildRow('entry', { amountCents: 1.5 })],
      cursor: 'x',
      hasMore: false,
    }),
  ],
])(
  '%s in reply to %s, with status %i, only fails the sync',
  async (_name, method, status, body) => {
    const { phone, entry } = await setUpPendingRecords();
    const { storedTokens } = phone;
    replaceNextResponse(phone, method, status, body);

    await phone.service.syncNow();

    expect([phone.syncStatus, phone.storedTokens]).toEqual(['failed', storedTokens]);
    expect(await readRecord(phone, 'entry', entry.id)).toMatchObject({ syncState: 'pending' });
  },
);

test("a portal's 200 does not confirm an account deletion", async () => {
  const { phone } = await setUpPendingRecords();
  replaceNextResponse(phone, 'deleteAccount', 200, PORTAL_PAGE);

  expect(await phone.service.deleteAccount()).toEqual({ status: 'unreachable' });
  expect(await listVisibleRecords(phone)).toHaveLength(6);
});
