/** The Swift and Kotlin modules that the libraries' JavaScript calls. */

export const BUILD_SETTINGS = {
  serverUrl: 'https://sync.tallytent.test',
  googleWebClientId: 'web-client-id',
};

export const secureValues = new Map<string, string>();

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => secureValues.get(key) ?? null,
  setValueWithKeyAsync: jest.fn(async (value: string, key: string) => secureValues.set(key, value)),
  deleteValueWithKeyAsync: async (key: string) => secureValues.delete(key),
};

export const appleModule = { requestAsync: jest.fn() };

export const googleModule = {
  configure: jest.fn(),
  checkPlayServices: jest.fn(),
  presentExplicitSignIn: jest.fn(),
};

export const datePickerModule = { open: jest.fn(), dismiss: jest.fn() };

export const hapticsModule = { impactAsync: jest.fn(), performHapticsAsync: jest.fn() };

export const printModule = { printToFileAsync: jest.fn() };

export const sharingModule = { shareAsync: jest.fn() };

export const splashScreenModule = {
  hide: jest.fn(),
  internalMaybeHideAsync: jest.fn(),
  internalPreventAutoHideAsync: jest.fn(),
};

// Like iOS, this reports no `isInternetReachable`, which makes NetInfo poll unless it is told not to.
export const netInfoModule = {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

export const fetchMock = jest.fn();
