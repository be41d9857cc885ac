import { useState, type ReactNode } from 'react';

import { DateField } from '@/components/ui/date-field';
import { Paragraph } from '@/components/ui/paragraph';
import { getLaterDate } from '@/domain/util/iso-date';

import { HistoryForm, type StoredPlanProps } from './history-form';

export function EndForm(props: StoredPlanProps): ReactNode {
  const { context, plan } = props;
  const { t } = context.i18n;
  const [endDate, setEndDate] = useState(
    plan.endDate ?? getLaterDate(context.today, plan.startDate),
  );
  const error = endDate < plan.startDate ? t('planError.end_before_start') : undefined;
  return (
    <HistoryForm
      {...props}
      action="end"
      draft={endDate}
      editedPlan={error ? undefined : { ...plan, endDate }}
      planWithoutLine={plan.endDate === null ? undefined : { ...plan, endDate: null }}
    >
      <Paragraph variant="label">{t('planHistory.endMessage')}</Paragraph>
      <DateField
        label={t('planHistory.lastDay')}
        value={endDate}
        error={error}
        onChange={setEndDate}
      />
    </HistoryForm>
  );
}
