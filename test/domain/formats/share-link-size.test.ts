import { buildShareLink, fitsInQrCode } from '@/domain/formats/share-link';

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
  return buildShareLink(
    buildPortfolio({ grandchildren, securityNames, versionVector: { '3fa9c1': 14, b7d052: 3 } }),
    '2026-06-10',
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
  const versionVector = {
    '3fa9c1': 41,
    b7d052: 17,
    '90e4fb': 28,
    c61a38: 9,
    '5d27e0': 33,
    e8b394: 12,
  };
  const link = buildShareLink(
    { ...buildLongTermFamily('2026-06-10'), versionVector },
    '2026-06-10',
  );

  expect(fitsInQrCode(link)).toBe(true);
});
