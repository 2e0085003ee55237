import type { TokenStore } from '@/lib/account/tokenCache';
import type { Preferences } from '@/store/preferences';

const TOKEN_STORAGE_KEY = 'tallytent.tokens';

export const localStorageTokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  write: async (value) => localStorage.setItem(TOKEN_STORAGE_KEY, value),
  clear: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

/** In Chromium, NetInfo listens to `navigator.connection`, which misses a return from offline. */
export function subscribeToBrowserConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: subscription.signal });
  window.addEventListener('offline', reportState, { signal: subscription.signal });
  reportState();
  return () => subscription.abort();
}

export function applyBrowserAppearance(appearance: Preferences['appearance']): void {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}
