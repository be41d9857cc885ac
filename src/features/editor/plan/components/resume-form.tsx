import { useState, type ReactNode } from 'react';

import { MonthField } from '@/components/ui/month-field';
import { Notice } from '@/components/ui/notice';
import { Paragraph } from '@/components/ui/paragraph';
import { getFirstIdleMonth, resumePlan } from '@/domain/plan/plan-edits';
import { findNextPurchase, getFirstOpenMonth } from '@/domain/plan/schedule';
import { getLaterDate } from '@/domain/util/iso-date';
import { describeAmount } from '@/lib/plan-text';

import { checkPlanMonth } from '../change-draft';
import { HistoryForm, type StoredPlanProps } from './history-form';

/** Continues a plan that has ended or has an open pause. */
export function ResumeForm(props: StoredPlanProps): ReactNode {
  const { plan } = props;
  const { today, i18n } = props.context;
  const { t, formatMonth } = i18n;
  const firstIdleMonth = getFirstIdleMonth(plan, today);
  const [month, setMonth] = useState(getLaterDate(getFirstOpenMonth(plan, today), firstIdleMonth));
  const resumedPlan = resumePlan(plan, month, today);
  const runningPlans = props.grandchild.plans.filter(
    (other) => other.id !== plan.id && other.kind === 'monthly' && findNextPurchase(other, today),
  );
  const error =
    month < firstIdleMonth
      ? t('planError.resume_too_early', { month: formatMonth(firstIdleMonth) })
      : checkPlanMonth(resumedPlan, month, props.context);
  return (
    <HistoryForm
      {...props}
      action="resume"
      draft={month}
      editedPlan={error ? undefined : resumedPlan}
    >
      <Paragraph variant="label">{t('planHistory.resumeMessage')}</Paragraph>
      <MonthField
        label={t('planHistory.fromMonth')}
        value={month}
        firstMonth={firstIdleMonth}
        error={error}
        onChange={setMonth}
      />
      {runningPlans.length > 0 && (
        <Notice
          tone="neutral"
          message={t('planHistory.alsoRunning')}
          details={runningPlans.map((other) => describeAmount(other, props.context))}
        />
      )}
    </HistoryForm>
  );
}
