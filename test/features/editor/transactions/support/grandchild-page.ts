import { launchApp } from '../../../../support/app-driver';
import { buildPortfolio } from '../../../../support/builders';
import { createDevice, readStoredPortfolios } from '../../../../support/test-device';

// By default Emma holds 4.25 units, worth €425 on 15 May and €510 today.
export const EDITOR_URL = '/edit/family/grandchildren/emma';
export const VIEWER_URL = '/portfolios/family/grandchildren/emma';

export function createFamilyDevice(fields) {
  return createDevice({ portfolios: [buildPortfolio(fields)] });
}

export function openPage(fields, url = EDITOR_URL) {
  return launchApp(createFamilyDevice(fields), { url });
}

export function readTransactions(device) {
  return readStoredPortfolios(device)[0].grandchildren[0].transactions;
}
