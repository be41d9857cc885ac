import type { ReactNode } from 'react';

import type { Plan } from '@/domain/plan/plan';
import { hasEnded } from '@/domain/plan/schedule';
import { describeAmount, describeInactivity, type PlanTextContext } from '@/lib/plan-text';

import { IconTile } from '../ui/icon-tile';
import { ListRow, type ListRowProps } from '../ui/list-row';

type PlanRowProps = Pick<ListRowProps, 'details' | 'onPress'> & {
  plan: Plan;
  context: PlanTextContext;
};

function PlanTile({ plan, context }: PlanRowProps): ReactNode {
  if (plan.kind === 'oneoff') return <IconTile icon="gift-outline" />;
  if (hasEnded(plan, context.today))
    return <IconTile icon="calendar-check-outline" tone="neutral" />;
  if (describeInactivity(plan, context)) return <IconTile icon="pause" tone="neutral" />;
  return <IconTile icon={plan.intervalMonths === 12 ? 'gift-outline' : 'calendar-sync-outline'} />;
}

export function PlanRow({ plan, context, ...rowProps }: PlanRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<PlanTile plan={plan} context={context} />}
      title={describeAmount(plan, context)}
    />
  );
}
