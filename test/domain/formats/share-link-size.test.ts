import { createHash } from 'node:crypto';

import {
  buildShareLink,
  decodePayload,
  extractEncodedPayload,
  fitsInQrCode,
} from '@/domain/formats/share-link';

import { FAKE_LISTINGS } from '../../../dev/fake-market/fake-listings';
import {
  buildGrandchild,
  buildOneOffPlan,
  buildPlan,
  buildPortfolio,
} from '../../support/builders';
import { buildLongTermFamily } from '../../support/long-term-family';

const funds = ['VWCE.DE', 'EUNL.DE', 'IQQH.DE'].map((symbol) =>
  FAKE_LISTINGS.find((listing) => listing.symbol === symbol),
);

/** `listPlanFields` returns the plans of the grandchild at `index`. Each has a fund of their own. */
function buildFamilyLink(listPlanFields) {
  const grandchildren = ['Charlotte', 'Maximilian', 'Johanna'].map((name, index) => {
    const { symbol, isin } = funds[index];
    return buildGrandchild(
      name,
      listPlanFields(index).map((fields) =>
        (fields.kind ? buildOneOffPlan : buildPlan)({ symbol, isin, ...fields }),
      ),
    );
  });
  const securityNames = Object.fromEntries(funds.map(({ symbol, name }) => [symbol, name]));
  return buildShareLink(buildPortfolio({ grandchildren, securityNames }), '2026-06-10');
}

/** Returns pseudo-random CJK characters, which take three bytes each in UTF-8. */
function buildIncompressibleText(seed, length) {
  const bytes = createHash('shake256', { outputLength: 2 * length })
    .update(seed)
    .digest();
  return String.fromCharCode(
    ...Array.from({ length }, (_, index) => 0x4e00 + (bytes.readUInt16BE(2 * index) % 20_000)),
  );
}

it('fits three grandchildren with six plans in 600 bytes', () => {
  const link = buildFamilyLink((index) => [
    {
      amountCents: 2500 * (index + 1),
      dayOfMonth: 1 + 7 * index,
      startDate: `202${index}-0${index + 3}-01`,
    },
    {
      kind: 'oneoff',
      amountCents: 15_000 * (index + 2),
      startDate: `202${index + 3}-1${index}-2${index}`,
    },
  ]);

  expect(link.length).toBeLessThanOrEqual(600);
});

it('fits eighteen years of plans and transactions for three grandchildren in a QR code', () => {
  const link = buildShareLink(buildLongTermFamily('2026-06-10'), '2026-06-10');

  expect(fitsInQrCode(link)).toBe(true);
});

it('shares a portfolio that is at every limit', () => {
  const buildLargePlan = (index) =>
    buildPlan({
      symbol: `FUND${index % 30}.DE`,
      amountCents: 100 + ((index * 7_654_321) % 9_000_000),
      note: buildIncompressibleText(`note${index}`, 40),
      changes: Array.from({ length: index < 100 ? 10 : 0 }, (_, year) => ({
        effectiveMonth: `${2027 + year}-0${1 + (index % 9)}`,
        amountCents: 100 + (((index * 10 + year) * 1_234_567) % 9_000_000),
      })),
    });
  const portfolio = buildPortfolio({
    securityNames: Object.fromEntries(
      Array.from({ length: 30 }, (_, index) => [
        `FUND${index}.DE`,
        buildIncompressibleText(`fund${index}`, 120),
      ]),
    ),
    grandchildren: Array.from({ length: 20 }, (_, childIndex) =>
      buildGrandchild(
        buildIncompressibleText(`child${childIndex}`, 30),
        Array.from({ length: 15 }, (_, planIndex) => buildLargePlan(childIndex * 15 + planIndex)),
      ),
    ),
  });

  const { value } = extractEncodedPayload(buildShareLink(portfolio, '2026-06-10'));

  expect(decodePayload(value).ok).toBe(true);
});
