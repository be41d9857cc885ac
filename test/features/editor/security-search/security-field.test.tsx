import { screen } from '@testing-library/react-native';

import { createTranslator } from '@/lib/i18n/translator';

import { getSecurityField, openNewPlan } from './support/security-field';
import { press, searchSecurity } from '../../../support/app-driver';
import { buildPlan } from '../../../support/builders';

async function choosePortfolioSecurity() {
  const device = await openNewPlan([buildPlan(), buildPlan({ id: 'other', symbol: 'IQQH.DE' })]);
  await press(/^Fund: /);
  await press('Clean Energy ETF');
  return device;
}

it('chooses a security of the portfolio with two taps', async () => {
  await choosePortfolioSecurity();

  expect(getSecurityField()).toHaveTextContent(/IQQH.DE · EUR/);
});

it('sends no request for a security of the portfolio', async () => {
  const device = await choosePortfolioSecurity();

  expect(device.priceSource.requests).toEqual([]);
});

it('offers the other listings of the chosen security', async () => {
  await openNewPlan();
  await searchSecurity('A2PKXG');
  await press(/^Fund: /);

  await press('Other exchanges');
  await press(/^VWRA.L/);

  expect(getSecurityField()).toHaveTextContent(/VWRA.L · USD/);
});

describe('the error of an empty field', () => {
  const message = createTranslator('en')('planError.fund_missing');

  it('is hidden before a submission', async () => {
    await openNewPlan();

    expect(getSecurityField()).toBeOnTheScreen();
    expect(screen.queryByText(message)).toBeNull();
  });

  it('is shown after a submission', async () => {
    await openNewPlan();

    await press('Save plan');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
