import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { expectAccessibleLayout } from '../support/screen-checks';

test('sets up a savings plan whose figures survive a restart', async ({ app }) => {
  await app.open();
  await app.press('welcome.setUp');
  await app.press('editor.addGrandchild');
  await app.fill('editor.firstName', 'Emma');
  await expectAccessibleLayout(app.page);
  await app.press('common.save');

  await app.press('editor.addPlan');
  await app.searchSecurity('vwce');
  await expect(app.getText('Reinvests · VWCE.DE · EUR')).toBeVisible();
  await app.fill('planEditor.amount', '25,50');
  await app.pickDate('startLabel.monthly', '2026-04-01');
  await expect(app.getText('10 purchases so far.')).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.press('planEditor.save');
  await expect(app.getText('€25.50 a month')).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.press('common.done');
  await expect(app.page.getByLabel('Paid in: €255.00')).toBeVisible();
  await expectAccessibleLayout(app.page);

  await app.open();
  await expect(app.page.getByLabel('Paid in: €255.00')).toBeVisible();
});
