import { parseAmountInput, readAmountInput } from '@/features/editor/input/amount-input';
import { formatHundredthsInput } from '@/features/editor/input/number-input';

import { planTextContext } from '../../../support/text';

function parseAmount(text, { currency, decimalSeparator }) {
  return parseAmountInput(text, currency, decimalSeparator);
}

const english = { currency: 'EUR', decimalSeparator: '.' };
const german = { currency: 'EUR', decimalSeparator: ',' };

describe.each([
  ['English', english],
  ['German', german],
])('with %s number formats', (_name, context) => {
  it.each([
    ['25,50', 2550],
    ['25.50', 2550],
    ['25,5', 2550],
    ["1'000.50", 100_050],
    ['1’000', 100_000],
    ['1 000', 100_000],
    ['1\u202F000,50', 100_050],
    ['1.000,50', 100_050],
    ['1,000.50', 100_050],
    ['€50', 5000],
    ['€.50', 50],
    ['50 €', 5000],
    ['50 Euro', 5000],
    ['EUR 50', 5000],
    ['50,-', 5000],
    ['50,– €', 5000],
    [' 50. ', 5000],
    ['1.000,-', 100_000],
    ['1', 100],
    ['100000', 10_000_000],
  ])('reads "%s" as %i cents', (text, expectedCents) => {
    expect(parseAmount(text, context)).toEqual({ ok: true, value: expectedCents });
  });

  it.each([
    [' ', 'missing'],
    ['fifty', 'invalid'],
    ['€', 'missing'],
    ['-50', 'negative'],
    ['−€50', 'negative'],
    ['1e3', 'invalid'],
    ['25 50', 'invalid'],
    ['1.2.3', 'invalid'],
    ['25.5055', 'invalid'],
    ['$50', 'other_currency'],
  ])('rejects "%s" with %s', (text, expectedError) => {
    expect(parseAmount(text, context)).toEqual({ ok: false, error: expectedError });
  });

  it('reads its own output', () => {
    expect(
      parseAmount(formatHundredthsInput(123_405, context.decimalSeparator), context).value,
    ).toBe(123_405);
  });
});

it.each([
  ['1.000', german],
  ['1,000', english],
])('reads "%s" as one thousand where that separator groups digits', (text, context) => {
  expect(parseAmount(text, context).value).toBe(100_000);
});

it.each([
  ['1.000', english],
  ['1,000', german],
])('reports "%s" as ambiguous where that separator starts the decimals', (text, context) => {
  expect(parseAmount(text, context).error).toBe('ambiguous');
});

it('reads the Swiss "Fr. 50.–"', () => {
  expect(parseAmount('Fr. 50.–', { ...english, currency: 'CHF' }).value).toBe(5000);
});

it.each(['0,99', '100000.01'])('names the range of a plan for "%s"', (text) => {
  expect(readAmountInput(text, planTextContext).error).toBe('Enter between €1 and €100,000.');
});
