import { createHash, randomUUID } from 'node:crypto';

import { serializeBackup } from '@/domain/formats/backup';
import { buildShareLink } from '@/domain/formats/share-link';
import * as limits from '@/domain/util/limits';

import {
  buildGrandchild,
  buildPlan,
  buildPortfolio,
  buildWithdrawal,
  sendThroughLink,
} from '../../support/builders';
import { hashSha256 } from '../../support/stored-records';

/** Returns pseudo-random CJK characters, which take three bytes each in UTF-8. */
function buildIncompressibleText(seed, length) {
  const bytes = createHash('shake256', { outputLength: 2 * length })
    .update(seed)
    .digest();
  return String.fromCharCode(
    ...Array.from({ length }, (_, index) => 0x4e00 + (bytes.readUInt16BE(2 * index) % 20_000)),
  );
}

const buildList = (length, buildEntry) => Array.from({ length }, (_, index) => buildEntry(index));
const symbols = buildList(limits.MAX_SECURITY_COUNT, (index) =>
  hashSha256(`${index}`).slice(0, 24).toUpperCase(),
);

function buildLargestTerms(seed) {
  const number = parseInt(hashSha256(seed).slice(0, 8), 16);
  return {
    symbol: symbols[number % symbols.length],
    isin: `IE${hashSha256(seed).slice(8, 17).toUpperCase()}0`,
    amountCents: limits.MAX_AMOUNT_CENTS - (number % 1_000_000),
    fee: { kind: 'percentage', basisPoints: 1000 + (number % 8000) },
    dayOfMonth: 28,
    intervalMonths: 12,
  };
}

/** One hundred plans share the changes and the pauses. */
function buildLargestPlan(index) {
  const listMonths = (limit) =>
    buildList(index < 100 ? limit / 100 : 0, (year) => `${2027 + year}-0${1 + (index % 9)}`);
  return buildPlan({
    ...buildLargestTerms(`plan${index}`),
    id: randomUUID(),
    endDate: limits.MAX_DATE,
    note: buildIncompressibleText(`plan${index}`, limits.MAX_NOTE_LENGTH),
    changes: listMonths(limits.MAX_PLAN_CHANGE_COUNT).map((effectiveMonth) => ({
      ...buildLargestTerms(index + effectiveMonth),
      effectiveMonth,
    })),
    pauses: listMonths(limits.MAX_PAUSE_COUNT).map((month) => ({
      firstMonth: month,
      lastMonth: month,
    })),
  });
}

function buildLargestGrandchild(childIndex) {
  const listIndexes = (limit) =>
    buildList(
      limit / limits.MAX_GRANDCHILD_COUNT,
      (index) => index * limits.MAX_GRANDCHILD_COUNT + childIndex,
    );
  const transactions = listIndexes(limits.MAX_TRANSACTION_COUNT).map((index) =>
    buildWithdrawal({
      id: randomUUID(),
      symbol: symbols[index % symbols.length],
      amountCents: limits.MAX_TRANSACTION_CENTS - index * 7_654_321,
      note: buildIncompressibleText(`withdrawal${index}`, limits.MAX_NOTE_LENGTH),
    }),
  );
  const name = buildIncompressibleText(`child${childIndex}`, limits.MAX_GRANDCHILD_NAME_LENGTH);
  return buildGrandchild(name, listIndexes(limits.MAX_PLAN_COUNT).map(buildLargestPlan), {
    transactions,
  });
}

const largestPortfolio = buildPortfolio({
  versionVector: Object.fromEntries(
    buildList(limits.MAX_EDITOR_COUNT, (index) => [
      hashSha256(`${index}`).slice(0, 6),
      limits.MAX_EDIT_COUNT,
    ]),
  ),
  securityNames: Object.fromEntries(
    symbols.map((symbol) => [
      symbol,
      buildIncompressibleText(symbol, limits.MAX_SECURITY_NAME_LENGTH),
    ]),
  ),
  grandchildren: buildList(limits.MAX_GRANDCHILD_COUNT, buildLargestGrandchild),
});

describe('a portfolio at every limit', () => {
  it('travels through a link', () => {
    expect(sendThroughLink(largestPortfolio).grandchildren).toHaveLength(20);
  });

  it('leaves room in a paste for a message that quotes its link', () => {
    expect(2 * buildShareLink(largestPortfolio, '2026-06-10').length).toBeLessThan(
      limits.MAX_PASTED_TEXT_LENGTH,
    );
  });

  it('fits into a backup fifty times', () => {
    const { value: bytes } = serializeBackup({
      createdOn: '2026-06-10',
      portfolios: [largestPortfolio],
    });

    expect(50 * bytes.length).toBeLessThan(limits.MAX_BACKUP_BYTES);
  });
});
