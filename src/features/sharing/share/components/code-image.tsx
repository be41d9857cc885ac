import type { ReactNode, Ref } from 'react';
import { G, Rect, Svg, Text } from 'react-native-svg';

import { Logo } from '@/components/ui/brand';
import { useI18n } from '@/lib/i18n/i18n-context';
import { fixedColors, palettes } from '@/theme/colors';
import { estimateWidthInEm, fontFamilies } from '@/theme/typography';

import { LinkCode } from './link-code';
import { IMAGE_SIZE, scaleImageSize } from '../render-code-image';

/** Six pixels for each of the 149 modules of a code with MAX_QR_CODE_BYTES. */
const CODE_SIZE = 894;
const MAX_TEXT_WIDTH = 940;
const CENTER_X = IMAGE_SIZE.width / 2;
const colors = palettes.light;

type TextLineProps = {
  text: string;
  centerX?: number;
  baselineY: number;
  maxFontSize: number;
  weight?: keyof typeof fontFamilies;
  color?: string;
};

/** SVG text does not wrap, so a long line shrinks. */
function TextLine({
  text,
  centerX = CENTER_X,
  baselineY,
  maxFontSize,
  weight = 'regular',
  color = colors.onSurface,
}: TextLineProps): ReactNode {
  return (
    <Text
      x={centerX}
      y={baselineY}
      textAnchor="middle"
      fontFamily={`${fontFamilies[weight]}, sans-serif`}
      fontSize={Math.min(maxFontSize, MAX_TEXT_WIDTH / estimateWidthInEm(text))}
      fill={color}
    >
      {text}
    </Text>
  );
}

export type CodeImageContent = { link: string; portfolioName: string; revisionLabel: string };

type CodeImageProps = CodeImageContent & { scale: number; ref: Ref<Svg> };

/** The image that is sent. Its coordinates are the pixels of the PNG; `scale` applies on screen only. */
export function CodeImage({
  link,
  portfolioName,
  revisionLabel,
  scale,
  ref,
}: CodeImageProps): ReactNode {
  const { t } = useI18n();
  const { width, height } = IMAGE_SIZE;
  return (
    <Svg ref={ref} {...scaleImageSize(scale)} viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={fixedColors.qrBackground} />
      <G transform="translate(360 60)">
        <Logo size={100} />
      </G>
      <TextLine
        text={t('common.appName')}
        centerX={604}
        baselineY={131}
        maxFontSize={58}
        weight="bold"
      />
      <TextLine
        text={t('codeImage.title', { name: portfolioName })}
        baselineY={256}
        maxFontSize={74}
        weight="bold"
      />
      <G transform={`translate(${CENTER_X - CODE_SIZE / 2} 348)`}>
        <LinkCode link={link} size={CODE_SIZE} />
      </G>
      <TextLine text={t('codeImage.firstLine')} baselineY={1358} maxFontSize={48} />
      <TextLine text={t('codeImage.secondLine')} baselineY={1422} maxFontSize={48} />
      <Rect
        x={CENTER_X - 360}
        y={1466}
        width={720}
        height={84}
        rx={42}
        fill={colors.surfaceVariant}
      />
      <TextLine
        text={revisionLabel}
        baselineY={1521}
        maxFontSize={36}
        weight="semiBold"
        color={colors.onSurfaceVariant}
      />
    </Svg>
  );
}
