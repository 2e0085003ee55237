import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { listFieldNames, RECORD_KINDS } from '@/domain/records';
import { MAX_PUSH_BYTE_COUNT } from '@/domain/syncProtocol';
import { pushRows, sendDeviceRequest, signInDevice } from '../support/serverApi';
import { buildRow } from '../support/serverRows';
import { expectApiError } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const FUZZ_PARAMETERS = { seed: 20_260_301, numRuns: 100 };
const OVERSIZED_BODY = JSON.stringify({ rows: [], padding: 'x'.repeat(MAX_PUSH_BYTE_COUNT) });
const GZIP_HEADERS = { 'Content-Encoding': 'gzip' };

const server = setUpServer();
let device;

beforeAll(async () => {
  device = await signInDevice(server.url);
});

const valueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 3 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '\0',
    '\ud800',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59.9999Z',
    '2026-03-01T10:00Z',
    '2026-12-31T23:59:60Z',
    '__proto__',
    'x'.repeat(1001),
    1e308,
    2 ** 53,
  ),
);

describe.each(['POST /auth/session', 'POST /auth/refresh', 'POST /sync/push'])('%s', (route) => {
  test.each([
    ['no body', {}],
    ['truncated JSON', { rawBody: '{"rows": [' }],
    ['deeply nested arrays', { rawBody: `{"rows":${'['.repeat(5000)}${']'.repeat(5000)}}` }],
    [
      'deeply nested objects',
      { rawBody: `{"rows":[${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}]}` },
    ],
    ['another content type', { rawBody: '{"rows":[]}', headers: { 'Content-Type': 'text/plain' } }],
    [
      'UTF-16',
      {
        rawBody: Buffer.from('{"rows":[]}', 'utf16le'),
        headers: { 'Content-Type': 'application/json; charset=utf-16le' },
      },
    ],
    ['corrupt gzip', { rawBody: '{"rows":[]}', headers: GZIP_HEADERS }],
    ['an unknown encoding', { rawBody: '{"rows":[]}', headers: { 'Content-Encoding': 'x' } }],
  ])('answers 400 to %s', (_description, options) =>
    expectApiError(sendDeviceRequest(device, route, options), 400, 'invalid_request'),
  );

  test.each([
    ['an oversized body', { rawBody: OVERSIZED_BODY }],
    [
      'gzip that inflates past the limit',
      { rawBody: gzipSync(OVERSIZED_BODY), headers: GZIP_HEADERS },
    ],
  ])('answers 413 to %s', (_description, options) =>
    expectApiError(sendDeviceRequest(device, route, options), 413, 'payload_too_large'),
  );

  test('answers 4xx to random bodies', () => {
    const objectArbitrary = fc.record({
      provider: fc.oneof(fc.constantFrom('apple', 'google'), valueArbitrary),
      idToken: valueArbitrary,
      nonce: valueArbitrary,
      refreshToken: valueArbitrary,
      rows: valueArbitrary.filter((value) => !Array.isArray(value)),
    });
    const bodyArbitrary = fc.oneof(
      fc.uint8Array(),
      fc.json(),
      objectArbitrary.map((body) => JSON.stringify(body)),
    );

    return fc.assert(
      fc.asyncProperty(bodyArbitrary, async (rawBody) => {
        expect([400, 401]).toContain((await sendDeviceRequest(device, route, { rawBody })).status);
      }),
      FUZZ_PARAMETERS,
    );
  });
});

test('rows with a random value in any property never fail their push', () => {
  const rowArbitrary = fc.constantFrom(...RECORD_KINDS).chain((kind) =>
    fc.oneof(
      fc
        .tuple(fc.constantFrom(...listFieldNames(kind)), valueArbitrary)
        .map(([name, value]) => buildRow(kind, { [name]: value })),
      fc
        .tuple(fc.constantFrom(...Object.keys(buildRow(kind))), valueArbitrary)
        .map(([name, value]) => ({ ...buildRow(kind), [name]: value })),
    ),
  );

  return fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 20 }), async (rows) => {
      const { results } = await pushRows(device, [...rows, buildRow('entry')]);
      expect(results).toHaveLength(rows.length + 1);
      expect(results.at(-1).status).toBe('applied');
    }),
    FUZZ_PARAMETERS,
  );
});

test('brackets inside a string do not count as nesting', async () => {
  const { results } = await pushRows(device, [
    buildRow('entry', { note: `\\"${'['.repeat(100)}` }),
  ]);
  expect(results[0].status).toBe('applied');
});

test.each(['GET /', 'PUT /sync/push', 'GET /%E0%A4%A'])('%s is not found', (route) =>
  expectApiError(sendDeviceRequest(device, route), 404, 'not_found'),
);
