import { randomUUID } from 'node:crypto';

import { upsertGrandchild } from '@/domain/portfolio/portfolio-edits';

import { createFamilyDevice, portfolio, SERIES_KEY } from './support/family-device';
import { buildPortfolio } from '../support/builders';
import { importInto, loadStores } from '../support/load-stores';
import { serializeRecord } from '../support/stored-records';
import { createDevice, readStoredPortfolios } from '../support/test-device';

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

it('reports an edit that the schema rejects', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);

  const result = await portfolioStore
    .getState()
    .editPortfolio(portfolio, (current) => ({ ...current, name: '' }));

  expect(result).toEqual({ ok: false, error: 'invalid_portfolio' });
});

it('writes nothing for an edit that the schema rejects', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);

  await portfolioStore.getState().editPortfolio(portfolio, (current) => ({ ...current, name: '' }));

  expect(readStoredPortfolios(device)).toEqual([portfolio]);
});

it('writes nothing for an edit that changes nothing', async () => {
  const device = createFamilyDevice();
  const { portfolioStore } = await loadStores(device);

  await portfolioStore.getState().editPortfolio(portfolio, (current) => ({ ...current }));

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

it('keeps the previous version when its replacement cannot be written', async () => {
  const previous = { ...portfolio, name: 'Oma' };
  const device = createFamilyDevice({ 'previous:family': serializeRecord(previous, 2) });
  const { portfolios, restorePreviousVersion, loadPreviousVersion } = (
    await loadStores(device)
  ).portfolioStore.getState();
  device.storage.setItem.mockImplementation(async (key, value) => {
    if (key === 'portfolio:family') throw new Error(`write of key=${key} failed`);
    device.storage.entries.set(key, value);
  });

  const { error } = await restorePreviousVersion(portfolios[0], previous);

  expect(error).toBe('write_failed');
  expect((await loadPreviousVersion('family')).value.name).toBe('Oma');
});
