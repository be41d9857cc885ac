import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { GrandchildProps } from '@/components/navigation/grandchild-route';
import { GrandchildTree, useGrandchildColors } from '@/components/portfolio/grandchild-tree';
import { UnbrokenText } from '@/components/ui/fitted-text';
import { Column, Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { countFullYears, getAnniversary, getSavingStartDate } from '@/domain/portfolio/birthdays';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';

/** Larger text would push the figures off the first screenful of a small phone. */
const MAX_TEXT_SCALE = 1.25;

export function GrandchildBanner(props: GrandchildProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { contentWidth, isStacked } = useLayout();
  const { content: color, container } = useGrandchildColors(props);
  const { name, birthDate } = props.grandchild;
  const startDate = getSavingStartDate(props.grandchild);
  const treeSize = isStacked ? 96 : 144;

  const lines: string[] = [];
  if (birthDate) {
    const age = Math.max(countFullYears(birthDate, today), 0);
    const isBirthday = age > 0 && getAnniversary(birthDate, age) === today;
    lines.push(t(isBirthday ? 'grandchild.birthday' : 'grandchild.age', { count: age }));
  }
  if (startDate && startDate <= today)
    lines.push(t('grandchild.savingSince', { year: startDate.slice(0, 4) }));

  return (
    <Row align="flex-end" style={[styles.banner, { backgroundColor: container }]}>
      <Column isFlexible style={styles.texts}>
        <UnbrokenText
          role="heading"
          variant="hero"
          maxScale={MAX_TEXT_SCALE}
          maxWidth={contentWidth - treeSize - spacing.xxl}
          style={{ color }}
        >
          {name}
        </UnbrokenText>
        {lines.map((line) => (
          <ThemedText key={line} variant="label" maxScale={MAX_TEXT_SCALE} style={{ color }}>
            {line}
          </ThemedText>
        ))}
      </Column>
      <GrandchildTree {...props} size={treeSize} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingLeft: spacing.xl,
    paddingRight: spacing.xs,
    paddingTop: spacing.sm,
    borderRadius: radii.card,
  },
  texts: { alignSelf: 'center', paddingTop: spacing.xs, paddingBottom: spacing.md },
});
