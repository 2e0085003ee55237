import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

/** Each screen's tab, and the buttons that lead from it to the screen. */
const SCREEN_PATHS = {
  Dashboard: ['Dashboard'],
  'entry form': ['Dashboard', '+ Earning', 'Jar candle'],
  'category sheet': ['Dashboard', '+ Expense', 'More categories'],
  Entries: ['Entries'],
  Products: ['Products'],
  'product form': ['Products', /^Jar candle/],
  'material sheet': ['Products', 'Materials', /^Soy wax/],
  Analytics: ['Analytics'],
  Goals: ['Goals'],
  'business picker': ['Dashboard', /switch business/],
  'business form': ['Dashboard', /switch business/, 'Edit Candles'],
  Settings: ['Dashboard', 'Settings'],
  'erase dialog': ['Dashboard', 'Settings', 'Erase all records'],
  Export: ['Analytics', 'Export', 'Pick dates'],
  'Tax estimate': ['Analytics', 'Tax estimate'],
};

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`in ${colorScheme} mode, axe finds no serious violation`, () => {
    test.use({ colorScheme });

    test('on Welcome', async ({ app, page }) => {
      await page.goto('/');
      await app.getButton('Sign in').waitFor();
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    test('on the upload screen', async ({ app, page, email }) => {
      await app.startWithSample(200);
      await app.signIn(email, 'Create account');
      await app.getText('Your records are backed up').waitFor();
      expect(await listSeriousViolations(page)).toEqual([]);
    });

    for (const [screenName, [tabName, ...buttonNames]] of Object.entries(SCREEN_PATHS)) {
      test(`on ${screenName}`, async ({ app, page }) => {
        await app.startWithSample(200);
        await app.openTab(tabName);
        await app.tapButtons(...buttonNames);
        expect(await listSeriousViolations(page)).toEqual([]);
      });
    }
  });
}
