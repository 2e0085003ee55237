/** Supplies requests with an access token, and refreshes it when the server refuses it. */
import type { SessionResponse } from '@/domain/syncProtocol';
import { SignInRequiredError, type Authorizer } from '@/lib/sync/authorization';
import { REQUEST_TIMEOUT_MS } from '@/lib/sync/requestLimits';
import { hasErrorCode, hasErrorStatus, isRefusal, type SyncApi } from '@/lib/sync/syncApi';
import { runWithTimeout } from '@/lib/sync/timeout';
import type { TokenCache, Tokens } from './tokenCache';

export function extractTokens({ account, accessToken, refreshToken }: SessionResponse): Tokens {
  return { accountId: account.id, accessToken, refreshToken };
}

function isRefreshable(error: unknown): boolean {
  return hasErrorStatus(error, 401) && !hasErrorCode(error, 'account_deleted');
}

export function createAuthorizer(api: SyncApi, tokenCache: TokenCache): Authorizer {
  const runningRefreshes = new Map<Tokens, Promise<void>>();

  async function requireTokens(accountId: string): Promise<Tokens> {
    const tokens = await tokenCache.getTokens(accountId);
    if (tokens === null) throw new SignInRequiredError(`Account ${accountId} has no valid tokens`);
    return tokens;
  }

  async function refreshTokens(expired: Tokens): Promise<void> {
    try {
      if ((await requireTokens(expired.accountId)) !== expired) return;
      const session = await runWithTimeout(REQUEST_TIMEOUT_MS, (signal) =>
        api.refreshSession(expired.refreshToken, signal),
      );
      await tokenCache.replaceTokens(expired, extractTokens(session));
    } catch (error) {
      // The caller needs `account_deleted`, which may confirm a deletion whose reply was lost.
      if (!isRefusal(error) || hasErrorCode(error, 'account_deleted')) throw error;
      await tokenCache.replaceTokens(expired, null);
    } finally {
      runningRefreshes.delete(expired);
    }
  }

  return async (accountId, request) => {
    const tokens = await requireTokens(accountId);
    try {
      return await request(tokens.accessToken);
    } catch (error) {
      if (!isRefreshable(error)) throw error;
    }
    if (!runningRefreshes.has(tokens)) runningRefreshes.set(tokens, refreshTokens(tokens));
    await runningRefreshes.get(tokens);
    return request((await requireTokens(accountId)).accessToken);
  };
}

/** Asks the server to revoke `tokens`. A failure is ignored: the device has discarded them anyway. */
export async function revokeTokens(api: SyncApi, tokens: Tokens): Promise<void> {
  await runWithTimeout(REQUEST_TIMEOUT_MS, async (signal) => {
    try {
      await api.deleteSession(tokens.accessToken, signal);
    } catch (error) {
      if (!isRefreshable(error)) throw error;
      const { accessToken } = await api.refreshSession(tokens.refreshToken, signal);
      await api.deleteSession(accessToken, signal);
    }
  }).catch(() => undefined);
}
