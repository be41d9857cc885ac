import { hasValidCheckDigit, ISIN_PATTERN, SYMBOL_PATTERN } from './identifiers';

/** The German securities number: six characters without I and O. A digit tells it from a ticker. */
const WKN_PATTERN = /^(?=.*\d)[A-HJ-NP-Z0-9]{6}$/;
/** Tells an ISIN, also one with OO typed for 00, from a name of its shape such as "Euro Stoxx 600". */
const ISIN_PREFIX_PATTERN = /^[A-Z]{2}([A-Z]?\d|OO)/;
const LABEL_PATTERN = /\b(ISIN|WKN|Ticker|Symbol|Kürzel)(\s*:|\s+(?=\S))/gi;
const INVISIBLE_PATTERN = /\p{Cf}/gu;

export type SecurityQuery = {
  /** A name of one word is a 'ticker', because the two have the same shape. */
  kind: 'empty' | 'isin' | 'mistyped_isin' | 'wkn' | 'ticker' | 'name';
  /** An identifier is in upper case. A name keeps its case and single spaces. */
  text: string;
};

function findIsin(upperCaseText: string): string | undefined {
  if (ISIN_PATTERN.test(upperCaseText) && hasValidCheckDigit(upperCaseText)) return upperCaseText;
  return [upperCaseText.replace(/[ -]/g, ''), ...upperCaseText.split(/\W/)].find(
    (candidate) => ISIN_PATTERN.test(candidate) && ISIN_PREFIX_PATTERN.test(candidate),
  );
}

/** Ignores invisible characters, a pasted label such as "ISIN:", and any text around an ISIN. */
export function parseSecurityQuery(input: string): SecurityQuery {
  const text = input
    .replace(INVISIBLE_PATTERN, '')
    .replace(LABEL_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  if (text === '') return { kind: 'empty', text };

  const upperCaseText = text.toUpperCase();
  const isin = findIsin(upperCaseText);
  // OO for 00 can leave the check digit valid.
  if (isin)
    return {
      kind: hasValidCheckDigit(isin) && !isin.startsWith('OO', 2) ? 'isin' : 'mistyped_isin',
      text: isin,
    };
  if (WKN_PATTERN.test(upperCaseText)) return { kind: 'wkn', text: upperCaseText };
  if (SYMBOL_PATTERN.test(upperCaseText)) return { kind: 'ticker', text: upperCaseText };
  return { kind: 'name', text };
}
