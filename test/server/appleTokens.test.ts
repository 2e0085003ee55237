import { generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { createAppleTokenClient } from '../../server/auth/appleTokenClient';
import { sendDeviceRequest, submitCredential } from '../support/serverApi';
import { expectApiError } from './support/assertions';
import { setUpServer } from './support/inProcessServer';
import { setUpLoopbackServer } from './support/loopbackServer';

const BUNDLE_ID = 'test.tallytent';
const APPLE_REFRESH_TOKEN = 'apple-refresh-token';
const CLIENT_PARAMETERS = { client_id: BUNDLE_ID, client_secret: expect.any(String) };

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const handleExchange = jest.fn();
const handleRevocation = jest.fn();

const appleStandIn = setUpLoopbackServer(
  express()
    .use(express.urlencoded())
    .post('/auth/token', (request, response) => handleExchange(request.body, response))
    .post('/auth/revoke', (request, response) => handleRevocation(request.body, response)),
);
const server = setUpServer();
let url;
let subject;

beforeAll(async () => {
  const appleTokenClient = createAppleTokenClient({
    baseUrl: appleStandIn.url,
    bundleId: BUNDLE_ID,
    teamId: 'TEAM123456',
    keyId: 'KEY1234567',
    privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    encryptionKey: randomBytes(32),
  });
  url = await server.startInstance({ appleTokenClient });
});

beforeEach(() => {
  subject = randomUUID();
  jest.resetAllMocks();
  handleExchange.mockImplementation((_form, response) =>
    response.json({ refresh_token: APPLE_REFRESH_TOKEN }),
  );
  handleRevocation.mockImplementation((_form, response) => response.end());
});

const refuseRequest = (_form, response) => response.status(400).json({ error: 'invalid_grant' });
const listForms = (handler) => handler.mock.calls.map(([form]) => form);

async function signInWithCode(provider = 'apple') {
  const credential = await server.buildCredential(provider, { sub: subject });
  return submitCredential(url, { ...credential, authorizationCode: 'code-1' });
}

test('sign-in exchanges the authorization code', async () => {
  await signInWithCode();
  expect(listForms(handleExchange)).toEqual([
    { ...CLIENT_PARAMETERS, code: 'code-1', grant_type: 'authorization_code' },
  ]);
});

test("the client secret is signed with the team's key", async () => {
  await signInWithCode();
  const [form] = listForms(handleExchange);
  expect(
    await jwtVerify(form.client_secret, publicKey, { requiredClaims: ['iat', 'exp'] }),
  ).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', sub: BUNDLE_ID, aud: 'https://appleid.apple.com' },
  });
});

test("Apple's refresh token is stored encrypted", async () => {
  await signInWithCode();
  const [{ token }] = await server.database.runQuery(
    'SELECT encrypted_refresh_token AS token FROM identities WHERE subject = $1',
    [subject],
  );
  const decodedParts = token.split('.').map((part) => Buffer.from(part, 'base64url').toString());

  expect(JSON.parse(decodedParts[0])).toEqual({ alg: 'dir', enc: 'A256GCM' });
  expect([token, ...decodedParts].join()).not.toContain(APPLE_REFRESH_TOKEN);
});

test('account deletion revokes the refresh token', async () => {
  await sendDeviceRequest(await signInWithCode(), 'DELETE /account');
  expect(listForms(handleRevocation)).toEqual([
    { ...CLIENT_PARAMETERS, token: APPLE_REFRESH_TOKEN, token_type_hint: 'refresh_token' },
  ]);
});

test('a refused exchange still signs in and keeps the earlier token', async () => {
  await signInWithCode();
  handleExchange.mockImplementation(refuseRequest);
  await sendDeviceRequest(await signInWithCode(), 'DELETE /account');
  expect(listForms(handleRevocation)).toMatchObject([{ token: APPLE_REFRESH_TOKEN }]);
});

test.each([
  ['refuses', refuseRequest],
  ['resets the connection', (_form, response) => response.destroy()],
])('the account is deleted when Apple %s', async (_description, handler) => {
  handleRevocation.mockImplementation(handler);
  const device = await signInWithCode();

  expect((await sendDeviceRequest(device, 'DELETE /account')).status).toBe(204);
  await expectApiError(sendDeviceRequest(device, 'GET /sync/pull'), 401, 'account_deleted');
});

test('a Google account causes no request to Apple', async () => {
  await sendDeviceRequest(await signInWithCode('google'), 'DELETE /account');
  expect([...listForms(handleExchange), ...listForms(handleRevocation)]).toEqual([]);
});
