import { computeValuation } from '@/domain/valuation/valuation';
import { buildPageContent } from '@/features/viewer/print/page-content';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildStatement,
  buildValuationInput,
  buildWithdrawal,
} from '../../../support/builders';
import { createLocalizationFor, replaceNoBreakSpaces } from '../../../support/text';

const gift = buildOneOffPlan({ startDate: '2026-03-16' });
const security = { closes: { '2026-03-16': 50, '2026-05-15': 100, '2026-06-09': 120 } };

/** Returns Emma's page on 10 June 2026, with ordinary spaces. */
function buildContent({ plans = [gift], securities = [security], ...fields } = {}) {
  const grandchild = buildGrandchild('Emma', plans, fields);
  const input = { ...buildValuationInput(plans, ...securities), grandchildren: [grandchild] };
  const content = buildPageContent({
    ...input,
    grandchild,
    portfolioName: 'Grandma',
    valuation: computeValuation(input),
    i18n: createLocalizationFor('en-IE'),
  });
  return JSON.parse(replaceNoBreakSpaces(JSON.stringify(content)));
}

it.each([
  ['2012-07-08', '8 July 2026', 14],
  ['2012-07-09', '10 June 2026', 13],
  [null, '10 June 2026', 1],
])('has for the birth date %s the date %s and %d leaves', (birthDate, date, leafCount) => {
  expect(buildContent({ birthDate })).toMatchObject({ date, leafCount });
});

it('shows a loss with its word, arrow and sign', () => {
  const { figures } = buildContent({
    securities: [{ closes: { '2026-03-16': 50, '2026-06-09': 40 } }],
  });

  expect(figures[1]).toMatchObject({ label: 'Loss', amount: '▼ −€20.00' });
});

it('adds a figure for withdrawals', () => {
  expect(buildContent({ transactions: [buildWithdrawal()] }).figures).toMatchObject([
    { label: 'Paid in', amount: '€100.00' },
    { label: 'Gain', amount: '▲ +€120.00' },
    { label: 'Taken out', amount: '€100.00' },
    { label: 'Value', amount: '€120.00' },
  ]);
});

it('replaces a value of zero with the amount paid out', () => {
  const transactions = [buildWithdrawal({ amountCents: 20_000, closesPosition: true })];

  expect(buildContent({ transactions }).figures.at(-1)).toEqual({
    label: 'Paid out',
    amount: '€200.00',
  });
});

it('names an opening balance in its row', () => {
  const { rows } = buildContent({
    transactions: [buildStatement({ additionalPaidInCents: 15_000 })],
  });

  expect(rows).toMatchObject([{ paidIn: '€250', descriptions: ['€150 paid in earlier'] }]);
});

it('accounts for every amount in each shorter description of a row', () => {
  const { rows } = buildContent({
    plans: [
      { ...gift, note: 'School' },
      { ...gift, id: 'easter', note: 'Easter', amountCents: 2000 },
    ],
    transactions: [buildWithdrawal({ note: 'Bicycle', amountCents: 5000 })],
  });

  expect(rows[0].descriptions).toEqual([
    'School, €100 · Easter, €20 · Bicycle: €50 taken out',
    'School, €100 · 1 more, €20 · Bicycle: €50 taken out',
    '2 occasions, €120 · Bicycle: €50 taken out',
    '2 occasions, €120 · €50 taken out',
  ]);
});

describe('with incomplete prices', () => {
  const outdatedSecurity = { closes: { '2026-03-16': 50 } };
  const otherGift = { ...gift, id: 'other', symbol: 'IQQH.DE' };

  it('labels an outdated value with its date', () => {
    expect(buildContent({ securities: [outdatedSecurity] }).figures[2].label).toBe(
      'Value on 16 March 2026',
    );
  });

  it.each([
    [
      'overdue purchases',
      { plans: [buildPlan()], securities: [outdatedSecurity] },
      '€200 is not counted, because prices are missing.',
    ],
    [
      'unpriced purchases',
      { plans: [gift, otherGift] },
      '€100 is not counted, because prices are missing.',
    ],
    [
      'a stale security',
      {
        plans: [gift, otherGift],
        securities: [
          security,
          { ...outdatedSecurity, symbol: 'IQQH.DE', staleSince: '2026-03-16' },
        ],
      },
      'Part of the value rests on a price or exchange rate of 16 March 2026.',
    ],
    [
      'estimated prices',
      { plans: [{ ...gift, startDate: '2026-04-15' }] },
      'The value is partly estimated, because some past prices are missing.',
    ],
  ])('has a footnote for %s', (_name, fields, expectedFootnote) => {
    expect(buildContent(fields).footnotes).toContain(expectedFootnote);
  });
});

it.each([
  ['purchases', { plans: [] }, 'Every tree starts small. There are no figures to show yet.'],
  ['prices', { securities: [] }, 'The figures are missing here because there are no prices yet.'],
])('has a sentence instead of figures without %s', (_name, fields, explanation) => {
  expect(buildContent(fields)).toMatchObject({ figures: [], rows: [], explanation });
});
