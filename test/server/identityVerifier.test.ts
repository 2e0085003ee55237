import express from 'express';
import { createRemoteJWKSet, decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { computeSha256Hex } from '../../server/auth/hash';
import {
  APPLE_ISSUER,
  GOOGLE_ISSUER,
  verifyIdentityToken,
} from '../../server/auth/identityVerifier';
import { createCredentialFactory } from './support/inProcessServer';
import { setUpLoopbackServer } from './support/loopbackServer';

const EMAIL = 'owner@example.com';
const INVALID_CREDENTIAL = { code: 'invalid_credential', httpStatus: 401 };

let identityProvider;
let buildCredential;

beforeAll(async () => {
  ({ identityProvider, buildCredential } = await createCredentialFactory());
});

const verifyCredential = (credential) =>
  verifyIdentityToken(identityProvider.providers, credential);

describe.each([
  ['apple', GOOGLE_ISSUER],
  ['google', APPLE_ISSUER],
])('a token from %s', (provider, otherIssuer) => {
  test('gives its subject and email', async () => {
    const credential = await buildCredential(provider, { sub: 'a1', email: EMAIL });
    expect(await verifyCredential(credential)).toEqual({ provider, subject: 'a1', email: EMAIL });
  });

  test.each([
    ["the other provider's issuer", { iss: otherIssuer }],
    ['a wrong audience', { aud: 'another-app' }],
    ['a wrong nonce', { nonce: computeSha256Hex('another-nonce') }],
    ['no nonce', { nonce: undefined }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 60 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', async (_description, claims) => {
    const credential = await buildCredential(provider, claims);
    await expect(verifyCredential(credential)).rejects.toMatchObject(INVALID_CREDENTIAL);
  });

  test('is refused when another key signed it', async () => {
    const credential = await (await createCredentialFactory()).buildCredential(provider, {});
    await expect(verifyCredential(credential)).rejects.toMatchObject(INVALID_CREDENTIAL);
  });
});

test.each([
  ['the nonce claim as its nonce', async (claims) => ({ nonce: claims.nonce })],
  ['an unsigned token', async (claims) => ({ idToken: new UnsecuredJWT(claims).encode() })],
  [
    'an HS256 token',
    async (claims) => ({
      idToken: await new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .sign(Buffer.alloc(32)),
    }),
  ],
  ['text that is not a token', async () => ({ idToken: 'a.b.c' })],
])('a credential with %s is refused', async (_description, buildOverrides) => {
  const credential = await buildCredential('google', {});
  const overrides = await buildOverrides(decodeJwt(credential.idToken));
  await expect(verifyCredential({ ...credential, ...overrides })).rejects.toMatchObject(
    INVALID_CREDENTIAL,
  );
});

test("Google's issuer is accepted without its scheme", async () => {
  const credential = await buildCredential('google', { iss: 'accounts.google.com' });
  expect(await verifyCredential(credential)).toMatchObject({ provider: 'google' });
});

test.each([
  [true, EMAIL],
  ['true', EMAIL],
  [false, null],
  ['false', null],
])('email_verified %p gives the email %p', async (isVerified, expectedEmail) => {
  const credential = await buildCredential('apple', { email: EMAIL, email_verified: isVerified });
  expect((await verifyCredential(credential)).email).toBe(expectedEmail);
});

describe('keys fetched over HTTP', () => {
  const keyServer = setUpLoopbackServer(
    express()
      .get('/keys', (_request, response) => response.json(identityProvider.keySet))
      .get('/no-matching-key', (_request, response) => response.json({ keys: [] }))
      .get('/server-error', (_request, response) => response.sendStatus(500))
      .get('/not-json', (_request, response) => response.send('<html>'))
      .get('/connection-reset', (request) => request.socket.destroy()),
  );

  async function verifyWithKeysAt(path) {
    const getKey = createRemoteJWKSet(new URL(path, keyServer.url));
    const providers = { google: { ...identityProvider.providers.google, getKey } };
    return verifyIdentityToken(providers, await buildCredential('google', {}));
  }

  test('verify a token', async () => {
    expect(await verifyWithKeysAt('/keys')).toMatchObject({ provider: 'google' });
  });

  test('refuse a token whose key id is unknown', async () => {
    await expect(verifyWithKeysAt('/no-matching-key')).rejects.toMatchObject(INVALID_CREDENTIAL);
  });

  test.each(['/server-error', '/not-json', '/connection-reset'])('give 503 on %s', async (path) => {
    await expect(verifyWithKeysAt(path)).rejects.toMatchObject({ httpStatus: 503 });
  });
});
