import { useState, type ReactNode } from 'react';

import { ChoiceList } from '@/components/ui/choice-list';
import { ConfirmationSheet } from '@/components/ui/confirmation-sheet';
import { PickerField } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { SheetModal } from '@/components/ui/sheet-modal';
import { PORTFOLIO_CURRENCIES, type PortfolioCurrency } from '@/domain/portfolio/currency';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { getStatedCents } from '@/domain/portfolio/transaction';
import { useI18n } from '@/lib/i18n/i18n-context';

import { usePortfolioEdit } from '../../hooks/use-portfolio-edit';

function findFirstAmountCents({ grandchildren }: Portfolio): number | undefined {
  return grandchildren
    .flatMap(({ plans, transactions }) => [
      ...plans.map(({ amountCents }) => amountCents),
      ...transactions.map(getStatedCents),
    ])
    .find((cents) => cents > 0);
}

export function CurrencyField({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatShortMoney } = useI18n();
  const { saveEdit, errorMessage } = usePortfolioEdit(portfolio);
  const [isOpen, setIsOpen] = useState(false);
  const [unconfirmedCurrency, setUnconfirmedCurrency] = useState<PortfolioCurrency | null>(null);
  const exampleCents = findFirstAmountCents(portfolio);

  function closeSheet(): void {
    setIsOpen(false);
    setUnconfirmedCurrency(null);
  }

  function saveCurrency(currency: PortfolioCurrency): void {
    closeSheet();
    void saveEdit((current) => ({ ...current, currency }));
  }

  function selectCurrency(currency: PortfolioCurrency): void {
    if (exampleCents && currency !== portfolio.currency) setUnconfirmedCurrency(currency);
    else saveCurrency(currency);
  }

  const sheet =
    exampleCents && unconfirmedCurrency ? (
      <ConfirmationSheet
        title={t('editor.changeCurrencyTitle')}
        message={t('editor.changeCurrencyMessage', {
          previous: formatShortMoney(exampleCents, portfolio.currency),
          amount: formatShortMoney(exampleCents, unconfirmedCurrency),
        })}
        confirmLabel={t('editor.changeCurrency')}
        onConfirm={() => saveCurrency(unconfirmedCurrency)}
        onClose={closeSheet}
      />
    ) : (
      <Sheet title={t('editor.currency')} onClose={closeSheet}>
        <ChoiceList
          label={t('editor.currency')}
          options={PORTFOLIO_CURRENCIES.map((value) => ({ value, label: t(`currency.${value}`) }))}
          value={portfolio.currency}
          onChange={selectCurrency}
        />
      </Sheet>
    );

  return (
    <PickerField
      label={t('editor.currency')}
      valueText={t(`currency.${portfolio.currency}`)}
      error={errorMessage}
      onOpen={() => setIsOpen(true)}
    >
      {isOpen && (
        <SheetModal label={t('editor.currency')} onClose={closeSheet}>
          {sheet}
        </SheetModal>
      )}
    </PickerField>
  );
}
