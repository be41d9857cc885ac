import type { Distribution, PricePoint } from '@/domain/market-data';

export type QuotedSeries = {
  currency: string;
  points: PricePoint[];
  distributions: Distribution[];
};

/** The codes are case-sensitive: GBp is pence and GBP is pounds. */
const MINOR_UNITS = [
  { currency: 'GBP', codes: ['GBp', 'GBX'], countPerMajorUnit: 100 },
  { currency: 'ZAR', codes: ['ZAc'], countPerMajorUnit: 100 },
  { currency: 'ILS', codes: ['ILA'], countPerMajorUnit: 100 },
  { currency: 'KWD', codes: ['KWF'], countPerMajorUnit: 1000 },
];

/** The largest price movement, as a factor, that may coincide with a switch of units. */
const UNIT_SWITCH_TOLERANCE = 2;

const ISO_CURRENCY_PATTERN = /^[A-Z]{3}$/;

export function isKnownQuoteUnit(code: string): boolean {
  return ISO_CURRENCY_PATTERN.test(code) || MINOR_UNITS.some(({ codes }) => codes.includes(code));
}

/** Converts to major units. `series.currency` names the unit of the latest close only. */
export function convertToMajorUnits(series: QuotedSeries): QuotedSeries {
  const minorUnit = MINOR_UNITS.find(
    ({ currency, codes }) => currency === series.currency || codes.includes(series.currency),
  );
  if (!minorUnit) return series;

  const { currency, countPerMajorUnit } = minorUnit;
  const latestDivisor = currency === series.currency ? 1 : countPerMajorUnit;
  const points = assignDivisors(series.points, latestDivisor, countPerMajorUnit);
  return {
    currency,
    points: points.map(({ date, close, divisor }) => ({ date, close: close / divisor })),
    distributions: series.distributions.map(({ date, amountPerUnit }) => {
      const divisor = points.find((point) => point.date >= date)?.divisor ?? latestDivisor;
      return { date, amountPerUnit: amountPerUnit / divisor };
    }),
  };
}

/** Walks back from the latest close and changes the divisor at each switch of units. */
function assignDivisors(
  points: PricePoint[],
  latestDivisor: number,
  countPerMajorUnit: number,
): (PricePoint & { divisor: number })[] {
  let divisor = latestDivisor;
  return [...points]
    .reverse()
    .map(({ date, close }, index, descendingPoints) => {
      const nextClose = descendingPoints[index - 1]?.close ?? close;
      if (isUnitSwitch(close / nextClose, countPerMajorUnit)) divisor *= countPerMajorUnit;
      if (isUnitSwitch(nextClose / close, countPerMajorUnit)) divisor /= countPerMajorUnit;
      return { date, close, divisor };
    })
    .reverse();
}

function isUnitSwitch(closeRatio: number, countPerMajorUnit: number): boolean {
  const priceMovement = closeRatio / countPerMajorUnit;
  return priceMovement > 1 / UNIT_SWITCH_TOLERANCE && priceMovement < UNIT_SWITCH_TOLERANCE;
}
