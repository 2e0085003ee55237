import { fieldSchemas } from '@/domain/records';
import {
  DELETION_RETENTION_DAYS,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type PushResult,
  type SyncRow,
} from '@/domain/syncProtocol';

export const DAY_MS = 24 * 60 * 60 * 1000;

interface StoredRow {
  row: SyncRow;
  changedAt: number;
}

const formatCursor = (time: number) => new Date(time).toISOString();
const areRowsEqual = (left: SyncRow, right?: SyncRow) =>
  JSON.stringify(left) === JSON.stringify(right);
const getField = (row: SyncRow, name: string) => (row.fields as Record<string, unknown>)?.[name];
const listReferencedIds = (row: SyncRow) => [
  getField(row, 'productId'),
  getField(row, 'materialId'),
];

/** One account's records in the in-memory server, in the order of their last change. */
export class MemoryAccountStore {
  private readonly rows = new Map<string, StoredRow>();
  private lastChangedAt = 0;

  pushRows({ rows, since = formatCursor(0) }: PushRequest, now: number): PushResponse {
    const isUpToDate = since === formatCursor(this.lastChangedAt);
    const results = rows.map((row) => this.pushRow(row, now));
    return isUpToDate ? { results, cursor: formatCursor(this.lastChangedAt) } : { results };
  }

  pullRows(since: string | null, pageSize: number): PullResponse {
    const sinceTime = since === null ? 0 : Date.parse(since);
    const changes = [...this.rows.values()].filter(({ changedAt }) => changedAt > sinceTime);
    const hasMore = changes.length > pageSize;
    const page = changes.slice(0, pageSize);
    return {
      rows: page.map(({ row }) => row),
      cursor: formatCursor(hasMore ? page.at(-1)!.changedAt : this.lastChangedAt),
      hasMore,
      ...(since === null && { totalRowCount: this.rows.size }),
    };
  }

  purgeDeletions(now: number) {
    const expiredRows = [...this.rows.values()].filter(
      ({ changedAt }) => changedAt < now - DELETION_RETENTION_DAYS * DAY_MS,
    );
    const deletions = expiredRows.filter(({ row }) => row.deletedAt !== null);
    const deletedIds = new Set<unknown>(deletions.map(({ row }) => row.id));
    const children = expiredRows.filter(({ row }) => deletedIds.has(getField(row, 'businessId')));
    const childIds = new Set<unknown>(children.map(({ row }) => row.id));
    const links = [...this.rows.values()].filter(
      ({ row }) =>
        row.kind === 'productMaterial' && listReferencedIds(row).some((id) => childIds.has(id)),
    );
    for (const { row } of [...children, ...links]) {
      if (row.deletedAt === null) this.rows.delete(row.kind + row.id);
    }

    const referencedIds = new Set(
      [...this.rows.values()]
        .filter(({ row }) => row.deletedAt === null)
        .flatMap(({ row }) => listReferencedIds(row)),
    );
    for (const deletion of deletions) {
      if (!referencedIds.has(deletion.row.id)) deletion.row = { ...deletion.row, fields: null };
    }
  }

  private pushRow({ kind, id, fields, updatedAt, deletedAt }: SyncRow, now: number): PushResult {
    const { data, error } = fieldSchemas[kind].safeParse(fields);
    if (error) {
      return {
        kind,
        id,
        status: 'rejected',
        error: { code: 'invalid_row', message: error.message },
      };
    }

    const row = { kind, id, fields: data, updatedAt, deletedAt } as SyncRow;
    const storedRow = this.rows.get(kind + id)?.row;
    const refillsTombstone =
      ['product', 'material'].includes(kind) && areRowsEqual({ ...row, fields: null }, storedRow);
    if (storedRow === undefined || updatedAt > storedRow.updatedAt || refillsTombstone) {
      this.lastChangedAt = Math.max(now, this.lastChangedAt + 1);
      this.rows.delete(kind + id);
      this.rows.set(kind + id, { row, changedAt: this.lastChangedAt });
    } else if (!areRowsEqual(row, storedRow)) {
      return { kind, id, status: 'stale', row: storedRow };
    }
    return { kind, id, status: 'applied' };
  }
}
