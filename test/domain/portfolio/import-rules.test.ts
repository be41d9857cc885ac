import { isRemoval, listDifferences } from '@/domain/portfolio/differences';
import {
  buildImportedPortfolio,
  isPinProtected,
  previewImport,
} from '@/domain/portfolio/import-rules';
import { pairGrandchildren } from '@/domain/portfolio/matching';

import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
} from '../../support/builders';

const own = buildPortfolio({ revision: 5 });
const received = { ...own, origin: 'imported' };
const changed = { ...received, name: 'Oma' };

const withVector = (portfolio, versionVector) => ({ ...portfolio, versionVector });

it.each([
  ['an unknown shareId', changed, [], 'unknown'],
  ['the same content at another version', withVector(received, { bbbbbb: 2 }), [own], 'same'],
  ['more edits of the same editor', withVector(changed, { v1: 6 }), [received], 'newer'],
  [
    'more version 1 edits that overwrite an own portfolio',
    withVector(changed, { v1: 6 }),
    [own],
    'conflict',
  ],
  ['the edits of one more editor', withVector(changed, { v1: 5, bbbbbb: 1 }), [received], 'newer'],
  ['fewer edits', withVector(changed, { v1: 4 }), [received], 'older'],
  ['an equal vector with other content', changed, [received], 'conflict'],
  ['a higher sum that lacks an edit', withVector(changed, { v1: 4, bbbbbb: 9 }), [own], 'conflict'],
])('classifies %s', (_name, incoming, storedPortfolios, expectedRelation) => {
  expect(previewImport(incoming, storedPortfolios).relation).toBe(expectedRelation);
});

it('classifies the same entries in another order as the same', () => {
  const stored = buildPortfolio({ plans: [buildPlan(), buildOneOffPlan()] });
  const incoming = buildPortfolio({ plans: [buildOneOffPlan(), buildPlan()] });

  expect(previewImport(incoming, [stored]).relation).toBe('same');
});

it.each([
  ['a first import', changed, [], false],
  ['an update of a received copy', withVector(changed, { v1: 6 }), [received], false],
  ['an update of an own portfolio', withVector(changed, { v1: 5, bbbbbb: 1 }), [own], true],
  ['an older version', withVector(changed, { v1: 4 }), [received], true],
  ['a conflict', changed, [received], true],
])('decides whether %s needs the PIN', (_name, incoming, storedPortfolios, expected) => {
  expect(isPinProtected(previewImport(incoming, storedPortfolios))).toBe(expected);
});

describe('the stored result', () => {
  const importInto = (incoming, storedPortfolios) =>
    buildImportedPortfolio(previewImport(incoming, storedPortfolios), () => 'new-id');

  it('never takes the incoming id', () => {
    expect(importInto(received, []).id).toBe('new-id');
  });

  it('keeps the id of the portfolio that it updates', () => {
    expect(importInto({ ...changed, id: 'other' }, [received]).id).toBe('family');
  });

  it('keeps the id of a grandchild that it updates', () => {
    const grandchildren = [buildGrandchild('Emma', [], { id: 'other' })];

    expect(importInto({ ...received, grandchildren }, [received]).grandchildren[0].id).toBe('emma');
  });

  it('does not mark unshared edits as shared when their backup is restored', () => {
    const stored = { ...own, lastShare: { date: '2026-01-09', revision: 3 } };

    expect(importInto(stored, [stored]).lastShare).toEqual({ date: '2026-01-09', revision: 3 });
  });

  it('merges the vectors of the same content', () => {
    expect(
      importInto(withVector(received, { v1: 2, bbbbbb: 3 }), [received]).versionVector,
    ).toEqual({ v1: 5, bbbbbb: 3 });
  });

  it('stays an own portfolio', () => {
    expect(importInto(changed, [own]).origin).toBe('own');
  });

  it('never takes the editor id of a backup', () => {
    expect(importInto({ ...own, editorId: 'aaaaaa' }, []).editorId).toBeNull();
  });

  it.each([
    ['keeps', 3, 'aaaaaa'],
    ['retires', 2, null],
    ['retires', 1_000_000, null],
  ])(
    '%s an editor id with three edits when the import has %d of them',
    (_verb, editCount, expectedId) => {
      const stored = { ...withVector(own, { aaaaaa: 3 }), editorId: 'aaaaaa' };

      expect(
        importInto(withVector(changed, { aaaaaa: editCount, bbbbbb: 1 }), [stored]).editorId,
      ).toBe(expectedId);
    },
  );
});

describe('the list of changes', () => {
  it.each([
    ['a new amount', { plans: [buildPlan({ amountCents: 5000 })] }, ['plan_changed']],
    ['a new start date', { plans: [buildPlan({ startDate: '2026-03-11' })] }, ['plan_changed']],
    [
      'a second plan with the same symbol, kind and start',
      { plans: [buildPlan({ amountCents: 5000 }), buildPlan()] },
      ['plan_added'],
    ],
    [
      'another name with the same plans',
      { grandchildren: [buildGrandchild('Emmy', [buildPlan()])] },
      ['grandchild_changed'],
    ],
    [
      'another name with other plans',
      { grandchildren: [buildGrandchild('Noah', [buildPlan({ symbol: 'SPY' })])] },
      ['grandchild_added', 'plan_added', 'grandchild_removed'],
    ],
    [
      'a new name and currency',
      { name: 'Oma', currency: 'CHF' },
      ['name_changed', 'currency_changed'],
    ],
    ['other ids only', { id: 'other', plans: [buildPlan({ id: 'other' })] }, []],
  ])('describes %s', (_name, fields, expectedTypes) => {
    expect(
      listDifferences(own, buildPortfolio(fields)).map(
        ({ subject, previous, next }) =>
          `${subject}_${previous ? (next ? 'changed' : 'removed') : 'added'}`,
      ),
    ).toEqual(expectedTypes);
  });
});

it.each([
  ['the same birth date and other plans', '2020-03-01', [], 1],
  ['another birth date and the same plans', '2022-08-09', [buildPlan()], 2],
])(
  'counts the grandchildren behind another name with %s',
  (_name, birthDate, plans, expectedCount) => {
    const emma = buildGrandchild('Emma', [buildPlan()], { birthDate: '2020-03-01' });

    expect(pairGrandchildren([emma], [buildGrandchild('Emmy', plans, { birthDate })])).toHaveLength(
      expectedCount,
    );
  },
);

it.each([
  ['14 days later as a correction', '2026-03-24', 1],
  ['15 days later as another gift', '2026-03-25', 2],
])('counts an equal gift %s', (_name, startDate, expectedDifferenceCount) => {
  const stored = buildPortfolio({ plans: [buildOneOffPlan({ startDate: '2026-03-10' })] });
  const incoming = buildPortfolio({ plans: [buildOneOffPlan({ startDate })] });

  expect(listDifferences(stored, incoming)).toHaveLength(expectedDifferenceCount);
});

it('counts a plan that loses a pause and gains an end date as a removal', () => {
  const pauses = [{ firstMonth: '2026-04', lastMonth: '2026-04' }];
  const stored = buildPortfolio({ plans: [buildPlan({ pauses })] });
  const incoming = buildPortfolio({ plans: [buildPlan({ endDate: '2026-12-31' })] });

  expect(listDifferences(stored, incoming).map(isRemoval)).toEqual([true]);
});
