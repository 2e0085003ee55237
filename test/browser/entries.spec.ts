import { expect, test } from './support/fixtures';

test.describe('with an earning of 100 and an expense of 30', () => {
  test.beforeEach(async ({ app }) => {
    await app.startAsGuest();
    await app.logEntry('100', { note: 'Crème brûlée' });
    await app.logEntry('30', { type: 'Expense' });
    await app.openTab('Entries');
  });

  test("the month's net follows the type filter", async ({ app, page }) => {
    await app.tapButtons('Expenses');
    await expect(page.getByTestId('month-net')).toHaveText('−$30.00');
  });

  test('the category filter narrows the list', async ({ app }) => {
    await app.tapButtons('Category', 'Sales');
    await expect(app.entryRows).toHaveText([/\+\$100\.00/]);
  });

  test('search ignores accents', async ({ app }) => {
    await app.fillFields({ 'Search entries': 'creme' });
    await expect(app.entryRows).toHaveText([/Crème/]);
  });

  test('a search without matches offers to clear the filters', async ({ app }) => {
    await app.fillFields({ 'Search entries': 'lantern' });
    await app.tapButtons('Clear filters');
    await expect(app.entryRows).toHaveCount(2);
  });

  test('a swipe offers Edit', async ({ app }) => {
    await app.swipeLeft(app.entryRows.first());
    await app.tapButtons('Edit');
    await expect(app.getField('Amount')).toHaveValue('30.00');
  });

  test('Undo after two deletions restores only the second', async ({ app, page }) => {
    for (const amount of ['30.00', '100.00']) {
      await app.swipeLeft(app.entryRows.filter({ hasText: amount }));
      await app.tapButtons('Delete');
    }
    await app.getText('No entries yet').waitFor();

    await app.tapButtons('Undo');

    await expect(app.entryRows).toHaveText([/\+\$100\.00/]);
    await expect(page.getByTestId('month-net')).toHaveText('$100.00');
  });

  test('the Dashboard follows a save made on this tab', async ({ app }) => {
    await app.tapButtons('Add entry', '5', 'Save');
    await app.openTab('Dashboard');
    await expect(app.netProfit).toHaveText('$75.00');
  });
});

test('scrolling loads further pages until the oldest entry', async ({ app, page }) => {
  await app.startWithSample(400);
  await app.logEntry('1', { date: '2001-02-03' });
  await app.openTab('Entries');
  await app.entryRows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.getText('February 2001')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});
