import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Column, Row } from './flex';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';

type NoticeProps = {
  title?: string;
  message: string;
  /** A further line below the message. */
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function Notice({
  title,
  message,
  detail,
  tone = 'accent',
  icon,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  const defaultIcon = tone === 'warning' ? 'alert-outline' : 'information-outline';
  return (
    <Column gap="md" style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Row gap="md" align="flex-start">
        <Icon name={icon ?? defaultIcon} color={content} />
        <Column isFlexible>
          {title !== undefined && (
            <ThemedText variant="labelStrong" color={content}>
              {title}
            </ThemedText>
          )}
          <ThemedText variant="label" color={content}>
            {message}
          </ThemedText>
          {detail !== undefined && (
            <ThemedText variant="label" color={content}>
              {detail}
            </ThemedText>
          )}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radii.button },
});
