import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Column, Row } from './flex';
import { Icon, type IconName } from './icon';
import { ThemedText } from './themed-text';

export type NoticeProps = {
  title?: string;
  message: string;
  /** Further lines below the message. Empty entries are skipped. */
  details?: (string | undefined | false)[];
  tone?: Tone;
  icon?: IconName;
  testID?: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function Notice({
  title,
  message,
  details = [],
  tone = 'accent',
  icon,
  testID,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const { content, container } = tones[tone];
  const defaultIcon = tone === 'warning' ? 'alert-outline' : 'information-outline';
  return (
    <Column
      testID={testID}
      gap="md"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Row gap="md" align="flex-start">
        {!isStacked && <Icon name={icon ?? defaultIcon} color={content} />}
        <Column isFlexible>
          {title !== undefined && (
            <ThemedText variant="labelStrong" color={content}>
              {title}
            </ThemedText>
          )}
          <ThemedText variant="label" color={content}>
            {message}
          </ThemedText>
          {details.filter(Boolean).map((detail, index) => (
            <ThemedText key={index} variant="label" color={content} style={styles.detail}>
              {detail}
            </ThemedText>
          ))}
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: spacing.xs },
  notice: { padding: spacing.lg, borderRadius: radii.button },
});
