import { NativeModules } from 'react-native';
import './consoleOutput';
import * as native from './nativeModules';
import { sqliteModule } from './sqliteModule';

Object.assign(globalThis.expo.modules, {
  ExpoAppleAuthentication: native.appleModule,
  ExpoHaptics: native.hapticsModule,
  ExponentConstants: { manifest: { scheme: 'tallytent', extra: native.BUILD_SETTINGS } },
  ExpoPrint: native.printModule,
  ExpoSecureStore: native.secureStoreModule,
  ExpoSharing: native.sharingModule,
  ExpoSplashScreen: native.splashScreenModule,
  ExpoSQLite: sqliteModule,
});

Object.defineProperties(NativeModules, {
  RNCDatePicker: { value: native.datePickerModule },
  RNCNetInfo: { value: native.netInfoModule },
  // The date picker library requires these on import. The app calls none of them.
  RNCMaterialDatePicker: { value: {} },
  RNCMaterialTimePicker: { value: {} },
  RNCTimePicker: { value: {} },
});

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => jest.requireActual('./nativeModules').googleModule },
  getHostComponent: (name: string) => name,
}));

// jest-expo prefers this package's own native mock, whose functions return nothing.
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: jest.fn(() => randomUUID()),
    digestStringAsync: async (algorithm: string, text: string) =>
      createHash(algorithm).update(text).digest('hex'),
  };
});

// React Native sets this at startup. Without it, the router acts as if it were rendering on a server.
Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' } });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 15, 12) });
  jest.clearAllMocks();
  native.secureValues.clear();
  // Assigned for each test, because loading another copy of `expo` installs its own fetch.
  globalThis.fetch = native.fetchMock.mockRejectedValue(new TypeError('Network request failed'));
});
