/**
 * Access and refresh tokens are both signed and name their account. A valid signature proves that
 * the account once existed, so the server can answer `account_deleted` and store nothing about it.
 */
import { randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import * as z from 'zod';
import { ApiError } from '../apiError';

export const SESSION_IDLE_TIMEOUT_DAYS = 400;

const TOKEN_LIFETIMES = { access: '15 minutes', refresh: `${SESSION_IDLE_TIMEOUT_DAYS} days` };

const claimsSchema = z.object({ sub: z.guid(), sid: z.guid() });

export type TokenType = keyof typeof TOKEN_LIFETIMES;

export interface Session {
  accountId: string;
  sessionId: string;
}

export interface VerifiedToken extends Session {
  isExpired: boolean;
}

export function createInvalidTokenError(): ApiError {
  return new ApiError('invalid_token', 'The token is missing, expired or revoked.');
}

export function signSessionToken(
  tokenSecret: string,
  type: TokenType,
  { accountId, sessionId }: Session,
): Promise<string> {
  return new SignJWT({ sub: accountId, sid: sessionId, jti: randomBytes(32).toString('base64url') })
    .setProtectedHeader({ alg: 'HS256', typ: `${type}+jwt` })
    .setIssuedAt()
    .setExpirationTime(TOKEN_LIFETIMES[type])
    .sign(Buffer.from(tokenSecret));
}

function parseSession(payload: JWTPayload): Session {
  const { sub, sid } = claimsSchema.parse(payload);
  return { accountId: sub, sessionId: sid };
}

/** Checks the signature and type. Expiry is returned, because `account_deleted` takes priority. */
export async function verifySessionToken(
  tokenSecret: string,
  type: TokenType,
  token: string,
): Promise<VerifiedToken> {
  try {
    const { payload } = await jwtVerify(token, Buffer.from(tokenSecret), {
      algorithms: ['HS256'],
      typ: `${type}+jwt`,
    });
    return { ...parseSession(payload), isExpired: false };
  } catch (error) {
    // jose checks expiry after the signature and the type.
    if (error instanceof errors.JWTExpired) {
      return { ...parseSession(error.payload), isExpired: true };
    }
    throw createInvalidTokenError();
  }
}
