import { getShortSecurityName } from '@/domain/portfolio/portfolio';
import { shortenSecurityName } from '@/domain/security/security-name';

const ALL_WORLD_NAME = 'Vanguard FTSE All-World UCITS ETF';

function listShortNames(securityNames) {
  return Object.keys(securityNames).map((symbol) =>
    getShortSecurityName({ securityNames }, symbol),
  );
}

it.each([
  ['Vanguard FTSE All-World UCITS ETF (USD) Accumulating', 'Vanguard FTSE All-World'],
  ['Vanguard FTSE All-World U.ETF R', 'Vanguard FTSE All-World'],
  ['iShares VII PLC - iShares Core S&P 500 UCITS ETF', 'iShares Core S&P 500'],
  ['Xtrackers MSCI World UCITS ETF 2C - EUR Hedged', 'Xtrackers MSCI World EUR Hedged'],
  ['UBS Core MSCI World UCITS ETF hEUR acc', 'UBS Core MSCI World EUR Hedged'],
  ['SPDR MSCI World UCITS ETF USD Unhedged (Acc)', 'SPDR MSCI World'],
  ['SPDR S&P 500 ETF Trust', 'SPDR S&P 500 ETF Trust'],
])('shortens %j to %j', (name, expected) => {
  expect(shortenSecurityName(name)).toBe(expected);
});

it('adds the policy to two share classes in one portfolio', () => {
  expect(listShortNames({ 'VWCE.DE': ALL_WORLD_NAME, 'VWRL.AS': ALL_WORLD_NAME })).toEqual([
    'Vanguard FTSE All-World (Acc)',
    'Vanguard FTSE All-World (Dist)',
  ]);
});

it('adds the symbol to two listings of one share class', () => {
  expect(listShortNames({ 'VWCE.DE': ALL_WORLD_NAME, 'VWRP.L': ALL_WORLD_NAME })).toEqual([
    'Vanguard FTSE All-World (VWCE.DE)',
    'Vanguard FTSE All-World (VWRP.L)',
  ]);
});
