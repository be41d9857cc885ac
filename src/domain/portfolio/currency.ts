/** Every portfolio currency has two decimals, so amounts are always in cents. */
export const PORTFOLIO_CURRENCIES = [
  'EUR',
  'USD',
  'GBP',
  'CHF',
  'CAD',
  'AUD',
  'NZD',
  'SEK',
  'NOK',
  'DKK',
  'PLN',
  'CZK',
] as const;

export type PortfolioCurrency = (typeof PORTFOLIO_CURRENCIES)[number];

export function getDefaultCurrency(regionCurrency: string | null): PortfolioCurrency {
  return PORTFOLIO_CURRENCIES.find((currency) => currency === regionCurrency) ?? 'EUR';
}
