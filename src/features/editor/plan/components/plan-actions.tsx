import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { SideBySide } from '@/components/ui/side-by-side';
import type { RecurringPlan } from '@/domain/plan/plan';
import { hasEnded } from '@/domain/plan/schedule';
import { useI18n } from '@/lib/i18n/i18n-context';
import type { PlanActionParams } from '@/lib/routes';
import { useToday } from '@/store/hooks/store-hooks';

type PlanActionsProps = {
  plan: RecurringPlan;
  onOpen: (action: PlanActionParams['action']) => void;
};

export function PlanActions({ plan, onOpen }: PlanActionsProps): ReactNode {
  const { t } = useI18n();
  const hasOpenPause = plan.pauses.at(-1)?.lastMonth === null;
  if (hasEnded(plan, useToday()))
    return (
      <Button
        label={t('planHistory.resume')}
        icon="play-outline"
        variant="primary"
        onPress={() => onOpen('resume')}
      />
    );
  return (
    <Column gap="md">
      <Button
        label={t('planActionTitle.change')}
        icon="pencil-outline"
        variant="primary"
        onPress={() => onOpen('change')}
      />
      <SideBySide>
        {hasOpenPause ? (
          <Button
            label={t('planHistory.resume')}
            icon="play-outline"
            onPress={() => onOpen('resume')}
          />
        ) : (
          <Button label={t('planHistory.pause')} icon="pause" onPress={() => onOpen('pause')} />
        )}
        <Button
          label={t('planHistory.end')}
          icon="stop-circle-outline"
          onPress={() => onOpen('end')}
        />
      </SideBySide>
    </Column>
  );
}
