import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SecurityTile } from '@/components/portfolio/security-tile';
import { Badge } from '@/components/ui/badge';
import { FittedText } from '@/components/ui/fitted-text';
import { Column } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { ThemedText } from '@/components/ui/themed-text';
import { getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import { isOutdated } from '@/domain/valuation/price-freshness';
import type { Holding, SecurityAmount } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { GainLabel } from '../../labels/gain-label';

function Detail({ children }: { children: string }): ReactNode {
  return (
    <ThemedText variant="label" color="onSurfaceVariant">
      {children}
    </ThemedText>
  );
}

type HoldingRowProps = {
  portfolio: Portfolio;
  holding: Holding;
  totalValueCents: number;
};

export function HoldingRow({ portfolio, holding, totalValueCents }: HoldingRowProps): ReactNode {
  const { t, formatDate, formatMoney, formatRatio, formatUnits } = useI18n();
  const { colors } = useTheme();
  const today = useToday();
  const { currency } = portfolio;
  const name = getShortSecurityName(portfolio, holding.symbol);
  const ratio = totalValueCents === 0 ? 0 : holding.valueCents / totalValueCents;
  return (
    <ListRow title={name} leading={<SecurityTile name={name} />} isTopAligned>
      <Column gap="sm" style={styles.body}>
        <Column>
          <FittedText variant="heading">{formatMoney(holding.valueCents, currency)}</FittedText>
          <GainLabel totals={holding} currency={currency} />
        </Column>
        <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
          <View
            style={[styles.bar, { width: `${ratio * 100}%`, backgroundColor: colors.accent }]}
          />
        </View>
        <Column>
          <Detail>{t('holdings.units', { units: formatUnits(holding.units) })}</Detail>
          <Detail>{t('holdings.share', { share: formatRatio(ratio) })}</Detail>
        </Column>
        {holding.reinvestedUnits > 0 && (
          <Detail>
            {t('holdings.reinvested', { units: formatUnits(holding.reinvestedUnits) })}
          </Detail>
        )}
        {holding.distributedCents > 0 && (
          <Column>
            <ThemedText variant="labelStrong">
              {t('holdings.paidOut', { amount: formatMoney(holding.distributedCents, currency) })}
            </ThemedText>
            <Detail>{t('holdings.paidOutDetail')}</Detail>
          </Column>
        )}
        {holding.estimatedCents > 0 && (
          <Detail>
            {t('holdings.estimated', { amount: formatMoney(holding.estimatedCents, currency) })}
          </Detail>
        )}
        {holding.isRepaired && <Detail>{t('holdings.repaired')}</Detail>}
        {(holding.isStale || isOutdated(holding.priceDate, today)) && (
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t(holding.isStale ? 'prices.noneSince' : 'summary.valueOn', {
              date: formatDate(holding.priceDate),
            })}
          />
        )}
      </Column>
    </ListRow>
  );
}

export function ClosedRow({
  gainCents,
  currency,
}: {
  gainCents: number;
  currency: string;
}): ReactNode {
  const { t } = useI18n();
  return (
    <ListRow title={t('holdings.closed')} leading={<IconTile icon="history" tone="neutral" />}>
      <GainLabel
        totals={{ gainCents, paidInCents: 0, valueCents: 0, withdrawnCents: 0 }}
        currency={currency}
      />
    </ListRow>
  );
}

type UnpricedRowProps = {
  portfolio: Portfolio;
  unpricedAmount: SecurityAmount;
  isLoading: boolean;
};

export function UnpricedRow({ portfolio, unpricedAmount, isLoading }: UnpricedRowProps): ReactNode {
  const { t, formatShortMoney } = useI18n();
  const name = getShortSecurityName(portfolio, unpricedAmount.symbol);
  return (
    <ListRow title={name} leading={<SecurityTile name={name} />} isTopAligned>
      <Column gap="sm" style={styles.body}>
        <Badge
          tone="warning"
          icon="alert-outline"
          label={t(isLoading ? 'prices.loading' : 'prices.unavailable')}
        />
        <Detail>
          {t('holdings.leftOut', {
            amount: formatShortMoney(unpricedAmount.amountCents, portfolio.currency),
          })}
        </Detail>
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: spacing.xs },
  bar: { height: 8, borderRadius: radii.round },
});
