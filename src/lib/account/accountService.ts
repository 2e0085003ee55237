/**
 * The account's life cycle on this device: none, guest or signed in.
 *
 * The database says who owns the records. Tokens are stored before it names their account and are
 * cleared after it stops doing so. A crash in between leaves only stray tokens, which `start` discards.
 */
import type { Account } from '@/domain/records';
import type { SessionResponse } from '@/domain/syncProtocol';
import { accountQuery } from '@/lib/db/account';
import { activateAccount, deactivateAccount, eraseAccount } from '@/lib/db/ownership';
import { countUnsyncedRows } from '@/lib/db/rowCounts';
import { findSyncCursor, updateSyncCursor } from '@/lib/db/syncCursor';
import { createSerialQueue } from '@/lib/serialQueue';
import { SignInRequiredError } from '@/lib/sync/authorization';
import { REQUEST_TIMEOUT_MS } from '@/lib/sync/requestLimits';
import { hasErrorCode } from '@/lib/sync/syncApi';
import { createSyncEngine } from '@/lib/sync/syncEngine';
import { runWithTimeout } from '@/lib/sync/timeout';
import { createAuthorizer, extractTokens, revokeTokens } from './authorizer';
import { requestSession } from './requestSession';
import { createTokenCache } from './tokenCache';
import type {
  AccountService,
  AccountServiceDependencies,
  DeleteAccountOutcome,
  SignInOutcome,
  SignOutOutcome,
} from './types';

const SIGN_OUT_SYNC_TIMEOUT_MS = 5_000;

export function createAccountService(dependencies: AccountServiceDependencies): AccountService {
  const { database, api } = dependencies;
  const enqueueTransition = createSerialQueue();
  const tokenCache = createTokenCache(dependencies.tokenStore);
  const authorizeRequest = createAuthorizer(api, tokenCache);
  const engine = createSyncEngine({
    database,
    api,
    authorizeRequest,
    hasTokens: async (accountId) => (await tokenCache.getTokens(accountId)) !== null,
    onAccountDeleted: handleAccountDeleted,
  });
  let isStopped = false;

  function readAccount(): Promise<Account | null> {
    return database.read((sql) => accountQuery.read(sql));
  }

  async function readUnsyncedCount(): Promise<number> {
    return (await database.read(countUnsyncedRows)).unsyncedCount;
  }

  /** Runs one transition at a time with sync stopped, then syncs the account that it leaves. */
  function runTransition<Result>(
    transition: (account: Account | null) => Promise<Result>,
  ): Promise<Result> {
    return enqueueTransition(async () => {
      engine.stop();
      try {
        return await transition(await readAccount());
      } finally {
        const account = await readAccount();
        if (account === null || account.isGuest) await tokenCache.setTokens(null);
        if (account !== null && !isStopped) await engine.start(account);
      }
    });
  }

  async function beginSession(session: SessionResponse): Promise<void> {
    await tokenCache.setTokens(extractTokens(session));
    await activateAccount(database, session.account);
  }

  async function endSession(accountId: string): Promise<void> {
    await deactivateAccount(database, accountId);
    const tokens = await tokenCache.getTokens(accountId);
    if (tokens !== null) void revokeTokens(api, tokens);
  }

  async function signIn(): Promise<SignInOutcome> {
    const session = await requestSession(dependencies);
    if ('status' in session) return session;

    const account = await enqueueTransition(readAccount);
    if (account === null || account.isGuest || account.id === session.account.id) {
      await runTransition(() => beginSession(session));
      return { status: 'signedIn' };
    }
    // Not a transition yet: the sync status must stay `needsSignIn` while the user decides.
    return {
      status: 'differentAccount',
      contactEmail: session.account.contactEmail,
      unsyncedCount: await readUnsyncedCount(),
      confirmSwitch: () =>
        runTransition(async () => {
          await endSession(account.id);
          await beginSession(session);
        }),
      abandonSwitch: () => void revokeTokens(api, extractTokens(session)),
    };
  }

  async function signOut(): Promise<SignOutOutcome> {
    const account = await readAccount();
    if (account === null || account.isGuest) return { status: 'signedOut' };

    if (engine.isOnline() && (await readUnsyncedCount()) > 0) {
      // After a timeout the sync goes on, and the count below reports what it has not sent yet.
      await runWithTimeout(SIGN_OUT_SYNC_TIMEOUT_MS, engine.syncNow).catch(() => undefined);
    }
    const unsyncedCount = await readUnsyncedCount();
    const confirmSignOut = (): Promise<void> => runTransition(() => endSession(account.id));
    if (unsyncedCount > 0) return { status: 'needsConfirmation', unsyncedCount, confirmSignOut };
    await confirmSignOut();
    return { status: 'signedOut' };
  }

  async function deleteAccount(account: Account | null): Promise<DeleteAccountOutcome> {
    if (account === null || account.isGuest) return { status: 'needsSignIn' };
    if (!engine.isOnline()) return { status: 'offline' };

    // Stored first, so that after a lost reply or a crash, `account_deleted` counts as confirmation.
    await database.write(['syncCursor'], (sql) =>
      updateSyncCursor(sql, { isDeletionRequested: 1 }),
    );
    try {
      await authorizeRequest(account.id, (accessToken) =>
        runWithTimeout(REQUEST_TIMEOUT_MS, (signal) => api.deleteAccount(accessToken, signal)),
      );
    } catch (error) {
      if (error instanceof SignInRequiredError) return { status: 'needsSignIn' };
      if (!hasErrorCode(error, 'account_deleted')) return { status: 'unreachable' };
    }
    await eraseAccount(database, account.id);
    return { status: 'deleted' };
  }

  /** The device that asked for the deletion erases its records. Any other device keeps them. */
  function handleAccountDeleted(accountId: string): Promise<void> {
    return enqueueTransition(async () => {
      const cursor = await database.read(findSyncCursor);
      if (cursor?.accountId !== accountId) return;
      if (cursor.isDeletionRequested) {
        await eraseAccount(database, accountId);
        engine.stop();
      }
      await tokenCache.setTokens(null);
    });
  }

  return {
    syncStatusStore: engine.statusStore,
    start() {
      isStopped = false;
      // Every transition ends by reconciling the tokens and starting the engine.
      return runTransition(async () => undefined);
    },
    stop() {
      isStopped = true;
      engine.stop();
    },
    setOnline: engine.setOnline,
    handleForeground: engine.handleForeground,
    syncNow: engine.syncNow,
    signIn,
    signOut,
    deleteAccount: () => runTransition(deleteAccount),
    eraseGuestRecords: () =>
      runTransition(async (account) => {
        if (account?.isGuest) await eraseAccount(database, account.id);
      }),
  };
}
