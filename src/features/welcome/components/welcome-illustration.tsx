import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Circle, G, Path, Svg } from 'react-native-svg';

import { LEAF_PATH } from '@/lib/tree-geometry';
import { fixedColors, illustrationColors } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';

const VIEW_BOX = { width: 358, height: 226 };
const LEAF_DISTANCE = 18;
/** The height of the texts and the three buttons. The image shrinks to fit the remaining height. */
const RESERVED_HEIGHT = 560;
const MIN_HEIGHT = 110;

type SaplingProps = { x: number; top: number; leafCount: number; color: string };

function Sapling({ x, top, leafCount, color }: SaplingProps): ReactNode {
  const leafTransforms = Array.from({ length: leafCount }, (_, index) => {
    const sideAngle = index % 2 === 1 ? -52 : 56;
    return `translate(${x} ${top + 1 + index * LEAF_DISTANCE}) rotate(${index === 0 ? 24 : sideAngle}) scale(${0.66 + index * 0.03})`;
  });
  return (
    <>
      <Path d={`M${x} 196V${top}`} stroke={color} strokeWidth={4} strokeLinecap="round" />
      {leafTransforms.map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M0 0V-18" stroke={color} strokeWidth={4} />
          <Path d={LEAF_PATH} transform="translate(0 -12)" fill={color} />
          <Path
            d="M0 -16V-40"
            stroke={fixedColors.leafHighlight}
            strokeOpacity={0.45}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
      ))}
    </>
  );
}

export function WelcomeIllustration(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const palette = illustrationColors[colorScheme];
  const naturalHeight = (useLayout().contentWidth * VIEW_BOX.height) / VIEW_BOX.width;
  const height = Math.min(
    naturalHeight,
    Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_HEIGHT),
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.accentContainer }]}>
      <Svg width="100%" height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Circle cx={62} cy={56} r={24} fill={palette.sun} />
        <Path
          d="M-600 204Q-150 218 0 200Q179 176 358 196Q508 214 958 204V226H-600Z"
          fill={palette.ground}
        />
        <Sapling x={84} top={158} leafCount={2} color={palette.small} />
        <Sapling x={176} top={112} leafCount={4} color={palette.medium} />
        <Sapling x={276} top={60} leafCount={6} color={palette.large} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.sheet, overflow: 'hidden' },
});
