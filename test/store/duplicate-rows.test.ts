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

it('keeps the ownership of the older row', async () => {
  const { state } = await restoreDuringFailedRead(
    buildPortfolio({ origin: 'imported', revision: 8 }),
  );

  expect(state.portfolios).toMatchObject([{ origin: 'own' }]);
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
