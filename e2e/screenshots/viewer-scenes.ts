import {
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildPriceHistory,
} from '../../test/support/builders';
import { serializeRecord } from '../../test/support/stored-records';
import {
  family,
  longHistory,
  longNamesAndLargeAmounts,
  nanaRose,
  receivedFamily,
  twentyGrandchildren,
} from '../support/portfolios';

const received = { portfolios: [receivedFamily] };
const withTransactions = { portfolios: [longHistory] };
const extreme = { portfolios: [longNamesAndLargeAmounts] };
const partlyPriced = {
  portfolios: [buildPortfolio({ plans: [buildPlan(), buildOneOffPlan({ symbol: 'UNKNOWN.DE' })] })],
};

function openWithPlans(plans) {
  return (app) => app.open('/', { portfolios: [buildPortfolio({ plans })] });
}

/** The cache has an old history of a symbol that the provider no longer knows. */
function openWithClosedSecurity(path) {
  const data = buildPriceHistory({
    symbol: 'CLOSED.DE',
    closes: { '2026-03-10': 50, '2026-09-30': 48 },
  });
  const series = { kind: 'price', name: 'CLOSED.DE', data, lastRequest: null, errorCode: null };
  const portfolio = buildPortfolio({
    plans: [buildPlan(), buildPlan({ id: 'closed', symbol: 'CLOSED.DE' })],
  });
  return (app) =>
    app.open(path, {
      portfolios: [portfolio],
      entries: { 'series:price:CLOSED.DE': serializeRecord(series) },
    });
}

/** Loads the prices, then opens `path` two months later with the provider in the mode `prices`. */
function openWithOldPrices(path, prices, portfolios = [receivedFamily]) {
  return async (app) => {
    await app.open('/portfolios/family', { portfolios });
    await app.getText(app.t('summary.currentValue')).waitFor();
    await app.page.clock.setSystemTime('2027-03-10T12:00:00');
    await app.open(path, { query: { prices } });
  };
}

async function openDemo(app) {
  await app.open();
  await app.press('welcome.tryDemo');
}

export const viewerScenes = {
  welcome: (app) => app.open(),
  'portfolio-list': (app) => app.open('/', { portfolios: [family, nanaRose] }),
  overview: (app) => app.open('/', received),
  'overview-touched-chart': async (app) => {
    await app.open('/', received);
    await app.choose('rangeName.6M');
    await app.page.locator('[role=img]').click();
  },
  'overview-locked': (app) => app.open('/', { portfolios: [family], isLockOn: true }),
  'overview-unshared-changes': (app) =>
    app.open('/', { portfolios: [{ ...family, versionVector: { v1: 8 } }] }),
  'overview-no-plans': openWithPlans([]),
  'overview-future-plans': openWithPlans([buildPlan({ startDate: '2027-03-01' })]),
  'overview-zero-gain': openWithPlans([buildOneOffPlan({ startDate: '2027-01-08' })]),
  'overview-loading': (app) => app.open('/', { ...received, query: { prices: 'slow' } }),
  'overview-offline-without-prices': (app) =>
    app.open('/', { ...received, query: { prices: 'offline' } }),
  'overview-provider-error': (app) => app.open('/', { ...received, query: { prices: 'refusing' } }),
  'overview-some-prices-missing': (app) => app.open('/', partlyPriced),
  'overview-storage-fault': (app) =>
    app.open('/', { ...received, entries: { 'portfolio:broken': '{' } }),
  'overview-extreme': (app) => app.open('/', extreme),
  grandchild: (app) => app.open('/portfolios/family/grandchildren/emma', received),
  'grandchild-loss-offline': async (app) => {
    await app.open('/', received);
    await app.getText(app.t('summary.currentValue')).waitFor();
    await app.open('/portfolios/family/grandchildren/lina', { query: { prices: 'offline' } });
  },
  'grandchild-extreme': (app) => app.open('/portfolios/family/grandchildren/emma', extreme),
  'holdings-some-prices-missing': (app) => app.open('/portfolios/family/holdings', partlyPriced),
  'holdings-extreme': (app) => app.open('/portfolios/family/holdings', extreme),
  'overview-closed-fund': openWithClosedSecurity('/'),
  'holdings-closed-fund': openWithClosedSecurity('/portfolios/family/holdings'),
  'overview-old-prices-offline': openWithOldPrices('/', 'offline'),
  'overview-old-prices-loading': openWithOldPrices('/', 'slow'),
  'overview-old-prices-refused': openWithOldPrices('/', 'refusing'),
  'holdings-old-prices': openWithOldPrices('/portfolios/family/holdings', 'offline'),
  'portfolio-list-old-prices': openWithOldPrices('/', 'offline', [family, nanaRose]),
  'overview-one-grandchild': (app) =>
    app.open('/', {
      portfolios: [{ ...receivedFamily, grandchildren: family.grandchildren.slice(0, 1) }],
    }),
  'overview-twenty-grandchildren': (app) => app.open('/', { portfolios: [twentyGrandchildren] }),
  'overview-transactions': (app) => app.open('/', withTransactions),
  'holdings-transactions': (app) => app.open('/portfolios/family/holdings', withTransactions),
  'grandchild-withdrawal': (app) =>
    app.open('/portfolios/family/grandchildren/emma', withTransactions),
  'grandchild-paid-out': (app) =>
    app.open('/portfolios/family/grandchildren/noah', withTransactions),
  'grandchild-birthday': (app) =>
    app.open('/portfolios/family/grandchildren/ben', { portfolios: [twentyGrandchildren] }),
  'grandchild-no-birth-date': (app) =>
    app.open('/portfolios/family/grandchildren/emma', { portfolios: [buildPortfolio()] }),
  demo: openDemo,
  'demo-grandchild': async (app) => {
    await openDemo(app);
    await app.pressText('Noah');
  },
  'demo-holdings': async (app) => {
    await openDemo(app);
    await app.press('holdings.title');
  },
  'load-failure': async (app) => {
    await app.page.addInitScript(() => {
      Storage.prototype.getItem = () => {
        throw new Error('simulated read failure');
      };
    });
    await app.open();
  },
  'not-found': (app) => app.open('/unknown'),
};
