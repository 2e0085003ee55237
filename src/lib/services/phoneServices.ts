import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import { getBuildSettings } from './buildSettings';
import { subscribeToConnectivity } from './connectivity';
import { playHapticTick } from './haptics';
import { platformIdentity } from './identity';
import { PlatformDatePicker } from './PlatformDatePicker';
import { secureTokenStore } from './secureTokenStore';
import type { Services } from './services';
import { shareSheet } from './sharing';
import { openSqliteConnection } from './sqlite';

export const phoneServices: Services = {
  serverUrl: getBuildSettings().serverUrl,
  openConnection: openSqliteConnection,
  generateId: randomUUID,
  subscribeToConnectivity,
  applyAppearance: (appearance) =>
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  playHapticTick,
  identity: platformIdentity,
  tokenStore: secureTokenStore,
  sharing: shareSheet,
  DatePicker: PlatformDatePicker,
};
