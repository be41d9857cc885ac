import { previewImport } from '@/domain/portfolio/import-rules';
import { loadAppStores } from '@/store/app-stores';

import { setToday, TODAY } from './test-device';

beforeEach(() => setToday(TODAY));

/** Starts the app on `device` without screens, and waits for its first refresh. */
export async function loadStores(device) {
  const stores = await loadAppStores(device);
  await jest.advanceTimersByTimeAsync(0);
  return stores;
}

/** Confirms whatever the preview of `incoming` offers, other than Keep or Combine. */
export function importInto(portfolioStore, incoming) {
  const { portfolios, importPortfolio } = portfolioStore.getState();
  return importPortfolio(previewImport(incoming, portfolios));
}
