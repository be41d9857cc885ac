import type { ReactNode } from 'react';

import { Paragraph } from '@/components/ui/paragraph';
import type { Plan } from '@/domain/plan/plan';
import { getShortSecurityName, type Grandchild } from '@/domain/portfolio/portfolio';
import type { FundSwitch } from '@/domain/portfolio/transaction';
import {
  listDetachedPlans,
  listLaterPlans,
  listRunningPlans,
  movePlan,
  replacePlans,
} from '@/domain/portfolio/transaction-edits';
import { getLaterDate } from '@/domain/util/iso-date';

import { PlansSwitch } from './plans-switch';
import { SaleAmountField, SourceFields } from './sale-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { useDraft } from '../../hooks/use-draft';
import type { EditorContext } from '../../hooks/use-editor-context';
import { checkFirstClose } from '../../input/date-validation';
import { ReinvestmentField } from '../../plan/components/reinvestment-field';
import { addsDistributions } from '../../plan/reinvestment-choice';
import { getChosenSecurity } from '../../security-search/chosen-security';
import { SecurityField } from '../../security-search/security-field';
import { createSaleDraft, readSaleDraft, type SaleDraft } from '../sale-draft';

/** Of the plans that start after the switch, those that have not bought the security can move too. */
function listMovablePlans(
  grandchild: Grandchild,
  { symbol, date }: SaleDraft,
  { marketData, today }: EditorContext,
): Plan[] {
  const lastTradingDate = marketData.priceHistories[symbol]?.staleSince ?? today;
  return [
    ...listRunningPlans(grandchild, symbol, date),
    ...listLaterPlans(grandchild, symbol, getLaterDate(date, lastTradingDate)),
  ];
}

export function FundSwitchForm({
  symbol: initialSymbol,
  ...props
}: TransactionProps<FundSwitch> & { symbol: string }): ReactNode {
  const { context, grandchild, id, stored } = props;
  const { portfolio } = context;
  const { t } = context.i18n;
  const [draft, updateDraft] = useDraft(() => ({
    ...createSaleDraft(props, initialSymbol, true),
    reinvestsDistributions: null as boolean | null,
    target: stored
      ? getChosenSecurity(portfolio, { symbol: stored.targetSymbol, isin: null })
      : null,
  }));
  const { symbol, date, target } = draft;
  const reading = readSaleDraft(draft, props);
  const { amountCents } = reading;
  const detachedPlans = listDetachedPlans(grandchild, stored);
  const plans = listMovablePlans(replacePlans(grandchild, detachedPlans), draft, context);
  const fieldProps = { context, grandchild, draft, reading, onChange: updateDraft };

  function checkTarget(): string | undefined {
    if (!target) return t('planError.fund_missing');
    return target.symbol === symbol
      ? t('fundSwitch.sameFund')
      : checkFirstClose(target.symbol, date, context);
  }

  const movedPlans = target && draft.affectsPlans ? plans : [];
  const needsChoice = movedPlans.some((plan) => addsDistributions(plan, target, context));
  const lacksChoice = needsChoice && draft.reinvestsDistributions === null;
  const targetError = checkTarget();
  return (
    <TransactionForm
      {...props}
      title={t('fundSwitch.title')}
      securityName={getShortSecurityName(portfolio, symbol)}
      saveLabel={t('fundSwitch.save')}
      draft={draft}
      transaction={
        amountCents && target && !targetError && !lacksChoice
          ? { id, kind: 'fund_switch', date, symbol, amountCents, targetSymbol: target.symbol }
          : undefined
      }
      changedPlans={[
        ...detachedPlans,
        ...movedPlans.map((plan) => ({
          ...movePlan(plan, target!, date),
          reinvestsDistributions: draft.reinvestsDistributions ?? plan.reinvestsDistributions,
        })),
      ]}
      newSecurity={target}
    >
      <Paragraph variant="label">{t('fundSwitch.message')}</Paragraph>
      <SourceFields {...fieldProps} label={t('fundSwitch.source')} />
      <SecurityField
        startDate={draft.date}
        label={t('fundSwitch.target')}
        portfolio={portfolio}
        value={target}
        error={targetError}
        onChange={(security) => updateDraft({ target: security })}
      />
      <SaleAmountField {...fieldProps} label={t('fundSwitch.amount')} />
      <PlansSwitch
        context={context}
        label={t('fundSwitch.movePlans', { count: plans.length })}
        plans={plans}
        isOn={draft.affectsPlans}
        onChange={(affectsPlans) => updateDraft({ affectsPlans })}
      />
      {needsChoice && (
        <ReinvestmentField
          value={draft.reinvestsDistributions}
          onChange={(reinvestsDistributions) => updateDraft({ reinvestsDistributions })}
        />
      )}
    </TransactionForm>
  );
}
