import { screen } from '@testing-library/react-native';

import { launchApp, openUrl } from '../../../../support/app-driver';
import { buildPortfolio, buildPriceHistory } from '../../../../support/builders';
import { createDevice } from '../../../../support/test-device';

export const ISIN = 'IE00BK5BQT80';
export const RESPONSE_DELAY_MS = 1000;

/** The provider's search finds only VWRA.L for ISIN. */
export async function openNewPlan(plans = []) {
  const device = createDevice({ portfolios: [buildPortfolio({ plans })] });
  device.priceSource.symbolsByQuery[ISIN] = ['VWRA.L'];
  device.priceSource.market.priceHistories['VWRA.L'] = buildPriceHistory({
    symbol: 'VWRA.L',
    currency: 'USD',
    closes: { '2019-07-25': 33, '2026-06-09': 133 },
  });
  await launchApp(device);
  await openUrl('/edit/family/plans/new?grandchildId=emma');
  device.priceSource.requests = [];
  return device;
}

export function getSecurityField() {
  return screen.getByLabelText(/^Fund: /);
}

export function delayResponse() {
  return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
}
