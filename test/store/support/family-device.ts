import { buildPortfolio } from '../../support/builders';
import { createDevice } from '../../support/test-device';

export const SERIES_KEY = 'series:price:VWCE.DE';
export const portfolio = buildPortfolio();

export function createFamilyDevice(entries) {
  return createDevice({ portfolios: [portfolio], entries });
}
