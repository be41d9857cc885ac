import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { renderTreeSvg } from '@/components/portfolio/tree-svg';
import { Card } from '@/components/ui/card';
import { FittedText, UnbrokenText } from '@/components/ui/fitted-text';
import { Column, Row } from '@/components/ui/flex';
import { ThemedText } from '@/components/ui/themed-text';
import { useI18n } from '@/lib/i18n/i18n-context';
import { tones, type GrandchildColors } from '@/theme/colors';
import { useLayout } from '@/theme/layout';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

import type { PageContent, PageFigure } from '../page-content';

const MAX_TITLE_SCALE = 1.5;
const LINE_WIDTH = 3;

/** It has no fill: on some grandchild colours, a gain would miss the contrast of 7:1. */
function FigureList({
  figures,
  borderColor,
}: {
  figures: PageFigure[];
  borderColor: string;
}): ReactNode {
  const { fontScale } = useTheme();
  const rowWidth = useLayout().cardContentWidth - 2 * (spacing.md + LINE_WIDTH);
  const fitsInRows = figures.every(
    ({ label, amount }) =>
      estimateTextWidth(`${label} ${amount}`, 'bodyStrong') * fontScale <= rowWidth,
  );
  const Container = fitsInRows ? Row : Column;
  return (
    <Column gap="xs" style={[styles.figures, { borderColor }]}>
      {figures.map(({ label, amount, direction, spokenLabel }) => (
        <Container
          key={label}
          accessible
          role="group"
          aria-label={spokenLabel ?? `${label}: ${amount}`}
          justify="space-between"
        >
          <ThemedText variant="label">{label}</ThemedText>
          <FittedText
            color={direction && tones[direction].content}
            maxScale={rowWidth / estimateTextWidth(amount, 'bodyStrong')}
          >
            {amount}
          </FittedText>
        </Container>
      ))}
    </Column>
  );
}

type PagePreviewProps = { content: PageContent; dedication: string; colors: GrandchildColors };

export function PagePreview({ content, dedication, colors }: PagePreviewProps): ReactNode {
  const { t } = useI18n();
  const { cardContentWidth, isTablet } = useLayout();
  const treeSize = isTablet ? 200 : 104;
  return (
    <Card style={styles.card}>
      <Column align="center">
        <SvgXml
          aria-hidden
          xml={renderTreeSvg(content.leafCount, colors.tree)}
          width={treeSize}
          height={treeSize}
        />
        <View style={[styles.ground, { backgroundColor: colors.container }]} />
        <UnbrokenText
          variant="title"
          maxScale={MAX_TITLE_SCALE}
          maxWidth={cardContentWidth}
          isCentered
        >
          {content.title}
        </UnbrokenText>
        {[content.sender, content.date].map((line) => (
          <UnbrokenText
            key={line}
            variant="label"
            color="onSurfaceVariant"
            maxWidth={cardContentWidth}
            isCentered
          >
            {line}
          </UnbrokenText>
        ))}
      </Column>
      {dedication !== '' && <ThemedText isCentered>{dedication}</ThemedText>}
      {content.figures.length > 0 && (
        <FigureList figures={content.figures} borderColor={colors.container} />
      )}
      {content.explanation !== undefined && (
        <ThemedText variant="label" color="onSurfaceVariant" isCentered>
          {content.explanation}
        </ThemedText>
      )}
      {content.rows.length > 0 && (
        <ThemedText variant="caption" color="onSurfaceVariant" isCentered>
          {t('print.rowsHint')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  ground: { width: 140, height: LINE_WIDTH, marginBottom: spacing.sm, borderRadius: radii.round },
  figures: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: LINE_WIDTH,
    borderRadius: radii.button,
  },
});
