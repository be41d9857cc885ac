import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { hasEnded } from '@/domain/plan/schedule';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import { listDetachedPlans, listRunningPlans } from '@/domain/portfolio/sale-plans';
import type { Withdrawal } from '@/domain/portfolio/transaction';
import { replacePlans } from '@/domain/portfolio/transaction-edits';

import { PlansSwitch } from './plans-switch';
import { SaleAmountField, SourceFields } from './sale-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { useDraft } from '../../hooks/use-draft';
import { readNoteInput } from '../../input/name-validation';
import { createSaleDraft, readSaleDraft } from '../sale-draft';

export function WithdrawalForm({
  symbol: initialSymbol,
  ...props
}: TransactionProps<Withdrawal> & { symbol: string }): ReactNode {
  const { context, grandchild, id, stored } = props;
  const { t } = context.i18n;
  const [draft, updateDraft] = useDraft(() => ({
    ...createSaleDraft(props, initialSymbol, stored?.closesPosition ?? false),
    noteText: stored?.note ?? '',
  }));
  const { symbol, date, closesPosition } = draft;
  const reading = readSaleDraft(draft, props);
  const { amountCents } = reading;
  const note = readNoteInput(draft.noteText, t);
  const detachedPlans = listDetachedPlans(grandchild, stored);
  // An end that has passed is a stated fact, which an earlier sale does not replace.
  const runningPlans = listRunningPlans(replacePlans(grandchild, detachedPlans), draft).filter(
    (plan) => !hasEnded(plan, context.today),
  );
  // A plan that ended with the stored sale goes on only when its switch is turned off.
  const plans = closesPosition
    ? runningPlans
    : runningPlans.filter((plan) => detachedPlans.includes(plan));
  const endedPlans = draft.affectsPlans ? plans.map((plan) => ({ ...plan, endDate: date })) : [];
  const fieldProps = { context, grandchild, draft, reading, onChange: updateDraft };

  return (
    <TransactionForm
      {...props}
      title={t('withdrawal.title')}
      securityName={getShortSecurityName(context.portfolio, symbol)}
      saveLabel={t('withdrawal.save')}
      draft={draft}
      transaction={
        amountCents && note.ok
          ? { id, kind: 'withdrawal', date, symbol, amountCents, closesPosition, note: note.value }
          : undefined
      }
      changedPlans={[...detachedPlans, ...endedPlans]}
    >
      <SourceFields {...fieldProps} label={t('withdrawal.source')} />
      <SegmentedControl
        label={t('withdrawal.extent')}
        options={[
          { value: 'part', label: t('withdrawal.part') },
          { value: 'everything', label: t('withdrawal.everything') },
        ]}
        value={closesPosition ? 'everything' : 'part'}
        onChange={(extent) => updateDraft({ closesPosition: extent === 'everything' })}
      />
      <SaleAmountField {...fieldProps} label={t('withdrawal.amount')} />
      <TextField
        label={t('planEditor.note')}
        placeholder={t('withdrawal.notePlaceholder')}
        value={draft.noteText}
        error={note.ok ? undefined : note.error}
        onChangeText={(noteText) => updateDraft({ noteText })}
      />
      <PlansSwitch
        context={context}
        label={t('withdrawal.endPlans', { count: plans.length })}
        plans={plans}
        isOn={draft.affectsPlans}
        onChange={(affectsPlans) => updateDraft({ affectsPlans })}
      />
    </TransactionForm>
  );
}
