import { MAX_SECURITY_NAME_LENGTH } from '@/domain/limits';
import type { Security } from '@/domain/market-data';
import { normalizeText } from '@/domain/text';

import type { YahooChartMeta } from './chart-request';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** `symbol` is the requested one, because `meta.symbol` can be an alias of it. */
export function buildSecurity(symbol: string, currency: string, meta: YahooChartMeta): Security {
  return {
    symbol,
    name: normalizeName(meta.longName) || normalizeName(meta.shortName) || symbol,
    currency,
    exchange: normalizeName(meta.fullExchangeName) || normalizeName(meta.exchangeName),
  };
}

function normalizeName(name = ''): string {
  return normalizeText(name)
    .slice(0, MAX_SECURITY_NAME_LENGTH)
    .replace(TRAILING_HIGH_SURROGATE_PATTERN, '')
    .trimEnd();
}
