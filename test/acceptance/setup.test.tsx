import { screen } from '@testing-library/react-native';

import { launchApp, pickDate, press, searchSecurity, typeText } from '../support/app-driver';
import { readStoredPortfolios } from '../support/test-device';

async function setUpMonthlyPlan() {
  const device = await launchApp();
  await press('Set up for my parents');
  await press('Add a grandchild');
  await typeText('First name', 'Emma');
  await press('Save');
  await press('Add a plan or gift for Emma');
  await searchSecurity('VWCE.DE');
  await typeText('Amount', '100');
  await press(/^Day of month/);
  await press('15');
  await pickDate('Start date', '2026-03-10');
  await press('Save plan');
  await press('Done');
  return device;
}

describe('a fresh install', () => {
  it('shows Welcome with three buttons and has no portfolio', async () => {
    const device = await launchApp();

    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Scan a code',
      'Set up for my parents',
      'Try the demo',
    ]);
    expect(readStoredPortfolios(device)).toEqual([]);
  });
});

describe('a monthly plan of €100 that started three months ago', () => {
  it('shows paid in, value and gain on the Overview', async () => {
    await setUpMonthlyPlan();

    expect(screen.getByLabelText('Paid in: €300.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
    expect(screen.getAllByText('▲ +€210.00')[0]).toBeOnTheScreen();
  });

  it('lists three purchases of 100 ÷ close units', async () => {
    await setUpMonthlyPlan();

    await press('Holdings');

    expect(screen.getAllByText(/units for Emma/).map(({ props }) => props.children)).toEqual([
      '1.0000 units for Emma',
      '1.2500 units for Emma',
      '2.0000 units for Emma',
    ]);
  });

  it('is still there after a restart', async () => {
    const device = await setUpMonthlyPlan();

    await launchApp(device);

    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });
});
