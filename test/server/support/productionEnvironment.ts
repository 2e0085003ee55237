import { generateKeyPairSync, randomBytes } from 'node:crypto';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A valid value for each required variable of the production server. */
export const PRODUCTION_ENVIRONMENT = {
  DATABASE_URL: 'postgresql://localhost/tallytent',
  TOKEN_SECRET: randomBytes(32).toString('base64'),
  ENCRYPTION_KEY: randomBytes(32).toString('base64'),
  GOOGLE_WEB_CLIENT_ID: 'test-web-client-id',
  APPLE_BUNDLE_ID: 'test.tallytent',
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};
