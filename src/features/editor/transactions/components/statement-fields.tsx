import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { useI18n } from '@/lib/i18n/i18n-context';

import type { UpdateDraft } from '../../hooks/use-draft';
import type { StatementDraft, StatementReading } from '../statement-draft';

type StatementFieldsProps = {
  draft: StatementDraft;
  reading: StatementReading;
  /** A split that would explain the difference, although the provider has announced none. */
  suspectedRatio?: number;
  onChange: UpdateDraft<StatementDraft>;
};

export function StatementFields({
  draft,
  reading,
  suspectedRatio = 1,
  onChange,
}: StatementFieldsProps): ReactNode {
  const { t, formatDecimal } = useI18n();
  const { errors, splitRatio, announcedRatio } = reading;
  const offeredRatio = [splitRatio, announcedRatio, suspectedRatio].find((ratio) => ratio !== 1);
  return (
    <>
      <DateField
        label={t('statement.date')}
        value={draft.date}
        error={errors.date}
        onChange={(date) =>
          onChange({ date, splitRatio: date === draft.date ? draft.splitRatio : undefined })
        }
      />
      <TextField
        label={t('statement.units')}
        value={draft.unitsText}
        error={errors.units}
        onChangeText={(unitsText) => onChange({ unitsText })}
        inputMode="decimal"
      />
      {offeredRatio !== undefined && (
        <GroupedList>
          <SwitchRow
            title={t('statement.split')}
            detail={t('statement.splitDetail', { ratio: formatDecimal(offeredRatio) })}
            isOn={splitRatio !== 1}
            onToggle={() => onChange({ splitRatio: splitRatio === 1 ? offeredRatio : 1 })}
          />
        </GroupedList>
      )}
    </>
  );
}
