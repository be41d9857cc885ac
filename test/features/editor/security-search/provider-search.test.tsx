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
  press,
  searchSecurity,
  typeSecurityQuery,
  typeText,
} from '../../../support/app-driver';
import { rejectAsOffline, rejectWithRateLimit, stallRequest } from '../../../support/test-market';

const SEARCH_LABEL = 'Name, ISIN, WKN or ticker';

describe('the provider’s search', () => {
  async function searchNameWithSingleResult() {
    const device = await openNewPlan();
    device.priceSource.symbolsByQuery['spdr trust'] = ['SPY'];
    await typeSecurityQuery('spdr trust');
    await press('Search');
  }

  it('lists a single result for a name', async () => {
    await searchNameWithSingleResult();

    expect(screen.getByRole('button', { name: 'US ETF' })).toHaveTextContent(
      /Pays out · SPY · USD.*Latest close US\$300.00 on 9 Jun 2026/,
    );
  });

  it('does not choose a single result for a name', async () => {
    await searchNameWithSingleResult();

    expect(getSecurityField()).toHaveAccessibleName('Fund: Choose a fund');
  });

  it('loads the exchange rate of a chosen result', async () => {
    const device = await openNewPlan();

    await searchSecurity('SPY');

    expect(device.priceSource.requests).toEqual(['lookup SPY', 'USDEUR']);
  });

  it('collapses the other listings of an ISIN', async () => {
    await openNewPlan();
    await typeSecurityQuery(ISIN);

    await press('Search');

    expect(screen.getByText('Reinvests · VWCE.DE · EUR')).toBeOnTheScreen();
    expect(screen.queryByText(/VWRA.L/)).toBeNull();
  });

  it('lets the user choose a collapsed listing', async () => {
    await openNewPlan();
    await typeSecurityQuery(ISIN);
    await press('Search');

    await press('Other exchanges');
    await press(/^VWRA.L/);

    expect(getSecurityField()).toHaveTextContent(/VWRA.L · USD/);
  });

  it.each([
    ['A0M2EB', /Enter the ISIN or the name instead/],
    ['DE0000000009', /Try the fund’s name or its ticker/],
    ['no such name', /Check the spelling/],
  ])('suggests a next step when %j is not found', async (query, expectedHint) => {
    await openNewPlan();

    await searchSecurity(query);

    expect(screen.getByText('Security not found')).toBeOnTheScreen();
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
  });

  it('keeps the bundled matches when it finds nothing', async () => {
    await openNewPlan();
    await typeSecurityQuery('vanguard all world');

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

    await searchSecurity('SPY');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('ignores the response to a query that was replaced', async () => {
    const device = await openNewPlan();
    device.priceSource.beforeResponse = delayResponse;
    await searchSecurity('SPY');
    await typeText(SEARCH_LABEL, 'VW');

    await advanceTime(RESPONSE_DELAY_MS);

    expect(screen.getByDisplayValue('VW')).toBeOnTheScreen();
    expect(screen.queryByText('US ETF')).toBeNull();
  });
});
