import { getMonthRange } from '@/domain/calendar';
import type { EntryType } from '@/domain/records';
import { selectSingleRow, type SqlConnection } from './connection';
import type { BusinessRange } from './totals';

export type ExportRow = [
  date: string,
  type: EntryType,
  category: string,
  amountCents: number,
  productName: string | null,
  quantity: number | null,
  note: string | null,
];

/** Returns the entries that lie in both `month` and `range`, oldest first. */
export async function selectExportRows(
  sql: SqlConnection,
  range: BusinessRange,
  month: string,
): Promise<ExportRow[]> {
  const { startDate, endDate } = getMonthRange(month);
  // One JSON value crosses from SQLite to JavaScript much faster than a value for each column.
  const { rowsJson } = await selectSingleRow<{ rowsJson: string }>(
    sql,
    `SELECT json_group_array(json_array(date, type, category, amountCents,
       (SELECT name FROM product WHERE id = entry.productId), quantity, note)
       ORDER BY date, createdAt) AS rowsJson
     FROM entry
     WHERE businessId = ? AND deletedAt IS NULL AND date BETWEEN max(?, ?) AND min(?, ?)`,
    [range.businessId, range.startDate, startDate, range.endDate, endDate],
  );
  return JSON.parse(rowsJson) as ExportRow[];
}
