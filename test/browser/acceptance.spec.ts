import { expect, test } from './support/fixtures';

test('a new guest sees zero totals and the empty state', async ({ app, page }) => {
  await app.startAsGuest();
  await expect(page.getByTestId(/^(net-profit|earnings|expenses)$/)).toHaveText([
    '$0.00',
    '$0.00',
    '$0.00',
  ]);
  await expect(app.getText('Log your first sale')).toBeVisible();
});

test('an earning of 120.00 and an expense of 45.50 net 74.50', async ({ app }) => {
  await app.startAsGuest();
  await app.logEntry('120.00');
  await app.logEntry('45.50', { type: 'Expense' });
  await expect(app.netProfit).toHaveText('$74.50');
});

test("a product's cost, profit and margin come from its materials", async ({ app, page }) => {
  await app.startAsGuest();
  await app.createJarCandle();
  await expect(page.getByTestId('product-card')).toHaveText(/\$5\.50.*\$12\.50.*69\.4%/);
});

test("a material's new cost recalculates its product", async ({ app, page }) => {
  await app.startAsGuest();
  await app.createJarCandle();

  await app.tapButtons('Materials', /^Wax/);
  await app.fillFields({ Cost: '0.03' });
  await app.tapButtons('Save', 'Products');

  await expect(page.getByTestId('product-card')).toHaveText(/\$7\.50.*58\.3%/);
});

test('an offline sale is pending, then syncs to a second device', async ({
  app,
  secondApp,
  context,
  email,
}) => {
  await app.startSignedIn(email);
  await context.setOffline(true);
  await app.logEntry('18');
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.entryRows).toContainText('Pending');
  await expect(app.syncStatus).toHaveText('1 pending');

  await context.setOffline(false);
  await app.waitUntilSynced();

  await secondApp.restoreAccount(email);
  await expect(secondApp.netProfit).toHaveText('$18.00');
});

test('the best month of six is the one with the highest net', async ({ app, page }) => {
  await app.setClock('2026-05-15T18:00:00Z');
  await app.startAsGuest();
  await app.logEntry('300', { date: '2026-03-10' });
  await app.logEntry('500', { date: '2026-04-10' });

  await app.openTab('Analytics');
  await app.tapButtons('6M');

  await expect(page.getByTestId('best-month')).toHaveText(/April 2026.*\$500\.00/);
});

test('three goals met in a row are a streak of 3', async ({ app }) => {
  await app.setClock('2026-01-15T18:00:00Z');
  await app.startAsGuest();
  for (const month of ['01', '02', '03']) {
    await app.setClock(`2026-${month}-20T18:00:00Z`);
    await app.setGoal('1,000');
    await app.logEntry('1000');
  }
  await expect(app.getText('3-month streak')).toBeVisible();
});

test('the all-time CSV has a header, every entry, and quotes around a comma', async ({ app }) => {
  await app.startAsGuest();
  await app.logEntry('1', { date: '2024-06-01' });
  await app.logEntry('2', { date: '2025-06-01', note: 'Blue, large' });
  await app.logEntry('3.5', { date: '2025-12-31', type: 'Expense' });

  await app.tapButtons('Settings', 'Export', 'All time');

  expect(await app.downloadCsv()).toEqual({
    fileName: 'Candles_2024-06-01_to_2025-12-31.csv',
    text:
      '\ufeffdate,type,category,amount,product,quantity,note,business\r\n' +
      '2024-06-01,earning,Sales,1.00,,,,Candles\r\n' +
      '2025-06-01,earning,Sales,2.00,,,"Blue, large",Candles\r\n' +
      '2025-12-31,expense,Materials,3.50,,,,Candles\r\n',
  });
});

test('a net of 10,000 in Texas owes 1,412.96 self-employment tax and no state tax', async ({
  app,
  page,
}) => {
  await app.startAsGuest();
  await app.logEntry('10,000');
  await app.tapButtons('Settings', 'Tax estimate', 'US state: None');
  await app.fillFields({ 'Search states': 'tx' });
  await app.tapButtons('Texas (TX)');

  await expect(page.getByTestId('Self-employment tax')).toHaveText('$1,412.96');
  await expect(page.getByTestId('State tax')).toHaveText('$0.00');
});

test("a guest's two businesses remain and upload at sign-in", async ({
  app,
  page,
  secondApp,
  email,
}) => {
  await app.startAsGuest();
  await app.logEntry('18');
  await app.addBusiness('Vintage finds');

  await app.tapButtons('Settings');
  await app.signIn(email, 'Create account');

  await expect(page.getByTestId('business-upload')).toHaveText([
    /Candles.*1 entry · Done/,
    /Vintage finds.*Done/,
  ]);
  await secondApp.page.goto('/');
  await secondApp.signIn(email);
  await expect(secondApp.getButton(/^Candles/)).toContainText('$18.00');
  await expect(secondApp.getButton(/^Vintage finds/)).toBeVisible();
});

test('an amount of 0 disables Save and shows an inline error', async ({ app, page }) => {
  await app.startAsGuest();
  await app.tapButtons('+ Earning', '0');
  await expect(app.getButton('Save')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText('Must be greater than 0.');
});
