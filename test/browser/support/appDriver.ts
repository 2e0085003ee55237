import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Drives the preview through the names that a user sees, and counts the taps. */
export class AppDriver {
  tapCount = 0;

  constructor(readonly page: Page) {}

  get netProfit() {
    return this.page.getByTestId('net-profit');
  }

  get entryRows() {
    return this.page.getByTestId('entry-row').filter({ visible: true });
  }

  get syncStatus() {
    return this.page.getByTestId('sync-status');
  }

  // An open sheet comes last in the document, after any control of the same name beneath it.
  getButton(name) {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true }).last();
  }

  getText(text) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async tapElement(locator) {
    await locator.click();
    this.tapCount += 1;
  }

  async tapButtons(...names) {
    for (const name of names) await this.tapElement(this.getButton(name));
  }

  async openTab(name) {
    await this.page.getByRole('tab', { name }).click();
  }

  async fillFields(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) await this.getField(label).fill(text);
  }

  /** Sets the phone's clock, which keeps running, and brings the app to the foreground. */
  async setClock(instant) {
    await this.page.clock.setSystemTime(new Date(instant));
    await this.bringToForeground();
  }

  async bringToForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async createBusiness(name) {
    await this.fillFields({ 'Business name': name });
    await this.tapButtons('Create business');
    await this.getButton(`${name}, switch business`).waitFor();
  }

  async addBusiness(name) {
    await this.tapButtons(/switch business/, '+ Add business');
    await this.createBusiness(name);
  }

  async startAsGuest(businessName = 'Candles') {
    await this.page.goto('/');
    await this.tapButtons('Continue as guest');
    await this.createBusiness(businessName);
  }

  async startWithSample(entryCount, extraQuery = '') {
    await this.page.goto(`/?sample=${entryCount}${extraQuery}`);
    await this.netProfit.waitFor();
  }

  async signIn(email, buttonName = 'Sign in') {
    await this.tapButtons(buttonName);
    await this.fillFields({ 'Test email': email });
    await this.page.keyboard.press('Enter');
  }

  async startSignedIn(email) {
    await this.page.goto('/');
    await this.signIn(email);
    await this.createBusiness('Candles');
    await this.waitUntilSynced();
  }

  async restoreAccount(email) {
    await this.page.goto('/');
    await this.signIn(email);
    await this.tapButtons(/^Candles/);
  }

  async waitUntilSynced() {
    await this.syncStatus.getByText('Backed up').waitFor({ timeout: 30_000 });
  }

  async saveForm() {
    const saveButton = await this.getButton('Save').elementHandle();
    await this.tapButtons('Save');
    await saveButton.waitForElementState('hidden');
  }

  async pickDate(date) {
    await this.page.locator('input[type=date]').fill(date);
    await this.tapButtons('Done');
  }

  async logEntry(amount, { type = 'Earning', date = undefined, note = '' } = {}) {
    await this.tapButtons(`+ ${type}`);
    await this.fillFields({ Amount: amount, Note: note });
    if (date) {
      await this.tapButtons('Date: Today', 'Pick a date');
      await this.pickDate(date);
    }
    await this.saveForm();
  }

  async swipeLeft(row) {
    await row.hover();
    const { x, y, width, height } = await row.boundingBox();
    await this.page.mouse.move(x + width - 20, y + height / 2);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 200, y + height / 2, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Creates a candle priced 18.00, of 200 g of wax at 0.02 and one jar at 1.50. */
  async createJarCandle() {
    await this.openTab('Products');
    await this.tapButtons('+ Add product');
    await this.fillFields({ 'Product name': 'Jar candle', 'Sale price': '18' });
    await this.tapButtons('+ Add material');
    await this.fillFields({ 'Material name': 'Wax', Cost: '0.02', Unit: 'g' });
    await this.saveForm();
    await this.tapButtons('+ Add material', '+ New material');
    await this.fillFields({ 'Material name': 'Jar', Cost: '1.50' });
    await this.saveForm();
    await this.fillFields({ 'Quantity of Wax': '200' });
    await this.saveForm();
  }

  async setGoal(target) {
    await this.openTab('Goals');
    await this.tapButtons('Set goal');
    await this.fillFields({ 'Revenue target': target });
    await this.saveForm();
    await this.openTab('Dashboard');
  }

  async downloadCsv() {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapButtons('Export CSV'),
    ]);
    return {
      fileName: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }

  async printReport() {
    await this.tapButtons('Export PDF');
    return this.page.frameLocator('#report-frame').locator('body');
  }
}
