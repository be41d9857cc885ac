import type { ReactNode } from 'react';

import { TransactionButton } from '@/components/portfolio/transaction-button';
import { Button } from '@/components/ui/button';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { getEditAccess } from '@/domain/lock/edit-access';
import { getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import { sumBy } from '@/domain/util/collections';
import { findValueDate } from '@/domain/valuation/price-freshness';
import {
  isLargelyEstimated,
  type SecurityAmount,
  type Valuation,
} from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useLockState, useToday } from '@/store/hooks/store-hooks';
import type { PriceStatus } from '@/store/hooks/use-price-status';

type NoteProps = { portfolio: Portfolio; valuation: Valuation; priceStatus: PriceStatus };

function PriceWarning(props: NoticeProps): ReactNode {
  return <Notice testID="price-warning" tone="warning" {...props} />;
}

/** Prices that the device has not loaded for a week, although the provider may have them. */
function OutdatedNote({ portfolio, valuation, priceStatus }: NoteProps): ReactNode {
  const { t, formatShortMoney } = useI18n();
  const today = useToday();
  const { errorCode, isRefreshing, retryRefresh } = priceStatus;
  const ages = valuation.priceAges.filter((age) => !age.isStale);
  if (isRefreshing || !findValueDate(ages, today)) return null;

  const overdueCents = sumBy(ages, (age) => age.overdueCents);
  const overdueLine = t('prices.overdue', {
    amount: formatShortMoney(overdueCents, portfolio.currency),
  });
  // Without a holding, the "Waiting for prices" card names the cause and has the button.
  if (valuation.holdings.length === 0)
    return overdueCents > 0 && <PriceWarning message={overdueLine} />;
  const isOffline = errorCode === 'offline';
  return (
    <PriceWarning
      icon="cloud-off-outline"
      title={t('prices.outdated')}
      message={t(isOffline ? 'prices.outdatedOffline' : 'priceError.refresh_failed')}
      details={[overdueCents > 0 && overdueLine]}
    >
      {errorCode === 'refresh_failed' && (
        <Button
          label={t('common.tryAgain')}
          icon="refresh"
          variant="quiet"
          isCompact
          onPress={retryRefresh}
        />
      )}
    </PriceWarning>
  );
}

function StaleNotes({ portfolio, valuation }: NoteProps): ReactNode {
  const { t, formatDate, formatShortMoney } = useI18n();
  const canEdit = getEditAccess(portfolio.origin, useLockState()) === 'granted';
  return valuation.priceAges
    .filter((age) => age.isStale || age.rateStaleSince)
    .map(({ symbol, priceDate, isStale, rateStaleSince, overdueCents }) => {
      const position = valuation.positions.find(
        (entry) => entry.symbol === symbol && entry.units > 0,
      );
      const name = getShortSecurityName(portfolio, symbol);
      const amount = formatShortMoney(overdueCents, portfolio.currency);
      return (
        <PriceWarning
          key={symbol}
          title={t('prices.noneSince', { date: formatDate(rateStaleSince ?? priceDate) })}
          message={
            position ? t(isStale ? 'prices.lastValueKept' : 'prices.lastRateKept', { name }) : name
          }
          details={[isStale && overdueCents > 0 && t('prices.overdue', { amount })]}
        >
          {canEdit && isStale && position && (
            <TransactionButton
              portfolioId={portfolio.id}
              grandchildId={position.grandchildId}
              symbol={symbol}
              form="fund_switch"
              variant="quiet"
            />
          )}
        </PriceWarning>
      );
    });
}

/** Names each security that the totals leave out, estimate or value at an old price. */
export function PriceNotes(props: NoteProps): ReactNode {
  const { t, formatShortMoney } = useI18n();
  const { portfolio, valuation, priceStatus } = props;
  const describeAmount = ({ symbol, amountCents }: SecurityAmount): string =>
    t('prices.amountIn', {
      name: getShortSecurityName(portfolio, symbol),
      amount: formatShortMoney(amountCents, portfolio.currency),
    });
  const estimatedAmounts = valuation.holdings
    .filter(isLargelyEstimated)
    .map(({ symbol, estimatedCents }) => ({ symbol, amountCents: estimatedCents }));

  return (
    <>
      <OutdatedNote {...props} />
      {valuation.unpricedAmounts.length > 0 && (
        <PriceWarning
          title={t(priceStatus.isRefreshing ? 'prices.loading' : 'prices.unavailable')}
          message={t('prices.leftOut')}
          details={valuation.unpricedAmounts.map(describeAmount)}
        />
      )}
      <StaleNotes {...props} />
      {estimatedAmounts.length > 0 && (
        <PriceWarning
          title={t('prices.estimated')}
          message={t('prices.estimatedMessage')}
          details={estimatedAmounts.map(describeAmount)}
        />
      )}
    </>
  );
}
