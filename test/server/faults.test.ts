import { Client } from 'pg';
import { queryDatabase, replaceDatabaseName } from '../../dev/server/localDatabase';
import { createPostgresDatabase } from '../support/postgresDatabase';
import {
  pullAllPages,
  pushRows,
  sendDeviceRequest,
  sendRefresh,
  sendRequest,
  signInDevice,
} from '../support/serverApi';
import { spawnServer } from '../support/serverProcess';
import { buildEntries } from '../support/serverRows';
import { expectApiError, waitUntil } from './support/assertions';

const acknowledgedRows = buildEntries(50);
const interruptedRows = buildEntries(50);

let database;
let controlClient;
let server;
let device;
let cursor;

beforeAll(async () => {
  database = await createPostgresDatabase();
  controlClient = new Client(database.url);
  await controlClient.connect();
  server = await spawnServer({ DATABASE_URL: database.url });
});

afterAll(async () => {
  await controlClient.end();
  await server.stop();
  await database.drop();
});

beforeEach(async () => {
  device = await signInDevice(server.url);
  ({ cursor } = await pushRows(device, acknowledgedRows));
});

async function restartServer() {
  server = await spawnServer({ DATABASE_URL: database.url });
  device.url = server.url;
}

/** Starts a push and holds it mid-transaction, after it has advanced the account's cursor. */
async function startBlockedPush() {
  await controlClient.query('BEGIN; LOCK records IN SHARE MODE');
  const body = { rows: interruptedRows };
  const outcome = sendDeviceRequest(device, 'POST /sync/push', { body }).then(
    ({ status }) => status,
    () => 'connection lost',
  );
  await waitUntil(async () => {
    const blockedInserts = await queryDatabase(
      database.url,
      `SELECT FROM pg_stat_activity WHERE datname = current_database()
       AND wait_event_type = 'Lock' AND query LIKE 'INSERT INTO records%'`,
    );
    return blockedInserts.length > 0;
  });
  return { outcome, unblock: () => controlClient.query('ROLLBACK') };
}

function terminateServerConnections() {
  return controlClient.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'tallytent'`,
  );
}

function setConnectionsAllowed(isAllowed) {
  return queryDatabase(
    replaceDatabaseName(database.url, 'postgres'),
    `ALTER DATABASE ${controlClient.database} ALLOW_CONNECTIONS ${isAllowed}`,
  );
}

function checkHealth() {
  return sendRequest(server.url, 'GET /health').then(
    ({ status }) => status === 200,
    () => false,
  );
}

async function expectRollbackAndSuccessfulRetry() {
  expect(await pullAllPages(device)).toEqual({ rows: acknowledgedRows, cursor });
  await pushRows(device, interruptedRows);
  expect((await pullAllPages(device, cursor)).rows).toEqual(interruptedRows);
}

test('a process killed mid-push loses no acknowledged row and no session', async () => {
  const push = await startBlockedPush();
  await server.stop('SIGKILL');
  await push.unblock();
  await restartServer();

  expect(await push.outcome).toBe('connection lost');
  await expectRollbackAndSuccessfulRetry();
});

test('connections terminated mid-push give 503, and the server recovers', async () => {
  const push = await startBlockedPush();
  // Leaves an idle connection in the pool beside the busy one.
  await checkHealth();
  await terminateServerConnections();
  const outcome = await push.outcome;
  await push.unblock();
  await waitUntil(checkHealth);

  expect(outcome).toBe(503);
  await expectRollbackAndSuccessfulRetry();
});

test('a database outage gives 503, never 401, and the session outlasts it', async () => {
  await setConnectionsAllowed(false);
  try {
    await terminateServerConnections();
    await waitUntil(async () => !(await checkHealth()));
    for (const request of [
      sendRequest(server.url, 'GET /health'),
      sendDeviceRequest(device, 'GET /sync/pull'),
      sendRefresh(server.url, device.refreshToken),
    ]) {
      await expectApiError(request, 503, 'service_unavailable');
    }
  } finally {
    await setConnectionsAllowed(true);
  }

  await waitUntil(checkHealth);
  expect((await pullAllPages(device)).rows).toEqual(acknowledgedRows);
});

test('SIGTERM refuses new requests, finishes the push in progress and exits with 0', async () => {
  const push = await startBlockedPush();
  const exitCode = server.stop('SIGTERM');
  await waitUntil(async () => !(await checkHealth()));
  await push.unblock();

  expect(await push.outcome).toBe(200);
  expect(await exitCode).toBe(0);
  await restartServer();
  expect((await pullAllPages(device, cursor)).rows).toEqual(interruptedRows);
});
