import { expect } from '@playwright/test';

import { buildOneOffPlan, buildPortfolio } from '../../test/support/builders';
import { buildChartResponse } from '../../test/support/yahoo-responses';
import { test } from '../support/fixtures';

const portfolios = [buildPortfolio({ plans: [buildOneOffPlan({ startDate: '2027-01-04' })] })];

/** Opens the app on the real adapter, and fulfils each of its requests with `response`. */
async function openWithResponse(app, response) {
  const fulfillment = {
    status: response.status,
    body: await response.text(),
    headers: { 'access-control-allow-origin': '*' },
  };
  await app.page.route('https://query1.finance.yahoo.com/**', (route) =>
    route.fulfill(fulfillment),
  );
  await app.open('/', { portfolios, query: { prices: 'yahoo' } });
}

test('values a gift across a split that the provider has not applied', async ({ app }) => {
  const closes = {
    '2027-01-04T08:00Z': 320,
    '2027-01-05T08:00Z': 336,
    '2027-01-06T08:00Z': 4.25,
    '2027-01-07T08:00Z': 4.4,
  };

  await openWithResponse(app, buildChartResponse({ closes }));

  await expect(app.page.getByLabel('Current value: €110.00')).toBeVisible();
});

test('waits for prices when the provider sends a consent page', async ({ app }) => {
  await openWithResponse(app, new Response('<html>Consent</html>'));

  await expect(app.page.getByRole('heading', { name: 'Waiting for prices' })).toBeVisible();
});
