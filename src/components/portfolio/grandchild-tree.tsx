import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getLeafCount } from '@/domain/portfolio/birthdays';
import { getColorIndex } from '@/domain/portfolio/grandchild-colors';
import { useToday } from '@/store/hooks/store-hooks';
import { getGrandchildColors, type GrandchildColors } from '@/theme/colors';
import { sizes } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

import { renderTreeSvg } from './tree-svg';
import type { GrandchildProps } from '../navigation/grandchild-route';

const TreeDrawing = memo(SvgXml);

export function useGrandchildColors({ portfolio, grandchild }: GrandchildProps): GrandchildColors {
  return getGrandchildColors(
    useTheme().colorScheme,
    getColorIndex(portfolio.grandchildren, grandchild),
  );
}

/** It grows with time, never with money. */
export function GrandchildTree({ size, ...props }: GrandchildProps & { size: number }): ReactNode {
  const leafCount = getLeafCount(props.grandchild, useToday());
  const color = useGrandchildColors(props).tree;
  const xml = useMemo(() => renderTreeSvg(leafCount, color), [leafCount, color]);
  return <TreeDrawing aria-hidden xml={xml} width={size} height={size} />;
}

export function TreeTile({
  size = sizes.tile,
  ...props
}: GrandchildProps & { size?: number }): ReactNode {
  const { container } = useGrandchildColors(props);
  return (
    <View style={[styles.tile, { borderRadius: size * 0.26, backgroundColor: container }]}>
      <GrandchildTree {...props} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});
