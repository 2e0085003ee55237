import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, DatabaseError, escapeIdentifier, type QueryResultRow } from 'pg';

const DEFAULT_DATABASE_NAME = 'tallytent_dev';
const CONNECTION_TIMEOUT_MS = 5000;
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

// Linux packages use the first directory. Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Prefers the Unix socket, as psql does, because Linux packages require a password over TCP. */
function buildDefaultUrl(): URL {
  const port = process.env.PGPORT || '5432';
  const url = new URL(`postgresql://localhost:${port}/${DEFAULT_DATABASE_NAME}`);
  const host =
    process.env.PGHOST ||
    SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
  if (host) url.searchParams.set('host', host);
  return url;
}

/** Returns `DATABASE_URL`, or the URL of the development database on the local PostgreSQL. */
export function resolveDatabaseUrl(): string {
  const url = process.env.DATABASE_URL ? new URL(process.env.DATABASE_URL) : buildDefaultUrl();
  if (!url.username && !url.searchParams.has('user')) {
    // pg falls back to $USER, which containers often leave unset.
    url.searchParams.set('user', process.env.PGUSER || userInfo().username);
  }
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` on a connection of its own. */
export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError) || error.code !== UNKNOWN_DATABASE_SQLSTATE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryDatabase(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}
