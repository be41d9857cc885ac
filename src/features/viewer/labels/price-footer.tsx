import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import type { Grandchild } from '@/domain/portfolio/portfolio';
import { sortByDate } from '@/domain/util/dated-points';
import { getPricesAsOf } from '@/domain/valuation/price-freshness';
import type { Valuation } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PriceStatus } from '@/store/hooks/use-price-status';

type PriceFooterProps = {
  valuation: Valuation;
  /** Those whose figures the screen shows. */
  grandchildren: Grandchild[];
  priceStatus: PriceStatus;
  /** An extra line above the disclaimer. */
  note?: string;
};

function FooterText({ children, isStrong }: { children: string; isStrong?: boolean }): ReactNode {
  return (
    <ThemedText
      variant={isStrong ? 'captionStrong' : 'caption'}
      color="onSurfaceVariant"
      isCentered
    >
      {children}
    </ThemedText>
  );
}

export function PriceFooter({
  valuation,
  grandchildren,
  priceStatus,
  note,
}: PriceFooterProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { errorCode, isRefreshing, retryRefresh } = priceStatus;
  const pricesAsOf = getPricesAsOf(valuation.holdings);
  const statements = grandchildren.flatMap(({ transactions }) =>
    transactions.filter(({ kind }) => kind === 'statement'),
  );
  const statementDate = sortByDate(statements).at(-1)?.date;
  // Without any price, the "Waiting for prices" card has the button.
  const canRetry = errorCode !== null && pricesAsOf !== undefined;
  return (
    <Column gap="sm" align="center">
      {errorCode && <Badge label={t('prices.offline')} tone="warning" icon="cloud-off-outline" />}
      {errorCode && (
        <FooterText>{t(isRefreshing ? 'prices.loading' : `priceError.${errorCode}`)}</FooterText>
      )}
      {pricesAsOf !== undefined && (
        <FooterText isStrong>{t('prices.asOf', { date: formatDate(pricesAsOf) })}</FooterText>
      )}
      {canRetry && (
        <Button label={t('common.tryAgain')} icon="refresh" isCompact onPress={retryRefresh} />
      )}
      {statementDate !== undefined && (
        <FooterText>{t('prices.comparedOn', { date: formatDate(statementDate) })}</FooterText>
      )}
      {note !== undefined && <FooterText>{note}</FooterText>}
      <FooterText>{t('prices.disclaimer')}</FooterText>
    </Column>
  );
}
