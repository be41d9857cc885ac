import { parseBackup, serializeBackup } from '@/domain/formats/backup';

import { buildPortfolio } from '../../support/builders';

const backup = {
  createdOn: '2026-06-10',
  portfolios: [buildPortfolio({ name: 'Großeltern', revision: 7 })],
};
const text = Buffer.from(serializeBackup(backup).value).toString();
const json = JSON.parse(text);

it.each([
  ['as it was saved', text],
  ['with a byte order mark', `\uFEFF${text}`],
  [
    'with indentation and Windows line ends',
    JSON.stringify(json, null, '\t').replaceAll('\n', '\r\n'),
  ],
])('reads the file %s', (_name, fileText) => {
  expect(parseBackup(Buffer.from(fileText))).toEqual({ ok: true, value: backup });
});

it.each([
  ['an empty file', '', 'not_a_backup'],
  ['a truncated file', text.slice(0, -10), 'not_a_backup'],
  ['other JSON', '{"version":1}', 'not_a_backup'],
  ['a newer version', JSON.stringify({ ...json, version: 3 }), 'newer_backup'],
  ['an invalid portfolio', text.replace('"EUR"', '"JPY"'), 'damaged_backup'],
  [
    'a repeated shareId',
    JSON.stringify({ ...json, portfolios: [...json.portfolios, ...json.portfolios] }),
    'damaged_backup',
  ],
  ['more than 50 MB', text.padEnd(50 * 1024 * 1024 + 1), 'backup_too_large'],
])('rejects %s', (_name, fileText, expectedError) => {
  expect(parseBackup(Buffer.from(fileText))).toEqual({ ok: false, error: expectedError });
});

it('marks the portfolios that it reads as backed up', () => {
  const portfolios = [buildPortfolio({ isBackedUp: false })];

  const { value } = parseBackup(Buffer.from(JSON.stringify({ ...json, portfolios })));

  expect(value.portfolios).toMatchObject([{ isBackedUp: true }]);
});

it('rejects another text encoding instead of corrupting names', () => {
  expect(parseBackup(Buffer.from(text, 'latin1')).ok).toBe(false);
});

it('creates no file that it would reject', () => {
  const portfolios = [buildPortfolio(), buildPortfolio({ id: 'duplicate' })];

  expect(serializeBackup({ createdOn: '2026-06-10', portfolios })).toEqual({
    ok: false,
    error: 'damaged_backup',
  });
});
