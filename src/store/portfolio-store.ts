import { createStore, type StoreApi } from 'zustand/vanilla';

import { buildImportedPortfolio, type ImportPreview } from '@/domain/portfolio/import-rules';
import {
  findExceededLimit,
  hasSameEntries,
  portfolioSchema,
  type Portfolio,
  type PortfolioLimit,
} from '@/domain/portfolio/portfolio';
import { createRevision } from '@/domain/portfolio/portfolio-edits';
import { isOnlyCopy } from '@/domain/portfolio/share-status';
import { getRevision } from '@/domain/portfolio/version-vector';
import { listUnique, upsertById } from '@/domain/util/collections';
import { MAX_PORTFOLIO_COUNT } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import { createTaskQueue } from '@/lib/task-queue';
import type { AppServices } from '@/services/app-services';

import {
  loadPortfolioRows,
  readPreviousVersion,
  removePortfolioRows,
  replacePortfolioRow,
  writePortfolio,
  type PortfolioRows,
} from './portfolio-rows';
import type { RecordError } from './records';
import type { SessionStore } from './session-store';

export type SaveError =
  PortfolioLimit | 'portfolio_limit' | 'invalid_portfolio' | 'outdated_preview' | 'write_failed';
export type SaveResult = Result<Portfolio, SaveError>;
/** Returns null when the edit no longer applies to `portfolio`. */
export type PortfolioEdit = (portfolio: Portfolio) => Portfolio | null;

/**
 * Every action writes first and changes the state second, so the screens show only what is stored.
 * `portfolios` is sorted by name.
 */
type PortfolioState = PortfolioRows & {
  loadPortfolios: () => Promise<void>;
  /** Loads the rows again if a read has failed. */
  retryFailedReads: () => Promise<void>;
  /** Applies `edit` to the stored version of `portfolio`, or to `portfolio` if it is still unsaved. */
  editPortfolio: (portfolio: Portfolio, edit: PortfolioEdit) => Promise<SaveResult>;
  importPortfolio: (preview: ImportPreview) => Promise<SaveResult>;
  saveCombination: (stored: Portfolio, combined: Portfolio) => Promise<SaveResult>;
  loadPreviousVersion: (portfolioId: string) => Promise<Result<Portfolio, RecordError>>;
  /** Exchanges `stored` and its previous version, so that the same action undoes it. */
  restorePreviousVersion: (stored: Portfolio, previous: Portfolio) => Promise<SaveResult>;
  setOrigin: (portfolio: Portfolio, origin: 'own' | 'imported') => Promise<SaveResult>;
  recordShare: (portfolio: Portfolio) => Promise<SaveResult>;
  recordBackup: () => Promise<unknown>;
  /** Resolves to false when the removal fails. */
  deletePortfolio: (portfolioId: string) => Promise<boolean>;
};

export type PortfolioStore = StoreApi<PortfolioState>;

function sortByName(portfolios: Portfolio[]): Portfolio[] {
  return [...portfolios].sort(
    (left, right) =>
      left.name.localeCompare(right.name, undefined, { numeric: true }) ||
      left.id.localeCompare(right.id),
  );
}

