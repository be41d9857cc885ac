import * as fc from 'fast-check';

import { parseBackup, serializeBackup } from '@/domain/formats/backup';
import {
  combinePortfolios,
  getDefaultChoice,
  prepareCombination,
} from '@/domain/portfolio/combination';
import { listDifferences } from '@/domain/portfolio/differences';
import { previewImport } from '@/domain/portfolio/import-rules';
import { removePlan, upsertPlan } from '@/domain/portfolio/portfolio-edits';

import { buildOneOffPlan, buildPortfolio, sendThroughLink } from '../support/builders';
import { loadStores } from '../support/load-stores';
import { hashSha256 } from '../support/stored-records';
import { createDevice, TODAY } from '../support/test-device';

const stepsArbitrary = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    action: fc.constantFrom(
      'add',
      'add',
      'remove',
      'share',
      'share',
      'backup',
      'import',
      'import',
      'combine',
      'undo',
      'reinstall',
    ),
    index: fc.nat(3),
  }),
  { minLength: 20, maxLength: 50 },
);

/**
 * The model is independent of version vectors: every edit has a unique number, and each device
 * and message has the set of edits that its version derives from.
 */
async function createFamily() {
  let idCount = 0;
  let editCount = 0;
  const createUuid = () => hashSha256(`${(idCount += 1)}`);
  const messages = [];
  const discardedEdits = [];
  let updateCount = 0;

  async function createMember() {
    const device = createDevice({ portfolios: [buildPortfolio({ plans: [] })], isOnline: false });
    const { portfolioStore } = await loadStores({ ...device, crypto: { createUuid } });
    const store = portfolioStore.getState();
    const getPortfolio = () => portfolioStore.getState().portfolios[0];
    const createLink = () => ({ portfolio: sendThroughLink(getPortfolio()), edits });
    let edits = [];
    let previousEdits = [];

    async function applyEdit(edit) {
      const before = getPortfolio();
      editCount += 1;
      await store.editPortfolio(before, (portfolio) => edit(portfolio, portfolio.grandchildren[0]));
      if (getPortfolio() !== before) edits = [...edits, editCount];
    }

    async function receiveMessage(message, prefersCombining) {
      const preview = previewImport(message.portfolio, portfolioStore.getState().portfolios);
      const { relation } = preview;
      if (prefersCombining && relation === 'older') return relation;
      const isCombined = prefersCombining && relation === 'conflict';
      if (isCombined) {
        const combination = prepareCombination(preview, createUuid);
        const choices = new Map(
          combination.items.map((item) => [item, getDefaultChoice(item) ?? 'both']),
        );
        await store.saveCombination(preview.stored, combinePortfolios(combination, choices));
      } else await store.importPortfolio(preview);
      if (relation === 'newer') {
        updateCount += 1;
        discardedEdits.push(...edits.filter((edit) => !message.edits.includes(edit)));
      }
      if (relation !== 'same') previousEdits = edits;
      edits =
        isCombined || relation === 'same'
          ? [...new Set([...edits, ...message.edits])]
          : message.edits;
      return relation;
    }

    const getMessage = (index) => messages.at(-1 - index) ?? createLink();
    return {
      getPortfolio,
      createLink,
      receiveMessage,
      actions: {
        add: () =>
          applyEdit((portfolio, { id }) =>
            upsertPlan(portfolio, id, buildOneOffPlan({ id: createUuid(), note: `${editCount}` })),
          ),
        remove: (index) =>
          applyEdit((portfolio, { plans }) => removePlan(portfolio, plans[index]?.id)),
        share: () => messages.push(createLink()),
        backup: () => {
          const { value: bytes } = serializeBackup({
            createdOn: TODAY,
            portfolios: [getPortfolio()],
          });
          messages.push({ portfolio: parseBackup(bytes).value.portfolios[0], edits });
        },
        import: (index) => receiveMessage(getMessage(index), false),
        combine: (index) => receiveMessage(getMessage(index), true),
        undo: async () => {
          const previous = await store.loadPreviousVersion(getPortfolio().id);
          if (!previous.ok) return;
          await store.restorePreviousVersion(getPortfolio(), previous.value);
          [edits, previousEdits] = [previousEdits, edits];
        },
        reinstall: async (index) => {
          const message = getMessage(index);
          await store.deletePortfolio(getPortfolio().id);
          await receiveMessage(message, false);
        },
      },
    };
  }

  const members = [await createMember(), await createMember(), await createMember()];
  return { members, discardedEdits, getUpdateCount: () => updateCount };
}

function assertAfterRandomSteps(check) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const family = await createFamily();
    for (const { deviceIndex, action, index } of steps)
      await family.members[deviceIndex].actions[action](index);
    await check(family);
  });
  return fc.assert(property, { seed: 1, numRuns: 150 });
}

it('never offers an update that discards an edit which its sender had not seen', async () => {
  let updateCount = 0;

  await assertAfterRandomSteps((family) => {
    updateCount += family.getUpdateCount();
    expect(family.discardedEdits).toEqual([]);
  });

  expect(updateCount).toBeGreaterThan(100);
}, 60_000);

it(
  'converges through plain updates after one device has combined the others',
  () =>
    assertAfterRandomSteps(async ({ members: [first, ...others] }) => {
      for (const other of others) await first.receiveMessage(other.createLink(), true);

      for (const other of others) {
        expect(await other.receiveMessage(first.createLink(), false)).toMatch(/^(newer|same)$/);
        expect(listDifferences(other.getPortfolio(), first.getPortfolio())).toEqual([]);
      }
    }),
  60_000,
);
