import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/theme/colors';
import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { Icon, type IconName } from './icon';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'accent', size = sizes.tile }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} size={Math.round(size * 0.56)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
