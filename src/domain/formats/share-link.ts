import { deflate, Inflate } from 'pako';

import { decodeBase64Url, encodeBase64Url } from './base64';
import { parseJsonBytes } from './json';
import { buildSharePayload, parseSharePayload, type PayloadError } from './share-payload';
import type { Portfolio } from '../portfolio/portfolio';
import type { IsoDate } from '../util/iso-date';
import {
  MAX_INFLATED_PAYLOAD_BYTES,
  MAX_PASTED_TEXT_LENGTH,
  MAX_QR_CODE_BYTES,
} from '../util/limits';
import type { Result } from '../util/result';

const LINK_PREFIX = 'lindling://import/';
const LINK_PATTERN = new RegExp(`${LINK_PREFIX}([\\w-]+)`, 'i');
/** What mail programs and messengers insert into a long link: breaks, soft hyphens, quote marks. */
const INSERTED_CHARACTERS = /[\s>\u00AD\u200B-\u200F\u2060]/g;

export type ExtractionError = 'no_link' | 'text_too_long';

export function buildShareLink(portfolio: Portfolio, sharedAt: IsoDate): string {
  const json = JSON.stringify(buildSharePayload(portfolio, sharedAt));
  return LINK_PREFIX + encodeBase64Url(deflate(json));
}

export function fitsInQrCode(link: string): boolean {
  return link.length <= MAX_QR_CODE_BYTES;
}

/**
 * Finds the first link in scanned or pasted `text`. Words that follow the link may become part of
 * the result, which is harmless: a zlib stream marks its own end.
 */
export function extractEncodedPayload(text: string): Result<string, ExtractionError> {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { ok: false, error: 'text_too_long' };
  const encodedPayload = LINK_PATTERN.exec(text.replace(INSERTED_CHARACTERS, ''))?.[1];
  return encodedPayload ? { ok: true, value: encodedPayload } : { ok: false, error: 'no_link' };
}

class SizeLimitedInflate extends Inflate {
  private byteCount = 0;

  override onData(chunk: Uint8Array<ArrayBuffer>): void {
    this.byteCount += chunk.length;
    if (this.byteCount > MAX_INFLATED_PAYLOAD_BYTES) {
      throw new RangeError(`inflated payload exceeds ${MAX_INFLATED_PAYLOAD_BYTES} bytes`);
    }
    super.onData(chunk);
  }
}

/** Returns undefined for a truncated stream, a wrong checksum or an oversized result. */
function inflatePayload(encodedPayload: string): Uint8Array | undefined {
  const inflater = new SizeLimitedInflate();
  try {
    return inflater.push(decodeBase64Url(encodedPayload), true) ? inflater.result : undefined;
  } catch {
    return undefined;
  }
}

/** `encodedPayload` may come straight from a deep link, so it is cleaned like pasted text. */
export function decodePayload(encodedPayload: string): Result<Portfolio, PayloadError> {
  const extraction = extractEncodedPayload(LINK_PREFIX + encodedPayload);
  const bytes = extraction.ok ? inflatePayload(extraction.value) : undefined;
  return bytes ? parseSharePayload(parseJsonBytes(bytes)) : { ok: false, error: 'unreadable' };
}
