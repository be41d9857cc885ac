import { buildStatement } from '../../test/support/builders';
import { longHistory } from '../support/portfolios';

function openPage(path, query?) {
  return (app) =>
    app.open(`/edit/family/grandchildren/${path}`, { portfolios: [longHistory], query });
}

function fillStatement(unitsText) {
  return async (app) => {
    await openPage('emma/statement', { symbol: 'VWCE.DE' })(app);
    await app.fill('statement.units', unitsText);
  };
}

function openWithOpeningBalance(app, path, query?) {
  const [emma, ...siblings] = longHistory.grandchildren;
  const balance = buildStatement({
    date: '2026-12-30',
    units: 60,
    close: 166,
    totalPaidInCents: 700_000,
  });
  const grandchildren = [{ ...emma, transactions: [balance] }, ...siblings];
  return app.open(path, { portfolios: [{ ...longHistory, grandchildren }], query });
}

export const transactionScenes = {
  'grandchild-editor': openPage('emma'),
  'grandchild-editor-contradiction': openPage('noah'),
  'grandchild-editor-merged-fund': openPage('lina'),
  'grandchild-editor-sheet': async (app) => {
    await openPage('emma')(app);
    await app.press('editor.changeNamed', { name: 'Emma' });
  },
  statement: fillStatement('35.4521'),
  'statement-large-difference': fillStatement('3.5521'),
  'opening-balance': async (app) => {
    await openPage('emma/opening_balance')(app);
    await app.searchSecurity('VTI');
    await app.fill('statement.units', '21.4');
    await app.fill('openingBalance.paidIn', '4000');
  },
  'opening-balance-correction': (app) =>
    openWithOpeningBalance(app, '/edit/family/grandchildren/emma/opening_balance', {
      transactionId: 'statement',
    }),
  'opening-balance-plan': (app) => openWithOpeningBalance(app, '/edit/family/plans/plan/start'),
  'opening-balance-range': async (app) => {
    await openWithOpeningBalance(app, '/portfolios/family/grandchildren/emma');
    await app.choose('rangeName.1M');
  },
  'withdrawal-too-large': async (app) => {
    await openPage('emma/withdrawal', { transactionId: 'withdrawal' })(app);
    await app.fill('withdrawal.amount', '45000');
    await app.press('withdrawal.save');
  },
  'withdrawal-everything': async (app) => {
    await openPage('emma/withdrawal', { symbol: 'VWCE.DE' })(app);
    await app.choose('withdrawal.everything');
  },
  'withdrawal-removal': async (app) => {
    await openPage('noah/withdrawal', { transactionId: 'withdrawal' })(app);
    await app.press('transactionEditor.remove');
  },
  'plan-deletion-conflict': async (app) => {
    const [plan] = longHistory.grandchildren[1].plans;
    await app.open(`/edit/family/plans/${plan.id}`, { portfolios: [longHistory] });
    await app.press('planEditor.delete');
  },
  'withdrawal-conflict': async (app) => {
    await openPage('emma/withdrawal', { transactionId: 'withdrawal' })(app);
    await app.fill('withdrawal.amount', '2000');
    await app.press('withdrawal.save');
  },
  'fund-switch': openPage('lina/fund_switch', { symbol: 'LCUW.DE' }),
};
