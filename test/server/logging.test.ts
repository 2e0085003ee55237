import {
  createCredential,
  pullPage,
  pushRows,
  sendDeviceRequest,
  sendRefresh,
  sendRequest,
  signInDevice,
  submitCredential,
} from '../support/serverApi';
import { buildRow } from '../support/serverRows';
import { waitUntil } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const NOTE = 'confidential-note';

const server = setUpServer();

/** Returns the log once it holds the line of every request sent so far. */
async function readLog() {
  const path = `/${crypto.randomUUID()}`;
  await sendRequest(server.url, `GET ${path}`);
  await waitUntil(() => server.logLines.some((line) => line.includes(path)));
  return server.logLines.join('');
}

test('a request is logged with its route, status and account', async () => {
  const device = await signInDevice(server.url);
  await pullPage(device, '2026-01-01T00:00:00Z');
  await readLog();

  const line = server.logLines.find((logLine) => logLine.includes(device.account.id));
  expect(JSON.parse(line)).toMatchObject({
    req: { method: 'GET', path: '/sync/pull' },
    res: { statusCode: 200, accountId: device.account.id },
  });
});

test('the log holds no token, email or record', async () => {
  const credential = await createCredential(server.url, 'private@example.com');
  const device = await submitCredential(server.url, credential);
  await sendRequest(server.url, 'POST /auth/session', {
    body: { ...credential, provider: 'apple' },
  });
  await sendRefresh(server.url, device.refreshToken);
  await pushRows(device, [buildRow('entry', { note: NOTE }), buildRow('entry', { date: NOTE })]);
  await sendDeviceRequest(device, 'POST /sync/push', { rawBody: `{"rows": ${NOTE}` });
  await sendDeviceRequest(device, `GET /sync/pull?token=${device.accessToken}`);

  const log = await readLog();
  const { accessToken, refreshToken, account } = device;
  for (const secret of [
    credential.idToken,
    credential.nonce,
    accessToken,
    refreshToken,
    account.contactEmail,
    NOTE,
  ]) {
    expect(log).not.toContain(secret);
  }
});

describe('an unexpected database error', () => {
  let response;

  beforeAll(async () => {
    await server.database.runQuery(
      "ALTER TABLE records ADD CONSTRAINT no_business CHECK (kind <> 'business')",
    );
    const body = { rows: [buildRow('business', { name: NOTE })] };
    response = await sendDeviceRequest(await signInDevice(server.url), 'POST /sync/push', { body });
  });

  test('is answered without its details', () => {
    expect(response.status).toBe(500);
    expect(response.body).toEqual({
      error: { code: 'internal_error', message: 'Internal server error.' },
    });
  });

  test('is logged without the failing row', async () => {
    const log = await readLog();
    expect(log).toContain('no_business');
    expect(log).not.toContain(NOTE);
  });
});
