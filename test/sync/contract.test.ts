/** The behaviour that the engine relies on, required of the stand-in and the real server alike. */
import pino from 'pino';
import { RECORD_KINDS } from '@/domain/records';
import type { SessionResponse, SyncRow } from '@/domain/syncProtocol';
import { createDatabasePool } from '../../server/db/pool';
import { purgeDeletedRecords } from '../../server/sync/purge';
import { MemorySyncServer } from '../support/memorySyncServer';
import { generateEmail } from '../support/serverApi';
import { buildDeletion, buildEdit, buildEntries, buildRow } from '../support/serverRows';
import { createHttpBackend, type SyncBackend } from '../support/syncBackend';
import { startTestServer } from '../support/testServer';

interface Subject {
  backend: SyncBackend;
  /** Runs the server's purge as if `dayCount` days had passed. */
  purgeAfterDays(dayCount: number): unknown;
  stop?(): Promise<void>;
}

async function startMemorySubject(): Promise<Subject> {
  const backend = new MemorySyncServer();
  return { backend, purgeAfterDays: (dayCount) => backend.advanceDays(dayCount) };
}

async function startRealSubject(): Promise<Subject> {
  const server = await startTestServer();
  return {
    backend: createHttpBackend(server.url),
    async purgeAfterDays(dayCount) {
      const logger = pino({ enabled: false });
      const database = createDatabasePool(server.databaseUrl, logger);
      await database.runQuery(
        "UPDATE records SET changed_at = changed_at - $1 * interval '1 day'",
        [dayCount],
      );
      await purgeDeletedRecords({ database, logger });
      await database.close();
    },
    stop: server.stop,
  };
}

describe.each([
  ['the in-memory server', startMemorySubject],
  ['the real server', startRealSubject],
])('%s', (_name, startSubject) => {
  let subject: Subject;
  let api: SyncBackend['api'];
  let session: SessionResponse;

  const signIn = async (email = generateEmail()) =>
    api.createSession(await subject.backend.createCredential(email));
  const pushRows = (rows: SyncRow[], since?: string) =>
    api.pushRows(session.accessToken, { rows, since });
  const pushRow = async (row: SyncRow) => (await pushRows([row])).results[0];
  const pullRows = (since: string | null = null) => api.pullRows(session.accessToken, since);

  beforeAll(async () => {
    subject = await startSubject();
    api = subject.backend.api;
  });
  beforeEach(async () => {
    session = await signIn();
  });
  afterAll(() => subject.stop?.());

  test('gives the same identity the same account', async () => {
    expect((await signIn(session.account.contactEmail!)).account).toEqual(session.account);
  });

  test('refuses a credential with the wrong nonce', async () => {
    const credential = await subject.backend.createCredential(generateEmail());

    await expect(
      api.createSession({ ...credential, nonce: credential.nonce.toUpperCase() }),
    ).rejects.toMatchObject({ status: 401, code: 'invalid_credential' });
  });

  test('accepts a refresh token again while its successor is unused', async () => {
    await api.refreshSession(session.refreshToken);

    session = await api.refreshSession(session.refreshToken);

    expect(await pullRows()).toMatchObject({ rows: [] });
  });

  test('refuses a refresh token once its successor is used', async () => {
    await api.refreshSession((await api.refreshSession(session.refreshToken)).refreshToken);

    await expect(api.refreshSession(session.refreshToken)).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ['deleteSession', 'invalid_token'],
    ['deleteAccount', 'account_deleted'],
  ] as const)('after %s, answers both tokens with %s', async (method, code) => {
    await api[method](session.accessToken);

    await expect(pullRows()).rejects.toMatchObject({ status: 401, code });
    await expect(api.refreshSession(session.refreshToken)).rejects.toMatchObject({ code });
  });

  test('returns every kind of row as it was pushed', async () => {
    const rows = RECORD_KINDS.map((kind) => buildRow(kind));
    await pushRows(rows);

    expect(await pullRows()).toMatchObject({ rows, hasMore: false, totalRowCount: 6 });
  });

  test('applies a repeated row without sending it to devices again', async () => {
    const row = buildRow('entry');
    const { cursor } = await pushRows([row]);

    expect(await pushRow(row)).toMatchObject({ status: 'applied' });
    expect((await pullRows(cursor)).rows).toEqual([]);
  });

  test.each([
    ['older', '2026-01-01T00:00:00.000Z'],
    ['as old but different', buildRow('entry').updatedAt],
  ])("answers a row that is %s with the server's copy", async (_age, updatedAt) => {
    const row = buildRow('entry');
    await pushRow(row);

    expect(await pushRow(buildEdit(row, { amountCents: 1 }, updatedAt))).toMatchObject({
      status: 'stale',
      row,
    });
  });

  test('rejects an invalid row and applies the others', async () => {
    const { results } = await pushRows([buildRow('entry', { amountCents: 0 }), buildRow('entry')]);

    expect(results).toMatchObject([
      { status: 'rejected', error: { code: 'invalid_row' } },
      { status: 'applied' },
    ]);
  });

  test('refuses more than 1,000 rows with 413', async () => {
    await expect(pushRows(buildEntries(1001))).rejects.toMatchObject({ status: 413 });
  });

  test('returns a cursor from a push only when since is the latest', async () => {
    const { cursor } = await pullRows();

    expect((await pushRows(buildEntries(1), cursor)).cursor).toEqual(expect.any(String));
    expect((await pushRows(buildEntries(1), cursor)).cursor).toBeUndefined();
  });

  test('pages a pull in commit order', async () => {
    const rows = buildEntries(1001);
    await pushRows(rows.slice(0, 500));
    await pushRows(rows.slice(500));

    const firstPage = await pullRows();
    const secondPage = await pullRows(firstPage.cursor);

    expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.rows, ...secondPage.rows]).toEqual(rows);
  });

  test("keeps another account's row with the same id separate", async () => {
    const row = buildRow('entry');
    await pushRow(row);

    await api.pushRows((await signIn()).accessToken, { rows: [buildDeletion(row)] });

    expect((await pullRows()).rows).toEqual([row]);
  });

  test('after 30 days, keeps tombstones and drops the live records of a deleted business', async () => {
    const business = buildDeletion(buildRow('business'));
    const deletedEntry = buildDeletion(buildRow('entry', { businessId: business.id }));
    await pushRows([buildRow('entry', { businessId: business.id }), deletedEntry, business]);

    await subject.purgeAfterDays(31);

    expect((await pullRows()).rows).toEqual([
      { ...deletedEntry, fields: null },
      { ...business, fields: null },
    ]);
  });

  test('gives a purged product its fields back when its deletion is pushed again', async () => {
    const product = buildDeletion(buildRow('product'));
    await pushRow(product);
    await subject.purgeAfterDays(31);

    await pushRow(product);

    expect((await pullRows()).rows).toEqual([product]);
  });

  test('does not purge a deleted product that a live entry names', async () => {
    const product = buildDeletion(buildRow('product'));
    await pushRows([product, buildRow('entry', { productId: product.id })]);

    await subject.purgeAfterDays(31);

    expect((await pullRows()).rows).toContainEqual(product);
  });
});
