import { parse } from 'csv-parse/sync';
import { getYearRange } from '@/domain/calendar';
import { getExportRange } from '@/domain/exportRanges';
import { deleteRecord } from '@/lib/db/localEdits';
import { buildCsv } from '@/lib/export/csv';
import { buildFileName } from '@/lib/export/exportFile';
import { loadReport } from '@/lib/export/report';
import { renderReportHtml } from '@/lib/export/reportHtml';
import { createBusinessFixture, createMoney, TODAY } from './fixtures';

const YEAR = getYearRange(2026);

describe('CSV', () => {
  async function readCsvRows({ database, business }, range = YEAR) {
    return parse(await buildCsv(database, business, range), { bom: true, columns: true });
  }

  test('holds a byte-order mark, the header and the rows, oldest first', async () => {
    const { database, business, saveEntry, addProduct } = await createBusinessFixture();
    const product = await addProduct('Jar candle');
    await saveEntry({ amountCents: 9_999_999_999, productId: product.id, quantity: 2 });
    await saveEntry({
      date: '2026-03-01',
      type: 'expense',
      category: 'Travel',
      amountCents: 4550,
      note: 'Gas, tolls',
    });

    expect(await buildCsv(database, business, YEAR)).toBe(
      '\ufeffdate,type,category,amount,product,quantity,note,business\r\n' +
        '2026-03-01,expense,Travel,45.50,,,"Gas, tolls",Candles\r\n' +
        '2026-05-15,earning,Sales,99999999.99,Jar candle,2,,Candles\r\n',
    );
  });

  test('quotes, commas and line breaks read back unchanged in another parser', async () => {
    const fixture = await createBusinessFixture();
    const { note } = await fixture.saveEntry({ note: '8" jar, blue\ngift 🎁' });
    expect(await readCsvRows(fixture)).toMatchObject([{ note }]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', ' =1+1'])(
    'the formula %j gets a leading apostrophe',
    async (note) => {
      const fixture = await createBusinessFixture();
      await fixture.saveEntry({ note });
      expect(await readCsvRows(fixture)).toMatchObject([{ note: `'${note}` }]);
    },
  );

  test('includes both ends of the range and nothing beyond', async () => {
    const fixture = await createBusinessFixture();
    for (const date of ['2026-03-09', '2026-03-10', '2026-04-20', '2026-04-21'])
      await fixture.saveEntry({ date });
    const rows = await readCsvRows(fixture, { startDate: '2026-03-10', endDate: '2026-04-20' });
    expect(rows.map((row) => row.date)).toEqual(['2026-03-10', '2026-04-20']);
  });

  test('leaves deleted entries out', async () => {
    const fixture = await createBusinessFixture();
    await fixture.saveEntry({ note: 'live' });
    await deleteRecord(fixture.database, 'entry', (await fixture.saveEntry()).id);
    expect(await readCsvRows(fixture)).toMatchObject([{ note: 'live' }]);
  });
});

describe('PDF report', () => {
  const WINTER = { startDate: '2025-12-01', endDate: '2026-01-31' };

  async function loadWinterReport(businessFields = {}, entryFields = {}) {
    const { database, business, saveEntry } = await createBusinessFixture(businessFields);
    await saveEntry({ date: '2025-06-01', amountCents: 990_000 });
    await saveEntry({ date: '2025-12-31', amountCents: 10_000, ...entryFields });
    await saveEntry({ date: '2026-01-01', amountCents: 2500, type: 'expense' });
    return loadReport(database, { business, range: WINTER, today: TODAY });
  }

  test('totals only the range', async () => {
    expect((await loadWinterReport()).totals).toEqual({
      earningsCents: 10_000,
      expensesCents: 2500,
      netCents: 7500,
      entryCount: 2,
    });
  });

  test('estimates tax for each whole year that the range touches', async () => {
    expect((await loadWinterReport()).taxEstimates).toMatchObject([
      { year: 2025, netCents: 1_000_000, selfEmploymentCents: 141_296 },
      { year: 2026, netCents: -2500, totalCents: 0 },
    ]);
  });

  test("escapes the user's text", async () => {
    const report = await loadWinterReport({ name: '<b>A&B</b>' }, { category: '<script>' });
    const html = renderReportHtml(report, createMoney());
    expect(html).toContain('<h1>&lt;b&gt;A&amp;B&lt;/b&gt;</h1>');
    expect(html).not.toMatch(/<b>|<script>/);
  });
});

test.each([
  ['Crème & Co.', 'Crème-Co'],
  ['Maker’s Row', 'Makers-Row'],
  ['../../etc/passwd', 'etc-passwd'],
  ['🕯️', 'Tallytent'],
])('the business %j gives a file name that starts with %s', (name, expectedPrefix) => {
  expect(buildFileName({ business: { name }, range: YEAR }, 'csv')).toBe(
    `${expectedPrefix}_2026-01-01_to_2026-12-31.csv`,
  );
});

test.each([
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
])('in January 2027, %s runs from %s to %s', (preset, startDate, endDate) => {
  expect(getExportRange(preset, '2027-01-08', null)).toEqual({ startDate, endDate });
});
