import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY } from 'expo-secure-store';
import { Platform } from 'react-native';
import { subscribeToConnectivity } from '@/lib/services/connectivity';
import { playHapticTick } from '@/lib/services/haptics';
import { secureTokenStore } from '@/lib/services/secureTokenStore';
import { takeConsoleMessages } from './support/consoleOutput';
import { fetchMock, hapticsModule, secureStoreModule } from './support/nativeModules';
import { openNativeDatabase } from './support/sqliteModule';

describe('openSqliteConnection', () => {
  let openSqliteConnection: () => Promise<unknown>;

  // The module keeps its connection, so each test loads its own copy.
  beforeEach(() => {
    jest.isolateModules(() => {
      ({ openSqliteConnection } = jest.requireActual('@/lib/services/sqlite'));
    });
  });

  test('opens the file once, on a connection of its own', async () => {
    await openSqliteConnection();
    await openSqliteConnection();

    expect(openNativeDatabase.mock.calls).toEqual([
      ['SQLite/tallytent.db', { useNewConnection: true }],
    ]);
  });

  test('opens the file again after a failure', async () => {
    openNativeDatabase.mockRejectedValueOnce(new Error('Could not open database'));
    await expect(openSqliteConnection()).rejects.toThrow('Could not open database');
    await openSqliteConnection();

    expect(openNativeDatabase).toHaveBeenCalledTimes(2);
  });
});

describe('secureTokenStore', () => {
  beforeEach(() => secureTokenStore.write('tokens'));

  test('reads what was written', async () => {
    expect(await secureTokenStore.read()).toBe('tokens');
  });

  test('reads null once cleared', async () => {
    await secureTokenStore.clear();

    expect(await secureTokenStore.read()).toBeNull();
  });

  test('keeps the value from being restored on another phone', () => {
    expect(secureStoreModule.setValueWithKeyAsync).toHaveBeenCalledWith(
      'tokens',
      expect.any(String),
      {
        keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      },
    );
  });
});

test('the first connectivity listener gets the state without a reachability request', async () => {
  const listener = jest.fn();
  subscribeToConnectivity(listener);
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenCalledWith(true);
  expect(fetchMock).not.toHaveBeenCalled();
});

describe('playHapticTick', () => {
  const [nativeFunction, expectedEffect] =
    Platform.OS === 'ios'
      ? [hapticsModule.impactAsync, 'light']
      : [hapticsModule.performHapticsAsync, 'virtual-key'];

  test("plays the platform's effect", () => {
    playHapticTick();

    expect(nativeFunction).toHaveBeenCalledWith(expectedEffect);
  });

  test('only logs a failure', async () => {
    nativeFunction.mockRejectedValueOnce(new Error('No haptic engine'));
    playHapticTick();
    await jest.advanceTimersByTimeAsync(0);

    expect(takeConsoleMessages()).toEqual([expect.stringContaining('No haptic engine')]);
  });
});
