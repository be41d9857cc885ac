import type { Portfolio } from '@/domain/portfolio/portfolio';
import { isOutdated } from '@/domain/valuation/price-freshness';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';
import { useValuation } from '@/store/hooks/valuation-hooks';
import { useLayout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme-context';
import { estimateTextWidth } from '@/theme/typography';

const MIN_CARD_WIDTH = 216;
const CARD_PADDING = 2 * (spacing.lg + 1);
/** Padding, avatar and chevron. */
const ROW_FIXED_WIDTH = 132;
const ARROW_AND_PERCENTAGE_WIDTH = 112;

export type EntryLayout = { type: 'card'; cardWidth: number } | { type: 'row' | 'stackedRow' };

/** Chooses one layout for all grandchildren. The portfolio's value bounds the width of theirs. */
export function useEntryLayout(portfolio: Portfolio): EntryLayout {
  const { t, formatMoney } = useI18n();
  const { contentWidth, isStacked } = useLayout();
  const { fontScale } = useTheme();
  const today = useToday();
  const { valueCents, holdings } = useValuation(portfolio);
  const totalValue = formatMoney(valueCents, portfolio.currency);

  const valueWidth = estimateTextWidth(totalValue, 'heading') * fontScale;
  const cardWidth = Math.min(
    Math.max(MIN_CARD_WIDTH * fontScale, valueWidth + CARD_PADDING),
    contentWidth,
  );
  const rowWidth = contentWidth - ROW_FIXED_WIDTH;
  const fitsTwoCards = 2 * cardWidth + spacing.md <= contentWidth;
  if (fitsTwoCards || isStacked || valueWidth > rowWidth) return { type: 'card', cardWidth };

  // The label of a dated value does not fit beside a name.
  if (holdings.some(({ priceDate }) => isOutdated(priceDate, today))) return { type: 'stackedRow' };

  const nameWidths = portfolio.grandchildren.map(
    ({ name }) => estimateTextWidth(name, 'bodyStrong') * fontScale,
  );
  const gainWidth =
    (ARROW_AND_PERCENTAGE_WIDTH + estimateTextWidth(t('gainWord.gain'), 'label')) * fontScale;
  return {
    type:
      Math.max(...nameWidths) + Math.max(valueWidth, gainWidth) <= rowWidth ? 'row' : 'stackedRow',
  };
}
