import type { Logger } from 'pino';
import type { AppleTokenClient } from './auth/appleTokenClient';
import type { ProviderSettings } from './auth/identityVerifier';
import type { DatabasePool } from './db/pool';
import type { RateLimits } from './middleware/rateLimit';

/** The dependencies of the routes. The entry point supplies them. */
export interface ServerContext {
  database: DatabasePool;
  logger: Logger;
  tokenSecret: string;
  providers: ProviderSettings;
  appleTokenClient: AppleTokenClient;
  rateLimits: RateLimits;
  /** The number of reverse proxies whose `X-Forwarded-For` entries are trusted. */
  trustedProxyCount: number;
}
