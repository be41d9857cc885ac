import { screen } from '@testing-library/react-native';

import { nativeModules } from './support/native-modules';
import { launchProductionApp } from './support/production-app';
import { press } from '../support/app-driver';
import { buildPortfolio } from '../support/builders';
import { loadStores } from '../support/load-stores';
import { createDevice } from '../support/test-device';

const { ExpoPrint, ExpoSharing } = nativeModules;

beforeEach(async () => {
  const deviceWithPrices = createDevice({ portfolios: [buildPortfolio()] });
  await loadStores(deviceWithPrices);
  await launchProductionApp({
    url: 'lindling://portfolios/family/grandchildren/emma/print',
    entries: [...deviceWithPrices.storage.entries],
  });
});

it('renders A4 without the system font scale', async () => {
  await press('Print');

  expect(ExpoPrint.printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, textZoom: 100 }),
  );
});

it('prints the rendered PDF', async () => {
  await press('Print');

  expect(ExpoPrint.print).toHaveBeenCalledWith({ uri: 'file:///mock/cache/Print/page.pdf' });
});

it.each([
  ['ERR_PRINT_INCOMPLETE', 0],
  ['ERR_PRINTING_JOB_FAILED', 1],
])('counts the error messages after %s', async (code, expectedCount) => {
  ExpoPrint.print.mockRejectedValue(Object.assign(new Error(`code=${code}`), { code }));

  await press('Print');

  expect(screen.queryAllByText(/could not be printed/)).toHaveLength(expectedCount);
});

it('sends the PDF under the grandchild’s name', async () => {
  await press('Send as a PDF');

  expect(ExpoSharing.shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/Emma.*\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
