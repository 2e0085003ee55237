import { createAuthorizer } from '@/lib/account/authorizer';
import { createTokenCache } from '@/lib/account/tokenCache';
import { ApiError } from '@/lib/sync/syncApi';
import { listVisibleRecords } from '../support/deviceRecords';
import { dropReply, syncDevices, type Interceptor } from '../support/testDevice';
import { enableFakeTimers, holdNextReply, setUpPhone } from './fixtures';

async function setUpExpiredToken() {
  const fixture = await setUpPhone();
  fixture.server.expireAccessTokens();
  return fixture;
}

test('an expired access token is refreshed once, and the new tokens are stored', async () => {
  const { phone } = await setUpExpiredToken();

  await syncDevices(phone);
  await phone.launchApp();

  expect(phone.requestLog).toEqual(['pullRows', 'refreshSession', 'pullRows', 'pullRows']);
});

test('concurrent requests share one refresh', async () => {
  const { server, phone } = await setUpExpiredToken();
  const { accountId } = JSON.parse(phone.storedTokens!);
  const tokenStore = { read: async () => phone.storedTokens, write: jest.fn(), clear: jest.fn() };
  const authorizeRequest = createAuthorizer(server.api, createTokenCache(tokenStore));
  const refreshSession = jest.spyOn(server.api, 'refreshSession');
  const pullRows = () => authorizeRequest(accountId, (token) => server.api.pullRows(token, null));

  await Promise.all([pullRows(), pullRows(), pullRows()]);

  expect(refreshSession).toHaveBeenCalledTimes(1);
});

test('a refused refresh pauses sync and keeps the records', async () => {
  enableFakeTimers();
  const { server, phone } = await setUpPhone();
  server.failureMode = 401;

  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(phone.requestLog).toEqual(['pullRows', 'refreshSession']);
  expect(phone.syncStatus).toBe('needsSignIn');
  expect(await listVisibleRecords(phone)).toHaveLength(6);
});

test.each<[string, Interceptor]>([
  ['a lost reply', dropReply],
  ['a timeout', () => new Promise(() => {})],
  ['a 503', () => Promise.reject(new ApiError(503, 'service_unavailable', 'Unavailable'))],
  ['a 429', () => Promise.reject(new ApiError(429, 'rate_limited', 'Too many requests'))],
])('a refresh that ends in %s is retried, and signs nobody out', async (_name, interceptor) => {
  enableFakeTimers();
  const { phone } = await setUpExpiredToken();
  phone.interceptNext('refreshSession', interceptor);

  phone.service.handleForeground();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(phone.requestLog.filter((method) => method === 'refreshSession')).toHaveLength(2);
  expect(phone.syncStatus).toBe('idle');
});

test('a refresh that completes after sign-out stores no tokens', async () => {
  const { phone } = await setUpExpiredToken();
  const { requestArrival, releaseReply } = holdNextReply(phone, 'refreshSession');
  phone.service.handleForeground();
  await requestArrival;
  await phone.signOut();

  await releaseReply();

  expect(phone.storedTokens).toBeNull();
});

test('tokens refreshed while the keychain is locked are stored once it unlocks', async () => {
  const { phone } = await setUpExpiredToken();
  const expiredTokens = phone.storedTokens;
  phone.isKeychainLocked = true;
  await syncDevices(phone);

  phone.isKeychainLocked = false;
  await syncDevices(phone);

  expect([null, expiredTokens]).not.toContain(phone.storedTokens);
});
