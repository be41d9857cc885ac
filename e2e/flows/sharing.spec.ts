import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { test } from '../support/fixtures';
import { family } from '../support/portfolios';
import { expectAccessibleLayout } from '../support/screen-checks';

const PAID_IN_LABEL = 'Paid in: €8,250.00';

async function openShareScreen(parent) {
  await parent.open('/', { portfolios: [family] });
  await expect(parent.page.getByLabel(PAID_IN_LABEL)).toBeVisible();
  await parent.press('common.edit');
  await parent.press('share.title');
  await parent.page.getByLabel('QR code of this portfolio').locator('path').waitFor();
}

test('imports a read-only copy from a screenshot of the QR code', async ({
  app: parent,
  launchDevice,
}) => {
  await openShareScreen(parent);
  await expectAccessibleLayout(parent.page);
  await parent.page.getByText('Version 7').scrollIntoViewIfNeeded();
  const { data, width, height } = PNG.sync.read(await parent.page.screenshot());
  const link = jsQR(new Uint8ClampedArray(data), width, height).data;

  const grandparent = await launchDevice();
  await grandparent.open();
  await grandparent.press('scan.title');
  await expectAccessibleLayout(grandparent.page);
  await grandparent.fill('scan.pasteLink', link);
  await expectAccessibleLayout(grandparent.page);
  await grandparent.press('importAction.import');

  await expect(grandparent.page.getByLabel(PAID_IN_LABEL)).toBeVisible();
  await expect(grandparent.page.getByRole('button', { name: 'Edit' })).toHaveCount(0);
});

test('imports from the file that the parent sent', async ({ app: parent, launchDevice }) => {
  await openShareScreen(parent);
  const download = parent.page.waitForEvent('download');
  await parent.press('share.file');

  const grandparent = await launchDevice();
  await grandparent.open('/scan');
  await grandparent.chooseFile('scan.chooseFile', await (await download).path());
  await grandparent.press('importAction.import');

  await expect(grandparent.page.getByLabel(PAID_IN_LABEL)).toBeVisible();
});

test('shows the error for an unreadable code without scrolling', async ({ app }) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.open('/scan');
  await app.press('scan.turnOnCamera');

  await app.scanCode('WIFI:S:Home;;');

  await expect(app.getText('This code could not be read')).toBeInViewport({ ratio: 1 });
  await expect(app.getText(app.t('noLink.camera'))).toBeInViewport({ ratio: 1 });
});
