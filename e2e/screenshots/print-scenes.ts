import { buildPortfolio } from '../../test/support/builders';
import { longHistory, longNamesAndLargeAmounts, receivedFamily } from '../support/portfolios';

function openPrintScreen(app, grandchildId, portfolio, query = {}) {
  return app.open(`/portfolios/family/grandchildren/${grandchildId}/print`, {
    portfolios: [portfolio],
    query,
  });
}

export const printScenes = {
  print: (app) => openPrintScreen(app, 'emma', receivedFamily),
  'print-dedication': async (app) => {
    await openPrintScreen(app, 'emma', longHistory);
    await app.fill('print.dedication', 'Happy 14th birthday! For whatever you dream of.');
  },
  'print-discard': async (app) => {
    await app.open('/portfolios/family/grandchildren/emma', { portfolios: [receivedFamily] });
    await app.press('grandchild.print', { name: 'Emma' });
    await app.fill('print.dedication', 'Happy birthday!');
    await app.press('common.back');
  },
  'print-loss': (app) => openPrintScreen(app, 'lina', receivedFamily),
  'print-paid-out': (app) => openPrintScreen(app, 'noah', longHistory),
  'print-no-plans': (app) => openPrintScreen(app, 'emma', buildPortfolio({ plans: [] })),
  'print-without-prices': (app) =>
    openPrintScreen(app, 'emma', receivedFamily, { prices: 'offline' }),
  'print-extreme': (app) => openPrintScreen(app, 'emma', longNamesAndLargeAmounts),
};
