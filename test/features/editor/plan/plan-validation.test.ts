import { createEmptyDraft } from '@/features/editor/plan/plan-draft';
import { validatePlanDraft } from '@/features/editor/plan/plan-validation';

import { buildPlan } from '../../../support/builders';

const today = '2026-06-10';

function validateFields(fields, context) {
  const draft = {
    ...createEmptyDraft('emma', today),
    fund: { symbol: 'VWCE.DE', isin: null, name: 'World ETF' },
    amountText: '100',
    dayOfMonth: 15,
    ...fields,
  };
  return validatePlanDraft(draft, {
    planId: 'plan',
    today,
    currency: 'EUR',
    decimalSeparator: '.',
    firstCloseDate: '2008-01-02',
    ...context,
  });
}

it.each([
  ['2016-06-10', undefined],
  ['2016-06-09', 'start_too_old'],
])('gives a start on %s the error %s', (startDate, expectedError) => {
  expect(validateFields({ startDate }).error?.startDate).toBe(expectedError);
});

it.each([
  ['2019-07-15', undefined],
  ['2019-07-14', 'start_before_first_close'],
])(
  'with a first close on 2019-07-25, gives a start on %s the error %s',
  (startDate, expectedError) => {
    expect(validateFields({ startDate }, { firstCloseDate: '2019-07-25' }).error?.startDate).toBe(
      expectedError,
    );
  },
);

it('keeps a stored plan editable after more than ten years', () => {
  const storedPlan = buildPlan({ startDate: '2010-01-01' });

  expect(validateFields({ startDate: '2010-01-01' }, { storedPlan }).ok).toBe(true);
});

it('rejects an end before the start', () => {
  expect(validateFields({ endDate: '2026-06-09' }).error).toEqual({ endDate: 'end_before_start' });
});

it('ignores the hidden end date of a one-off purchase', () => {
  expect(validateFields({ kind: 'oneoff', endDate: '2026-06-09' }).value.plan.endDate).toBeNull();
});

it('rejects a note of 41 characters', () => {
  expect(validateFields({ noteText: 'x'.repeat(41) }).error).toEqual({ note: 'note_too_long' });
});

it('needs no effective date for a plan without past purchases', () => {
  const { value } = validateFields(
    { amountText: '50' },
    { storedPlan: buildPlan({ startDate: today }) },
  );

  expect(value).toMatchObject({ plan: { amountCents: 5000 }, undatedEdit: null });
});
