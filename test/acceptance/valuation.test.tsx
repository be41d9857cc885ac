import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, press, searchSecurity, typeText } from '../support/app-driver';
import { buildOneOffPlan, buildPlan, buildPortfolio } from '../support/builders';
import { createDevice } from '../support/test-device';

function createDeviceWith(...plans) {
  return createDevice({ portfolios: [buildPortfolio({ plans })] });
}

function openHoldings(device) {
  return launchApp(device, { url: '/portfolios/family/holdings' });
}

const usdGift = buildOneOffPlan({ symbol: 'SPY', startDate: '2026-03-16' });

it('values a USD security in EUR, with units from the rate of the purchase date', async () => {
  await launchApp(createDeviceWith(), { url: '/edit/family/plans/new?grandchildId=emma' });
  await searchSecurity('SPY');
  await press('They go to an account');
  await press('One-off');
  await typeText('Amount', '100');
  await pickDate('Date', '2026-03-16');

  await press('Save plan');
  await press('Holdings');

  expect(screen.getByText('0.5000 units')).toBeOnTheScreen();
  expect(screen.getByText('€135.00')).toBeOnTheScreen();
});

it('values the same plans again after a change of currency', async () => {
  await launchApp(createDeviceWith(usdGift));
  await press('Edit');
  await press('Currency: Euro (€)');
  await press('US dollar ($)');

  await press('Change currency');
  await press('Done');

  // $100 / $250 = 0.4 units, at a close of $300.
  expect(screen.getByLabelText('Current value: US$120.00')).toBeOnTheScreen();
});

it('uses the Monday close when the execution date is a Saturday', async () => {
  await openHoldings(createDeviceWith(buildOneOffPlan({ startDate: '2026-03-14' })));

  expect(screen.getByText('16 March')).toBeOnTheScreen();
  expect(screen.getByText('2.0000 units for Emma')).toBeOnTheScreen();
});

describe('Holdings', () => {
  it('shows the share of each security in the total', async () => {
    await openHoldings(createDeviceWith(buildPlan(), usdGift));

    expect(screen.getByText('79% of the total')).toBeOnTheScreen();
    expect(screen.getByText('21% of the total')).toBeOnTheScreen();
  });

  it('shows payouts separately, and says that they are before tax', async () => {
    await openHoldings(createDeviceWith(usdGift));

    expect(screen.getByText('Paid out so far: €4.00')).toBeOnTheScreen();
    expect(screen.getByText(/before tax/)).toBeOnTheScreen();
  });

  it('adds reinvested payouts to the units', async () => {
    await openHoldings(createDeviceWith({ ...usdGift, reinvestsDistributions: true }));

    expect(screen.getByText('0.5250 units')).toBeOnTheScreen();
  });

  it('shows the occasion on a purchase', async () => {
    await openHoldings(createDeviceWith(buildOneOffPlan({ note: 'First day of school' })));

    expect(screen.getByText('First day of school')).toBeOnTheScreen();
  });

  it('marks a security without prices', async () => {
    await openHoldings(createDeviceWith(buildPlan({ symbol: 'UNKNOWN' })));

    expect(screen.getByText('Price unavailable')).toBeOnTheScreen();
    expect(screen.getByText('€300 is left out of the totals for now.')).toBeOnTheScreen();
  });
});
