import { family } from '../support/portfolios';

const locked = { portfolios: [family], isLockOn: true };

function enterDigits(digits) {
  return async (app) => {
    await app.open('/edit/family', locked);
    await app.enterPin(digits);
  };
}

export const settingsScenes = {
  settings: (app) => app.open('/settings', locked),
  'settings-refresh-failed': async (app) => {
    await app.open('/settings', { portfolios: [family], query: { prices: 'refusing' } });
    await app.press('settings.refresh');
  },
  about: (app) => app.open('/settings/about'),
  'pin-choose': (app) => app.open('/lock/set-pin'),
  'pin-wrong': enterDigits('0'.repeat(10)),
  'pin-lockout': enterDigits('0'.repeat(20)),
  'pin-forgot': (app) => app.open('/lock/forgot-pin', locked),
};
