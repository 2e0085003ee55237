import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Router } from 'express';
import { createApp } from './app';
import type { ServerContext } from './context';
import { createDatabasePool } from './db/pool';
import { runMaintenanceLoop } from './maintenance';

// Longer than the 60 s idle timeout of common proxies, so the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface ServerOptions extends Omit<ServerContext, 'database'> {
  host: string;
  port: number;
  /** The URL of a database that is already migrated. */
  databaseUrl: string;
  additionalRouter?: Router;
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections, lets requests in progress finish, and closes the database. */
  stop(): Promise<void>;
}

async function drainConnections(httpServer: Server): Promise<void> {
  // `close` ends only the connections that are idle when it is called.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { host, port, databaseUrl, additionalRouter, ...dependencies } = options;
  const context = { ...dependencies, database: createDatabasePool(databaseUrl, options.logger) };

  const httpServer = createServer(createApp(context, additionalRouter));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await once(httpServer.listen(port, host), 'listening');

  const maintenanceController = new AbortController();
  const maintenanceLoop = runMaintenanceLoop(context, maintenanceController.signal);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      maintenanceController.abort();
      await Promise.all([drainConnections(httpServer), maintenanceLoop]);
      await context.database.close();
    },
  };
}

/** Resolves on the first SIGINT or SIGTERM. npm and tsx may forward a signal a second time. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}
