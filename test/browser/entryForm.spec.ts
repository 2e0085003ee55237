import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.startWithSample(0));

test('a double tap on Save makes one entry and reaches nothing beneath', async ({ app, page }) => {
  await app.tapButtons('+ Earning', '5');
  const { x, y } = await app.getButton('Save').boundingBox();

  await page.mouse.click(x + 30, y + 30);
  await app.netProfit.waitFor();
  await page.mouse.click(x + 30, y + 30);

  await expect(app.entryRows).toHaveCount(1);
  await expect(page.getByRole('tab', { selected: true })).toHaveText('Dashboard');
});

test('a double tap on "Save and add another" makes one entry', async ({ app }) => {
  await app.tapButtons('+ Earning', '5');
  await app.getButton('Save and add another').dblclick();
  await expect(app.getField('Amount')).toHaveValue('');
  await app.tapButtons('Close');
  await expect(app.netProfit).toHaveText('$5.00');
});

test('"Save and add another" keeps the type, category and date', async ({ app }) => {
  await app.tapButtons(
    '+ Expense',
    '5',
    'Booth fees',
    'Date: Today',
    'Yesterday',
    'Save and add another',
  );
  await expect(app.getField('Amount')).toHaveValue('');
  await app.tapButtons('7', 'Save');
  await expect(app.entryRows).toHaveText([
    /Booth fees.*Yesterday.*−\$7/,
    /Booth fees.*Yesterday.*−\$5/,
  ]);
});

test('a hardware keyboard types the amount and Enter saves it', async ({ app, page }) => {
  await app.tapButtons('+ Earning');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('$1,234.5\n');
  await expect(app.netProfit).toHaveText('$1,234.50');
});

test('the largest amount is saved and summed exactly', async ({ app }) => {
  await app.logEntry('99,999,999.99');
  await app.logEntry('99,999,999.99');
  await expect(app.netProfit).toHaveText('$199,999,999.98');
});

test("the form previews the month's net after an edit", async ({ app }) => {
  await app.logEntry('100');
  await app.logEntry('30', { type: 'Expense' });
  await app.tapButtons(/^Materials Today/, '4', '0');
  await expect(app.getText('net will be $60.00')).toBeVisible();
});

test('a product and a quantity prefill the amount', async ({ app }) => {
  await app.tapButtons('+ Earning', 'Jar candle', 'Increase quantity');
  await expect(app.getField('Amount')).toHaveValue('36.00');
});

test('a typed amount overrides price × quantity', async ({ app }) => {
  await app.tapButtons('+ Earning', 'Jar candle', 'Increase quantity', '3', '0', 'Save');
  await expect(app.entryRows).toHaveText(/Jar candle × 2.*\+\$30\.00/);
});

test('a product created from the form is selected', async ({ app }) => {
  await app.tapButtons('+ Earning', 'More products', '+ New product');
  await app.fillFields({ 'Product name': 'Lantern', 'Sale price': '42' });
  await app.saveForm();
  await app.saveForm();
  await expect(app.entryRows).toHaveText(/Lantern.*\+\$42\.00/);
});

test('a typed category that exists is not added again', async ({ app, page }) => {
  await app.tapButtons('+ Expense', '5', 'More categories');
  await app.fillFields({ 'Find or add a category': ' booth FEES ' });
  await page.keyboard.press('Enter');
  await app.saveForm();
  await expect(app.entryRows).toHaveText(/^Booth fees/);
});

test("the next expense starts with the user's own last category", async ({ app }) => {
  await app.tapButtons('+ Expense', '5', 'More categories');
  await app.fillFields({ 'Find or add a category': 'Kiln time' });
  await app.tapButtons('Add “Kiln time”', 'Save', '+ Expense');
  await expect(app.getButton('Kiln time')).toHaveAttribute('aria-pressed', 'true');
});

test('closing with unsaved input asks first, and keeps it on request', async ({ app }) => {
  await app.tapButtons('+ Earning', '7', 'Close', 'Keep editing');
  await expect(app.getField('Amount')).toHaveValue('7');
});

test('discarding saves nothing', async ({ app }) => {
  await app.tapButtons('+ Earning', '7', 'Close', 'Discard');
  await expect(app.getText('Log your first sale')).toBeVisible();
});

test('Duplicate saves a copy dated today and leaves the original', async ({ app }) => {
  await app.logEntry('12', { date: '2025-03-04' });
  await app.tapButtons(/^Sales Mar 4/, 'Duplicate', 'Save');
  await expect(app.entryRows).toHaveText([/Today.*\$12/, /Mar 4, 2025.*\$12/]);
});

test('Undo after an edit restores the earlier amount', async ({ app }) => {
  await app.logEntry('81');
  await app.tapButtons(/^Sales Today/, '5', 'Save', 'Undo');
  await expect(app.netProfit).toHaveText('$81.00');
});

test('every field shows above the keypad on a short phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.tapButtons('+ Earning', 'Gift set');
  for (const label of ['Amount', 'Quantity', 'Note'])
    await expect(app.getField(label)).toBeInViewport({ ratio: 1 });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('the keypad types a decimal comma', async ({ app }) => {
    await app.tapButtons('+ Earning', ...'12,5', 'Save');
    await expect(app.netProfit).toHaveText('12,50 $');
  });
});

test('Undo after "Save and add another" removes that entry', async ({ app }) => {
  await app.tapButtons('+ Earning', '5', 'Save and add another', 'Undo', '7', 'Save');
  await expect(app.netProfit).toHaveText('$7.00');
});

test('a double tap on Duplicate saves nothing', async ({ app }) => {
  await app.logEntry('12');
  await app.tapButtons(/^Sales Today/);
  await app.getButton('Duplicate').dblclick({ delay: 50 });
  await app.tapButtons('Close');
  await expect(app.netProfit).toHaveText('$12.00');
});
