import { use, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Field, useInputBoxStyle } from '@/components/ui/field';
import { Column } from '@/components/ui/flex';
import { FormContext } from '@/components/ui/form-context';
import { Icon } from '@/components/ui/icon';
import { ThemedText } from '@/components/ui/themed-text';
import { Touchable } from '@/components/ui/touchable';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { shortenSecurityName } from '@/domain/security/security-name';
import type { IsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useMarketData, useStores } from '@/store/hooks/store-hooks';
import { spacing } from '@/theme/metrics';

import type { ChosenSecurity } from './chosen-security';
import { DetailLines } from './components/detail-lines';
import { SecuritySearchModal } from './security-search-modal';
import { describeListing } from './security-text';

type SecurityFieldProps = {
  label?: string;
  portfolio: Portfolio;
  /** A listing whose history covers this date is preferred. Defaults to today. */
  startDate?: IsoDate;
  value: ChosenSecurity | null;
  error: string | undefined;
  onChange: (security: ChosenSecurity) => void;
};

export function SecurityField(props: SecurityFieldProps): ReactNode {
  const i18n = useI18n();
  const { label = i18n.t('lookup.fund'), portfolio, startDate, value, error, onChange } = props;
  const { refreshStore } = useStores();
  const { priceHistories } = useMarketData();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const form = use(FormContext);
  const shownError = form && !form.hasFailedSubmission && !value ? undefined : error;
  const boxStyle = useInputBoxStyle(shownError);
  const title = value ? shortenSecurityName(value.name) : i18n.t('lookup.chooseSecurity');
  const details = value ? describeListing(value, priceHistories[value.symbol], i18n) : [];

  function openSearch(): void {
    Keyboard.dismiss();
    setIsSearchOpen(true);
  }

  function chooseSecurity(security: ChosenSecurity): void {
    setIsSearchOpen(false);
    if (security.symbol !== value?.symbol) onChange(security);
    void refreshStore.getState().loadDraftSecurity(security.symbol, portfolio.currency);
  }

  return (
    <Field label={label} error={shownError}>
      <Touchable
        aria-label={`${label}: ${[title, ...details].join(', ')}`}
        testID="security-field"
        onPress={openSearch}
        style={boxStyle}
      >
        <Column isFlexible style={styles.value}>
          <ThemedText
            variant={value ? 'bodyStrong' : 'body'}
            color={value ? 'onSurface' : 'onSurfaceVariant'}
          >
            {title}
          </ThemedText>
          <DetailLines lines={details} />
        </Column>
        <Icon name="magnify" />
      </Touchable>
      {isSearchOpen && (
        <SecuritySearchModal
          portfolio={portfolio}
          startDate={startDate}
          chosenSecurity={value}
          onChoose={chooseSecurity}
          onClose={() => setIsSearchOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { paddingVertical: spacing.md },
});
