import { deflate, Inflate } from 'pako';

import { decodeBase64Url, encodeBase64Url } from './base64';
import { parseJsonBytes } from './json';
import { buildSharePayload, parseSharePayload, type PayloadError } from './share-payload';
import type { Portfolio } from '../portfolio/portfolio';
import { getVersionDate } from '../portfolio/share-status';
import { isNewerVersion } from '../portfolio/version-vector';
import { listUnique } from '../util/collections';
import { compareDates, type IsoDate } from '../util/iso-date';
import {
  MAX_INFLATED_PAYLOAD_BYTES,
  MAX_PASTED_TEXT_LENGTH,
  MAX_QR_CODE_BYTES,
} from '../util/limits';
import type { Result } from '../util/result';

const LINK_PREFIX = 'lindling://import/';
const LINK_PREFIX_PATTERN = new RegExp(LINK_PREFIX, 'i');
const LEADING_BASE64URL = /^[\w-]+/;
/** What mail programs and messengers insert into a long link: breaks, soft hyphens, quote marks. */
const INSERTED_CHARACTERS = /[\s>\u00AD\u200B-\u200F\u2060]/g;
/** Bounds the work for one text: each link can inflate to MAX_INFLATED_PAYLOAD_BYTES. */
const MAX_LINK_COUNT = 20;

export type ExtractionError = 'no_link' | 'text_too_long' | 'too_many_links';

type ReadableLink = { encodedPayload: string; portfolio: Portfolio };

export function buildShareLink(portfolio: Portfolio, sharedAt: IsoDate): string {
  const json = JSON.stringify(buildSharePayload(portfolio, sharedAt));
  return LINK_PREFIX + encodeBase64Url(deflate(json));
}

export function fitsInQrCode(link: string): boolean {
  return link.length <= MAX_QR_CODE_BYTES;
}

/**
 * Finds the newest readable link in scanned or pasted `text`. Words that follow the link may become
 * part of the result, which is harmless: a zlib stream marks its own end.
 */
export function extractEncodedPayload(text: string): Result<string, ExtractionError> {
  if (text.length > MAX_PASTED_TEXT_LENGTH) return { ok: false, error: 'text_too_long' };
  const encodedPayloads = listEncodedPayloads(text);
  const [firstPayload] = encodedPayloads;
  if (!firstPayload) return { ok: false, error: 'no_link' };
  if (encodedPayloads.length === 1) return { ok: true, value: firstPayload };
  if (encodedPayloads.length > MAX_LINK_COUNT) return { ok: false, error: 'too_many_links' };
  return { ok: true, value: selectEncodedPayload(encodedPayloads) ?? firstPayload };
}

/** Splits at each prefix first, so that a payload cannot absorb the scheme of the next link. */
function listEncodedPayloads(text: string): string[] {
  const [, ...segments] = text.replace(INSERTED_CHARACTERS, '').split(LINK_PREFIX_PATTERN);
  return listUnique(segments.flatMap((segment) => LEADING_BASE64URL.exec(segment)?.[0] ?? []));
}

/** Without a readable payload, returns one that an app update would make readable. */
function selectEncodedPayload(encodedPayloads: string[]): string | undefined {
  const readableLinks: ReadableLink[] = [];
  let newerVersionPayload: string | undefined;
  for (const encodedPayload of encodedPayloads) {
    const result = decodePayload(encodedPayload);
    if (result.ok) readableLinks.push({ encodedPayload, portfolio: result.value });
    else if (result.error === 'newer_version') newerVersionPayload = encodedPayload;
  }
  return findNewestLink(readableLinks)?.encodedPayload ?? newerVersionPayload;
}

function isSuperseded({ shareId, versionVector }: Portfolio, links: ReadableLink[]): boolean {
  return links.some(
    ({ portfolio }) =>
      portfolio.shareId === shareId && isNewerVersion(portfolio.versionVector, versionVector),
  );
}

/** The share date decides among the links that no other one supersedes. */
function findNewestLink(links: ReadableLink[]): ReadableLink | undefined {
  return links
    .filter(({ portfolio }) => !isSuperseded(portfolio, links))
    .sort((left, right) =>
      compareDates(getVersionDate(left.portfolio), getVersionDate(right.portfolio)),
    )
    .at(-1);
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
