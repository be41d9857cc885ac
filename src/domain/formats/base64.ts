/** Whitespace in `base64` is ignored: Android's encoder wraps its lines. */
export function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64.replace(/\s/g, '')), (character) => character.charCodeAt(0));
}

export function encodeBase64Url(bytes: Uint8Array): string {
  const binary = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return btoa(binary).replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

/** `text` must contain only base64url characters. A last character that completes no byte is ignored. */
export function decodeBase64Url(text: string): Uint8Array {
  const wholeBytesText = text.length % 4 === 1 ? text.slice(0, -1) : text;
  const base64 = wholeBytesText.replaceAll('-', '+').replaceAll('_', '/');
  return decodeBase64(base64.padEnd(Math.ceil(base64.length / 4) * 4, '='));
}
