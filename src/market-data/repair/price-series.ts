import type { IsoDate } from '@/domain/util/iso-date';
import type { Distribution, PricePoint, Security, Split } from '@/domain/valuation/market-data';

/** Closes are 32-bit floats at the provider, so 171.9 arrives as 171.89999389648438. */
const SIGNIFICANT_DIGITS = 7;

/** What a repair rule works on. A rule that finds no fault returns its input, not a copy. */
export type PriceSeries = { points: PricePoint[]; distributions: Distribution[] };

export type MinorUnit = {
  countPerMajorUnit: number;
  /** True when the provider labels the series with the minor unit. */
  isQuoteUnit: boolean;
};

export type RepairContext = {
  instrument: Security['instrument'] | 'currency';
  splits?: Split[];
  /** Set for a currency that the provider also quotes in a minor unit, such as pence. */
  minorUnit?: MinorUnit;
};

export function roundPrice(price: number): number {
  return Number(price.toPrecision(SIGNIFICANT_DIGITS));
}

export function scaleSeries(
  series: PriceSeries,
  getScale: (date: IsoDate) => number,
  getDistributionScale = getScale,
): PriceSeries {
  return {
    points: series.points.map(({ date, close }) => ({
      date,
      close: roundPrice(close * getScale(date)),
    })),
    distributions: series.distributions.map(({ date, amountPerUnit }) => ({
      date,
      amountPerUnit: roundPrice(amountPerUnit * getDistributionScale(date)),
    })),
  };
}

/** `subset` holds the entries that a rule keeps. Returns `series` itself if that is all of them. */
export function keepEntries(series: PriceSeries, subset: Partial<PriceSeries>): PriceSeries {
  const { points, distributions } = { ...series, ...subset };
  const isComplete =
    points.length === series.points.length && distributions.length === series.distributions.length;
  return isComplete ? series : { points, distributions };
}
