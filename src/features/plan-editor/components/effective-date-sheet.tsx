import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceList, type ChoiceListProps } from '@/components/ui/choice-list';
import { DateField } from '@/components/ui/date-field';
import { ErrorMessage } from '@/components/ui/error-message';
import { Paragraph } from '@/components/ui/paragraph';
import { Sheet } from '@/components/ui/sheet';
import type { IsoDate } from '@/domain/iso-date';
import type { Plan } from '@/domain/plan';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/store-hooks';

import { PlanPreview } from './plan-preview';

type Timing = 'nextPurchase' | 'chosenDate' | 'start';

type EffectiveDateSheetProps = {
  explanation: string;
  plan: Plan;
  currency: string;
  /** Undefined for a plan that has ended. */
  nextDate: IsoDate | undefined;
  /** Offers "From the start", which passes the plan's start date. */
  allowsCorrection?: boolean;
  buildPlans: (effectiveDate: IsoDate) => Plan[];
  findErrorMessage?: (plans: Plan[]) => string | undefined;
  onConfirm: (plans: Plan[]) => void | Promise<void>;
  onClose: () => void;
};

/** Asks "From when?" and shows the figures that each answer leads to. */
export function EffectiveDateSheet({
  explanation,
  plan,
  currency,
  nextDate,
  allowsCorrection,
  buildPlans,
  findErrorMessage,
  onConfirm,
  onClose,
}: EffectiveDateSheetProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const [timing, setTiming] = useState<Timing>(nextDate ? 'nextPurchase' : 'chosenDate');
  const [chosenDate, setChosenDate] = useState(nextDate ? today : (plan.endDate ?? today));

  const options: ChoiceListProps<Timing>['options'] = [
    { value: 'chosenDate', label: t('timing.chosenDate') },
  ];
  if (nextDate) options.unshift({ value: 'nextPurchase', label: t('timing.nextPurchase') });
  if (allowsCorrection)
    options.push({ value: 'start', label: t('timing.start'), details: [t('timing.startDetail')] });

  const effectiveDate = { nextPurchase: nextDate ?? chosenDate, chosenDate, start: plan.startDate }[
    timing
  ];
  const plans = buildPlans(effectiveDate);
  const isAfterEnd = plan.endDate !== null && effectiveDate > plan.endDate;
  const errorMessage = isAfterEnd ? t('timing.afterEnd') : findErrorMessage?.(plans);

  return (
    <Sheet
      title={t('timing.title')}
      onClose={onClose}
      actions={
        errorMessage ? (
          <ErrorMessage message={errorMessage} />
        ) : (
          <Button
            label={t('timing.confirm')}
            icon="check"
            variant="primary"
            onPress={() => onConfirm(plans)}
          />
        )
      }
    >
      <Paragraph>{explanation}</Paragraph>
      <ChoiceList label={t('timing.title')} options={options} value={timing} onChange={setTiming} />
      {timing === 'chosenDate' && (
        <DateField label={t('planEditor.date')} value={chosenDate} onChange={setChosenDate} />
      )}
      {!errorMessage && <PlanPreview plans={plans} currency={currency} />}
    </Sheet>
  );
}
