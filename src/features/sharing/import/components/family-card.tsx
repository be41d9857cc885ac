import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GrandchildTree } from '@/components/portfolio/grandchild-tree';
import { Card } from '@/components/ui/card';
import { Column, WrappingRow } from '@/components/ui/flex';
import { PageTitle } from '@/components/ui/heading';
import { Paragraph } from '@/components/ui/paragraph';
import { ThemedText } from '@/components/ui/themed-text';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { useI18n } from '@/lib/i18n/i18n-context';
import { illustrationColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

export function FamilyCard({
  portfolio,
  showsTrees,
}: {
  portfolio: Portfolio;
  showsTrees: boolean;
}): ReactNode {
  const { t, formatDate } = useI18n();
  const { ground } = illustrationColors[useTheme().colorScheme];
  const { name, grandchildren, lastShare } = portfolio;
  return (
    <Card>
      <Column gap="md">
        {showsTrees && (
          <WrappingRow align="flex-start" justify="center">
            {grandchildren.map((grandchild) => (
              <Column key={grandchild.id} align="center" style={styles.grandchild}>
                <GrandchildTree
                  portfolio={portfolio}
                  grandchild={grandchild}
                  size={grandchildren.length > 3 ? 72 : 104}
                />
                <View style={[styles.ground, { backgroundColor: ground }]} />
                <ThemedText variant="labelStrong" isCentered style={styles.name}>
                  {grandchild.name}
                </ThemedText>
              </Column>
            ))}
          </WrappingRow>
        )}
        <Column>
          <PageTitle isCentered>{name}</PageTitle>
          <Paragraph variant="label" isCentered>
            {t('import.grandchildCount', { count: grandchildren.length })}
          </Paragraph>
          {lastShare && (
            <Paragraph variant="label" isCentered>
              {t('import.sharedOn', { date: formatDate(lastShare.date) })}
            </Paragraph>
          )}
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  grandchild: { flexGrow: 1, maxWidth: '100%' },
  ground: { alignSelf: 'stretch', height: 4 },
  name: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
