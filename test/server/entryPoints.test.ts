import { execSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createPostgresDatabase } from '../support/postgresDatabase';
import { sendRequest, signInDevice } from '../support/serverApi';
import { PROJECT_DIRECTORY, spawnServer } from '../support/serverProcess';
import { expectApiError } from './support/assertions';
import { PRODUCTION_ENVIRONMENT } from './support/productionEnvironment';

const BUNDLE_PATH = path.join(PROJECT_DIRECTORY, 'server/dist/main.js');

describe('the production build', () => {
  let database;
  let servers = [];

  function spawnBundle(overrides = {}) {
    const environment = {
      ...PRODUCTION_ENVIRONMENT,
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
    };
    return spawnServer({ ...environment, ...overrides }, [BUNDLE_PATH]);
  }

  beforeAll(async () => {
    execSync('npm run build --workspace server', { cwd: PROJECT_DIRECTORY });
    database = await createPostgresDatabase();
    servers = await Promise.all([spawnBundle(), spawnBundle({ NODE_ENV: 'development' })]);
  });

  afterAll(async () => {
    await Promise.all(servers.map((server) => server.stop()));
    await database.drop();
  });

  test('starts as two processes at once on an empty database', async () => {
    for (const { url } of servers) expect((await sendRequest(url, 'GET /health')).status).toBe(200);
  });

  test('has no test sign-in', async () => {
    const body = { email: 'owner@example.com', nonce: 'nonce' };
    for (const { url } of servers) {
      await expectApiError(sendRequest(url, 'POST /dev/id-token', { body }), 404, 'not_found');
    }
  });

  test('holds only files from server/ and src/domain/', () => {
    const { sources } = JSON.parse(readFileSync(`${BUNDLE_PATH}.map`, 'utf8'));
    const filePaths = sources.map((source) => path.posix.join('server/dist', source));

    expect(filePaths).toContain('server/main.ts');
    expect(filePaths.filter((filePath) => !/^(server|src\/domain)\//.test(filePath))).toEqual([]);
  });

  test('refuses to start without a secret', async () => {
    await expect(spawnBundle({ TOKEN_SECRET: undefined })).rejects.toThrow(
      /code 1: .*TOKEN_SECRET: is required/,
    );
  });
});

describe('the dev server', () => {
  let database;
  let server;

  beforeAll(async () => {
    database = await createPostgresDatabase();
    await database.drop();
    server = await spawnServer({ DATABASE_URL: database.url });
  });

  afterAll(async () => {
    await server.stop();
    await database.drop();
  });

  test('creates and migrates a missing database', async () => {
    const { account } = await signInDevice(server.url, ' Owner@Example.com ');
    expect(account.contactEmail).toBe('owner@example.com');
  });

  test.each([
    ['http://localhost:8081', true],
    ['http://127.0.0.1:5173', true],
    ['http://localhost.example.com', false],
  ])('allows the origin %s: %p', async (origin, isAllowed) => {
    const { headers } = await sendRequest(server.url, 'OPTIONS /sync/push', {
      headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
    });
    expect(headers.has('access-control-allow-origin')).toBe(isAllowed);
  });

  test('prints one line and exits when PostgreSQL does not answer', async () => {
    const emptySocketDirectory = mkdtempSync(path.join(tmpdir(), 'tallytent-'));
    const databaseUrl = `postgresql://localhost/tallytent?host=${emptySocketDirectory}`;

    await expect(
      spawnServer({ DATABASE_URL: databaseUrl }).finally(() =>
        rmSync(emptySocketDirectory, { recursive: true }),
      ),
    ).rejects.toThrow(/code 1: [^\n]*PostgreSQL is unavailable[^\n]*\n$/);
  });
});
