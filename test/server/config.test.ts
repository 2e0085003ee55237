import { parseConfig } from '../../server/config';
import { PRODUCTION_ENVIRONMENT } from './support/productionEnvironment';

const parseWithOverrides = (overrides) => parseConfig({ ...PRODUCTION_ENVIRONMENT, ...overrides });

test.each([undefined, ''])('optional variables that are %p take their defaults', (value) => {
  const config = parseWithOverrides({
    HOST: value,
    PORT: value,
    TRUSTED_PROXY_COUNT: value,
    LOG_LEVEL: value,
  });
  expect(config).toMatchObject({
    HOST: '0.0.0.0',
    PORT: 4000,
    TRUSTED_PROXY_COUNT: 0,
    LOG_LEVEL: 'info',
  });
});

test.each(Object.keys(PRODUCTION_ENVIRONMENT))('%s is required', (name) => {
  expect(() => parseWithOverrides({ [name]: undefined })).toThrow(`${name}: is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://user:password@localhost/tallytent'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TOKEN_SECRET', 'short-secret'],
  ['ENCRYPTION_KEY', 'c2hvcnQ='],
  ['APPLE_PRIVATE_KEY', 'AuthKey_KEY1234567'],
])('an invalid %s is reported by name, without its value', (name, value) => {
  expect(() => parseWithOverrides({ [name]: value })).toThrow(name);
  expect(() => parseWithOverrides({ [name]: value })).not.toThrow(value);
});

test('APPLE_PRIVATE_KEY may have escaped line breaks', () => {
  const pem = PRODUCTION_ENVIRONMENT.APPLE_PRIVATE_KEY;
  const config = parseWithOverrides({ APPLE_PRIVATE_KEY: pem.replaceAll('\n', '\\n') });
  expect(config.APPLE_PRIVATE_KEY).toBe(pem);
});
