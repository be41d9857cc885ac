import { deflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { buildShareLink, decodePayload, extractEncodedPayload } from '@/domain/formats/share-link';
import { buildSharePayload } from '@/domain/formats/share-payload';

import { assertProperty, portfolioArbitrary } from '../../support/arbitraries';
import { buildPlan, buildPortfolio } from '../../support/builders';

const SHARED_AT = '2026-06-10';
const portfolio = buildPortfolio();
const link = buildShareLink(portfolio, SHARED_AT);
const payload = buildSharePayload(portfolio, SHARED_AT);

function readText(text) {
  const extraction = extractEncodedPayload(text);
  return extraction.ok ? decodePayload(extraction.value) : extraction;
}

function decodeJson(json) {
  return decodePayload(deflateSync(json).toString('base64url'));
}

function getContent({ shareId, name, currency, versionVector, securityNames, grandchildren }) {
  const withoutIds = grandchildren.map((grandchild) => [
    grandchild.name,
    grandchild.plans.map((plan) => ({ ...plan, id: undefined })),
  ]);
  return { shareId, name, currency, versionVector, securityNames, withoutIds };
}

it('carries every valid portfolio unchanged', () => {
  assertProperty(portfolioArbitrary, (original) => {
    expect(getContent(readText(buildShareLink(original, SHARED_AT)).value)).toEqual(
      getContent(original),
    );
  });
});

it('reads a version 1 payload', () => {
  const json = `{"v":1,"i":"7f3c9a52-1b6e-4d08-9c41-e5a2b87d603f","r":1,"d":"2026-06-10","n":"Grandma & Grandpa","c":"EUR",
    "s":{"VWCE.DE":"World ETF"},"g":[["Emma",[["VWCE.DE",null,"monthly",10000,15,"2026-03-10",null,1,[],null,false]]]]}`;

  expect(getContent(decodeJson(json).value)).toEqual(getContent(portfolio));
});

it.each([
  ['inside a message', `Hello Mum, tap this:\n\n${link}\n\nLove from Anna`],
  ['in quotes', `„${link}“`],
  ['in angle brackets', `<${link}>`],
  ['with a full stop', `${link}.`],
  ['with line breaks', link.replace(/.{12}/g, '$&\r\n')],
  ['quoted in a reply', link.replace(/.{60}/g, '$&\n> ')],
  ['with a capitalised scheme', link.replace('lindling', 'Lindling')],
  ['with zero-width spaces', link.replace(/.{30}/g, '$&\u200B')],
])('reads a link %s', (_name, text) => {
  expect(getContent(readText(text).value)).toEqual(getContent(portfolio));
});

it('rejects a mutated link or reads the original content', () => {
  assertProperty(
    fc.nat(link.length),
    fc.nat(20),
    fc.string({ maxLength: 5 }),
    (index, removedCount, insertedText) => {
      const result = readText(
        link.slice(0, index) + insertedText + link.slice(index + removedCount),
      );

      expect([
        readText(link),
        { ok: false, error: 'unreadable' },
        { ok: false, error: 'no_link' },
      ]).toContainEqual(result);
    },
  );
});

it.each([
  ['text that is not JSON', '{"v":1'],
  ['null', 'null'],
  ['a wrong type', JSON.stringify({ ...payload, r: '1' })],
  ['wrong nesting', JSON.stringify({ ...payload, g: [['Emma', {}]] })],
  ['an impossible share date', JSON.stringify({ ...payload, at: '2026-13-01' })],
  [
    'an out-of-range amount',
    JSON.stringify(
      buildSharePayload(buildPortfolio({ plans: [buildPlan({ amountCents: -1 })] }), SHARED_AT),
    ),
  ],
  ['a valid payload that inflates past 1 MB', JSON.stringify(payload).padEnd(1024 * 1024 + 1)],
])('rejects %s', (_name, json) => {
  expect(decodeJson(json)).toEqual({ ok: false, error: 'unreadable' });
});

it('recognizes a newer version whatever its shape', () => {
  expect(decodeJson('{"v":3,"x":[]}')).toEqual({ ok: false, error: 'newer_version' });
});

it('stays readable when the clock was reset to 1970', () => {
  expect(readText(buildShareLink(portfolio, '1970-01-01')).ok).toBe(true);
});
