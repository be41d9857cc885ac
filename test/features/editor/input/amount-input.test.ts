import { formatAmountInput, parseAmountInput } from '@/features/editor/input/amount-input';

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
    expect(parseAmountInput(text, context)).toEqual({ ok: true, value: expectedCents });
  });

  it.each([
    [' ', 'amount_missing'],
    ['fifty', 'amount_invalid'],
    ['€', 'amount_invalid'],
    ['-50', 'amount_invalid'],
    ['1e3', 'amount_invalid'],
    ['25 50', 'amount_invalid'],
    ['1.2.3', 'amount_invalid'],
    ['25.5055', 'amount_invalid'],
    ['$50', 'amount_other_currency'],
    ['0,99', 'amount_out_of_range'],
    ['100000.01', 'amount_out_of_range'],
  ])('rejects "%s" with %s', (text, expectedError) => {
    expect(parseAmountInput(text, context)).toEqual({ ok: false, error: expectedError });
  });

  it('reads its own output', () => {
    expect(
      parseAmountInput(formatAmountInput(123_405, context.decimalSeparator), context).value,
    ).toBe(123_405);
  });
});

it.each([
  ['1.000', german],
  ['1,000', english],
])('reads "%s" as one thousand where that separator groups digits', (text, context) => {
  expect(parseAmountInput(text, context).value).toBe(100_000);
});

it.each([
  ['1.000', english],
  ['1,000', german],
])('reports "%s" as ambiguous where that separator starts the decimals', (text, context) => {
  expect(parseAmountInput(text, context).error).toBe('amount_ambiguous');
});

it('reads the Swiss "Fr. 50.–"', () => {
  expect(parseAmountInput('Fr. 50.–', { ...english, currency: 'CHF' }).value).toBe(5000);
});
