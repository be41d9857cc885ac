import { upsertPlan } from '@/domain/portfolio/portfolio-edits';

import {
  buildFundSwitch,
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildPriceHistory,
} from '../support/builders';
import { loadStores } from '../support/load-stores';
import { createDevice, setToday } from '../support/test-device';
import { rejectWithRateLimit } from '../support/test-market';

const twoSecurities = [buildPlan(), buildOneOffPlan({ symbol: 'SPY' })];

function createDeviceWith(plans = [buildPlan()], options) {
  return createDevice({ portfolios: [buildPortfolio({ plans })], ...options });
}

function serveCloses(device, closes) {
  device.priceSource.market.priceHistories['VWCE.DE'] = buildPriceHistory({ closes });
}

function listCachedCloses({ marketStore }) {
  return marketStore
    .getState()
    .marketData.priceHistories['VWCE.DE'].points.map(({ close }) => close);
}

async function addPlan({ portfolioStore }, plan) {
  await portfolioStore
    .getState()
    .editPortfolio(buildPortfolio(), (portfolio) => upsertPlan(portfolio, 'emma', plan));
  await jest.advanceTimersByTimeAsync(0);
}

describe('requests', () => {
  it('are sent once per symbol and pair', async () => {
    const device = createDeviceWith([...twoSecurities, buildPlan({ id: 'second', symbol: 'SPY' })]);

    await loadStores(device);

    expect(device.priceSource.requests).toEqual(['VWCE.DE', 'SPY', 'USDEUR']);
  });

  it('are not sent while offline', async () => {
    const device = createDeviceWith(twoSecurities, { isOnline: false });

    await loadStores(device);

    expect(device.priceSource.requests).toEqual([]);
  });

  it('count for the day when they fail', async () => {
    const device = createDeviceWith();
    device.priceSource.beforeResponse = rejectWithRateLimit;
    await loadStores(device);

    await loadStores(device);

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('stop at the first 429', async () => {
    const device = createDeviceWith(twoSecurities);
    device.priceSource.beforeResponse = rejectWithRateLimit;

    await loadStores(device);

    expect(device.priceSource.requests).toEqual(['VWCE.DE']);
  });

  it('go on after an unknown symbol', async () => {
    const device = createDeviceWith([buildOneOffPlan({ symbol: 'UNKNOWN' }), buildPlan()]);

    await loadStores(device);

    expect(device.priceSource.requests).toEqual(['UNKNOWN', 'VWCE.DE']);
  });

  it.each([
    ['2026-03-10', '2007-05-27'],
    ['2005-02-01', '2005-01-18'],
  ])('for a plan from %s start on %s', async (startDate, expectedFrom) => {
    const device = createDeviceWith([buildPlan({ startDate })]);

    await loadStores(device);

    expect(device.priceSource.fetchPriceHistory).toHaveBeenCalledWith(
      'VWCE.DE',
      expectedFrom,
      '2026-06-10',
    );
  });

  it('cover the earliest plan of all grandchildren', async () => {
    const grandchildren = [
      buildGrandchild('Emma', [buildPlan()]),
      buildGrandchild('Noah', [buildPlan({ id: 'earliest', startDate: '2005-02-01' })]),
      buildGrandchild('Mia', [buildOneOffPlan()]),
    ];
    const device = createDevice({ portfolios: [buildPortfolio({ grandchildren })] });

    await loadStores(device);

    expect(device.priceSource.fetchPriceHistory.mock.calls).toEqual([
      ['VWCE.DE', '2005-01-18', '2026-06-10'],
    ]);
  });

  it.each([
    ['a new symbol', { symbol: 'IQQH.DE' }, ['VWCE.DE', 'IQQH.DE']],
    ['an earlier start', { startDate: '2005-02-01' }, ['VWCE.DE', 'VWCE.DE']],
    ['a start that is covered', { startDate: '2020-02-01' }, ['VWCE.DE']],
  ])('follow a plan with %s', async (_name, fields, expectedRequests) => {
    const device = createDeviceWith();

    await addPlan(await loadStores(device), buildOneOffPlan(fields));

    expect(device.priceSource.requests).toEqual(expectedRequests);
  });
});

it('publishes the market data once for a refresh of several series', async () => {
  const { sessionStore, marketStore, refreshStore } = await loadStores(
    createDeviceWith(twoSecurities, { isOnline: false }),
  );
  const publishedData = new Set([marketStore.getState().marketData]);
  marketStore.subscribe(({ marketData }) => publishedData.add(marketData));
  sessionStore.getState().setIsOnline(true);

  await refreshStore.getState().refreshPrices();

  expect(publishedData.size).toBe(2);
});

describe('a cached history', () => {
  it.each([
    ['is rescaled after a split', { '2026-03-16': 5, '2026-06-10': 13 }, [5, 12, 13]],
    [
      'is kept when the response starts after the plan',
      { '2026-05-15': 100, '2026-06-10': 130 },
      [50, 100, 120, 130],
    ],
    [
      'is kept when the response ends earlier',
      { '2026-03-16': 50, '2026-04-15': 80 },
      [50, 80, 120],
    ],
  ])('%s', async (_name, responseCloses, expectedCloses) => {
    const device = createDeviceWith();
    serveCloses(device, { '2026-03-16': 50, '2026-06-09': 120 });
    await loadStores(device);
    setToday('2026-06-11');
    serveCloses(device, responseCloses);

    expect(listCachedCloses(await loadStores(device))).toEqual(expectedCloses);
  });

  it('is not shortened by a lookup', async () => {
    const device = createDeviceWith([buildPlan({ startDate: '2010-02-01' })]);
    serveCloses(device, { '2010-02-01': 10, '2026-06-09': 120 });
    const stores = await loadStores(device);

    await stores.marketStore
      .getState()
      .cacheLookupResult(buildPriceHistory({ closes: { '2016-05-27': 35, '2026-06-09': 120 } }));

    expect(listCachedCloses(stores)).toEqual([10, 35, 120]);
  });
});

it('keeps a lookup that succeeded while a failing refresh was in flight', async () => {
  const device = createDeviceWith();
  device.priceSource.beforeResponse = () =>
    new Promise((_resolve, reject) => setTimeout(reject, 1000));
  const { marketStore } = await loadStores(device);

  await marketStore
    .getState()
    .cacheLookupResult(buildPriceHistory({ closes: { '2026-06-09': 120 } }));
  await jest.advanceTimersByTimeAsync(1000);

  expect(listCachedCloses(await loadStores(device))).toEqual([120]);
});

it('sends a request that the user starts although the device reports no connection', async () => {
  const device = createDeviceWith([buildPlan()], { isOnline: false });
  const { refreshStore } = await loadStores(device);

  await refreshStore.getState().refreshPrices({ isUserInitiated: true });

  expect(device.priceSource.requests).toEqual(['VWCE.DE']);
});

it('requests the security of a closed position once, and its successor daily', async () => {
  const plans = [buildPlan({ endDate: '2026-05-15' })];
  const device = createDevice({
    portfolios: [buildPortfolio({ plans, transactions: [buildFundSwitch()] })],
  });
  await loadStores(device);
  setToday('2026-06-11');

  await loadStores(device);

  expect(device.priceSource.requests).toEqual(['VWCE.DE', 'IQQH.DE', 'IQQH.DE']);
});
