import { useState, type ReactNode } from 'react';

import { TransactionButton } from '@/components/portfolio/transaction-button';
import { Button } from '@/components/ui/button';
import type { Grandchild, Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';

import { GrandchildSheet } from '../../grandchild/components/grandchild-sheet';
import type { StartDateError } from '../plan-validation';

type StartDateRemedyProps = {
  portfolio: Portfolio;
  grandchild: Grandchild;
  remedy: StartDateError['remedy'];
};

export function StartDateRemedy({
  portfolio,
  grandchild,
  remedy,
}: StartDateRemedyProps): ReactNode {
  const { t } = useI18n();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {remedy === 'birth_date' && (
        <Button
          label={t('editor.enterBirthDate')}
          icon="cake-variant-outline"
          variant="tonal"
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {remedy === 'opening_balance' && (
        <TransactionButton
          portfolioId={portfolio.id}
          grandchildId={grandchild.id}
          form="opening_balance"
          variant="tonal"
        />
      )}
      {isSheetOpen && (
        <GrandchildSheet
          portfolio={portfolio}
          grandchild={grandchild}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
