import { useState, type ReactNode } from 'react';

import { getDefaultCurrency } from '@/domain/portfolio/currency';
import { createPortfolio } from '@/domain/portfolio/portfolio-edits';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useNavigator } from '@/lib/use-navigator';
import { useServices } from '@/services/services-context';
import { usePortfolio, usePortfolios } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import { PortfolioEditorScreen } from './portfolio-editor-screen';

function findUnusedName(baseName: string, usedNames: string[]): string {
  let name = baseName;
  for (let suffix = 2; usedNames.includes(name); suffix += 1) name = `${baseName} ${suffix}`;
  return name;
}

/** Edits a portfolio that exists only in memory until its first change. */
export function NewPortfolioScreen(): ReactNode {
  const { t, regionCurrency } = useI18n();
  const { crypto } = useServices();
  const { isTablet } = useLayout();
  const { resetToPortfolio } = useNavigator();
  const usedNames = usePortfolios().map(({ name }) => name);
  const [unsavedPortfolio] = useState(() =>
    createPortfolio({
      id: crypto.createUuid(),
      shareId: crypto.createUuid(),
      name: findUnusedName(t('editor.defaultName'), usedNames),
      currency: getDefaultCurrency(regionCurrency),
      updatedAt: new Date().toISOString(),
    }),
  );
  const storedPortfolio = usePortfolio(unsavedPortfolio.id);
  // Beside the list of a tablet, going back would show another portfolio.
  const onDone =
    storedPortfolio && isTablet && usedNames.length > 1
      ? () => resetToPortfolio(storedPortfolio.id)
      : undefined;
  return <PortfolioEditorScreen portfolio={storedPortfolio ?? unsavedPortfolio} onDone={onDone} />;
}
