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

/** The identifiers and names are real; every figure is made up. */
export const FAKE_LISTINGS: FakeListing[] = [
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
