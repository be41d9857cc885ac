import { MAX_UNITS } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import type { Localization } from '@/lib/i18n/localization';

import { parseNumberInput } from './number-input';

const MAX_DECIMAL_COUNT = 10;
/** What statements print beside the number. */
const UNIT_WORD_PATTERN = /\b(stk|stück|st|anteile?|units?|shares?)(?![a-zü])\.?/i;

/** Returns the number of units, or the message for its field. */
export function readUnitsInput(
  text: string,
  { t, decimalSeparator, formatCount }: Localization,
): Result<number, string> {
  const units = parseNumberInput(
    text.replace(UNIT_WORD_PATTERN, ''),
    decimalSeparator,
    MAX_DECIMAL_COUNT,
  );
  if (!units.ok)
    return { ok: false, error: t(`unitsError.${units.error}`, { separator: decimalSeparator }) };
  return units.value > MAX_UNITS
    ? { ok: false, error: t('unitsError.too_large', { limit: formatCount(MAX_UNITS) }) }
    : units;
}

export function formatUnitsInput(units: number, decimalSeparator: string): string {
  return `${units}`.replace('.', decimalSeparator);
}
