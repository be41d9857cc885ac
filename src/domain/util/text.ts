import * as z from 'zod';

/** Composes accents, replaces each run of whitespace or control characters by a space, and trims. */
export function sanitizeLine(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim();
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().overwrite(sanitizeLine).min(1).max(maxLength);
}

export function isSameName(left: string, right: string): boolean {
  return left.toLowerCase() === right.toLowerCase();
}
