import type { PushResult, SyncRow } from '../../src/domain/syncProtocol';
import { isValidRow, type RowRejection } from './parseRow';

interface ConflictResolution {
  results: (PushResult | RowRejection)[];
  changedRows: SyncRow[];
}

function getRowKey({ kind, id }: SyncRow): string {
  return `${kind}:${id}`;
}

/** Compares two canonical rows, whose keys are always in the same order. */
function areRowsEqual(left: SyncRow, right: SyncRow): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/**
 * A device that restores a purged business sends its deleted products and materials again. They
 * stay deleted but get their fields back, because the restored records show their names.
 */
function isPurgedContentResent(row: SyncRow, currentRow: SyncRow): boolean {
  return (
    (row.kind === 'product' || row.kind === 'material') &&
    row.fields !== null &&
    areRowsEqual({ ...row, fields: null }, currentRow)
  );
}

/** Applies last-write-wins in request order, so a repeated id competes with its earlier row. */
export function resolveConflicts(
  pushedRows: (SyncRow | RowRejection)[],
  storedRows: SyncRow[],
): ConflictResolution {
  const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(row), row]));
  const changedRowsByKey = new Map<string, SyncRow>();

  function resolveRow(row: SyncRow): PushResult {
    const { kind, id } = row;
    const key = getRowKey(row);
    const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key);
    if (
      currentRow === undefined ||
      row.updatedAt > currentRow.updatedAt ||
      isPurgedContentResent(row, currentRow)
    ) {
      changedRowsByKey.set(key, row);
    } else if (!areRowsEqual(row, currentRow)) {
      return { kind, id, status: 'stale', row: currentRow };
    }
    return { kind, id, status: 'applied' };
  }

  const results = pushedRows.map((row) => (isValidRow(row) ? resolveRow(row) : row));
  return { results, changedRows: [...changedRowsByKey.values()] };
}
