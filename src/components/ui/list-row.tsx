import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

import { Column } from './flex';
import { Icon } from './icon';
import { ThemedText } from './themed-text';
import { Touchable, type PressHandler } from './touchable';

export type ListRowProps = {
  title?: ReactNode;
  /** One line each. Empty entries are skipped. */
  details?: (string | null | undefined | false)[];
  /** Decorative. At large font sizes its width goes to the text. */
  leading?: ReactNode;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
  /** For a tall row, whose tile stays beside the title. */
  isTopAligned?: boolean;
  onPress?: PressHandler;
  /** Shown between the title and the details. */
  children?: ReactNode;
};

export function ListRow({
  title,
  details = [],
  leading,
  trailing,
  isTopAligned,
  onPress,
  children,
}: ListRowProps): ReactNode {
  const { isStacked, hasRoomForTiles } = useLayout();
  const content = (
    <>
      {hasRoomForTiles && leading}
      <Column isFlexible>
        {title !== undefined && (
          <ThemedText
            variant="bodyStrong"
            android_hyphenationFrequency={isStacked ? 'normal' : 'none'}
          >
            {title}
          </ThemedText>
        )}
        {children}
        {details.filter(Boolean).map((detail, index) => (
          <ThemedText key={index} variant="label" color="onSurfaceVariant">
            {detail}
          </ThemedText>
        ))}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" color="onSurfaceVariant" />)}
    </>
  );
  if (!onPress)
    return <View style={[styles.row, isTopAligned && styles.topAligned]}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.lg },
});
