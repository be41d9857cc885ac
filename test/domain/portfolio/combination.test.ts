import * as fc from 'fast-check';

import {
  combinePortfolios,
  getDefaultChoice,
  listRelevantItems,
} from '@/domain/portfolio/combination';
import { listDifferences } from '@/domain/portfolio/differences';

import { assertProperty, portfolioArbitrary } from '../../support/arbitraries';
import {
  buildFundSwitch,
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildWithdrawal,
} from '../../support/builders';
import {
  buildCombinedPortfolio,
  combineVersions,
  prepareVersions,
} from '../../support/combined-versions';

const RAISE = { effectiveMonth: '2026-05', amountCents: 15_000 };
const PAUSE = { firstMonth: '2026-08', lastMonth: null };

describe('the default choices', () => {
  it('keep a grandchild of each version', () => {
    const noah = buildGrandchild('Noah', [buildOneOffPlan()]);

    expect(combineVersions({}, { grandchildren: [noah] })).toMatchObject([
      { name: 'Emma', plans: [{ kind: 'monthly' }] },
      { name: 'Noah', plans: [{ kind: 'oneoff' }] },
    ]);
  });

  it('keep a change of one version and a pause of the other in one plan', () => {
    const [emma] = combineVersions(
      { plans: [buildPlan({ changes: [RAISE] })] },
      { plans: [buildPlan({ pauses: [PAUSE] })] },
    );

    expect(emma.plans).toEqual([buildPlan({ changes: [RAISE], pauses: [PAUSE] })]);
  });

  it('keep the transactions of both versions', () => {
    const later = { date: '2026-08-01', amountCents: 500 };

    const [emma] = combineVersions(
      { transactions: [buildWithdrawal()] },
      { transactions: [buildWithdrawal(later)] },
    );

    expect(emma.transactions).toMatchObject([{ date: '2026-05-15' }, later]);
  });

  it('take a birth date that only the incoming version has', () => {
    const incoming = buildGrandchild('Emma', [buildPlan()], { birthDate: '2020-03-01' });

    expect(combineVersions({}, { grandchildren: [incoming] })).toEqual([incoming]);
  });

  it('keep the security names of both versions', () => {
    const { securityNames } = buildCombinedPortfolio(
      {},
      { plans: [buildOneOffPlan({ symbol: 'SPY' })] },
    );

    expect(securityNames).toEqual({ 'VWCE.DE': 'World ETF', SPY: 'US ETF' });
  });

  it('do not decide between two amounts', () => {
    const { items } = prepareVersions({}, { plans: [buildPlan({ amountCents: 5000 })] });

    expect(items.map(getDefaultChoice)).toEqual([undefined]);
  });
});

describe.each([
  ['stored', [10_000]],
  ['incoming', [5000]],
  ['both', [10_000, 5000]],
])('the choice %s', (choice, expectedAmounts) => {
  it('applies to two gifts on one date', () => {
    const [emma] = combineVersions(
      { plans: [buildOneOffPlan()] },
      { plans: [buildOneOffPlan({ amountCents: 5000 })] },
      () => choice,
    );

    expect(emma.plans.map(({ amountCents }) => amountCents)).toEqual(expectedAmounts);
  });

  it('applies to two withdrawals on one date', () => {
    const [emma] = combineVersions(
      { transactions: [buildWithdrawal()] },
      { transactions: [buildWithdrawal({ amountCents: 5000 })] },
      () => choice,
    );

    expect(emma.transactions.map(({ amountCents }) => amountCents)).toEqual(expectedAmounts);
  });
});

it('takes the incoming name and currency when they are chosen', () => {
  const fields = { name: 'Oma', currency: 'CHF' };

  expect(buildCombinedPortfolio({}, fields, () => 'incoming')).toMatchObject(fields);
});

it('keeps twins that look like a rename', () => {
  const grandchildren = combineVersions(
    {},
    { grandchildren: [buildGrandchild('Mia', [buildPlan({ amountCents: 5000 })])] },
    () => 'both',
  );

  expect(grandchildren).toMatchObject([
    { name: 'Emma', plans: [{ amountCents: 10_000 }] },
    { name: 'Mia', plans: [{ amountCents: 5000 }] },
  ]);
});

