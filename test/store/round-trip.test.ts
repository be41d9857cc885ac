import * as fc from 'fast-check';
import * as z from 'zod';

import { parseBackup, serializeBackup } from '@/domain/formats/backup';
import { previewImport } from '@/domain/portfolio/import-rules';
import { portfolioSchema } from '@/domain/portfolio/portfolio';
import { upsertGrandchild } from '@/domain/portfolio/portfolio-edits';

import { assertAsyncProperty, portfolioArbitrary } from '../support/arbitraries';
import { buildPortfolio, sendThroughLink } from '../support/builders';
import { loadStores } from '../support/load-stores';
import { createDevice } from '../support/test-device';

const DEVICE_FIELDS = ['id', 'origin', 'editorId', 'updatedAt', 'lastShare', 'isBackedUp'];

function omitDeviceFields(value) {
  return JSON.parse(
    JSON.stringify(value, (key, entry) => (DEVICE_FIELDS.includes(key) ? undefined : entry)),
  );
}

/** Lists the keys of every object in `value`, or only of those under `parentKey`. */
function listKeys(value, parentKey) {
  const keys = new Set();
  JSON.stringify(value, (key, entry) => {
    if (entry && (!parentKey || key === parentKey))
      Object.keys(entry).forEach((name) => keys.add(name));
    return entry;
  });
  return [...keys];
}

/** Runs `action` on the portfolio store, and returns the portfolio that a restart then loads. */
async function runAndRestart(portfolios, action) {
  const device = createDevice({ portfolios, isOnline: false });
  await action((await loadStores(device)).portfolioStore.getState());
  return (await loadStores(device)).portfolioStore.getState().portfolios[0];
}

// A field that is added to the schema fails this test until the round trips below cover it.
it('generates every field of the schema', () => {
  const generatedKeys = listKeys(fc.sample(portfolioArbitrary, { seed: 1, numRuns: 100 }));
  const schemaKeys = listKeys(z.toJSONSchema(portfolioSchema), 'properties');

  expect(schemaKeys).toContain('effectiveMonth');
  expect(schemaKeys.filter((key) => !generatedKeys.includes(key))).toEqual([]);
});

it.each([
  ['a link', sendThroughLink],
  [
    'a backup',
    (portfolio) =>
      parseBackup(serializeBackup({ createdOn: '2026-06-10', portfolios: [portfolio] }).value).value
        .portfolios[0],
  ],
])('keeps every field through %s and an import', (_name, transfer) =>
  assertAsyncProperty(portfolioArbitrary, async (portfolio) => {
    const imported = await runAndRestart([], (store) =>
      store.importPortfolio(previewImport(transfer(portfolio), [])),
    );

    expect(omitDeviceFields(imported)).toEqual(omitDeviceFields(portfolio));
  }),
);

it('keeps every field through a save', () =>
  assertAsyncProperty(portfolioArbitrary, async ({ grandchildren, securityNames }) => {
    const saved = await runAndRestart([buildPortfolio()], (store) =>
      store.editPortfolio(buildPortfolio(), (current) => ({
        ...current,
        grandchildren,
        securityNames,
      })),
    );

    expect(saved.grandchildren).toEqual(grandchildren);
  }));

it('keeps every field of a grandchild through a rename', () =>
  assertAsyncProperty(portfolioArbitrary, async (portfolio) => {
    const [grandchild] = portfolio.grandchildren;
    fc.pre(grandchild !== undefined);

    const saved = await runAndRestart([portfolio], (store) =>
      store.editPortfolio(portfolio, (current) =>
        upsertGrandchild(current, { id: grandchild.id, name: 'Renamed' }),
      ),
    );

    expect(saved.grandchildren[0]).toEqual({ ...grandchild, name: 'Renamed' });
  }));
