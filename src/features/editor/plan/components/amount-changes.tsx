import { useState, type ReactNode } from 'react';

import { usePlanTextContext } from '@/components/portfolio/use-plan-text-context';
import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { changeAmount, findPauseOn } from '@/domain/plan/amount-changes';
import type { AmountChange, Plan } from '@/domain/plan/plan';
import { findNextScheduledDate, getUnpausedAmountOn } from '@/domain/plan/schedule';
import { getLaterDate, type IsoDate } from '@/domain/util/iso-date';
import { MAX_DATE } from '@/domain/util/limits';
import { describeAmountChange } from '@/lib/plan-text';
import { useLayout } from '@/theme/layout';

import { EffectiveDateSheet } from './effective-date-sheet';

type AmountChangesProps = {
  plan: Plan;
  currency: string;
  onChange: (amountChanges: AmountChange[]) => void;
};

export function AmountChangeList({ plan, currency, onChange }: AmountChangesProps): ReactNode {
  const context = usePlanTextContext(currency);
  const { t, formatShortMoney } = context.i18n;
  const { isStacked } = useLayout();
  if (plan.amountChanges.length === 0) return null;
  return (
    <Field label={t('planEditor.amountChanges')}>
      <GroupedList>
        <ListRow
          title={t('planEditor.firstAmount', {
            amount: formatShortMoney(plan.amountCents, currency),
          })}
        />
        {plan.amountChanges.map((change) => {
          const description = describeAmountChange(change, context);
          const removeButton = (
            <Button
              label={t('planEditor.remove')}
              spokenLabel={t('planEditor.removeChange', { change: description })}
              variant="quiet"
              isCompact
              onPress={() => onChange(plan.amountChanges.filter((entry) => entry !== change))}
            />
          );
          return (
            <ListRow
              key={change.effectiveDate}
              title={description}
              trailing={!isStacked && removeButton}
            >
              {isStacked && removeButton}
            </ListRow>
          );
        })}
      </GroupedList>
    </Field>
  );
}

export function PauseButton({ plan, currency, onChange }: AmountChangesProps): ReactNode {
  const { today, i18n } = usePlanTextContext(currency);
  const [isAsking, setIsAsking] = useState(false);
  const nextDate = findNextScheduledDate(plan, today);
  // The pause that stops the next purchase, or else a later one without an end.
  const openPause = findPauseOn(plan, nextDate ?? today) ?? findPauseOn(plan, MAX_DATE);

  function buildPlans(date: IsoDate): Plan[] {
    if (!openPause) return [changeAmount(plan, date, 0)];
    // Resuming on or before the first day of the pause removes the pause.
    const resumeDate = getLaterDate(date, openPause.effectiveDate);
    return [changeAmount(plan, resumeDate, getUnpausedAmountOn(plan, resumeDate))];
  }

  function applyPlans(plans: Plan[]): void {
    onChange(plans.flatMap(({ amountChanges }) => amountChanges));
    setIsAsking(false);
  }

  return (
    <>
      <Button
        label={i18n.t(openPause ? 'planEditor.resume' : 'planEditor.pause')}
        icon={openPause ? 'play-outline' : 'pause'}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <EffectiveDateSheet
          explanation={i18n.t(openPause ? 'timing.resume' : 'timing.pause')}
          plan={plan}
          currency={currency}
          nextDate={nextDate}
          buildPlans={buildPlans}
          onConfirm={applyPlans}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
