import { buildPortfolio } from '../../test/support/builders';
import { family } from '../support/portfolios';

const emptyPortfolio = buildPortfolio({ plans: [] });

function openNewPlan(app, { portfolio = family, prices = 'normal' } = {}) {
  return app.open('/edit/family/plans/new', {
    portfolios: [portfolio],
    query: { grandchildId: 'emma', prices },
  });
}

function typeQuery(text, options?) {
  return async (app) => {
    await openNewPlan(app, options);
    await app.openFundSearch();
    await app.fill('lookup.label', text);
  };
}

function searchProvider(text, prices?) {
  return async (app) => {
    await typeQuery(text, { portfolio: emptyPortfolio, prices })(app);
    await app.press('lookup.searchAll');
  };
}

async function chooseFund(app) {
  await openNewPlan(app, { portfolio: emptyPortfolio });
  await app.searchFund('A2PKXG');
}

async function reopenSearch(app) {
  await chooseFund(app);
  await app.openFundSearch();
}

export const fundSearchScenes = {
  'fund-search-empty': typeQuery('', { portfolio: emptyPortfolio }),
  'fund-search-known-funds': typeQuery(''),
  'fund-search-typing': typeQuery('vanguard all world'),
  'fund-search-no-bundled-match': typeQuery('total stock', { portfolio: emptyPortfolio }),
  'fund-search-typo': typeQuery('IE00BK5BQT81', { portfolio: emptyPortfolio }),
  'fund-search-loading': searchProvider('total stock', 'slow'),
  'fund-search-loading-match': async (app) => {
    await typeQuery('A2PKXG', { portfolio: emptyPortfolio, prices: 'slow' })(app);
    await app.pressText('IE00BK5BQT80');
  },
  'fund-search-results': searchProvider('vanguard all world'),
  'fund-search-not-found': searchProvider('A0M2EB'),
  'fund-search-offline': searchProvider('total stock', 'offline'),
  'fund-search-refused': searchProvider('total stock', 'refusing'),
  'fund-search-chosen': chooseFund,
  'fund-search-reopened': reopenSearch,
  'fund-search-other-listings': async (app) => {
    await reopenSearch(app);
    await app.press('lookup.otherListings');
  },
};
