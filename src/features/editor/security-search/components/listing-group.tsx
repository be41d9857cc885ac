import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { shortenSecurityName } from '@/domain/security/security-name';
import type { PriceHistory } from '@/domain/valuation/market-data';
import { useI18n } from '@/lib/i18n/i18n-context';

import { DetailLines } from './detail-lines';
import type { Listing } from '../listing-choice';
import {
  describeCoverage,
  describeLatestClose,
  describeListing,
  joinDetails,
} from '../security-text';
import type { SecurityLookup } from '../use-security-lookup';

type OtherListingRowProps = { history: PriceHistory; onPress: () => void };

function OtherListingRow({ history, onPress }: OtherListingRowProps): ReactNode {
  const i18n = useI18n();
  const { symbol, exchange, currency } = history.security;
  return (
    <ListRow title={joinDetails(symbol, exchange, currency)} onPress={onPress}>
      <DetailLines
        lines={[describeLatestClose(history, i18n), ...describeCoverage(history, i18n)]}
      />
    </ListRow>
  );
}

type ListingGroupProps = {
  listings: Listing[];
  lookup: SecurityLookup;
  isInitiallyExpanded: boolean;
};

/** One security with its preferred listing. The other listings are collapsed below it. */
export function ListingGroup({
  listings,
  lookup,
  isInitiallyExpanded,
}: ListingGroupProps): ReactNode {
  const i18n = useI18n();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const preferredListing = listings[0]!;
  const { security, history } = preferredListing;
  const otherListings = listings.slice(1);
  const coverageLines = isExpanded ? describeCoverage(history, i18n) : [];
  const chooseFirstRow = isExpanded ? lookup.chooseListing : lookup.chooseSecurity;
  const name = shortenSecurityName(security.name);
  return (
    <GroupedList>
      <ListRow title={name} onPress={() => chooseFirstRow(preferredListing)}>
        <DetailLines
          lines={[...describeListing(security, history, i18n), ...coverageLines, security.isin]}
        />
      </ListRow>
      {isExpanded &&
        otherListings.map((listing) => (
          <OtherListingRow
            key={listing.security.symbol}
            history={listing.history}
            onPress={() => lookup.chooseListing(listing)}
          />
        ))}
      {!isExpanded && otherListings.length > 0 && (
        <ListActions>
          <Button
            label={i18n.t('lookup.otherListings')}
            spokenLabel={i18n.t('lookup.otherListingsOf', { name })}
            icon="chevron-down"
            variant="tonal"
            onPress={() => setIsExpanded(true)}
          />
        </ListActions>
      )}
    </GroupedList>
  );
}
