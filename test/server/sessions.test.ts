import { decodeJwt, decodeProtectedHeader, SignJWT, UnsecuredJWT } from 'jose';
import { DEV_TOKEN_SECRET } from '../../dev/server/devOptions';
import { computeSha256Hex } from '../../server/auth/hash';
import { deleteExpiredSessions } from '../../server/auth/sessions';
import {
  createCredential,
  generateEmail,
  pullPage,
  pushRows,
  requireSuccess,
  sendDeviceRequest,
  sendRefresh,
  sendRequest,
  signInDevice,
  submitCredential,
} from '../support/serverApi';
import { buildEntries } from '../support/serverRows';
import { expectApiError } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const server = setUpServer();

function resignToken(token, claims, secret = DEV_TOKEN_SECRET) {
  return new SignJWT({ ...decodeJwt(token), ...claims })
    .setProtectedHeader(decodeProtectedHeader(token))
    .sign(Buffer.from(secret));
}

const expireToken = (token) => resignToken(token, { exp: 1 });
const sendPull = (accessToken) => sendRequest(server.url, 'GET /sync/pull', { accessToken });
const refreshTokens = ({ refreshToken }) => requireSuccess(sendRefresh(server.url, refreshToken));

async function signInWithClaims(provider, claims) {
  return submitCredential(server.url, await server.buildCredential(provider, claims));
}

