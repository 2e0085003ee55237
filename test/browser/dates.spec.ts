import { expect, test } from './support/fixtures';

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test.beforeEach(async ({ app }) => {
    await app.setClock('2026-12-31T21:00:00-08:00');
    await app.startAsGuest();
    await app.logEntry('10000');
  });

  test("a sale on New Year's Eve is dated December 31", async ({ app }) => {
    await app.tapButtons('Settings', 'Export');
    expect((await app.downloadCsv()).text).toContain('2026-12-31,earning');
  });

  test("a sale on New Year's Eve is in last year's tax estimate the next day", async ({
    app,
    page,
  }) => {
    await app.setClock('2027-01-01T09:00:00-08:00');
    await app.tapButtons('Settings', 'Tax estimate', '2026');
    await expect(page.getByTestId('total-tax')).toHaveText('$2,528.18');
  });

  test('the open Dashboard moves to the new day at midnight', async ({ app, page }) => {
    await page.clock.setSystemTime(new Date('2026-12-31T23:59:59-08:00'));
    await expect(app.entryRows).toContainText('Yesterday');
    await expect(app.netProfit).toHaveText('$0.00');
  });
});

test('in Chicago, March 1 stays March 1 in the list, the form, the CSV and the report', async ({
  app,
}) => {
  await app.setClock('2026-05-15T18:00:00Z');
  await app.startAsGuest();
  await app.logEntry('18', { date: '2026-03-01' });

  await app.tapButtons(/^Sales Mar 1 /);
  await expect(app.getButton('Date: Mar 1')).toBeVisible();
  await app.tapButtons('Close', 'Settings', 'Export');
  expect((await app.downloadCsv()).text).toContain('2026-03-01,earning');
  await expect(await app.printReport()).toContainText('March 2026$18.00');
});

test.describe('in New York, just after the clocks change', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('1W covers March 3 to 9', async ({ app, page }) => {
    await app.setClock('2026-03-09T00:30:00-04:00');
    await app.startAsGuest();
    await app.logEntry('100', { date: '2026-03-02' });
    await app.logEntry('20', { date: '2026-03-03' });
    await app.logEntry('3');
    await app.openTab('Analytics');
    await app.tapButtons('1W');
    await expect(page.getByTestId('range-net')).toHaveText('$23.00');
  });
});

test('the day after tomorrow shows an inline error', async ({ app, page }) => {
  await app.setClock('2026-05-15T18:00:00Z');
  await app.startAsGuest();
  await app.tapButtons('+ Earning', '5', 'Date: Today', 'Pick a date');
  await app.pickDate('2026-05-17');
  await expect(page.getByRole('alert')).toContainText('later than tomorrow');
  await expect(app.getButton('Save')).toBeDisabled();
});
