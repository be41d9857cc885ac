import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/switch-row';
import type { Plan } from '@/domain/plan/plan';
import { describeAmount, type PlanTextContext } from '@/lib/plan-text';

type PlansSwitchProps = {
  context: PlanTextContext;
  label: string;
  plans: Plan[];
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** Whether the edit of a sale applies to `plans` too. Renders nothing without `plans`. */
export function PlansSwitch({
  context,
  label,
  plans,
  isOn,
  onChange,
}: PlansSwitchProps): ReactNode {
  if (plans.length === 0) return null;
  return (
    <GroupedList>
      <SwitchRow
        title={label}
        detail={plans.map((plan) => describeAmount(plan, context)).join(' · ')}
        isOn={isOn}
        onToggle={() => onChange(!isOn)}
      />
    </GroupedList>
  );
}
