import {
  buildDailyCloses,
  fetchClosesFromChart,
  fetchHistoryFromChart,
} from '../../support/yahoo-responses';

it.each([
  ['GBp', 25, 'GBP'],
  ['GBX', 25, 'GBP'],
  ['ZAc', 25, 'ZAR'],
  ['ILA', 25, 'ILS'],
  ['KWF', 2.5, 'KWD'],
  ['GBP', 2500, 'GBP'],
  ['USD', 2500, 'USD'],
])('delivers 2500 %s as %d %s', async (currency, expectedClose, expectedCurrency) => {
  const { security, points } = await fetchHistoryFromChart({
    closes: buildDailyCloses(2500, 2500),
    meta: { currency },
  });

  expect([points[0]?.close, security.currency]).toEqual([expectedClose, expectedCurrency]);
});

it.each([
  ['rescales pounds that precede pence', 'GBp', [9.5, 9.6, 970, 980, 990]],
  ['rescales pence that precede pounds', 'GBP', [950, 960, 9.7, 9.8, 9.9]],
  ['rescales pounds in the middle of pence', 'GBp', [950, 9.6, 9.7, 980, 990]],
  [
    'rescales the latest closes when they are pounds labelled as pence',
    'GBp',
    [950, 960, 9.7, 9.8, 9.9],
  ],
])('%s', async (_, currency, quotedCloses) => {
  const closes = await fetchClosesFromChart({
    closes: buildDailyCloses(...quotedCloses),
    meta: { currency },
  });

  expect(closes).toEqual([9.5, 9.6, 9.7, 9.8, 9.9]);
});

it('does not rescale a share in a currency that is never quoted in minor units', async () => {
  const closes = await fetchClosesFromChart({
    closes: buildDailyCloses(950, 9.6, 9.7),
    meta: { currency: 'USD', longName: 'Example Inc.' },
  });

  expect(closes).toEqual([950, 9.6, 9.7]);
});

it('rejects an unknown minor unit', async () => {
  const request = fetchHistoryFromChart({ meta: { currency: 'USd' } });

  await expect(request).rejects.toMatchObject({ code: 'invalid_response' });
});
