import { fetchHistoryFromChart } from '../../support/yahoo-responses';

it('describes the security under the requested symbol', async () => {
  const { security } = await fetchHistoryFromChart({ meta: { symbol: 'ALIAS' } });

  expect(security).toEqual({
    symbol: 'VWCE.DE',
    name: 'Vanguard FTSE All-World UCITS ETF',
    currency: 'EUR',
    exchange: 'XETRA',
    instrument: 'fund',
  });
});

it.each([
  ['falls back to shortName', { longName: undefined }, 'Vanguard FTSE All-World'],
  ['falls back to the symbol', { longName: ' ', shortName: null }, 'VWCE.DE'],
  ['is one trimmed line', { longName: ' World\r\n Fund\u0000' }, 'World Fund'],
  ['is cut to 120 characters', { longName: 'a'.repeat(121) }, 'a'.repeat(120)],
  ['is not cut inside a surrogate pair', { longName: `${'a'.repeat(119)}🌍` }, 'a'.repeat(119)],
])('the name %s', async (_, meta, expectedName) => {
  const { security } = await fetchHistoryFromChart({ meta });

  expect(security.name).toBe(expectedName);
});

it('falls back to exchangeName without fullExchangeName', async () => {
  const { security } = await fetchHistoryFromChart({ meta: { fullExchangeName: undefined } });

  expect(security.exchange).toBe('GER');
});
