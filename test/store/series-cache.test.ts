import { createFamilyDevice, SERIES_KEY } from './support/family-device';
import { buildOneOffPlan, buildPortfolio } from '../support/builders';
import { importInto, loadStores } from '../support/load-stores';
import { createDevice, failReadsOf, setToday } from '../support/test-device';

it('refetches a corrupt series', async () => {
  const device = createFamilyDevice();
  await loadStores(device);
  device.storage.entries.set(
    SERIES_KEY,
    device.storage.entries.get(SERIES_KEY).replace('"close":120', '"close":"x"'),
  );

  await loadStores(device);

  expect(device.priceSource.requests).toEqual(['VWCE.DE', 'VWCE.DE']);
});

describe('the cached history of a security that the provider has dropped', () => {
  async function createDeviceWithDroppedSecurity() {
    const device = createFamilyDevice();
    await loadStores(device);
    delete device.priceSource.market.priceHistories['VWCE.DE'];
    setToday('2026-06-11');
    return device;
  }

  function countStoredPoints({ storage }) {
    return JSON.parse(storage.entries.get(SERIES_KEY)).data.data.points.length;
  }

  it('survives a launch that cannot read its row', async () => {
    const device = await createDeviceWithDroppedSecurity();
    failReadsOf(device, SERIES_KEY);

    await loadStores(device);

    expect(countStoredPoints(device)).toBe(6);
  });

  it('survives the deletion of its portfolio, which a backup can undo', async () => {
    const device = await createDeviceWithDroppedSecurity();
    await (await loadStores(device)).portfolioStore.getState().deletePortfolio('family');

    await loadStores(device);

    expect(countStoredPoints(device)).toBe(6);
  });
});

it('keeps the exchange rates of a security whose row cannot be read', async () => {
  const device = createDevice({
    portfolios: [buildPortfolio({ plans: [buildOneOffPlan({ symbol: 'SPY' })] })],
  });
  await loadStores(device);
  failReadsOf(device, 'series:price:SPY');
  device.network.setOnline(false);

  await loadStores(device);

  expect(device.storage.entries.has('series:fx:USDEUR')).toBe(true);
});

describe('a series that no readable plan uses', () => {
  it('is removed at the next launch', async () => {
    const device = createFamilyDevice();
    await (await loadStores(device)).portfolioStore.getState().deletePortfolio('family');

    await loadStores(device);

    expect([...device.storage.entries.keys()]).toEqual([]);
  });

  it('is kept while a portfolio is unreadable', async () => {
    const device = createFamilyDevice();
    await loadStores(device);
    device.storage.entries.set('portfolio:family', '{');

    await loadStores(device);

    expect(device.storage.entries.has(SERIES_KEY)).toBe(true);
  });
});

it('keeps a series that only a previous version uses', async () => {
  const device = createFamilyDevice();
  await importInto(
    (await loadStores(device)).portfolioStore,
    buildPortfolio({ revision: 2, plans: [] }),
  );

  await loadStores(device);

  expect(device.storage.entries.has(SERIES_KEY)).toBe(true);
});
