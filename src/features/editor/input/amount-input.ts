import type { PortfolioCurrency } from '@/domain/portfolio/currency';
import { MAX_AMOUNT_CENTS, MAX_TRANSACTION_CENTS, MIN_AMOUNT_CENTS } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import type { Localization } from '@/lib/i18n/localization';

import { cleanNumberText, parseNumberInput, type NumberError } from './number-input';

type AmountError = NumberError | 'other_currency';

export type InputContext = { currency: PortfolioCurrency; i18n: Localization };

export const TRANSACTION_RANGE = { min: 1, max: MAX_TRANSACTION_CENTS };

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

/** Only a word can end in a full stop, as "Fr." does. After a sign, it is a decimal separator. */
const CURRENCY_MARK_PATTERN = /^(?:[a-z]*[€$£]|[a-złč]+\.?)|(?:[a-z]*[€$£]|[a-złč]+\.?)$/;
const MAX_INPUT_LENGTH = 40;

/** Returns the amount in cents. */
export function parseAmountInput(
  input: string,
  currency: PortfolioCurrency,
  decimalSeparator: string,
): Result<number, AmountError> {
  const text = cleanNumberText(input);
  if (text.length > MAX_INPUT_LENGTH) return { ok: false, error: 'invalid' };
  const mark = CURRENCY_MARK_PATTERN.exec(text)?.[0].replace('.', '');
  if (mark && !CURRENCY_MARKS[currency].includes(mark)) {
    const isCurrency = Object.values(CURRENCY_MARKS).flat().includes(mark);
    return { ok: false, error: isCurrency ? 'other_currency' : 'invalid' };
  }
  const amount = parseNumberInput(text.replace(CURRENCY_MARK_PATTERN, ''), decimalSeparator, 2);
  return amount.ok ? { ok: true, value: Math.round(amount.value * 100) } : amount;
}

/** Returns the amount in cents, or the message for its field. The default range is that of a plan. */
export function readAmountInput(
  input: string,
  { currency, i18n }: InputContext,
  { min, max } = { min: MIN_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS },
): Result<number, string> {
  const { t, decimalSeparator, formatShortMoney } = i18n;
  const amount = parseAmountInput(input, currency, decimalSeparator);
  if (!amount.ok) return { ok: false, error: t(`amountError.${amount.error}`, { currency }) };
  if (amount.value >= min && amount.value <= max) return amount;
  const bounds = { min: formatShortMoney(min, currency), max: formatShortMoney(max, currency) };
  return { ok: false, error: t('amountError.out_of_range', bounds) };
}
