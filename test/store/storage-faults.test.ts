import { randomUUID } from 'node:crypto';

import { upsertGrandchild, upsertPlan } from '@/domain/portfolio/portfolio-edits';

import { buildOneOffPlan, buildPortfolio } from '../support/builders';
import { importInto, loadStores } from '../support/load-stores';
import { serializeRecord } from '../support/stored-records';
import { createDevice, failReadsOf, readStoredPortfolios, setToday } from '../support/test-device';

const SERIES_KEY = 'series:price:VWCE.DE';
const portfolio = buildPortfolio();

function createFamilyDevice(entries) {
  return createDevice({ portfolios: [portfolio], entries });
}

describe('a read that fails', () => {
  it('for one portfolio leaves the others readable', async () => {
    const device = createFamilyDevice({ 'portfolio:other': '{}' });
    failReadsOf(device, 'portfolio:other');

    const { portfolioStore } = await loadStores(device);

    expect(portfolioStore.getState().portfolios).toEqual([portfolio]);
  });

  it('for the settings stops the launch instead of turning the lock off', async () => {
    const device = createDevice({ isLockOn: true });
    failReadsOf(device, 'settings');

    await expect(loadStores(device)).rejects.toThrow('read of key=settings failed');
  });
});

it.each([
  ['corrupt', '{"version":1,"da'],
  ['newer', serializeRecord(portfolio, 3)],
])(
  'never overwrites a %s record, even when the same portfolio is restored',
  async (_name, text) => {
    const device = createDevice({ entries: { 'portfolio:family': text } });
    const { portfolioStore } = await loadStores(device);

    await importInto(portfolioStore, portfolio);

    expect(device.storage.entries.get('portfolio:family')).toBe(text);
  },
);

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

describe('a write that fails', () => {
  it('leaves the portfolio as it is stored', async () => {
    const device = createFamilyDevice();
    const { portfolioStore } = await loadStores(device);
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    const result = await portfolioStore
      .getState()
      .editPortfolio(portfolio, (current) => ({ ...current, name: 'Oma' }));

    expect(result).toEqual({ ok: false, error: 'write_failed' });
    expect(portfolioStore.getState().portfolios).toEqual([portfolio]);
  });

  it('is reported for a series', async () => {
    const device = createFamilyDevice();
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    const { sessionStore } = await loadStores(device);

    expect(sessionStore.getState().storageFaults).toEqual(['series_write_failed']);
  });
});

it('recovers when the app ends between writing a plan and writing its prices', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);
  const { setItem } = device.storage;
  setItem
    .mockImplementationOnce(setItem.getMockImplementation())
    .mockImplementationOnce(() => new Promise(() => {}));
  await portfolioStore
    .getState()
    .editPortfolio(portfolio, (current) =>
      upsertPlan(current, 'emma', buildOneOffPlan({ symbol: 'IQQH.DE' })),
    );
  await jest.advanceTimersByTimeAsync(0);

  const { marketStore } = await loadStores(device);

  expect(Object.keys(marketStore.getState().marketData.priceHistories)).toEqual([
    'VWCE.DE',
    'IQQH.DE',
  ]);
});

it('keeps both of two edits that overlap in time', async () => {
  const device = createFamilyDevice();
  const { editPortfolio } = (await loadStores(device)).portfolioStore.getState();

  await Promise.all([
    editPortfolio(portfolio, (current) => ({ ...current, name: 'Oma' })),
    editPortfolio(portfolio, (current) => upsertGrandchild(current, { id: 'noah', name: 'Noah' })),
  ]);

  expect(readStoredPortfolios(device)).toMatchObject([
    { name: 'Oma', grandchildren: [{ name: 'Emma' }, { name: 'Noah' }] },
  ]);
});

it('refuses a 51st portfolio', async () => {
  const portfolios = Array.from({ length: 50 }, (_, index) =>
    buildPortfolio({ id: `${index}`, shareId: randomUUID() }),
  );
  const { portfolioStore } = await loadStores(createDevice({ portfolios }));

  const result = await importInto(
    portfolioStore,
    buildPortfolio({ shareId: '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802' }),
  );

  expect(result).toEqual({ ok: false, error: 'portfolio_limit' });
});

it('writes nothing for an edit that the schema rejects', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);

  const result = await portfolioStore
    .getState()
    .editPortfolio(portfolio, (current) => ({ ...current, name: '' }));

  expect(result).toEqual({ ok: false, error: 'invalid_portfolio' });
  expect(readStoredPortfolios(device)).toEqual([portfolio]);
});

describe('a deletion', () => {
  it('resolves to false when the row cannot be removed', async () => {
    const device = createFamilyDevice();
    const { portfolioStore } = await loadStores(device);
    device.storage.removeItem.mockRejectedValue(new Error('disk I/O error'));

    expect(await portfolioStore.getState().deletePortfolio('family')).toBe(false);
  });

  it('removes the previous version too', async () => {
    const device = createFamilyDevice({ 'previous:family': serializeRecord(portfolio, 2) });
    const { portfolioStore } = await loadStores(device);

    await portfolioStore.getState().deletePortfolio('family');

    expect([...device.storage.entries.keys()]).toEqual([SERIES_KEY]);
  });
});

it('writes nothing for an edit that changes nothing', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);

  await portfolioStore.getState().editPortfolio(portfolio, (current) => ({ ...current }));

  expect(readStoredPortfolios(device)).toEqual([portfolio]);
});

it('replaces nothing when the previous version cannot be kept', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);
  device.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await importInto(portfolioStore, buildPortfolio({ name: 'Oma', revision: 2 }));

  expect(readStoredPortfolios(device)).toEqual([portfolio]);
});
