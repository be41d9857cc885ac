import { deflateSync } from 'node:zlib';

import { buildShareLink, decodePayload, extractEncodedPayload } from '@/domain/formats/share-link';
import { MAX_PASTED_TEXT_LENGTH } from '@/domain/util/limits';

import { buildPortfolio } from '../../support/builders';

const OTHER_SHARE_ID = '0b9d3c1e-62f4-4a7b-8e55-31c7d9a4f802';

const mayLink = buildShareLink(buildPortfolio({ name: 'May', revision: 9 }), '2026-05-01');
const juneLink = buildShareLink(
  buildPortfolio({ name: 'June', shareId: OTHER_SHARE_ID }),
  '2026-06-01',
);
const julyLink = buildShareLink(buildPortfolio({ name: 'July', revision: 2 }), '2026-07-01');
const augustLink = buildShareLink(buildPortfolio({ name: 'August', revision: 2 }), '2026-08-01');
const newerVersionLink = `lindling://import/${deflateSync('{"v":99}').toString('base64url')}`;

function readText(text) {
  return decodePayload(extractEncodedPayload(text).value);
}

function buildDamagedLinks(linkCount) {
  return Array.from({ length: linkCount }, (_, index) => `lindling://import/${index}`).join('\n');
}

describe.each([
  ['the higher revision of one shareId', [mayLink, julyLink], 'May'],
  ['the later share date at equal revisions', [julyLink, augustLink], 'August'],
  ['the later share date of two shareIds', [mayLink, juneLink], 'June'],
  ['by the share dates of the highest revisions only', [mayLink, juneLink, julyLink], 'June'],
  ['the complete link next to a truncated quote', [`> ${mayLink.slice(0, 60)}`, mayLink], 'May'],
  ['the complete link next to a bare prefix', ['lindling://import/', mayLink], 'May'],
  ['a readable link over a newer payload version', [newerVersionLink, mayLink], 'May'],
])('selects %s', (_name, links, expectedName) => {
  it('in the given order', () => {
    expect(readText(links.join('\n')).value.name).toBe(expectedName);
  });

  it('in reverse order', () => {
    expect(readText([...links].reverse().join('\n')).value.name).toBe(expectedName);
  });
});

it('reports a newer payload version when no link is readable', () => {
  expect(readText(`${buildDamagedLinks(1)}\n${newerVersionLink}`).error).toBe('newer_version');
});

it('reports damaged links as unreadable', () => {
  expect(readText(buildDamagedLinks(2)).error).toBe('unreadable');
});

it('reads a text with 20 links', () => {
  expect(readText(`${buildDamagedLinks(19)}\n${mayLink}`).value.name).toBe('May');
});

it('rejects a text with 21 links', () => {
  expect(extractEncodedPayload(`${buildDamagedLinks(20)}\n${mayLink}`).error).toBe(
    'too_many_links',
  );
});

it('counts a link that repeats up to the text limit once', () => {
  const text = mayLink.repeat(Math.floor(MAX_PASTED_TEXT_LENGTH / mayLink.length));

  expect(readText(text).value.name).toBe('May');
});
