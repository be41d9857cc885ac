import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

import { HeaderButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Page } from '@/components/ui/page';
import { SheetModal } from '@/components/ui/sheet-modal';
import { TextField } from '@/components/ui/text-field';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { buildSearchIndex, searchCatalog } from '@/domain/security/catalog-search';
import { parseSecurityQuery } from '@/domain/security/security-query';
import type { IsoDate } from '@/domain/util/iso-date';
import { runAfterPaint } from '@/lib/after-paint';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePortfolios, useToday } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';

import type { ChosenSecurity } from './chosen-security';
import { CatalogMatches } from './components/catalog-matches';
import { ChosenSection, KnownSection } from './components/known-sections';
import { LookupStatus } from './components/lookup-status';
import { QueryHint } from './components/query-hint';
import { listKnownSecurities, listPortfolioSecurities } from './known-securities';
import { useSecurityLookup } from './use-security-lookup';

type SecuritySearchModalProps = {
  portfolio: Portfolio;
  startDate: IsoDate | undefined;
  chosenSecurity: ChosenSecurity | null;
  onChoose: (security: ChosenSecurity) => void;
  onClose: () => void;
};

/** The full-screen search. It is open while it is mounted. */
export function SecuritySearchModal(props: SecuritySearchModalProps): ReactNode {
  const today = useToday();
  const { portfolio, startDate = today, chosenSecurity, onChoose, onClose } = props;
  const { t } = useI18n();
  const { isStacked } = useLayout();
  const portfolios = usePortfolios();
  const portfolioSecurities = useMemo(() => listPortfolioSecurities(portfolio), [portfolio]);
  const knownSecurities = useMemo(
    () =>
      listKnownSecurities([portfolio, ...portfolios]).filter(
        ({ symbol }) => symbol !== chosenSecurity?.symbol,
      ),
    [portfolio, portfolios, chosenSecurity],
  );
  const scrollView = useRef<ScrollView>(null);
  const [text, setText] = useState('');
  const query = parseSecurityQuery(text);
  const matches = searchCatalog(query);
  const lookup = useSecurityLookup(
    { portfolioSecurities, queryText: query.text, currency: portfolio.currency, startDate, today },
    onChoose,
  );
  const hasStatus = lookup.state.status !== 'idle' && lookup.state.status !== 'loading_entry';
  const canSearch = query.kind !== 'empty' && query.kind !== 'mistyped_isin';

  useEffect(() => runAfterPaint(buildSearchIndex), []);

  // The status renders at the top, while the control that caused it can be far below.
  useEffect(() => {
    if (!hasStatus) return;
    Keyboard.dismiss();
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [hasStatus]);

  function changeText(newText: string): void {
    setText(newText);
    lookup.resetLookup();
  }

  function searchProvider(): void {
    if (canSearch && lookup.state.status !== 'searching') void lookup.searchProvider(query);
  }

  const searchAction = {
    label: t('lookup.search'),
    icon: 'magnify',
    onPress: searchProvider,
  } as const;
  return (
    <SheetModal label={t('lookup.title')} onClose={onClose}>
      <Column isFlexible onAccessibilityEscape={onClose}>
        <Page
          header={<HeaderButton label={t('common.cancel')} icon="close" onPress={onClose} />}
          scrollRef={scrollView}
        >
          <PageTitle>{t('lookup.title')}</PageTitle>
          <TextField
            label={t('lookup.label')}
            placeholder={t('lookup.placeholder')}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={searchProvider}
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="search"
            action={canSearch && !isStacked ? searchAction : undefined}
          />
          <LookupStatus lookup={lookup} query={query} hasCatalogMatches={matches.length > 0} />
          <CatalogMatches
            queryText={query.text}
            matches={matches}
            lookup={lookup}
            hasHeading={hasStatus}
          />
          {!hasStatus && matches.length === 0 && (
            <QueryHint
              query={query}
              hasSuggestions={chosenSecurity !== null || knownSecurities.length > 0}
            />
          )}
          {!hasStatus && canSearch && (
            <Button label={t('lookup.searchAll')} icon="web" onPress={searchProvider} />
          )}
          {!hasStatus && chosenSecurity && query.kind === 'empty' && (
            <ChosenSection security={chosenSecurity} lookup={lookup} onChoose={onChoose} />
          )}
          <KnownSection securities={knownSecurities} onChoose={onChoose} />
        </Page>
      </Column>
    </SheetModal>
  );
}
