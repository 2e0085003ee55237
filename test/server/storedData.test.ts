/** The fixtures hold the first release's formats. Add new ones beside them; do not regenerate. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { queryDatabase } from '../../dev/server/localDatabase';
import expected from '../fixtures/server-v1.json';
import { createPostgresDatabase } from '../support/postgresDatabase';
import { pullAllPages, pushRows, signInDevice } from '../support/serverApi';
import { spawnServer } from '../support/serverProcess';

const DUMP_PATH = path.join(__dirname, '../fixtures/server-v1.sql');

let database;
let server;
let device;

beforeAll(async () => {
  database = await createPostgresDatabase();
  await queryDatabase(database.url, readFileSync(DUMP_PATH, 'utf8'));
  server = await spawnServer({ DATABASE_URL: database.url });
  device = await signInDevice(server.url, expected.account.contactEmail);
});

afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('a stored identity signs in to its account', () => {
  expect(device.account).toEqual(expected.account);
});

test('every stored row and the cursor are returned unchanged', async () => {
  expect(await pullAllPages(device)).toEqual({ rows: expected.rows, cursor: expected.cursor });
});

test('the stored rows count as the same rows when they are pushed again', async () => {
  const { results, cursor } = await pushRows(device, expected.rows, expected.cursor);
  expect(results.map((result) => result.status)).toEqual(expected.rows.map(() => 'applied'));
  expect(cursor).toBe(expected.cursor);
});
