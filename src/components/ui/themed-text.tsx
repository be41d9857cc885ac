import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme-context';
import { scaleTypography, type TextVariant } from '@/theme/typography';

export type ThemedTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limits the font scale of text that must not wrap. May be below 1. */
  maxScale?: number;
};

/** Applies the system font scale itself, so that text sizes are known without a layout pass. */
export function ThemedText({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  maxScale = Infinity,
  style,
  ...props
}: ThemedTextProps): ReactNode {
  const { colors, fontScale } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      {...props}
      style={[
        scaleTypography(variant, Math.min(fontScale, maxScale)),
        {
          color: colors[color],
          textAlign: isCentered ? 'center' : 'left',
          flexShrink: 1,
          maxWidth: '100%',
        },
        style,
      ]}
    />
  );
}
