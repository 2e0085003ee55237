import { applyMigrations } from '@/lib/db/migrate';
import { openNodeConnection } from '../support/nodeSqlite';

const CREATE_TABLE = 'CREATE TABLE sample (value TEXT); INSERT INTO sample VALUES (1)';
const ADD_COLUMN = 'ALTER TABLE sample ADD COLUMN extra TEXT';

test('applies only the migrations after the stored version', async () => {
  const sql = openNodeConnection();
  await applyMigrations(sql, [CREATE_TABLE]);

  await applyMigrations(sql, [CREATE_TABLE, ADD_COLUMN]);

  expect(await sql.selectRows('SELECT * FROM sample')).toEqual([{ value: '1', extra: null }]);
});

test('a failed migration leaves the data and the version unchanged', async () => {
  const sql = openNodeConnection();

  await expect(
    applyMigrations(sql, [CREATE_TABLE, 'DELETE FROM sample; INVALID']),
  ).rejects.toThrow();

  expect(await sql.selectRows('SELECT * FROM sample')).toEqual([{ value: '1' }]);
  expect(await sql.selectRows('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('rejects a database written by a newer version', async () => {
  const sql = openNodeConnection();
  await applyMigrations(sql, [CREATE_TABLE, ADD_COLUMN]);

  await expect(applyMigrations(sql, [CREATE_TABLE])).rejects.toThrow('Schema version 2 is newer');
});
