import { parseSharePayload } from '@/domain/formats/share-payload';

import {
  buildFundSwitch,
  buildOneOffPlan,
  buildPlan,
  buildStatement,
  buildWithdrawal,
} from '../../support/builders';

// The payloads are literal, because a round trip passes when a key or a default changes on both sides.
const PLAN = { s: 'VWCE.DE', a: 10_000, o: '2026-03-10' };
const TRANSACTION = { s: 'VWCE.DE', da: '2026-05-15' };

function parseGrandchild(packedFields) {
  return parseSharePayload({
    v: 2,
    i: '7f3c9a52-1b6e-4d08-9c41-e5a2b87d603f',
    r: { '3fa9c1': 7 },
    at: '2026-06-10',
    n: 'Grandma & Grandpa',
    c: 'EUR',
    f: { 'VWCE.DE': 'World ETF', 'IQQH.DE': 'Clean Energy ETF' },
    g: [{ n: 'Emma', ...packedFields }],
  }).value.grandchildren[0];
}

it('reads a birth date of version 2', () => {
  expect(parseGrandchild({ b: '2020-03-01' }).birthDate).toBe('2020-03-01');
});

it.each([
  ['a plan with the defaults', { d: 15 }, buildPlan()],
  [
    'a gift',
    { k: 'oneoff', is: 'IE00BK5BQT80', no: 'School', rd: true, fee: { k: 'percentage', bp: 150 } },
    buildOneOffPlan({
      isin: 'IE00BK5BQT80',
      note: 'School',
      reinvestsDistributions: true,
      fee: { kind: 'percentage', basisPoints: 150 },
    }),
  ],
  [
    'a plan with a history',
    {
      d: 15,
      e: '2027-03-31',
      ch: [{ m: '2026-05', iv: 3 }],
      pa: [{ fm: '2026-08', lm: '2026-09' }],
    },
    buildPlan({
      endDate: '2027-03-31',
      changes: [{ effectiveMonth: '2026-05', intervalMonths: 3 }],
      pauses: [{ firstMonth: '2026-08', lastMonth: '2026-09' }],
    }),
  ],
])('reads %s of version 2', (_name, packedFields, expectedPlan) => {
  const { plans } = parseGrandchild({ p: [{ ...PLAN, ...packedFields }] });

  expect(plans).toEqual([{ ...expectedPlan, id: expect.any(String) }]);
});

it.each([
  ['a statement', { u: 4, cl: 100 }, buildStatement()],
  [
    'an opening balance',
    { u: 4, cl: 100, ap: 500 },
    buildStatement({ additionalPaidInCents: 500 }),
  ],
  ['a partial withdrawal', { k: 'withdrawal', a: 10_000 }, buildWithdrawal()],
  [
    'a closing withdrawal',
    { k: 'withdrawal', a: 10_000, cp: true },
    buildWithdrawal({ closesPosition: true }),
  ],
  ['a switch', { k: 'fund_switch', a: 42_500, ts: 'IQQH.DE' }, buildFundSwitch()],
])('reads %s of version 2', (_name, packedFields, expectedTransaction) => {
  const { transactions } = parseGrandchild({ t: [{ ...TRANSACTION, ...packedFields }] });

  expect(transactions).toEqual([{ ...expectedTransaction, id: expect.any(String) }]);
});