it('replaces a pause by the incoming one that overlaps it', () => {
  const pauses = [{ firstMonth: '2026-07', lastMonth: '2026-10' }];

  const [emma] = combineVersions(
    { plans: [buildPlan({ pauses: [PAUSE] })] },
    { plans: [buildPlan({ pauses })] },
    () => 'incoming',
  );

  expect(emma.plans).toEqual([buildPlan({ pauses })]);
});

it('replaces every pause that the chosen incoming one overlaps', () => {
  const pauses = [
    { firstMonth: '2026-08', lastMonth: '2026-08' },
    { firstMonth: '2026-11', lastMonth: '2026-12' },
  ];
  const combination = prepareVersions(
    { plans: [buildPlan({ pauses })] },
    { plans: [buildPlan({ pauses: [PAUSE] })] },
  );
  const choices = new Map(
    combination.items.map((item) => [item, getDefaultChoice(item) ?? 'incoming']),
  );

  const [emma] = combinePortfolios(combination, choices).grandchildren;

  expect(emma.plans[0].pauses).toEqual([PAUSE]);
});

it('equals the incoming version when every choice is incoming', () =>
  assertProperty(fc.tuple(portfolioArbitrary, portfolioArbitrary), ([stored, other]) => {
    const grandchildren = other.grandchildren
      .slice(0, stored.grandchildren.length)
      .map((grandchild, index) => ({ ...grandchild, name: stored.grandchildren[index].name }));
    const incoming = { ...stored, grandchildren };
    // A change without a term has no effect, and Combine drops it.
    fc.pre(!/\{"effectiveMonth":"[\d-]+"\}/.test(JSON.stringify([stored, incoming])));

    const combined = {
      ...stored,
      grandchildren: combineVersions(stored, incoming, () => 'incoming'),
    };

    expect(listDifferences(combined, incoming)).toEqual([]);
  }));

it.each([
  [
    'one fund switch on two dates',
    { transactions: [buildFundSwitch()] },
    { transactions: [buildFundSwitch({ date: '2026-05-18', amountCents: 43_000 })] },
  ],
  [
    'a plan with a corrected amount and start date',
    {},
    { plans: [buildPlan({ amountCents: 6000, startDate: '2026-04-01' })] },
  ],
  [
    'one raise in two months',
    { plans: [buildPlan({ changes: [RAISE] })] },
    { plans: [buildPlan({ changes: [{ ...RAISE, effectiveMonth: '2026-06' }] })] },
  ],
  [
    'a plan with a corrected security and start date',
    {},
    { plans: [buildPlan({ symbol: 'SPY', startDate: '2026-04-01' })] },
  ],
  ['an end that one version lacks', {}, { plans: [buildPlan({ endDate: '2026-05-31' })] }],
  [
    'a pause that overlaps two others',
    { plans: [buildPlan({ pauses: [PAUSE] })] },
    {
      plans: [
        buildPlan({
          pauses: ['2026-09', '2026-12'].map((month) => ({ firstMonth: month, lastMonth: month })),
        }),
      ],
    },
  ],
])('asks one question about %s', (_name, storedFields, incomingFields) => {
  expect(prepareVersions(storedFields, incomingFields).items.map(getDefaultChoice)).toEqual([
    undefined,
  ]);
});

it('keeps a raise and a fund change of the same month', () => {
  const securityChange = { effectiveMonth: '2026-05', symbol: 'SPY', isin: null };

  const [emma] = combineVersions(
    { plans: [buildPlan({ changes: [RAISE] })] },
    { plans: [buildPlan({ changes: [securityChange] })] },
  );

  expect(emma.plans[0].changes).toEqual([{ ...RAISE, ...securityChange }]);
});

it('asks nothing more about two plans that are both kept', () => {
  const { items } = prepareVersions(
    {},
    { plans: [buildPlan({ symbol: 'SPY', endDate: '2026-05-31' })] },
  );

  expect(listRelevantItems(items, new Map([[items[0], 'both']]))).toEqual([items[0]]);
});
