import { useNavigator } from '@/lib/use-navigator';
import { useStores } from '@/store/hooks/store-hooks';
import type { SaveError, SaveResult } from '@/store/portfolio-store';

/** Returns the function that opens the portfolio of a successful result, or returns its error. */
export function useOpenSaved(): (result: SaveResult) => SaveError | undefined {
  const { portfolioStore } = useStores();
  const { resetToPortfolio, resetToStart } = useNavigator();
  return (result) => {
    if (!result.ok) return result.error;
    if (portfolioStore.getState().portfolios.length > 1) resetToPortfolio(result.value.id);
    else resetToStart();
    return undefined;
  };
}
