import { renderTreeSvg } from '@/components/portfolio/tree-svg';
import { LOGO_SVG } from '@/components/ui/brand';
import type { Localization } from '@/lib/i18n/localization';
import type { Translate } from '@/lib/i18n/translator';
import type { GrandchildColors } from '@/theme/colors';

import { computePageLayout, selectDescription, type PageLayout } from './page-layout';
import { renderPageStyles } from './page-styles';
import type { PageContent, PageFigure, PageRow } from '../page-content';

type PageOptions = { dedication: string; colors: GrandchildColors; i18n: Localization };

/** All text enters the HTML through this function, which escapes it. */
function renderText(tagName: string, text: string, className?: string): string {
  const escapedText = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
  const classAttribute = className ? ` class="${className}"` : '';
  return `<${tagName}${classAttribute}>${escapedText}</${tagName}>`;
}

function renderFigures(figures: PageFigure[]): string {
  if (figures.length === 0) return '';
  const items = figures.map(
    ({ label, amount, direction }) =>
      `<div>${renderText('dt', label)}${renderText('dd', amount, direction)}</div>`,
  );
  return `<dl>${items.join('')}</dl>`;
}

function renderTable(rows: PageRow[], layout: PageLayout, t: Translate): string {
  if (rows.length === 0) return '';
  const bodyRows = rows.map(
    (row) => `<tr>
      ${renderText('th', row.years)}
      ${renderText('td', row.paidIn)}
      ${renderText('td', selectDescription(row.descriptions, layout), 'description')}
      ${renderText('td', row.value, 'value')}
    </tr>`,
  );
  return `<table>
    <thead><tr>
      ${renderText('th', t('common.year'))}
      ${renderText('th', t('summary.paidIn'))}
      <th colspan="2">${renderText('span', t('printedPage.yearEndValue'))}</th>
    </tr></thead>
    <tbody>${bodyRows.join('')}</tbody>
  </table>`;
}

/** Returns a document without scripts or external resources. */
export function renderPageHtml(
  content: PageContent,
  { dedication, colors, i18n }: PageOptions,
): string {
  const layout = computePageLayout(content, i18n.paperSize);
  return `<!DOCTYPE html>
<html>
  <head>
    <meta charset="utf-8">
    ${renderText('title', content.title)}
    <style>${renderPageStyles(layout, colors)}</style>
  </head>
  <body>
    <div class="tree">${renderTreeSvg(content.leafCount, colors.tree)}</div>
    <div class="ground"></div>
    ${renderText('h1', content.title)}
    ${renderText('p', `${content.sender} · ${content.date}`, 'subtitle')}
    ${dedication ? renderText('p', dedication, 'dedication') : ''}
    ${renderFigures(content.figures)}
    ${content.explanation ? renderText('p', content.explanation, 'explanation') : ''}
    ${renderTable(content.rows, layout, i18n.t)}
    <div class="signature"></div>
    <footer>${LOGO_SVG}${renderText('p', content.footnotes.join(' '))}</footer>
  </body>
</html>`;
}
