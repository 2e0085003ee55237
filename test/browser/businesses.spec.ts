import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.startAsGuest();
  await app.logEntry('18');
});

test('each business has its own net', async ({ app }) => {
  await app.addBusiness('Vintage finds');
  await app.logEntry('40');
  await app.tapButtons(/switch business/, /^Candles/);
  await expect(app.netProfit).toHaveText('$18.00');
});

test('the app reopens on the last business', async ({ app, page }) => {
  await app.addBusiness('Vintage finds');
  await page.reload();
  await expect(app.getButton('Vintage finds, switch business')).toBeVisible();
});

for (const [name, expectedError] of [
  ['', 'Enter a business name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
]) {
  test(`a name of ${name.length} characters is refused`, async ({ app, page }) => {
    await app.tapButtons(/switch business/, '+ Add business');
    await app.fillFields({ 'Business name': name });
    await page.keyboard.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(expectedError);
  });
}

test('another currency relabels amounts, and the form says so', async ({ app }) => {
  await app.tapButtons(/switch business/, 'Edit Candles', /^Currency/);
  await app.fillFields({ 'Search currencies': 'yen' });
  await app.tapButtons('Japanese Yen (JPY)');
  await expect(app.getText('does not convert')).toBeVisible();
  await app.tapButtons('Save', 'Back');
  await expect(app.netProfit).toHaveText('¥18');
});

test('deleting the open business leaves the others to pick from', async ({ app }) => {
  await app.addBusiness('Vintage finds');
  await app.tapButtons(/switch business/, 'Edit Vintage finds', 'Delete business', 'Delete');
  await expect(app.getButton('Edit Candles')).toBeVisible();
  await expect(app.getButton('Edit Vintage finds')).toBeHidden();
});

test('Undo brings the only business back with its entries', async ({ app }) => {
  await app.tapButtons(/switch business/, 'Edit Candles', 'Delete business', 'Delete');
  await app.getButton('Create business').waitFor();
  await app.tapButtons('Undo', /^Candles/);
  await expect(app.netProfit).toHaveText('$18.00');
});

for (const path of ['/no/such/page', '/entry?id=missing', '/product/missing']) {
  test(`the unknown link ${path} has a way back`, async ({ app, page }) => {
    await page.goto(path);
    await app.tapButtons('Back to Tallytent');
    await expect(app.netProfit).toHaveText('$18.00');
  });
}

test('a second tab of the preview says that the app is already open', async ({ context }) => {
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('already open in another tab')).toBeVisible();
});
