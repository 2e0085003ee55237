import { randomUUID } from 'node:crypto';
import type { SessionResponse } from '../../src/domain/syncProtocol';
import { ApiError } from '../apiError';
import type { ServerContext } from '../context';
import type { SqlExecutor } from '../db/pool';
import type { Identity } from './identityVerifier';

export type Account = SessionResponse['account'];

/** Returns the row of a query by account id, or throws `account_deleted` when there is none. */
export function requireAccountRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new ApiError('account_deleted', 'The account has been deleted.');
  return row;
}

/** Takes the row lock that serializes all writes to an account, until the transaction ends. */
export async function lockAccount(sql: SqlExecutor, accountId: string): Promise<Account> {
  return requireAccountRow(
    await sql.runQuery<Account>(
      'SELECT id, contact_email AS "contactEmail" FROM accounts WHERE id = $1 FOR UPDATE',
      [accountId],
    ),
  );
}

/** Creates or updates the account of `identity`. A missing value never replaces a stored one. */
export async function upsertAccount(
  sql: SqlExecutor,
  { provider, subject, email }: Identity,
  encryptedRefreshToken: string | null,
): Promise<Account> {
  // Concurrent first sign-ins have no row to lock yet.
  await sql.runQuery('SELECT pg_advisory_xact_lock(hashtext($1), hashtext($2))', [
    provider,
    subject,
  ]);
  const [existingAccount] = await sql.runQuery<{ id: string }>(
    `SELECT id FROM accounts
     WHERE id = (SELECT account_id FROM identities WHERE provider = $1 AND subject = $2)
     FOR UPDATE`,
    [provider, subject],
  );
  const account = requireAccountRow(
    await sql.runQuery<Account>(
      `INSERT INTO accounts (id, contact_email) VALUES ($1, $2)
       ON CONFLICT (id) DO UPDATE SET contact_email = coalesce($2, accounts.contact_email)
       RETURNING id, contact_email AS "contactEmail"`,
      [existingAccount?.id ?? randomUUID(), email],
    ),
  );
  await sql.runQuery(
    `INSERT INTO identities (provider, subject, account_id, encrypted_refresh_token)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, subject) DO UPDATE
     SET encrypted_refresh_token = coalesce($4, identities.encrypted_refresh_token)`,
    [provider, subject, account.id, encryptedRefreshToken],
  );
  return account;
}

async function revokeAppleTokens(
  { database, appleTokenClient, logger }: ServerContext,
  accountId: string,
): Promise<void> {
  const identities = await database.runQuery<{ encryptedRefreshToken: string }>(
    `SELECT encrypted_refresh_token AS "encryptedRefreshToken" FROM identities
     WHERE account_id = $1 AND provider = 'apple' AND encrypted_refresh_token IS NOT NULL`,
    [accountId],
  );
  for (const { encryptedRefreshToken } of identities) {
    try {
      await appleTokenClient.revokeRefreshToken(encryptedRefreshToken);
    } catch (error) {
      // An outage at Apple must not prevent a user from deleting their data.
      logger.warn({ error }, 'Apple token revocation failed');
    }
  }
}

/** Deletes the account with its records, identities and sessions. */
export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  // Revocation comes first, so that a retry after a crash still has the token.
  await revokeAppleTokens(context, accountId);
  await context.database.runTransaction(async (sql) => {
    // This statement waits for a push in progress, so the next one sees that push's records.
    await sql.runQuery('DELETE FROM accounts WHERE id = $1', [accountId]);
    await sql.runQuery('DELETE FROM records WHERE account_id = $1', [accountId]);
  });
}
