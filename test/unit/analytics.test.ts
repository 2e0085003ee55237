import { findBestMonth, getAnalyticsRange } from '@/domain/analytics';
import { runQuery } from '@/lib/db/query';
import { analyticsQuery } from '@/lib/db/reports';
import { createBusinessFixture, TODAY } from './fixtures';

/** `netsByDate` maps each entry's date to its signed amount in cents. */
async function loadAnalytics(rangeName, netsByDate) {
  const { database, businessId, saveEntry } = await createBusinessFixture();
  for (const [date, cents] of Object.entries(netsByDate)) {
    await saveEntry({
      date,
      amountCents: Math.abs(cents),
      type: cents > 0 ? 'earning' : 'expense',
    });
  }
  return runQuery(database, analyticsQuery, { businessId, rangeName, today: TODAY });
}

test.each([
  ['1W', '2026-03-09', '2026-03-03', '2026-03-09'],
  ['1M', '2024-03-15', '2024-02-15', '2024-03-15'],
  ['3M', '2026-05-31', '2026-03-01', '2026-05-31'],
  ['6M', '2026-01-08', '2025-08-01', '2026-01-31'],
  ['1Y', '2026-02-28', '2025-03-01', '2026-02-28'],
])('%s on %s runs from %s to %s', (rangeName, today, startDate, endDate) => {
  expect(getAnalyticsRange(rangeName, today)).toMatchObject({ startDate, endDate });
});

test('a week charts each day, empty ones included', async () => {
  const { points } = await loadAnalytics('1W', { '2026-05-10': 300, [TODAY]: -100 });
  expect(points.map((point) => point.netCents)).toEqual([0, 300, 0, 0, 0, 0, -100]);
});

test('a month includes its first and last day', async () => {
  const { months } = await loadAnalytics('1Y', { '2025-10-01': 100, '2025-10-31': 20 });
  expect(months.find((month) => month.period === '2025-10').netCents).toBe(120);
});

test('a month that the range cuts counts only its days inside, and is marked partial', async () => {
  const { months } = await loadAnalytics('1M', { '2026-04-15': 900, '2026-04-16': 100 });
  expect(months[0]).toMatchObject({ period: '2026-04', netCents: 100, isPartial: true });
});

test.each([
  ['the highest net wins', { '2026-03-10': 500, '2026-04-10': 300 }, '2026-03'],
  ['a tie goes to the later month', { '2026-03-10': 300, '2026-04-10': 300 }, '2026-04'],
  ['the current month does not count', { '2026-03-10': 300, [TODAY]: 900 }, '2026-03'],
  ['a loss beats a month without entries', { '2026-02-10': -300 }, '2026-02'],
  ['there is none without a complete month', { [TODAY]: 900 }, undefined],
])('best month: %s', async (_, netsByDate, expectedMonth) => {
  const { months } = await loadAnalytics('6M', netsByDate);
  expect(findBestMonth(months)?.period).toBe(expectedMonth);
});
