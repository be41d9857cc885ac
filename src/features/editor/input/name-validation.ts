import { MAX_NOTE_LENGTH } from '@/domain/util/limits';
import type { Result } from '@/domain/util/result';
import { isSameName, sanitizeLine } from '@/domain/util/text';
import type { Translate } from '@/lib/i18n/translator';

// Only typed text gets these rules. A stored name stays valid as it was entered.

/** Direction marks, the soft hyphen and blank fillers, which a paste can bring along. */
const STRAY_CHARACTERS =
  /[\u00AD\u061C\u115F\u1160\u180E\u200E\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFFA0]/g;
/** Joiners, tags and variation selectors are invisible too, but emoji and some scripts need them. */
const MODIFIERS = /\p{Cf}|\u034F|[\uFE00-\uFE0F]/gu;

function removeStrayCharacters(text: string): string {
  return sanitizeLine(text.replace(STRAY_CHARACTERS, ''));
}

function getVisibleText(text: string): string {
  return removeStrayCharacters(sanitizeLine(text).replace(MODIFIERS, ''));
}

export function isVisiblySameName(left: string, right: string): boolean {
  return isSameName(getVisibleText(left), getVisibleText(right));
}

/** Returns the cleaned name, or the message for its field. */
export function validateName(
  text: string,
  maxLength: number,
  t: Translate,
): Result<string, string> {
  const name = removeStrayCharacters(text);
  if (getVisibleText(name) === '') return { ok: false, error: t('editor.nameMissing') };
  if (name.length > maxLength)
    return { ok: false, error: t('editor.tooLong', { limit: maxLength }) };
  return { ok: true, value: name };
}

/** Returns the occasion, which is null for an empty field, or the message for its field. */
export function readNoteInput(text: string, t: Translate): Result<string | null, string> {
  return getVisibleText(text) === ''
    ? { ok: true, value: null }
    : validateName(text, MAX_NOTE_LENGTH, t);
}
