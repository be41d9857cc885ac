import { randomUUID } from 'node:crypto';

import {
  combinePortfolios,
  getDefaultChoice,
  prepareCombination,
} from '@/domain/portfolio/combination';
import { comparePortfolios } from '@/domain/portfolio/import-rules';

import { buildPortfolio } from './builders';

export function prepareVersions(storedFields, incomingFields) {
  return prepareCombination(
    comparePortfolios(buildPortfolio(incomingFields), buildPortfolio(storedFields)),
    randomUUID,
  );
}

/** `getChoice` decides each item. */
export function buildCombinedPortfolio(storedFields, incomingFields, getChoice = getDefaultChoice) {
  const combination = prepareVersions(storedFields, incomingFields);
  const choices = new Map(combination.items.map((item) => [item, getChoice(item)]));
  return combinePortfolios(combination, choices);
}

/** Returns the grandchildren of buildCombinedPortfolio. */
export function combineVersions(storedFields, incomingFields, getChoice) {
  return buildCombinedPortfolio(storedFields, incomingFields, getChoice).grandchildren;
}
