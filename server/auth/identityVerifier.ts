import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as z from 'zod';
import type { IdentityProvider, SessionRequest } from '../../src/domain/syncProtocol';
import { ApiError } from '../apiError';
import { computeSha256Hex } from './hash';

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const GOOGLE_ISSUER = 'https://accounts.google.com';

const ISSUERS: Record<IdentityProvider, string[]> = {
  apple: [APPLE_ISSUER],
  google: [GOOGLE_ISSUER, 'accounts.google.com'],
};
const CLOCK_TOLERANCE_SECONDS = 30;

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: z.string().nullish(),
  email_verified: z.union([z.boolean(), z.stringbool()]).nullish(),
});

export type ProviderSettings = Record<
  IdentityProvider,
  { audience: string; getKey: JWTVerifyGetKey }
>;

export interface Identity {
  provider: IdentityProvider;
  subject: string;
  email: string | null;
}

function createCredentialError(cause?: unknown): ApiError {
  return new ApiError('invalid_credential', 'The identity token is not valid.', { cause });
}

/** Wraps `getKey` so that a failure to fetch the key set is not blamed on the credential. */
function classifyKeyErrors(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (cause) {
      const isUnknownKeyId =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isUnknownKeyId) throw createCredentialError(cause);
      throw new ApiError('service_unavailable', "The provider's keys are unavailable.", { cause });
    }
  };
}

/** Checks the signature, issuer, audience, expiry and nonce of a platform identity token. */
export async function verifyIdentityToken(
  providers: ProviderSettings,
  { provider, idToken, nonce }: SessionRequest,
): Promise<Identity> {
  const { audience, getKey } = providers[provider];
  const { payload } = await jwtVerify(idToken, classifyKeyErrors(getKey), {
    algorithms: ['RS256'],
    issuer: ISSUERS[provider],
    audience,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createCredentialError(error);
  });

  const { data: claims } = claimsSchema.safeParse(payload);
  if (claims?.nonce !== computeSha256Hex(nonce)) throw createCredentialError();

  const email = claims.email_verified === false ? null : claims.email || null;
  return { provider, subject: claims.sub, email };
}
