import { test as baseTest, expect } from '@playwright/test';

import { createAppDriver } from './app-driver';

const NOW = '2027-01-09T12:00:00';

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  /** Each call gives a device with its own storage. A console error or an outside request fails the test. */
  launchDevice: async ({ browser, baseURL, locale, fontScale }, provide) => {
    const errors = [];
    const contexts = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      const page = await context.newPage();
      await page.clock.setSystemTime(NOW);
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      await page.route(
        (url) => url.protocol.startsWith('http') && url.origin !== baseURL,
        (route) => {
          errors.push(`request to ${route.request().url()}`);
          return route.abort();
        },
      );
      return createAppDriver(page, { locale, fontScale });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  app: async ({ launchDevice }, provide) => provide(await launchDevice()),
});
