import * as z from 'zod';
import { createSerialQueue } from '@/lib/serialQueue';

/** The device's secure storage, holding one value of under 2,048 bytes. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

const tokensSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = z.output<typeof tokensSchema>;

/** Keeps the tokens in memory in front of a `TokenStore`. No method rejects. */
export interface TokenCache {
  /** Returns null if the stored tokens are missing, unreadable or another account's. */
  getTokens(accountId: string): Promise<Tokens | null>;
  setTokens(tokens: Tokens | null): Promise<void>;
  /** Stores `tokens` only if `expected` is still current, and not replaced by a sign-in or sign-out. */
  replaceTokens(expected: Tokens, tokens: Tokens | null): Promise<void>;
}

export function createTokenCache(store: TokenStore): TokenCache {
  const enqueueOperation = createSerialQueue();
  /** Undefined until the store has been read or written. */
  let cachedTokens: Tokens | null | undefined;
  let isStoreOutdated = false;

  async function storeTokens(tokens: Tokens | null): Promise<void> {
    cachedTokens = tokens;
    try {
      await (tokens === null ? store.clear() : store.write(JSON.stringify(tokens)));
      isStoreOutdated = false;
    } catch {
      // A locked keychain refuses writes. The session continues from memory until a retry succeeds.
      isStoreOutdated = true;
    }
  }

  async function loadTokens(): Promise<void> {
    try {
      const value = await store.read();
      cachedTokens = value === null ? null : tokensSchema.parse(JSON.parse(value));
    } catch {
      // A locked keychain refuses reads. Nothing is cached, so the next call reads again.
    }
  }

  return {
    getTokens: (accountId) =>
      enqueueOperation(async () => {
        if (cachedTokens === undefined) await loadTokens();
        else if (isStoreOutdated) await storeTokens(cachedTokens);
        return cachedTokens?.accountId === accountId ? cachedTokens : null;
      }),
    setTokens: (tokens) => enqueueOperation(() => storeTokens(tokens)),
    replaceTokens: (expected, tokens) =>
      enqueueOperation(async () => {
        if (cachedTokens === expected) await storeTokens(tokens);
      }),
  };
}
