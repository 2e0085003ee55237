import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { createDevOptions } from '../../../dev/server/devOptions';
import { createLocalIdentityProvider } from '../../../dev/server/localIdentityProvider';
import { computeSha256Hex } from '../../../server/auth/hash';
import { APPLE_ISSUER, GOOGLE_ISSUER } from '../../../server/auth/identityVerifier';
import { createDatabasePool } from '../../../server/db/pool';
import { createLogger } from '../../../server/logger';
import { startServer, type ServerOptions } from '../../../server/startServer';
import { createPostgresDatabase } from '../../support/postgresDatabase';
import { PROJECT_DIRECTORY } from '../../support/serverProcess';

const NONCE = 'test-nonce';

// node-pg-migrate uses import.meta, which Jest cannot load, so it runs in a child process.
const MIGRATION_SCRIPT = `require('./server/db/migrate')
  .migrateDatabase(process.argv[1], require('./server/logger').createLogger('silent'))`;

/** Creates local keys, and a function that builds a `POST /auth/session` body signed by them. */
export async function createCredentialFactory() {
  const identityProvider = await createLocalIdentityProvider();
  async function buildCredential(provider: 'apple' | 'google', claims: object) {
    const idToken = await identityProvider.signIdToken({
      iss: provider === 'apple' ? APPLE_ISSUER : GOOGLE_ISSUER,
      aud: identityProvider.providers[provider].audience,
      sub: 'subject-1',
      nonce: computeSha256Hex(NONCE),
      ...claims,
    });
    return { provider, idToken, nonce: NONCE };
  }
  return { identityProvider, buildCredential };
}

async function createEnvironment() {
  const { url: databaseUrl, drop } = await createPostgresDatabase();
  await promisify(execFile)(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', MIGRATION_SCRIPT, databaseUrl],
    { cwd: PROJECT_DIRECTORY },
  );
  const { identityProvider, buildCredential } = await createCredentialFactory();
  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const database = createDatabasePool(databaseUrl, logger);
  const stopFunctions = [database.close];

  /** Starts another server on the same database and returns its URL. */
  async function startInstance(overrides: Partial<ServerOptions> = {}) {
    const options = { ...createDevOptions(identityProvider), port: 0, databaseUrl, logger };
    const { port, stop } = await startServer({ ...options, ...overrides });
    stopFunctions.push(stop);
    return `http://127.0.0.1:${port}`;
  }

  async function stop() {
    await Promise.all(stopFunctions.map((stopFunction) => stopFunction()));
    await drop();
  }

  const url = await startInstance();
  return { url, databaseUrl, database, logger, logLines, buildCredential, startInstance, stop };
}

/** Runs a server on its own database for a test file. `beforeAll` fills the returned object. */
export function setUpServer() {
  const server = {} as Awaited<ReturnType<typeof createEnvironment>>;
  beforeAll(async () => {
    Object.assign(server, await createEnvironment());
  });
  afterAll(() => server.stop());
  return server;
}