export function createPortfolioStore(
  { storage, crypto }: Pick<AppServices, 'storage' | 'crypto'>,
  session: SessionStore,
): PortfolioStore {
  const enqueueWrite = createTaskQueue();
  const deletedIds = new Set<string>();
  const createNextRevision = (portfolio: Portfolio): Portfolio =>
    createRevision(portfolio, new Date().toISOString(), crypto.createUuid);

  return createStore<PortfolioState>((set, get) => {
    function getLatestVersion(portfolio: Portfolio): Portfolio {
      return get().portfolios.find(({ id }) => id === portfolio.id) ?? portfolio;
    }

    function findSaveError(portfolio: Portfolio): SaveError | null {
      // A screen that closes after the deletion must not store the portfolio again.
      if (deletedIds.has(portfolio.id)) return 'invalid_portfolio';
      if (upsertById(get().portfolios, portfolio).length > MAX_PORTFOLIO_COUNT)
        return 'portfolio_limit';
      return (
        findExceededLimit(portfolio.grandchildren) ??
        (portfolioSchema.safeParse(portfolio).success ? null : 'invalid_portfolio')
      );
    }

    async function savePortfolio(
      portfolio: Portfolio,
      previousVersion?: Portfolio,
    ): Promise<SaveResult> {
      const error = findSaveError(portfolio);
      if (error) return { ok: false, error };
      const isWritten = await (previousVersion
        ? replacePortfolioRow(storage, previousVersion, portfolio)
        : writePortfolio(storage, portfolio));
      if (!isWritten) return { ok: false, error: 'write_failed' };
      const { portfolios, idsWithPreviousVersion } = get();
      set({
        portfolios: sortByName(upsertById(portfolios, portfolio)),
        idsWithPreviousVersion: previousVersion
          ? listUnique([...idsWithPreviousVersion, portfolio.id])
          : idsWithPreviousVersion,
      });
      return { ok: true, value: portfolio };
    }

    /** `stored` is the version that the user has compared `replacement` with. */
    function replacePortfolio(
      stored: Portfolio | undefined,
      replacement: Portfolio,
    ): Promise<SaveResult> {
      return enqueueWrite(async () => {
        if (get().portfolios.find(({ shareId }) => shareId === replacement.shareId) !== stored)
          return { ok: false, error: 'outdated_preview' };
        session.getState().endDemo();
        const changesEntries = stored && !hasSameEntries(stored, replacement);
        return savePortfolio(replacement, changesEntries ? stored : undefined);
      });
    }

    function updateBookkeeping(
      portfolio: Portfolio,
      fields: Partial<Portfolio>,
    ): Promise<SaveResult> {
      return enqueueWrite(() => savePortfolio({ ...getLatestVersion(portfolio), ...fields }));
    }

    return {
      portfolios: [],
      unreadableRecords: [],
      idsWithPreviousVersion: [],

      loadPortfolios: () =>
        enqueueWrite(async () => {
          const rows = await loadPortfolioRows(storage, crypto.createUuid);
          set({ ...rows, portfolios: sortByName(rows.portfolios) });
        }),

      retryFailedReads: async () => {
        if (!get().unreadableRecords.some(({ error }) => error === 'read_failed')) return;
        // After another failure the state still lists the rows as unreadable.
        await get()
          .loadPortfolios()
          .catch(() => {});
      },

      editPortfolio: (portfolio, edit) =>
        enqueueWrite(async () => {
          const previous = getLatestVersion(portfolio);
          const edited = edit(previous);
          if (!edited) return { ok: false, error: 'invalid_portfolio' };
          if (hasSameEntries(previous, edited)) return { ok: true, value: previous };
          return savePortfolio(createNextRevision(edited));
        }),

      importPortfolio: (preview) =>
        replacePortfolio(preview.stored, buildImportedPortfolio(preview, crypto.createUuid)),

      saveCombination: (stored, combined) => replacePortfolio(stored, createNextRevision(combined)),

      loadPreviousVersion: (portfolioId) => readPreviousVersion(storage, portfolioId),

      restorePreviousVersion: (stored, previous) => {
        const restored = { ...previous, origin: stored.origin, editorId: null };
        // For an owner it is an edit, which the family lacks and no plain update may undo.
        return replacePortfolio(
          stored,
          stored.origin === 'own' ? createNextRevision(restored) : restored,
        );
      },

      setOrigin: (portfolio, origin) => updateBookkeeping(portfolio, { origin }),

      recordShare: (portfolio) =>
        updateBookkeeping(portfolio, {
          lastShare: { date: session.getState().today, revision: getRevision(portfolio) },
        }),

      recordBackup: () =>
        Promise.all(
          get()
            .portfolios.filter(isOnlyCopy)
            .map((portfolio) => updateBookkeeping(portfolio, { isBackedUp: true })),
        ),

      deletePortfolio: (portfolioId) =>
        enqueueWrite(async () => {
          if (!(await removePortfolioRows(storage, portfolioId))) return false;
          deletedIds.add(portfolioId);
          set({ portfolios: get().portfolios.filter(({ id }) => id !== portfolioId) });
          return true;
        }),
    };
  });
}
