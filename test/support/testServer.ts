import { createPostgresDatabase } from './postgresDatabase';
import { spawnServer } from './serverProcess';

export interface TestServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Runs the dev server in a child process on a new database. `port` defaults to a free one. */
export async function startTestServer({ port = 0 }: { port?: number } = {}): Promise<TestServer> {
  const database = await createPostgresDatabase();
  try {
    const server = await spawnServer({ DATABASE_URL: database.url, PORT: String(port) });
    return {
      url: server.url,
      databaseUrl: database.url,
      async stop() {
        await server.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
