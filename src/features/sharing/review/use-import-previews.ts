import { useEffect, useMemo } from 'react';

import { previewImport, type ImportPreview } from '@/domain/portfolio/import-rules';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useLastDefined } from '@/lib/use-last-defined';
import { usePortfolios, useStores } from '@/store/hooks/store-hooks';

/** While `isSaving`, the previews keep comparing with the earlier state instead of turning 'same'. */
export function useImportPreviews(
  incomingPortfolios: Portfolio[],
  isSaving: boolean,
): ImportPreview[] {
  const { portfolioStore } = useStores();
  const currentPortfolios = usePortfolios();
  const storedPortfolios =
    useLastDefined(isSaving ? undefined : currentPortfolios) ?? currentPortfolios;
  // A row that could not be read may hold one of the incoming portfolios.
  useEffect(() => void portfolioStore.getState().retryFailedReads(), [portfolioStore]);
  return useMemo(
    () => incomingPortfolios.map((incoming) => previewImport(incoming, storedPortfolios)),
    [incomingPortfolios, storedPortfolios],
  );
}
