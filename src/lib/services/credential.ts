import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { SessionRequest } from '@/domain/syncProtocol';
import type { Services } from './services';

/** The platform gets the nonce's hash and the server the nonce, so a leaked token is of no use. */
export async function requestCredential(
  services: Pick<Services, 'identity' | 'generateId'>,
): Promise<SessionRequest | null> {
  const nonce = services.generateId();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await services.identity.requestIdToken(hashedNonce).catch((error: unknown) => {
    // The user sees a general message, so this is the only trace of a misconfigured client id.
    console.warn(error);
    throw error;
  });
  return credential && { ...credential, nonce };
}
