import { palettes, type GrandchildColors } from '@/theme/colors';

import { COLUMN_GAP, FIGURES_PADDING, SIDE_MARGIN, type PageLayout } from './page-layout';

/** In points. Without it, rounding the paper size to pixels can add an empty page. */
const PAGE_HEIGHT_TOLERANCE = 2;

/**
 * The margins are padding, because expo-print ignores its margins option on Android. The body has a
 * fixed height, and only the tree shrinks when long texts need more of it.
 */
export function renderPageStyles(layout: PageLayout, { container }: GrandchildColors): string {
  const { width, height } = layout.paperSize;
  const colors = palettes.light;
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
    body {
      display: flex; flex-direction: column;
      width: ${width}pt; height: ${height - PAGE_HEIGHT_TOLERANCE}pt; padding: 32pt ${SIDE_MARGIN}pt 30pt;
      font: 13pt/1.3 -apple-system, Roboto, Inter, Arial, sans-serif;
      color: ${colors.onSurface}; text-align: center; overflow-wrap: break-word;
    }
    body > * { flex: none; }

    .tree { flex: 0 1 ${layout.treeSize}pt; min-height: 0; position: relative; }
    .tree svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
    .ground { width: 166pt; height: 3pt; margin: 0 auto 8pt; border-radius: 2pt; background: ${container}; }
    h1 { font-size: ${layout.titleSize}pt; font-weight: 800; letter-spacing: -0.02em; }
    .subtitle, .explanation, .description, dt, thead, footer { color: ${colors.onSurfaceVariant}; }
    .dedication { margin: 0.7em 16pt 0; font-size: ${layout.dedicationSize}pt; text-wrap: balance; }
    .explanation { margin-top: 8pt; font-size: ${layout.rowTextSize}pt; }

    dl {
      display: flex; align-items: flex-end; gap: ${COLUMN_GAP}pt; margin-top: 1.2em; padding: 0.9em ${FIGURES_PADDING}pt;
      border-radius: 14pt; background: ${container}; font-size: ${layout.rowTextSize}pt; text-align: left;
    }
    dl > div { flex: auto; }
    dd { font-size: ${layout.figureSize}pt; font-weight: 700; white-space: nowrap; }
    .gain { color: ${colors.gain}; }
    .loss { color: ${colors.loss}; }

    table { width: 100%; margin-top: 1em; border-collapse: collapse; font-size: ${layout.rowTextSize}pt; }
    th, td { padding-left: ${COLUMN_GAP}pt; text-align: right; white-space: nowrap; }
    th:first-child { padding-left: 0; text-align: left; }
    thead th { padding-bottom: 2pt; font-weight: 400; }
    tbody tr { height: ${layout.rowHeight}pt; border-top: 0.75pt solid ${colors.outlineVariant}; }
    .description {
      width: 100%; max-width: 0; padding-block: 1pt;
      font-size: ${layout.descriptionSize}pt; line-height: 1.2; text-align: left; white-space: normal;
    }
    .value { font-weight: 700; }

    .signature { width: 195pt; height: 32pt; margin: auto 0 12pt auto; border-bottom: 0.75pt solid ${colors.outline}; }
    footer { display: flex; align-items: center; gap: 9pt; font-size: 9pt; text-align: left; }
    footer svg { flex: none; width: 21pt; height: 21pt; }
  `;
}
