import { memoize } from '../util/memoize';

/** The provider prefixes some names with the umbrella company, as in "iShares VII PLC - ". */
const UMBRELLA_PATTERN = /^.*\b(plc|Public Limited Company|ICAV|SICAV|Solutions) - /i;
const LEGAL_FORM_PATTERN = / (UCITS|U\.ETF)\b.*/;
/** Matches "EUR Hedged" and "hEUR". */
const HEDGE_PATTERN = /\b([A-Z]{3})[ -][Hh]edged\b|\bh([A-Z]{3})\b/;

/**
 * Drops the legal form and the share class: "Vanguard FTSE All-World UCITS ETF (USD) Accumulating"
 * becomes "Vanguard FTSE All-World". A currency hedge stays, because it changes the return.
 */
export const shortenSecurityName = memoize((name: string): string =>
  name.replace(UMBRELLA_PATTERN, '').replace(LEGAL_FORM_PATTERN, (suffix) => {
    const hedge = HEDGE_PATTERN.exec(suffix);
    return hedge ? ` ${hedge[1] ?? hedge[2]} Hedged` : '';
  }),
);
