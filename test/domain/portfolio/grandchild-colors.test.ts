import { listDifferences } from '@/domain/portfolio/differences';
import { getColorIndex } from '@/domain/portfolio/grandchild-colors';
import { removeGrandchild, upsertGrandchild } from '@/domain/portfolio/portfolio-edits';

import { buildGrandchild, buildPortfolio } from '../../support/builders';

const family = buildPortfolio({
  grandchildren: ['Emma', 'Noah', 'Lina'].map((name) => buildGrandchild(name)),
});
const withoutEmma = removeGrandchild(family, 'emma');

function listColorIndexes({ grandchildren }) {
  return grandchildren.map((grandchild) => getColorIndex(grandchildren, grandchild));
}

it('keeps the colours when a sibling is removed', () => {
  expect(listColorIndexes(withoutEmma)).toEqual([1, 2]);
});

it('lists no difference for a kept colour', () => {
  expect(listDifferences(family, withoutEmma)).toMatchObject([{ previous: { name: 'Emma' } }]);
});

it.each([
  ['the next colour', family, undefined, [0, 1, 2, 3]],
  ['a colour that has become unused', withoutEmma, undefined, [1, 2, 0]],
  ['their colour from another portfolio', withoutEmma, 4, [1, 2, 4]],
  ["another colour than a sibling's", withoutEmma, 2, [1, 2, 0]],
])('gives a new grandchild %s', (_name, portfolio, colorIndex, expectedIndexes) => {
  expect(
    listColorIndexes(upsertGrandchild(portfolio, { id: 'mia', name: 'Mia', colorIndex })),
  ).toEqual(expectedIndexes);
});
