import { useState, type ReactNode } from 'react';

import { getDefaultCurrency } from '@/domain/portfolio/currency';
import { createPortfolio } from '@/domain/portfolio/portfolio-edits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useServices } from '@/services/services-context';
import { usePortfolio } from '@/store/hooks/store-hooks';

import { PortfolioEditorScreen } from './portfolio-editor-screen';

/** Edits a portfolio that exists only in memory until its first change. */
export function NewPortfolioScreen(): ReactNode {
  const { t, regionCurrency } = useI18n();
  const { crypto } = useServices();
  const [unsavedPortfolio] = useState(() =>
    createPortfolio({
      id: crypto.createUuid(),
      shareId: crypto.createUuid(),
      name: t('editor.defaultName'),
      currency: getDefaultCurrency(regionCurrency),
      updatedAt: new Date().toISOString(),
    }),
  );
  return (
    <PortfolioEditorScreen portfolio={usePortfolio(unsavedPortfolio.id) ?? unsavedPortfolio} />
  );
}
