import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startAsGuest());

test("a product's figures follow the quantity as it is typed", async ({ app, page }) => {
  await app.createJarCandle();
  await app.tapButtons(/^Jar candle/);
  await app.fillFields({ 'Quantity of Wax': '100' });
  await expect(page.getByTestId('product-costing')).toHaveText(/\$3\.50.*\$14\.50.*80\.6%/);
});

test('a deleted material leaves the cost and shows a warning', async ({ app, page }) => {
  await app.createJarCandle();
  await app.tapButtons('Materials', /^Wax/, 'Delete material', 'Products');
  await expect(page.getByTestId('product-card')).toHaveText(/\$1\.50.*Wax was deleted/);
});

test("a past sale keeps its amount when the product's price changes", async ({ app }) => {
  await app.createJarCandle();
  await app.openTab('Dashboard');
  await app.tapButtons(/^Log Jar candle/);
  await app.openTab('Products');
  await app.tapButtons(/^Jar candle/);
  await app.fillFields({ 'Sale price': '20' });
  await app.saveForm();
  await app.openTab('Entries');
  await expect(app.entryRows).toHaveText(/Jar candle.*\+\$18\.00/);
});

test('a range without entries shows the empty state', async ({ app }) => {
  await app.logEntry('18', { date: '2020-01-01' });
  await app.openTab('Analytics');
  await expect(app.getText('No entries in this range')).toBeVisible();
});

for (const [description, types] of [
  ['a single point', ['Earning']],
  ['only a loss', ['Expense']],
  ['a net of zero throughout', ['Earning', 'Expense']],
]) {
  test(`the trend line is drawn for ${description}`, async ({ app, page }) => {
    for (const type of types) await app.logEntry('18', { type });
    await app.openTab('Analytics');
    await expect(page.getByLabel('Line chart').locator('path').first()).toHaveAttribute(
      'd',
      /^M[\d\s.,L]+$/,
    );
  });
}

test('without a state, the tax estimate prompts for one and still shows the federal lines', async ({
  app,
  page,
}) => {
  await app.logEntry('10000');
  await app.openTab('Analytics');
  await app.tapButtons('Tax estimate');
  await expect(app.getText('Pick your state')).toBeVisible();
  await expect(page.getByTestId('Federal tax')).toHaveText('$1,115.22');
});

test('an empty export range says so and disables export', async ({ app }) => {
  await app.tapButtons('Settings', 'Export');
  await expect(app.getText('no entries in this range')).toBeVisible();
  await expect(app.getButton('Export CSV')).toBeDisabled();
});

test('a reversed export range says so and disables export', async ({ app, page }) => {
  await app.logEntry('18');
  await app.tapButtons('Settings', 'Export', 'Pick dates', /^End date/);
  await app.pickDate('2020-01-01');
  await expect(page.getByRole('alert')).toContainText('start date is after the end date');
  await expect(app.getButton('Export PDF')).toBeDisabled();
});
