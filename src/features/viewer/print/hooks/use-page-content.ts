import { useMemo } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useValuation, useValuationInput } from '@/store/hooks/valuation-hooks';

import { buildPageContent, type PageContent } from '../page-content';

/** Memoized, because each keystroke in the dedication renders the screen. */
export function usePageContent({ portfolio, grandchild }: GrandchildProps): PageContent {
  const i18n = useI18n();
  const { currency, marketData, today } = useValuationInput(portfolio);
  const valuation = useValuation(portfolio, grandchild);
  const portfolioName = portfolio.name;
  return useMemo(
    () =>
      buildPageContent({ grandchild, portfolioName, valuation, currency, marketData, today, i18n }),
    [grandchild, portfolioName, valuation, currency, marketData, today, i18n],
  );
}
