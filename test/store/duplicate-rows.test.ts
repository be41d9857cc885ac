import { serializeBackup } from '@/domain/formats/backup';
import { previewImport } from '@/domain/portfolio/import-rules';

import { buildPortfolio } from '../support/builders';
import { importInto, loadStores } from '../support/load-stores';
import { createDevice, failReadsOf, readStoredPortfolios, TODAY } from '../support/test-device';

const stored = buildPortfolio({ name: 'Stored', revision: 5 });

/** Restores `restored` while the stored row cannot be read, and restarts once it can. */
async function restoreDuringFailedRead(restored) {
  const device = createDevice({ portfolios: [stored] });
  failReadsOf(device, 'portfolio:family');
  await importInto((await loadStores(device)).portfolioStore, restored);
  failReadsOf(device, null);
  return { device, state: (await loadStores(device)).portfolioStore.getState() };
}

it('keeps one row, with the newer version', async () => {
  const { device } = await restoreDuringFailedRead(buildPortfolio({ name: 'Older', revision: 3 }));

  expect(readStoredPortfolios(device)).toEqual([stored]);
});

it('keeps the older version as the previous one', async () => {
  const { state } = await restoreDuringFailedRead(buildPortfolio({ name: 'Newer', revision: 8 }));

  expect((await state.loadPreviousVersion(state.portfolios[0].id)).value.name).toBe('Stored');
});

it('lists the remaining portfolio as having a previous version', async () => {
  const { state } = await restoreDuringFailedRead(buildPortfolio({ name: 'Older', revision: 3 }));

  expect(state.idsWithPreviousVersion).toEqual(['family']);
});

it.each(['portfolio:family', 'previous:family'])(
  'keeps both rows when the write of %s fails',
  async (failingKey) => {
    const portfolios = [stored, buildPortfolio({ id: 'older', revision: 3 })];
    const device = createDevice({ portfolios });
    device.storage.setItem.mockImplementation(async (key, value) => {
      if (key === failingKey) throw new Error(`write of key=${key} failed`);
      device.storage.entries.set(key, value);
    });

    await loadStores(device);

    expect(readStoredPortfolios(device)).toEqual(portfolios);
  },
);

it('keeps the ownership of the older row', async () => {
  const { state } = await restoreDuringFailedRead(
    buildPortfolio({ origin: 'imported', revision: 8 }),
  );

  expect(state.portfolios).toMatchObject([{ origin: 'own' }]);
});

it('keeps the rows of both conflicting versions', async () => {
  const { device } = await restoreDuringFailedRead(
    buildPortfolio({ name: 'Restored', versionVector: { aaaaaa: 1 } }),
  );

  expect(readStoredPortfolios(device)).toMatchObject([{ name: 'Stored' }, { name: 'Restored' }]);
});

it('keeps conflicting versions as two portfolios that a backup accepts', async () => {
  const {
    state: { portfolios },
  } = await restoreDuringFailedRead(buildPortfolio({ versionVector: { aaaaaa: 1 } }));

  expect(portfolios).toHaveLength(2);
  expect(serializeBackup({ createdOn: TODAY, portfolios }).ok).toBe(true);
});

it('refuses an import whose preview missed a row that has since been read', async () => {
  const { portfolioStore } = await loadStores(createDevice({ portfolios: [stored] }));

  const result = await portfolioStore
    .getState()
    .importPortfolio(previewImport(buildPortfolio(), []));

  expect(result.error).toBe('outdated_preview');
});
