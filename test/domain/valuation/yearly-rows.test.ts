import { sumBy } from '@/domain/util/collections';
import { computeValuation } from '@/domain/valuation/valuation';
import { computeYearlyRows, sumAmounts } from '@/domain/valuation/yearly-rows';

import {
  assertProperty,
  transactionsArbitrary,
  valuationInputArbitrary,
} from '../../support/arbitraries';
import {
  buildOneOffPlan,
  buildPlan,
  buildStatement,
  buildValuationInput,
  buildWithdrawal,
} from '../../support/builders';

const CLOSES = {
  '2024-03-15': 50,
  '2024-12-30': 60,
  '2025-03-17': 100,
  '2025-12-30': 110,
  '2026-03-16': 100,
  '2026-06-09': 120,
};
const yearlyPlan = buildPlan({ startDate: '2024-03-15', intervalMonths: 12, note: 'Birthday' });
const oneOffPlan = buildOneOffPlan({ startDate: '2024-03-15' });

function computeRows(plans, transactions = [], securityFields = {}) {
  const input = buildValuationInput(plans, { closes: CLOSES, ...securityFields });
  const grandchild = { ...input.grandchildren[0], transactions };
  return computeYearlyRows(
    grandchild,
    computeValuation({ ...input, grandchildren: [grandchild] }),
    input,
  );
}

it('adds up to the cash flows of the grandchild', () => {
  assertProperty(valuationInputArbitrary, transactionsArbitrary, (input, transactions) => {
    const grandchild = { ...input.grandchildren[0], transactions };
    const valuation = computeValuation({ ...input, grandchildren: [grandchild] });

    const rows = computeYearlyRows(grandchild, valuation, input);

    expect(sumBy(rows, (row) => row.paidInCents)).toBe(valuation.paidInCents);
    expect(sumAmounts(rows.flatMap((row) => row.withdrawals))).toBe(valuation.withdrawnCents);
  });
});

it('values each year at its last close', () => {
  expect(computeRows([yearlyPlan])).toMatchObject([
    { lastYear: 2024, paidInCents: 10_000, valueCents: 12_000, isApproximate: false },
    { lastYear: 2025, paidInCents: 10_000, valueCents: 33_000, isApproximate: false },
    { lastYear: 2026, paidInCents: 10_000, valueCents: 48_000, isApproximate: false },
  ]);
});

it('has a row for a year without entries', () => {
  expect(computeRows([oneOffPlan])[1]).toMatchObject({ paidInCents: 0, valueCents: 22_000 });
});

it('lists occasions in descending order of amount', () => {
  const [row] = computeRows([yearlyPlan, { ...oneOffPlan, note: 'School', amountCents: 30_000 }]);

  expect(row.occasions).toEqual([
    { note: 'School', amountCents: 30_000 },
    { note: 'Birthday', amountCents: 10_000 },
  ]);
});

it('omits the note of a monthly plan', () => {
  expect(computeRows([{ ...yearlyPlan, intervalMonths: 1 }])[1].occasions).toEqual([]);
});

it('counts an opening balance of 31 December in that year', () => {
  const statement = buildStatement({
    date: '2025-12-31',
    units: 10,
    close: 110,
    additionalPaidInCents: 70_000,
  });

  expect(computeRows([oneOffPlan], [statement])[1]).toMatchObject({
    paidInCents: 70_000,
    openingBalanceCents: 70_000,
    valueCents: 110_000,
  });
});

it('ends with the year of the final withdrawal', () => {
  const withdrawal = buildWithdrawal({ date: '2025-03-17', closesPosition: true });

  expect(computeRows([oneOffPlan], [withdrawal]).at(-1)).toMatchObject({
    lastYear: 2025,
    valueCents: 0,
  });
});

it.each([
  ['closes', { closes: { '2024-03-15': 50, '2026-06-09': 120 } }],
  ['rates', { currency: 'USD', rates: { '2024-03-15': 0.8, '2026-06-09': 0.9 } }],
])(
  'marks a value as approximate when the year ends in a gap of the %s',
  (_name, securityFields) => {
    const rows = computeRows([oneOffPlan], [], securityFields);

    expect(rows.map((row) => row.isApproximate)).toEqual([true, true, false]);
  },
);

it('values a purchase without a price at cost until a statement', () => {
  const [row] = computeRows([oneOffPlan], [buildStatement()], { closes: { '2026-05-15': 100 } });

  expect(row).toMatchObject({ lastYear: 2024, valueCents: 10_000, isApproximate: true });
});

it('merges the earliest years beyond 19 rows', () => {
  const rows = computeRows([buildOneOffPlan({ startDate: '2005-03-15' })], [], {
    closes: { '2005-03-15': 10, ...CLOSES },
  });

  expect(rows).toHaveLength(19);
  expect(rows[0]).toMatchObject({ firstYear: 2005, lastYear: 2008, paidInCents: 10_000 });
});

it('approximates units from before the first close at that close', () => {
  const [firstRow] = computeRows(
    [],
    [buildStatement({ date: '2023-06-01', additionalPaidInCents: 15_000 })],
  );

  expect(firstRow).toMatchObject({ lastYear: 2023, valueCents: 20_000, isApproximate: true });
});
