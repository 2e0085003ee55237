import type { SqlConnection } from './connection';
import type { Database, TableName } from './database';

export const PAGE_SIZE = 50;

export interface Page {
  limit: number;
  offset: number;
}

/** A read together with the tables it depends on, so that a screen can rerun it after a commit. */
export interface Query<Parameters, Result> {
  tables: readonly TableName[];
  read: (sql: SqlConnection, parameters: Parameters) => Promise<Result>;
}

export function defineQuery<Result, Parameters = void>(
  tables: readonly TableName[],
  read: (sql: SqlConnection, parameters: Parameters) => Promise<Result>,
): Query<Parameters, Result> {
  return { tables, read };
}

export function runQuery<Parameters, Result>(
  database: Database,
  query: Query<Parameters, Result>,
  parameters: Parameters,
): Promise<Result> {
  return database.read((sql) => query.read(sql, parameters));
}
