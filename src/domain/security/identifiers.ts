import * as z from 'zod';

/** A provider symbol such as VWCE.DE, BRK-B or M&M.NS. */
export const SYMBOL_PATTERN = /^[A-Z0-9][A-Z0-9.&_-]{0,23}$/;

export const symbolSchema = z.string().regex(SYMBOL_PATTERN);

export const ISIN_PATTERN = /^[A-Z]{2}[A-Z0-9]{9}\d$/;

/** Returns `symbol` without its exchange suffix: VWCE for VWCE.DE. */
export function getTicker(symbol: string): string {
  return symbol.split('.')[0]!;
}

/** ISO 6166: the Luhn checksum, after replacing the letters A to Z by 10 to 35. */
export function hasValidCheckDigit(isin: string): boolean {
  const digits = [...isin].map((character) => parseInt(character, 36)).join('');
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const product = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return sum + (product > 9 ? product - 9 : product);
  }, 0);
  return checksum % 10 === 0;
}
