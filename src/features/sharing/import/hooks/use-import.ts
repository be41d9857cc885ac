import { useState } from 'react';

import { previewImport, type ImportPreview } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { MAX_PORTFOLIO_COUNT } from '@/domain/util/limits';
import { useNavigator } from '@/lib/use-navigator';
import { usePortfolios, useStores } from '@/store/hooks/store-hooks';
import type { SaveError } from '@/store/portfolio-store';

type PendingImport = {
  previews: ImportPreview[];
  isOverLimit: boolean;
  error: SaveError | null;
  /** Stores the portfolios and opens them. */
  runImport: () => Promise<void>;
};

export function useImport(incomingPortfolios: Portfolio[]): PendingImport {
  const { portfolioStore } = useStores();
  const { resetToPortfolio, resetToStart } = useNavigator();
  const currentPortfolios = usePortfolios();
  // While saving, the preview keeps comparing with the earlier state instead of turning "up to date".
  const [portfoliosBeforeImport, setPortfoliosBeforeImport] = useState<Portfolio[] | null>(null);
  const [saveError, setSaveError] = useState<SaveError | null>(null);

  const storedPortfolios = portfoliosBeforeImport ?? currentPortfolios;
  const previews = incomingPortfolios.map((incoming) => previewImport(incoming, storedPortfolios));
  const addedCount = previews.filter(({ action }) => action === 'import').length;
  const isOverLimit = storedPortfolios.length + addedCount > MAX_PORTFOLIO_COUNT;

  async function runImport(): Promise<void> {
    setPortfoliosBeforeImport(storedPortfolios);
    const savedIds: string[] = [];
    for (const incoming of incomingPortfolios) {
      const result = await portfolioStore.getState().importPortfolio(incoming);
      if (!result.ok) {
        setSaveError(result.error);
        setPortfoliosBeforeImport(null);
        return;
      }
      savedIds.push(result.value.id);
    }
    if (savedIds.length === 1 && portfolioStore.getState().portfolios.length > 1)
      resetToPortfolio(savedIds[0]!);
    else resetToStart();
  }

  return { previews, isOverLimit, error: isOverLimit ? 'portfolio_limit' : saveError, runImport };
}
