import { expect, test as baseTest } from '@playwright/test';

import { createAppDriver } from '../support/app-driver';
import { family } from '../support/portfolios';

const TAP_INTERVAL_S = 0.2;

// The shared fixture's fake clock would replace the events' times.
const test = baseTest.extend({
  app: ({ page, locale }, provide) => provide(createAppDriver(page, { locale })),
});

/** The events carry their own times, so that a slow machine does not stretch the interval. */
async function tapTwiceAt({ page }, { x, y }, waitForFirstEffect) {
  const session = await page.context().newCDPSession(page);
  const startTime = Date.now() / 1000;

  async function tapAt(timestamp) {
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: x + 30,
        y: y + 20,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
  }

  await tapAt(startTime);
  await waitForFirstEffect();
  await tapAt(startTime + TAP_INTERVAL_S);
}

async function tapTwice(app, locator, revealedLocator) {
  await tapTwiceAt(app, await locator.boundingBox(), () => revealedLocator.waitFor());
}

test('a double tap on Back goes back one screen', async ({ app }) => {
  await app.open('/edit/family', { portfolios: [family] });
  await app.pressText('Emma');

  await tapTwice(
    app,
    app.page.getByRole('button', { name: 'Back' }),
    app.getText('Edit portfolio'),
  );

  await app.pressText('Noah');
  await expect(app.page).toHaveURL(/edit\/family\/grandchildren\/noah/);
});

test('a double tap on a switch toggles it once', async ({ app }) => {
  await app.open('/settings');
  const editMode = app.page.getByRole('switch', { name: 'Edit mode' });

  await tapTwice(app, editMode, app.getText(app.t('settings.editModeOnDetail')));

  await expect(editMode).toBeChecked();
});

test('a double tap does not focus the text field that the first tap reveals', async ({ app }) => {
  await app.open('/edit/family', { portfolios: [family] });
  const nameField = app.page.getByRole('textbox', { name: 'Name' });
  const fieldBox = await nameField.boundingBox();
  await app.pressText('Euro (€)');

  // The first tap closes the sheet through its backdrop.
  await tapTwiceAt(app, fieldBox, () =>
    app.getText('US dollar ($)').waitFor({ state: 'detached' }),
  );

  await expect(nameField).not.toBeFocused();
});
