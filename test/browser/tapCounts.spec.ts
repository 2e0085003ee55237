import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 375, height: 667 } });

test.beforeEach(({ app }) => app.startAsGuest());

async function countTaps(app, performTaps) {
  const initialCount = app.tapCount;
  await performTaps();
  return app.tapCount - initialCount;
}

test('first launch to a counted $18 sale takes 6 taps', async ({ app }) => {
  await app.tapButtons('+ Earning', '1', '8', 'Save');
  await expect(app.netProfit).toHaveText('$18.00');
  expect(app.tapCount).toBe(6);
});

test('a new $18 sale takes 4 taps', async ({ app }) => {
  await app.logEntry('5');
  expect(await countTaps(app, () => app.tapButtons('+ Earning', '1', '8', 'Save'))).toBe(4);
  await expect(app.netProfit).toHaveText('$23.00');
});

test('repeating a sale takes 1 tap', async ({ app }) => {
  await app.logEntry('18');
  expect(await countTaps(app, () => app.tapButtons(/^Log Sales, \$18/))).toBe(1);
  await expect(app.netProfit).toHaveText('$36.00');
});

test('a 45.50 expense with a category and a note takes 9 taps and no scroll', async ({ app }) => {
  const tapCount = await countTaps(app, async () => {
    await app.tapButtons('+ Expense', ...'45.50');
    await expect(app.getButton('Booth fees')).toBeInViewport({ ratio: 1 });
    await expect(app.getField('Note')).toBeInViewport({ ratio: 1 });
    await app.tapButtons('Booth fees');
    await app.tapElement(app.getField('Note'));
    await app.page.keyboard.type('Winter market');
    await app.tapButtons('Save');
  });
  expect(tapCount).toBe(9);
  await expect(app.entryRows).toHaveText(/Booth fees.*Winter market.*−\$45\.50/);
});

test('correcting 81 to 18 takes 4 taps', async ({ app }) => {
  await app.logEntry('81');
  expect(await countTaps(app, () => app.tapButtons(/^Sales Today/, '1', '8', 'Save'))).toBe(4);
  await expect(app.netProfit).toHaveText('$18.00');
});

test('deleting an entry takes 2 taps', async ({ app }) => {
  await app.logEntry('18');
  expect(await countTaps(app, () => app.tapButtons(/^Sales Today/, 'Delete'))).toBe(2);
  await expect(app.netProfit).toHaveText('$0.00');
});
