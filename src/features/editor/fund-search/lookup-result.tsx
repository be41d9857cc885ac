import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { ChoiceList } from '@/components/ui/choice-list';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { getIdentifierKind } from '@/domain/security/identifiers';
import type { PriceHistory } from '@/domain/valuation/market-data';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { Localization } from '@/lib/i18n/localization';
import { useMarketData } from '@/store/hooks/store-hooks';
import { useTheme } from '@/theme/theme-context';

import type { ChosenSecurity } from './chosen-security';
import type { FundLookup } from './use-fund-lookup';

function describeListing({ security, points }: PriceHistory, i18n: Localization): string[] {
  const { close, date } = points.at(-1)!;
  return [
    [security.symbol, security.exchange, security.currency].filter(Boolean).join(' · '),
    i18n.t('lookup.latestClose', {
      price: i18n.formatMoney(close * 100, security.currency),
      date: i18n.formatDate(date, 'medium'),
    }),
  ];
}

type LookupResultProps = {
  lookup: FundLookup;
  selectedFund: ChosenSecurity | null;
  knownFunds: ChosenSecurity[];
};

/** Shows the selected fund, or offers the funds that are already in use. */
function KnownFunds({ lookup, selectedFund, knownFunds }: LookupResultProps): ReactNode {
  const i18n = useI18n();
  const { priceHistories } = useMarketData();
  const selectedHistory = selectedFund && priceHistories[selectedFund.symbol];
  const funds = selectedFund ? [selectedFund] : knownFunds;
  if (funds.length === 0) return null;
  const label = i18n.t('lookup.knownFunds');
  const choices = (
    <ChoiceList
      label={label}
      options={funds.map((fund, index) => ({
        value: index,
        label: fund.name,
        details: selectedHistory ? describeListing(selectedHistory, i18n) : [fund.symbol],
      }))}
      value={selectedFund ? 0 : undefined}
      onChange={(index) => lookup.selectKnownFund(funds[index]!)}
    />
  );
  return selectedFund ? choices : <Field label={label}>{choices}</Field>;
}

export function LookupResult(props: LookupResultProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { colors } = useTheme();
  const { state, searchFund, selectListing } = props.lookup;

  switch (state.status) {
    case 'idle':
      return <KnownFunds {...props} />;
    case 'searching':
      return (
        <GroupedList>
          <ListRow
            title={t('lookup.searching')}
            details={[state.query]}
            trailing={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
        </GroupedList>
      );
    case 'not_found':
      return (
        <Notice
          tone="warning"
          title={t('lookup.notFound')}
          message={t(`notFoundHint.${getIdentifierKind(state.query)}`)}
        />
      );
    case 'busy':
    case 'unreachable':
      return (
        <Notice
          tone="warning"
          icon={state.status === 'busy' ? 'timer-sand' : 'cloud-off-outline'}
          title={t(`lookup.${state.status}`)}
          message={t(`lookup.${state.status}Message`)}
        >
          <Button
            label={t('common.tryAgain')}
            icon="refresh"
            variant="quiet"
            isCompact
            onPress={searchFund}
          />
        </Notice>
      );
    case 'found': {
      const { listings, query } = state;
      const label = t('lookup.chooseListing');
      const choices = (
        <ChoiceList
          label={label}
          options={listings.map((listing, index) => ({
            value: index,
            label: listing.security.name,
            details: describeListing(listing, i18n),
          }))}
          value={listings.findIndex(
            ({ security }) => security.symbol === props.selectedFund?.symbol,
          )}
          onChange={(index) => selectListing(listings[index]!, query)}
        />
      );
      return listings.length === 1 ? choices : <Field label={label}>{choices}</Field>;
    }
  }
}
