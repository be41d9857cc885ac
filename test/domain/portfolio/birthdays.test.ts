import { getLeafCount } from '@/domain/portfolio/birthdays';

import { buildGrandchild, buildPlan } from '../../support/builders';

it.each([
  ['each year of life', '2013-06-10', 13],
  ['no year that is not complete', '2013-06-11', 12],
  ['a baby', '2026-05-01', 1],
  ['at most eighteen years', '2001-01-01', 18],
  ['each year of saving without a birth date', null, 5],
])('counts a leaf for %s', (_name, birthDate, expectedCount) => {
  const grandchild = buildGrandchild('Emma', [buildPlan({ startDate: '2021-03-01' })], {
    birthDate,
  });

  expect(getLeafCount(grandchild, '2026-06-10')).toBe(expectedCount);
});
