import { screen } from '@testing-library/react-native';

import {
  delayResponse,
  getSecurityField,
  ISIN,
  openNewPlan,
  RESPONSE_DELAY_MS,
} from './support/security-field';
import {
  advanceTime,
  launchApp,
  press,
  searchSecurity,
  typeSecurityQuery,
  typeText,
} from '../../../support/app-driver';
import { buildPlan, buildPortfolio } from '../../../support/builders';
import { createDevice, readStoredPlans } from '../../../support/test-device';
import { rejectAsOffline, rejectWithRateLimit, resolveRequest } from '../../../support/test-market';

describe('typing', () => {
  it('lists both share classes with policy, WKN and ISIN', async () => {
    await openNewPlan();

    await typeSecurityQuery('vanguard all world');

    const [first, second] = screen.getAllByRole('button', { name: 'Vanguard FTSE All-World' });
    expect(first).toHaveTextContent(/Reinvests · A2PKXG.*IE00BK5BQT80/);
    expect(second).toHaveTextContent(/Pays out · A1JX52.*IE00B3RBWM25/);
  });

  it.each(['vanguard all world', ISIN, 'US78462F1030'])('%j sends no request', async (query) => {
    const device = await openNewPlan();

    await typeSecurityQuery(query);

    expect(screen.getByDisplayValue(query)).toBeOnTheScreen();
    expect(device.priceSource.requests).toEqual([]);
  });

  it('lists the sixth match after "Show more"', async () => {
    await openNewPlan();
    await typeSecurityQuery('vanguard');

    await press('Show more');

    expect(screen.getByText('IE00BG47KH54')).toBeOnTheScreen();
  });

  it('calls an ISIN with a wrong check digit a typo', async () => {
    await openNewPlan();

    await typeSecurityQuery('IE00BK5BQT81');

    expect(screen.getByText('This ISIN has a typo')).toBeOnTheScreen();
  });

  it('offers no online search for an ISIN with a wrong check digit', async () => {
    await openNewPlan();

    await typeSecurityQuery('IE00BK5BQT81');

    expect(screen.queryByText('Search all funds')).toBeNull();
  });
});

describe('choosing a bundled ETF', () => {
  it('closes the search', async () => {
    await openNewPlan();

    await searchSecurity('WKN: a2pkxg');

    expect(screen.queryByText('Which fund?')).toBeNull();
  });

  it('shows name, policy, currency and latest close', async () => {
    await openNewPlan();

    await searchSecurity('WKN: a2pkxg');

    expect(getSecurityField()).toHaveAccessibleName(
      'Fund: Vanguard FTSE All-World, Reinvests · VWCE.DE · EUR, Latest close €120.00 on 9 Jun 2026',
    );
  });

  it('stores its symbol and ISIN', async () => {
    const device = await openNewPlan();
    await searchSecurity('A2PKXG');
    await typeText('Amount', '100');

    await press('Save plan');

    expect(readStoredPlans(device)).toMatchObject([{ symbol: 'VWCE.DE', isin: ISIN }]);
  });

  it('costs one request, which counts as the fetch of the day', async () => {
    const device = await openNewPlan();
    await searchSecurity('A2PKXG');
    await typeText('Amount', '100');

    await press('Save plan');

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('requests the London listing first for a portfolio in pounds', async () => {
    const device = createDevice({ portfolios: [buildPortfolio({ plans: [], currency: 'GBP' })] });
    await launchApp(device, { url: '/edit/family/plans/new?grandchildId=emma' });

    await searchSecurity('A2PKXG');

    expect(device.priceSource.requests[0]).toBe('VWRP.L');
  });

  it('falls back to the provider’s search when its listing has no history', async () => {
    const device = await openNewPlan();
    delete device.priceSource.market.priceHistories['VWCE.DE'];

    await searchSecurity('A2PKXG');

    expect(getSecurityField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it('keeps a repaired listing when the search for a better one fails', async () => {
    const device = await openNewPlan();
    device.priceSource.market.priceHistories['VWCE.DE'].lastRepairDate = '2026-03-16';
    device.priceSource.lookupSecurities = rejectWithRateLimit;

    await searchSecurity('A2PKXG');

    expect(getSecurityField()).toHaveTextContent(/VWCE.DE · EUR/);
  });

  it('reports that no listing has prices', async () => {
    await openNewPlan();

    await searchSecurity('A1JX52');

    expect(screen.getByText('No prices for this fund')).toBeOnTheScreen();
  });

  it('takes the listing that the portfolio has for its ISIN', async () => {
    await openNewPlan([buildPlan({ symbol: 'VWRA.L', isin: ISIN })]);

    await searchSecurity('A2PKXG');

    expect(getSecurityField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it('succeeds after "Try again"', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = rejectAsOffline;
    await searchSecurity('A2PKXG');
    device.priceSource.beforeResponse = resolveRequest;

    await press('Try again');

    expect(getSecurityField()).toHaveTextContent(/VWCE.DE · EUR/);
  });

  it('is aborted by "Cancel"', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = delayResponse;
    await searchSecurity('A2PKXG');

    await press('Cancel');
    await advanceTime(RESPONSE_DELAY_MS);

    expect(getSecurityField()).toHaveAccessibleName('Fund: Choose a fund');
  });
});
