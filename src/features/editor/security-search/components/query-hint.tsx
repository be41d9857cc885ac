import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import { useAnnouncement } from '@/components/ui/use-announcement';
import type { SecurityQuery } from '@/domain/security/security-query';
import { useI18n } from '@/lib/i18n/i18n-context';

import { SearchPanel } from './search-panel';

type QueryHintProps = {
  query: SecurityQuery;
  /** True when securities are listed below, which replace the empty state. */
  hasSuggestions: boolean;
};

/** Names the next step for a query without a catalog match. */
export function QueryHint({ query, hasSuggestions }: QueryHintProps): ReactNode {
  const { t } = useI18n();
  const isMistyped = query.kind === 'mistyped_isin';
  useAnnouncement(isMistyped ? t('lookup.typo') : undefined);

  if (isMistyped)
    return <Notice tone="warning" title={t('lookup.typo')} message={t('lookup.typoMessage')} />;
  if (query.kind !== 'empty')
    return <Paragraph variant="label">{t('lookup.noCatalogMatch')}</Paragraph>;
  if (hasSuggestions) return null;
  return (
    <SearchPanel icon="magnify" title={t('lookup.emptyTitle')} message={t('lookup.emptyMessage')} />
  );
}
