import type { ReactNode } from 'react';

import { getShortSecurityName, type Portfolio } from '@/domain/portfolio';
import type { Valuation } from '@/domain/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PriceStatus } from '@/store/use-price-status';

import { Notice } from '../ui/notice';

type PriceNotesProps = { portfolio: Portfolio; valuation: Valuation; priceStatus: PriceStatus };

/** Names each security that the totals leave out or value at an old price. */
export function PriceNotes({ portfolio, valuation, priceStatus }: PriceNotesProps): ReactNode {
  const { t, formatDate, formatShortMoney } = useI18n();
  const unpricedLines = valuation.unpricedAmounts.map(({ symbol, amountCents }) =>
    t('prices.amountIn', {
      name: getShortSecurityName(portfolio, symbol),
      amount: formatShortMoney(amountCents, portfolio.currency),
    }),
  );
  const staleHoldings = valuation.holdings.filter(({ symbol }) =>
    priceStatus.staleSymbols.includes(symbol),
  );
  return (
    <>
      {unpricedLines.length > 0 && (
        <Notice
          tone="warning"
          title={t(priceStatus.isRefreshing ? 'prices.loading' : 'prices.unavailable')}
          message={t('prices.leftOut')}
          details={unpricedLines}
        />
      )}
      {staleHoldings.map(({ symbol, latestCloseDate }) => (
        <Notice
          key={symbol}
          tone="warning"
          title={t('prices.noneSince', { date: formatDate(latestCloseDate) })}
          message={t('prices.lastValueKept', { name: getShortSecurityName(portfolio, symbol) })}
        />
      ))}
    </>
  );
}
