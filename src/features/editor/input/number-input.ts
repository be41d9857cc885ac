import type { Result } from '@/domain/util/result';

export type NumberError = 'missing' | 'negative' | 'invalid' | 'ambiguous';

/** Digits, optionally grouped in threes by one separator, then optional decimals. */
const NUMBER_PATTERN = /^(\d*|[1-9]\d{0,2}([.,' ])\d{3}(?:\2\d{3})*)(?:([.,])(\d+))?$/;
/** One separator before three digits, which can be a group or three decimals. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;
/** "50,-" and "50.–" mean no decimals. */
const NO_DECIMALS_PATTERN = /(\d)[.,][-–—]*$/;

/** Lower-cases `input` and unifies its apostrophes and spaces. */
export function cleanNumberText(input: string): string {
  return input
    .toLowerCase()
    .replace(/[’‘´`]/g, "'")
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function parseNumberInput(
  input: string,
  decimalSeparator: string,
  maxDecimalCount: number,
): Result<number, NumberError> {
  const text = cleanNumberText(input).replace(
    NO_DECIMALS_PATTERN,
    (match) => `${match.slice(0, 2)}0`,
  );
  if (text === '') return { ok: false, error: 'missing' };
  if (/^[-−–]/.test(text)) return { ok: false, error: 'negative' };

  const separator = AMBIGUOUS_PATTERN.exec(text)?.[1];
  if (separator) {
    const canBeDecimals = maxDecimalCount >= 3;
    if (separator === decimalSeparator && canBeDecimals)
      return { ok: true, value: Number(text.replace(',', '.')) };
    const isGroup = separator !== decimalSeparator && (!canBeDecimals || text.endsWith('000'));
    return isGroup
      ? { ok: true, value: Number(text.replace(separator, '')) }
      : { ok: false, error: 'ambiguous' };
  }

  const match = NUMBER_PATTERN.exec(text);
  const [, wholePart = '', groupSeparator, fractionSeparator, fraction = ''] = match ?? [];
  if (
    !match ||
    fraction.length > maxDecimalCount ||
    (groupSeparator && groupSeparator === fractionSeparator)
  )
    return { ok: false, error: 'invalid' };
  return { ok: true, value: Number(`${wholePart.replace(/\D/g, '')}.${fraction}`) };
}

/** Formats cents or basis points as parseNumberInput reads them, without grouping. */
export function formatHundredthsInput(hundredths: number, decimalSeparator: string): string {
  return (hundredths / 100).toFixed(hundredths % 100 === 0 ? 0 : 2).replace('.', decimalSeparator);
}
