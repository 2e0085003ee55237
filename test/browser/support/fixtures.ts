import { randomUUID } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { SERVER_URL_STORAGE_KEY } from '../../../dev/serverUrlOverride';
import { AppDriver } from './appDriver';

// react-native-web warns once about Paper's animations, and Chromium logs each failed request.
const BROWSER_ONLY_MESSAGE = /`useNativeDriver` is not supported|Failed to load resource/;

async function runWithDriver(page, runTest) {
  const consoleMessages = [];
  page.on('pageerror', (error) => consoleMessages.push(error.message));
  page.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleMessages.push(message.text());
  });
  await page.addInitScript(
    ([key, url]) => localStorage.setItem(key, url),
    [SERVER_URL_STORAGE_KEY, process.env.TEST_SERVER_URL],
  );

  await runTest(new AppDriver(page));

  expect(consoleMessages.filter((text) => !BROWSER_ONLY_MESSAGE.test(text))).toEqual([]);
}

/** Every test also asserts that the console stays free of errors and warnings. */
export const test = baseTest.extend<{ app: AppDriver; secondApp: AppDriver; email: string }>({
  baseURL: process.env.TEST_PREVIEW_URL,
  app: ({ page }, runTest) => runWithDriver(page, runTest),
  secondApp: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runWithDriver(await context.newPage(), runTest);
    await context.close();
  },
  email: ({ browserName }, runTest) => runTest(`${browserName}-${randomUUID()}@example.test`),
});

export { expect };
