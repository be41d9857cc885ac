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
    await app.openSecuritySearch();
    await app.fill('lookup.label', text);
  };
}

function searchProvider(text, prices?) {
  return async (app) => {
    await typeQuery(text, { portfolio: emptyPortfolio, prices })(app);
    await app.press('lookup.searchAll');
  };
}

async function chooseSecurity(app) {
  await openNewPlan(app, { portfolio: emptyPortfolio });
  await app.searchSecurity('A2PKXG');
}

async function reopenSearch(app) {
  await chooseSecurity(app);
  await app.openSecuritySearch();
}

export const securitySearchScenes = {
  'security-search-empty': typeQuery('', { portfolio: emptyPortfolio }),
  'security-search-known-funds': typeQuery(''),
  'security-search-typing': typeQuery('vanguard all world'),
  'security-search-no-bundled-match': typeQuery('total stock', { portfolio: emptyPortfolio }),
  'security-search-typo': typeQuery('IE00BK5BQT81', { portfolio: emptyPortfolio }),
  'security-search-loading': searchProvider('total stock', 'slow'),
  'security-search-loading-match': async (app) => {
    await typeQuery('A2PKXG', { portfolio: emptyPortfolio, prices: 'slow' })(app);
    await app.pressText('IE00BK5BQT80');
  },
  'security-search-results': searchProvider('vanguard all world'),
  'security-search-not-found': searchProvider('A0M2EB'),
  'security-search-offline': searchProvider('total stock', 'offline'),
  'security-search-refused': searchProvider('total stock', 'refusing'),
  'security-search-chosen': chooseSecurity,
  'security-search-reopened': reopenSearch,
  'security-search-other-listings': async (app) => {
    await reopenSearch(app);
    await app.press('lookup.otherListings');
  },
};
