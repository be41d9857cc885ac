import type { ReactNode } from 'react';

import type { Plan } from '@/domain/plan/plan';
import { getAmountOn, hasEnded } from '@/domain/plan/schedule';
import { getShortSecurityName, type Portfolio } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';
import {
  describeAmount,
  describeNextPurchase,
  describePreviousAmount,
  describeStart,
  listStatusLines,
} from '@/lib/plan-text';
import { useMarketData } from '@/store/hooks/store-hooks';

import { usePlanTextContext } from './use-plan-text-context';
import { IconTile } from '../ui/icon-tile';
import { ListRow } from '../ui/list-row';
import { ThemedText } from '../ui/themed-text';

function PlanTile({ plan, today }: { plan: Plan; today: IsoDate }): ReactNode {
  if (plan.kind === 'oneoff') return <IconTile icon="gift-outline" />;
  if (hasEnded(plan, today)) return <IconTile icon="calendar-check-outline" tone="neutral" />;
  if (getAmountOn(plan, today) === 0) return <IconTile icon="pause" tone="neutral" />;
  return (
    <IconTile
      icon={plan.intervalMonths === 12 ? 'cake-variant-outline' : 'calendar-sync-outline'}
    />
  );
}

type PlanRowProps = {
  portfolio: Portfolio;
  plan: Plan;
  /** The date that a recurring plan shows. */
  shownDate: 'start' | 'nextPurchase';
  onPress?: () => void;
};

export function PlanRow({ portfolio, plan, shownDate, onPress }: PlanRowProps): ReactNode {
  const context = usePlanTextContext(portfolio.currency);
  const previousAmount = describePreviousAmount(plan, context);
  const { t, formatDate } = context.i18n;
  const staleSince = useMarketData().priceHistories[plan.symbol]?.staleSince;
  const outlook = staleSince
    ? t('prices.noneSince', { date: formatDate(staleSince) })
    : describeNextPurchase([plan], context);
  const showsStart = shownDate === 'start' || plan.kind === 'oneoff';
  return (
    <ListRow
      leading={<PlanTile plan={plan} today={context.today} />}
      title={
        <>
          {describeAmount(plan, context)}
          {previousAmount !== undefined && <ThemedText> {previousAmount}</ThemedText>}
        </>
      }
      details={[
        plan.note,
        getShortSecurityName(portfolio, plan.symbol),
        showsStart ? describeStart(plan, context) : outlook,
        ...listStatusLines(plan, context),
        plan.reinvestsDistributions && t('change.reinvests'),
      ]}
      onPress={onPress}
    />
  );
}