describe('sign-in', () => {
  test('returns both tokens and the account', async () => {
    const body = await createCredential(server.url, 'first@example.com');
    const response = await sendRequest(server.url, 'POST /auth/session', { body });

    expect(response.body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      account: { id: expect.any(String), contactEmail: 'first@example.com' },
    });
    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('refuses an invalid credential', async () => {
    const body = { ...(await createCredential(server.url, generateEmail())), nonce: 'other' };
    await expectApiError(
      sendRequest(server.url, 'POST /auth/session', { body }),
      401,
      'invalid_credential',
    );
  });

  test('creates one account for concurrent first sign-ins', async () => {
    const credential = await createCredential(server.url, generateEmail());
    const devices = await Promise.all(
      Array.from({ length: 8 }, () => submitCredential(server.url, credential)),
    );
    expect(new Set(devices.map((device) => device.account.id)).size).toBe(1);
  });

  test('does not join the accounts of two providers by email or subject', async () => {
    const claims = { sub: 'same-subject', email: generateEmail() };
    const appleDevice = await signInWithClaims('apple', claims);
    const googleDevice = await signInWithClaims('google', claims);
    expect(appleDevice.account.id).not.toBe(googleDevice.account.id);
  });

  test.each([
    ['keeps the stored email when the token has none', undefined, 'old@example.com'],
    ['takes a changed email', 'new@example.com', 'new@example.com'],
  ])('%s', async (sub, email, expectedEmail) => {
    const { account } = await signInWithClaims('google', { sub, email: 'old@example.com' });
    const device = await signInWithClaims('google', { sub, email });
    expect(device.account).toEqual({ id: account.id, contactEmail: expectedEmail });
  });
});

describe('access tokens', () => {
  test.each(['GET /sync/pull', 'POST /sync/push', 'DELETE /auth/session', 'DELETE /account'])(
    '%s requires one',
    (route) => expectApiError(sendRequest(server.url, route), 401, 'invalid_token'),
  );

  test('last 15 minutes', async () => {
    const { iat, exp } = decodeJwt((await signInDevice(server.url)).accessToken);
    expect(exp - iat).toBe(15 * 60);
  });

  test.each([
    ['expired', (device) => expireToken(device.accessToken)],
    ['signed with another secret', (device) => resignToken(device.accessToken, {}, 'x'.repeat(32))],
    ['unsigned', (device) => new UnsecuredJWT(decodeJwt(device.accessToken)).encode()],
    ['a refresh token', (device) => device.refreshToken],
  ])('are refused when %s', async (_description, buildToken) => {
    const token = await buildToken(await signInDevice(server.url));
    await expectApiError(sendPull(token), 401, 'invalid_token');
  });
});

describe('refresh tokens', () => {
  test('give a working access token and a new refresh token', async () => {
    const device = await signInDevice(server.url);
    const successor = await refreshTokens(device);

    expect(successor.account).toEqual(device.account);
    expect(successor.refreshToken).not.toBe(device.refreshToken);
    expect((await sendPull(successor.accessToken)).status).toBe(200);
  });

  test.each([0, 1])('may be repeated, and response %i of 2 is usable', async (index) => {
    const device = await signInDevice(server.url);
    const successors = [await refreshTokens(device), await refreshTokens(device)];
    expect((await sendRefresh(server.url, successors[index].refreshToken)).status).toBe(200);
  });

  test('stop working once a successor is used, without ending the session', async () => {
    const device = await signInDevice(server.url);
    const unusedSuccessor = await refreshTokens(device);
    const latest = await refreshTokens(await refreshTokens(device));

    for (const { refreshToken } of [device, unusedSuccessor]) {
      await expectApiError(sendRefresh(server.url, refreshToken), 401, 'invalid_token');
    }
    expect((await sendRefresh(server.url, latest.refreshToken)).status).toBe(200);
  });

  test.each([
    ['an access token', (device) => device.accessToken],
    ['well signed but never issued', (device) => resignToken(device.refreshToken, { jti: 'x' })],
  ])('are refused when %s', async (_description, buildToken) => {
    const token = await buildToken(await signInDevice(server.url));
    await expectApiError(sendRefresh(server.url, token), 401, 'invalid_token');
  });

  test('are stored only as hashes', async () => {
    const { refreshToken } = await signInDevice(server.url);
    const storedText = JSON.stringify(await server.database.runQuery('TABLE refresh_tokens'));
    expect(storedText).toContain(computeSha256Hex(refreshToken));
    expect(storedText).not.toContain(refreshToken);
  });

  test.each([
    [399, 200],
    [401, 401],
  ])('after %i idle days get status %i', async (idleDayCount, expectedStatus) => {
    const device = await signInDevice(server.url);
    await server.database.runQuery(
      'UPDATE sessions SET refreshed_at = now() - make_interval(days => $2) WHERE account_id = $1',
      [device.account.id, idleDayCount],
    );
    await deleteExpiredSessions(server.database);
    expect((await sendRefresh(server.url, device.refreshToken)).status).toBe(expectedStatus);
  });
});

describe('sign-out', () => {
  test('revokes both tokens at once, on every server', async () => {
    const otherUrl = await server.startInstance();
    const device = await signInDevice(server.url);
    await pullPage(device);

    const { status } = await sendDeviceRequest(
      { ...device, url: otherUrl },
      'DELETE /auth/session',
    );

    expect(status).toBe(204);
    await expectApiError(sendPull(device.accessToken), 401, 'invalid_token');
    await expectApiError(sendRefresh(server.url, device.refreshToken), 401, 'invalid_token');
  });

  test("leaves the account's other devices signed in", async () => {
    const device = await signInDevice(server.url);
    const otherDevice = await signInDevice(server.url, device.account.contactEmail);
    await sendDeviceRequest(device, 'DELETE /auth/session');
    expect((await sendPull(otherDevice.accessToken)).status).toBe(200);
  });
});

describe('account deletion', () => {
  function listAccountRows({ account, accessToken }) {
    return server.database.runQuery(
      `SELECT FROM accounts WHERE id = $1
       UNION ALL SELECT FROM identities WHERE account_id = $1
       UNION ALL SELECT FROM sessions WHERE account_id = $1
       UNION ALL SELECT FROM records WHERE account_id = $1
       UNION ALL SELECT FROM refresh_tokens WHERE session_id = $2`,
      [account.id, decodeJwt(accessToken).sid],
    );
  }

  test("removes the account's rows from every table, and no other account's", async () => {
    const [device, otherDevice] = [await signInDevice(server.url), await signInDevice(server.url)];
    const rows = buildEntries(3);
    await Promise.all([pushRows(device, rows), pushRows(otherDevice, rows)]);

    expect((await sendDeviceRequest(device, 'DELETE /account')).status).toBe(204);

    expect(await listAccountRows(device)).toEqual([]);
    expect((await pullPage(otherDevice)).rows).toEqual(rows);
  });

  test('leaves no records when it races with pushes', async () => {
    const device = await signInDevice(server.url);
    const pushes = Array.from({ length: 8 }, () =>
      sendDeviceRequest(device, 'POST /sync/push', { body: { rows: buildEntries(300) } }),
    );
    await Promise.race(pushes);
    await requireSuccess(sendDeviceRequest(device, 'DELETE /account'));

    for (const { status } of await Promise.all(pushes)) expect([200, 401]).toContain(status);
    expect(await listAccountRows(device)).toEqual([]);
  });

  test("answers account_deleted to every device's tokens, expired or not", async () => {
    const device = await signInDevice(server.url);
    const otherDevice = await signInDevice(server.url, device.account.contactEmail);
    await sendDeviceRequest(device, 'DELETE /account');

    await expectApiError(sendDeviceRequest(device, 'DELETE /account'), 401, 'account_deleted');
    for (const { accessToken, refreshToken } of [device, otherDevice]) {
      await expectApiError(sendPull(accessToken), 401, 'account_deleted');
      await expectApiError(sendPull(await expireToken(accessToken)), 401, 'account_deleted');
      await expectApiError(sendRefresh(server.url, refreshToken), 401, 'account_deleted');
    }
  });

  test('lets the same identity create a new account', async () => {
    const device = await signInDevice(server.url);
    await sendDeviceRequest(device, 'DELETE /account');
    const { account } = await signInDevice(server.url, device.account.contactEmail);
    expect(account.id).not.toBe(device.account.id);
  });
});
