import type { Portfolio } from '@/domain/portfolio/portfolio';
import type { IsoDate } from '@/domain/util/iso-date';
import type { MarketData } from '@/domain/valuation/market-data';
import { useI18n } from '@/lib/i18n/i18n-context';
import { useMarketData, useToday } from '@/store/hooks/store-hooks';

import type { InputContext } from '../input/amount-input';

/** What the forms need to read, check and describe their input. */
export type EditorContext = InputContext & {
  portfolio: Portfolio;
  marketData: MarketData;
  today: IsoDate;
};

export function useEditorContext(portfolio: Portfolio): EditorContext {
  return {
    portfolio,
    currency: portfolio.currency,
    i18n: useI18n(),
    marketData: useMarketData(),
    today: useToday(),
  };
}
