import { listDifferences } from '@/domain/portfolio/differences';
import { buildImportedPortfolio, previewImport } from '@/domain/portfolio/import-rules';

import { buildGrandchild, buildPlan, buildPortfolio } from '../../support/builders';

const own = buildPortfolio({ revision: 5 });
const received = { ...own, origin: 'imported' };
const changed = { ...received, name: 'Oma' };

it.each([
  ['an unknown shareId', changed, [], 'import'],
  ['the same content at another revision', { ...received, revision: 2 }, [own], 'up_to_date'],
  ['other content for an own portfolio', { ...changed, revision: 9 }, [own], 'replace_own'],
  ['an equal revision', changed, [received], 'update'],
  ['a higher revision', { ...changed, revision: 6 }, [received], 'update'],
  ['a lower revision', { ...changed, revision: 4 }, [received], 'replace_newer'],
  ['the own backup of a received copy', own, [received], 'update'],
])('offers the right action for %s', (_name, incoming, storedPortfolios, expectedAction) => {
  expect(previewImport(incoming, storedPortfolios).action).toBe(expectedAction);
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

  it('takes a higher revision of the same content', () => {
    expect(importInto({ ...received, revision: 9 }, [received]).revision).toBe(9);
  });

  it('stays an own portfolio, with a revision above every earlier share', () => {
    expect(importInto({ ...changed, revision: 2 }, [own])).toMatchObject({
      origin: 'own',
      revision: 6,
    });
  });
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
      'another grandchild name',
      { grandchildren: [buildGrandchild('Emmy', [buildPlan()])] },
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
