import { createTestDatabase } from '../support/nodeSqlite';

const INSERT_ROW = "INSERT INTO preference VALUES ('key', 'value')";
const selectAll = (sql) => sql.selectRows('SELECT * FROM preference');

async function insertThenFail(sql) {
  await sql.runStatement(INSERT_ROW);
  throw new Error('operation failed');
}

test('a failed write is rolled back', async () => {
  const database = await createTestDatabase();
  await expect(database.write([], insertThenFail)).rejects.toThrow('operation failed');
  expect(await database.read(selectAll)).toEqual([]);
});

test('a failed write notifies no listener', async () => {
  const database = await createTestDatabase();
  const listener = jest.fn();
  database.subscribeToCommits(listener);
  await expect(database.write(['entry'], insertThenFail)).rejects.toThrow();
  expect(listener).not.toHaveBeenCalled();
});

test('a read waits for the write that was queued before it', async () => {
  const database = await createTestDatabase();
  const [, rows] = await Promise.all([
    database.write([], (sql) => sql.runStatement(INSERT_ROW)),
    database.read(selectAll),
  ]);
  expect(rows).toHaveLength(1);
});

test('writes succeed again after SQLite reports a full disk', async () => {
  const database = await createTestDatabase();
  await database.read((sql) => sql.runScript('PRAGMA max_page_count = 1'));
  const insertLargeRow = (sql) =>
    sql.runStatement("INSERT INTO preference VALUES ('large', ?)", ['x'.repeat(100_000)]);
  await expect(database.write([], insertLargeRow)).rejects.toThrow('full');

  await database.write([], (sql) => sql.runStatement(INSERT_ROW));

  expect(await database.read(selectAll)).toEqual([{ key: 'key', value: 'value' }]);
});
