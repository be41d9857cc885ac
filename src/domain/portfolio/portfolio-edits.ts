import { findUnusedColorIndex, getColorIndex, setColorIndex } from './grandchild-colors';
import {
  findPlan,
  getSecurityName,
  listSymbols,
  type Grandchild,
  type Portfolio,
} from './portfolio';
import { incrementVector, toEditorId } from './version-vector';
import type { Plan } from '../plan/plan';
import { upsertById } from '../util/collections';

/** Returns an unsaved portfolio. Its first edit makes it revision 1. */
export function createPortfolio(
  fields: Pick<Portfolio, 'id' | 'shareId' | 'name' | 'currency' | 'updatedAt'>,
): Portfolio {
  return {
    ...fields,
    origin: 'own',
    versionVector: {},
    editorId: null,
    lastShare: null,
    isBackedUp: false,
    securityNames: {},
    grandchildren: [],
  };
}

/** Updates the grandchild with the id of `fields`, or adds one. */
export function upsertGrandchild(
  portfolio: Portfolio,
  fields: Pick<Grandchild, 'id' | 'name'> & Partial<Grandchild>,
): Portfolio {
  const { grandchildren } = portfolio;
  if (grandchildren.some(({ id }) => id === fields.id))
    return updateGrandchild(portfolio, fields.id, (stored) => ({ ...stored, ...fields }));
  const grandchild = setColorIndex(
    { birthDate: null, plans: [], transactions: [], ...fields },
    findUnusedColorIndex(grandchildren, fields.colorIndex),
    grandchildren.length,
  );
  return { ...portfolio, grandchildren: [...grandchildren, grandchild] };
}

/** The other grandchildren keep their identity, so that nothing is computed for them again. */
export function updateGrandchild(
  portfolio: Portfolio,
  grandchildId: string,
  update: (grandchild: Grandchild) => Grandchild,
): Portfolio {
  const grandchildren = portfolio.grandchildren.map((entry) =>
    entry.id === grandchildId ? update(entry) : entry,
  );
  return { ...portfolio, grandchildren };
}

export function removeGrandchild(portfolio: Portfolio, grandchildId: string): Portfolio {
  const grandchildren = portfolio.grandchildren
    .filter(({ id }) => id !== grandchildId)
    .map((sibling, index) =>
      setColorIndex(sibling, getColorIndex(portfolio.grandchildren, sibling), index),
    );
  return { ...portfolio, grandchildren };
}

export function removePlan(portfolio: Portfolio, planId: string): Portfolio {
  const ownerId = findPlan(portfolio, planId)?.grandchild.id;
  if (!ownerId) return portfolio;
  return updateGrandchild(portfolio, ownerId, (grandchild) => ({
    ...grandchild,
    plans: grandchild.plans.filter(({ id }) => id !== planId),
  }));
}

/** Stores `plan` under `grandchildId` and removes it from any other grandchild. */
export function upsertPlan(portfolio: Portfolio, grandchildId: string, plan: Plan): Portfolio {
  const isMoved = findPlan(portfolio, plan.id)?.grandchild.id !== grandchildId;
  return updateGrandchild(
    isMoved ? removePlan(portfolio, plan.id) : portfolio,
    grandchildId,
    (grandchild) => ({
      ...grandchild,
      plans: upsertById(grandchild.plans, plan),
    }),
  );
}

export function setSecurityName(portfolio: Portfolio, symbol: string, name: string): Portfolio {
  return { ...portfolio, securityNames: { ...portfolio.securityNames, [symbol]: name } };
}

/** Counts one edit of this device, and drops the names of securities that are no longer used. */
export function createRevision(
  edited: Portfolio,
  updatedAt: string,
  createUuid: () => string,
): Portfolio {
  const editorId = edited.editorId ?? toEditorId(createUuid());
  const versionVector = incrementVector(edited.versionVector, editorId);
  const securityNames = Object.fromEntries(
    listSymbols(edited.grandchildren).map((symbol) => [symbol, getSecurityName(edited, symbol)]),
  );
  return { ...edited, securityNames, versionVector, editorId, updatedAt };
}
