import type { ReactNode } from 'react';

import { Paragraph } from '@/components/ui/paragraph';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import type { FundSwitch } from '@/domain/portfolio/transaction';
import { detachPlans, listRunningPlans, movePlan } from '@/domain/portfolio/transaction-edits';

import { RunningPlansSwitch, SaleAmountField, SourceFields } from './sale-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { getChosenSecurity } from '../../fund-search/chosen-security';
import { FundField } from '../../fund-search/fund-field';
import { useDraft } from '../../hooks/use-draft';
import { checkFirstClose } from '../../input/date-validation';
import { ReinvestmentField } from '../../plan/components/reinvestment-field';
import { addsDistributions } from '../../plan/plan-validation';
import { createSaleDraft, readSaleDraft } from '../sale-draft';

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
  const plans = listRunningPlans(detachPlans(grandchild, id), symbol, date);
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
      changedPlans={movedPlans.map((plan) => ({
        ...movePlan(plan, target!, date),
        reinvestsDistributions: draft.reinvestsDistributions ?? plan.reinvestsDistributions,
      }))}
      newSecurity={target}
    >
      <Paragraph variant="label">{t('fundSwitch.message')}</Paragraph>
      <SourceFields {...fieldProps} label={t('fundSwitch.source')} />
      <FundField
        startDate={draft.date}
        label={t('fundSwitch.target')}
        portfolio={portfolio}
        value={target}
        error={targetError}
        onChange={(security) => updateDraft({ target: security })}
      />
      <SaleAmountField {...fieldProps} label={t('fundSwitch.amount')} />
      <RunningPlansSwitch
        {...fieldProps}
        label={t('fundSwitch.movePlans', { count: plans.length })}
        plans={plans}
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
