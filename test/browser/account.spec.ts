import { expect, test } from './support/fixtures';

test('a guest sends no request beyond loading the preview', async ({ app, page, baseURL }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.install();
  await app.startAsGuest();
  await app.logEntry('18');
  await page.clock.fastForward('06:00');
  await app.tapButtons('Settings');

  await expect(app.getText('1 business and 1 entry, only on this phone')).toBeVisible();
  expect(requestUrls.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test.describe('a guest with one sale', () => {
  test.beforeEach(async ({ app }) => {
    await app.startAsGuest();
    await app.logEntry('18');
    await app.tapButtons('Settings');
  });

  test('starts over after erasing all records', async ({ app }) => {
    await app.tapButtons('Erase all records', 'Erase everything', 'Continue as guest');
    await expect(app.getButton('Create business')).toBeVisible();
  });

  test('stays a guest when sign-in is cancelled', async ({ app }) => {
    await app.tapButtons('Create account', 'Cancel', 'Back');
    await expect(app.syncStatus).toHaveText('On this phone');
    await expect(app.entryRows).not.toContainText('Pending');
  });

  test('resumes an interrupted upload after a restart', async ({ app, page, secondApp, email }) => {
    await page.route('**/sync/push', (route) => route.abort());
    await app.signIn(email, 'Create account');
    await app.getText('0 of 2 records').waitFor();
    await app.tapButtons('Continue');
    await app.logEntry('5');

    await page.unrouteAll();
    await page.reload();
    await app.waitUntilSynced();

    await secondApp.restoreAccount(email);
    await expect(secondApp.netProfit).toHaveText('$23.00');
  });

  test('keeps both sets of records when the account has its own', async ({
    app,
    page,
    secondApp,
    email,
  }) => {
    await secondApp.startSignedIn(email);
    await app.signIn(email, 'Create account');
    await expect(app.getText('Both sets are kept')).toBeVisible();
    await expect(page.getByTestId('business-upload')).toHaveText([/^Candles/, /^Candles/]);
  });
});

test('a sign-in past 10 seconds offers a retry beside "Continue as guest"', async ({
  app,
  page,
  email,
}) => {
  await page.clock.install();
  await page.route('**/auth/session', () => undefined);
  await page.goto('/');
  await Promise.all([page.waitForRequest('**/auth/session'), app.signIn(email)]);

  await page.clock.fastForward(10_000);

  await expect(app.getButton('Try again')).toBeVisible();
  await expect(app.getButton('Continue as guest')).toBeEnabled();
});

test.describe('an account', () => {
  test.beforeEach(({ app, email }) => app.startSignedIn(email));

  async function discardTokens(page) {
    await page.evaluate(() => localStorage.clear());
    await page.reload();
  }

  test('is restored on a new phone without an offer to create a business', async ({
    secondApp,
    email,
  }) => {
    await secondApp.page.route('**/sync/pull*', () => undefined);
    await secondApp.page.goto('/');
    await secondApp.signIn(email);
    await expect(secondApp.getText('Getting your records')).toBeVisible();
    await expect(secondApp.getButton('Create business')).toBeHidden();
  });

  test('brings products, materials and goals to a second device', async ({
    app,
    secondApp,
    email,
  }) => {
    await app.createJarCandle();
    await app.setGoal('750');
    await app.waitUntilSynced();

    await secondApp.restoreAccount(email);

    await expect(secondApp.getText('$0 of $750 goal')).toBeVisible();
    await secondApp.openTab('Products');
    await expect(secondApp.page.getByTestId('product-card')).toContainText('$5.50');
  });

  test('shows its email and last sync in Settings', async ({ app, page, email }) => {
    await app.tapButtons('Settings');
    await expect(page.getByTestId('account-card')).toContainText(
      `${email}Backed upLast synced: Today at`,
    );
  });

  test('leaves no records behind after signing out', async ({ app }) => {
    await app.tapButtons('Settings', 'Sign out', 'Continue as guest');
    await expect(app.getButton('Create business')).toBeVisible();
  });

  test('gets its pending sale back after signing out and in', async ({ app, context, email }) => {
    await context.setOffline(true);
    await app.logEntry('18');
    await app.tapButtons('Settings', 'Sign out');
    await app.getText('1 change is not backed up').waitFor();
    await app.tapButtons('Sign out anyway');
    await app.getButton('Sign in').waitFor();

    await context.setOffline(false);
    await app.restoreAccount(email);

    await expect(app.netProfit).toHaveText('$18.00');
  });

  test('keeps working without tokens, and syncs after "Sign in again"', async ({
    app,
    page,
    email,
  }) => {
    await discardTokens(page);
    await app.logEntry('18');
    await expect(app.syncStatus).toHaveText('Sign in again');

    await app.tapButtons('Settings');
    await app.signIn(email, 'Sign in again');

    await expect(app.syncStatus).toHaveText('Backed up');
  });

  test('gives nothing to a different account that signs in again', async ({ app, page, email }) => {
    await discardTokens(page);
    await app.tapButtons('Settings');
    await app.signIn(`other-${email}`, 'Sign in again');
    await app.tapButtons('Switch account');
    await expect(app.getButton('Create business')).toBeVisible();
  });

  test('that was deleted elsewhere says so at the next sign-in', async ({
    app,
    secondApp,
    email,
  }) => {
    await secondApp.restoreAccount(email);
    await secondApp.tapButtons('Settings', 'Delete account', 'Delete everything');
    await secondApp.getButton('Sign in').waitFor();

    await app.tapButtons('Settings', 'Sync now');
    await app.signIn(email, 'Sign in again');

    await expect(app.getText('records belong to was deleted')).toBeVisible();
  });

  test.describe('whose business is deleted elsewhere while a sale is being typed', () => {
    test.beforeEach(async ({ app, page, secondApp, email }) => {
      await secondApp.restoreAccount(email);
      await app.tapButtons('+ Earning', '3', '3');
      await Promise.all([
        secondApp.page.waitForResponse('**/sync/push'),
        secondApp.tapButtons(/switch business/, 'Edit Candles', 'Delete business', 'Delete'),
      ]);
      await Promise.all([page.waitForResponse('**/sync/pull*'), app.bringToForeground()]);
      await expect(app.syncStatus).toHaveText('Backed up');
    });

    test('restores the business when the sale is saved', async ({ app }) => {
      await app.saveForm();
      await expect(app.entryRows).toContainText('$33.00');
    });

    test('reports the deletion when the sale is discarded', async ({ app }) => {
      await app.tapButtons('Close', 'Discard');
      await expect(app.getText('Candles was deleted on another phone')).toBeVisible();
    });
  });

  test('asks before an offline sign-out, even with nothing pending', async ({ app, context }) => {
    await context.setOffline(true);
    await app.tapButtons('Settings', 'Sign out');
    await expect(app.getButton('Stay signed in')).toBeVisible();
  });

  test('cannot be deleted offline', async ({ app, page, context }) => {
    await context.setOffline(true);
    await app.tapButtons('Settings', 'Delete account', 'Delete everything');
    await expect(page.getByRole('alert')).toContainText('need a connection');
  });

  test('is empty on the next sign-in after it is deleted', async ({ app, email }) => {
    await app.tapButtons('Settings', 'Delete account', 'Delete everything');
    await app.signIn(email);
    await expect(app.getButton('Create business')).toBeVisible();
  });
});
