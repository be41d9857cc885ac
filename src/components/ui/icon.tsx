import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps, ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

type IconProps = { name: IconName; color?: ColorName; size?: number };

/** Hidden from screen readers: an icon always has a text or a label beside it. */
export function Icon({ name, color = 'onSurface', size = sizes.icon }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
