import { useEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePortfolios, useSession, useStores, useToday } from '@/store/hooks/store-hooks';

import { LookupResult } from './lookup-result';
import type { FundLookup } from './use-fund-lookup';
import type { PlanForm } from '../plan/hooks/use-plan-form';
import { getFund, type Fund } from '../plan/plan-draft';

const MAX_KNOWN_FUND_COUNT = 6;

/** The funds of `portfolio` come first, then those of the other portfolios. */
function listKnownFunds(portfolio: Portfolio, allPortfolios: Portfolio[]): Fund[] {
  const fundsBySymbol = new Map<string, Fund>();
  for (const source of [portfolio, ...allPortfolios]) {
    for (const plan of listPlans(source.grandchildren)) {
      if (!fundsBySymbol.has(plan.symbol)) fundsBySymbol.set(plan.symbol, getFund(source, plan));
    }
  }
  return [...fundsBySymbol.values()].slice(0, MAX_KNOWN_FUND_COUNT);
}

export function FundField({
  portfolio,
  form,
  lookup,
}: {
  portfolio: Portfolio;
  form: PlanForm;
  lookup: FundLookup;
}): ReactNode {
  const { t } = useI18n();
  const { refreshStore } = useStores();
  const allPortfolios = usePortfolios();
  const today = useToday();
  const isOnline = useSession((session) => session.isOnline);
  const { currency } = portfolio;
  const { fund } = form.draft;
  const symbol = fund?.symbol;

  // The preview of a fund in another currency needs its exchange rates before the plan is saved.
  useEffect(() => {
    if (symbol && isOnline)
      void refreshStore
        .getState()
        .refreshPrices({ draftUsage: { symbol, currency, startDate: today } });
  }, [refreshStore, symbol, currency, today, isOnline]);

  function searchFund(): void {
    Keyboard.dismiss();
    if (lookup.text.trim() === '') form.revealErrors('fund');
    lookup.searchFund();
  }

  return (
    <>
      <TextField
        label={t('lookup.label')}
        placeholder={t('lookup.placeholder')}
        value={lookup.text}
        error={lookup.text.trim() === '' ? form.getErrorMessage('fund') : undefined}
        onChangeText={lookup.changeText}
        onSubmitEditing={lookup.searchFund}
        onBlur={lookup.searchFund}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        action={{ label: t('lookup.search'), icon: 'magnify', onPress: searchFund }}
      />
      <LookupResult
        lookup={lookup}
        selectedFund={fund}
        knownFunds={listKnownFunds(portfolio, allPortfolios)}
      />
    </>
  );
}
