import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { UnbrokenText } from './fitted-text';
import { Icon, type IconName } from './icon';
import { Touchable, type PressHandler } from './touchable';

const ICON_AND_PADDING_WIDTH = 44;

const VARIANTS = {
  primary: { content: 'onAccent', fill: 'accent', border: 'accent' },
  outlined: { content: 'onSurface', fill: 'surface', border: 'outline' },
  quiet: { content: 'onSurface', fill: 'surface', border: 'outlineVariant' },
  tonal: { content: 'accent', fill: 'accentContainer', border: 'accentContainer' },
  danger: { content: 'loss', fill: 'surface', border: 'loss' },
  plain: { content: 'accent', fill: 'transparent', border: 'transparent' },
} satisfies Record<string, Record<'content' | 'fill' | 'border', ColorName>>;

export type ButtonProps = {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** For headers and rows: smaller text and padding. */
  isCompact?: boolean;
  /** Limits the font scale of a button that stays in view. */
  maxScale?: number;
  /** Replaces `label` for screen readers where several buttons share one label. */
  spokenLabel?: string;
  /** Shows a spinner in place of `icon`. */
  isBusy?: boolean;
};

export function Button({
  label,
  onPress,
  icon,
  variant = 'outlined',
  isCompact,
  maxScale,
  spokenLabel,
  isBusy,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { isNarrow, isStacked, cardContentWidth } = useLayout();
  const { content, fill, border } = VARIANTS[variant];
  const isTight = isCompact && (isNarrow || isStacked);
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        isTight && styles.tight,
        { backgroundColor: colors[fill], borderColor: colors[border] },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} style={styles.spinner} />}
      {icon && !isBusy && <Icon name={icon} color={content} size={isTight ? 20 : 24} />}
      <UnbrokenText
        maxScale={maxScale}
        maxWidth={cardContentWidth - ICON_AND_PADDING_WIDTH}
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={content}
        isCentered
      >
        {label}
      </UnbrokenText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  spinner: { width: sizes.icon },
  compact: { minHeight: sizes.minTouchTarget, paddingHorizontal: spacing.md },
  tight: { gap: spacing.xs, paddingHorizontal: spacing.sm },
});
