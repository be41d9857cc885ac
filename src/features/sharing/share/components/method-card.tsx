import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ThemedText } from '@/components/ui/themed-text';
import { spacing } from '@/theme/metrics';

type MethodCardProps = {
  icon: IconName;
  title: string;
  instructions: string;
  children?: ReactNode;
};

export function MethodCard({ icon, title, instructions, children }: MethodCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={icon} size={40} />
        <ThemedText role="heading" aria-level={2} variant="heading" maxScale={1.8}>
          {title}
        </ThemedText>
      </Row>
      <ThemedText variant="label" color="onSurfaceVariant">
        {instructions}
      </ThemedText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.lg },
});
