import { getDefaultChoice } from '@/domain/portfolio/combination';

import { buildGrandchild, buildPlan, buildStatement } from '../../support/builders';
import { combineVersions, prepareVersions } from '../../support/combined-versions';

const OTHER_PLAN = buildPlan({
  id: 'other',
  symbol: 'SPY',
  amountCents: 2500,
  startDate: '2024-01-01',
});
const EMMA = buildGrandchild('Emma', [OTHER_PLAN]);
const EMMA_WITH_PLAN = buildGrandchild('Emma', [OTHER_PLAN, buildPlan()]);
const NOAH = buildGrandchild('Noah');
const NOAH_WITH_PLAN = buildGrandchild('Noah', [buildPlan()]);

/** Answers each question with `choice`, and lists the owner of each entry in VWCE.DE. */
function listOwners(storedGrandchildren, incomingGrandchildren, choice) {
  return combineVersions(
    { grandchildren: storedGrandchildren },
    { grandchildren: incomingGrandchildren },
    (item) => getDefaultChoice(item) ?? choice,
  ).flatMap(({ name, plans, transactions }) =>
    [...plans, ...transactions].filter(({ symbol }) => symbol === 'VWCE.DE').map(() => name),
  );
}

const OPENING_BALANCE = { transactions: [buildStatement({ additionalPaidInCents: 40_000 })] };

describe.each([
  ['a plan moved to a sibling', [EMMA_WITH_PLAN, NOAH], [EMMA, NOAH_WITH_PLAN], 'Emma', 'Noah'],
  [
    'a plan moved to a grandchild who is new in the incoming version',
    [EMMA_WITH_PLAN],
    [EMMA, NOAH_WITH_PLAN],
    'Emma',
    'Noah',
  ],
  [
    'a plan moved to a grandchild who is new in the stored version',
    [EMMA, NOAH_WITH_PLAN],
    [EMMA_WITH_PLAN],
    'Noah',
    'Emma',
  ],
  [
    'an opening balance entered again for a sibling',
    [{ ...EMMA, ...OPENING_BALANCE }, NOAH],
    [EMMA, { ...NOAH, ...OPENING_BALANCE }],
    'Emma',
    'Noah',
  ],
])('%s', (_name, stored, incoming, storedOwner, incomingOwner) => {
  it('is one question', () => {
    const { items } = prepareVersions({ grandchildren: stored }, { grandchildren: incoming });

    expect(items.filter((item) => !getDefaultChoice(item))).toHaveLength(1);
  });

  it('stays with the stored owner when that is chosen', () => {
    expect(listOwners(stored, incoming, 'stored')).toEqual([storedOwner]);
  });

  it('goes to the incoming owner when that is chosen', () => {
    expect(listOwners(stored, incoming, 'incoming')).toEqual([incomingOwner]);
  });

  it('counts twice only when both are kept', () => {
    expect(listOwners(stored, incoming, 'both')).toEqual(['Emma', 'Noah']);
  });
});

it('asks about a moved plan whose amount was corrected too', () => {
  const noah = buildGrandchild('Noah', [buildPlan({ amountCents: 5000 })]);

  expect(listOwners([EMMA_WITH_PLAN, NOAH], [EMMA, noah], 'incoming')).toEqual(['Noah']);
});

it('keeps unrelated plans of two siblings without a question', () => {
  const { items } = prepareVersions(
    { grandchildren: [buildGrandchild('Emma', [OTHER_PLAN]), NOAH] },
    { grandchildren: [buildGrandchild('Emma'), NOAH_WITH_PLAN] },
  );

  expect(items.map(getDefaultChoice)).toEqual(['stored', 'incoming']);
});

describe('a plan that one parent raised and the other moved', () => {
  const changes = [{ effectiveMonth: '2026-05', amountCents: 15_000 }];
  const stored = { grandchildren: [buildGrandchild('Emma', [buildPlan({ changes })]), NOAH] };
  const incoming = { grandchildren: [buildGrandchild('Emma'), NOAH_WITH_PLAN] };

  it('moves with its raise', () => {
    expect(
      combineVersions(stored, incoming, (item) => getDefaultChoice(item) ?? 'incoming'),
    ).toMatchObject([{ plans: [] }, { plans: [{ changes }] }]);
  });

  it('has the raise in one plan only when both are kept', () => {
    expect(
      combineVersions(incoming, stored, (item) => getDefaultChoice(item) ?? 'both'),
    ).toMatchObject([{ plans: [{ changes }] }, { plans: [{ changes: [] }] }]);
  });
});

it('asks about an opening balance that was entered again on another date', () => {
  const transactions = [{ ...OPENING_BALANCE.transactions[0], date: '2026-05-18', close: 101 }];

  expect(
    listOwners(
      [{ ...EMMA, ...OPENING_BALANCE }, NOAH],
      [EMMA, { ...NOAH, transactions }],
      'incoming',
    ),
  ).toEqual(['Noah']);
});
