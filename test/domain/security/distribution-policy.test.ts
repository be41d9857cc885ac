import { isDistributing } from '@/domain/security/distribution-policy';

import { buildPriceHistory } from '../../support/builders';

it.each([
  ['a bundled distributing ETF without distributions', 'VGWL.DE', {}, true],
  ['a bundled accumulating ETF with a distribution', 'VWCE.DE', { '2026-04-15': 1 }, false],
  ['another security with a distribution', 'SPY', { '2026-04-15': 1 }, true],
  ['another security without distributions', 'SPY', {}, false],
])('classifies %s', (_name, symbol, distributions, expected) => {
  const history = buildPriceHistory({ symbol, closes: { '2026-06-09': 100 }, distributions });

  expect(isDistributing(history.security, history)).toBe(expected);
});

it('reads the share class from the name while there is no history', () => {
  expect(isDistributing({ symbol: 'NEW.DE', name: 'New UCITS ETF (Dist)' }, undefined)).toBe(true);
});
