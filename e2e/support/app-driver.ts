import { createTranslator } from '@/lib/i18n/translator';

import { isCatalogQuery } from '../../test/support/security-queries';
import { buildStorageEntries } from '../../test/support/stored-records';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Operates the browser preview by translation keys, so that one script serves both languages. */
export function createAppDriver(page, { locale, fontScale = 1 }) {
  const t = createTranslator(locale.startsWith('de') ? 'de' : 'en');
  const getControl = (role, namePrefix) =>
    page
      .getByRole(role, {
        name: new RegExp(
          `^${namePrefix.replaceAll('\u00AD', '').replace(/[.?()]/g, '\\$&')}(?![a-z])`,
        ),
      })
      .last();

  let lastCenter;

  /** A second click at one position waits, or the app would take it for half of a double tap. */
  async function clickControl(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    const center = { x: x + width / 2, y: y + height / 2 };
    if (lastCenter && Math.hypot(center.x - lastCenter.x, center.y - lastCenter.y) < 48)
      await page.waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
    lastCenter = center;
    await locator.click();
  }

  const app = {
    page,
    t,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
    press: (key, values?) => clickControl(getControl('button', t(key, values))),
    pressText: (text) => clickControl(app.getText(text)),
    choose: (key) => clickControl(getControl('radio', t(key))),
    fill: (key, text) => getControl('textbox', t(key)).fill(text),

    /** `query` takes the dev entry's options. `entries` are raw storage entries. */
    async open(path = '/', { query = {}, entries = {}, ...device } = {}) {
      await page.goto('/metadata.json');
      await page.evaluate(
        (items) => items.forEach(([key, value]) => localStorage.setItem(`dev:${key}`, value)),
        Object.entries({ ...buildStorageEntries(device), ...entries }),
      );
      await page.goto(`${path}?${new URLSearchParams({ fontScale: `${fontScale}`, ...query })}`);
      await page.getByRole('heading').first().waitFor();
    },

    async pickDate(key, date) {
      await clickControl(getControl('button', `${t(key)}:`));
      await page.locator('input[type=date]').fill(date);
      await app.pressText(t('common.ok'));
    },

    openSecuritySearch: () =>
      clickControl(page.getByTestId('security-field').filter({ visible: true })),

    /** Chooses the first match: a bundled one, or else one of the provider's. */
    async searchSecurity(query) {
      await app.openSecuritySearch();
      await app.fill('lookup.label', query);
      const isBundled = isCatalogQuery(query);
      if (!isBundled) await app.press('lookup.searchAll');
      const list = page.getByTestId(isBundled ? 'catalog-matches' : 'search-results');
      await clickControl(list.getByRole('button').first());
      await list.waitFor({ state: 'detached' });
    },

    async enterPin(digits) {
      for (const digit of digits)
        await page.getByRole('button', { name: digit, exact: true }).click();
    },

    async scanCode(text) {
      await page.getByLabel(t('scan.viewfinder')).waitFor();
      await page.evaluate((detail) => dispatchEvent(new CustomEvent('scan', { detail })), text);
    },

    async chooseFile(key, file) {
      const fileChooser = page.waitForEvent('filechooser');
      await app.press(key);
      await (await fileChooser).setFiles(file);
    },
  };
  return app;
}
