import { useState, type ReactNode } from 'react';

import type { Portfolio } from '@/domain/portfolio/portfolio';
import { isOpeningBalance } from '@/domain/portfolio/transaction';
import { findTransactionConflict } from '@/domain/valuation/transaction-conflicts';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useMarketData, useToday } from '@/store/hooks/store-hooks';
import type { PortfolioEdit } from '@/store/portfolio-store';

import { ConfirmationSheet } from '../ui/confirmation-sheet';
import { Notice } from '../ui/notice';

type Save = () => Promise<unknown>;

/** Returns the function that describes how `edited` contradicts a transaction of `originals`, if it does. */
function useConflictText(): (
  originals: Portfolio[],
  edited: Portfolio | null,
) => string | undefined {
  const { t, formatDate, formatMoney } = useI18n();
  const market = { marketData: useMarketData(), today: useToday() };
  return (originals, edited) => {
    const conflict = edited && findTransactionConflict(originals, edited, market);
    if (!conflict) return undefined;
    const { transaction, grandchild, gainCents } = conflict;
    const kind = isOpeningBalance(transaction) ? 'opening_balance' : transaction.kind;
    const cause = t(`conflict.${kind}`, {
      name: grandchild.name,
      date: formatDate(transaction.date),
    });
    const effect = t(gainCents > 0 ? 'conflict.falseGain' : 'conflict.falseLoss', {
      amount: formatMoney(Math.abs(gainCents), edited.currency),
    });
    return `${cause} ${effect}`;
  };
}

/** For an edit that is being confirmed already. Renders nothing without a conflict. */
export function ConflictNotice({
  portfolio,
  edit,
}: {
  portfolio: Portfolio;
  edit: PortfolioEdit;
}): ReactNode {
  const message = useConflictText()([portfolio], edit(portfolio));
  return message !== undefined && <Notice tone="warning" message={message} />;
}

type ConflictConfirmation = {
  conflictSheet: ReactNode;
  /** Runs `save` at once, or after a confirmation if `edited` contradicts a transaction. */
  saveUnlessConflicting: (
    originals: Portfolio[],
    edited: Portfolio | null,
    save: Save,
  ) => Promise<unknown>;
};

export function useConflictConfirmation(): ConflictConfirmation {
  const { t } = useI18n();
  const describeConflict = useConflictText();
  const [pending, setPending] = useState<{ message: string; save: Save }>();

  function confirmSave(save: Save): Promise<unknown> {
    setPending(undefined);
    return save();
  }

  return {
    conflictSheet: pending && (
      <ConfirmationSheet
        title={t('conflict.title')}
        message={pending.message}
        confirmLabel={t('conflict.saveAnyway')}
        confirmIcon="alert-outline"
        isDestructive
        closeLabel={t('editor.keepEditing')}
        onConfirm={() => confirmSave(pending.save)}
        onClose={() => setPending(undefined)}
      />
    ),
    saveUnlessConflicting: async (originals, edited, save) => {
      const message = describeConflict(originals, edited);
      return message === undefined ? save() : setPending({ message, save });
    },
  };
}
