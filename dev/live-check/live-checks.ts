import { addCalendarMonths, type IsoDate } from '@/domain/util/iso-date';
import { isOutdated } from '@/domain/valuation/price-freshness';
import { PriceSourceError, type PriceSource } from '@/market-data/price-source';

type CheckResult = { hasPassed: boolean; line: string };

/** The bounds are wide: they catch a wrong unit, not a market move. */
type Bounds = [min: number, max: number];

function describeError(error: unknown): string {
  return error instanceof PriceSourceError ? `${error.code}: ${error.message}` : String(error);
}

/** Sends the requests in sequence, as the app does. A failure does not stop the later checks. */
export async function runLiveChecks(
  priceSource: PriceSource,
  today: IsoDate,
): Promise<CheckResult[]> {
  const from = addCalendarMonths(today, -12);

  function checkLatestValue(date: IsoDate, value: number, [min, max]: Bounds): string {
    if (isOutdated(date, today)) throw new Error(`latest date=${date} is outdated on ${today}`);
    if (value < min || value > max) throw new Error(`value=${value}, expected ${min}..${max}`);
    return `${value} on ${date}`;
  }

  async function checkLookup(query: string): Promise<string> {
    const listings = await priceSource.lookupSecurities(query);
    if (listings.length === 0) throw new Error('no listing with history');
    return listings.map(({ security }) => security.symbol).join(', ');
  }

  async function checkHistory(symbol: string, currency: string, bounds: Bounds): Promise<string> {
    const { security, points } = await priceSource.fetchPriceHistory(symbol, from, today);
    if (security.currency !== currency)
      throw new Error(`currency=${security.currency}, expected ${currency}`);
    const { date, close } = points.at(-1)!;
    return `${points.length} closes, ${currency} ${checkLatestValue(date, close, bounds)}`;
  }

  async function checkFxHistory(pair: string, bounds: Bounds): Promise<string> {
    const points = await priceSource.fetchFxHistory(pair, from, today);
    const { date, rate } = points.at(-1)!;
    return `${points.length} rates, ${checkLatestValue(date, rate, bounds)}`;
  }

  const checks: Record<string, () => Promise<string>> = {
    'ISIN IE00BK5BQT80': () => checkLookup('IE00BK5BQT80'),
    'ticker VWCE': () => checkLookup('VWCE'),
    'EUR listing VWCE.DE': () => checkHistory('VWCE.DE', 'EUR', [5, 2000]),
    'pence listing ISF.L': () => checkHistory('ISF.L', 'GBP', [1, 100]),
    'USD listing VTI': () => checkHistory('VTI', 'USD', [10, 5000]),
    'exchange rate USDEUR': () => checkFxHistory('USDEUR', [0.4, 2]),
  };
  const results: CheckResult[] = [];
  for (const [name, runCheck] of Object.entries(checks)) {
    try {
      results.push({ hasPassed: true, line: `ok   ${name}: ${await runCheck()}` });
    } catch (error) {
      results.push({ hasPassed: false, line: `FAIL ${name}: ${describeError(error)}` });
    }
  }
  return results;
}
