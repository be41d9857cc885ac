import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { GroupedList } from '@/components/ui/card';
import { SelectField } from '@/components/ui/select-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextField } from '@/components/ui/text-field';
import { INTERVALS_IN_MONTHS } from '@/domain/plan/plan';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useMarketData } from '@/store/hooks/store-hooks';

import type { PlanForm } from '../hooks/use-plan-form';

export function MoreOptions({ form }: { form: PlanForm }): ReactNode {
  const { t } = useI18n();
  const { priceHistories } = useMarketData();
  const { draft, updateDraft } = form;
  const [isExpanded, setIsExpanded] = useState(
    draft.intervalMonths !== 1 || draft.noteText !== '' || draft.reinvestsDistributions,
  );
  const hasDistributions =
    draft.fund !== null && (priceHistories[draft.fund.symbol]?.distributions.length ?? 0) > 0;

  if (!isExpanded)
    return (
      <Button
        label={t('planEditor.moreOptions')}
        icon="chevron-down"
        variant="quiet"
        onPress={() => setIsExpanded(true)}
      />
    );
  return (
    <>
      {draft.kind === 'monthly' && (
        <SelectField
          label={t('planEditor.interval')}
          options={INTERVALS_IN_MONTHS.map((value) => ({ value, label: t(`interval.${value}`) }))}
          value={draft.intervalMonths}
          onChange={(intervalMonths) => updateDraft({ intervalMonths })}
        />
      )}
      <TextField
        label={t('planEditor.note')}
        placeholder={t('planEditor.notePlaceholder')}
        value={draft.noteText}
        error={form.getErrorMessage('note')}
        onChangeText={(noteText) => updateDraft({ noteText })}
      />
      {hasDistributions && (
        <GroupedList>
          <SwitchRow
            title={t('planEditor.reinvest')}
            detail={t(
              draft.reinvestsDistributions ? 'planEditor.reinvestOn' : 'planEditor.reinvestOff',
            )}
            isOn={draft.reinvestsDistributions}
            onToggle={() => updateDraft({ reinvestsDistributions: !draft.reinvestsDistributions })}
          />
        </GroupedList>
      )}
    </>
  );
}
