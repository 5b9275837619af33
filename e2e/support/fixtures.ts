import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { serveBuiltPreview } from '../../dev/preview/vite-server';
import { TEST_PASSWORD } from '../../dev/server/demo/test-logins';
import { startTestServer, type TestServer } from '../../dev/testing/test-server';
import { PREVIEW_DIRECTORY } from './global-setup';

export * from '../../dev/testing/test-data';
export { expect };

// Chromium itself logs each refused or failed request. Those are expected results, not the app's output.
const NETWORK_LOG_PATTERN = /^Failed to load resource: /;

interface PhoneOptions extends BrowserContextOptions {
  /** Signs in through the form. */
  user?: { email: string };
  /** The preview's query string, such as `notifications=blocked`. */
  query?: string;
  browser?: Browser;
}

export async function submitSignIn(page: Page, email: string, password = TEST_PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

/** Each test gets its own server and database. A console error or warning on any phone fails the test. */
export const test = baseTest.extend<{
  server: TestServer;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provideFixture) => {
    const server = await startTestServer();
    await provideFixture(server);
    await server.stop();
  },

  openPhone: async ({ server, browser: defaultBrowser }, provideFixture) => {
    const preview = await serveBuiltPreview(server.baseUrl, PREVIEW_DIRECTORY);
    const contexts: BrowserContext[] = [];
    const consoleMessages: string[] = [];

    await provideFixture(async ({ user, query = '', browser = defaultBrowser, ...contextOptions } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        timezoneId: 'America/Los_Angeles',
        ...contextOptions,
      });
      contexts.push(context);
      await context.clock.install({ time: server.clock.getCurrentTime() });

      const page = await context.newPage();
      page.on('pageerror', (error) => consoleMessages.push(String(error.stack)));
      page.on('console', (message) => {
        const isProblem =
          ['error', 'warning'].includes(message.type()) && !NETWORK_LOG_PATTERN.test(message.text());
        if (isProblem) consoleMessages.push(message.text());
      });

      await page.goto(`${preview.url}?${query}`);
      if (user) {
        await submitSignIn(page, user.email);
        await expect(page.getByRole('button', { name: 'Profile', exact: true })).toBeVisible();
      }
      return page;
    });

    for (const context of contexts) await context.close();
    await preview.stop();
    expect(consoleMessages).toEqual([]);
  },
});
