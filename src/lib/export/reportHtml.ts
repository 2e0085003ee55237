import escapeHtml from 'escape-html';
import { PARTIAL_MONTH_FOOTNOTE } from '@/domain/analytics';
import { formatDate, formatDateRange } from '@/domain/calendar';
import type { MoneyFormat } from '@/domain/money';
import type { EntryType } from '@/domain/records';
import { listTaxLines, TAX_DISCLAIMER, type TaxEstimate } from '@/domain/tax';
import { formatEntryCount } from '@/domain/text';
import { listTotalsFigures, type Totals } from '@/domain/totals';
import { LIGHT_COLORS as colors } from '@/theme/tokens';
import type { Report } from './report';

const STYLES = `
  @page { margin: 0.6in; }
  body { margin: 0; color: ${colors.text}; font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; }
  h1 { margin: 0; font-size: 20pt; overflow-wrap: anywhere; }
  h2 { margin: 20pt 0 4pt; font-size: 12pt; color: ${colors.brand}; break-after: avoid; }
  p { margin: 4pt 0; color: ${colors.muted}; }
  section, tr { break-inside: avoid; }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  th, td { padding: 3pt 0 3pt 10pt; border-bottom: 1px solid ${colors.line}; text-align: right;
    white-space: nowrap; }
  th { color: ${colors.muted}; font-size: 9pt; }
  tr > :first-child { padding-left: 0; text-align: left; white-space: normal; overflow-wrap: anywhere; }
  tbody tr:last-child { font-weight: bold; }`;

/** Escapes every cell. The last of `rows` is the table's total. */
function renderTable(headings: readonly string[], rows: readonly string[][]): string {
  const renderRow = (tag: string, cells: readonly string[]): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  const body = rows.map((cells) => renderRow('td', cells)).join('');
  return `<table><thead>${renderRow('th', headings)}</thead><tbody>${body}</tbody></table>`;
}

function renderTotals({ totals }: Report, money: MoneyFormat): string {
  const rows = [
    ['Earnings', money.formatAmount(totals.earningsCents)],
    ['Expenses', money.formatAmount(totals.expensesCents)],
    ['Net profit', money.formatAmount(totals.netCents)],
  ];
  const headings = [formatEntryCount(totals.entryCount), 'Amount'];
  return `<h2>Totals</h2>${renderTable(headings, rows)}`;
}

function renderMonths({ months, totals }: Report, money: MoneyFormat): string {
  const listCells = (label: string, rowTotals: Totals): string[] => [
    label,
    ...listTotalsFigures(rowTotals, money.formatAmount).map((figure) => figure.text),
  ];
  const rows = months.map((month) =>
    listCells(formatDate(month.period, 'monthAndYear') + (month.isPartial ? '*' : ''), month),
  );
  return `<h2>Monthly breakdown</h2>
    ${renderTable(['Month', 'Earnings', 'Expenses', 'Net', 'Margin'], [...rows, listCells('Total', totals)])}
    ${months.some((month) => month.isPartial) ? `<p>${PARTIAL_MONTH_FOOTNOTE}</p>` : ''}`;
}

function renderCategories(report: Report, type: EntryType, money: MoneyFormat): string {
  const rows = report.categoryTotals
    .filter((total) => total.type === type)
    .map((total) => [total.category, money.formatAmount(total.amountCents)]);
  const [title, totalCents] =
    type === 'earning'
      ? ['Earnings by category', report.totals.earningsCents]
      : ['Expenses by category', report.totals.expensesCents];
  const table = renderTable(
    ['Category', 'Amount'],
    [...rows, ['Total', money.formatAmount(totalCents)]],
  );
  return `<section><h2>${title}</h2>${table}</section>`;
}

function renderTaxEstimate(estimate: TaxEstimate, money: MoneyFormat): string {
  const rows = [
    ['Net profit', money.formatAmount(estimate.netCents)],
    ...listTaxLines(estimate).map(({ label, explanation, cents }) => [
      `${label}: ${explanation}`,
      cents === null ? '—' : money.formatAmount(cents),
    ]),
    ['Estimated total tax', money.formatAmount(estimate.totalCents)],
  ];
  const scope = `The whole of calendar year ${estimate.year}, whatever this report’s period`;
  return `<section><h2>Tax estimate for ${estimate.year}</h2>${renderTable([scope, 'Amount'], rows)}</section>`;
}

/** Android prints this on every page. iOS has no page margin boxes, and leaves it out. */
function renderPageFooter({ business, range }: Report): string {
  const escapedTitle = [...`${business.name}, ${formatDateRange(range)}`]
    .map((character) => `\\${character.codePointAt(0)?.toString(16)} `)
    .join('');
  return `@page { font: 8pt sans-serif; color: ${colors.muted};
    @bottom-left { content: "${escapedTitle}"; }
    @bottom-right { content: "Page " counter(page) " of " counter(pages); } }`;
}

export function renderReportHtml(report: Report, money: MoneyFormat): string {
  const { business, range, today } = report;
  const name = escapeHtml(business.name);
  return `<!DOCTYPE html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${name}: profit report</title><style>${STYLES}${renderPageFooter(report)}</style></head>
      <body>
        <h1>${name}</h1>
        <p>Profit report, ${formatDateRange(range)}</p>
        <p>Amounts in ${escapeHtml(business.currency)}.
          Prepared with Tallytent on ${formatDate(today, 'dayAndYear')}.</p>
        ${renderTotals(report, money)}
        ${renderMonths(report, money)}
        ${renderCategories(report, 'earning', money)}
        ${renderCategories(report, 'expense', money)}
        ${report.taxEstimates.map((estimate) => renderTaxEstimate(estimate, money)).join('')}
        <p>${TAX_DISCLAIMER}</p>
      </body>
    </html>`;
}
