import { screen } from '@testing-library/react-native';

import { openLink, withGift, withNoah } from './support/two-parents';
import { enterPin, press } from '../support/app-driver';
import { buildGrandchild, buildPlan, buildPortfolio, buildStatement } from '../support/builders';
import { TEST_PIN } from '../support/stored-records';
import { readStoredPlans, readStoredPortfolios } from '../support/test-device';

describe('Combine', () => {
  async function combineWithDefaults(deviceOptions) {
    const device = await openLink(withGift, withNoah, deviceOptions);
    await press('Combine');
    await press('Combine');
    return device;
  }

  it('keeps the entries of both parents', async () => {
    const device = await combineWithDefaults();

    expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([
      { name: 'Emma', plans: [{ kind: 'monthly' }, { kind: 'oneoff' }] },
      { name: 'Noah' },
    ]);
  });

  it('stores nothing before the PIN', async () => {
    const device = await combineWithDefaults({ isLockOn: true });

    expect(screen.getByText('Enter the PIN')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toHaveLength(1);
  });

  it('stores the combination after the PIN', async () => {
    const device = await combineWithDefaults({ isLockOn: true });

    await enterPin(TEST_PIN);

    expect(readStoredPlans(device)).toHaveLength(2);
  });

  it('gives the other parent a plain update', async () => {
    const [combined] = readStoredPortfolios(await combineWithDefaults());

    await openLink(combined, withGift);

    expect(screen.getByText('Update')).toBeOnTheScreen();
  });

  it('leaves out an entry that is switched off', async () => {
    const device = await openLink(withGift, withNoah);
    await press('Combine');

    await press('Grandchild: Noah');
    await press('Combine');

    expect(readStoredPortfolios(device)[0].grandchildren).toMatchObject([{ name: 'Emma' }]);
  });

  describe('with two amounts for one plan', () => {
    const corrected = buildPortfolio({
      versionVector: { aaaaaa: 2 },
      plans: [buildPlan({ amountCents: 5000 })],
    });

    it('requires a choice', async () => {
      await openLink(corrected, withNoah);
      await press('Combine');

      await press('Combine');

      expect(screen.getByText(/Choose which is right first/)).toBeOnTheScreen();
    });

    it('stores the chosen amount', async () => {
      const device = await openLink(corrected, withNoah);
      await press('Combine');

      await press('€50 a month');
      await press('Combine');

      expect(readStoredPlans(device)).toMatchObject([{ amountCents: 5000 }]);
    });
  });
});

describe('a plan that the other parent moved to a sibling', () => {
  const withMovedPlan = {
    ...withNoah,
    grandchildren: [buildGrandchild('Emma'), buildGrandchild('Noah', [buildPlan()])],
  };

  async function chooseNoah(stored) {
    const device = await openLink(withMovedPlan, stored);
    await press('Combine');
    await press('For Noah');
    await press('Combine');
    return device;
  }

  it('is stored once, for the chosen grandchild', async () => {
    expect(readStoredPortfolios(await chooseNoah(withGift))[0].grandchildren).toMatchObject([
      { name: 'Emma', plans: [{ kind: 'oneoff' }] },
      { name: 'Noah', plans: [{ kind: 'monthly' }] },
    ]);
  });

  it('asks before it leaves a statement behind', async () => {
    await chooseNoah(
      buildPortfolio({ versionVector: withGift.versionVector, transactions: [buildStatement()] }),
    );

    expect(
      screen.getByText(/^This does not fit the statement of 15 May 2026 for Emma/),
    ).toBeOnTheScreen();
  });
});
