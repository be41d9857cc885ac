import type { ReactNode } from 'react';

import { GroupedList } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { listUpcomingBirthdays } from '@/domain/portfolio/birthdays';
import { listPlans, type Portfolio } from '@/domain/portfolio/portfolio';
import { findLatestPayment, findNextPayment } from '@/domain/valuation/payments';
import { useI18n } from '@/lib/i18n/i18n-context';
import { getPrintRoute } from '@/lib/routes';
import { useNavigator } from '@/lib/use-navigator';
import { useMarketData, useToday } from '@/store/hooks/store-hooks';
import { useValuation } from '@/store/hooks/valuation-hooks';

/** The latest payment, the next one, and the birthdays that are near. */
export function UpcomingList({ portfolio }: { portfolio: Portfolio }): ReactNode {
  const { t, formatDate, formatNearDate, formatNames, formatShortMoney } = useI18n();
  const { openRoute } = useNavigator();
  const today = useToday();
  const { id, currency, grandchildren } = portfolio;
  const latest = findLatestPayment(grandchildren, useValuation(portfolio), today);
  const next = findNextPayment(listPlans(grandchildren), useMarketData(), today);
  const birthdays = listUpcomingBirthdays(grandchildren, today);
  if (!latest && !next && birthdays.length === 0) return null;

  const names = grandchildren
    .filter((grandchild) => latest?.grandchildIds.includes(grandchild.id))
    .map(({ name }) => name);
  return (
    <GroupedList>
      {latest && (
        <ListRow
          leading={<IconTile icon="piggy-bank-outline" />}
          title={t('overview.latestPayment', {
            amount: formatShortMoney(latest.amountCents, currency),
            date: formatNearDate(latest.date, today),
          })}
          details={[
            t('overview.latestPaymentDetail', { names: formatNames(names) }),
            latest.isPending && t('overview.pendingPayment'),
          ]}
        />
      )}
      {next && (
        <ListRow
          leading={<IconTile icon="calendar" />}
          title={t('overview.nextPayment', {
            amount: formatShortMoney(next.amountCents, currency),
            date: formatNearDate(next.date, today),
          })}
          details={[
            next.monthlyCents > 0 &&
              t('overview.monthlyTotal', { amount: formatShortMoney(next.monthlyCents, currency) }),
          ]}
        />
      )}
      {birthdays.map(({ grandchild, date, age }) => (
        <ListRow
          key={grandchild.id}
          leading={<IconTile icon="cake-variant-outline" />}
          title={t(date === today ? 'overview.birthdayToday' : 'overview.birthdaySoon', {
            name: grandchild.name,
            age,
          })}
          details={[t('overview.birthdayDetail', { date: formatDate(date, 'dayMonth') })]}
          onPress={() => openRoute(getPrintRoute(id, grandchild.id))}
        />
      ))}
    </GroupedList>
  );
}
