import { amountCentsSchema } from '@/domain/plan/plan';
import type { PortfolioCurrency } from '@/domain/portfolio/currency';
import type { Result } from '@/domain/util/result';

export type AmountError =
  | 'amount_missing'
  | 'amount_invalid'
  | 'amount_ambiguous'
  | 'amount_other_currency'
  | 'amount_out_of_range';

export type AmountContext = { currency: PortfolioCurrency; decimalSeparator: string };

/** What people type before or after an amount, in lower case and without a full stop. */
const CURRENCY_MARKS: Record<PortfolioCurrency, string[]> = {
  EUR: ['eur', '€', 'euro', 'euros'],
  USD: ['usd', '$', 'us$', 'dollar', 'dollars'],
  GBP: ['gbp', '£', 'pound', 'pounds', 'pfund'],
  CHF: ['chf', 'fr', 'sfr', 'franken', 'francs'],
  CAD: ['cad', '$', 'ca$', 'c$', 'dollar', 'dollars'],
  AUD: ['aud', '$', 'au$', 'a$', 'dollar', 'dollars'],
  NZD: ['nzd', '$', 'nz$', 'dollar', 'dollars'],
  SEK: ['sek', 'kr'],
  NOK: ['nok', 'kr'],
  DKK: ['dkk', 'kr'],
  PLN: ['pln', 'zł', 'zl'],
  CZK: ['czk', 'kč', 'kc'],
};

const CURRENCY_MARK_PATTERN = /^[a-z€$£łč]+\.?|[a-z€$£łč]+\.?$/;
/** "50,-" and "50.–" mean no cents. */
const NO_CENTS_PATTERN = /([.,])[-–—]*$/;
/** Digits, optionally grouped in threes by one separator, then up to two decimals. */
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d{1,2}))?$/;

function parseCents(text: string, decimalSeparator: string): Result<number, AmountError> {
  const match = NUMBER_PATTERN.exec(text);
  const [, wholePart = '', groupSeparator, fractionSeparator, fraction = ''] = match ?? [];
  if (!match || text === '' || (groupSeparator && groupSeparator === fractionSeparator)) {
    return { ok: false, error: 'amount_invalid' };
  }
  // "1.000" on an English device could mean one or one thousand.
  const groups = wholePart.split(/\D/);
  if (groupSeparator === decimalSeparator && groups.length === 2 && !fraction) {
    return { ok: false, error: 'amount_ambiguous' };
  }
  return { ok: true, value: Number(groups.join('') + fraction.padEnd(2, '0')) };
}

/** Returns the amount in cents. */
export function parseAmountInput(
  input: string,
  { currency, decimalSeparator }: AmountContext,
): Result<number, AmountError> {
  const text = input
    .toLowerCase()
    .replace(/[’‘´`]/g, "'")
    .replace(/[\s\u200B-\u200F]+/g, ' ')
    .trim();
  if (text === '') return { ok: false, error: 'amount_missing' };

  const mark = CURRENCY_MARK_PATTERN.exec(text)?.[0].replace('.', '');
  if (mark && !CURRENCY_MARKS[currency].includes(mark)) {
    const isCurrency = Object.values(CURRENCY_MARKS).flat().includes(mark);
    return { ok: false, error: isCurrency ? 'amount_other_currency' : 'amount_invalid' };
  }

  const numberText = text
    .replace(CURRENCY_MARK_PATTERN, '')
    .trim()
    .replace(NO_CENTS_PATTERN, (_match, separator: string) => `${separator}00`);
  const cents = parseCents(numberText, decimalSeparator);
  if (cents.ok && !amountCentsSchema.safeParse(cents.value).success) {
    return { ok: false, error: 'amount_out_of_range' };
  }
  return cents;
}

/** The inverse of parseAmountInput, without grouping. */
export function formatAmountInput(cents: number, decimalSeparator: string): string {
  const text = (cents / 100).toFixed(cents % 100 === 0 ? 0 : 2);
  return decimalSeparator === ',' ? text.replace('.', ',') : text;
}
