import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { SessionRequest } from '@/domain/syncProtocol';
import type { Services } from './services';

/** The platform gets the nonce's hash and the server the nonce, so a leaked token is of no use. */
export async function requestCredential(
  services: Pick<Services, 'identity' | 'generateId'>,
): Promise<SessionRequest | null> {
  const nonce = services.generateId();
  const hashedNonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
  const credential = await services.identity.requestIdToken(hashedNonce);
  return credential && { ...credential, nonce };
}
