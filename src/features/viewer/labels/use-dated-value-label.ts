import { findValueDate } from '@/domain/valuation/price-freshness';
import type { Valuation } from '@/domain/valuation/valuation';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useToday } from '@/store/hooks/store-hooks';

/** Returns "Value on 19 January", or undefined while the value is current. */
export function useDatedValueLabel({ holdings }: Valuation): string | undefined {
  const { t, formatNearDate } = useI18n();
  const today = useToday();
  const date = findValueDate(holdings, today);
  return date && t('summary.valueOn', { date: formatNearDate(date, today) });
}
