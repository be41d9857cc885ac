import { decodeBase64Url, encodeBase64Url } from '@/domain/formats/base64';

export function isFileUri(url: string): boolean {
  return /^(content|file):\/\//.test(url);
}

/** Uses base64url, because the router would decode the percent escapes that belong to `uri`. */
export function getReceivedFilePath(uri: string): string {
  return `/import/file/${encodeBase64Url(new TextEncoder().encode(uri))}`;
}

/** Throws unless `encodedUri` is base64url. */
export function decodeFileUri(encodedUri: string): string {
  return new TextDecoder().decode(decodeBase64Url(encodedUri));
}
