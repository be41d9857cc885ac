import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, press } from '../../support/app-driver';
import {
  buildGrandchild,
  buildImportPath,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
  buildWithdrawal,
} from '../../support/builders';
import { createDevice } from '../../support/test-device';

const GRANDCHILD_URL = '/portfolios/family/grandchildren/emma';
const family = {
  grandchildren: [
    buildGrandchild('Emma', [buildPlan()]),
    buildGrandchild('Noah', [buildPlan({ id: 'second', amountCents: 2500 })]),
    buildGrandchild('Lina', [
      buildPlan({ id: 'third', dayOfMonth: 12, startDate: '2026-06-01' }),
      buildPlan({ id: 'yearly', intervalMonths: 12, startDate: '2026-07-01', dayOfMonth: 1 }),
    ]),
  ],
};

function launchWith(fields, options) {
  return launchApp(createDevice({ portfolios: [buildPortfolio(fields)] }), options);
}

function launchWithBirthDate(birthDate, url) {
  return launchWith(
    { grandchildren: [buildGrandchild('Emma', [buildPlan()], { birthDate })] },
    { url },
  );
}

describe('the Overview', () => {
  it.each([
    '€125 paid in on 15 May',
    'For Emma and Noah, according to the plans',
    'Next: €100 on 12 June',
    '€225 a month in all',
  ])('has the line "%s"', async (text) => {
    await launchWith(family);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['2012-07-08', ['Emma will soon be 14']],
    ['2012-06-10', ['Emma is 14 today']],
    ['2012-07-09', []],
  ])('has for a birth on %s the birthday lines %j', async (birthDate, expectedLines) => {
    await launchWithBirthDate(birthDate);

    expect(screen.getAllByText(/^Emma/).map(({ props }) => props.children)).toEqual([
      'Emma',
      ...expectedLines,
    ]);
  });

  it('of the only, received portfolio reaches the list through Settings', async () => {
    await launchWith({ origin: 'imported' });

    await press('Settings');
    await press('All portfolios');

    expect(screen).toHavePathname('/portfolios');
  });

  it('of the only portfolio has no list beside it on a tablet', async () => {
    await launchWith({}, { width: 1180 });

    expect(screen.getAllByText('Grandma & Grandpa')).toHaveLength(1);
  });
});

it.each([
  ['2009-02-15', '17 years old'],
  ['2009-02-15', '18 in February 2027'],
  ['2009-02-15', 'By then another €900 will be paid in, if the plans stay as they are.'],
  ['2008-06-10', '18 today'],
  ['2008-02-29', '18 since February 2026'],
  [null, 'Saving since 2026'],
])('says of a grandchild born on %s "%s"', async (birthDate, text) => {
  await launchWithBirthDate(birthDate, GRANDCHILD_URL);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('explains a loss in one sentence', async () => {
  await launchWith({ plans: [buildOneOffPlan({ symbol: 'IQQH.DE' })] });

  expect(
    screen.getByText('The value moves with the prices, and is now below what was paid in.'),
  ).toBeOnTheScreen();
});

it('names the grandchildren at the first import', async () => {
  await launchApp(createDevice(), { url: buildImportPath(buildPortfolio(family)) });

  expect(
    screen.getByText(/^Your family sent you the savings for Emma, Noah and Lina\./),
  ).toBeOnTheScreen();
});

describe('the chart', () => {
  it('draws paid in less withdrawn', async () => {
    await launchWith({ transactions: [buildWithdrawal()] });

    expect(screen.getByText('Paid in, less taken out €200.00')).toBeOnTheScreen();
  });

  it("gives a range's result an arrow and a colour", async () => {
    await launchWith({ plans: [buildOneOffPlan({ symbol: 'IQQH.DE' })] });

    await press('1M');

    expect(screen.getByText('▼ The value fell by €20.')).toHaveStyle({ color: '#961616' });
  });

  it.each([
    ['keeps a horizontal drag with a slight vertical drift', { pageX: 130, pageY: 503 }, true],
    ['leaves a vertical drag to the page', { pageX: 125, pageY: 520 }, false],
  ])('%s', async (_name, nativeEvent, expectedResult) => {
    await launchWith();
    fireEvent(screen.getByRole('img'), 'responderGrant', {
      nativeEvent: { locationX: 80, pageX: 120, pageY: 500 },
    });

    expect(
      screen.getByTestId('chart-drag-area').props.onMoveShouldSetResponder({ nativeEvent }),
    ).toBe(expectedResult);
  });
});

it('shows a payment on its due date, before its price is known', async () => {
  await launchWith({
    plans: [buildPlan(), buildOneOffPlan({ startDate: '2026-06-10', amountCents: 50_000 })],
  });

  expect(screen.getByText('€500 paid in on 10 June')).toBeOnTheScreen();
});

it('shows no monthly total during a pause', async () => {
  await launchWith({
    plans: [buildPlan({ pauses: [{ firstMonth: '2026-06', lastMonth: '2026-09' }] })],
  });

  expect(screen.getByText('Next: €100 on 15 October')).toBeOnTheScreen();
  expect(screen.queryByText(/a month in all/)).toBeNull();
});
