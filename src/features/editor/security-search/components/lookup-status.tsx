import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/heading';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { SecurityQuery } from '@/domain/security/security-query';
import { useI18n } from '@/lib/i18n/i18n-context';

import { ListingGroup } from './listing-group';
import { ResultsSkeleton } from './results-skeleton';
import { SearchPanel } from './search-panel';
import type { SecurityLookup } from '../use-security-lookup';

const ERROR_ICONS = {
  unreachable: 'cloud-off-outline',
  busy: 'timer-sand',
  noPrices: 'chart-line',
} as const;

type LookupStatusProps = {
  lookup: SecurityLookup;
  query: SecurityQuery;
  hasCatalogMatches: boolean;
};

/** The progress, the results or the failure of a request to the provider. */
export function LookupStatus({ lookup, query, hasCatalogMatches }: LookupStatusProps): ReactNode {
  const { t } = useI18n();
  const { state } = lookup;
  useAnnouncement(state.status === 'found' ? t('lookup.results') : undefined);

  switch (state.status) {
    case 'idle':
    case 'loading_entry':
      return null;
    case 'searching':
      return <ResultsSkeleton />;
    case 'not_found': {
      if (hasCatalogMatches) return <Notice message={t('lookup.noFurtherResults')} />;
      const hintKind = query.kind === 'isin' || query.kind === 'wkn' ? query.kind : 'name';
      return (
        <SearchPanel
          icon="magnify-close"
          title={t('lookup.notFound')}
          message={t(`notFoundHint.${hintKind}`)}
        />
      );
    }
    case 'failed':
      return (
        <SearchPanel
          tone="warning"
          icon={ERROR_ICONS[state.error]}
          title={t(`lookup.${state.error}`)}
          message={t(`lookup.${state.error}Message`)}
        >
          <Button
            label={t('common.tryAgain')}
            icon="refresh"
            variant="primary"
            onPress={state.retryLookup}
          />
        </SearchPanel>
      );
    case 'found':
      return (
        <Column testID="search-results" gap="lg">
          <SectionHeading>{t('lookup.results')}</SectionHeading>
          {state.groups.map((listings) => (
            <ListingGroup
              key={listings[0]!.security.symbol}
              listings={listings}
              lookup={lookup}
              isInitiallyExpanded={state.isExpanded}
            />
          ))}
        </Column>
      );
  }
}
