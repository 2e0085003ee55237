import { MAX_PUSH_ROW_COUNT } from '@/domain/syncProtocol';
import { DEFAULT_RATE_LIMITS } from '../../server/middleware/rateLimit';
import {
  pullPage,
  pushRows,
  sendDeviceRequest,
  sendRequest,
  signInDevice,
} from '../support/serverApi';
import { buildEntries } from '../support/serverRows';
import { expectApiError } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const server = setUpServer();

function startWithLimits(limits = {}, trustedProxyCount = 0) {
  return server.startInstance({
    rateLimits: { ...DEFAULT_RATE_LIMITS, ...limits },
    trustedProxyCount,
  });
}

test.each([
  ['POST /auth/session', DEFAULT_RATE_LIMITS.signInsPerAddress],
  ['POST /auth/refresh', DEFAULT_RATE_LIMITS.refreshesPerAddress],
])('%s is limited to %i requests a minute from an address', async (route, limit) => {
  const url = await startWithLimits();
  for (let index = 0; index < limit; index++) {
    expect((await sendRequest(url, route, { body: {} })).status).toBe(400);
  }
  const request = sendRequest(url, route, { body: {} });

  await expectApiError(request, 429, 'rate_limited');
  expect((await request).headers.get('retry-after')).toMatch(/^\d+$/);
});

test("one account's requests do not limit another account at the same address", async () => {
  const url = await startWithLimits({ requestsPerAccount: 1 });
  const [device, otherDevice] = [await signInDevice(url), await signInDevice(url)];
  await pullPage(device);

  await expectApiError(sendDeviceRequest(device, 'GET /sync/pull'), 429, 'rate_limited');
  expect((await sendDeviceRequest(otherDevice, 'GET /sync/pull')).status).toBe(200);
});

test.each([
  ['is ignored without a trusted proxy', 0, 429],
  ['identifies the client behind a trusted proxy', 1, 400],
])('X-Forwarded-For %s', async (_description, trustedProxyCount, expectedStatus) => {
  const url = await startWithLimits({ signInsPerAddress: 1 }, trustedProxyCount);
  const sendFromAddress = (address) =>
    sendRequest(url, 'POST /auth/session', { body: {}, headers: { 'X-Forwarded-For': address } });

  await sendFromAddress('192.0.2.1');
  expect((await sendFromAddress('192.0.2.2')).status).toBe(expectedStatus);
});

test('an upload of 100,000 entries, followed by a second device, is never limited', async () => {
  const entryCount = 100_000;
  const device = await signInDevice(await startWithLimits());
  const secondDevice = await signInDevice(device.url, device.account.contactEmail);
  let pulledRowCount = 0;
  let cursor;

  for (let offset = 0; offset < entryCount; offset += MAX_PUSH_ROW_COUNT) {
    await pushRows(device, buildEntries(MAX_PUSH_ROW_COUNT));
    const page = await pullPage(secondDevice, cursor);
    pulledRowCount += page.rows.length;
    cursor = page.cursor;
  }
  expect(pulledRowCount).toBe(entryCount);
}, 180_000);
