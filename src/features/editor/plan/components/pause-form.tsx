import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { MonthField } from '@/components/ui/month-field';
import { Paragraph } from '@/components/ui/paragraph';
import type { Pause } from '@/domain/plan/plan';
import { addPause, findOverlappingPause, removePause } from '@/domain/plan/plan-edits';
import { getMonth } from '@/domain/util/iso-month';
import { describePausePeriod } from '@/lib/plan-history-text';

import { HistoryForm, type StoredPlanProps } from './history-form';
import { useDraft } from '../../hooks/use-draft';
import { checkPlanMonth, getDefaultMonth } from '../change-draft';

export function PauseForm({
  storedPause,
  ...props
}: StoredPlanProps & { storedPause?: Pause }): ReactNode {
  const { context, plan } = props;
  const { t } = context.i18n;
  const [pause, updatePause] = useDraft<Pause>(
    () => storedPause ?? { firstMonth: getDefaultMonth(plan, context.today), lastMonth: null },
  );
  const { firstMonth, lastMonth } = pause;
  const planWithoutLine = storedPause && removePause(plan, storedPause.firstMonth);
  const basePlan = planWithoutLine ?? plan;

  function checkLastMonth(): string | undefined {
    if (lastMonth !== null && lastMonth < firstMonth) return t('planError.end_before_start');
    const otherPause = findOverlappingPause(basePlan, pause);
    return (
      otherPause &&
      t('planError.pause_overlap', { period: describePausePeriod(otherPause, context) })
    );
  }

  const firstMonthError = checkPlanMonth(plan, firstMonth, context);
  const lastMonthError = checkLastMonth();
  return (
    <HistoryForm
      {...props}
      action="pause"
      draft={pause}
      editedPlan={firstMonthError || lastMonthError ? undefined : addPause(basePlan, pause)}
      planWithoutLine={planWithoutLine}
    >
      <Paragraph variant="label">{t('planHistory.pauseMessage')}</Paragraph>
      <MonthField
        label={t('planHistory.firstPausedMonth')}
        value={firstMonth}
        firstMonth={getMonth(plan.startDate)}
        error={firstMonthError}
        onChange={(month) => updatePause({ firstMonth: month })}
      />
      <MonthField
        label={t('planHistory.lastPausedMonth')}
        value={lastMonth ?? firstMonth}
        placeholder={lastMonth === null ? t('planHistory.openEnd') : undefined}
        firstMonth={firstMonth}
        error={lastMonthError}
        onChange={(month) => updatePause({ lastMonth: month })}
      />
      {lastMonth !== null && (
        <Button
          label={t('planHistory.leaveOpen')}
          icon="close"
          variant="plain"
          isCompact
          onPress={() => updatePause({ lastMonth: null })}
        />
      )}
    </HistoryForm>
  );
}
