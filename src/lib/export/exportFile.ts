import type { MoneyFormat } from '@/domain/money';
import type { Database } from '@/lib/db/database';
import type { SharingService } from '@/lib/services/services';
import { buildCsv } from './csv';
import { loadReport, type ReportRequest } from './report';
import { renderReportHtml } from './reportHtml';

export type ExportFormat = 'csv' | 'pdf';

// At up to 4 bytes a character, this keeps the whole name under the file systems' 255 bytes.
const MAX_NAME_CHARACTER_COUNT = 50;

/** Keeps only letters and digits of the business's name, so that it cannot form a path. */
export function buildFileName({ business, range }: ReportRequest, format: ExportFormat): string {
  const shortName = [...business.name].slice(0, MAX_NAME_CHARACTER_COUNT).join('');
  const words = shortName.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu);
  return `${words?.join('-') ?? 'Tallytent'}_${range.startDate}_to_${range.endDate}.${format}`;
}

/** Builds the file and opens the share sheet with it. */
export async function exportFile(
  { database, sharing, money }: { database: Database; sharing: SharingService; money: MoneyFormat },
  request: ReportRequest,
  format: ExportFormat,
): Promise<void> {
  const fileName = buildFileName(request, format);
  if (format === 'csv') {
    await sharing.shareCsv(fileName, await buildCsv(database, request.business, request.range));
  } else {
    await sharing.sharePdf(fileName, renderReportHtml(await loadReport(database, request), money));
  }
}
