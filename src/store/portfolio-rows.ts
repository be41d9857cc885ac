import { migratePortfolio, PORTFOLIO_VERSION } from '@/domain/formats/migrations';
import { listDuplicates } from '@/domain/portfolio/duplicates';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { upsertById } from '@/domain/util/collections';
import type { KeyValueStorage } from '@/services/app-services';

import {
  loadRecord,
  loadRecords,
  removeRecord,
  saveRecord,
  type LoadedRecord,
  type RecordError,
} from './records';

const KEY_PREFIX = 'portfolio:';
/** The version before the last import or restore, under the id of its portfolio. */
const PREVIOUS_KEY_PREFIX = 'previous:';
/** An older row is migrated in memory, and rewritten only by the next save. */
const FORMAT = { version: PORTFOLIO_VERSION, parseData: migratePortfolio };

export type PortfolioRows = {
  portfolios: Portfolio[];
  /** They stay in storage untouched. */
  unreadableRecords: { key: string; error: RecordError }[];
  idsWithPreviousVersion: string[];
};

export function writePortfolio(storage: KeyValueStorage, portfolio: Portfolio): Promise<boolean> {
  return saveRecord(storage, KEY_PREFIX + portfolio.id, FORMAT, portfolio);
}

function writePreviousVersion(storage: KeyValueStorage, portfolio: Portfolio): Promise<boolean> {
  return saveRecord(storage, PREVIOUS_KEY_PREFIX + portfolio.id, FORMAT, portfolio);
}

export function readPreviousVersion(
  storage: KeyValueStorage,
  portfolioId: string,
): Promise<LoadedRecord<Portfolio>> {
  return loadRecord(storage, PREVIOUS_KEY_PREFIX + portfolioId, FORMAT);
}

/** Keeps `replaced` as the previous version. After a failure, the older one is written back. */
export async function replacePortfolioRow(
  storage: KeyValueStorage,
  replaced: Portfolio,
  portfolio: Portfolio,
): Promise<boolean> {
  const olderVersion = await readPreviousVersion(storage, portfolio.id);
  if (!(await writePreviousVersion(storage, replaced))) return false;
  if (await writePortfolio(storage, portfolio)) return true;
  if (olderVersion.ok) await writePreviousVersion(storage, olderVersion.value);
  return false;
}

/** Removes the previous version too. */
export async function removePortfolioRows(
  storage: KeyValueStorage,
  portfolioId: string,
): Promise<boolean> {
  return (
    (await removeRecord(storage, PREVIOUS_KEY_PREFIX + portfolioId)) &&
    removeRecord(storage, KEY_PREFIX + portfolioId)
  );
}

/** A superseded duplicate becomes the previous version. Any other becomes a portfolio of its own. */
async function resolveDuplicates(
  storage: KeyValueStorage,
  loadedPortfolios: Portfolio[],
  createUuid: () => string,
): Promise<Portfolio[]> {
  let portfolios = loadedPortfolios;
  for (const { current, duplicate, isSuperseded } of listDuplicates(loadedPortfolios)) {
    const kept: Portfolio = isSuperseded
      ? { ...current, origin: duplicate.origin === 'own' ? 'own' : current.origin }
      : { ...duplicate, shareId: createUuid() };
    portfolios = upsertById(
      portfolios.filter((portfolio) => portfolio !== duplicate),
      kept,
    );
    const isWritten = await writePortfolio(storage, kept);
    if (
      isWritten &&
      isSuperseded &&
      (await writePreviousVersion(storage, { ...duplicate, id: current.id }))
    )
      await removePortfolioRows(storage, duplicate.id);
  }
  return portfolios;
}

/** No two portfolios of the result have the same `shareId`. */
export async function loadPortfolioRows(
  storage: KeyValueStorage,
  createUuid: () => string,
): Promise<PortfolioRows> {
  const records = await loadRecords(storage, KEY_PREFIX, FORMAT);
  const loadedPortfolios = records.flatMap((record) => (record.ok ? record.value : []));
  return {
    portfolios: await resolveDuplicates(storage, loadedPortfolios, createUuid),
    unreadableRecords: records.filter((record) => !record.ok),
    idsWithPreviousVersion: (await storage.getAllKeys())
      .filter((key) => key.startsWith(PREVIOUS_KEY_PREFIX))
      .map((key) => key.slice(PREVIOUS_KEY_PREFIX.length)),
  };
}
