import { createHash, randomUUID } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import { AppleAuthenticationScope } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { MemoryAccountStore } from '../support/memoryAccountStore';
import { advanceTime, launchApp, pressButton, relaunchApp } from './support/app';
import { takeConsoleMessages } from './support/consoleOutput';
import {
  appleModule,
  BUILD_SETTINGS,
  fetchMock,
  googleModule,
  secureValues,
} from './support/nativeModules';
import { seedGuestWithSale } from './support/records';

const SESSION = {
  accessToken: 'access-token',
  refreshToken: 'refresh-token',
  account: { id: randomUUID(), contactEmail: 'owner@example.com' },
};

const apple = {
  showDialog: appleModule.requestAsync,
  approveDialog: async () => ({
    user: 'subject',
    identityToken: 'id-token',
    authorizationCode: 'code',
  }),
  cancelDialog: () =>
    Promise.reject(Object.assign(new Error('Canceled'), { code: 'ERR_REQUEST_CANCELED' })),
  getDialogOptions: () => appleModule.requestAsync.mock.lastCall[0],
  async pressSignInButton(label: string) {
    fireEvent(screen.getByLabelText(label), 'buttonPress');
    await advanceTime();
  },
  expectedOptions: { requestedScopes: [AppleAuthenticationScope.EMAIL] },
  expectedCredential: { provider: 'apple', idToken: 'id-token', authorizationCode: 'code' },
};

const google = {
  showDialog: googleModule.presentExplicitSignIn,
  approveDialog: async () => ({ type: 'success', data: { idToken: 'id-token' } }),
  cancelDialog: async () => ({ type: 'cancelled', data: null }),
  getDialogOptions: () => googleModule.configure.mock.lastCall[0],
  pressSignInButton: pressButton,
  expectedOptions: { webClientId: BUILD_SETTINGS.googleWebClientId },
  expectedCredential: { provider: 'google', idToken: 'id-token' },
};

const provider = Platform.OS === 'ios' ? apple : google;

function startServer() {
  const store = new MemoryAccountStore();
  fetchMock.mockImplementation(async (url, { method, body }) => {
    const { pathname, searchParams } = new URL(url);
    if (method === 'DELETE') return new Response(null, { status: 204 });
    if (pathname === '/auth/session') return Response.json(SESSION);
    if (pathname === '/sync/push')
      return Response.json(store.pushRows(JSON.parse(body), Date.now()));
    return Response.json(store.pullRows(searchParams.get('since'), 1000));
  });
}

function listSessionRequests() {
  return fetchMock.mock.calls
    .filter(([url]) => url === `${BUILD_SETTINGS.serverUrl}/auth/session`)
    .map(([, { body }]) => JSON.parse(body));
}

beforeEach(() => {
  startServer();
  provider.showDialog.mockImplementation(provider.approveDialog);
});

describe('signing in on Welcome', () => {
  beforeEach(() => launchApp());

  test("opens the platform's dialog with the app's options", async () => {
    await provider.pressSignInButton('Sign in');

    expect(provider.getDialogOptions()).toMatchObject(provider.expectedOptions);
  });

  test("sends the platform's credential to the configured server", async () => {
    await provider.pressSignInButton('Sign in');

    expect(listSessionRequests()).toEqual([
      { ...provider.expectedCredential, nonce: expect.any(String) },
    ]);
  });

  test('gives the platform the SHA-256 hash of the nonce that the server gets', async () => {
    await provider.pressSignInButton('Sign in');

    const [{ nonce }] = listSessionRequests();
    expect(provider.getDialogOptions().nonce).toBe(
      createHash('sha256').update(nonce).digest('hex'),
    );
  });

  test('uses a new nonce for each attempt', async () => {
    provider.showDialog.mockImplementation(provider.cancelDialog);
    await provider.pressSignInButton('Sign in');
    const firstNonce = provider.getDialogOptions().nonce;
    await provider.pressSignInButton('Sign in');

    expect(provider.getDialogOptions().nonce).not.toBe(firstNonce);
  });

  test('leads a new account to its first business', async () => {
    await provider.pressSignInButton('Sign in');

    expect(screen.getByText('New business')).toBeVisible();
  });

  test('ends without a request or an error when the user cancels', async () => {
    provider.showDialog.mockImplementation(provider.cancelDialog);
    await provider.pressSignInButton('Sign in');

    expect(fetchMock).not.toHaveBeenCalled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('ends with an error and no request when the platform fails', async () => {
    provider.showDialog.mockRejectedValue(new Error('The authorization attempt failed'));
    await provider.pressSignInButton('Sign in');

    expect(fetchMock).not.toHaveBeenCalled();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t sign in/);
    expect(takeConsoleMessages()).toEqual([
      expect.stringContaining('authorization attempt failed'),
    ]);
  });
});

describe('a guest who creates an account', () => {
  beforeEach(async () => {
    await seedGuestWithSale();
    await launchApp('/settings');
    await provider.pressSignInButton('Create account');
  });

  test('sees the records backed up', () => {
    expect(screen.getByText('Your records are backed up.')).toBeVisible();
  });

  test('syncs with the stored token after a relaunch', async () => {
    fetchMock.mockClear();
    await relaunchApp();

    expect(fetchMock.mock.lastCall[1].headers.Authorization).toBe(`Bearer ${SESSION.accessToken}`);
  });

  test('leaves no token on the phone after signing out', async () => {
    await pressButton('Continue');
    await pressButton('Settings');
    await pressButton(/^Sign out/);

    expect(screen.getByText('Continue as guest')).toBeVisible();
    expect(secureValues.size).toBe(0);
  });
});
