import { useState, type ReactNode } from 'react';

import { MonthField } from '@/components/ui/month-field';
import { Paragraph } from '@/components/ui/paragraph';
import { getFirstIdleMonth, resumePlan } from '@/domain/plan/plan-edits';
import { getFirstOpenMonth } from '@/domain/plan/schedule';
import { getLaterDate } from '@/domain/util/iso-date';

import { HistoryForm, type StoredPlanProps } from './history-form';

/** Continues a plan that has ended or has an open pause. */
export function ResumeForm(props: StoredPlanProps): ReactNode {
  const { plan } = props;
  const { today, i18n } = props.context;
  const { t, formatMonth } = i18n;
  const firstIdleMonth = getFirstIdleMonth(plan, today);
  const [month, setMonth] = useState(getLaterDate(getFirstOpenMonth(plan, today), firstIdleMonth));
  const error =
    month < firstIdleMonth
      ? t('planError.resume_too_early', { month: formatMonth(firstIdleMonth) })
      : undefined;
  return (
    <HistoryForm
      {...props}
      action="resume"
      draft={month}
      editedPlan={error ? undefined : resumePlan(plan, month, today)}
    >
      <Paragraph variant="label">{t('planHistory.resumeMessage')}</Paragraph>
      <MonthField
        label={t('planHistory.fromMonth')}
        value={month}
        firstMonth={firstIdleMonth}
        error={error}
        onChange={setMonth}
      />
    </HistoryForm>
  );
}
