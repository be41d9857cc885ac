import type { ReactNode } from 'react';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { SecurityTile } from '@/components/portfolio/security-tile';
import { TransactionButton } from '@/components/portfolio/transaction-button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import type { Position } from '@/domain/valuation/positions';
import { isOutdated } from '@/domain/valuation/price-freshness';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { useToday } from '@/store/hooks/store-hooks';
import { useValuation } from '@/store/hooks/valuation-hooks';

function PositionCard({
  portfolio,
  grandchild,
  position,
}: GrandchildProps & { position: Position }): ReactNode {
  const { t, formatDate, formatMoney, formatUnits } = useI18n();
  const today = useToday();
  const { symbol, units, valueCents, priceAge } = position;
  const name = getShortSecurityName(portfolio, symbol);
  const target = { portfolioId: portfolio.id, grandchildId: grandchild.id, symbol };
  const figures = `${t('holdings.units', { units: formatUnits(units) })} · ${formatMoney(valueCents, portfolio.currency)}`;
  const isOld = priceAge && !priceAge.isStale && isOutdated(priceAge.priceDate, today);
  return (
    <GroupedList>
      <ListRow
        leading={<SecurityTile name={name} />}
        title={name}
        details={[
          units > 0 ? figures : t('prices.unavailable'),
          isOld && t('prices.asOf', { date: formatDate(priceAge.priceDate) }),
        ]}
      />
      <ListActions>
        {priceAge?.isStale && (
          <Notice
            tone="warning"
            title={t('prices.noneSince', { date: formatDate(priceAge.priceDate) })}
            message={t('grandchildEditor.staleMessage')}
          />
        )}
        {priceAge?.isStale !== false && (
          <TransactionButton {...target} form="fund_switch" variant="tonal" />
        )}
        {priceAge && <TransactionButton {...target} form="statement" variant="tonal" />}
      </ListActions>
    </GroupedList>
  );
}

export function PositionList(props: GrandchildProps): ReactNode {
  const { t } = useI18n();
  const positions = useValuation(props.portfolio, props.grandchild).positions.filter(
    ({ units, unpricedCents }) => units > 0 || unpricedCents > 0,
  );
  const renderedPositions = useItemsAfterPaint(positions, 4);
  if (positions.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('grandchildEditor.holds')}</SectionHeading>
      {renderedPositions.map((position) => (
        <PositionCard key={position.symbol} {...props} position={position} />
      ))}
    </>
  );
}
