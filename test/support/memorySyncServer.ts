import { randomUUID } from 'node:crypto';
import {
  MAX_PUSH_BYTE_COUNT,
  MAX_PUSH_ROW_COUNT,
  type SessionRequest,
  type SessionResponse,
} from '@/domain/syncProtocol';
import { ApiError, type SyncApi } from '@/lib/sync/syncApi';
import { DAY_MS, MemoryAccountStore } from './memoryAccountStore';

interface ServerAccount {
  id: string;
  contactEmail: string;
  store: MemoryAccountStore;
  isDeleted: boolean;
}

interface Session {
  account: ServerAccount;
  isRevoked: boolean;
  /** The generation of the newest refresh token that has been used. Older ones are invalid. */
  usedGeneration: number;
}

/** An in-memory stand-in for the sync server. `contract.test.ts` compares it with the real one. */
export class MemorySyncServer {
  /** Makes every request hang, or fail with this status. */
  failureMode: 'timeout' | 401 | 500 | null = null;
  pageSize = 1000;
  currentTime = Date.parse('2026-06-01T12:00:00.000Z');

  private readonly accountsByEmail = new Map<string, ServerAccount>();
  private readonly accessTokens = new Map<string, Session>();
  private readonly refreshTokens = new Map<string, { session: Session; generation: number }>();

  readonly api: SyncApi = {
    createSession: ({ idToken, nonce }) =>
      this.handleRequest(() => {
        const [email = '', expectedNonce] = idToken.split(' ');
        if (nonce !== expectedNonce) throw new ApiError(401, 'invalid_credential', 'Wrong nonce');
        const account = this.findOrCreateAccount(email);
        return this.issueTokens({ account, isRevoked: false, usedGeneration: 0 }, 0);
      }),
    refreshSession: (refreshToken) =>
      this.handleRequest(() => {
        const { session, generation = 0 } = this.refreshTokens.get(refreshToken) ?? {};
        assertSessionValid(session);
        if (generation < session.usedGeneration) throw createInvalidTokenError();
        session.usedGeneration = generation;
        return this.issueTokens(session, generation + 1);
      }),
    deleteSession: (accessToken) =>
      this.handleRequest(() => {
        this.requireSession(accessToken).isRevoked = true;
      }),
    deleteAccount: (accessToken) =>
      this.handleRequest(() => {
        const { account } = this.requireSession(accessToken);
        account.isDeleted = true;
        this.accountsByEmail.delete(account.contactEmail);
      }),
    pushRows: (accessToken, request) =>
      this.handleRequest(() => {
        const { store } = this.requireSession(accessToken).account;
        const byteCount = Buffer.byteLength(JSON.stringify(request));
        if (request.rows.length > MAX_PUSH_ROW_COUNT || byteCount > MAX_PUSH_BYTE_COUNT) {
          throw new ApiError(413, 'payload_too_large', 'The push exceeds a limit');
        }
        return store.pushRows(request, this.currentTime);
      }),
    pullRows: (accessToken, since) =>
      this.handleRequest(() =>
        this.requireSession(accessToken).account.store.pullRows(since, this.pageSize),
      ),
  };

  async createCredential(email: string): Promise<SessionRequest> {
    const nonce = randomUUID();
    return { provider: 'google', idToken: `${email} ${nonce}`, nonce };
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  /** Advances the clock of the server and of its devices, then runs the server's purge. */
  advanceDays(dayCount: number) {
    this.currentTime += dayCount * DAY_MS;
    this.accountsByEmail.forEach(({ store }) => store.purgeDeletions(this.currentTime));
  }

  private async handleRequest<Result>(handler: () => Result): Promise<Result> {
    if (this.failureMode === 'timeout') return new Promise(() => {});
    if (this.failureMode === 401) throw createInvalidTokenError();
    if (this.failureMode === 500) throw new ApiError(500, 'internal_error', 'Internal error');
    return handler();
  }

  private findOrCreateAccount(contactEmail: string) {
    const account = this.accountsByEmail.get(contactEmail) ?? {
      id: randomUUID(),
      contactEmail,
      store: new MemoryAccountStore(),
      isDeleted: false,
    };
    this.accountsByEmail.set(contactEmail, account);
    return account;
  }

  private issueTokens(session: Session, generation: number): SessionResponse {
    const [accessToken, refreshToken] = [randomUUID(), randomUUID()];
    this.accessTokens.set(accessToken, session);
    this.refreshTokens.set(refreshToken, { session, generation });
    const { id, contactEmail } = session.account;
    return { accessToken, refreshToken, account: { id, contactEmail } };
  }

  private requireSession(accessToken: string) {
    const session = this.accessTokens.get(accessToken);
    assertSessionValid(session);
    return session;
  }
}

function createInvalidTokenError() {
  return new ApiError(401, 'invalid_token', 'The token is invalid');
}

function assertSessionValid(session: Session | undefined): asserts session {
  if (session?.account.isDeleted) throw new ApiError(401, 'account_deleted', 'Account deleted');
  if (session === undefined || session.isRevoked) throw createInvalidTokenError();
}
