import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildWithdrawal,
} from '../../test/support/builders';
import { test } from '../support/fixtures';
import { longNamesAndLargeAmounts } from '../support/portfolios';
import { expectAccessibleLayout } from '../support/screen-checks';

const DEDICATION = 'Happy birthday! A little more every month, for whatever you dream of.';
const MIN_TREE_HEIGHT_PX = 60;

/** Emma's entries span `yearCount` calendar years, until 2027. */
function buildPortfolioForYears(yearCount) {
  const startDate = `${2028 - yearCount}-01-04`;
  const plans = [
    buildPlan({ symbol: 'SPY', startDate, dayOfMonth: 4, amountCents: 5000 }),
    buildOneOffPlan({ symbol: 'SPY', startDate, note: 'Christening' }),
  ];
  return buildPortfolio({
    grandchildren: [buildGrandchild('Emma', plans, { birthDate: startDate })],
  });
}

/** The longest names, and 19 years with five occasions and a withdrawal each. */
function buildLargestPortfolio() {
  const [emma] = longNamesAndLargeAmounts.grandchildren;
  const gifts = ['Geburtstag', 'Weihnachten', 'Ostern', 'Namenstag', emma.plans[0].note].map(
    (note) =>
      buildPlan({
        id: note.slice(0, 3),
        note,
        symbol: 'SPY',
        startDate: '2009-01-01',
        intervalMonths: 12,
      }),
  );
  const transactions = Array.from({ length: 19 }, (_, index) =>
    buildWithdrawal({
      id: `${index}`,
      symbol: 'SPY',
      date: `${2009 + index}-01-07`,
      note: 'Fahrrad',
    }),
  );
  const plans = [
    ...emma.plans,
    ...gifts,
    buildOneOffPlan({ id: 'unpriced', symbol: 'UNKNOWN.DE' }),
    buildOneOffPlan({ id: 'stale', symbol: 'LCUW.DE', startDate: '2024-06-03' }),
  ];
  const { name, currency } = longNamesAndLargeAmounts;
  return buildPortfolio({ name, currency, grandchildren: [{ ...emma, plans, transactions }] });
}

async function openPrintScreen(app, portfolio) {
  await app.open('/portfolios/family/grandchildren/emma/print', { portfolios: [portfolio] });
  await app.getText(app.t('print.rowsHint')).waitFor();
  await expect(app.getText(app.t('prices.loading'))).toBeHidden();
}

/** Renders the HTML that the browser's stand-in downloads. */
async function renderPdf(app, portfolio, dedication) {
  await openPrintScreen(app, portfolio);
  await app.fill('print.dedication', dedication);
  const download = app.page.waitForEvent('download');
  await app.press('print.sendPdf');
  const page = await app.page.context().newPage();
  await page.setContent(readFileSync(await (await download).path(), 'utf8'));
  const pdf = await page.pdf({ path: test.info().outputPath('page.pdf'), preferCSSPageSize: true });
  return { page, pageCount: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
}

test('has an accessible print screen', async ({ app }) => {
  await openPrintScreen(app, buildPortfolioForYears(7));

  await expectAccessibleLayout(app.page);
});

for (const [locale, paperName] of [
  ['en-IE', 'A4'],
  ['de-DE', 'A4'],
  ['en-US', 'Letter'],
  ['de-US', 'Letter'],
]) {
  test.describe(`${locale} on ${paperName}`, () => {
    test.use({ locale });
    test.skip(({ viewport }) => viewport.width > 400, 'The HTML does not depend on the viewport.');

    for (const yearCount of [1, 7, 19]) {
      test(`fits ${yearCount} years on one page`, async ({ app }) => {
        const { page, pageCount } = await renderPdf(
          app,
          buildPortfolioForYears(yearCount),
          DEDICATION,
        );

        await expect(page.locator('tbody tr')).toHaveCount(yearCount);
        expect(pageCount).toBe(1);
      });
    }

    test('fits the longest texts on one page', async ({ app }) => {
      const { page, pageCount } = await renderPdf(app, buildLargestPortfolio(), 'W'.repeat(160));

      expect((await page.locator('.tree').boundingBox()).height).toBeGreaterThan(
        MIN_TREE_HEIGHT_PX,
      );
      expect(pageCount).toBe(1);
    });
  });
}
