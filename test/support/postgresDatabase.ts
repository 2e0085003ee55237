import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  queryDatabase,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/server/localDatabase';

/** Creates an empty database on the PostgreSQL that `DATABASE_URL` names, or on the local one. */
export async function createPostgresDatabase() {
  const name = `tallytent_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, 'postgres');
      await queryDatabase(maintenanceUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
