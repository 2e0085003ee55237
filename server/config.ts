import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import { formatValidationError } from './apiError';

const MIN_TOKEN_SECRET_LENGTH = 32;
const ENCRYPTION_KEY_BYTE_COUNT = 32;

function isP256PrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

const requiredTextSchema = z.string('is required').trim().min(1, 'is required');

const configSchema = z.object({
  DATABASE_URL: requiredTextSchema.regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// URL'),
  HOST: requiredTextSchema.default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug', 'silent']).default('info'),
  TOKEN_SECRET: requiredTextSchema.min(
    MIN_TOKEN_SECRET_LENGTH,
    `must have at least ${MIN_TOKEN_SECRET_LENGTH} characters`,
  ),
  ENCRYPTION_KEY: requiredTextSchema
    .transform((text) => Buffer.from(text, 'base64'))
    .refine(
      (key) => key.length === ENCRYPTION_KEY_BYTE_COUNT,
      `must be ${ENCRYPTION_KEY_BYTE_COUNT} bytes in base64`,
    ),
  GOOGLE_WEB_CLIENT_ID: requiredTextSchema,
  APPLE_BUNDLE_ID: requiredTextSchema,
  APPLE_TEAM_ID: requiredTextSchema,
  APPLE_KEY_ID: requiredTextSchema,
  APPLE_PRIVATE_KEY: requiredTextSchema
    // Many hosts allow only single-line values, so line breaks may be escaped.
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isP256PrivateKey, 'must be the contents of a .p8 key file'),
});

export type Config = z.output<typeof configSchema>;

/** Validates the environment. The error names every invalid variable, and none of the values. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  // An empty variable counts as unset. Otherwise `PORT=` would be coerced to port 0.
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) {
    throw new Error(`Invalid configuration. ${formatValidationError(result.error)}`);
  }
  return result.data;
}
