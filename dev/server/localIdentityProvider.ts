/** A stand-in for Apple and Google that signs identity tokens with a key made at startup. */
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JSONWebKeySet,
  type JWTPayload,
} from 'jose';
import { GOOGLE_ISSUER, type ProviderSettings } from '../../server/auth/identityVerifier';

const KEY_ID = 'local';
const GOOGLE_AUDIENCE = 'tallytent-dev-google';
const APPLE_AUDIENCE = 'tallytent-dev-apple';
const TOKEN_LIFETIME_SECONDS = 3600;

export interface LocalIdentityProvider {
  keySet: JSONWebKeySet;
  providers: ProviderSettings;
  /** Signs a token with Google's issuer, audience and lifetime, unless `claims` has others. */
  signIdToken(claims: JWTPayload): Promise<string>;
}

export async function createLocalIdentityProvider(): Promise<LocalIdentityProvider> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = { keys: [{ ...(await exportJWK(publicKey)), kid: KEY_ID }] };
  const getKey = createLocalJWKSet(keySet);

  return {
    keySet,
    providers: {
      apple: { audience: APPLE_AUDIENCE, getKey },
      google: { audience: GOOGLE_AUDIENCE, getKey },
    },
    signIdToken(claims) {
      const issuedAt = Math.floor(Date.now() / 1000);
      return new SignJWT({
        iss: GOOGLE_ISSUER,
        aud: GOOGLE_AUDIENCE,
        iat: issuedAt,
        exp: issuedAt + TOKEN_LIFETIME_SECONDS,
        ...claims,
      })
        .setProtectedHeader({ alg: 'RS256', kid: KEY_ID })
        .sign(privateKey);
    },
  };
}
