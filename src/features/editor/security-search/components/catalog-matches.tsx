import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { SecurityTile } from '@/components/portfolio/security-tile';
import { Button } from '@/components/ui/button';
import { GroupedList, ListActions } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/heading';
import { ListRow } from '@/components/ui/list-row';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { CatalogEntry } from '@/domain/security/catalog';
import { shortenSecurityName } from '@/domain/security/security-name';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useTheme } from '@/theme/theme-context';

import { describePolicy, joinDetails } from '../security-text';
import type { SecurityLookup } from '../use-security-lookup';

/** Bounds what each keystroke renders. */
const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

type CatalogMatchesProps = {
  queryText: string;
  matches: CatalogEntry[];
  lookup: SecurityLookup;
  hasHeading: boolean;
};

export function CatalogMatches({
  queryText,
  matches,
  lookup,
  hasHeading,
}: CatalogMatchesProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { colors } = useTheme();
  const [pagination, setPagination] = useState({ queryText, rowCount: INITIAL_ROW_COUNT });
  const rowCount = pagination.queryText === queryText ? pagination.rowCount : INITIAL_ROW_COUNT;
  const { state } = lookup;
  const loadingEntry = state.status === 'loading_entry' ? state.entry : undefined;
  const foundListings = state.status === 'found' ? state.groups.flat() : [];
  const entries = matches.filter(
    ({ isin }) => !foundListings.some(({ security }) => security.isin === isin),
  );
  useAnnouncement(loadingEntry && t('lookup.loadingPrices'));
  if (entries.length === 0) return null;

  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  return (
    <Column testID="catalog-matches" gap="lg">
      {hasHeading && <SectionHeading>{t('lookup.catalogMatches')}</SectionHeading>}
      <GroupedList>
        {entries.slice(0, rowCount).map((entry) => (
          <ListRow
            key={entry.isin}
            title={shortenSecurityName(entry.name)}
            details={[
              joinDetails(describePolicy(entry.policy, i18n), entry.wkn),
              entry === loadingEntry ? t('lookup.loadingPrices') : entry.isin,
            ]}
            leading={<SecurityTile name={entry.name} />}
            trailing={entry === loadingEntry ? spinner : undefined}
            onPress={() => lookup.chooseEntry(entry)}
          />
        ))}
        {entries.length > rowCount && (
          <ListActions>
            <Button
              label={t('common.showMore')}
              icon="chevron-down"
              variant="tonal"
              onPress={() => setPagination({ queryText, rowCount: rowCount + PAGE_SIZE })}
            />
          </ListActions>
        )}
      </GroupedList>
    </Column>
  );
}
