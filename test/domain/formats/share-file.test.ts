import { serializeBackup } from '@/domain/formats/backup';
import { buildShareFileName, parseShareFile } from '@/domain/formats/share-file';
import { buildShareLink, decodePayload } from '@/domain/formats/share-link';

import { buildPortfolio, sendThroughLink } from '../../support/builders';

const SHARED_AT = '2026-06-10';
const link = buildShareLink(buildPortfolio(), SHARED_AT);

it.each([
  ['Grandma & Grandpa', 'Grandma-Grandpa-2026-06-10.lindling'],
  ['Großeltern Müller', 'Großeltern-Müller-2026-06-10.lindling'],
  ['दादी', 'दादी-2026-06-10.lindling'],
  ['../a\\b:c*?"<>|%20#.exe', 'a-b-c-20-exe-2026-06-10.lindling'],
  ['a\u202Eb\0', 'a-b-2026-06-10.lindling'],
  ['CON', 'CON-2026-06-10.lindling'],
  ['👵❤️', '2026-06-10.lindling'],
])('builds a safe file name from %j', (portfolioName, expectedFileName) => {
  expect(buildShareFileName(portfolioName, SHARED_AT)).toBe(expectedFileName);
});

it.each([
  ['only the link', Buffer.from(link)],
  ['a byte order mark', Buffer.from(`\uFEFF${link}`)],
  ['CRLF line ends', Buffer.from(link.replace(/.{1,76}/g, '$&\r\n'))],
  ['surrounding text', Buffer.from(`Hello Mum,\n${link}\nLove, Anna`)],
  ['surrounding text in Latin-1', Buffer.from(`Grüße\n${link}\nTschüß`, 'latin1')],
  ['UTF-16LE text', Buffer.from(`\uFEFF${link}`, 'utf16le')],
  ['UTF-16BE text', Buffer.from(`\uFEFF${link}`, 'utf16le').swap16()],
])('reads a file with %s', (_name, bytes) => {
  expect(decodePayload(parseShareFile(bytes).value).value).toEqual(
    sendThroughLink(buildPortfolio()),
  );
});

it.each([
  ['an empty file', Buffer.alloc(0)],
  ['binary data', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 0x10])],
  ['other JSON', Buffer.from('{"format":"other"}')],
])('finds no link in %s', (_name, bytes) => {
  expect(parseShareFile(bytes)).toEqual({ ok: false, error: 'no_link' });
});

it('recognizes a backup, even with a link prefix in a name', () => {
  const portfolios = [buildPortfolio({ name: 'lindling://import/abc' })];

  expect(parseShareFile(serializeBackup({ createdOn: SHARED_AT, portfolios }).value)).toEqual({
    ok: false,
    error: 'backup',
  });
});
