import { screen } from '@testing-library/react-native';

import { createTranslator } from '@/lib/i18n/translator';

import {
  advanceTime,
  launchApp,
  openUrl,
  press,
  searchFund,
  typeFundQuery,
  typeText,
} from '../../../support/app-driver';
import { buildPlan, buildPortfolio, buildPriceHistory } from '../../../support/builders';
import { createDevice, readStoredPlans } from '../../../support/test-device';
import {
  rejectAsOffline,
  rejectWithRateLimit,
  resolveRequest,
  stallRequest,
} from '../../../support/test-market';

const ISIN = 'IE00BK5BQT80';
const SEARCH_LABEL = 'Name, ISIN, WKN or ticker';
const RESPONSE_DELAY_MS = 1000;

/** The provider's search finds only VWRA.L for ISIN. */
async function openNewPlan(plans = []) {
  const device = createDevice({ portfolios: [buildPortfolio({ plans })] });
  device.priceSource.symbolsByQuery[ISIN] = ['VWRA.L'];
  device.priceSource.market.priceHistories['VWRA.L'] = buildPriceHistory({
    symbol: 'VWRA.L',
    currency: 'USD',
    closes: { '2019-07-25': 33, '2026-06-09': 133 },
  });
  await launchApp(device);
  await openUrl('/edit/family/plans/new?grandchildId=emma');
  device.priceSource.requests = [];
  return device;
}

function getFundField() {
  return screen.getByLabelText(/^Fund: /);
}

function delayResponse() {
  return new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));
}

describe('typing', () => {
  it('lists both share classes with policy, WKN and ISIN', async () => {
    await openNewPlan();

    await typeFundQuery('vanguard all world');

    const [first, second] = screen.getAllByRole('button', { name: 'Vanguard FTSE All-World' });
    expect(first).toHaveTextContent(/Reinvests · A2PKXG.*IE00BK5BQT80/);
    expect(second).toHaveTextContent(/Pays out · A1JX52.*IE00B3RBWM25/);
  });

  it.each(['vanguard all world', ISIN, 'US78462F1030'])('%j sends no request', async (query) => {
    const device = await openNewPlan();

    await typeFundQuery(query);

    expect(screen.getByDisplayValue(query)).toBeOnTheScreen();
    expect(device.priceSource.requests).toEqual([]);
  });

  it('lists the sixth match after "Show more"', async () => {
    await openNewPlan();
    await typeFundQuery('vanguard');

    await press('Show more');

    expect(screen.getByText('IE00BG47KH54')).toBeOnTheScreen();
  });

  it('calls an ISIN with a wrong check digit a typo', async () => {
    await openNewPlan();

    await typeFundQuery('IE00BK5BQT81');

    expect(screen.getByText('This ISIN has a typo')).toBeOnTheScreen();
    expect(screen.queryByText('Search all funds')).toBeNull();
  });
});

