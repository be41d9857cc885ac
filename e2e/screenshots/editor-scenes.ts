import { buildOneOffPlan } from '../../test/support/builders';
import { family, longNamesAndLargeAmounts, receivedFamily } from '../support/portfolios';

function openEditor(app) {
  return app.open('/edit/family', { portfolios: [family] });
}

function openPlan(app, query) {
  return app.open('/edit/family/plans/new', { portfolios: [family], query });
}

function pressInEditor(key, values?) {
  return async (app) => {
    await openEditor(app);
    await app.press(key, values);
  };
}

function searchInNewPlan(text) {
  return async (app) => {
    await openPlan(app, { grandchildId: 'noah' });
    await app.searchSecurity(text);
  };
}

/** Opens Emma's plan, or one of its forms, and presses the buttons with `keys`. */
function showStoredPlan(path, { query, keys = [] } = {}) {
  return async (app) => {
    await app.open(`/edit/family/plans/plan${path}`, { portfolios: [family], query });
    for (const key of keys) await app.press(key);
  };
}

function changeAmountAndPress(...keys) {
  return async (app) => {
    await showStoredPlan('', { keys: ['planActionTitle.change'] })(app);
    await app.fill('planEditor.amount', '80');
    for (const key of keys) await app.press(key);
  };
}

export const editorScenes = {
  'editor-new': (app) => app.open('/edit/new'),
  editor: openEditor,
  'editor-set-up': (app) =>
    app.open('/edit/family', {
      portfolios: [
        {
          ...family,
          grandchildren: family.grandchildren.slice(2),
          lastShare: null,
          isBackedUp: false,
        },
      ],
    }),
  'editor-many-gifts': (app) => {
    const [emma, ...siblings] = family.grandchildren;
    const gifts = Array.from({ length: 6 }, (_, index) =>
      buildOneOffPlan({
        id: `gift-${index}`,
        startDate: `${2021 + index}-12-24`,
        note: 'Christmas',
      }),
    );
    const grandchildren = [{ ...emma, plans: [...emma.plans, ...gifts] }, ...siblings];
    return app.open('/edit/family', { portfolios: [{ ...family, grandchildren }] });
  },
  'editor-read-only': (app) => app.open('/edit/family', { portfolios: [receivedFamily] }),
  'editor-extreme': (app) => app.open('/edit/family', { portfolios: [longNamesAndLargeAmounts] }),
  'editor-currency': pressInEditor('editor.currency'),
  'editor-currency-confirmation': async (app) => {
    await pressInEditor('editor.currency')(app);
    await app.choose('currency.GBP');
  },
  'editor-delete': pressInEditor('editor.deletePortfolio'),
  'plan-new': (app) => openPlan(app, { grandchildId: 'noah' }),
  'plan-filled': async (app) => {
    await searchInNewPlan('VTI')(app);
    await app.fill('planEditor.amount', '50');
    await app.pickDate('startLabel.monthly', '2024-01-01');
    await app.press('planEditor.moreOptions');
  },
  'plan-invalid': async (app) => {
    await searchInNewPlan('VWCE.DE')(app);
    await app.pickDate('startLabel.monthly', '2018-01-01');
    await app.fill('planEditor.amount', '0');
    await app.press('planEditor.save');
  },
  'plan-history': showStoredPlan(''),
  'plan-history-ended': showStoredPlan('', { keys: ['planHistory.end', 'planActionSave.end'] }),
  'plan-history-paused': showStoredPlan('', {
    keys: ['planHistory.pause', 'planActionSave.pause'],
  }),
  'plan-start': showStoredPlan('/start'),
  'plan-change': changeAmountAndPress('planEditor.moreOptions'),
  'plan-change-correction': showStoredPlan('/change', { query: { month: '2025-03' } }),
  'plan-day-of-month': changeAmountAndPress('planEditor.dayOfMonth'),
  'plan-month': showStoredPlan('/pause', { keys: ['planHistory.firstPausedMonth'] }),
  'plan-pause': showStoredPlan('/pause'),
  'plan-resume': showStoredPlan('/resume'),
  'plan-end': showStoredPlan('/end'),
  'plan-copy': showStoredPlan('', { keys: ['planEditor.copy'] }),
  'plan-discard': changeAmountAndPress('common.cancel'),
};
