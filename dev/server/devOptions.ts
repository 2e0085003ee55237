import type { ServerOptions } from '../../server/startServer';
import { createDevRouter } from './devRouter';
import type { LocalIdentityProvider } from './localIdentityProvider';

// A constant, so that sessions survive a restart and several dev servers can share a database.
export const DEV_TOKEN_SECRET = 'tallytent-development-token-secret';

// Tests and benchmarks sign in hundreds of devices from the loopback address.
const DEV_RATE_LIMIT = 100_000;

function rejectAppleRequest(): Promise<never> {
  return Promise.reject(new Error("The dev server does not call Apple's token endpoints"));
}

export function createDevOptions(
  identityProvider: LocalIdentityProvider,
): Omit<ServerOptions, 'port' | 'databaseUrl' | 'logger'> {
  return {
    host: '127.0.0.1',
    tokenSecret: DEV_TOKEN_SECRET,
    trustedProxyCount: 0,
    rateLimits: {
      signInsPerAddress: DEV_RATE_LIMIT,
      refreshesPerAddress: DEV_RATE_LIMIT,
      requestsPerAccount: DEV_RATE_LIMIT,
    },
    providers: identityProvider.providers,
    appleTokenClient: {
      exchangeAuthorizationCode: rejectAppleRequest,
      revokeRefreshToken: rejectAppleRequest,
    },
    additionalRouter: createDevRouter(identityProvider),
  };
}
