import { upsertPlan } from '@/domain/portfolio/portfolio-edits';

import { createFamilyDevice, portfolio } from './support/family-device';
import { buildOneOffPlan, buildPortfolio } from '../support/builders';
import { importInto, loadStores } from '../support/load-stores';
import { serializeRecord } from '../support/stored-records';
import { createDevice, failReadsOf, readStoredPortfolios } from '../support/test-device';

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

describe('a write that fails', () => {
  it('is reported for a portfolio', async () => {
    const device = createFamilyDevice();
    const { portfolioStore } = await loadStores(device);
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    const result = await portfolioStore
      .getState()
      .editPortfolio(portfolio, (current) => ({ ...current, name: 'Oma' }));

    expect(result).toEqual({ ok: false, error: 'write_failed' });
  });

  it('leaves the portfolio as it is stored', async () => {
    const device = createFamilyDevice();
    const { portfolioStore } = await loadStores(device);
    device.storage.setItem.mockRejectedValue(new Error('disk full'));

    await portfolioStore
      .getState()
      .editPortfolio(portfolio, (current) => ({ ...current, name: 'Oma' }));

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

it('replaces nothing when the previous version cannot be kept', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);
  device.storage.setItem.mockRejectedValueOnce(new Error('disk full'));

  await importInto(portfolioStore, buildPortfolio({ name: 'Oma', revision: 2 }));

  expect(readStoredPortfolios(device)).toEqual([portfolio]);
});
