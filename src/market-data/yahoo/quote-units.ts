import type { MinorUnit } from '../repair/price-series';

/** The codes are case-sensitive: GBp is pence and GBP is pounds. */
const MINOR_UNITS = [
  { currency: 'GBP', codes: ['GBp', 'GBX'], countPerMajorUnit: 100 },
  { currency: 'ZAR', codes: ['ZAc'], countPerMajorUnit: 100 },
  { currency: 'ILS', codes: ['ILA'], countPerMajorUnit: 100 },
  { currency: 'KWD', codes: ['KWF'], countPerMajorUnit: 1000 },
];

const ISO_CURRENCY_PATTERN = /^[A-Z]{3}$/;

export type QuoteUnit = {
  currency: string;
  /** A quoted amount divided by this is in major units of `currency`. */
  divisor: number;
  minorUnit?: MinorUnit;
};

export function parseQuoteUnit(code: string): QuoteUnit {
  const entry = MINOR_UNITS.find(
    ({ currency, codes }) => currency === code || codes.includes(code),
  );
  if (!entry) return { currency: code, divisor: 1 };
  const { currency, countPerMajorUnit } = entry;
  const isQuoteUnit = code !== currency;
  return {
    currency,
    divisor: isQuoteUnit ? countPerMajorUnit : 1,
    minorUnit: { countPerMajorUnit, isQuoteUnit },
  };
}

export function isKnownQuoteUnit(code: string): boolean {
  return ISO_CURRENCY_PATTERN.test(parseQuoteUnit(code).currency);
}
