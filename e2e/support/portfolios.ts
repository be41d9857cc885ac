import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildStatement,
  buildWithdrawal,
} from '../../test/support/builders';

const securityNames = {
  'VWCE.DE': 'Vanguard FTSE All-World UCITS ETF USD Accumulation',
  SPY: 'SPDR S&P 500 ETF Trust',
  'IQQH.DE': 'iShares Global Clean Energy Transition UCITS ETF',
};

const emma = buildGrandchild(
  'Emma',
  [
    buildPlan({
      amountCents: 5000,
      dayOfMonth: 1,
      startDate: '2021-03-01',
      changes: [{ effectiveMonth: '2025-03', amountCents: 7500 }],
      pauses: [{ firstMonth: '2023-06', lastMonth: '2023-08' }],
    }),
    buildOneOffPlan({ amountCents: 67_500, startDate: '2024-09-09', note: 'First day of school' }),
  ],
  { birthDate: '2013-02-02' },
);
const noah = buildGrandchild(
  'Noah',
  [buildPlan({ id: 'noah-plan', symbol: 'SPY', amountCents: 5000, startDate: '2022-01-01' })],
  { birthDate: '2017-10-20' },
);
const lina = buildGrandchild(
  'Lina',
  [buildPlan({ id: 'lina-plan', symbol: 'IQQH.DE', amountCents: 5000, startDate: '2026-01-01' })],
  { birthDate: '2024-05-11' },
);

export const family = buildPortfolio({
  revision: 7,
  lastShare: { date: '2027-01-02', revision: 7 },
  securityNames,
  grandchildren: [emma, noah, lina],
});

export const receivedFamily = { ...family, origin: 'imported' };

export const updatedFamily = {
  ...family,
  versionVector: { v1: 9 },
  grandchildren: [
    { ...emma, plans: [emma.plans[0]] },
    {
      ...noah,
      plans: [
        {
          ...noah.plans[0],
          changes: [{ effectiveMonth: '2027-01', amountCents: 6000 }],
          pauses: [{ firstMonth: '2027-06', lastMonth: '2027-08' }],
        },
      ],
    },
    {
      ...lina,
      plans: [...lina.plans, buildOneOffPlan({ startDate: '2026-12-24', note: 'Christmas' })],
    },
  ],
};

export const nanaRose = buildPortfolio({
  id: 'nana',
  shareId: '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802',
  name: 'Nana Rose',
  currency: 'GBP',
  origin: 'imported',
  lastShare: { date: '2026-12-01', revision: 1 },
  securityNames,
  grandchildren: [lina, buildGrandchild('Oscar')],
});

export const longNamesAndLargeAmounts = buildPortfolio({
  name: 'Urgroßeltern Müller-Lüdenscheidt & Söhne',
  currency: 'CHF',
  securityNames,
  grandchildren: [
    {
      ...emma,
      name: 'Maximiliane-Friederike Theresa',
      plans: [
        buildPlan({
          symbol: 'SPY',
          amountCents: 612_345,
          startDate: '2009-01-01',
          note: 'Zur bestandenen Schwimmprüfung in Husum!',
        }),
      ],
    },
    lina,
  ],
});

/** Emma has each kind of transaction, Noah is paid out, and Lina holds a merged fund. */
export const longHistory = {
  ...family,
  securityNames: { ...securityNames, 'LCUW.DE': 'Amundi MSCI World V UCITS ETF Acc' },
  grandchildren: [
    {
      ...emma,
      transactions: [
        buildWithdrawal({ date: '2026-05-12', amountCents: 45_000, note: 'Bicycle' }),
        buildStatement({ date: '2026-12-30', units: 35.5521, close: 166 }),
      ],
    },
    {
      ...noah,
      birthDate: '2008-11-03',
      plans: [{ ...noah.plans[0], endDate: '2026-11-03' }],
      transactions: [
        buildWithdrawal({
          symbol: 'SPY',
          date: '2026-11-03',
          amountCents: 380_000,
          closesPosition: true,
          note: '18th birthday',
        }),
      ],
    },
    { ...lina, plans: [{ ...lina.plans[0], symbol: 'LCUW.DE', startDate: '2024-06-01' }] },
  ],
};

export const twentyGrandchildren = {
  ...receivedFamily,
  grandchildren:
    'Emma Noah Lina Oscar Mia Finn Ida Paul Lea Ben Nele Tom Ava Jan Zoe Max Pia Leo Ella Kai'
      .split(' ')
      .map((name, index) =>
        buildGrandchild(name, [buildPlan({ id: name })], {
          birthDate: `${2007 + index}-0${1 + (index % 9)}-09`,
        }),
      ),
};
