import { screen } from '@testing-library/react-native';

import * as valueHistory from '@/domain/valuation/value-history';

import {
  advanceTime,
  launchApp,
  openUrl,
  pickDate,
  press,
  pressSystemBack,
  pressTwice,
  searchFund,
  typeText,
} from '../../../support/app-driver';
import { buildPortfolio } from '../../../support/builders';
import { createDevice, readStoredPlans } from '../../../support/test-device';
import { stallRequest, rejectWithRateLimit } from '../../../support/test-market';

const NEW_PLAN_URL = '/edit/family/plans/new?grandchildId=emma';

async function openNewPlan(portfolio = buildPortfolio({ plans: [] })) {
  const device = await launchApp(createDevice({ portfolios: [portfolio] }));
  await openUrl(NEW_PLAN_URL);
  return device;
}

async function fillValidPlan(symbol = 'VWCE.DE') {
  const device = await openNewPlan();
  await searchFund(symbol);
  await typeText('Amount', '100');
  return device;
}

describe('the lookup', () => {
  it('shows name, currency and latest close for a ticker in lower case', async () => {
    await openNewPlan();

    await searchFund(' vwce.de ');

    expect(screen.getByRole('radio', { name: /World ETF/ })).toHaveTextContent(
      /VWCE.DE · XETRA · EUR.*Latest close €120.00 on 9 Jun 2026/,
    );
  });

  it('starts by itself for an ISIN and preselects the listing in the portfolio currency', async () => {
    await openNewPlan();

    await typeText('ISIN or ticker', 'ie00 bk5b qt80');

    expect(screen.getByRole('radio', { name: /US ETF/ })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: /World ETF/ })).toBeChecked();
  });

  it.each([
    ['A2PKXG', /looks like a WKN/],
    ['DE0000000009', /try the fund’s ticker/],
  ])('suggests another identifier when %s is not found', async (query, expectedHint) => {
    await openNewPlan();

    await searchFund(query);

    expect(screen.getByText('Security not found')).toBeOnTheScreen();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it.each([
    ['slow', stallRequest, 'Searching…'],
    ['refusing', rejectWithRateLimit, 'The price service is busy'],
  ])('reports a %s provider', async (_name, beforeResponse, expectedText) => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = beforeResponse;

    await searchFund('VWCE.DE');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores the answer to a query that was replaced meanwhile', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = () => new Promise((resolve) => setTimeout(resolve, 1000));
    await searchFund('SPY');
    await typeText('ISIN or ticker', 'VW');

    await advanceTime(1000);

    expect(screen.queryByText('US ETF')).toBeNull();
  });

  it('asks for an identifier when the field is empty', async () => {
    await openNewPlan();

    await press('Save plan');

    expect(screen.getByText('Enter the ISIN or ticker of the fund.')).toBeOnTheScreen();
  });

  it('counts as the fetch of the day', async () => {
    const device = await fillValidPlan('SPY');

    await press('Save plan');

    expect(device.priceSource.requests).toEqual(['lookup SPY', 'USDEUR']);
  });
});

describe('validation', () => {
  it('shows a message at each missing field and stores nothing', async () => {
    const device = await openNewPlan();

    await press('Save plan');

    expect(screen.getByText('Enter the ISIN or ticker of the fund.')).toBeOnTheScreen();
    expect(screen.getByText('Enter an amount.')).toBeOnTheScreen();
    expect(readStoredPlans(device)).toEqual([]);
  });

  it('names the first close when the start is too early', async () => {
    await fillValidPlan();

    await pickDate('Start date', '2019-01-01');

    expect(screen.getByText(/begin on 25 July 2019/)).toBeOnTheScreen();
  });
});

it('previews the result before saving', async () => {
  await fillValidPlan();

  await press(/^Day of month/);
  await press('15');
  await pickDate('Start date', '2026-03-10');

  expect(screen.getByText('3 purchases so far.')).toBeOnTheScreen();
  expect(screen.getByText('€300.00 paid in, worth €510.00.')).toBeOnTheScreen();
});

it('stores interval, occasion and reinvestment from "More options"', async () => {
  const device = await fillValidPlan('SPY');
  await press('More options');
  await press('How often: Monthly');
  await press('Yearly');
  await typeText('Occasion (optional)', 'Birthday ');
  await press('Reinvest payouts');

  await press('Save plan');

  expect(readStoredPlans(device)).toMatchObject([
    { intervalMonths: 12, note: 'Birthday', reinvestsDistributions: true },
  ]);
});

it('has no payout switch for an accumulating fund', async () => {
  await fillValidPlan();

  await press('More options');

  expect(screen.queryByText('Reinvest payouts')).toBeNull();
});

it('stores one plan after a double tap', async () => {
  const device = await fillValidPlan();

  await pressTwice('Save plan');

  expect(readStoredPlans(device)).toHaveLength(1);
});

it('does not recompute the Overview while the parent types', async () => {
  await openNewPlan(buildPortfolio());
  const computeValueHistory = jest.spyOn(valueHistory, 'computeValueHistory');

  await press('World ETF');
  await typeText('Amount', '75');

  expect(computeValueHistory).not.toHaveBeenCalled();
});

describe('leaving with unsaved input', () => {
  it('keeps the input after "Keep editing"', async () => {
    await fillValidPlan();
    await pressSystemBack();

    await press('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  it('closes the editor after "Discard"', async () => {
    await fillValidPlan();
    await press('Cancel');

    await press('Discard');

    expect(screen).toHavePathname('/portfolios/family');
  });
});
