import { BYTE_ORDER_MARK, unparse } from 'papaparse';
import type { DateRange } from '@/domain/calendar';
import type { Business } from '@/domain/records';
import type { Database } from '@/lib/db/database';
import { selectExportRows } from '@/lib/db/exportRows';
import { periodTotalsQuery } from '@/lib/db/totals';

const HEADER = ['date', 'type', 'category', 'amount', 'product', 'quantity', 'note', 'business'];
const LINE_BREAK = '\r\n';

// Papa Parse's default pattern misses a formula that is followed by a line break.
const FORMULA_PREFIX = /^(\s*[=+\-@]|[\t\r])/;

function formatLines(rows: unknown[][]): string {
  return unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PREFIX }) + LINE_BREAK;
}

/** Returns RFC 4180 text, oldest entry first. The byte-order mark makes Excel read it as UTF-8. */
export function buildCsv(
  database: Database,
  business: Business,
  range: DateRange,
): Promise<string> {
  const businessRange = { businessId: business.id, ...range };
  // One read gives a consistent snapshot. A statement per month lets the screen draw in between.
  return database.read(async (sql) => {
    const chunks = [BYTE_ORDER_MARK, formatLines([HEADER])];
    for (const { period } of await periodTotalsQuery.read(sql, {
      ...businessRange,
      unit: 'month',
    })) {
      const rows = await selectExportRows(sql, businessRange, period);
      const cells = rows.map(([date, type, category, amountCents, product, quantity, note]) => {
        const amount = (amountCents / 100).toFixed(2);
        return [date, type, category, amount, product, quantity, note, business.name];
      });
      chunks.push(formatLines(cells));
    }
    return chunks.join('');
  });
}
