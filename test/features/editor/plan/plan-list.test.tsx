import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../../../support/app-driver';
import { buildOneOffPlan, buildPlan, buildPortfolio } from '../../../support/builders';
import { createDevice } from '../../../support/test-device';

const gifts = Array.from({ length: 9 }, (_, index) =>
  buildOneOffPlan({ id: `gift-${index}`, amountCents: 100 * (index + 1) }),
);

function listTitles() {
  return screen.getAllByText(/^€\d+ (once|a month)$/).map(({ props }) => props.children);
}

beforeEach(() =>
  launchApp(createDevice({ portfolios: [buildPortfolio({ plans: [buildPlan(), ...gifts] })] }), {
    url: '/edit/family',
  }),
);

it('lists the running plan and the latest gifts', () => {
  expect(listTitles()).toEqual([
    '€100 a month',
    '€5 once',
    '€6 once',
    '€7 once',
    '€8 once',
    '€9 once',
  ]);
});

it('lists every plan after "Show more"', async () => {
  await press('Show more (4)');

  expect(listTitles()).toHaveLength(10);
});
