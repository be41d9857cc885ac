import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import type { TextVariant } from '@/theme/typography';

import { Row } from './flex';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName; variant?: TextVariant };

export function Badge({
  label,
  tone = 'neutral',
  icon,
  variant = 'captionStrong',
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const { content, container } = tones[tone];
  return (
    <Row>
      <Row gap="sm" style={[styles.badge, { backgroundColor: colors[container] }]}>
        {icon && !isStacked && <Icon name={icon} color={content} size={20} />}
        <ThemedText variant={variant} color={content}>
          {label}
        </ThemedText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
});
