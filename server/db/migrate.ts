import path from 'node:path';
import { runner } from 'node-pg-migrate';
import type { Logger } from 'pino';

// Resolves to the same directory from server/db and from the bundle in server/dist.
const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');

/** Applies pending migrations. Processes that start together wait on an advisory lock. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<void> {
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
