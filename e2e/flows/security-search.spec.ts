import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { family } from '../support/portfolios';
import { expectAccessibleLayout } from '../support/screen-checks';

test('chooses a fund by its WKN without a tap on the search field', async ({ app }) => {
  await app.open('/edit/family/plans/new', {
    portfolios: [family],
    query: { grandchildId: 'emma' },
  });
  await app.openSecuritySearch();
  await expect(app.page.getByRole('textbox', { name: app.t('lookup.label') })).toBeFocused();

  await app.page.keyboard.type('a1jx52');
  await expectAccessibleLayout(app.page);
  await app.pressText('IE00B3RBWM25');

  await expect(app.getText('Pays out · VGWL.DE · EUR')).toBeVisible();
});
