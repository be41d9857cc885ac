import type { ReactNode } from 'react';

import { Paragraph } from '@/components/ui/paragraph';
import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import { listDetachedPlans, listMovablePlans, movePlan } from '@/domain/portfolio/sale-plans';
import type { FundSwitch } from '@/domain/portfolio/transaction';
import { replacePlans } from '@/domain/portfolio/transaction-edits';
import { listUnique } from '@/domain/util/collections';

import { PlansSwitch } from './plans-switch';
import { SaleAmountField, SourceFields } from './sale-fields';
import { TransactionForm, type TransactionProps } from './transaction-form';
import { useDraft } from '../../hooks/use-draft';
import { checkFirstClose } from '../../input/date-validation';
import { ReinvestmentField } from '../../plan/components/reinvestment-field';
import { addsDistributions, hasDistributingSecurity } from '../../plan/reinvestment-choice';
import { getChosenSecurity } from '../../security-search/chosen-security';
import { SecurityField } from '../../security-search/security-field';
import { createSaleDraft, readSaleDraft } from '../sale-draft';

/** Returns the option that was selected when the stored switch moved its plans, if any. */
function findStoredReinvestment({ context, grandchild, stored }: TransactionProps): boolean | null {
  const movedIds = listDetachedPlans(grandchild, stored).map(({ id }) => id);
  const movedPlan = grandchild.plans.find(
    (plan) => movedIds.includes(plan.id) && hasDistributingSecurity(plan, context),
  );
  return movedPlan?.reinvestsDistributions ?? null;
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
    reinvestsDistributions: findStoredReinvestment(props),
    target: stored
      ? getChosenSecurity(portfolio, { symbol: stored.targetSymbol, isin: null })
      : null,
  }));
  const { symbol, date, target } = draft;
  const reading = readSaleDraft(draft, props);
  const { amountCents } = reading;
  const detachedPlans = listDetachedPlans(grandchild, stored);
  const plans = listUnique([
    ...listMovablePlans(replacePlans(grandchild, detachedPlans), draft, context.marketData),
    ...(symbol === stored?.symbol ? detachedPlans : []),
  ]);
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
          reinvestsDistributions: addsDistributions(plan, target, context)
            ? draft.reinvestsDistributions === true
            : plan.reinvestsDistributions,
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
