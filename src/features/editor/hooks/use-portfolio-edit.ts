import { useState } from 'react';

import { describeSaveError } from '@/components/portfolio/save-error-text';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { keepOpeningTotals } from '@/domain/valuation/opening-balances';
import { useStores } from '@/store/hooks/store-hooks';
import type { PortfolioEdit } from '@/store/portfolio-store';

import { useEditorContext } from './use-editor-context';

type PortfolioEditor = {
  /** Resolves to false when nothing was stored; `errorMessage` then says why. */
  saveEdit: (edit: PortfolioEdit) => Promise<boolean>;
  errorMessage: string | undefined;
};

export function usePortfolioEdit(portfolio: Portfolio): PortfolioEditor {
  const context = useEditorContext(portfolio);
  const { portfolioStore } = useStores();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveEdit(edit: PortfolioEdit): Promise<boolean> {
    const result = await portfolioStore.getState().editPortfolio(portfolio, (current) => {
      const edited = edit(current);
      return edited && keepOpeningTotals([current], edited, context);
    });
    setErrorMessage(result.ok ? undefined : describeSaveError(result.error, context.i18n));
    return result.ok;
  }

  return { saveEdit, errorMessage };
}
