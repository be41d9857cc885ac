import { useState } from 'react';

import { describeSaveError } from '@/components/portfolio/save-error-text';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useStores } from '@/store/hooks/store-hooks';
import type { PortfolioEdit } from '@/store/portfolio-store';

type PortfolioEditor = {
  /** Resolves to false when nothing was stored; `errorMessage` then says why. */
  saveEdit: (edit: PortfolioEdit) => Promise<boolean>;
  errorMessage: string | undefined;
};

export function usePortfolioEdit(portfolio: Portfolio): PortfolioEditor {
  const i18n = useI18n();
  const { portfolioStore } = useStores();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function saveEdit(edit: PortfolioEdit): Promise<boolean> {
    const result = await portfolioStore.getState().editPortfolio(portfolio, edit);
    setErrorMessage(result.ok ? undefined : describeSaveError(result.error, i18n));
    return result.ok;
  }

  return { saveEdit, errorMessage };
}
