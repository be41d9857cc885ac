import { memo, type ReactNode } from 'react';

import { SecurityTile } from '@/components/portfolio/security-tile';
import { Button } from '@/components/ui/button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { SectionHeading } from '@/components/ui/heading';
import { Icon } from '@/components/ui/icon';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { findCatalogEntry } from '@/domain/security/catalog';
import { getDistributionPolicy } from '@/domain/security/distribution-policy';
import { shortenSecurityName } from '@/domain/security/security-name';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useItemsAfterPaint } from '@/lib/use-has-painted';
import { useMarketData } from '@/store/hooks/store-hooks';

import type { ChosenSecurity } from '../chosen-security';
import { describePolicy, joinDetails } from '../security-text';
import type { SecurityLookup } from '../use-security-lookup';

type SecurityRowProps = Pick<ListRowProps, 'trailing' | 'onPress'> & { security: ChosenSecurity };

function SecurityRow({ security, ...rowProps }: SecurityRowProps): ReactNode {
  const i18n = useI18n();
  const { symbol, name, isin } = security;
  const policy = getDistributionPolicy(security, useMarketData().priceHistories[symbol]);
  const entry = findCatalogEntry(security);
  // Any listing but Xetra's shows its symbol, so that two listings of one ISIN differ.
  const identifier = entry?.listings[0]?.symbol === symbol ? entry.wkn : symbol;
  return (
    <ListRow
      title={shortenSecurityName(name)}
      details={[joinDetails(describePolicy(policy, i18n), identifier), isin ?? entry?.isin]}
      leading={<SecurityTile name={name} />}
      {...rowProps}
    />
  );
}

type ChoiceProps = { onChoose: (security: ChosenSecurity) => void };

export function ChosenSection({
  security,
  lookup,
  onChoose,
}: ChoiceProps & { security: ChosenSecurity; lookup: SecurityLookup }): ReactNode {
  const { t } = useI18n();
  return (
    <>
      <SectionHeading>{t('lookup.chosenFund')}</SectionHeading>
      <GroupedList>
        <SecurityRow
          security={security}
          trailing={<Icon name="check-circle" color="accent" />}
          onPress={() => onChoose(security)}
        />
        <ListActions>
          <Button
            label={t('lookup.otherListings')}
            icon="chevron-down"
            variant="tonal"
            onPress={() => lookup.searchOtherListings(security)}
          />
        </ListActions>
      </GroupedList>
    </>
  );
}

/** Memoized, because it can have many rows and does not depend on the search text. */
export const KnownSection = memo(function KnownSection({
  securities,
  onChoose,
}: ChoiceProps & { securities: ChosenSecurity[] }): ReactNode {
  const { t } = useI18n();
  const renderedSecurities = useItemsAfterPaint(securities, 4);
  if (securities.length === 0) return null;
  return (
    <>
      <SectionHeading>{t('lookup.knownFunds')}</SectionHeading>
      <GroupedList>
        {renderedSecurities.map((security) => (
          <SecurityRow
            key={security.symbol}
            security={security}
            onPress={() => onChoose(security)}
          />
        ))}
      </GroupedList>
    </>
  );
});
