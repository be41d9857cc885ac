import { MAX_SECURITY_NAME_LENGTH } from '@/domain/util/limits';
import { sanitizeLine } from '@/domain/util/text';
import type { Security } from '@/domain/valuation/market-data';

import type { YahooChartMeta } from './chart-request';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

const FUND_INSTRUMENT_TYPES = ['ETF', 'MUTUALFUND', 'MONEYMARKET'];
/** Yahoo lists some European funds with the instrument type EQUITY. */
const FUND_NAME_PATTERN = /\b(ETF|UCITS)\b/;
const LEVERAGED_NAME_PATTERN = /\b([2-9]x|leveraged)\b/i;

function getInstrument(
  name: string,
  { instrumentType = '' }: YahooChartMeta,
): Security['instrument'] {
  if (LEVERAGED_NAME_PATTERN.test(name)) return 'leveraged_fund';
  return FUND_INSTRUMENT_TYPES.includes(instrumentType) || FUND_NAME_PATTERN.test(name)
    ? 'fund'
    : 'share';
}

/** `symbol` is the requested one, because `meta.symbol` can be an alias of it. */
export function buildSecurity(symbol: string, currency: string, meta: YahooChartMeta): Security {
  const name = normalizeName(meta.longName) || normalizeName(meta.shortName) || symbol;

  return {
    symbol,
    name,
    currency,
    exchange: normalizeName(meta.fullExchangeName) || normalizeName(meta.exchangeName),
    instrument: getInstrument(name, meta),
  };
}

function normalizeName(name = ''): string {
  return sanitizeLine(name)
    .slice(0, MAX_SECURITY_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
}