describe('choosing a bundled ETF', () => {
  it('closes the search and shows name, policy, currency and latest close', async () => {
    await openNewPlan();

    await searchFund('WKN: a2pkxg');

    expect(screen.queryByText('Which fund?')).toBeNull();
    expect(getFundField()).toHaveAccessibleName(
      'Fund: Vanguard FTSE All-World, Reinvests · VWCE.DE · EUR, Latest close €120.00 on 9 Jun 2026',
    );
  });

  it('stores its symbol and ISIN', async () => {
    const device = await openNewPlan();
    await searchFund('A2PKXG');
    await typeText('Amount', '100');

    await press('Save plan');

    expect(readStoredPlans(device)).toMatchObject([{ symbol: 'VWCE.DE', isin: ISIN }]);
  });

  it('costs one request, which counts as the fetch of the day', async () => {
    const device = await openNewPlan();
    await searchFund('A2PKXG');
    await typeText('Amount', '100');

    await press('Save plan');

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('requests the London listing first for a portfolio in pounds', async () => {
    const device = createDevice({ portfolios: [buildPortfolio({ plans: [], currency: 'GBP' })] });
    await launchApp(device, { url: '/edit/family/plans/new?grandchildId=emma' });

    await searchFund('A2PKXG');

    expect(device.priceSource.requests[0]).toBe('VWRP.L');
  });

  it('falls back to the provider’s search when its listing has no history', async () => {
    const device = await openNewPlan();
    delete device.priceSource.market.priceHistories['VWCE.DE'];

    await searchFund('A2PKXG');

    expect(getFundField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it('keeps a repaired listing when the search for a better one fails', async () => {
    const device = await openNewPlan();
    device.priceSource.market.priceHistories['VWCE.DE'].lastRepairDate = '2026-03-16';
    device.priceSource.lookupSecurities = rejectWithRateLimit;

    await searchFund('A2PKXG');

    expect(getFundField()).toHaveTextContent(/VWCE.DE · EUR/);
  });

  it('reports that no listing has prices', async () => {
    await openNewPlan();

    await searchFund('A1JX52');

    expect(screen.getByText('No prices for this fund')).toBeOnTheScreen();
  });

  it('takes the listing that the portfolio has for its ISIN', async () => {
    await openNewPlan([buildPlan({ symbol: 'VWRA.L', isin: ISIN })]);

    await searchFund('A2PKXG');

    expect(getFundField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it('succeeds after "Try again"', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = rejectAsOffline;
    await searchFund('A2PKXG');
    device.priceSource.beforeResponse = resolveRequest;

    await press('Try again');

    expect(getFundField()).toHaveTextContent(/VWCE.DE · EUR/);
  });

  it('is aborted by "Cancel"', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = delayResponse;
    await searchFund('A2PKXG');

    await press('Cancel');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(getFundField()).toHaveAccessibleName('Fund: Choose a fund');
  });
});

describe('the provider’s search', () => {
  it('lists a single result for a name without choosing it', async () => {
    const device = await openNewPlan();
    device.priceSource.symbolsByQuery['spdr trust'] = ['SPY'];
    await typeFundQuery('spdr trust');

    await press('Search');

    expect(screen.getByRole('button', { name: 'US ETF' })).toHaveTextContent(
      /Pays out · SPY · USD.*Latest close US\$300.00 on 9 Jun 2026/,
    );
    expect(getFundField()).toHaveAccessibleName('Fund: Choose a fund');
  });

  it('loads the exchange rate of a chosen result', async () => {
    const device = await openNewPlan();

    await searchFund('SPY');

    expect(device.priceSource.requests).toEqual(['lookup SPY', 'USDEUR']);
  });

  it('collapses the other listings of an ISIN', async () => {
    await openNewPlan();
    await typeFundQuery(ISIN);

    await press('Search');

    expect(screen.getByText('Reinvests · VWCE.DE · EUR')).toBeOnTheScreen();
    expect(screen.queryByText(/VWRA.L/)).toBeNull();
  });

  it('lets the user choose a collapsed listing', async () => {
    await openNewPlan();
    await typeFundQuery(ISIN);
    await press('Search');

    await press('Other exchanges');
    await press(/^VWRA.L/);

    expect(getFundField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it.each([
    ['A0M2EB', /Enter the ISIN or the name instead/],
    ['DE0000000009', /Try the fund’s name or its ticker/],
    ['no such name', /Check the spelling/],
  ])('suggests a next step when %j is not found', async (query, expectedHint) => {
    await openNewPlan();

    await searchFund(query);

    expect(screen.getByText('Security not found')).toBeOnTheScreen();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('keeps the bundled matches when it finds nothing', async () => {
    await openNewPlan();
    await typeFundQuery('vanguard all world');

    await press('Search all funds');

    expect(screen.getByText('The online search found no other funds.')).toBeOnTheScreen();
    expect(screen.getByText(ISIN)).toBeOnTheScreen();
  });

  it.each([
    ['slow', stallRequest, 'Searching…'],
    ['unreachable', rejectAsOffline, 'No connection'],
    ['rate-limited', rejectWithRateLimit, 'The price service is busy'],
  ])('reports a provider that is %s', async (_name, beforeResponse, expectedText) => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = beforeResponse;

    await searchFund('SPY');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores the response to a query that was replaced', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = delayResponse;
    await searchFund('SPY');
    await typeText(SEARCH_LABEL, 'VW');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByDisplayValue('VW')).toBeOnTheScreen();
    expect(screen.queryByText('US ETF')).toBeNull();
  });
});

it('chooses a security of the portfolio with two taps and no request', async () => {
  const device = await openNewPlan([buildPlan(), buildPlan({ id: 'other', symbol: 'IQQH.DE' })]);

  await press(/^Fund: /);
  await press('Clean Energy ETF');

  expect(getFundField()).toHaveTextContent(/IQQH.DE · EUR/);
  expect(device.priceSource.requests).toEqual([]);
});

it('offers the other listings of the chosen security', async () => {
  await openNewPlan();
  await searchFund('A2PKXG');
  await press(/^Fund: /);

  await press('Other exchanges');
  await press(/^VWRA.L/);

  expect(getFundField()).toHaveTextContent(/VWRA.L · USD/);
});

describe('the error of an empty field', () => {
  const message = createTranslator('en')('planError.fund_missing');

  it('is hidden before a submission', async () => {
    await openNewPlan();

    expect(getFundField()).toBeOnTheScreen();
    expect(screen.queryByText(message)).toBeNull();
  });

  it('is shown after a submission', async () => {
    await openNewPlan();

    await press('Save plan');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
