import { screen } from '@testing-library/react-native';

import {
  launchApp,
  press,
  pressSystemBack,
  pressTwice,
  typeText,
} from '../../../support/app-driver';
import {
  buildGrandchild,
  buildOneOffPlan,
  buildPortfolio,
  buildWithdrawal,
} from '../../../support/builders';
import { createDevice } from '../../../support/test-device';

const GRANDCHILD_URL = '/portfolios/family/grandchildren/emma';
const DEDICATION_LABEL = 'A few words from you (optional)';
const MARKUP = '<b>&lt;';
const ESCAPED_MARKUP = '&lt;b&gt;&amp;lt;';

async function openPrintScreen(portfolioFields = {}, deviceOptions = {}) {
  const device = createDevice({ portfolios: [buildPortfolio(portfolioFields)], ...deviceOptions });
  await launchApp(device, { url: GRANDCHILD_URL });
  await press(/^Print a page for/);
  return device;
}

async function openDemoPrintScreen() {
  const device = await launchApp();
  await press('Try the demo');
  await press('Noah');
  await press('Print a page for Noah');
  return device;
}

async function printHtml(device) {
  await press('Print');
  return device.printer.printDocument.mock.lastCall[0].html;
}

it.each([
  ['with the lock on', {}, { isLockOn: true }],
  ['of a received portfolio', { origin: 'imported' }, {}],
])('prints the value %s', async (_name, portfolioFields, deviceOptions) => {
  const device = await openPrintScreen(portfolioFields, deviceOptions);

  expect(await printHtml(device)).toContain('€510.00');
});

it('prints in the demo', async () => {
  expect(await printHtml(await openDemoPrintScreen())).toContain('<h1>For Noah</h1>');
});

it('changes no stored data', async () => {
  const device = await openPrintScreen();
  const expectedEntries = new Map(device.storage.entries);

  await typeText(DEDICATION_LABEL, 'With love');
  await press('Print');
  await press('Send as a PDF');

  expect(device.storage.entries).toEqual(expectedEntries);
});

it('prints once on a double tap', async () => {
  const { printer } = await openPrintScreen();

  await pressTwice('Print');

  expect(printer.printDocument).toHaveBeenCalledTimes(1);
});

it.each([
  ['en-IE', { width: 595, height: 842 }],
  ['en-US', { width: 612, height: 792 }],
  ['fr-CA', { width: 612, height: 792 }],
])('uses for %s the paper size %j', async (locale, paperSize) => {
  const { printer } = await launchApp(createDevice({ portfolios: [buildPortfolio()] }), {
    url: `${GRANDCHILD_URL}/print`,
    locale,
  });

  await press('Print');

  expect(printer.printDocument).toHaveBeenCalledWith(expect.objectContaining({ paperSize }));
});

it('names the PDF after the grandchild, without path separators', async () => {
  const { printer } = await openPrintScreen({
    grandchildren: [buildGrandchild('Zoë / Mia', [], { id: 'emma' })],
  });

  await press('Send as a PDF');

  expect(printer.sharePdf).toHaveBeenCalledWith(expect.anything(), 'For-Zoë-Mia');
});

describe('the HTML', () => {
  it.each([
    ['the portfolio name', { name: MARKUP }],
    ['the grandchild name', { grandchildren: [buildGrandchild(MARKUP, [], { id: 'emma' })] }],
    ['an occasion', { plans: [buildOneOffPlan({ note: MARKUP })] }],
    ['the note of a withdrawal', { transactions: [buildWithdrawal({ note: MARKUP })] }],
  ])('escapes %s', async (_name, portfolioFields) => {
    const html = await printHtml(await openPrintScreen(portfolioFields));

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain(MARKUP);
  });

  it('escapes the dedication', async () => {
    const device = await openPrintScreen();

    await typeText(DEDICATION_LABEL, MARKUP);

    expect(await printHtml(device)).toContain(`<p class="dedication">${ESCAPED_MARKUP}</p>`);
  });

  it('references no external resource', async () => {
    const html = await printHtml(await openPrintScreen());

    expect(html).toContain('Emma');
    expect(html).not.toMatch(/https?:|url\(|src=|href=|@import/);
  });
});

describe('a failure', () => {
  it.each([
    ['Print', 'printDocument', /could not be printed/],
    ['Send as a PDF', 'sharePdf', /could not be sent/],
  ])('of "%s" is shown', async (label, functionName, expectedMessage) => {
    const { printer } = await openPrintScreen();
    printer[functionName].mockRejectedValue(new Error('simulated failure'));

    await press(label);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is cleared by a successful retry', async () => {
    const { printer } = await openPrintScreen();
    printer.printDocument.mockRejectedValueOnce(new Error('simulated failure'));
    await press('Print');

    await press('Print');

    expect(screen.getByText('A page to print')).toBeOnTheScreen();
    expect(screen.queryByText(/could not be printed/)).toBeNull();
  });
});

describe('leaving the screen', () => {
  it('needs no confirmation without a dedication', async () => {
    await openPrintScreen();

    await pressSystemBack();

    expect(screen.getByText('Print a page for Emma')).toBeOnTheScreen();
    expect(screen.queryByText('A page to print')).toBeNull();
  });

  it('keeps the dedication when it is cancelled', async () => {
    await openPrintScreen();
    await typeText(DEDICATION_LABEL, 'With love');

    await pressSystemBack();
    await press('Stay here');

    expect(screen.getByDisplayValue('With love')).toBeOnTheScreen();
  });

  it('exits the demo after the dedication is discarded', async () => {
    await openDemoPrintScreen();
    await typeText(DEDICATION_LABEL, 'With love');

    await press('Exit demo');
    await press('Discard');

    expect(screen.getByText('Try the demo')).toBeOnTheScreen();
  });
});
