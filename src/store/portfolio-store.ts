import { createStore, type StoreApi } from 'zustand/vanilla';

import { migratePortfolio, PORTFOLIO_VERSION } from '@/domain/formats/migrations';
import { buildImportedPortfolio, previewImport } from '@/domain/portfolio/import-rules';
import {
  findExceededLimit,
  portfolioSchema,
  type Portfolio,
  type PortfolioLimit,
} from '@/domain/portfolio/portfolio';
import { createRevision } from '@/domain/portfolio/portfolio-edits';
import { upsertById } from '@/domain/util/collections';
import { MAX_PORTFOLIO_COUNT } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import { createTaskQueue } from '@/lib/task-queue';
import type { AppServices } from '@/services/app-services';

import { loadRecords, removeRecord, saveRecord, type RecordError } from './records';
import type { SessionStore } from './session-store';

const KEY_PREFIX = 'portfolio:';
/** An older row is migrated in memory, and rewritten only by the next save. */
const PORTFOLIO_FORMAT = { version: PORTFOLIO_VERSION, parseData: migratePortfolio };

export type SaveError = PortfolioLimit | 'portfolio_limit' | 'invalid_portfolio' | 'write_failed';
type SaveResult = Result<Portfolio, SaveError>;
/** Returns null when the edit no longer applies to `portfolio`. */
export type PortfolioEdit = (portfolio: Portfolio) => Portfolio | null;

/** Every action writes first and changes the state second, so the screens show only what is stored. */
type PortfolioState = {
  /** Sorted by name. */
  portfolios: Portfolio[];
  /** They stay in storage untouched. */
  unreadableRecords: { key: string; error: RecordError }[];
  loadPortfolios: () => Promise<void>;
  /** Applies `edit` to the stored version of `portfolio`, or to `portfolio` if it is still unsaved. */
  editPortfolio: (portfolio: Portfolio, edit: PortfolioEdit) => Promise<SaveResult>;
  importPortfolio: (incoming: Portfolio) => Promise<SaveResult>;
  recordShare: (portfolio: Portfolio) => Promise<SaveResult>;
  /** Resolves to false when the removal fails. */
  deletePortfolio: (portfolioId: string) => Promise<boolean>;
};

export type PortfolioStore = StoreApi<PortfolioState>;

function sortByName(portfolios: Portfolio[]): Portfolio[] {
  return [...portfolios].sort(
    (left, right) => left.name.localeCompare(right.name) || left.id.localeCompare(right.id),
  );
}

export function createPortfolioStore(
  { storage, crypto }: Pick<AppServices, 'storage' | 'crypto'>,
  session: SessionStore,
): PortfolioStore {
  const enqueueWrite = createTaskQueue();
  const deletedIds = new Set<string>();

  return createStore<PortfolioState>((set, get) => {
    function getLatestVersion(portfolio: Portfolio): Portfolio {
      return get().portfolios.find(({ id }) => id === portfolio.id) ?? portfolio;
    }

    async function savePortfolio(portfolio: Portfolio): Promise<SaveResult> {
      const portfolios = upsertById(get().portfolios, portfolio);
      if (portfolios.length > MAX_PORTFOLIO_COUNT) return { ok: false, error: 'portfolio_limit' };
      const exceededLimit = findExceededLimit(portfolio.grandchildren);
      if (exceededLimit) return { ok: false, error: exceededLimit };
      if (!portfolioSchema.safeParse(portfolio).success)
        return { ok: false, error: 'invalid_portfolio' };

      const isSaved = await saveRecord(
        storage,
        KEY_PREFIX + portfolio.id,
        PORTFOLIO_FORMAT,
        portfolio,
      );
      if (!isSaved) return { ok: false, error: 'write_failed' };
      set({ portfolios: sortByName(portfolios) });
      return { ok: true, value: portfolio };
    }

    return {
      portfolios: [],
      unreadableRecords: [],

      loadPortfolios: async () => {
        const records = await loadRecords(storage, KEY_PREFIX, PORTFOLIO_FORMAT);
        set({
          portfolios: sortByName(records.flatMap((record) => (record.ok ? record.value : []))),
          unreadableRecords: records.filter((record) => !record.ok),
        });
      },

      editPortfolio: (portfolio, edit) =>
        enqueueWrite(async () => {
          // An editor that closes after the deletion must not store the portfolio again.
          if (deletedIds.has(portfolio.id)) return { ok: false, error: 'invalid_portfolio' };
          const previous = getLatestVersion(portfolio);
          const edited = edit(previous);
          if (!edited) return { ok: false, error: 'invalid_portfolio' };
          const next = createRevision(previous, edited, new Date().toISOString());
          return next === previous ? { ok: true, value: previous } : savePortfolio(next);
        }),

      importPortfolio: (incoming) =>
        enqueueWrite(async () => {
          session.getState().endDemo();
          const preview = previewImport(incoming, get().portfolios);
          const imported = buildImportedPortfolio(preview, crypto.createUuid);
          return imported === preview.stored
            ? { ok: true, value: imported }
            : savePortfolio(imported);
        }),

      recordShare: (portfolio) =>
        enqueueWrite(() => {
          const lastShare = { date: session.getState().today, revision: portfolio.revision };
          return savePortfolio({ ...getLatestVersion(portfolio), lastShare });
        }),

      deletePortfolio: (portfolioId) =>
        enqueueWrite(async () => {
          const isRemoved = await removeRecord(storage, KEY_PREFIX + portfolioId);
          if (!isRemoved) return false;
          deletedIds.add(portfolioId);
          set({ portfolios: get().portfolios.filter(({ id }) => id !== portfolioId) });
          return true;
        }),
    };
  });
}
