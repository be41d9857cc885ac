import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { listPlanSecurities } from '@/domain/plan/plan';
import { listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { usePortfolios, useStores } from '@/store/hooks/store-hooks';

import { getChosenSecurity, type ChosenSecurity } from './chosen-security';
import { LookupResult } from './lookup-result';
import { useFundLookup } from './use-fund-lookup';

const MAX_KNOWN_SECURITY_COUNT = 6;

function listKnownSecurities(portfolios: Portfolio[]): ChosenSecurity[] {
  const securities = portfolios.flatMap((portfolio) =>
    listPlans(portfolio.grandchildren)
      .flatMap(listPlanSecurities)
      .map((id) => getChosenSecurity(portfolio, id)),
  );
  return [...new Map(securities.map((security) => [security.symbol, security])).values()].slice(
    0,
    MAX_KNOWN_SECURITY_COUNT,
  );
}

type FundFieldProps = {
  label?: string;
  portfolio: Portfolio;
  value: ChosenSecurity | null;
  error: string | undefined;
  onChange: (security: ChosenSecurity | null) => void;
};

export function FundField({ label, portfolio, value, error, onChange }: FundFieldProps): ReactNode {
  const { t } = useI18n();
  const { refreshStore } = useStores();
  const knownSecurities = listKnownSecurities([portfolio, ...usePortfolios()]);
  const lookup = useFundLookup(value, portfolio.currency, (security) => {
    onChange(security);
    if (security)
      void refreshStore.getState().loadDraftSecurity(security.symbol, portfolio.currency);
  });

  function searchFund(): void {
    Keyboard.dismiss();
    lookup.searchFund();
  }

  return (
    <>
      <TextField
        label={label ?? t('lookup.label')}
        placeholder={t('lookup.placeholder')}
        value={lookup.text}
        error={error}
        onChangeText={lookup.changeText}
        onSubmitEditing={lookup.searchFund}
        onBlur={lookup.searchFund}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        action={{ label: t('lookup.search'), icon: 'magnify', onPress: searchFund }}
      />
      <LookupResult lookup={lookup} selectedFund={value} knownFunds={knownSecurities} />
    </>
  );
}
