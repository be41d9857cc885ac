import { Fragment, type ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { DateField, OptionalDateField } from '@/components/ui/date-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { findOpeningBalance } from '@/domain/portfolio/transaction';
import { getLaterDate, type IsoDate } from '@/domain/util/iso-date';

import { StartDateRemedy } from './start-date-remedy';
import type { UpdateDraft } from '../../hooks/use-draft';
import type { EditorContext } from '../../hooks/use-editor-context';
import {
  getFrequency,
  getStartDate,
  isDayMoved,
  FREQUENCIES,
  selectFrequency,
  startsBeforeBirth,
  toggleOccasion,
  type PlanDraft,
} from '../plan-draft';
import type { PlanResult } from '../plan-validation';

type ScheduleFieldProps = {
  context: EditorContext;
  draft: PlanDraft;
  onChange: UpdateDraft<PlanDraft>;
};

export function FrequencyField({ context, draft, onChange }: ScheduleFieldProps): ReactNode {
  const { t } = context.i18n;
  const frequency = getFrequency(draft);
  const labels = {
    monthly: t(`interval.${frequency === 'monthly' ? draft.intervalMonths : 1}`),
    yearly: t('interval.12'),
    oneoff: t('planEditor.oneOff'),
  };
  return (
    <SegmentedControl
      label={t('planEditor.kind')}
      options={FREQUENCIES.map((value) => ({ value, label: labels[value] }))}
      value={frequency}
      onChange={(value) => onChange(selectFrequency(draft, value))}
    />
  );
}

export function OccasionField({ context, draft, onChange }: ScheduleFieldProps): ReactNode {
  const { t } = context.i18n;
  return (
    <ChipGroup
      label={t('occasion.label')}
      options={[
        { value: 'birthday', label: t('occasion.birthday'), icon: 'cake-variant-outline' },
        { value: 'christmas', label: t('occasion.christmas'), icon: 'pine-tree' },
      ]}
      values={[draft.occasion]}
      onToggle={(occasion) => onChange(toggleOccasion(draft, occasion, context))}
    />
  );
}

/** One start date, or one for each grandchild's birthday, and the end date. */
export function DateFields({
  context,
  draft,
  results,
  onChange,
}: ScheduleFieldProps & { results: PlanResult[] }): ReactNode {
  const { portfolio, today } = context;
  const { t } = context.i18n;
  const frequency = getFrequency(draft);
  const isPerGrandchild = draft.occasion === 'birthday';
  const shownResults = isPerGrandchild
    ? results
    : [results.find(({ errors }) => errors.startDate) ?? results[0]!];

  function getHint(date: IsoDate | undefined): string | undefined {
    const transactions = results.flatMap(({ grandchild }) => grandchild.transactions);
    const openingBalance = findOpeningBalance(transactions, draft.security?.symbol, date ?? today);
    if (openingBalance)
      return t('planEditor.inOpeningBalance', {
        date: context.i18n.formatDate(openingBalance.date),
      });
    if (frequency === 'oneoff') return undefined;
    const names = results.flatMap(({ grandchild }) =>
      !isPerGrandchild && startsBeforeBirth(draft, grandchild) ? grandchild.name : [],
    );
    if (names.length > 0)
      return t('planEditor.startsAfterBirth', { names: context.i18n.formatNames(names) });
    return date && isDayMoved({ ...draft, startDate: date }) ? t('planEditor.dayMoved') : undefined;
  }

  function selectDate(grandchildId: string, date: IsoDate): void {
    if (isPerGrandchild)
      onChange({ birthdayDates: { ...draft.birthdayDates, [grandchildId]: date } });
    else if (date !== draft.startDate)
      onChange({ startDate: date, dayOfMonth: frequency === 'monthly' ? draft.dayOfMonth : null });
  }

  return (
    <>
      {shownResults.map(({ grandchild, errors }, index) => {
        const date = isPerGrandchild ? getStartDate(draft, grandchild, today) : draft.startDate;
        return (
          <Fragment key={index}>
            <DateField
              label={
                isPerGrandchild
                  ? t('planEditor.dateFor', { name: grandchild.name })
                  : t(`startLabel.${frequency}`)
              }
              value={date ?? today}
              placeholder={date ? undefined : t('editor.noBirthDate')}
              hint={getHint(date)}
              error={errors.startDate?.message}
              onChange={(newDate) => selectDate(grandchild.id, newDate)}
            />
            <StartDateRemedy
              portfolio={portfolio}
              grandchild={grandchild}
              remedy={errors.startDate?.remedy}
            />
          </Fragment>
        );
      })}
      {draft.kind === 'monthly' && (
        <OptionalDateField
          label={t('planEditor.endDate')}
          placeholder={t('planEditor.noEnd')}
          clearLabel={t('planEditor.removeEndDate')}
          value={draft.endDate}
          initialDate={getLaterDate(today, draft.startDate)}
          error={results.find(({ errors }) => errors.endDate)?.errors.endDate}
          onChange={(endDate) => onChange({ endDate })}
        />
      )}
    </>
  );
}
