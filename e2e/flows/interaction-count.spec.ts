import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

/** Counts a tap, a text field and a date picker as one interaction each. */
function createCountingDriver(app) {
  const driver = { interactionCount: 0 };
  // A search is a tap on the field, the text and a tap on the match.
  const costs = { press: 1, pressText: 1, fill: 1, pickDate: 1, searchSecurity: 3 };
  for (const [method, cost] of Object.entries(costs)) {
    driver[method] = (...parameters) => {
      driver.interactionCount += cost;
      return app[method](...parameters);
    };
  }
  return driver;
}

async function addGrandchild(parent, name) {
  await parent.press('editor.addGrandchild');
  await parent.fill('editor.firstName', name);
  await parent.press('common.save');
}

async function addPlan(parent, name, { query, amount, startDate }) {
  await parent.press('editor.addPlanFor', { name });
  await parent.fill('planEditor.amount', amount);
  if (query) await parent.searchSecurity(query);
  if (startDate) await parent.pickDate('startLabel.monthly', startDate);
  await parent.press('planEditor.save');
}

async function changePlan(parent, title, fillForm) {
  await parent.pressText(title);
  await parent.press('planActionTitle.change');
  await fillForm();
  await parent.press('planActionSave.change');
  await parent.press('common.back');
}

test('enters a first plan in at most 10 interactions from Welcome', async ({ app }) => {
  const parent = createCountingDriver(app);
  await app.open();

  await parent.press('welcome.setUp');
  await addGrandchild(parent, 'Emma');
  await addPlan(parent, 'Emma', { query: 'A2PKXG', amount: '50' });

  await expect(app.getText('€50 a month')).toBeVisible();
  expect(parent.interactionCount).toBeLessThanOrEqual(10);
});

test('enters three plans, two changes and three gifts in at most 45 interactions', async ({
  app,
}) => {
  const parent = createCountingDriver(app);
  await app.open();

  await parent.press('welcome.setUp');
  for (const name of ['Emma', 'Noah', 'Lina']) await addGrandchild(parent, name);
  await addPlan(parent, 'Emma', {
    query: 'vanguard all world',
    amount: '50',
    startDate: '2021-03-01',
  });
  await addPlan(parent, 'Noah', { amount: '40', startDate: '2022-01-15' });
  await addPlan(parent, 'Lina', { amount: '25', startDate: '2024-06-01' });
  await changePlan(parent, '€50 a month', () => parent.fill('planEditor.amount', '75'));
  await changePlan(parent, '€40 a month', () => parent.searchSecurity('A0RPWH'));
  await parent.press('editor.addPlanFor', { name: 'Emma' });
  for (const text of ['Noah', 'Lina', 'Christmas']) await parent.pressText(text);
  await parent.fill('planEditor.amount', '100');
  await parent.press('planEditor.save');

  await expect(app.page.getByText('Christmas · 2026')).toHaveCount(3);
  expect(parent.interactionCount).toBeLessThanOrEqual(45);
});
