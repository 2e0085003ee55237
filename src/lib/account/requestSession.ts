import type { SessionResponse } from '@/domain/syncProtocol';
import { isRefusal } from '@/lib/sync/syncApi';
import { runWithTimeout, TimeoutError } from '@/lib/sync/timeout';
import type { AccountServiceDependencies, SignInFailure } from './types';

const SIGN_IN_TIMEOUT_MS = 10_000;

/**
 * Exchanges a platform credential for a session, and changes nothing on the device. The timeout
 * covers the server's reply, not the time that the user spends in the platform's dialog.
 */
export async function requestSession({
  api,
  requestCredential,
}: AccountServiceDependencies): Promise<SessionResponse | SignInFailure> {
  try {
    const credential = await requestCredential();
    if (credential === null) return { status: 'cancelled' };
    return await runWithTimeout(SIGN_IN_TIMEOUT_MS, (signal) =>
      api.createSession(credential, signal),
    );
  } catch (error) {
    if (error instanceof TimeoutError) return { status: 'timeout' };
    return { status: isRefusal(error) ? 'refused' : 'unreachable' };
  }
}
