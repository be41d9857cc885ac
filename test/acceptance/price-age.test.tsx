import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, press, searchSecurity } from '../support/app-driver';
import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildPriceHistory,
} from '../support/builders';
import { createDevice, setToday } from '../support/test-device';
import { rejectWithRateLimit, stallRequest } from '../support/test-market';

const OVERDUE_NOTE = '€300 fell due after the last price and is not counted yet.';
const SUMMER_CLOSES = {
  '2026-06-15': 120,
  '2026-07-15': 120,
  '2026-08-17': 120,
  '2026-09-09': 120,
};

function serveHistory(device, history) {
  device.priceSource.market.priceHistories['VWCE.DE'] = buildPriceHistory(history);
}

/** Caches the prices of 9 June, then moves the clock to 10 September. */
async function createDeviceWithOldPrices(...portfolios) {
  const device = await launchApp(createDevice({ portfolios }));
  screen.unmount();
  setToday('2026-09-10');
  return device;
}

async function launchOffline(portfolios) {
  const device = await createDeviceWithOldPrices(...portfolios);
  device.network.setOnline(false);
  await launchApp(device);
}

async function launchWithHistory(plans, history, options) {
  const device = createDevice({ portfolios: [buildPortfolio({ plans })] });
  serveHistory(device, history);
  await launchApp(device, options);
}

describe('prices that are three months old', () => {
  it('label the value with their date', async () => {
    await launchOffline([buildPortfolio()]);

    expect(screen.getByLabelText('Value on 9 June: €510.00')).toBeOnTheScreen();
  });

  it('show their date on each list card', async () => {
    await launchOffline([
      buildPortfolio(),
      buildPortfolio({ id: 'nana', shareId: '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802' }),
    ]);

    expect(screen.getAllByText('Value on 9 June')).toHaveLength(2);
  });

  it('end the range of the chart', async () => {
    await launchOffline([buildPortfolio()]);

    await press('1M');

    expect(screen.getByText(/^From 9 May 2026 to 9 June 2026, €100 was paid in/)).toBeOnTheScreen();
  });

  it('come with the amount that is not counted yet', async () => {
    await launchOffline([buildPortfolio()]);

    expect(screen.getByText(OVERDUE_NOTE)).toBeOnTheScreen();
  });

  it('leave a plan that began after them waiting for prices', async () => {
    await launchOffline([buildPortfolio({ plans: [buildPlan({ startDate: '2026-06-10' })] })]);

    expect(screen.getByRole('heading', { name: 'Waiting for prices' })).toBeOnTheScreen();
  });

  it('have a loading indicator beside the value during a refresh', async () => {
    const device = await createDeviceWithOldPrices(buildPortfolio());
    device.priceSource.beforeResponse = stallRequest;

    await launchApp(device);

    expect(screen.getByLabelText('Value on 9 June: €510.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loading prices…')).toBeOnTheScreen();
  });
});

describe('a 429 for the second of two securities', () => {
  async function launchWithPartialRefresh() {
    const grandchildren = [
      buildGrandchild('Emma', [buildPlan()]),
      buildGrandchild('Noah', [buildPlan({ id: 'second', symbol: 'SPY' })]),
    ];
    const device = await createDeviceWithOldPrices(buildPortfolio({ grandchildren }));
    serveHistory(device, { closes: SUMMER_CLOSES });
    device.priceSource.beforeResponse = jest.fn(rejectWithRateLimit).mockResolvedValueOnce();
    await launchApp(device);
  }

  it('names the missing amount as out of date, not as stale', async () => {
    await launchWithPartialRefresh();

    expect(screen.getByTestId('price-warning')).toHaveTextContent(
      /Prices are out of date.*€300 fell due/,
    );
  });

  it.each([
    ['Emma', 'Prices as of 9 September 2026'],
    ['Noah', 'Prices as of 9 June 2026'],
  ])('gives %s their own date', async (name, expectedText) => {
    await launchWithPartialRefresh();

    await press(name);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe.each([
  ['has no new closes', () => {}],
  ['is no longer known', ({ priceSource }) => delete priceSource.market.priceHistories['VWCE.DE']],
])('the only security, when it %s,', (_name, changeProvider) => {
  async function launchWithStaleSecurity(url) {
    const device = await createDeviceWithOldPrices(buildPortfolio());
    changeProvider(device);
    await launchApp(device, { url });
  }

  it('has a note with the uncounted amount instead of the offline badge', async () => {
    await launchWithStaleSecurity('/');

    expect(screen.getByTestId('price-warning')).toHaveTextContent(
      /No prices since 9 June 2026.*€300 fell due/,
    );
    expect(screen.queryByText('Offline')).toBeNull();
  });

  it('is not up to date in Settings', async () => {
    await launchWithStaleSecurity('/settings');

    expect(screen.getByText('No prices since 9 June 2026')).toBeOnTheScreen();
  });

  it('has no next purchase', async () => {
    await launchWithStaleSecurity('/portfolios/family/grandchildren/emma');

    expect(screen.getByText('€100 a month')).toBeOnTheScreen();
    expect(screen.queryByText(/Next/)).toBeNull();
  });
});

it('shows the value of the summary for the latest close in the chart', async () => {
  const grandchildren = ['Emma', 'Noah', 'Lina'].map((id) =>
    buildGrandchild(id, [buildOneOffPlan({ id })]),
  );
  const device = createDevice({ portfolios: [buildPortfolio({ grandchildren })] });
  serveHistory(device, { closes: { '2026-03-10': 30, '2026-06-09': 31 } });
  await launchApp(device);

  fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 400 } });

  expect(screen.getByLabelText('Current value: €309.99')).toBeOnTheScreen();
  expect(screen.getByText('Value €309.99')).toBeOnTheScreen();
});

describe('a purchase inside a gap', () => {
  const closes = { '2026-03-10': 50, '2026-06-09': 60 };
  const buildGifts = (amountCents) => [
    buildOneOffPlan({ amountCents: 90_000 }),
    buildOneOffPlan({ id: 'estimated', startDate: '2026-04-20', amountCents }),
  ];

  it('causes a warning above 10% of what was paid in', async () => {
    await launchWithHistory(buildGifts(10_100), { closes });

    expect(screen.getByTestId('price-warning')).toHaveTextContent(
      /partly estimated.*€101 in World ETF/,
    );
  });

  it('causes no warning at 10%', async () => {
    await launchWithHistory(buildGifts(10_000), { closes });

    expect(screen.getByLabelText('Paid in: €1,000.00')).toBeOnTheScreen();
    expect(screen.queryByTestId('price-warning')).toBeNull();
  });
});

it('mentions a repair in Holdings', async () => {
  const history = { closes: { '2026-03-10': 50, '2026-06-09': 60 }, lastRepairDate: '2026-03-10' };

  await launchWithHistory([buildOneOffPlan()], history, { url: '/portfolios/family/holdings' });

  expect(
    screen.getByText('Lindling corrected an error in this fund’s price data.'),
  ).toBeOnTheScreen();
});

it('calls the service busy when it refuses a lookup', async () => {
  const device = createDevice({ portfolios: [buildPortfolio({ plans: [] })] });
  device.priceSource.beforeResponse = rejectWithRateLimit;
  await launchApp(device, { url: '/edit/family/plans/new?grandchildId=emma' });

  await searchSecurity('SPY');

  expect(screen.getByText('The price service is busy')).toBeOnTheScreen();
});
