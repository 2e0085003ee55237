import { randomUUID } from 'node:crypto';
import type { SessionRequest, SessionResponse } from '../../src/domain/syncProtocol';
import type { ServerContext } from '../context';
import type { DatabasePool, SqlExecutor } from '../db/pool';
import { lockAccount, requireAccountRow, upsertAccount } from './accounts';
import { computeSha256Hex } from './hash';
import { verifyIdentityToken } from './identityVerifier';
import {
  createInvalidTokenError,
  SESSION_IDLE_TIMEOUT_DAYS,
  signSessionToken,
  verifySessionToken,
  type Session,
} from './sessionTokens';

async function issueTokens(
  sql: SqlExecutor,
  tokenSecret: string,
  session: Session,
  predecessorHash: string | null,
): Promise<Omit<SessionResponse, 'account'>> {
  const accessToken = await signSessionToken(tokenSecret, 'access', session);
  const refreshToken = await signSessionToken(tokenSecret, 'refresh', session);
  await sql.runQuery(
    'INSERT INTO refresh_tokens (session_id, token_hash, predecessor_hash) VALUES ($1, $2, $3)',
    [session.sessionId, computeSha256Hex(refreshToken), predecessorHash],
  );
  return { accessToken, refreshToken };
}

async function fetchEncryptedAppleToken(
  { appleTokenClient, logger }: ServerContext,
  { provider, authorizationCode }: SessionRequest,
): Promise<string | null> {
  if (provider !== 'apple' || !authorizationCode) return null;
  try {
    return await appleTokenClient.exchangeAuthorizationCode(authorizationCode);
  } catch (error) {
    // The identity is already verified, and a repeated request carries a code that is used up.
    logger.warn({ error }, 'Apple authorization code exchange failed');
    return null;
  }
}

/** Verifies a platform credential and starts a session, creating the account on first sign-in. */
export async function createSession(
  context: ServerContext,
  request: SessionRequest,
): Promise<SessionResponse> {
  const identity = await verifyIdentityToken(context.providers, request);
  const encryptedAppleToken = await fetchEncryptedAppleToken(context, request);

  return context.database.runTransaction(async (sql) => {
    const account = await upsertAccount(sql, identity, encryptedAppleToken);
    const session = { accountId: account.id, sessionId: randomUUID() };
    await sql.runQuery('INSERT INTO sessions (id, account_id) VALUES ($1, $2)', [
      session.sessionId,
      session.accountId,
    ]);
    return { ...(await issueTokens(sql, context.tokenSecret, session, null)), account };
  });
}

/**
 * Issues a successor of `refreshToken`. The response may be lost, so `refreshToken` and all of its
 * successors stay valid until one of the successors is used.
 */
export async function refreshSession(
  { database, tokenSecret }: ServerContext,
  refreshToken: string,
): Promise<SessionResponse> {
  const { isExpired, ...session } = await verifySessionToken(tokenSecret, 'refresh', refreshToken);
  const tokenHash = computeSha256Hex(refreshToken);

  return database.runTransaction(async (sql) => {
    const account = await lockAccount(sql, session.accountId);
    const refreshedSessions = await sql.runQuery(
      `UPDATE sessions SET refreshed_at = now()
       WHERE id = (SELECT session_id FROM refresh_tokens WHERE session_id = $1 AND token_hash = $2)
       RETURNING id`,
      [session.sessionId, tokenHash],
    );
    if (isExpired || refreshedSessions.length === 0) throw createInvalidTokenError();

    await sql.runQuery(
      `DELETE FROM refresh_tokens
       WHERE session_id = $1 AND token_hash <> $2 AND predecessor_hash IS DISTINCT FROM $2`,
      [session.sessionId, tokenHash],
    );
    return { ...(await issueTokens(sql, tokenSecret, session, tokenHash)), account };
  });
}

/** Returns the token's session. The database lookup makes sign-out and deletion apply at once. */
export async function authenticateAccessToken(
  { database, tokenSecret }: ServerContext,
  accessToken: string,
): Promise<Session> {
  const { isExpired, ...session } = await verifySessionToken(tokenSecret, 'access', accessToken);
  const { hasSession } = requireAccountRow(
    await database.runQuery<{ hasSession: boolean }>(
      `SELECT EXISTS (SELECT FROM sessions WHERE id = $2 AND account_id = $1) AS "hasSession"
       FROM accounts WHERE id = $1`,
      [session.accountId, session.sessionId],
    ),
  );
  if (isExpired || !hasSession) throw createInvalidTokenError();
  return session;
}

export async function deleteSession(database: DatabasePool, sessionId: string): Promise<void> {
  await database.runQuery('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

/** Deletes the sessions whose refresh tokens have all expired. */
export async function deleteExpiredSessions(database: DatabasePool): Promise<void> {
  await database.runQuery(
    'DELETE FROM sessions WHERE refreshed_at < now() - make_interval(days => $1)',
    [SESSION_IDLE_TIMEOUT_DAYS],
  );
}
