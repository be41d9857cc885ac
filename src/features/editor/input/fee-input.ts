import { BASIS_POINTS_PER_UNIT, type Fee } from '@/domain/plan/plan';
import { MAX_AMOUNT_CENTS } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';

import { readAmountInput, type InputContext } from './amount-input';
import { formatHundredthsInput, parseNumberInput } from './number-input';

export type FeeInput = { kind: Fee['kind']; text: string };

export function formatFeeInput(fee: Fee | null, decimalSeparator: string): FeeInput {
  if (!fee) return { kind: 'flat', text: '' };
  const hundredths = fee.kind === 'flat' ? fee.amountCents : fee.basisPoints;
  return { kind: fee.kind, text: formatHundredthsInput(hundredths, decimalSeparator) };
}

/** Returns the fee, which is null for an empty field or zero, or the message for the field. */
export function readFeeInput(
  { kind, text }: FeeInput,
  context: InputContext,
): Result<Fee | null, string> {
  const { t, decimalSeparator } = context.i18n;
  if (text.trim() === '') return { ok: true, value: null };
  if (kind === 'flat') {
    const amount = readAmountInput(text, context, { min: 0, max: MAX_AMOUNT_CENTS });
    if (!amount.ok) return amount;
    return { ok: true, value: amount.value === 0 ? null : { kind, amountCents: amount.value } };
  }
  const percent = parseNumberInput(text.replace('%', ''), decimalSeparator, 2);
  const basisPoints = percent.ok ? Math.round(percent.value * 100) : Infinity;
  if (basisPoints >= BASIS_POINTS_PER_UNIT)
    return { ok: false, error: t('planError.percentage_invalid') };
  return { ok: true, value: basisPoints === 0 ? null : { kind, basisPoints } };
}
