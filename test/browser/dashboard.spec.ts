import { expect, test } from './support/fixtures';

const MELTS_TILE = /^Log Wax melts/;

test('three fast taps on a tile log three sales and move no tile', async ({ app }) => {
  await app.startWithSample(0);
  const tile = app.getButton(MELTS_TILE);
  const initialBounds = await tile.boundingBox();

  await tile.click({ clickCount: 3 });

  await expect(tile).toContainText('3 today');
  await expect(app.netProfit).toHaveText('$18.00');
  expect(await tile.boundingBox()).toEqual(initialBounds);
});

test('Undo removes a quick sale', async ({ app }) => {
  await app.startWithSample(0);
  await app.tapButtons(MELTS_TILE, 'Undo');
  await expect(app.getText('Log your first sale')).toBeVisible();
});

test('Undo is withdrawn after 5 seconds', async ({ app, page }) => {
  await page.clock.install();
  await app.startWithSample(0);
  await app.tapButtons(MELTS_TILE);
  await app.getButton('Undo').waitFor();
  await page.clock.fastForward(5000);
  await expect(app.getButton('Undo')).toBeHidden({ timeout: 2000 });
});

test('a long press opens the form prefilled and logs nothing', async ({ app }) => {
  await app.startWithSample(0);
  await app.getButton(MELTS_TILE).click({ delay: 900 });
  await expect(app.getField('Amount')).toHaveValue('6.00');
  await expect(app.netProfit).toHaveText('$0.00');
});

test('a product added from the Dashboard gets a tile', async ({ app }) => {
  await app.startAsGuest();
  await app.tapButtons('Add product');
  await app.fillFields({ 'Product name': 'Lantern', 'Sale price': '42' });
  await app.saveForm();
  await expect(app.getButton('Log Lantern, $42.00, 0 today')).toBeVisible();
});

test('a product without a tile is sold from "All products"', async ({ app }) => {
  await app.startWithSample(0, '&products=60');
  await app.tapButtons('All products');
  await app.fillFields({ 'Search products': 'creme brulee 55' });
  await app.tapButtons(/^Tea lights, Crème brûlée 55/);
  await expect(app.netProfit).toHaveText('$9.00');
});

test('hidden totals stay hidden after a restart', async ({ app, page }) => {
  await app.startWithSample(0);
  await app.tapButtons('Hide totals');
  await app.logEntry('18');
  await page.reload();
  await expect(page.getByTestId(/^(net-profit|earnings|expenses|net-today)$/)).toHaveText(
    Array(4).fill('••••'),
  );
});

test('a confirmed sale survives a restart', async ({ app, page }) => {
  await app.startAsGuest();
  await app.logEntry('18');
  await page.reload();
  await expect(app.netProfit).toHaveText('$18.00');
});

test('the backup suggestion appears with the 20th entry', async ({ app }) => {
  await app.startWithSample(19);
  await app.entryRows.first().waitFor();
  await expect(app.getText('Back up your records')).toBeHidden();
  await app.logEntry('5');
  await expect(app.getText('Back up your records')).toBeVisible();
});

test('a dismissed backup suggestion does not return', async ({ app, page }) => {
  await app.startWithSample(20);
  await app.tapButtons('Not now');
  await app.logEntry('5');
  await page.reload();
  await app.entryRows.first().waitFor();
  await expect(app.getText('Back up your records')).toBeHidden();
});

test('on a short phone, the confirmation does not cover the tile that was tapped', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.startWithSample(0, '&products=9');
  const tile = page.getByRole('button', { name: /^Log .* today$/ }).nth(5);
  const { x, y } = await tile.boundingBox();

  await page.mouse.click(x + 50, y + 40);
  await app.getButton('Undo').waitFor();
  await page.mouse.click(x + 50, y + 40);

  await expect(tile).toContainText('2 today');
});

for (const tabName of ['Analytics', 'Goals']) {
  test(`hiding totals also hides ${tabName}`, async ({ app }) => {
    await app.startWithSample(50);
    await app.tapButtons('Hide totals');
    await app.openTab(tabName);
    await expect(app.getText('Your totals are hidden')).toBeVisible();
    await expect(app.getText('$')).toBeHidden();
  });
}
