import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { expectAccessibleLayout } from '../support/screen-checks';

test('walks through the demo and back to Welcome', async ({ app }) => {
  await app.open();
  await expectAccessibleLayout(app.page);

  await app.press('welcome.tryDemo');
  await app.choose('rangeName.1Y');
  await expect(app.page.getByText('In the last 12 months')).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.pressText('Lina');
  await expect(app.getText(/^Loss −/)).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.press('common.back');
  await app.press('holdings.title');
  await expect(app.getText('Recent purchases')).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.press('demo.exit');
  await expect(app.getText('Try the demo')).toBeVisible();
  expect(await app.page.evaluate(() => localStorage.length)).toBe(0);
});

test('scrolls the page when a finger drags upwards on the chart', async ({ app }) => {
  await app.open();
  await app.press('welcome.tryDemo');
  const chart = app.page.locator('[role=img]');
  await chart.scrollIntoViewIfNeeded();
  const { x, y } = await chart.boundingBox();

  const session = await app.page.context().newCDPSession(app.page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: x + 150, y: y + 100 }],
  });
  for (const offset of [80, 40, 0, -40]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 150, y: y + offset }],
    });
  }

  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 50);
});
