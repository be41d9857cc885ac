import { fireEvent, screen } from '@testing-library/react-native';

import * as historyRange from '@/domain/valuation/history-range';

import { launchApp, press, pressTwice, setWindowWidth } from '../support/app-driver';
import { buildGrandchild, buildOneOffPlan, buildPlan, buildPortfolio } from '../support/builders';
import { createDevice } from '../support/test-device';
import { stallRequest, rejectWithRateLimit } from '../support/test-market';

const losingGift = buildOneOffPlan({ symbol: 'IQQH.DE' });

function launchWithPlans(plans, options) {
  return launchApp(createDevice({ portfolios: [buildPortfolio({ plans })] }), options);
}

function launchWithProvider(beforeResponse) {
  const device = createDevice({ portfolios: [buildPortfolio()] });
  device.priceSource.beforeResponse = beforeResponse;
  return launchApp(device);
}

describe('the gain', () => {
  it.each([
    ['a gain', buildPlan(), '▲ +€210.00', '#125C2E'],
    ['a loss', losingGift, '▼ −€20.00', '#961616'],
    ['exactly zero', buildOneOffPlan({ startDate: '2026-06-09' }), '▬ €0.00', '#414E63'],
  ])('shows %s with arrow, sign and colour', async (_name, plan, text, color) => {
    await launchWithPlans([plan]);

    expect(screen.getAllByText(text)[0]).toHaveStyle({ color });
  });

  it('names a loss in a word, so that it stays readable in grayscale', async () => {
    await launchWithPlans([losingGift]);

    expect(screen.getByText('Loss −20.0%')).toBeOnTheScreen();
  });

  it('is a sentence for screen readers', async () => {
    await launchWithPlans([losingGift], { url: '/portfolios/family/grandchildren/emma' });

    expect(screen.getByLabelText('A loss of €20.00, which is −20.0%')).toBeOnTheScreen();
  });
});

describe('the Overview without figures', () => {
  it.each([
    ['no plans', [], 'No savings plans yet'],
    [
      'only future plans',
      [buildPlan({ startDate: '2026-08-01' })],
      'The first purchase is on 15 August 2026.',
    ],
    [
      'a pending purchase',
      [buildOneOffPlan({ startDate: '2026-06-10' })],
      'The first purchase appears after the next trading day.',
    ],
  ])('explains %s', async (_name, plans, text) => {
    await launchWithPlans(plans);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows a skeleton while the first prices load', async () => {
    await launchWithProvider(stallRequest);

    expect(screen.getByRole('progressbar', { name: 'Loading prices…' })).toBeOnTheScreen();
  });

  it('offers "Try again" instead of €0 after a provider error', async () => {
    await launchWithProvider(rejectWithRateLimit);

    expect(screen.getByText('Try again')).toBeOnTheScreen();
    expect(screen.queryByText(/€0/)).toBeNull();
  });

  it('waits for a connection when offline', async () => {
    await launchApp(createDevice({ portfolios: [buildPortfolio()], isOnline: false }));

    expect(
      screen.getByText('The value appears as soon as this device is online.'),
    ).toBeOnTheScreen();
  });
});

it('leaves an unpriced security out of the totals and names it', async () => {
  await launchWithPlans([buildPlan(), buildOneOffPlan({ symbol: 'UNKNOWN' })]);

  expect(screen.getByLabelText('Paid in: €300.00')).toBeOnTheScreen();
  expect(screen.getByText('€100 in UNKNOWN')).toBeOnTheScreen();
});

describe('the chart', () => {
  it('describes the chosen range to screen readers', async () => {
    await launchWithPlans([buildPlan()]);

    await press('1M');

    expect(screen.getByRole('img')).toHaveAccessibleName(
      'In the last month, €100 was paid in. Apart from that, the value rose by €150.',
    );
  });

  it('shows the figures of a touched day', async () => {
    await launchWithPlans([buildPlan()]);

    fireEvent(screen.getByRole('img'), 'responderGrant', { nativeEvent: { locationX: 160 } });

    expect(screen.getByText('15 April 2026')).toBeOnTheScreen();
    expect(screen.getByText('Value €260.00')).toBeOnTheScreen();
  });
});

describe('a grandchild', () => {
  const portfolio = buildPortfolio({
    grandchildren: [buildGrandchild('Emma', [buildPlan()]), buildGrandchild('Lina', [losingGift])],
  });

  it('has the figures of their own plans only', async () => {
    await launchApp(createDevice({ portfolios: [portfolio] }));

    await press('Lina');

    expect(screen.getByLabelText('Current value: €80.00')).toBeOnTheScreen();
  });

  it('has their plans in plain words', async () => {
    const changes = [{ effectiveMonth: '2026-05', amountCents: 5000 }];
    await launchWithPlans([buildPlan({ amountCents: 2500, changes })]);

    await press('Emma');

    expect(screen.getByText('€50 a month')).toBeOnTheScreen();
    expect(screen.getByText('Next on 15 June')).toBeOnTheScreen();
  });

  it('opens once after a double tap', async () => {
    await launchApp(createDevice({ portfolios: [portfolio] }));
    await pressTwice('Lina');

    await press('Back');

    expect(screen).toHavePathname('/portfolios/family');
  });
});

describe('several portfolios', () => {
  const portfolios = [
    buildPortfolio(),
    buildPortfolio({ id: 'nana', name: 'Nana Rose', plans: [losingGift] }),
  ];

  it('open on the list on a phone', async () => {
    await launchApp(createDevice({ portfolios }));

    expect(screen).toHavePathname('/portfolios');
  });

  it('show the list beside the Overview on a tablet', async () => {
    await launchApp(createDevice({ portfolios }), { width: 1180 });

    expect(screen.getByText('Nana Rose')).toBeOnTheScreen();
    expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
  });

  it('keep the selection when the tablet rotates', async () => {
    await launchApp(createDevice({ portfolios }), { width: 960 });
    await press('Nana Rose');

    await setWindowWidth(600);
    await setWindowWidth(960);

    expect(screen.getByLabelText('Current value: €80.00')).toBeOnTheScreen();
  });

  it('use one column on a tablet at 200% font size', async () => {
    await launchApp(createDevice({ portfolios, fontScale: 2 }), { width: 1180 });

    expect(screen.getByText('Nana Rose')).toBeOnTheScreen();
    expect(screen.queryByText('Current value')).toBeNull();
  });
});

it('limits the text size to 200%', async () => {
  await launchApp(createDevice({ portfolios: [buildPortfolio()], fontScale: 3 }));

  expect(screen.getByText('Holdings')).toHaveStyle({ fontSize: 40 });
});

it('follows a German device', async () => {
  await launchWithPlans([buildPlan()], { locale: 'de-DE' });

  expect(screen.getByLabelText('Aktueller Wert: 510,00 €')).toBeOnTheScreen();
});

it.each([
  '/unknown',
  '/portfolios/unknown',
  '/portfolios/family/grandchildren/unknown',
  '/edit/family/plans/unknown',
])('leads back to the start from %s', async (url) => {
  await launchWithPlans([buildPlan()], { url });

  await press('Go to the start');

  expect(screen).toHavePathname('/portfolios/family');
});

it('recovers from a rendering error', async () => {
  console.error.mockImplementation(() => {});
  const summarizeRange = jest.spyOn(historyRange, 'summarizeRange').mockImplementation(() => {
    throw new Error('simulated rendering error');
  });
  await launchWithPlans([buildPlan()]);
  summarizeRange.mockRestore();
  console.error.mockClear();

  await press('Try again');

  expect(screen.getByLabelText('Current value: €510.00')).toBeOnTheScreen();
});
