import { PULL_PAGE_SIZE } from '../../server/sync/pull';
import {
  pullAllPages,
  pullPage,
  pushInBatches,
  pushRows,
  sendDeviceRequest,
  signInDevice,
} from '../support/serverApi';
import { buildEdit, buildEntries, buildRow } from '../support/serverRows';
import { expectApiError } from './support/assertions';
import { setUpServer } from './support/inProcessServer';

const server = setUpServer();
let device;

beforeEach(async () => {
  device = await signInDevice(server.url);
});

describe('pull', () => {
  test('gives an empty account a cursor that later rows follow', async () => {
    const page = await pullPage(device);
    const rows = buildEntries(1);
    await pushRows(device, rows);

    expect(page).toEqual({
      rows: [],
      cursor: expect.any(String),
      hasMore: false,
      totalRowCount: 0,
    });
    expect((await pullPage(device, page.cursor)).rows).toEqual(rows);
  });

  test('returns a later change whose updatedAt is years old', async () => {
    const { cursor } = await pushRows(device, buildEntries(1));
    const row = buildEdit(buildRow('entry'), {}, '2001-01-01T00:00:00.000Z');
    await pushRows(device, [row]);
    expect((await pullPage(device, cursor)).rows).toEqual([row]);
  });

  test('returns each row once when pages end inside a push', async () => {
    const rows = buildEntries(2 * PULL_PAGE_SIZE + 7);
    await pushRows(device, rows.slice(0, 7));
    await pushInBatches(device, rows.slice(7));

    expect(await pullPage(device)).toMatchObject({ hasMore: true, totalRowCount: rows.length });
    expect((await pullAllPages(device)).rows).toEqual(rows);
  });

  test('reports no more rows after a last page that is exactly full', async () => {
    await pushInBatches(device, buildEntries(PULL_PAGE_SIZE));
    expect((await pullPage(device)).hasMore).toBe(false);
  });

  test('returns a row again when it is edited between pages', async () => {
    const rows = buildEntries(PULL_PAGE_SIZE + 1);
    await pushInBatches(device, rows);
    const { cursor } = await pullPage(device);
    const edit = buildEdit(rows[0], { amountCents: 1 });
    await pushRows(device, [edit]);

    expect((await pullPage(device, cursor)).rows).toEqual([rows.at(-1), edit]);
  });

  test("resets a cursor that is ahead of the account's, as after a backup is restored", async () => {
    const { cursor } = await pushRows(device, buildEntries(1));
    expect(await pullPage(device, '2999-01-01T00:00:00Z')).toEqual({
      rows: [],
      cursor,
      hasMore: false,
    });
  });

  test.each(['now', '0000-01-01T00:00:00Z', '2026-02-30T00:00:00Z', '%00', 'a&since=b'])(
    'refuses since=%s',
    (since) =>
      expectApiError(
        sendDeviceRequest(device, `GET /sync/pull?since=${since}`),
        400,
        'invalid_request',
      ),
  );

  test('misses nothing while devices push through two servers', async () => {
    const urls = [server.url, await server.startInstance()];
    const pushedIds = [];
    let isPushing = true;
    const writers = Array.from({ length: 6 }, async (_, writerIndex) => {
      for (let pushIndex = 0; pushIndex < 15; pushIndex++) {
        const rows = buildEntries(1 + writerIndex * 15);
        await pushRows({ ...device, url: urls[writerIndex % 2] }, rows);
        pushedIds.push(...rows.map((row) => row.id));
      }
    });
    const allPushes = Promise.all(writers).finally(() => (isPushing = false));

    const pulledIds = [];
    let cursor;
    async function pullChanges() {
      const changes = await pullAllPages(device, cursor);
      pulledIds.push(...changes.rows.map((row) => row.id));
      cursor = changes.cursor;
    }
    while (isPushing) await pullChanges();
    await allPushes;
    await pullChanges();

    expect(pulledIds.sort()).toEqual(pushedIds.sort());
  });
});

describe("a push's cursor", () => {
  test('skips the pushed rows when since is the latest cursor', async () => {
    const firstPush = await pushRows(device, buildEntries(2), (await pullPage(device)).cursor);
    const { cursor } = await pushRows(device, buildEntries(2), firstPush.cursor);

    expect(Date.parse(cursor)).toBeGreaterThan(Date.parse(firstPush.cursor));
    expect(await pullPage(device, cursor)).toEqual({ rows: [], cursor, hasMore: false });
  });

  test('is absent when another device has pushed since', async () => {
    const { cursor } = await pushRows(device, buildEntries(1));
    await pushRows(device, buildEntries(1), cursor);
    expect(await pushRows(device, buildEntries(1), cursor)).not.toHaveProperty('cursor');
  });

  test('is given without since only while the account is empty', async () => {
    expect(await pushRows(device, buildEntries(1))).toHaveProperty('cursor');
    expect(await pushRows(device, buildEntries(1))).not.toHaveProperty('cursor');
  });

  test('does not move when a push is repeated', async () => {
    const rows = buildEntries(2);
    const { cursor } = await pushRows(device, rows);
    expect((await pushRows(device, rows, cursor)).cursor).toBe(cursor);
  });

  test("increases when the database's clock is behind the last cursor", async () => {
    const futureCursor = '2999-01-01T00:00:00.000000Z';
    await server.database.runQuery('UPDATE accounts SET last_changed_at = $2 WHERE id = $1', [
      device.account.id,
      futureCursor,
    ]);
    const rows = buildEntries(2);
    await pushRows(device, rows);
    expect((await pullPage(device, futureCursor)).rows).toEqual(rows);
  });
});
