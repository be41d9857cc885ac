import type { ReactNode } from 'react';

import { listPlans, type Grandchild, type Portfolio } from '@/domain/portfolio/portfolio';
import { hasFigures, hasUncountedAmounts } from '@/domain/valuation/valuation';
import type { PriceStatus } from '@/store/hooks/use-price-status';
import { useValuation } from '@/store/hooks/valuation-hooks';

import { FiguresSkeleton } from './figures-skeleton';
import { NoPurchasesCard } from './no-purchases-card';
import { PriceNotes } from './price-notes';
import { SummaryCard } from './summary-card';
import { WaitingForPricesCard } from './waiting-for-prices-card';

type SavingsFiguresProps = {
  portfolio: Portfolio;
  /** Limits the figures to this grandchild's plans. */
  grandchild?: Grandchild;
  priceStatus: PriceStatus;
};

/** The summary with its notes, or the state that explains why there is none yet. */
export function SavingsFigures({
  portfolio,
  grandchild,
  priceStatus,
}: SavingsFiguresProps): ReactNode {
  const valuation = useValuation(portfolio, grandchild);
  const notes = (
    <PriceNotes portfolio={portfolio} valuation={valuation} priceStatus={priceStatus} />
  );

  if (hasFigures(valuation)) {
    return (
      <>
        <SummaryCard
          valuation={valuation}
          currency={portfolio.currency}
          isRefreshing={priceStatus.isRefreshing}
        />
        {notes}
      </>
    );
  }
  if (!hasUncountedAmounts(valuation)) {
    const plans = grandchild?.plans ?? listPlans(portfolio.grandchildren);
    return (
      <NoPurchasesCard portfolio={portfolio} plans={plans} pendingCount={valuation.pendingCount} />
    );
  }
  if (priceStatus.isRefreshing) return <FiguresSkeleton />;
  return (
    <>
      <WaitingForPricesCard priceStatus={priceStatus} />
      {notes}
    </>
  );
}
