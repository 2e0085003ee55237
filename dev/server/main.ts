/** The development entry point: the real server on loopback, with a local identity provider. */
import { migrateDatabase } from '../../server/db/migrate';
import { createLogger } from '../../server/logger';
import { startServer, waitForStopSignal } from '../../server/startServer';
import { createDevOptions } from './devOptions';
import { createDatabaseIfMissing, resolveDatabaseUrl } from './localDatabase';
import { createLocalIdentityProvider } from './localIdentityProvider';

const DEFAULT_PORT = 4000;

async function runDevServer(): Promise<void> {
  const logger = createLogger(process.env.LOG_LEVEL || 'warn');
  const databaseUrl = resolveDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
    // A connection refused on both IPv4 and IPv6 has a code and an empty message.
    const reason = error.message || error.code;
    throw new Error(`PostgreSQL is unavailable (${reason}). Start it, or set DATABASE_URL.`);
  });
  await migrateDatabase(databaseUrl, logger);

  const options = createDevOptions(await createLocalIdentityProvider());
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const stopSignal = waitForStopSignal();
  const server = await startServer({ ...options, port, databaseUrl, logger });
  console.log(`Sync server listening on http://${options.host}:${server.port}`);

  await stopSignal;
  await server.stop();
}

runDevServer().catch((error: Error) => {
  console.error(`The sync server is not running: ${error.message}`);
  process.exitCode = 1;
});
