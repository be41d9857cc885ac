import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { useGrandchildColors } from '@/components/portfolio/grandchild-tree';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { ADULT_AGE, countFullYears, getAnniversary } from '@/domain/portfolio/birthdays';
import { sumPlannedPayments } from '@/domain/valuation/payments';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

/** The years and the planned payments until the 18th birthday. It never shows a future value. */
export function AdulthoodCard(props: GrandchildProps): ReactNode {
  const { t, formatMonth, formatShortMoney } = useI18n();
  const { colors } = useTheme();
  const { tree } = useGrandchildColors(props);
  const today = useToday();
  const { name, birthDate, plans } = props.grandchild;
  if (!birthDate) return null;

  const age = countFullYears(birthDate, today);
  const date = getAnniversary(birthDate, ADULT_AGE);
  const plannedCents = sumPlannedPayments(plans, today, date);

  function getTexts(): [title: string, message: string] {
    const month = formatMonth(date);
    if (date <= today)
      return [
        t(date === today ? 'adulthood.today' : 'adulthood.since', { month }),
        t('adulthood.reached', { name }),
      ];
    const amount = formatShortMoney(plannedCents, props.portfolio.currency);
    return [
      t('adulthood.upcoming', { month }),
      t(plannedCents > 0 ? 'adulthood.planned' : 'adulthood.nothingPlanned', { amount }),
    ];
  }

  const [title, message] = getTexts();
  return (
    <Card style={styles.card}>
      <ThemedText variant="bodyStrong">{title}</ThemedText>
      <Row aria-hidden style={styles.years}>
        {Array.from({ length: ADULT_AGE }, (_, index) => (
          <View
            key={index}
            style={[styles.year, { backgroundColor: index < age ? tree : colors.outlineVariant }]}
          />
        ))}
      </Row>
      <ThemedText variant="label" color="onSurfaceVariant">
        {message}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  years: { columnGap: 3 },
  year: { flex: 1, height: 14, borderRadius: 5 },
});
