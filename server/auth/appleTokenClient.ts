import { createPrivateKey } from 'node:crypto';
import { CompactEncrypt, compactDecrypt, SignJWT } from 'jose';
import * as z from 'zod';
import { APPLE_ISSUER } from './identityVerifier';

// The app gives up on sign-in after 10 s, and the key fetch may already have taken 5 s.
const REQUEST_TIMEOUT_MS = 4000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() }).catch({ error: 'no error code' });

export interface AppleTokenSettings {
  baseUrl: string;
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKeyPem: string;
  /** The AES-256 key that encrypts Apple's refresh tokens at rest. */
  encryptionKey: Uint8Array;
}

/** Apple's token endpoints. A refresh token leaves this module only in encrypted form. */
export interface AppleTokenClient {
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(encryptedRefreshToken: string): Promise<void>;
}

export function createAppleTokenClient(settings: AppleTokenSettings): AppleTokenClient {
  const privateKey = createPrivateKey(settings.privateKeyPem);

  function signClientSecret(): Promise<string> {
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.keyId })
      .setIssuer(settings.teamId)
      .setSubject(settings.bundleId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }

  async function postForm(path: string, parameters: Record<string, string>): Promise<unknown> {
    const response = await fetch(`${settings.baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.bundleId,
        client_secret: await signClientSecret(),
        ...parameters,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    // A successful revocation has an empty body.
    const body: unknown = await response.json().catch(() => null);
    if (!response.ok) {
      const { error } = errorResponseSchema.parse(body);
      throw new Error(`Apple's ${path} returned status ${response.status}: ${error}`);
    }
    return body;
  }

  return {
    async exchangeAuthorizationCode(code) {
      const body = await postForm('/auth/token', { code, grant_type: 'authorization_code' });
      const refreshToken = tokenResponseSchema.parse(body).refresh_token;
      return new CompactEncrypt(new TextEncoder().encode(refreshToken))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(settings.encryptionKey);
    },

    async revokeRefreshToken(encryptedRefreshToken) {
      const { plaintext } = await compactDecrypt(encryptedRefreshToken, settings.encryptionKey);
      const token = new TextDecoder().decode(plaintext);
      await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
    },
  };
}
