import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ChoiceList } from '@/components/ui/choice-list';
import { DateField } from '@/components/ui/date-field';
import { ErrorMessage } from '@/components/ui/error-message';
import { Paragraph } from '@/components/ui/paragraph';
import { Sheet } from '@/components/ui/sheet';
import type { Plan } from '@/domain/plan/plan';
import type { IsoDate } from '@/domain/util/iso-date';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';

import { PlanPreview } from './plan-preview';

const CHOSEN_DATE = 'chosenDate';

export type Correction = { date: IsoDate; label: string; detail: string };

type EffectiveDateSheetProps = {
  explanation: string;
  plan: Plan;
  currency: string;
  /** Undefined for a plan that has ended. */
  nextDate: IsoDate | undefined;
  /** Past dates that are offered for correcting a mistake. */
  corrections?: Correction[];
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
  corrections = [],
  buildPlans,
  findErrorMessage,
  onConfirm,
  onClose,
}: EffectiveDateSheetProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const [timing, setTiming] = useState(nextDate ?? CHOSEN_DATE);
  const [chosenDate, setChosenDate] = useState(nextDate ? today : (plan.endDate ?? today));

  const options = [
    ...(nextDate ? [{ value: nextDate, label: t('timing.nextPurchase') }] : []),
    { value: CHOSEN_DATE, label: t('timing.chosenDate') },
    ...corrections.map(({ date, label, detail }) => ({ value: date, label, details: [detail] })),
  ];
  const effectiveDate = timing === CHOSEN_DATE ? chosenDate : timing;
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
      {timing === CHOSEN_DATE && (
        <DateField label={t('planEditor.date')} value={chosenDate} onChange={setChosenDate} />
      )}
      {!errorMessage && <PlanPreview plans={plans} currency={currency} />}
    </Sheet>
  );
}
