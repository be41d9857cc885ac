import { parseBackup } from './backup';
import { extractEncodedPayload } from './share-link';
import type { IsoDate } from '../util/iso-date';
import type { Result } from '../util/result';

/** app.json registers this type and the extension with both platforms. */
export const SHARE_FILE_MIME_TYPE = 'application/vnd.lindling';

export type ShareFileError = 'backup' | 'no_link';

/** Keeps only the letters and digits of `portfolioName`. The date rules out empty and reserved names. */
export function buildShareFileName(portfolioName: string, sharedAt: IsoDate): string {
  const words = portfolioName.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...words, sharedAt].join('-')}.lindling`;
}

/** Returns the encoded payload of the link in the file. */
export function parseShareFile(bytes: Uint8Array): Result<string, ShareFileError> {
  const backup = parseBackup(bytes);
  if (backup.ok || backup.error !== 'not_a_backup') return { ok: false, error: 'backup' };
  // A link is ASCII, so without the zero bytes its UTF-16 encoding equals its UTF-8 encoding.
  const text = new TextDecoder().decode(bytes.filter((byte) => byte !== 0));
  const extraction = extractEncodedPayload(text);
  return extraction.ok ? extraction : { ok: false, error: 'no_link' };
}
