import { CATALOG } from '@/domain/security/catalog';
import type { Security } from '@/domain/valuation/market-data';

import type { FakeSymbol } from './fake-series';

export type FakeListing = Omit<Security, 'instrument'> & {
  /** The generated series to use, if it is not that of `symbol`. */
  seriesSymbol?: FakeSymbol;
  /** The last close of a fund that was merged into another one. */
  lastDate?: string;
  isin: string;
  /** The fraction of the close that is distributed per year; 0 for an accumulating fund. */
  annualYield: number;
};

const EXPLICIT_LISTINGS: FakeListing[] = [
  {
    symbol: 'VWCE.DE',
    isin: 'IE00BK5BQT80',
    name: 'Vanguard FTSE All-World UCITS ETF USD Accumulation',
    currency: 'EUR',
    exchange: 'XETRA',
    annualYield: 0,
  },
  {
    symbol: 'VWRA.L',
    isin: 'IE00BK5BQT80',
    name: 'Vanguard FTSE All-World UCITS ETF USD Accumulation',
    currency: 'USD',
    exchange: 'LSE',
    annualYield: 0,
  },
  {
    symbol: 'EUNL.DE',
    isin: 'IE00B4L5Y983',
    name: 'iShares Core MSCI World UCITS ETF USD (Acc)',
    currency: 'EUR',
    exchange: 'XETRA',
    annualYield: 0,
  },
  {
    symbol: 'IWDA.AS',
    isin: 'IE00B4L5Y983',
    name: 'iShares Core MSCI World UCITS ETF USD (Acc)',
    currency: 'EUR',
    exchange: 'Amsterdam',
    annualYield: 0,
  },
  {
    symbol: 'VTI',
    isin: 'US9229087690',
    name: 'Vanguard Total Stock Market Index Fund ETF Shares',
    currency: 'USD',
    exchange: 'NYSEArca',
    annualYield: 0.014,
  },
  {
    symbol: 'SPY',
    isin: 'US78462F1030',
    name: 'SPDR S&P 500 ETF Trust',
    currency: 'USD',
    exchange: 'NYSEArca',
    annualYield: 0.013,
  },
  {
    symbol: 'ISF.L',
    isin: 'IE0005042456',
    name: 'iShares Core FTSE 100 UCITS ETF GBP (Dist)',
    currency: 'GBP',
    exchange: 'LSE',
    annualYield: 0.035,
  },
  {
    symbol: 'CSSMI.SW',
    isin: 'CH0008899764',
    name: 'iShares SMI ETF (CH)',
    currency: 'CHF',
    exchange: 'Swiss',
    annualYield: 0.025,
  },
  {
    symbol: 'VWRL.AS',
    isin: 'IE00B3RBWM25',
    name: 'Vanguard FTSE All-World UCITS ETF USD Distributing',
    currency: 'EUR',
    exchange: 'Amsterdam',
    annualYield: 0.018,
  },
  {
    symbol: 'LCUW.DE',
    seriesSymbol: 'IWDA.AS',
    lastDate: '2025-02-20',
    isin: 'LU1781541179',
    name: 'Amundi MSCI World V UCITS ETF Acc',
    currency: 'EUR',
    exchange: 'XETRA',
    annualYield: 0,
  },
  // Falls over every span of three months or more. Without distributions, nothing offsets the loss.
  {
    symbol: 'IQQH.DE',
    isin: 'IE00B1XNHC34',
    name: 'iShares Global Clean Energy Transition UCITS ETF',
    currency: 'EUR',
    exchange: 'XETRA',
    annualYield: 0,
  },
];

/** Rising series that begin in 2008 or 2009. */
const SHARED_SERIES_SYMBOLS: FakeSymbol[] = ['EUNL.DE', 'VTI', 'CSSMI.SW', 'ISF.L', 'SPY'];

/** Listings of one ISIN share a series, so that they begin on the same date. */
function getSeriesSymbol(isin: string, catalogIndex: number): FakeSymbol {
  const explicitListing = EXPLICIT_LISTINGS.find((listing) => listing.isin === isin);
  if (explicitListing) return explicitListing.symbol as FakeSymbol;
  return SHARED_SERIES_SYMBOLS[catalogIndex % SHARED_SERIES_SYMBOLS.length]!;
}

const CATALOG_LISTINGS: FakeListing[] = CATALOG.flatMap(({ isin, name, policy, listings }, index) =>
  listings.map(({ symbol, currency }) => ({
    symbol,
    seriesSymbol: getSeriesSymbol(isin, index),
    isin,
    name,
    currency,
    exchange: currency === 'EUR' ? 'XETRA' : 'LSE',
    annualYield: policy === 'distributing' ? 0.018 : 0,
  })),
);

/** The identifiers and names are real; every figure is made up. */
export const FAKE_LISTINGS: FakeListing[] = [
  ...EXPLICIT_LISTINGS,
  ...CATALOG_LISTINGS.filter(
    ({ symbol }) => !EXPLICIT_LISTINGS.some((listing) => listing.symbol === symbol),
  ),
];
