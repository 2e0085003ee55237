/** The production entry point. It accepts identity tokens signed by Apple or Google only. */
import { createRemoteJWKSet } from 'jose';
import { createAppleTokenClient } from './auth/appleTokenClient';
import { parseConfig } from './config';
import { migrateDatabase } from './db/migrate';
import { createLogger } from './logger';
import { DEFAULT_RATE_LIMITS } from './middleware/rateLimit';
import { startServer, waitForStopSignal } from './startServer';

const APPLE_BASE_URL = 'https://appleid.apple.com';
const APPLE_KEYS_URL = new URL('/auth/keys', APPLE_BASE_URL);
const GOOGLE_KEYS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');

const logger = createLogger('info');

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  logger.level = config.LOG_LEVEL;
  await migrateDatabase(config.DATABASE_URL, logger);

  const stopSignal = waitForStopSignal();
  const server = await startServer({
    host: config.HOST,
    port: config.PORT,
    databaseUrl: config.DATABASE_URL,
    logger,
    tokenSecret: config.TOKEN_SECRET,
    trustedProxyCount: config.TRUSTED_PROXY_COUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    providers: {
      apple: { audience: config.APPLE_BUNDLE_ID, getKey: createRemoteJWKSet(APPLE_KEYS_URL) },
      google: {
        audience: config.GOOGLE_WEB_CLIENT_ID,
        getKey: createRemoteJWKSet(GOOGLE_KEYS_URL),
      },
    },
    appleTokenClient: createAppleTokenClient({
      baseUrl: APPLE_BASE_URL,
      bundleId: config.APPLE_BUNDLE_ID,
      teamId: config.APPLE_TEAM_ID,
      keyId: config.APPLE_KEY_ID,
      privateKeyPem: config.APPLE_PRIVATE_KEY,
      encryptionKey: config.ENCRYPTION_KEY,
    }),
  });
  logger.info(`Listening on http://${config.HOST}:${server.port}`);

  await stopSignal;
  await server.stop();
  logger.info('Server stopped');
}

runServer().catch((error: unknown) => {
  logger.fatal({ error }, 'Server failed');
  process.exitCode = 1;
});
