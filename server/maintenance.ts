import { setTimeout as sleep } from 'node:timers/promises';
import { deleteExpiredSessions } from './auth/sessions';
import type { ServerContext } from './context';
import { purgeDeletedRecords } from './sync/purge';

const MAINTENANCE_INTERVAL_MS = 6 * 60 * 60 * 1000;

/** Runs the purge and session cleanup now and then periodically, until `signal` aborts. */
export async function runMaintenanceLoop(
  { database, logger }: Pick<ServerContext, 'database' | 'logger'>,
  signal: AbortSignal,
  intervalMs: number = MAINTENANCE_INTERVAL_MS,
): Promise<void> {
  while (!signal.aborted) {
    try {
      await deleteExpiredSessions(database);
      await purgeDeletedRecords({ database, logger }, signal);
    } catch (error) {
      logger.error({ error }, 'Maintenance failed');
    }
    // `sleep` rejects only on abort, which the loop condition handles.
    await sleep(intervalMs, undefined, { signal }).catch(() => {});
  }
}
