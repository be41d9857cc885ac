import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Grandchild } from '@/domain/portfolio/portfolio';
import { avatarColors } from '@/theme/colors';
import { radii, sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { WrappingRow } from '../ui/flex';
import { ThemedText } from '../ui/themed-text';

type AvatarProps = { name: string; sortOrder: number; size?: number };

function getInitial(name: string): string {
  return (/[\p{L}\d]/u.exec(name)?.[0] ?? [...name][0] ?? '').toUpperCase();
}

export function Avatar({ name, sortOrder, size = sizes.tile }: AvatarProps): ReactNode {
  const palette = avatarColors[useTheme().colorScheme];
  const { content, container } = palette[sortOrder % palette.length]!;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: container }]}
    >
      <ThemedText
        variant="heading"
        style={{ color: content, fontSize: size * 0.44, lineHeight: size * 0.6 }}
      >
        {getInitial(name)}
      </ThemedText>
    </View>
  );
}

type AvatarRowProps = { grandchildren: Grandchild[]; size: number; isCentered?: boolean };

export function AvatarRow({ grandchildren, size, isCentered }: AvatarRowProps): ReactNode {
  return (
    <WrappingRow gap="xs" justify={isCentered ? 'center' : 'flex-start'}>
      {grandchildren.map(({ id, name }, index) => (
        <Avatar key={id} name={name} sortOrder={index} size={size} />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
