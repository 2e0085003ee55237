import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { TokenStore } from '@/lib/account/tokenCache';

const KEY = 'session-tokens';

// A sync may outlast the screen lock, and a rotating token must not reach a second phone by backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  read: () => getItemAsync(KEY, OPTIONS),
  write: (value) => setItemAsync(KEY, value, OPTIONS),
  clear: () => deleteItemAsync(KEY, OPTIONS),
};
