import { sumBy } from '@/domain/util/collections';
import type { PaperSize } from '@/lib/i18n/localization';
import { estimateWidthInEm } from '@/theme/typography';

import type { PageContent, PageRow } from '../page-content';

// All lengths are in points. expo-print does not wait for scripts, so widths are estimated here.
export const SIDE_MARGIN = 52;
export const COLUMN_GAP = 16;
export const FIGURES_PADDING = 20;

const MAX_FIGURE_SIZE = 17;
const MIN_DESCRIPTION_SIZE = 8;
const BOLD_WIDTH_RATIO = 1.15;
/** In em: the width of the longest translation of the column's heading. */
const MIN_PAID_IN_WIDTH = 5;
/** In em: the width that a line loses when a word wraps. */
const WRAP_ALLOWANCE = 4;

type Density = {
  treeSize: number;
  titleSize: number;
  dedicationSize: number;
  rowHeight: number;
  rowTextSize: number;
  descriptionSize: number;
  descriptionLineCount: number;
};

export type PageLayout = Density & {
  paperSize: PaperSize;
  figureSize: number;
  descriptionWidth: number;
};

function getDensity(rowCount: number): Density {
  const regular = {
    treeSize: 176,
    titleSize: 36,
    dedicationSize: 15,
    rowHeight: 32,
    rowTextSize: 13,
    descriptionSize: 12,
    descriptionLineCount: 2,
  };
  if (rowCount <= 3) return { ...regular, treeSize: 270, descriptionLineCount: 4 };
  if (rowCount <= 8) return regular;
  const compact = {
    ...regular,
    titleSize: 30,
    dedicationSize: 13,
    rowHeight: 27,
    rowTextSize: 12,
    descriptionSize: 10,
  };
  if (rowCount <= 12) return compact;
  return { ...compact, rowHeight: 324 / rowCount, rowTextSize: 11, descriptionLineCount: 1 };
}

function estimateBoldWidth(text: string): number {
  return estimateWidthInEm(text) * BOLD_WIDTH_RATIO;
}

/** Returns the width in em of all columns but the description. */
function estimateNumberColumnsWidth(rows: PageRow[]): number {
  return (
    Math.max(0, ...rows.map((row) => estimateBoldWidth(row.years))) +
    Math.max(MIN_PAID_IN_WIDTH, ...rows.map((row) => estimateWidthInEm(row.paidIn))) +
    Math.max(0, ...rows.map((row) => estimateBoldWidth(row.value)))
  );
}

/** Returns the largest font size at which the last description of every row fits `totalWidth`. */
function fitDescriptionSize(rows: PageRow[], totalWidth: number): number {
  const sizes = rows.map((row) => totalWidth / estimateWidthInEm(row.descriptions.at(-1)!));
  return Math.max(Math.min(...sizes), MIN_DESCRIPTION_SIZE);
}

export function computePageLayout(
  { title, figures, rows }: PageContent,
  paperSize: PaperSize,
): PageLayout {
  const density = getDensity(rows.length);
  const contentWidth = paperSize.width - 2 * SIDE_MARGIN;
  const figuresWidth = contentWidth - 2 * FIGURES_PADDING - (figures.length - 1) * COLUMN_GAP;
  const descriptionWidth =
    contentWidth - estimateNumberColumnsWidth(rows) * density.rowTextSize - 3 * COLUMN_GAP;
  return {
    ...density,
    paperSize,
    descriptionWidth,
    titleSize: Math.min(density.titleSize, contentWidth / estimateBoldWidth(title)),
    figureSize: Math.min(
      MAX_FIGURE_SIZE,
      figuresWidth / sumBy(figures, ({ amount }) => estimateBoldWidth(amount)),
    ),
    descriptionSize: Math.min(
      density.descriptionSize,
      fitDescriptionSize(rows, descriptionWidth * density.descriptionLineCount),
    ),
  };
}

/** Returns the first of `descriptions` that fits its cell, or else the last. */
export function selectDescription(descriptions: string[], layout: PageLayout): string {
  const { descriptionWidth, descriptionSize, descriptionLineCount: lineCount } = layout;
  const maxWidth =
    (descriptionWidth / descriptionSize) * lineCount - WRAP_ALLOWANCE * (lineCount - 1);
  return descriptions.find((text) => estimateWidthInEm(text) <= maxWidth) ?? descriptions.at(-1)!;
}
