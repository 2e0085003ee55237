/** The browser preview's entry point: the shipped app, with stand-ins for what a browser lacks. */
import '@expo/metro-runtime';
import { randomUUID } from 'expo-crypto';
import { playHapticTick } from '@/lib/services/haptics';
import { startApp } from '@/startApp';
import { seedFromQueryString } from './sample/seedFromQueryString';
import { SERVER_URL_STORAGE_KEY } from './serverUrlOverride';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { browserSharing } from './standIns/browserSharing';
import { openBrowserConnection } from './standIns/browserSqlite';
import {
  applyBrowserAppearance,
  localStorageTokenStore,
  subscribeToBrowserConnectivity,
} from './standIns/browserState';
import { createTestIdentity } from './standIns/testIdentity';

const serverUrl =
  localStorage.getItem(SERVER_URL_STORAGE_KEY) ??
  process.env.EXPO_PUBLIC_SERVER_URL ??
  'http://127.0.0.1:4000';

async function startPreview(): Promise<void> {
  await seedFromQueryString(new URLSearchParams(location.search));
  startApp({
    serverUrl,
    openConnection: openBrowserConnection,
    generateId: randomUUID,
    subscribeToConnectivity: subscribeToBrowserConnectivity,
    applyAppearance: applyBrowserAppearance,
    playHapticTick,
    identity: createTestIdentity(serverUrl),
    tokenStore: localStorageTokenStore,
    sharing: browserSharing,
    DatePicker: BrowserDatePicker,
  });
}

// expo-sqlite's browser build can open its database in only one tab.
void navigator.locks.request('tallytent-preview', { ifAvailable: true }, async (lock) => {
  if (lock === null) {
    document.body.textContent =
      'Tallytent is already open in another tab. Close that tab and reload, or use another browser profile as a second phone.';
    document.body.style.cssText = 'padding: 24px; font: 16px/1.5 system-ui';
    return;
  }
  await startPreview();
  // The lock is held until this promise settles, which is when the tab closes.
  await new Promise(() => undefined);
});
