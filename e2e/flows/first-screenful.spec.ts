import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { family, nanaRose, receivedFamily } from '../support/portfolios';

const FULLY_VISIBLE = { ratio: 1 };

async function openBelowStatusBar(app, path, portfolios = []) {
  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } });
  await app.open(path, { portfolios });
}

test.describe('at 390 × 844', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('shows the summary and three grandchildren', async ({ app }) => {
    await openBelowStatusBar(app, '/', [receivedFamily]);

    await expect(app.page.getByLabel('Current value')).toBeInViewport(FULLY_VISIBLE);
    await expect(app.page.getByRole('button', { name: /^Lina/ })).toBeInViewport(FULLY_VISIBLE);
  });
});

test.describe('at 360 × 740 in German with 200% text', () => {
  test.use({ viewport: { width: 360, height: 740 }, locale: 'de-DE', fontScale: 2 });

  for (const path of ['/', '/portfolios/family/grandchildren/emma']) {
    test(`shows the figures down to the gain on ${path}`, async ({ app }) => {
      await openBelowStatusBar(app, path, [{ ...family, name: 'Oma Helga & Opa Werner' }]);

      await expect(app.page.getByLabel('Ein Gewinn von').first()).toBeInViewport(FULLY_VISIBLE);
    });

    test(`keeps the value the largest text on ${path}`, async ({ app }) => {
      await openBelowStatusBar(app, path, [family]);
      const value = await app.page.getByLabel('Aktueller Wert').getByText('€').textContent();

      const largestText = await app.page.locator('[dir=auto]').evaluateAll((elements) => {
        const getSize = (element) => parseFloat(getComputedStyle(element).fontSize);
        return elements.sort((left, right) => getSize(right) - getSize(left))[0].textContent;
      });

      expect(largestText).toBe(value);
    });
  }

  test('shows all three buttons on Welcome', async ({ app }) => {
    await openBelowStatusBar(app, '/');

    await expect(app.page.getByRole('button').nth(2)).toBeInViewport(FULLY_VISIBLE);
  });

  test('keeps a long word in one line on a list card', async ({ app }) => {
    await openBelowStatusBar(app, '/', [{ ...family, name: 'Schwiegereltern' }, nanaRose]);

    expect((await app.getText('Schwiegereltern').boundingBox()).height).toBeLessThan(60);
  });
});

test.describe('on a tablet in portrait with 130% text', () => {
  test.use({ viewport: { width: 744, height: 1133 }, fontScale: 1.3 });

  test('keeps its second column', async ({ app }) => {
    await openBelowStatusBar(app, '/', [receivedFamily]);

    expect((await app.getText('Holdings').boundingBox()).x).toBeGreaterThan(744 / 2);
  });
});
