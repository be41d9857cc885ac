import { findExceededLimit, portfolioSchema } from '@/domain/portfolio/portfolio';
import { createRevision, removePlan, upsertPlan } from '@/domain/portfolio/portfolio-edits';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildWithdrawal,
} from '../../support/builders';

const NOW = '2026-06-10T12:00:00.000Z';

function buildList(length, buildItem) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

describe('the schema', () => {
  it('accepts a plan that started more than ten years ago', () => {
    expect(
      portfolioSchema.safeParse(buildPortfolio({ plans: [buildPlan({ startDate: '1990-01-01' })] }))
        .success,
    ).toBe(true);
  });

  it.each([
    ['an amount below 1', { plans: [buildPlan({ amountCents: 99 })] }],
    ['day 29', { plans: [buildPlan({ dayOfMonth: 29 })] }],
    ['an impossible date', { plans: [buildPlan({ startDate: '2026-02-30' })] }],
    ['a date before 1990', { plans: [buildPlan({ startDate: '1989-12-31' })] }],
    ['an end before the start', { plans: [buildPlan({ endDate: '2026-03-09' })] }],
    ['an interval of zero', { plans: [buildPlan({ intervalMonths: 0 })] }],
    [
      'a fee as large as the amount',
      { plans: [buildOneOffPlan({ fee: { kind: 'flat', amountCents: 10_000 } })] },
    ],
    [
      'an amount that is lowered to the fee of an earlier change',
      {
        plans: [
          buildPlan({
            changes: [
              { effectiveMonth: '2026-04', fee: { kind: 'flat', amountCents: 500 } },
              { effectiveMonth: '2026-05', amountCents: 500 },
            ],
          }),
        ],
      },
    ],
    [
      'overlapping pauses',
      {
        plans: [
          buildPlan({
            pauses: [
              { firstMonth: '2026-04', lastMonth: '2026-05' },
              { firstMonth: '2026-05', lastMonth: null },
            ],
          }),
        ],
      },
    ],
    ['a symbol that is a path', { plans: [buildPlan({ symbol: '../A' })] }],
    [
      'two changes in one month',
      {
        plans: [
          buildPlan({
            changes: [
              { effectiveMonth: '2026-05', dayOfMonth: 1 },
              { effectiveMonth: '2026-05', dayOfMonth: 2 },
            ],
          }),
        ],
      },
    ],
    ['a blank name', { name: ' \n' }],
    [
      'two grandchildren with one name',
      { grandchildren: [buildGrandchild('Emma'), buildGrandchild('EMMA')] },
    ],
    ['a security without a name', { securityNames: {} }],
    ['the demo', { origin: 'demo' }],
  ])('rejects %s', (_name, fields) => {
    expect(portfolioSchema.safeParse(buildPortfolio(fields)).success).toBe(false);
  });
});

it.each([
  ['grandchild_limit', { grandchildren: buildList(21, (index) => buildGrandchild(`${index}`)) }],
  ['plan_limit', { plans: buildList(301, () => buildPlan()) }],
  ['security_limit', { plans: buildList(31, (index) => buildPlan({ symbol: `S${index}` })) }],
  ['plan_change_limit', { plans: [buildPlan({ changes: buildList(1001, () => ({})) })] }],
  ['pause_limit', { plans: [buildPlan({ pauses: buildList(1001, () => ({})) })] }],
  ['transaction_limit', { transactions: buildList(1001, () => buildWithdrawal()) }],
  [null, { plans: buildList(300, (index) => buildPlan({ symbol: `S${index % 30}` })) }],
])('finds the exceeded limit %s', (expectedLimit, fields) => {
  expect(findExceededLimit(buildPortfolio(fields).grandchildren)).toBe(expectedLimit);
});

describe('an edit', () => {
  const portfolio = buildPortfolio({
    grandchildren: [buildGrandchild('Emma', [buildPlan()]), buildGrandchild('Noah')],
  });

  const createUuid = () => '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802';

  it('draws an editor id when it is the first one on this device', () => {
    expect(createRevision(portfolio, NOW, createUuid)).toMatchObject({
      versionVector: { v1: 1, '0b9d3c': 1 },
      editorId: '0b9d3c',
    });
  });

  it('counts under the existing editor id', () => {
    const edited = { ...portfolio, versionVector: { aaaaaa: 4 }, editorId: 'aaaaaa' };

    expect(createRevision(edited, NOW, createUuid).versionVector).toEqual({ aaaaaa: 5 });
  });

  it('stays valid when the version vector is full', () => {
    const versionVector = Object.fromEntries(
      buildList(100, (index) => [`a${10_000 + index}`, 1_000_000]),
    );

    expect(
      portfolioSchema.safeParse(createRevision({ ...portfolio, versionVector }, NOW, createUuid))
        .success,
    ).toBe(true);
  });

  it('drops the name of a security that is no longer used', () => {
    expect(createRevision(removePlan(portfolio, 'plan'), NOW, createUuid).securityNames).toEqual(
      {},
    );
  });

  it('moves a plan to another grandchild', () => {
    expect(upsertPlan(portfolio, 'noah', buildPlan()).grandchildren).toMatchObject([
      { plans: [] },
      { plans: [{ id: 'plan' }] },
    ]);
  });
});
