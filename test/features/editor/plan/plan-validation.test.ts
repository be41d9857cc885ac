import { createDraftFromPlan, createEmptyDraft } from '@/features/editor/plan/plan-draft';
import { validatePlanDraft } from '@/features/editor/plan/plan-validation';

import {
  buildGrandchild,
  buildMarketData,
  buildPlan,
  buildPortfolio,
  buildStatement,
} from '../../../support/builders';
import { planTextContext } from '../../../support/text';

function validateFields(
  fields,
  { firstCloseDate = '2006-01-02', birthDate = null, transactions = [], storedPlan } = {},
) {
  const draft = {
    ...createEmptyDraft(buildGrandchild('Emma'), {
      ...planTextContext,
      portfolio: buildPortfolio(),
    }),
    security: { symbol: 'VWCE.DE', isin: null, name: 'World ETF' },
    amountText: '100',
    ...fields,
  };
  const grandchild = { ...buildGrandchild('Emma'), birthDate, transactions };
  const marketData = buildMarketData({ closes: { [firstCloseDate]: 50 } });
  return validatePlanDraft(
    draft,
    { planId: 'plan', grandchild, storedPlan },
    { ...planTextContext, portfolio: buildPortfolio(), marketData },
  );
}

it.each([
  ['ten years ago', '2016-06-10', {}],
  ['on an earlier birth date', '2013-02-02', { birthDate: '2013-02-02' }],
  ['ten days before the first close', '2019-07-15', { firstCloseDate: '2019-07-25' }],
  [
    'that is stored and older than ten years',
    '2010-01-01',
    { storedPlan: buildPlan({ startDate: '2010-01-01' }) },
  ],
])('accepts a start %s', (_name, startDate, options) => {
  expect(validateFields({ startDate }, options).plan).toMatchObject({ startDate });
});

it.each([
  ['more than ten years ago', '2016-06-09', {}, 'birth_date'],
  [
    'eleven days before the first close',
    '2019-07-14',
    { firstCloseDate: '2019-07-25' },
    'opening_balance',
  ],
])('offers a remedy for a start %s', (_name, startDate, options, remedy) => {
  expect(validateFields({ startDate }, options).errors.startDate).toMatchObject({ remedy });
});

it('rejects a start before an earlier birth date', () => {
  const { errors } = validateFields({ startDate: '2013-02-01' }, { birthDate: '2013-02-02' });

  expect(errors.startDate.message).toMatch(/earliest possible start is 2\sFebruary 2013/);
});

it('rejects a new start that is not before the first change', () => {
  const storedPlan = buildPlan({ changes: [{ effectiveMonth: '2026-05', amountCents: 500 }] });

  expect(
    validateFields({ startDate: '2026-05-01' }, { storedPlan }).errors.startDate.message,
  ).toMatch(/change from May 2026/);
});

it('rejects an end before the start', () => {
  expect(validateFields({ endDate: '2026-06-09' }).errors).toEqual({
    endDate: 'The end cannot be before the start.',
  });
});

it('ignores the hidden end date of a one-off purchase', () => {
  expect(validateFields({ kind: 'oneoff', endDate: '2026-06-09' }).plan).toMatchObject({
    kind: 'oneoff',
  });
});

it('rejects a note of 41 characters', () => {
  expect(validateFields({ noteText: 'x'.repeat(41) }).errors).toEqual({
    note: 'Use at most 40 characters.',
  });
});

it.each([
  [
    { kind: 'flat', text: '1,50 €' },
    { kind: 'flat', amountCents: 150 },
  ],
  [
    { kind: 'percentage', text: '1.5 %' },
    { kind: 'percentage', basisPoints: 150 },
  ],
  [{ kind: 'flat', text: '0' }, null],
])('reads the fee %j', (fee, expectedFee) => {
  expect(validateFields({ fee }).plan.fee).toEqual(expectedFee);
});

it('rejects a fee that is not less than the amount after a later change', () => {
  const storedPlan = buildPlan({ changes: [{ effectiveMonth: '2027-01', amountCents: 500 }] });

  expect(validateFields({ fee: { kind: 'flat', text: '5' } }, { storedPlan }).errors.fee).toMatch(
    /less than the amount/,
  );
});

describe('a date after the 28th', () => {
  it('stays for a one-off', () => {
    expect(validateFields({ kind: 'oneoff', startDate: '2026-01-31' }).plan.startDate).toBe(
      '2026-01-31',
    );
  });

  it('stays when a move to the 28th would reach an opening balance', () => {
    const transactions = [buildStatement({ date: '2026-01-30', additionalPaidInCents: 100_000 })];

    const { plan } = validateFields({ startDate: '2026-01-31' }, { transactions });

    expect(plan.startDate).toBe('2026-01-31');
  });

  it('stays when it is the birth date at which a shared plan starts', () => {
    const fields = { grandchildIds: ['emma', 'noah'], startDate: '2024-01-28' };

    expect(validateFields(fields, { birthDate: '2025-07-30' }).plan.startDate).toBe('2025-07-30');
  });
});

it('presets no reinvestment choice for a plan whose security does not distribute', () => {
  const context = {
    ...planTextContext,
    portfolio: buildPortfolio(),
    marketData: buildMarketData(),
  };

  expect(createDraftFromPlan(buildPlan(), 'emma', context).reinvestsDistributions).toBeNull();
});
